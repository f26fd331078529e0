import {
  bidDetailSchema,
  bidFilter,
  bidInput,
  MAX_LIST_BYTES,
  pageOf,
  pageRequest,
  receiptSchema,
  tenderBidSchema,
} from '@tender/models';

import { editBid, submitBid, withdrawBid } from './actions';
import { isInLastMinutes } from './lastMinutes';
import { listOwnBids, readBid, visibleBid } from './queries';
import { listReceipts } from './receipts';
import { endpoint, type Endpoint } from '../../purchase/endpoint';

export const bidRoutes: Endpoint[] = [
  endpoint({
    route: 'POST /tenders/:id/bids',
    summary: 'Submit a sealed bid',
    access: 'supplier',
    limit: 'bidVersions',
    isUrgent: ({ context, actor, id }) => isInLastMinutes(context, actor, id),
    body: bidInput,
    bodyLimit: MAX_LIST_BYTES,
    gives: bidDetailSchema,
    handle: ({ context, actor, id, body }) => submitBid(context, actor, id, body),
    replay: ({ context, actor }, bidId) => readBid(context, actor, bidId),
  }),
  endpoint({
    route: 'GET /bids',
    summary: 'List your bids, newest first',
    access: 'supplier',
    query: bidFilter,
    gives: pageOf(tenderBidSchema),
    handle: ({ context, actor, query }) => listOwnBids(context, actor, query),
  }),
  endpoint({
    route: 'GET /bids/:id',
    summary: 'Read your own bid, or an opened bid on your tender',
    access: 'account',
    gives: bidDetailSchema,
    handle: ({ context, actor, id }) => readBid(context, actor, id),
  }),
  endpoint({
    route: 'GET /bids/:id/receipts',
    summary: 'List the receipt of each version of your bid, newest first',
    access: 'supplier',
    query: pageRequest,
    gives: pageOf(receiptSchema),
    handle: ({ context, actor, id, query }) => listReceipts(context, actor, id, query),
  }),
  endpoint({
    route: 'PATCH /bids/:id',
    summary: 'Edit your bid before the deadline',
    access: 'supplier',
    limit: 'bidVersions',
    isUrgent: async ({ context, actor, id }) =>
      isInLastMinutes(context, actor, (await visibleBid(context.db, actor, id)).tenderId),
    body: bidInput.partial(),
    bodyLimit: MAX_LIST_BYTES,
    gives: bidDetailSchema,
    handle: ({ context, actor, id, body }) => editBid(context, actor, id, body),
    replay: ({ context, actor }, bidId) => readBid(context, actor, bidId),
  }),
  endpoint({
    route: 'POST /bids/:id/withdraw',
    summary: 'Withdraw your bid before the deadline',
    access: 'supplier',
    gives: bidDetailSchema,
    handle: ({ context, actor, id }) => withdrawBid(context, actor, id),
    replay: ({ context, actor }, bidId) => readBid(context, actor, bidId),
  }),
];
