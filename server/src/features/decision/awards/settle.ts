import { bidStatusSchema, dueMove, outcomeOf, statusOfOutcome, type Decision } from '@tender/models';
import { sql } from 'kysely';

import { readDecision } from './queries';
import { relistWinners } from './winners';
import type { PurchaseChange } from '../../../purchase/purchaseChange';
import { openedBids } from '../../../purchase/seal';

async function restateBids({ db, database, purchase }: PurchaseChange, { awardsOf }: Decision): Promise<void> {
  const { contest, rounds } = purchase;
  const bids = await openedBids(db, contest.buyerId, { byId: true })
    .select(['bids.id', 'bids.bidderId', 'bids.status'])
    .where(
      'tenders.id',
      'in',
      rounds.map(({ id }) => id),
    )
    .execute();
  const stale = bids
    .map((bid) => ({ ...bid, due: statusOfOutcome[outcomeOf(bid.id, contest.status, awardsOf(bid.bidderId))] }))
    .filter(({ status, due }) => status !== due);
  for (const status of bidStatusSchema.options) {
    const ids = stale.filter(({ due }) => due === status).map(({ id }) => id);
    if (ids.length === 0) continue;
    await db
      .updateTable('bids')
      .set({ status })
      .where(database.oneOf('id', sql`${JSON.stringify(ids)}`))
      .execute();
  }
}

/**
 * The one place that writes what follows from the awards, and is stored only so that lists are quick: the statuses of
 * the tender and its bids, the largest award, whether all are reviewed, and the winners. Call it after any change to
 * awards, reviews or a supplier's account.
 */
export async function settle(change: PurchaseChange): Promise<void> {
  const { db, contest } = change;
  if (contest.tender.openedAt === null) return;
  const decision = await readDecision(db, change.purchase);
  const { standing } = decision;
  const move = dueMove(decision);
  if (move) await contest.move(move);
  const isReviewed =
    standing.length > 0 && standing.every(({ reviewId, supplierId }) => reviewId !== null || supplierId === null);
  await contest.update({
    awardedBidId: standing[0]?.bidId ?? null,
    wentOutside: standing.some(({ supplierId }) => supplierId === null) ? 1 : 0,
    reviewedAt: isReviewed ? (contest.tender.reviewedAt ?? contest.now) : null,
    messageToOthers: standing.length > 0 ? undefined : null,
  });
  await restateBids(change, decision);
  await relistWinners(db, contest.tender, standing);
}
