// What the median bid asked for the very goods that were awarded.
import { setImmediate as nextTurn } from 'node:timers/promises';

import { doubleMedian, toHundredths, totalOfLines } from '@tender/models';

import type { Db, Row } from '../../../platform/database/tables';
import { standingAwards } from '../../../purchase/seal';
import { linePricesOf } from '../../bids/offers';
import { quantitiesOf } from '../../tenders/items/rows';
import { itemIdsOf } from '../awards/queries';

export type Rival = Pick<Row<'bids'>, 'id' | 'price' | 'pricedItems'>;
/** `contestId` names the tender on which all the bidders met: for a final round, its first. */
export type Contested = Pick<Row<'tenders'>, 'id' | 'buyerId' | 'itemCount'> & { contestId: string };

/** In hundredths, rounded half up. A sole bid has nothing to be held against. */
function medianOf(prices: number[]): number | null {
  return prices.length < 2 ? null : Math.round(doubleMedian(prices.toSorted((a, b) => a - b)) / 2);
}

/** For one award of everything. */
export function medianOfWhole({ itemCount }: Contested, rivals: Rival[]): number | null {
  return medianOf(rivals.filter(({ pricedItems }) => (pricedItems ?? 0) === itemCount).map(({ price }) => price));
}

/** Each award is held against the bids that priced all of its items. Null unless every award can be. */
export async function medianOfShares(db: Db, tender: Contested, rivals: Rival[]): Promise<number | null> {
  const awards = await standingAwards(db, tender.buyerId)
    .select('itemIds')
    .where('tenders.id', '=', tender.id)
    .execute();
  const awardedList = await quantitiesOf(db, tender.id);
  // A final round has the first round's list, in the same order but under ids of its own.
  const pricedList = tender.contestId === tender.id ? awardedList : await quantitiesOf(db, tender.contestId);
  const shares = awards.map((award) => {
    const won = new Set(itemIdsOf(award));
    return { items: pricedList.filter((_item, position) => won.has(awardedList[position]!.id)), asked: [] as number[] };
  });

  for (const rival of rivals) {
    const byItem = new Map((await linePricesOf(db, rival))?.map((price) => [price.itemId, price]));
    for (const { items, asked } of shares) {
      const prices = items.flatMap(({ id }) => byItem.get(id) ?? []);
      if (prices.length === items.length) asked.push(toHundredths(totalOfLines(items, prices)));
    }
    await nextTurn();
  }
  const medians = shares.map(({ asked }) => medianOf(asked));
  return medians.every((median) => median !== null) ? medians.reduce((sum, median) => sum + median, 0) : null;
}
