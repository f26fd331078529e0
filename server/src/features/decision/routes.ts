import {
  assessedBidSchema,
  assessmentInput,
  awardInput,
  bidOrderSchema,
  comparedBidSchema,
  completionInput,
  fallThroughRequest,
  pageOf,
  priceGridSchema,
} from '@tender/models';

import { awardTender } from './awards/award';
import { completeTender } from './awards/delivery';
import { fallThrough } from './awards/fallThrough';
import { assessBid, readAssessedBid } from './comparison/assessment';
import { priceTableOf } from './comparison/grid';
import { comparedBids, gridFacts, offerCountOf, openedPart } from './comparison/queries';
import { endpoint, type Endpoint } from '../../purchase/endpoint';
import { buyersStep } from '../tenders/routes';

/** Up to this size, working a grid out takes less time than starting a thread for it. */
const QUICK_GRID = { prices: 5000, bids: 100 };

export const decisionRoutes: Endpoint[] = [
  endpoint({
    route: 'GET /tenders/:id/bids',
    summary: "Compare each bidder's standing offer, once opened",
    access: 'buyer',
    query: bidOrderSchema,
    gives: pageOf(comparedBidSchema),
    handle: async ({ context, actor, id, query }) => ({
      items: await comparedBids(context.db, await openedPart(context, actor, id), query),
      nextCursor: null,
    }),
  }),
  endpoint({
    route: 'GET /tenders/:id/item-prices',
    summary: "Read every bid's price for every item, and the cheapest ways to buy the list, once opened",
    access: 'buyer',
    gives: priceGridSchema,
    async handle({ context, actor, id, reply }) {
      const opened = await openedPart(context, actor, id);
      const { itemCount } = opened.purchase.contest;
      const bidCount = offerCountOf(opened);
      const facts = () => gridFacts(context.db, opened);
      if (itemCount * bidCount <= QUICK_GRID.prices && bidCount <= QUICK_GRID.bids)
        return (await priceTableOf(await facts())).grid();
      return reply
        .type('application/json; charset=utf-8')
        .send(await context.threads.run(actor.id, 'writeGrid', facts));
    },
  }),
  endpoint({
    route: 'PUT /bids/:id/assessment',
    summary: 'Set an opened bid aside, or adjust it for Best value, privately and until the award',
    access: 'buyer',
    body: assessmentInput,
    gives: assessedBidSchema,
    handle: ({ context, actor, id, body }) => assessBid(context, actor, id, body),
    replay: ({ context, actor, id }) => readAssessedBid(context, actor, id),
  }),
  endpoint({
    ...buyersStep,
    route: 'POST /tenders/:id/award',
    summary: 'Award one bid of either round, or split the items among several; the others are lost',
    body: awardInput,
    handle: ({ context, actor, id, body }) => awardTender(context, actor, id, body),
  }),
  endpoint({
    ...buyersStep,
    route: 'POST /tenders/:id/complete',
    summary: 'Confirm a delivery or, with none left, complete the tender without its freed items',
    body: completionInput,
    handle: ({ context, actor, id, body }) => completeTender(context, actor, id, body),
  }),
  endpoint({
    ...buyersStep,
    route: 'POST /bids/:id/fall-through',
    summary: 'Strike an award that has not been delivered; with none left, the tender is evaluating again',
    body: fallThroughRequest,
    handle: ({ context, actor, id, body }) => fallThrough(context, actor, id, body),
  }),
];
