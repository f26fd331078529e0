import {
  declineInput,
  invitationPageSchema,
  invitationSchema,
  invitationsInput,
  inviteLinkInput,
  inviteLinkSchema,
  invitedContactsSchema,
  inviteePageSchema,
  inviteesInput,
  linkDeclineInput,
  linkToken,
  newInviteLinkSchema,
  pageOf,
  pageRequest,
  reachedInviteeSchema,
  reachSchema,
  sentInvitationSchema,
} from '@tender/models';
import type { FastifyRequest } from 'fastify';

import { declineInvitation, inviteSuppliers } from './actions';
import { listInvitees, reachedInvitee } from './invitees';
import { claimLink, declineLink } from './joining';
import { createLink, recallLink, renewLink, revokeLink } from './links';
import { invitedContacts, invitePicks } from './picks';
import { invitationsTo, listInvitations, listLinks, ownInvitation } from './queries';
import { reachOf } from './reach';
import { remindAll, remindInvitee } from './reminding';
import { sharedInvitee, shareInvitee } from './sharing';
import { takeOff } from './takingOff';
import { invitationView } from './views';
import { newSecret } from '../../platform/secrets';
import { visibleTender } from '../../purchase/access';
import { alreadyDone, endpoint, type Endpoint } from '../../purchase/endpoint';
import { idempotencyKeyOf } from '../../purchase/repeatable';

/** The links that a call hands to the buyer are made from this, so its retry gets the same. */
const linkKey = (request: FastifyRequest): string => idempotencyKeyOf(request) ?? newSecret().token;

function reaching(
  route: Endpoint['route'],
  summary: string,
  action: typeof remindInvitee,
  answer = reachedInvitee,
): Endpoint {
  return endpoint({
    route,
    summary,
    access: 'buyer',
    gives: reachedInviteeSchema,
    async handle({ context, actor, id, request }) {
      const key = route + linkKey(request);
      await action(context, actor, id, key);
      return answer(context, actor, id, key);
    },
    replay: ({ context, actor, id, request }) => answer(context, actor, id, route + linkKey(request)),
  });
}

export const invitationRoutes: Endpoint[] = [
  endpoint({
    route: 'GET /tenders/:id/invitees',
    summary: 'List everyone invited, with or without an account, and what became of it',
    access: 'buyer',
    query: pageRequest,
    gives: inviteePageSchema,
    handle: ({ context, actor, id, query }) => listInvitees(context, actor, id, query),
  }),
  endpoint({
    route: 'POST /tenders/:id/invite-contacts',
    summary: 'Invite contacts and suppliers; on a draft, they wait for Publish',
    access: 'buyer',
    body: inviteesInput,
    gives: invitedContactsSchema,
    async handle({ context, actor, id, body, request }) {
      const key = linkKey(request);
      await invitePicks(context, actor, id, body, key);
      return invitedContacts(context, id, body.contactIds, key);
    },
    replay: ({ context, id, body, request }) => invitedContacts(context, id, body.contactIds, linkKey(request)),
  }),
  endpoint({
    route: 'GET /tenders/:id/reach',
    summary: 'Who will not hear of a change, and how many mails of a draft would wait',
    access: 'buyer',
    gives: reachSchema,
    handle: ({ context, actor, id }) => reachOf(context, actor, id),
  }),
  endpoint({
    route: 'POST /tenders/:id/remind',
    summary: 'Remind every invitee who has not declined, nor been reminded within a day',
    access: 'buyer',
    handle: ({ context, actor, id }) => remindAll(context, actor, id),
    replay: alreadyDone,
  }),
  reaching('POST /invitees/:id/remind', 'Remind an invitee, at most once a day', remindInvitee),
  endpoint({
    route: 'DELETE /invitees/:id',
    summary: 'Take an invitee off a draft or a published tender; a live bid stands',
    access: 'buyer',
    handle: ({ context, actor, id }) => takeOff(context, actor, id),
    replay: alreadyDone,
  }),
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
    handle: ({ context, actor, id, body, request }) => createLink(context, actor, id, body.label, linkKey(request)),
    replay: ({ context, request }, linkId) => recallLink(context, linkId, linkKey(request)),
  }),
  endpoint({
    route: 'DELETE /invite-links/:id',
    summary: 'Revoke an unused link',
    access: 'buyer',
    handle: ({ context, actor, id }) => revokeLink(context, actor, id),
    replay: alreadyDone,
  }),
  reaching(
    'POST /invite-links/:id/share',
    'Get a link to send yourself, for any invitee; what was sent before keeps working',
    shareInvitee,
    sharedInvitee,
  ),
  {
    ...reaching('POST /invite-links/:id/renew', 'Send a new link; what was sent before stops working', renewLink),
    limit: 'newLinks',
  },
  endpoint({
    route: 'POST /invite-links/decline',
    summary: 'Decline without an account; the link can still be claimed',
    access: 'anyone',
    body: linkDeclineInput,
    handle: ({ context, body }) => declineLink(context, body),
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
