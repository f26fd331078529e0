import { setImmediate as nextTurn } from 'node:timers/promises';

import type { Category, Page, Period } from '@tender/models';

import { medianOfShares, medianOfWhole } from './medians';
import type { Db, Row } from '../../../platform/database/tables';
import { readPage, type ListOrder } from '../../../platform/paging';
import { partyColumns } from '../../../purchase/parties';
import { openedBids, standingAwards } from '../../../purchase/seal';
import { itemIdsOf } from '../awards/queries';

const SLICE_TENDERS = 50;
const earliestFirst: ListOrder = {
  direction: 'asc',
  columns: { 'winners.awardedAt': 'number', 'winners.tenderId': 'text' },
};

/** What was bought under one tender. Money is in hundredths. */
export interface Purchase extends Pick<Row<'tenders'>, 'reference' | 'title'> {
  category: Category;
  currency: string;
  awardedAt: number;
  total: number;
  /** Null where there is none for just what was bought, as is the median. */
  budget: number | null;
  median: number | null;
  /** The largest first. */
  awards: { supplierId: string; orgName: string; city: string; amount: number }[];
}

type Dated = Pick<Row<'winners'>, 'tenderId' | 'awardedAt'>;

const contestIdOf = ({ id, follows, followUpKind }: Pick<Row<'tenders'>, 'id' | 'follows' | 'followUpKind'>): string =>
  followUpKind === 'final_round' && follows !== null ? follows : id;

function awardedIn(db: Db, buyerId: string, { from, before }: Period, cursor?: string): Promise<Page<Dated>> {
  let awarded = db.selectFrom('winners').select(['tenderId', 'awardedAt']).where('buyerId', '=', buyerId);
  if (from) awarded = awarded.where('awardedAt', '>=', Date.parse(from));
  if (before) awarded = awarded.where('awardedAt', '<', Date.parse(before));
  return readPage(awarded, earliestFirst, { cursor, limit: SLICE_TENDERS }, (row) => row);
}

async function purchasesOf(db: Db, buyerId: string, slice: Dated[]): Promise<Purchase[]> {
  if (slice.length === 0) return [];
  const standing = await standingAwards(db, buyerId)
    .innerJoin('users', 'users.id', 'bids.supplierId')
    .select(['tenders.id', 'reference', 'title', 'category', 'currency', 'budget', 'tenders.itemCount'])
    .select(['follows', 'followUpKind', 'supplierId', 'amount', 'itemIds', ...partyColumns])
    .$narrowType<{ category: Category; currency: string }>()
    .where(
      'tenders.id',
      'in',
      slice.map(({ tenderId }) => tenderId),
    )
    .orderBy('amount', 'desc')
    .orderBy('awards.bidId')
    .execute();
  if (standing.length === 0) return [];
  const bids = await openedBids(db, buyerId)
    .select(['bids.id', 'bids.tenderId', 'price', 'pricedItems'])
    .where('tenders.id', 'in', [...new Set(standing.map(contestIdOf))])
    .where('setAside', 'is', null)
    .execute();

  const purchases: Purchase[] = [];
  for (const { tenderId, awardedAt } of slice) {
    const awards = standing.filter(({ id }) => id === tenderId);
    // Its last award may have been struck just now.
    if (!awards[0]) continue;
    const { reference, title, category, currency, budget, itemCount } = awards[0];
    const tender = { id: tenderId, buyerId, itemCount, contestId: contestIdOf(awards[0]) };
    const rivals = bids.filter((bid) => bid.tenderId === tender.contestId);
    const boughtAll = awards.flatMap(itemIdsOf).length === itemCount;
    purchases.push({
      reference,
      title,
      category,
      currency,
      awardedAt,
      total: awards.reduce((sum, { amount }) => sum + amount, 0),
      budget: boughtAll ? budget : null,
      median:
        boughtAll && awards.length === 1 ? medianOfWhole(tender, rivals) : await medianOfShares(db, tender, rivals),
      awards: awards.map(({ supplierId, orgName, city, amount }) => ({ supplierId, orgName, city, amount })),
    });
  }
  return purchases;
}

/** The earliest first. They are read in slices, with other work let in between. */
export async function* purchasesIn(db: Db, buyerId: string, period: Period): AsyncGenerator<Purchase[]> {
  // A tender that is awarded anew during the reading comes up twice.
  const seen = new Set<number>();
  let cursor: string | undefined;
  do {
    const { items, nextCursor } = await awardedIn(db, buyerId, period, cursor);
    const slice = (await purchasesOf(db, buyerId, items)).filter(({ reference }) => !seen.has(reference));
    for (const { reference } of slice) seen.add(reference);
    yield slice;
    cursor = nextCursor ?? undefined;
    await nextTurn();
  } while (cursor);
}
