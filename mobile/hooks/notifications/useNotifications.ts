import type { Notification } from '@tender/models';
import { useEffect } from 'react';

import { useFeed } from '@/hooks/core/useFeed';
import { useTask } from '@/hooks/core/useTask';
import { notificationCalls } from '@/services/entities/notifications';
import { setUnreadCount, useUnread } from '@/stores/inbox';
import { isFailure } from '@/utils/failure';
import { reportUnless } from '@/utils/report';
import type { Feed, Task } from '@/utils/viewState';

export const useUnreadCount = (): number => useUnread((state) => state.unreadCount);

const showUnread = ({ unreadCount }: { unreadCount: number }): void => setUnreadCount(unreadCount);

/** The tender opens even when this fails; the notification then simply stays unread. */
export function markRead(id: string): void {
  notificationCalls.markRead(id).then(showUnread, reportUnless(isFailure));
}

interface Inbox {
  feed: Feed<Notification>;
  markAll: Task;
  markOne: (notification: Notification) => void;
}

export function useNotifications(): Inbox {
  const feed = useFeed(notificationCalls.list);
  const { data } = feed;
  useEffect(() => data && setUnreadCount(data.unreadCount), [data]);
  return {
    feed,
    markAll: useTask(() => notificationCalls.markAllRead().then(showUnread), { toast: true }),
    markOne: ({ id, read }) => (read ? undefined : markRead(id)),
  };
}
