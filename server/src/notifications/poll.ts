import { SECOND, type Poll } from '@tender/models';

import { countUnread, latestCursor, notificationsAfter } from './queries';
import type { Context } from '../core/context';

const LONGEST_WAIT = 10 * SECOND;

async function waitForNews(
  { db, news }: Context,
  userId: string,
  after: string,
): Promise<Pick<Poll, 'items' | 'cursor'>> {
  let timedOut = false;
  let wake = (): void => undefined;
  const unwatch = news.watch(userId, () => wake());
  const timer = setTimeout(() => {
    timedOut = true;
    wake();
  }, LONGEST_WAIT);

  try {
    for (;;) {
      // Armed before the read, so a commit that the read just misses still wakes this.
      const woken = new Promise<void>((resolve) => (wake = resolve));
      const result = await notificationsAfter(db, userId, after);
      if (result.items.length > 0 || news.closed) return result;
      if (!timedOut) await woken;
      if (timedOut) return result;
    }
  } finally {
    clearTimeout(timer);
    unwatch();
  }
}

export async function pollNotifications(context: Context, userId: string, after: string | undefined): Promise<Poll> {
  const result =
    after === undefined
      ? { items: [], cursor: await latestCursor(context.db, userId) }
      : await waitForNews(context, userId, after);
  return { ...result, unreadCount: await countUnread(context.db, userId) };
}
