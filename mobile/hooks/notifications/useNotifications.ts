import type { Notification } from '@tender/models';
import { useEffect } from 'react';

import { useFeed } from '@/hooks/core/useFeed';
import { useTask } from '@/hooks/core/useTask';
import { notificationCalls } from '@/services/entities/notifications';
import { setUnreadCount, useUnread } from '@/stores/inbox';
import type { Feed, Task } from '@/utils/viewState';

export const useUnreadCount = (): number => useUnread((state) => state.unreadCount);

async function markRead(ids?: string[]): Promise<void> {
  setUnreadCount((await notificationCalls.markRead(ids)).unreadCount);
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
    markAll: useTask(() => markRead(), { toast: true }),
    // The tender opens even when this fails; the item then simply stays unread.
    markOne: ({ id, read }) => void (read || markRead([id]).catch(() => undefined)),
  };
}
