import {
  fromHundredths,
  referenceText,
  toTimestamp,
  type OwnTender,
  type SharedTender,
  type Terms,
} from '@tender/models';
import type { Nullable } from 'kysely';

import { offeredTermsOf } from './terms';
import type { Row } from '../../platform/database/tables';
import type { TenderRow } from '../../purchase/change';
import { isReplaced, type Placed } from '../../purchase/parts';

export const sharedColumns = [
  'tenders.id',
  'tenders.buyerId',
  'tenders.reference',
  'tenders.formerReference',
  'tenders.title',
  'tenders.description',
  'tenders.category',
  'tenders.visibility',
  'tenders.currency',
  'tenders.budget',
  'tenders.privateBudget',
  'tenders.requirements',
  'tenders.quantity',
  'tenders.unit',
  'tenders.itemCount',
  'tenders.partialBids',
  'tenders.deliveryPlace',
  'tenders.deadline',
  'tenders.status',
  'tenders.followUpKind',
  'tenders.publishedAt',
  'tenders.isLead',
  'tenders.termsVersion',
  'tenders.createdAt',
  'tenders.updatedAt',
] as const;
export const ownColumns = [
  ...sharedColumns,
  'bidCount',
  'quoteCount',
  'awardedBidId',
  'lockedAt',
  'openedAt',
  'need',
  'follows',
  'followedBy',
] as const;

type SharedRow = Placed &
  Pick<
    TenderRow,
    | keyof Terms
    | 'id'
    | 'buyerId'
    | 'reference'
    | 'formerReference'
    | 'itemCount'
    | 'termsVersion'
    | 'createdAt'
    | 'updatedAt'
  >;
type OwnRow = SharedRow & Pick<TenderRow, Exclude<(typeof ownColumns)[number], `tenders.${string}`>>;
type WinnerRow = Nullable<Pick<Row<'winners'>, 'supplierName' | 'isQuote' | 'moreCount' | 'total'>>;

/** Nothing here changes when a bid arrives, so a supplier learns nothing of its rivals from it. */
export function sharedTenderView(tender: SharedRow): SharedTender {
  return {
    id: tender.id,
    buyerId: tender.buyerId,
    reference: referenceText(tender.formerReference ?? tender.reference),
    purchaseReference: referenceText(tender.reference),
    status: tender.status,
    replaced: isReplaced(tender),
    itemCount: tender.itemCount,
    termsVersion: tender.termsVersion,
    createdAt: toTimestamp(tender.createdAt),
    updatedAt: toTimestamp(tender.updatedAt),
    ...offeredTermsOf(tender),
  };
}

export function ownTenderView(tender: OwnRow): Omit<OwnTender, 'inFinalRound' | 'decidedElsewhere'> {
  return {
    viewer: 'buyer',
    bidCount: tender.bidCount,
    quoteCount: tender.quoteCount,
    awardedBidId: tender.awardedBidId,
    termsLocked: tender.lockedAt !== null,
    openedAt: toTimestamp(tender.openedAt),
    need: tender.need,
    follows: tender.follows,
    followUpKind: tender.followUpKind,
    followedBy: tender.followedBy,
    ...sharedTenderView(tender),
    budget: tender.budget === null ? null : fromHundredths(tender.budget),
  };
}

export function winnerView({ supplierName, isQuote, moreCount, total }: WinnerRow): OwnTender['winner'] {
  if (supplierName === null || moreCount === null || total === null) return undefined;
  return { supplierName, enteredByBuyer: isQuote === 1 || undefined, moreCount, total: fromHundredths(total) };
}
