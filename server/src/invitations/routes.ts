import {
  declineInput,
  invitationPageSchema,
  invitationSchema,
  invitationsInput,
  inviteLinkInput,
  inviteLinkSchema,
  invitePreviewSchema,
  linkToken,
  newInviteLinkSchema,
  pageOf,
  pageRequest,
  sentInvitationSchema,
} from '@tender/models';

import { declineInvitation, inviteSuppliers } from './actions';
import { claimLink, createLink, previewLink, recallLink, revokeLink } from './links';
import { invitationsTo, listInvitations, listLinks, ownInvitation } from './queries';
import { invitationView } from './views';
import { alreadyDone, endpoint, type Endpoint } from '../core/endpoint';
import { idempotencyKeyOf } from '../core/repeatable';
import { visibleTender } from '../tenderChange/access';

export const invitationRoutes: Endpoint[] = [
  endpoint({
    route: 'GET /tenders/:id/invitations',
    summary: 'List the invitations, with totals',
    access: 'buyer',
    query: pageRequest,
    gives: invitationPageSchema,
    handle: ({ context, actor, id, query }) => listInvitations(context, actor, id, query),
  }),
  endpoint({
    route: 'POST /tenders/:id/invitations',
    summary: 'Invite suppliers; inviting one again does nothing',
    access: 'buyer',
    body: invitationsInput,
    gives: pageOf(sentInvitationSchema),
    handle: ({ context, actor, id, body }) => inviteSuppliers(context, actor, id, body.supplierIds),
    replay: async ({ context, actor, id, body }) =>
      invitationsTo(context.db, await visibleTender(context, actor, id), body.supplierIds),
  }),
  endpoint({
    route: 'POST /invitations/:id/decline',
    summary: 'Decline an invitation, which stops its reminders',
    access: 'supplier',
    body: declineInput,
    gives: invitationSchema,
    handle: ({ context, actor, id, body }) => declineInvitation(context, actor, id, body),
    replay: async ({ context, actor, id }) => invitationView(await ownInvitation(context.db, actor, id)),
  }),
  endpoint({
    route: 'GET /tenders/:id/invite-links',
    summary: 'List the invite links',
    access: 'buyer',
    query: pageRequest,
    gives: pageOf(inviteLinkSchema),
    handle: ({ context, actor, id, query }) => listLinks(context, actor, id, query),
  }),
  endpoint({
    route: 'POST /tenders/:id/invite-links',
    summary: 'Make a single-use invite link; its token is given only now, and to a retry',
    access: 'buyer',
    body: inviteLinkInput,
    gives: newInviteLinkSchema,
    handle: ({ context, actor, id, body, request }) =>
      createLink(context, actor, id, body.label, idempotencyKeyOf(request)),
    replay: ({ context, request }, linkId) => recallLink(context, linkId, idempotencyKeyOf(request) ?? ''),
  }),
  endpoint({
    route: 'DELETE /invite-links/:id',
    summary: 'Revoke an unused link',
    access: 'buyer',
    handle: ({ context, actor, id }) => revokeLink(context, actor, id),
    replay: alreadyDone,
  }),
  endpoint({
    route: 'POST /invite-links/preview',
    summary: 'See what a link invites to, without using it',
    access: 'anyone',
    body: linkToken,
    gives: invitePreviewSchema,
    handle: ({ context, body }) => previewLink(context, body.token),
  }),
  endpoint({
    route: 'POST /invite-links/claim',
    summary: 'Use a link, as a supplier',
    access: 'account',
    body: linkToken,
    gives: invitationSchema,
    handle: ({ context, actor, body }) => claimLink(context, actor, body.token),
    replay: ({ context, actor, body }) => claimLink(context, actor, body.token),
  }),
];
