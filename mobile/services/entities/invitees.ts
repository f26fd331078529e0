import type {
  InvitedContacts,
  InviteePage,
  InviteesInput,
  InviteLinkInput,
  NewInviteLink,
  Reach,
  ReachedInvitee,
} from '@tender/models';

import { at, source } from '@/services/core/calls';
import { send, type WriteOptions } from '@/services/core/writes';

/** The buyer's side of invitations. */
export const inviteeCalls = {
  list: (tenderId: string) => source<InviteePage>(at`/tenders/${tenderId}/invitees`),
  reach: (tenderId: string) => source<Reach>(at`/tenders/${tenderId}/reach`),
  invite: (tenderId: string, data: InviteesInput, options?: WriteOptions) =>
    send<InvitedContacts>({
      name: 'Inviting',
      method: 'POST',
      url: at`/tenders/${tenderId}/invite-contacts`,
      data,
      adds: true,
      ...options,
    }),
  takeOff: (id: string) => send<void>({ name: 'Taking the supplier off', method: 'DELETE', url: at`/invitees/${id}` }),
  remind: (id: string) =>
    send<ReachedInvitee>({ name: 'The reminder', method: 'POST', url: at`/invitees/${id}/remind` }),
  remindAll: (tenderId: string) =>
    send<void>({ name: 'The reminders', method: 'POST', url: at`/tenders/${tenderId}/remind` }),
  createLink: (tenderId: string, data: InviteLinkInput) =>
    send<NewInviteLink>({
      name: 'The new link',
      method: 'POST',
      url: at`/tenders/${tenderId}/invite-links`,
      data,
      adds: true,
    }),
  shareLink: (id: string) =>
    send<ReachedInvitee>({ name: 'The link to send', method: 'POST', url: at`/invite-links/${id}/share` }),
  renewLink: (id: string) =>
    send<ReachedInvitee>({ name: 'The new link', method: 'POST', url: at`/invite-links/${id}/renew` }),
  revokeLink: (id: string) => send<void>({ name: 'Revoking the link', method: 'DELETE', url: at`/invite-links/${id}` }),
};
