import { invitingKinds } from '@tender/models';

import type { Context } from '../core/context';
import { UNREAD_BEFORE_MAIL, USERS_AT_ONCE } from '../core/notices';
import { write } from '../core/write';
import type { Db, Row } from '../database/tables';
import { queueMail } from '../mail/outbox';

type DueInbox = Pick<Row<'inboxes'>, 'userId' | 'mailedSeq' | 'lastSeq'> &
  Pick<Row<'users'>, 'email' | 'mailbox' | 'wantsMail'> & { unreadSince: number | null };

/** Those of the inboxes that no other server has dealt with. They are locked in the order that every write keeps. */
async function lockDue({ database }: Context, db: Db, userIds: string[], now: number): Promise<DueInbox[]> {
  const due = db.selectFrom('inboxes').select('userId').where('userId', 'in', userIds).orderBy('userId');
  const locked = await database.locking(due.select('mailDueAt')).execute();
  const stillDue = locked.filter(({ mailDueAt }) => mailDueAt !== null && mailDueAt <= now).map(({ userId }) => userId);
  if (stillDue.length === 0) return [];
  return db
    .selectFrom('inboxes')
    .innerJoin('users', 'users.id', 'inboxes.userId')
    .select(['userId', 'mailedSeq', 'lastSeq', 'email', 'mailbox', 'wantsMail'])
    .select((eb) =>
      eb
        .selectFrom('notifications as unread')
        .select('unread.createdAt')
        .whereRef('unread.userId', '=', 'inboxes.userId')
        .whereRef('seq', '>', 'mailedSeq')
        .where('readAt', 'is', null)
        .where('kind', 'not in', invitingKinds)
        .orderBy('seq')
        .limit(1)
        .as('unreadSince'),
    )
    .where('userId', 'in', stillDue)
    .execute();
}

async function queueFor(context: Context, db: Db, userIds: string[]): Promise<void> {
  const now = context.now();
  const mails = [];
  const settled = [];
  for (const inbox of await lockDue(context, db, userIds, now)) {
    const { userId, email: address, unreadSince, mailedSeq: afterSeq, lastSeq: upToSeq } = inbox;
    if (context.sendsMail && address && inbox.mailbox && inbox.wantsMail && unreadSince !== null) {
      const mailDueAt = unreadSince + UNREAD_BEFORE_MAIL;
      // The first ones were read in time, and the rest have not had their minute.
      if (mailDueAt > now) {
        await db.updateTable('inboxes').set({ mailDueAt }).where('userId', '=', userId).execute();
        continue;
      }
      mails.push({ kind: 'digest', address, recipientId: userId, afterSeq, upToSeq } as const);
    }
    settled.push(userId);
  }
  await queueMail(db, mails, now);
  if (settled.length > 0)
    await db.updateTable('inboxes').set({ mailDueAt: null }).where('userId', 'in', settled).execute();
}

/** Once a notification has been unread for a minute, queues one mail for it and all that came after it. */
export async function queueDigests(context: Context): Promise<void> {
  while (!context.news.closed) {
    const due = await context.db
      .selectFrom('inboxes')
      .select('userId')
      .where('mailDueAt', '<=', context.now())
      .orderBy('mailDueAt')
      .limit(USERS_AT_ONCE)
      .execute();
    const userIds = due.map(({ userId }) => userId);
    if (userIds.length === 0) return;
    await write(context, ({ db }) => queueFor(context, db, userIds));
  }
}
