// What the median bid of the first round asked for the very goods that were awarded.
import { setImmediate as nextTurn } from 'node:timers/promises';

import { doubleMedian, toHundredths, totalOfLines, type AwardFacts } from '@tender/models';

import type { Db, Row } from '../../../platform/database/tables';
import { linePricesOf } from '../../bids/offers';
import { quantitiesOf } from '../../tenders/items/rows';

type Rival = Pick<Row<'bids'>, 'id' | 'price' | 'pricedItems'>;

/** In hundredths, rounded half up. A sole bid has nothing to be held against. */
function medianOf(prices: number[]): number | null {
  return prices.length < 2 ? null : Math.round(doubleMedian(prices.toSorted((a, b) => a - b)) / 2);
}

/** For one award of everything. */
export function medianOfWhole(itemCount: number, rivals: Rival[]): number | null {
  return medianOf(rivals.filter(({ pricedItems }) => (pricedItems ?? 0) === itemCount).map(({ price }) => price));
}

/** Each award is held against the bids that priced all of its items. Null unless every award can be. */
export async function medianOfShares(
  db: Db,
  contestId: string,
  awards: AwardFacts[],
  rivals: Rival[],
): Promise<number | null> {
  const list = await quantitiesOf(db, contestId);
  const shares = awards.map(({ itemIds }) => {
    const won = new Set(itemIds);
    return { items: list.filter(({ id }) => won.has(id)), asked: [] as number[] };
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
