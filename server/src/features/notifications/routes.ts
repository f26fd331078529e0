import {
  markReadInput,
  notificationListRequest,
  notificationPageSchema,
  pollRequest,
  pollSchema,
} from '@tender/models';

import { markRead } from './actions';
import { pollNotifications } from './poll';
import { countUnread, listNotifications } from './queries';
import { endpoint, type Endpoint } from '../../purchase/endpoint';

export const notificationRoutes: Endpoint[] = [
  endpoint({
    route: 'GET /notifications',
    summary: 'List your notifications, newest first',
    access: 'account',
    query: notificationListRequest,
    gives: notificationPageSchema,
    handle: ({ context, actor, query }) => listNotifications(context, actor, query),
  }),
  endpoint({
    route: 'GET /notifications/poll',
    summary: 'Wait up to 10 seconds for notifications after a cursor; without one, get a cursor at once',
    access: 'account',
    query: pollRequest,
    gives: pollSchema,
    handle: ({ context, actor, query }) => pollNotifications(context, actor, query),
  }),
  endpoint({
    route: 'POST /notifications/read',
    summary: 'Mark the named notifications read, or all of them',
    access: 'account',
    body: markReadInput,
    gives: pollSchema.pick({ unreadCount: true }),
    handle: ({ context, actor, body }) => markRead(context, actor, body),
    replay: async ({ context, actor }) => ({ unreadCount: await countUnread(context.db, actor) }),
  }),
];
