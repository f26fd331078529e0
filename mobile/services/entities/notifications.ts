import type { NotificationPage, Poll } from '@tender/models';

import { send, source } from '@/services/core/calls';
import { request } from '@/services/core/http';

export const notificationCalls = {
  list: source<NotificationPage>('/notifications'),
  poll: (after: string | undefined, signal: AbortSignal) =>
    request<Poll>({ url: '/notifications/poll', params: { after }, signal }),
  markRead: (ids?: string[]) => send<{ unreadCount: number }>('POST', '/notifications/read', { ids }),
};
