import { assessBids, meanRating, sortBids, type BidOrder, type ComparedBid, type OpenedBid } from '@tender/models';

import { bidColumns, bidView } from '../bids/views';
import type { BuyerActor, Context } from '../core/context';
import { forbidden } from '../core/refusal';
import type { Db } from '../database/tables';
import { onTimeShareOf } from '../suppliers/views';
import { visibleTender } from '../tenderChange/access';
import type { TenderRow } from '../tenderChange/change';
import { openedBids } from '../tenderChange/seal';
import { termsOf } from '../tenders/terms';

/** `ratings: 'atAward'` gives the ratings that the buyer saw when choosing, once there is an award. */
export async function bidsOn(
  db: Db,
  tender: TenderRow,
  ratings: 'current' | 'atAward' = 'current',
): Promise<OpenedBid[]> {
  const asAtAward = ratings === 'atAward' && tender.awardedBidId !== null;
  const rows = await openedBids(db, tender.buyerId)
    .innerJoin('users', 'users.id', 'bids.supplierId')
    .select([...bidColumns, 'documentCount', 'orgName', 'onTimeCount', 'lateCount', 'deletedAt'])
    .select(asAtAward ? ['starSumAtAward as starSum', 'ratingCountAtAward as ratingCount'] : ['starSum', 'ratingCount'])
    .$narrowType<{ starSum: number; ratingCount: number }>()
    .where('tenders.id', '=', tender.id)
    .execute();
  return rows.map((row) => ({
    ...bidView(row),
    documentCount: row.documentCount,
    supplier: {
      id: row.supplierId,
      orgName: row.orgName,
      ratingAvg: meanRating(row.starSum, row.ratingCount),
      ratingCount: row.ratingCount,
      onTimeShare: onTimeShareOf(row),
      deleted: row.deletedAt !== null,
    },
  }));
}

export async function openedTender(context: Context, buyer: BuyerActor, tenderId: string): Promise<TenderRow> {
  const tender = await visibleTender(context, buyer, tenderId);
  if (tender.openedAt !== null) return tender;
  throw forbidden(
    'sealed',
    tender.status === 'cancelled'
      ? 'This tender was cancelled before its deadline, so its bids stay sealed.'
      : 'The bids are sealed until the deadline.',
  );
}

export function ranked(bids: OpenedBid[], tender: TenderRow, order: BidOrder): ComparedBid[] {
  return sortBids(assessBids(bids, termsOf(tender).budget), order);
}

export async function compareBids(
  context: Context,
  buyer: BuyerActor,
  tenderId: string,
  order: BidOrder,
): Promise<ComparedBid[]> {
  const tender = await openedTender(context, buyer, tenderId);
  return ranked(await bidsOn(context.db, tender), tender, order);
}
