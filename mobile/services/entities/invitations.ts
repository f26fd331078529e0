import type {
  DeclineInput,
  Invitation,
  InvitationPage,
  InviteLink,
  InviteLinkInput,
  InvitePreview,
  NewInviteLink,
  Page,
} from '@tender/models';

import { at, source } from '@/services/core/calls';
import { request } from '@/services/core/http';
import { send } from '@/services/core/writes';

export const invitationCalls = {
  sent: (tenderId: string) => source<InvitationPage>(at`/tenders/${tenderId}/invitations`),
  links: (tenderId: string) => source<Page<InviteLink>>(at`/tenders/${tenderId}/invite-links`),
  invite: (tenderId: string, supplierIds: string[]) =>
    send<Page<Invitation>>({
      name: 'Inviting',
      method: 'POST',
      url: at`/tenders/${tenderId}/invitations`,
      data: { supplierIds },
      adds: true,
    }),
  decline: (id: string, data: DeclineInput) =>
    send<Invitation>({ name: 'Declining', method: 'POST', url: at`/invitations/${id}/decline`, data }),
  createLink: (tenderId: string, data: InviteLinkInput) =>
    send<NewInviteLink>({
      name: 'The new link',
      method: 'POST',
      url: at`/tenders/${tenderId}/invite-links`,
      data,
      adds: true,
    }),
  revokeLink: (id: string) => send<void>({ name: 'Revoking the link', method: 'DELETE', url: at`/invite-links/${id}` }),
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
