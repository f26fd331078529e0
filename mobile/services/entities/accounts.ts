import type {
  PasswordChangeInput,
  PasswordResetInput,
  ProfileInput,
  Session,
  SignInInput,
  SignUpInput,
  User,
} from '@tender/models';

import { send, source } from '@/services/core/calls';
import { request } from '@/services/core/http';

export const accountCalls = {
  signUp: (data: SignUpInput) => request<Session>({ method: 'POST', url: '/auth/signup', data }),
  signIn: (data: SignInInput) => request<Session>({ method: 'POST', url: '/auth/login', data }),
  signOut: () => request<void>({ method: 'POST', url: '/auth/logout', data: {} }),
  changePassword: (data: PasswordChangeInput) => request<void>({ method: 'POST', url: '/auth/password', data }),
  resetPassword: (data: PasswordResetInput) => request<Session>({ method: 'POST', url: '/auth/reset', data }),
  own: source<User>('/account'),
  edit: (profile: ProfileInput) => send<User>('PATCH', '/account', profile),
  requestDeletion: () => send<User>('POST', '/account/deletion'),
  withdrawDeletion: () => send<User>('DELETE', '/account/deletion'),
};
