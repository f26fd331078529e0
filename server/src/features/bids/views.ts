import {
  fromHundredths,
  outcomeOf,
  toTimestamp,
  type Bid,
  type BidOutcome,
  type RequiredTerms,
  type RequirementAnswer,
  type TenderBid,
} from '@tender/models';
import type { Nullable } from 'kysely';

import type { Row } from '../../platform/database/tables';
import type { TenderRow } from '../../purchase/change';
import { isFinalRound, isReplaced, type Placed } from '../../purchase/parts';
import { published } from '../../purchase/published';

export type BidRow = Row<'bids'>;

/** What a supplier may know of itself as a bidder. Null until its first offer is opened. */
export const bidderColumns = ['bidders.messageCount', 'bidders.lastMessageFrom', 'bidders.sharedRank'] as const;
export type BidderFacts = Nullable<Pick<Row<'bidders'>, 'messageCount' | 'lastMessageFrom' | 'sharedRank'>>;

/** Of a bid's bidder, whichever of its offers won. */
export type BiddersAward = Pick<Row<'awards'>, 'bidId' | 'amount' | 'struckAt'>;

export const bidColumns = [
  'bids.tenderId',
  'bids.supplierId',
  'bids.price',
  'bids.pricedItems',
  'bids.itemCount',
  'bids.deliveryDays',
  'bids.validityDays',
  'bids.note',
  'bids.answers',
  'bids.status',
  'bids.termsVersion',
  'bids.fingerprint',
  'bids.passwordResetAt',
  'bids.submittedAt',
  'bids.updatedAt',
  ...bidderColumns,
] as const;
type ViewedBid = Omit<BidRow, 'version' | 'withdrawnAt' | 'documentCount'> & BidderFacts;

export const answersOf = ({ answers }: Pick<BidRow, 'answers'>): RequirementAnswer[] | undefined =>
  answers === null ? undefined : (JSON.parse(answers) as RequirementAnswer[]);

/** For the bid's supplier, and for its buyer once opened. */
export function bidView(bid: ViewedBid, outcome: BidOutcome): Bid {
  const updatedAt = toTimestamp(bid.updatedAt);
  const isQuote = bid.supplierId === null;
  return {
    id: bid.id,
    tenderId: bid.tenderId,
    supplierId: bid.supplierId,
    enteredByBuyer: isQuote || undefined,
    price: fromHundredths(bid.price),
    pricedItems: bid.pricedItems ?? undefined,
    itemCount: bid.itemCount ?? undefined,
    deliveryDays: bid.deliveryDays,
    validityDays: bid.validityDays,
    note: bid.note,
    answers: answersOf(bid),
    thread: bid.lastMessageFrom ? { messageCount: bid.messageCount ?? 0, lastFrom: bid.lastMessageFrom } : undefined,
    status: bid.status,
    outcome,
    termsVersion: bid.termsVersion,
    submittedAt: toTimestamp(bid.submittedAt),
    updatedAt,
    receipt: isQuote
      ? undefined
      : {
          receivedAt: updatedAt,
          fingerprint: bid.fingerprint,
          passwordResetAt: toTimestamp(bid.passwordResetAt) ?? undefined,
        },
  };
}

export function tenderBidView(
  bid: ViewedBid & Pick<BidRow, 'withdrawnAt'>,
  tender: Placed & Pick<TenderRow, keyof RequiredTerms | 'title' | 'messageToOthers' | 'wentOutside'>,
  awards: BiddersAward[],
): TenderBid {
  const { currency, deadline } = published(tender);
  const outcome = bid.status === 'withdrawn' ? bid.status : outcomeOf(bid.id, tender.status, awards);
  const won = awards.filter(({ bidId, struckAt }) => bidId === bid.id && struckAt === null);
  return Object.assign(bidView(bid, outcome), {
    tender: {
      title: tender.title,
      status: tender.status,
      currency,
      deadline: toTimestamp(deadline),
      isFinalRound: isFinalRound(tender) || undefined,
      replaced: isReplaced(tender) || undefined,
    },
    fellThrough: outcome === 'fell_through' || undefined,
    message: (outcome === 'lost' && tender.messageToOthers) || undefined,
    awardedPrice: won.length > 0 ? fromHundredths(won.reduce((sum, { amount }) => sum + amount, 0)) : undefined,
    withdrawnAt: toTimestamp(bid.withdrawnAt) ?? undefined,
    lostToOutsideOffer: (outcome === 'lost' && tender.wentOutside === 1) || undefined,
    rank: (outcome === 'lost' && bid.sharedRank) || undefined,
  });
}
