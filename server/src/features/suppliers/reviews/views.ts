import { toTimestamp, type Review } from '@tender/models';

import type { Row } from '../../../platform/database/tables';

export type ReviewRow = Row<'reviews'> & Pick<Row<'tenders'>, 'title'> & Pick<Row<'users'>, 'orgName'>;

/** Without the tender, the buyer or the day, any of which could tell who wrote it. */
export function publicReviewView(review: Row<'reviews'>): Review {
  return {
    id: review.id,
    supplierId: review.supplierId,
    stars: review.stars,
    comment: review.comment,
    reply: review.reply,
    createdAt: `${toTimestamp(review.createdAt).slice(0, 'YYYY-MM'.length)}-01T00:00:00.000Z`,
  };
}

export function partyReviewView(review: ReviewRow): Review {
  return {
    ...publicReviewView(review),
    tenderId: review.tenderId,
    buyerId: review.buyerId,
    tender: { title: review.title, buyerName: review.orgName },
    createdAt: toTimestamp(review.createdAt),
  };
}
