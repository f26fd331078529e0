import type { DeclineInput, Invitation, InvitePreview } from '@tender/models';

import { at } from '@/services/core/calls';
import { request } from '@/services/core/http';
import { send } from '@/services/core/writes';

export const invitationCalls = {
  decline: (id: string, data: DeclineInput) =>
    send<Invitation>({ name: 'Declining', method: 'POST', url: at`/invitations/${id}/decline`, data }),
  previewLink: (token: string) =>
    request<InvitePreview>({ method: 'POST', url: '/invite-links/preview', data: { token } }),
  claimLink: (token: string) =>
    send<Invitation>({
      name: 'Accepting the invitation',
      method: 'POST',
      url: '/invite-links/claim',
      data: { token },
      secret: true,
    }),
};
