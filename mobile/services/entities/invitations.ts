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

import { at, send, source } from '@/services/core/calls';

export const invitationCalls = {
  sent: (tenderId: string) => source<InvitationPage>(at`/tenders/${tenderId}/invitations`),
  links: (tenderId: string) => source<Page<InviteLink>>(at`/tenders/${tenderId}/invite-links`),
  invite: (tenderId: string, supplierIds: string[]) =>
    send<Page<Invitation>>('POST', at`/tenders/${tenderId}/invitations`, { supplierIds }),
  decline: (id: string, input: DeclineInput) => send<Invitation>('POST', at`/invitations/${id}/decline`, input),
  createLink: (tenderId: string, input: InviteLinkInput) =>
    send<NewInviteLink>('POST', at`/tenders/${tenderId}/invite-links`, input),
  revokeLink: (id: string) => send<void>('DELETE', at`/invite-links/${id}`),
  previewLink: (token: string) => send<InvitePreview>('POST', '/invite-links/preview', { token }),
  claimLink: (token: string) => send<Invitation>('POST', '/invite-links/claim', { token }),
};
