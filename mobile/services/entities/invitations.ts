import type { DeclineInput, Invitation } from '@tender/models';

import { at } from '@/services/core/calls';
import { send } from '@/services/core/writes';

export const invitationCalls = {
  decline: (id: string, data: DeclineInput) =>
    send<Invitation>({ name: 'Declining', method: 'POST', url: at`/invitations/${id}/decline`, data }),
};
