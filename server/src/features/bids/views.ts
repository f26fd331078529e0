import {
  fromHundredths,
  toTimestamp,
  type Bid,
  type RequiredTerms,
  type RequirementAnswer,
  type TenderBid,
} from '@tender/models';

import type { Row } from '../../platform/database/tables';
import type { TenderRow } from '../../purchase/change';
import { published } from '../../purchase/published';

export type BidRow = Row<'bids'>;

export const bidColumns = [
  'bids.id',
  'bids.tenderId',
  'bids.supplierId',
  'bids.price',
  'bids.pricedItems',
  'bids.itemCount',
  'bids.deliveryDays',
  'bids.validityDays',
  'bids.note',
  'bids.answers',
  'bids.messageCount',
  'bids.lastMessageFrom',
  'bids.status',
  'bids.termsVersion',
  'bids.fingerprint',
  'bids.passwordResetAt',
  'bids.submittedAt',
  'bids.updatedAt',
] as const;
type ViewedBid = Omit<
  BidRow,
  'version' | 'withdrawnAt' | 'documentCount' | 'sharedRank' | 'setAside' | 'adjustments' | `${string}AtAward`
>;

export const answersOf = ({ answers }: Pick<BidRow, 'answers'>): RequirementAnswer[] | undefined =>
  answers === null ? undefined : (JSON.parse(answers) as RequirementAnswer[]);

/** For the bid's supplier, and for its buyer once opened. */
export function bidView(bid: ViewedBid): Bid {
  const updatedAt = toTimestamp(bid.updatedAt);
  return {
    id: bid.id,
    tenderId: bid.tenderId,
    supplierId: bid.supplierId,
    price: fromHundredths(bid.price),
    pricedItems: bid.pricedItems ?? undefined,
    itemCount: bid.itemCount ?? undefined,
    deliveryDays: bid.deliveryDays,
    validityDays: bid.validityDays,
    note: bid.note,
    answers: answersOf(bid),
    thread: bid.lastMessageFrom ? { messageCount: bid.messageCount, lastFrom: bid.lastMessageFrom } : undefined,
    status: bid.status,
    termsVersion: bid.termsVersion,
    submittedAt: toTimestamp(bid.submittedAt),
    updatedAt,
    receipt: {
      receivedAt: updatedAt,
      fingerprint: bid.fingerprint,
      passwordResetAt: toTimestamp(bid.passwordResetAt) ?? undefined,
    },
  };
}

export function tenderBidView(
  bid: ViewedBid & Pick<BidRow, 'sharedRank' | 'withdrawnAt'> & { awardedAmount: number | null },
  tender: Pick<
    TenderRow,
    keyof RequiredTerms | 'title' | 'status' | 'messageToOthers' | 'followUpKind' | 'decidedElsewhereAt'
  >,
): TenderBid {
  const { currency, deadline } = published(tender);
  const fellThrough = bid.status === 'lost' && bid.awardedAmount !== null;
  // Those who were not finalists have lost, and know of no other round.
  const decidedElsewhere = bid.status === 'submitted' && tender.decidedElsewhereAt !== null;
  return Object.assign(bidView(bid), {
    tender: {
      title: tender.title,
      status: tender.status,
      currency,
      deadline: toTimestamp(deadline),
      isFinalRound: tender.followUpKind === 'final_round' || undefined,
      decidedElsewhere: decidedElsewhere || undefined,
    },
    fellThrough: fellThrough || undefined,
    message: (bid.status === 'lost' && !fellThrough && tender.messageToOthers) || undefined,
    awardedPrice: bid.awardedAmount === null || fellThrough ? undefined : fromHundredths(bid.awardedAmount),
    withdrawnAt: toTimestamp(bid.withdrawnAt) ?? undefined,
    rank: bid.sharedRank ?? undefined,
  });
}
