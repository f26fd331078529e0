import { fromHundredths, toTimestamp, type Bid, type Offer, type TenderBid } from '@tender/models';

import type { Row } from '../database/tables';
import type { TenderRow } from '../tenderChange/change';

export type BidRow = Row<'bids'>;

export const bidColumns = [
  'bids.id',
  'bids.tenderId',
  'bids.supplierId',
  'bids.price',
  'bids.deliveryDays',
  'bids.validityDays',
  'bids.note',
  'bids.status',
  'bids.fingerprint',
  'bids.submittedAt',
  'bids.updatedAt',
] as const;
type ViewedBid = Omit<BidRow, 'documentCount' | 'sharedRank' | 'starSumAtAward' | 'ratingCountAtAward'>;

export function offerOf(bid: Pick<BidRow, keyof Offer>): Offer {
  return {
    price: fromHundredths(bid.price),
    deliveryDays: bid.deliveryDays,
    validityDays: bid.validityDays,
    note: bid.note,
  };
}

/** For the bid's supplier, and for its buyer once opened. */
export function bidView(bid: ViewedBid): Bid {
  const updatedAt = toTimestamp(bid.updatedAt);
  return {
    id: bid.id,
    tenderId: bid.tenderId,
    supplierId: bid.supplierId,
    price: fromHundredths(bid.price),
    deliveryDays: bid.deliveryDays,
    validityDays: bid.validityDays,
    note: bid.note,
    status: bid.status,
    submittedAt: toTimestamp(bid.submittedAt),
    updatedAt,
    receipt: { receivedAt: updatedAt, fingerprint: bid.fingerprint },
  };
}

export function tenderBidView(
  bid: ViewedBid & Pick<BidRow, 'sharedRank'>,
  tender: Pick<TenderRow, 'title' | 'status' | 'currency' | 'deadline' | 'messageToOthers'>,
): TenderBid {
  return Object.assign(bidView(bid), {
    // A tender with a bid was published, and so has both.
    tender: {
      title: tender.title,
      status: tender.status,
      currency: tender.currency!,
      deadline: toTimestamp(tender.deadline!),
    },
    message: (bid.status === 'lost' && tender.messageToOthers) || undefined,
    rank: bid.sharedRank ?? undefined,
  });
}
