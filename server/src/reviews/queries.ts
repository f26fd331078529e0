import type { Page, Review, ReviewFilter } from '@tender/models';

import { partyReviewView, publicReviewView } from './views';
import type { Actor, Context, SupplierActor } from '../core/context';
import { readPage, type ListOrder } from '../core/paging';
import { found } from '../core/refusal';
import type { Db, Row } from '../database/tables';
import { supplierById } from '../suppliers/profile';

const newestFirst: ListOrder = { direction: 'desc', columns: { 'reviews.seq': 'number' } };

/** For the review's two parties only. */
export async function reviewById(db: Db, id: string): Promise<Review> {
  return partyReviewView(await db.selectFrom('reviews').selectAll().where('id', '=', id).executeTakeFirstOrThrow());
}

export async function receivedReview(db: Db, supplier: SupplierActor, id: string): Promise<Row<'reviews'>> {
  return found(
    await db
      .selectFrom('reviews')
      .selectAll()
      .where('id', '=', id)
      .where('supplierId', '=', supplier.id)
      .executeTakeFirst(),
    'review',
  );
}

export async function listReviews(
  { db }: Context,
  actor: Actor,
  supplierId: string,
  filter: ReviewFilter,
): Promise<Page<Review>> {
  await supplierById(db, supplierId);
  let query = db.selectFrom('reviews').selectAll().where('supplierId', '=', supplierId);
  if (filter.stars) query = query.where('stars', '=', filter.stars);
  return readPage(query, newestFirst, filter, (review) =>
    actor.id === review.buyerId || actor.id === review.supplierId ? partyReviewView(review) : publicReviewView(review),
  );
}
