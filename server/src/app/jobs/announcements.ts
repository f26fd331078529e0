import { awaitNewsMail } from './digests';
import { tenderById } from '../../purchase/access';
import type { Context } from '../../purchase/context';
import { NOTIFICATION_BYTES, USERS_AT_ONCE } from '../../purchase/notifications';
import { addUsage } from '../../purchase/usage';
import { write, type Write } from '../../purchase/write';

/** Tells the next few suppliers of the tender's category, and says whether more are left. It locks no tender, so no bid waits. */
async function tellNext(context: Context, { db, notices }: Write, tenderId: string): Promise<boolean> {
  const { database, now } = context;
  const progress = await database
    .locking(db.selectFrom('announcements').select('toldUpTo').where('tenderId', '=', tenderId))
    .executeTakeFirst();
  if (!progress) return false;

  const { buyerId, category, status, visibility } = await tenderById(db, tenderId);
  const next = db
    .selectFrom('directoryCategories as listed')
    .innerJoin('users', 'users.id', 'listed.supplierId')
    .leftJoin('invitations', (join) =>
      join.onRef('invitations.supplierId', '=', 'users.id').on('invitations.tenderId', '=', tenderId),
    )
    .select(['users.id', 'wantsNewTenders', 'invitations.id as invitationId'])
    .where('category', '=', category)
    .where('listed.supplierId', '>', progress.toldUpTo)
    .orderBy('listed.supplierId')
    .limit(USERS_AT_ONCE);
  const suppliers = status === 'published' && visibility === 'open' ? await next.execute() : [];
  const notice = { kind: 'new_tender', tenderId, createdAt: now() } as const;
  for (const { id, wantsNewTenders, invitationId } of suppliers)
    if (wantsNewTenders && invitationId === null) notices.set(id, notice);
  await addUsage(db, buyerId, new Map([[tenderId, notices.size * NOTIFICATION_BYTES]]), now());
  await awaitNewsMail(context, db, [...notices.keys()]);

  const last = suppliers[USERS_AT_ONCE - 1];
  if (last) await db.updateTable('announcements').set({ toldUpTo: last.id }).where('tenderId', '=', tenderId).execute();
  else await db.deleteFrom('announcements').where('tenderId', '=', tenderId).execute();
  return last !== undefined;
}

/** Tenders take turns, so one with a large audience does not keep the next one's waiting. */
export async function announceTenders(context: Context): Promise<void> {
  let isAnyLeft = true;
  while (isAnyLeft && !context.news.closed) {
    isAnyLeft = false;
    for (const { tenderId } of await context.db.selectFrom('announcements').select('tenderId').execute())
      if (await write(context, (current) => tellNext(context, current, tenderId))) isAnyLeft = true;
  }
}
