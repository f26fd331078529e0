import type { Page, Review, ReviewFilter } from '@tender/models';

import { partyReviewView, publicReviewView, type ReviewRow } from './views';
import type { Db } from '../../../platform/database/tables';
import { readPage, type ListOrder } from '../../../platform/paging';
import { found } from '../../../platform/refusal';
import type { Actor, Context, SupplierActor } from '../../../purchase/context';
import { partyColumns } from '../../../purchase/parties';
import { supplierById } from '../profile';

const newestFirst: ListOrder = { direction: 'desc', columns: { 'reviews.seq': 'number' } };

const reviewsWithTenders = (db: Db) =>
  db
    .selectFrom('reviews')
    .innerJoin('tenders', 'tenders.id', 'reviews.tenderId')
    .innerJoin('users', 'users.id', 'reviews.buyerId')
    .selectAll('reviews')
    .select(['title', ...partyColumns]);

/** For the review's two parties only. */
export async function reviewById(db: Db, id: string): Promise<Review> {
  return partyReviewView(await reviewsWithTenders(db).where('reviews.id', '=', id).executeTakeFirstOrThrow());
}

export async function receivedReview(db: Db, supplier: SupplierActor, id: string): Promise<ReviewRow> {
  const received = reviewsWithTenders(db).where('reviews.id', '=', id).where('supplierId', '=', supplier.id);
  return found(await received.executeTakeFirst(), 'review');
}

export async function listReviews(
  { db }: Context,
  actor: Actor,
  supplierId: string,
  filter: ReviewFilter,
): Promise<Page<Review>> {
  await supplierById(db, supplierId);
  let query = reviewsWithTenders(db).where('supplierId', '=', supplierId);
  if (filter.stars) query = query.where('stars', '=', filter.stars);
  return readPage(query, newestFirst, filter, (review) =>
    actor.id === review.buyerId || actor.id === review.supplierId ? partyReviewView(review) : publicReviewView(review),
  );
}
