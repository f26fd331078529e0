import { randomUUID } from 'node:crypto';

import type { Review, ReviewInput } from '@tender/models';

import { receivedReview, reviewById } from './queries';
import type { Db, Row } from '../../../platform/database/tables';
import { conflict } from '../../../platform/refusal';
import { changeTender, changeTenderAs } from '../../../purchase/changeTender';
import type { BuyerActor, Context, SupplierActor } from '../../../purchase/context';
import { relist } from '../../accounts/listing';
import { awardsOf, chosenAward } from '../../decision/awards/queries';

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

export function reviewSupplier(
  context: Context,
  buyer: BuyerActor,
  tenderId: string,
  input: ReviewInput,
): Promise<Review> {
  const { stars, comment = '' } = input;
  return changeTenderAs(context, buyer, tenderId, async (change) => {
    const { db, tender, now } = change;
    const awards = await awardsOf(db, tender);
    const award = awards.length > 0 ? chosenAward(awards, input.bidId) : undefined;
    if (!award?.deliveredAt)
      throw conflict('wrong_status', 'A supplier can be reviewed once its delivery is completed.');
    if (award.reviewId !== null)
      throw conflict('already_reviewed', 'You have already reviewed this delivery. A review is final.');

    const { bidId, supplierId } = award;
    const { ratingCount } = await addStars(db, supplierId, buyer.id, stars);
    const review = await db
      .insertInto('reviews')
      .values({
        id: randomUUID(),
        bidId,
        tenderId,
        buyerId: buyer.id,
        supplierId,
        seq: ratingCount,
        stars,
        comment,
        createdAt: now,
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    if (awards.every((other) => other === award || other.reviewId !== null)) await change.update({ reviewedAt: now });
    change.notify([supplierId], 'reviewed');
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
