import { DAY } from '@tender/models';

import { goesIn } from '../../features/notifications/mailed';
import type { Db, DigestKind, Row } from '../../platform/database/tables';
import type { Context } from '../../purchase/context';
import { UNREAD_BEFORE_MAIL, USERS_AT_ONCE } from '../../purchase/notifications';
import { queueMail } from '../../purchase/outbox';
import { write } from '../../purchase/write';

/** Each kind of digest has a wait of its own in the inbox, so that the daily one delays no other news. */
const waits = {
  digest: { dueAt: 'mailDueAt', afterSeq: 'mailedSeq' },
  new_tenders: { dueAt: 'newsDueAt', afterSeq: 'newsMailedSeq' },
} as const satisfies Record<DigestKind, Record<string, keyof Row<'inboxes'>>>;

type DueInbox = Pick<Row<'inboxes'>, 'userId' | 'lastSeq' | 'newsMailedAt'> &
  Pick<Row<'users'>, 'email' | 'mailbox' | 'wantsMail'> & { afterSeq: number; unreadSince: number | null };

/** In the order that every write keeps. */
const lockInboxes = ({ database }: Context, db: Db, userIds: string[]) =>
  database.locking(db.selectFrom('inboxes').select('userId').where('userId', 'in', userIds).orderBy('userId'));

/** Starts the wait for news of open tenders where none is running. It comes before the notifications are numbered. */
export async function awaitNewsMail(context: Context, db: Db, userIds: string[]): Promise<void> {
  if (!context.sendsMail || userIds.length === 0) return;
  await lockInboxes(context, db, userIds).execute();
  await db
    .updateTable('inboxes')
    .set(({ ref }) => ({ newsDueAt: context.now() + UNREAD_BEFORE_MAIL, newsMailedSeq: ref('lastSeq') }))
    .where('userId', 'in', userIds)
    .where('newsDueAt', 'is', null)
    .execute();
}

/** Those of the inboxes that no other server has dealt with. */
async function lockDue(context: Context, db: Db, kind: DigestKind, userIds: string[]): Promise<DueInbox[]> {
  const { dueAt, afterSeq } = waits[kind];
  const now = context.now();
  await lockInboxes(context, db, userIds).execute();
  return db
    .selectFrom('inboxes')
    .innerJoin('users as reader', 'reader.id', 'inboxes.userId')
    .select(['userId', `${afterSeq} as afterSeq`, 'lastSeq', 'newsMailedAt', 'email', 'mailbox', 'wantsMail'])
    .select((eb) =>
      eb
        .selectFrom('notifications')
        .innerJoin('tenders', 'tenders.id', 'notifications.tenderId')
        .innerJoin('users', 'users.id', 'tenders.buyerId')
        .select('notifications.createdAt')
        .whereRef('notifications.userId', '=', 'inboxes.userId')
        .whereRef('seq', '>', afterSeq)
        .where('readAt', 'is', null)
        .where(goesIn(kind, now))
        .orderBy('seq')
        .limit(1)
        .as('unreadSince'),
    )
    .where('userId', 'in', userIds)
    .where(dueAt, '<=', now)
    .execute();
}

async function queueFor(context: Context, db: Db, kind: DigestKind, userIds: string[]): Promise<void> {
  const now = context.now();
  const isDaily = kind === 'new_tenders';
  const mails = [];
  // The inboxes by when they are due next: null for those that wait no longer.
  const nextDue = new Map<number | null, string[]>();
  for (const inbox of await lockDue(context, db, kind, userIds)) {
    const { userId, email: address, unreadSince, newsMailedAt, afterSeq, lastSeq: upToSeq } = inbox;
    let dueAt = null;
    if (context.sendsMail && address && inbox.mailbox && inbox.wantsMail && unreadSince !== null) {
      // The first ones may have been read in time, while the rest have not had their minute.
      const earliest = Math.max(unreadSince + UNREAD_BEFORE_MAIL, isDaily && newsMailedAt ? newsMailedAt + DAY : 0);
      if (earliest > now) dueAt = earliest;
      else mails.push({ kind, address, recipientId: userId, afterSeq, upToSeq });
    }
    nextDue.set(dueAt, [...(nextDue.get(dueAt) ?? []), userId]);
  }
  await queueMail(db, mails, now);

  const inboxes = (ids: string[]) => db.updateTable('inboxes').where('userId', 'in', ids);
  for (const [dueAt, ids] of nextDue) await inboxes(ids).set(waits[kind].dueAt, dueAt).execute();
  const mailed = mails.map(({ recipientId }) => recipientId);
  if (isDaily && mailed.length > 0) await inboxes(mailed).set({ newsMailedAt: now }).execute();
}

async function queueAllDue(context: Context, kind: DigestKind): Promise<void> {
  const { dueAt } = waits[kind];
  while (!context.news.closed) {
    const due = await context.db
      .selectFrom('inboxes')
      .select('userId')
      .where(dueAt, '<=', context.now())
      .orderBy(dueAt)
      .limit(USERS_AT_ONCE)
      .execute();
    const userIds = due.map(({ userId }) => userId);
    if (userIds.length === 0) return;
    await write(context, ({ db }) => queueFor(context, db, kind, userIds));
  }
}

/**
 * Once a notification has been unread for a minute, queues one mail for it and all that came after it. News of open
 * tenders has a mail of its own, which goes at most once a day.
 */
export async function queueDigests(context: Context): Promise<void> {
  await queueAllDue(context, 'digest');
  await queueAllDue(context, 'new_tenders');
}
