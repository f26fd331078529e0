import type { BidDetail, BidInput, BidStatus, ComparedBid, Page, Receipt, TenderBid } from '@tender/models';

import { at, send, source } from '@/services/core/calls';

export const bidCalls = {
  own: (status?: BidStatus) => source<Page<TenderBid>>('/bids', { status }),
  one: (id: string) => source<BidDetail>(at`/bids/${id}`),
  receipts: (id: string) => source<Page<Receipt>>(at`/bids/${id}/receipts`),
  compared: (tenderId: string) => source<{ items: ComparedBid[] }>(at`/tenders/${tenderId}/bids`),
  submit: (tenderId: string, input: BidInput) => send<BidDetail>('POST', at`/tenders/${tenderId}/bids`, input),
  edit: (id: string, input: BidInput) => send<BidDetail>('PATCH', at`/bids/${id}`, input),
  withdraw: (id: string) => send<BidDetail>('POST', at`/bids/${id}/withdraw`),
};
