// Which notifications go by mail. Invitations have mails of their own.
import { invitingKinds, type NotificationSubject, type Notification } from '@tender/models';
import { expressionBuilder, sql, type Expression, type SqlBool } from 'kysely';

import { notificationsOf, notificationView } from './queries';
import type { DigestKind, Row, Tables } from '../../platform/database/tables';
import { timeWithZone } from '../../platform/timeText';
import { spendDigest } from '../../purchase/allowances';
import type { Context } from '../../purchase/context';
import type { Reader } from '../../purchase/visibility';

/** `users` is the tender's buyer. */
const eb = expressionBuilder<Tables, 'notifications' | 'tenders' | 'users'>();

/** A mail quotes the buyer's name and title, which only a confirmed buyer may send to those who never asked. */
const buyerMayMail = eb.and([eb('users.mailbox', 'is not', null), eb('users.suspendedAt', 'is', null)]);

/** On this tender, or on one that it follows. */
const readerHasBid = sql<SqlBool>`exists (
  with recursive chain (id, follows) as (
    select tenders.id, tenders.follows
    union all select earlier.id, earlier.follows from chain join tenders earlier on earlier.id = chain.follows
  )
  select 1 from bids where bids."tenderId" in (select id from chain) and bids."supplierId" = notifications."userId"
)`;

/** A condition on unread notifications, joined with their tenders and those tenders' buyers. */
export function goesIn(kind: DigestKind, now: number): Expression<SqlBool> {
  if (kind === 'new_tenders') {
    const takesBids = eb('tenders.status', '=', 'published').and('tenders.deadline', '>', now);
    return eb.and([eb('kind', '=', 'new_tender'), buyerMayMail, takesBids]);
  }
  return eb.or([
    buyerMayMail.and('kind', 'not in', ['new_tender', ...invitingKinds]),
    // Her invitation to a correction or a final round was not mailed, and a bidder must not miss it.
    eb.and([eb.not(buyerMayMail), eb('kind', 'not in', ['new_tender', 'invited', 'reminded']), readerHasBid]),
  ]);
}

/** What a digest has to say by now, newest first. */
export async function notificationsToMail(
  context: Context,
  reader: Reader,
  { id, kind, afterSeq, upToSeq }: Pick<Row<'outbox'>, 'id' | 'afterSeq' | 'upToSeq'> & { kind: DigestKind },
): Promise<(Notification & Omit<NotificationSubject, 'title'> & Pick<Row<'notifications'>, 'textId'>)[]> {
  const rows = await notificationsOf(context.db, reader)
    .select(['tenders.buyerId', readerHasBid.as('hasBid')])
    .where('seq', '>', afterSeq)
    .where('seq', '<=', upToSeq)
    .where('readAt', 'is', null)
    .where(goesIn(kind, context.now()))
    .orderBy('seq', 'desc')
    .execute();

  const unasked = rows.filter(({ buyerId, hasBid }) => kind === 'digest' && buyerId !== reader.id && !hasBid);
  const spent = new Set<string>();
  for (const buyerId of new Set(unasked.map((row) => row.buyerId)))
    if (!(await spendDigest(context, buyerId, reader.id, id))) spent.add(buyerId);
  return rows
    .filter(({ buyerId, hasBid }) => hasBid || !spent.has(buyerId))
    .map((row) => ({
      ...notificationView(row),
      textId: row.textId,
      buyerName: row.buyerName,
      deadline: timeWithZone(row.deadline, row.timeZone),
    }));
}
