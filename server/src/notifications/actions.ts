import { countUnread } from './queries';
import type { Context } from '../core/context';
import { write } from '../core/write';
import { inSlices } from '../database/slices';

/** Marks the named notifications read, or all of them without `ids`. */
export async function markRead(
  context: Context,
  userId: string,
  ids: string[] | undefined,
): Promise<{ unreadCount: number }> {
  const { db, now } = context;
  let unread = db.selectFrom('notifications').select('seq').where('userId', '=', userId).where('readAt', 'is', null);
  if (ids) unread = unread.where((eb) => eb.or(ids.map((id) => eb('id', '=', id))));
  await inSlices(async (limit) => {
    const slice = db.updateTable('notifications').where('userId', '=', userId).where('seq', 'in', unread.limit(limit));
    return (await slice.set({ readAt: now() }).executeTakeFirst()).numUpdatedRows;
  });
  // As a write, this stores the request's key and tells the account's other devices.
  return write(context, async (current) => ({ unreadCount: await countUnread(current.db, userId) }));
}
