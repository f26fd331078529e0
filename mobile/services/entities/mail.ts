import type { ServerInfo } from '@tender/models';

import { source } from '@/services/core/calls';
import { send } from '@/services/core/writes';

export const mailCalls = {
  serverInfo: source<ServerInfo>('/server'),
  resendConfirmation: () => send<void>({ name: 'Asking for a new link', method: 'POST', url: '/account/confirmation' }),
};
