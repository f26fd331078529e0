import type { ConfirmationInput, ServerInfo } from '@tender/models';

import { at, sendByLink, source } from '@/services/core/calls';
import { request } from '@/services/core/http';
import { send } from '@/services/core/writes';

export const mailCalls = {
  serverInfo: source<ServerInfo>('/server'),
  resendConfirmation: () => send<void>({ name: 'Asking for a new link', method: 'POST', url: '/account/confirmation' }),
  confirm: (data: ConfirmationInput) => request<void>({ method: 'POST', url: '/auth/confirm', data }),
  stop: (token: string) => sendByLink({ name: 'Stopping the mail', url: at`/mail/stop?token=${token}`, data: {} }),
};
