import { setImmediate as nextTurn } from 'node:timers/promises';

import { decisionOf, verdictOn, type Category, type Page, type Period } from '@tender/models';

import { medianOfShares, medianOfWhole } from './medians';
import { supplierKeyOf, type Spend } from './totals';
import type { Db, Row } from '../../../platform/database/tables';
import { readPage, type ListOrder } from '../../../platform/paging';
import { awardsOf, type AwardRow } from '../awards/queries';
import { offersOn } from '../offers';

const SLICE_TENDERS = 50;
const earliestFirst: ListOrder = {
  direction: 'asc',
  columns: { 'winners.awardedAt': 'number', 'winners.tenderId': 'text' },
};

type Dated = Pick<Row<'winners'>, 'tenderId' | 'awardedAt'>;

function awardedIn(db: Db, buyerId: string, { from, before }: Period, cursor?: string): Promise<Page<Dated>> {
  let awarded = db.selectFrom('winners').select(['tenderId', 'awardedAt']).where('buyerId', '=', buyerId);
  if (from) awarded = awarded.where('awardedAt', '>=', Date.parse(from));
  if (before) awarded = awarded.where('awardedAt', '<', Date.parse(before));
  return readPage(awarded, earliestFirst, { cursor, limit: SLICE_TENDERS }, (row) => row);
}

/** A supplier's awards count as one. */
function bySupplier(awards: AwardRow[]): Spend['awards'] {
  const sums = new Map<string, Spend['awards'][number]>();
  for (const { supplierId, orgName, city, amount } of awards) {
    const key = supplierKeyOf({ supplierId, orgName });
    sums.set(key, { supplierId, orgName, city, amount: amount + (sums.get(key)?.amount ?? 0) });
  }
  return [...sums.values()].sort((a, b) => b.amount - a.amount);
}

async function spendOf(db: Db, buyerId: string, slice: Dated[]): Promise<Spend[]> {
  if (slice.length === 0) return [];
  const ids = slice.map(({ tenderId }) => tenderId);
  const contests = await db
    .selectFrom('tenders')
    .select(['id', 'status', 'reference', 'title', 'category', 'currency', 'budget', 'itemCount'])
    .$narrowType<{ category: Category; currency: string }>()
    .where('id', 'in', ids)
    .execute();
  const awards = await awardsOf(db, buyerId, ids);
  const firstOffers = await offersOn(db, buyerId, ids).select(['bids.tenderId', 'price', 'pricedItems']).execute();

  const spend: Spend[] = [];
  for (const { tenderId, awardedAt } of slice) {
    const contest = contests.find(({ id }) => id === tenderId)!;
    const { reference, title, category, currency, budget, itemCount } = contest;
    const isOwn = (row: { tenderId: string }): boolean => row.tenderId === tenderId;
    const decision = decisionOf(contest, awards.filter(isOwn));
    const { standing, boughtItemIds } = decision;
    // Its last award may have been struck just now.
    if (standing.length === 0) continue;
    const rivals = firstOffers.filter((offer) => isOwn(offer) && verdictOn(decision, offer).counts);
    const boughtAll = boughtItemIds.size === itemCount;
    spend.push({
      reference,
      title,
      category,
      currency,
      awardedAt,
      total: standing.reduce((sum, { amount }) => sum + amount, 0),
      budget: boughtAll ? budget : null,
      median:
        boughtAll && standing.length === 1
          ? medianOfWhole(itemCount, rivals)
          : await medianOfShares(db, tenderId, standing, rivals),
      awards: bySupplier(standing),
    });
  }
  return spend;
}

/** The earliest first. They are read in slices, with other work let in between. */
export async function* spendIn(db: Db, buyerId: string, period: Period): AsyncGenerator<Spend[]> {
  // A tender that is awarded anew during the reading comes up twice.
  const seen = new Set<number>();
  let cursor: string | undefined;
  do {
    const { items, nextCursor } = await awardedIn(db, buyerId, period, cursor);
    const slice = (await spendOf(db, buyerId, items)).filter(({ reference }) => !seen.has(reference));
    for (const { reference } of slice) seen.add(reference);
    yield slice;
    cursor = nextCursor ?? undefined;
    await nextTurn();
  } while (cursor);
}
