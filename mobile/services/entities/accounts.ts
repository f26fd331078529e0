import type {
  AccountEdits,
  ForgottenPasswordInput,
  PasswordChangeInput,
  PasswordResetInput,
  ProfileInput,
  ResetPreview,
  Session,
  SignInInput,
  SignUpInput,
  User,
} from '@tender/models';

import { source } from '@/services/core/calls';
import { request } from '@/services/core/http';
import { send, type WriteOptions } from '@/services/core/writes';

export type Wish = keyof Pick<AccountEdits, 'wantsMail' | 'wantsNewTenders'>;

export const accountCalls = {
  signUp: (data: SignUpInput) => request<Session>({ method: 'POST', url: '/auth/signup', data }),
  signIn: (data: SignInInput) => request<Session>({ method: 'POST', url: '/auth/login', data }),
  revoke: (tokenHash: string) => request<void>({ method: 'POST', url: '/auth/revoke', data: { tokenHash } }),
  changePassword: (data: PasswordChangeInput) =>
    send<void>({ name: 'The password change', method: 'POST', url: '/auth/password', data, secret: true }),
  askForReset: (data: ForgottenPasswordInput) => request<void>({ method: 'POST', url: '/auth/forgot', data }),
  previewReset: (token: string) =>
    request<ResetPreview>({ method: 'POST', url: '/auth/reset/preview', data: { token } }),
  resetPassword: (data: PasswordResetInput) => request<Session>({ method: 'POST', url: '/auth/reset', data }),
  own: source<User>('/account'),
  edit: (data: Partial<ProfileInput>, options?: WriteOptions) =>
    send<User>({ name: 'The profile change', method: 'PATCH', url: '/account', data, ...options }),
  setWish: (wish: Wish, on: boolean) =>
    send<User>({ name: 'The setting', method: 'PATCH', url: '/account', data: { [wish]: on }, subject: wish }),
  requestDeletion: () => send<User>({ name: 'The deletion request', method: 'POST', url: '/account/deletion' }),
  withdrawDeletion: () => send<User>({ name: 'Withdrawing the request', method: 'DELETE', url: '/account/deletion' }),
};
