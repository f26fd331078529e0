import { randomUUID } from 'node:crypto';

import type { Review, ReviewInput } from '@tender/models';

import { receivedReview, reviewById } from './queries';
import type { Db, Row } from '../../../platform/database/tables';
import { conflict, invalid, notFound } from '../../../platform/refusal';
import { changePurchase, changeTender } from '../../../purchase/changeTender';
import type { BuyerActor, Context, SupplierActor } from '../../../purchase/context';
import type { PurchaseChange } from '../../../purchase/purchaseChange';
import { requireVisible } from '../../../purchase/visibility';
import { relist } from '../../accounts/listing';
import { findVisibleBid } from '../../bids/queries';
import { readDecision, type AwardRow } from '../../decision/awards/queries';
import { settle } from '../../decision/awards/settle';

type StarColumn = `stars${1 | 2 | 3 | 4 | 5}`;

/** Adds to whole-number sums, so the mean never drifts. The supplier's row stays locked until the commit. */
async function addStars(db: Db, supplierId: string, buyerId: string, stars: number): Promise<Row<'users'>> {
  const column = `stars${stars}` as StarColumn;
  const supplier = db.updateTable('users').where('id', '=', supplierId);
  const rated = await supplier
    .set((eb) => ({
      ratingCount: eb('ratingCount', '+', 1),
      starSum: eb('starSum', '+', stars),
      [column]: eb(column, '+', 1),
    }))
    .returningAll()
    .executeTakeFirstOrThrow();
  // Asked only now, under the lock, so two reviews by one buyer cannot both count as the first.
  const earlier = await db
    .selectFrom('reviews')
    .select('id')
    .where('buyerId', '=', buyerId)
    .where('supplierId', '=', supplierId)
    .limit(1)
    .executeTakeFirst();
  if (!earlier) await supplier.set({ reviewerCount: rated.reviewerCount + 1 }).execute();
  await relist(db, rated);
  return rated;
}

/** A supplier is reviewed once for a purchase, after any of its deliveries. Either of its offers names it. */
async function reviewedAward(
  { db, purchase }: PurchaseChange,
  buyer: BuyerActor,
  bidId: string | undefined,
): Promise<AwardRow & { supplierId: string }> {
  const { standing } = await readDecision(db, purchase);
  const named = bidId === undefined ? undefined : await findVisibleBid(db, buyer, bidId);
  const held = standing.filter(({ bidderId }) => bidId === undefined || bidderId === named?.bidderId);
  if (standing.length > 0 && held.length === 0) throw notFound('award');
  const meant = held.filter((award): award is AwardRow & { supplierId: string } => award.supplierId !== null);
  if (meant.length < held.length && meant.length === 0)
    throw conflict('is_quote', 'A quote earns no review. You can review a supplier that bid in the app.');
  if (meant.some(({ bidderId }) => bidderId !== meant[0]!.bidderId))
    throw invalid({ bidId: 'This tender has several awards. Say which is meant.' });
  const award = meant.find(({ deliveredAt }) => deliveredAt !== null);
  if (!award)
    throw conflict(
      'wrong_status',
      'This supplier has not delivered yet. You can review it once you have confirmed a delivery.',
    );
  if (award.reviewId !== null)
    throw conflict('already_reviewed', 'You have already reviewed this supplier for this purchase. A review is final.');
  return award;
}

export function reviewSupplier(
  context: Context,
  buyer: BuyerActor,
  tenderId: string,
  input: ReviewInput,
): Promise<Review> {
  const { stars, comment = '' } = input;
  return changePurchase(context, tenderId, async (change) => {
    const { db, asked } = change;
    await requireVisible(db, buyer, asked.tender);
    change.requireRound();
    const { bidderId, supplierId, roundId } = await reviewedAward(change, buyer, input.bidId);
    const { ratingCount } = await addStars(db, supplierId, buyer.id, stars);
    const review = await db
      .insertInto('reviews')
      .values({
        id: randomUUID(),
        bidderId,
        tenderId,
        buyerId: buyer.id,
        supplierId,
        seq: ratingCount,
        stars,
        comment,
        createdAt: asked.now,
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    await settle(change);
    change.on(roundId).notify([supplierId], 'reviewed');
    return reviewById(db, review.id);
  });
}

export async function replyToReview(
  context: Context,
  supplier: SupplierActor,
  id: string,
  reply: string,
): Promise<Review> {
  const { tenderId } = await receivedReview(context.db, supplier, id);
  return changeTender(context, tenderId, async (change) => {
    const review = await change.db
      .updateTable('reviews')
      .set({ reply })
      .where('id', '=', id)
      .where('reply', 'is', null)
      .returning('buyerId')
      .executeTakeFirst();
    if (!review) throw conflict('already_replied', 'You have already replied to this review.');
    change.notify([review.buyerId], 'replied');
    return reviewById(change.db, id);
  });
}
