import type { TenderStatus } from '@tender/models';
import { sql, type Expression, type ExpressionOrFactory, type SqlBool } from 'kysely';
import pLimit from 'p-limit';

import { bidders, WITHDRAWN } from './audience';
import type { TenderChange, TenderRow } from './change';
import { timeOf, type Context } from './context';
import { keepParties } from './parties';
import { withLockedPurchase } from './purchaseChange';
import { prepared, type Slots } from '../platform/database/prepared';
import type { Db, Tables } from '../platform/database/tables';

/** For all readers and the sweep together: enough to share a commit, and few enough that no bid queues behind them. */
const fewAtOnce = pLimit(4);

type Timed = Pick<TenderRow, 'status' | 'deadline'>;

export function isDueToOpen<Tender extends Timed>(
  tender: Tender,
  now: number,
): tender is Tender & { deadline: number } {
  return tender.status === 'published' && tender.deadline !== null && tender.deadline <= now;
}

/** A tender whose opening could not be stored, as on a full disk, reads as ended. Its bids stay sealed. */
export const statusAt = (tender: Timed, now: number): TenderStatus =>
  isDueToOpen(tender, now) ? 'evaluating' : tender.status;

/** Makes a bidder of each first offer and quote that is none yet. A final offer belongs to that of its first. */
export async function enrolBidders({ db, tender }: TenderChange): Promise<void> {
  const live = db.selectFrom('bids').select('id').where('tenderId', '=', tender.id).where('status', '<>', WITHDRAWN);
  await db
    .insertInto('bidders')
    .columns(['id'])
    .expression(live.whereRef('bidderId', '=', 'id'))
    .onConflict((clash) => clash.doNothing())
    .execute();
}

/**
 * The one place where a tender is opened. It first waits for the writes that arrived before the deadline. It commits
 * by itself, and does nothing unless the tender is still due.
 */
export async function openTender(
  context: Context,
  { id, deadline }: { id: string; deadline: number },
): Promise<TenderRow> {
  await context.arrivals.settle(deadline);
  return fewAtOnce(withLockedPurchase<TenderRow>, { ...context, sending: undefined }, id, async (purchase) => {
    const change = purchase.asked;
    // An extension that was waited for brings a deadline of its own to wait for.
    if (isDueToOpen(change.tender, change.now) && change.tender.deadline === deadline) {
      await change.move('open', { openedAt: change.now });
      await keepParties(change);
      await enrolBidders(change);
      await purchase.arrange();
      change.notify([change.tender.buyerId, ...(await bidders(change))], 'opened');
    }
    return change.tender;
  });
}

/** Reading must not depend on writing, so a failed opening is reported and left to the next try. */
export async function tryToOpen(context: Context, tender: { id: string; deadline: number }): Promise<TenderRow | void> {
  return openTender(context, tender).catch(context.reportError);
}

const dueAt = (db: Db, time: number | Expression<number>) =>
  db
    .selectFrom('tenders')
    .select(['id', 'deadline'])
    .where('status', '=', sql.lit('published' as const))
    .where('deadline', '<=', time);

const anyDue = prepared(({ db }, slot: Slots<{ time: number }>) =>
  dueAt(db, slot('time')).orderBy('deadline').limit(sql.lit(1)),
);

/** Opens the tenders whose deadline has passed: all of them for the sweep, and for a list those `among` its own. */
export async function openDueTenders(
  context: Context,
  among: ExpressionOrFactory<Tables, 'tenders', SqlBool> = (eb) => eb.and([]),
): Promise<void> {
  const time = timeOf(context);
  // Every list asks, and nearly always none is.
  if ((await anyDue(context.database, { time })).length === 0) return;
  const due = await dueAt(context.db, time)
    .where(among)
    .$narrowType<{ deadline: number }>()
    // Once the latest deadline has been waited for, so have the others.
    .orderBy('deadline', 'desc')
    .execute();
  for (const tender of due) await tryToOpen(context, tender);
}
