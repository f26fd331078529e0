import {
  meanRating,
  sortBids,
  standingAmong,
  type Adjustment,
  type BidOrder,
  type ComparedBid,
  type OpenedBid,
  type TenderStatus,
} from '@tender/models';

import type { GridFacts } from './grid';
import { streamOfSlices } from '../../../platform/database/slices';
import type { Db } from '../../../platform/database/tables';
import { forbidden } from '../../../platform/refusal';
import { visibleTender } from '../../../purchase/access';
import type { TenderRow } from '../../../purchase/change';
import type { BuyerActor, Context } from '../../../purchase/context';
import { partyColumns } from '../../../purchase/parties';
import { openedBids } from '../../../purchase/seal';
import { answersOf, bidColumns, bidView } from '../../bids/views';
import { onTimeShareOf } from '../../suppliers/views';
import { quantitiesOf } from '../../tenders/items/rows';
import { finalistsOf } from '../../tenders/linkDetails';
import { termsOf } from '../../tenders/terms';

const presentStanding = ['starSum', 'ratingCount', 'onTimeCount', 'lateCount', 'backedOutCount'] as const;
const standingAtAward = presentStanding.map((column) => `${column}AtAward as ${column}` as const);

export const adjustmentsOf = ({ adjustments }: { adjustments: string }): Adjustment[] =>
  JSON.parse(adjustments) as Adjustment[];

async function bidsOn(db: Db, tender: TenderRow): Promise<OpenedBid[]> {
  const rows = await openedBids(db, tender.buyerId)
    .innerJoin('users', 'users.id', 'bids.supplierId')
    .leftJoin('awards', 'awards.bidId', 'bids.id')
    .select([
      ...bidColumns,
      ...partyColumns,
      'documentCount',
      'setAside',
      'adjustments',
      'deletionRequestedAt',
      'deletedAt',
      'awards.struckAt',
    ])
    .select(tender.awardedBidId === null ? presentStanding : standingAtAward)
    .$narrowType<Record<(typeof presentStanding)[number], number>>()
    .where('tenders.id', '=', tender.id)
    .execute();
  const firstPrices = new Map((await finalistsOf(db, tender)).map(({ supplierId, price }) => [supplierId, price]));
  return rows.map((row) =>
    Object.assign(bidView(row), {
      answers: answersOf(row) ?? [],
      setAside: row.setAside,
      fellThrough: row.struckAt !== null || undefined,
      adjustments: adjustmentsOf(row),
      firstPrice: firstPrices.get(row.supplierId),
      documentCount: row.documentCount,
      supplier: {
        id: row.supplierId,
        orgName: row.orgName,
        city: row.city,
        ratingAvg: meanRating(row.starSum, row.ratingCount),
        ratingCount: row.ratingCount,
        onTimeShare: onTimeShareOf(row),
        backedOutCount: row.backedOutCount,
        leaving: row.deletionRequestedAt !== null && row.deletedAt === null,
        deleted: row.deletedAt !== null,
      },
    }),
  );
}

const whySealed: Partial<Record<TenderStatus, string>> = {
  cancelled: 'This tender was cancelled before its deadline, so its bids stay sealed.',
  evaluating: 'The deadline has passed, but the server cannot store the opening just now. Try again in a moment.',
};

export async function openedTender(context: Context, buyer: BuyerActor, tenderId: string): Promise<TenderRow> {
  const tender = await visibleTender(context, buyer, tenderId);
  if (tender.openedAt !== null) return tender;
  throw forbidden('sealed', whySealed[tender.status] ?? 'The bids are sealed until the deadline.');
}

/** The comparison, for the screen and the record alike. */
export async function comparedBids(db: Db, tender: TenderRow, order: BidOrder): Promise<ComparedBid[]> {
  const bids = await bidsOn(db, tender);
  const standingOf = standingAmong(bids, termsOf(tender).budget);
  // Adding to a spread copy of each bid would take a third of the request's time.
  return sortBids(
    bids.map((bid) => Object.assign(bid, standingOf(bid))),
    order,
  );
}

/** Few enough that reading them holds nobody up. */
const PRICES_AT_ONCE = 10_000;

export async function gridFacts(db: Db, tender: TenderRow): Promise<GridFacts> {
  const unread = await openedBids(db, tender.buyerId)
    .select(['bids.id', 'setAside'])
    .where('tenders.id', '=', tender.id)
    .where('tenders.itemCount', '>', 0)
    .orderBy('bids.updatedAt')
    .orderBy('bids.id')
    .execute();
  const prices = streamOfSlices(async () => {
    const bids = unread.splice(0, PRICES_AT_ONCE / Math.max(tender.itemCount, 20));
    if (bids.length === 0) return [];
    const ids = bids.map(({ id }) => id);
    const rows = await db.selectFrom('linePrices').select(['bidId', 'prices']).where('bidId', 'in', ids).execute();
    const byBid = new Map(rows.map((row) => [row.bidId, row.prices]));
    return bids.map(({ id, setAside }) => ({ id, isSetAside: setAside !== null, prices: byBid.get(id)! }));
  });
  return { quantities: await quantitiesOf(db, tender.id), prices };
}
