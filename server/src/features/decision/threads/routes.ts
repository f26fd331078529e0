import { messageInput, messageSchema, pageOf, pageRequest } from '@tender/models';

import { sendMessage } from './actions';
import { listMessages, messageById } from './queries';
import { endpoint, type Endpoint } from '../../../purchase/endpoint';

export const messageRoutes: Endpoint[] = [
  endpoint({
    route: 'GET /bids/:id/messages',
    summary: 'Read the private thread between the buyer and this bidder, oldest first',
    access: 'account',
    query: pageRequest,
    gives: pageOf(messageSchema),
    handle: ({ context, actor, id, query }) => listMessages(context, actor, id, query),
  }),
  endpoint({
    route: 'POST /bids/:id/messages',
    summary: 'Write to one bidder after the opening or, as that bidder, answer',
    access: 'account',
    body: messageInput,
    gives: messageSchema,
    handle: ({ context, actor, id, body }) => sendMessage(context, actor, id, body.text),
    replay: ({ context, id }, messageId) => messageById(context.db, messageId, id),
  }),
];
