import { pageOf, replyInput, reviewFilter, reviewInput, reviewSchema } from '@tender/models';

import { replyToReview, reviewSupplier } from './actions';
import { listReviews, receivedReview, reviewById } from './queries';
import { partyReviewView } from './views';
import { endpoint, type Endpoint } from '../../../purchase/endpoint';

export const reviewRoutes: Endpoint[] = [
  endpoint({
    route: 'GET /suppliers/:id/reviews',
    summary: "List a supplier's reviews, newest first",
    access: 'account',
    query: reviewFilter,
    gives: pageOf(reviewSchema),
    handle: ({ context, actor, id, query }) => listReviews(context, actor, id, query),
  }),
  endpoint({
    route: 'POST /tenders/:id/review',
    summary: 'Review the supplier of a completed tender, once',
    access: 'buyer',
    body: reviewInput,
    gives: reviewSchema,
    handle: ({ context, actor, id, body }) => reviewSupplier(context, actor, id, body),
    replay: ({ context }, reviewId) => reviewById(context.db, reviewId),
  }),
  endpoint({
    route: 'POST /reviews/:id/reply',
    summary: 'Reply to a review of your work, once and in public',
    access: 'supplier',
    body: replyInput,
    gives: reviewSchema,
    handle: ({ context, actor, id, body }) => replyToReview(context, actor, id, body.text),
    replay: async ({ context, actor, id }) => partyReviewView(await receivedReview(context.db, actor, id)),
  }),
];
