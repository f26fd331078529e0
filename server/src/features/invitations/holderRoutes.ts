import { joinedSchema, joinInput, linkToken } from '@tender/models';

import { joinByLink } from './admission';
import { markLinkViewed } from './joining';
import { endpoint, type Endpoint } from '../../purchase/endpoint';
import { accountIdOf, tokenHashOf } from '../accounts/sessions';

export const linkHolderRoutes: Endpoint[] = [
  endpoint({
    route: 'POST /invite-links/viewed',
    summary: "Mark a link viewed, unless the call carries the sign-in of the tender's buyer",
    access: 'anyone',
    body: linkToken,
    async handle({ context, body, request }) {
      const visitorId = await accountIdOf(context, tokenHashOf(request.headers.authorization));
      await markLinkViewed(context, body.token, visitorId);
    },
  }),
  endpoint({
    route: 'POST /invite-links/join',
    summary: 'Make an account without a password for the address that a link was mailed to, and claim the link',
    access: 'anyone',
    limit: 'signUps',
    body: joinInput,
    gives: joinedSchema,
    handle: ({ context, body }) => joinByLink(context, body),
  }),
];
