import { countUnread } from './queries';
import type { Context } from '../core/context';
import { write } from '../core/write';

/** Marks the named notifications read, or all of them without `ids`. */
export function markRead(
  context: Context,
  userId: string,
  ids: string[] | undefined,
): Promise<{ unreadCount: number }> {
  return write(context, async ({ db }) => {
    const unread = db
      .updateTable('notifications')
      .set({ readAt: context.now() })
      .where('userId', '=', userId)
      .where('readAt', 'is', null);
    if (ids === undefined) await unread.execute();
    else if (ids.length > 0) await unread.where('id', 'in', ids).execute();
    return { unreadCount: await countUnread(db, userId) };
  });
}
