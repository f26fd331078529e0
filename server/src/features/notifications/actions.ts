import type { MarkReadInput } from '@tender/models';

import { countUnread, sayingColumns } from './queries';
import { inSlices } from '../../platform/database/slices';
import type { Context } from '../../purchase/context';
import type { Reader } from '../../purchase/visibility';
import { write } from '../../purchase/write';

/** Marks the named notifications read, or all of them without `ids`. */
export async function markRead(
  context: Context,
  reader: Reader,
  { ids, folded }: MarkReadInput,
): Promise<{ unreadCount: number }> {
  const { db, now } = context;
  const inbox = db.selectFrom('notifications').select('seq').where('userId', '=', reader.id);
  let meant = ids ? inbox.where((eb) => eb.or(ids.map((id) => eb('id', '=', id)))) : inbox;
  if (ids && folded) {
    const named = await meant.select(sayingColumns).execute();
    meant = inbox.where((eb) => eb.or(named.map(({ seq, ...saying }) => eb.and(saying).and('seq', '<=', seq))));
  }
  const unread = meant.where('readAt', 'is', null);
  await inSlices(async (limit) => {
    const slice = db
      .updateTable('notifications')
      .where('userId', '=', reader.id)
      .where('seq', 'in', unread.limit(limit));
    return (await slice.set({ readAt: now() }).executeTakeFirst()).numUpdatedRows;
  });
  // As a write, this stores the request's key and tells the account's other devices.
  return write(context, async (current) => ({ unreadCount: await countUnread(current.db, reader) }));
}
