import type { NotificationPage, Poll, PollRequest } from '@tender/models';

import { source } from '@/services/core/calls';
import { request } from '@/services/core/http';
import { send } from '@/services/core/writes';

type UnreadCount = Pick<Poll, 'unreadCount'>;

export const notificationCalls = {
  list: source<NotificationPage>('/notifications', { folded: true }),
  poll: (params: PollRequest, signal: AbortSignal) => request<Poll>({ url: '/notifications/poll', params, signal }),
  markAllRead: () => send<UnreadCount>({ name: 'Marking all read', method: 'POST', url: '/notifications/read' }),
  /** Comes with opening a notification, and covers its repeats. Nobody asked for it, so its outcome is not followed up. */
  markRead: (id: string) =>
    request<UnreadCount>({ method: 'POST', url: '/notifications/read', data: { ids: [id], folded: true } }),
};
