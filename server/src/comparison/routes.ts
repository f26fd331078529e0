import { awardInput, bidOrderSchema, comparedBidSchema, pageOf } from '@tender/models';

import { awardTender } from './award';
import { comparedBids, openedTender } from './queries';
import { endpoint, type Endpoint } from '../core/endpoint';
import { buyersStep } from '../tenders/routes';

export const comparisonRoutes: Endpoint[] = [
  endpoint({
    route: 'GET /tenders/:id/bids',
    summary: 'Compare all live bids, once opened',
    access: 'buyer',
    query: bidOrderSchema,
    gives: pageOf(comparedBidSchema),
    handle: async ({ context, actor, id, query }) => ({
      items: await comparedBids(context.db, await openedTender(context, actor, id), query),
      nextCursor: null,
    }),
  }),
  endpoint({
    ...buyersStep,
    route: 'POST /tenders/:id/award',
    summary: 'Award one bid; the others are lost',
    body: awardInput,
    handle: ({ context, actor, id, body }) => awardTender(context, actor, id, body),
  }),
];
