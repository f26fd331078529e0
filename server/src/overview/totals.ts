import { sumOfHundredths, type AwardOverview, type CurrencyTotals, type Saving, type Sum } from '@tender/models';

import type { Purchase } from './queries';

/** As `Map.groupBy`, which Node 20 lacks. */
function grouped<Item, Key>(items: Item[], keyOf: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map(items.map((item): [Key, Item[]] => [keyOf(item), []]));
  for (const item of items) groups.get(keyOf(item))?.push(item);
  return groups;
}

const added = (amounts: number[]): bigint => amounts.reduce((sum, amount) => sum + BigInt(amount), 0n);

/** Of one amount for each tender. */
function tallyOf(amounts: number[]): { tenderCount: number; total: Sum } {
  return { tenderCount: amounts.length, total: sumOfHundredths(added(amounts)) };
}

const totalsOf = (purchases: Purchase[]): number[] => purchases.map(({ total }) => total);
const largestFirst = (a: { total: Sum }, b: { total: Sum }): number => Number(b.total) - Number(a.total);

function savingOf(purchases: Purchase[], measure: 'budget' | 'median'): Saving {
  const totals = totalsOf(purchases.filter((purchase) => purchase[measure] !== null));
  if (totals.length === 0) return null;
  const against = added(purchases.flatMap((purchase) => purchase[measure] ?? []));
  return { ...tallyOf(totals), against: sumOfHundredths(against), saved: sumOfHundredths(against - added(totals)) };
}

function currencyTotals(currency: string, purchases: Purchase[]): CurrencyTotals {
  const bySupplier = grouped(
    purchases.flatMap(({ awards }) => awards),
    ({ supplierId }) => supplierId,
  );
  const byCategory = grouped(purchases, ({ category }) => category);
  return {
    currency,
    ...tallyOf(totalsOf(purchases)),
    budget: savingOf(purchases, 'budget'),
    median: savingOf(purchases, 'median'),
    suppliers: Array.from(bySupplier, ([id, awards]) => {
      const { orgName, city } = awards.at(-1)!;
      return { id, orgName, city, ...tallyOf(awards.map(({ amount }) => amount)) };
    }).sort(largestFirst),
    categories: Array.from(byCategory, ([category, some]) => ({ category, ...tallyOf(totalsOf(some)) })).sort(
      largestFirst,
    ),
  };
}

/** `purchases` come earliest first. */
export function overviewOf(purchases: Purchase[]): AwardOverview {
  const byCurrency = grouped(purchases, ({ currency }) => currency);
  const currencies = Array.from(byCurrency, ([currency, some]) => currencyTotals(currency, some));
  return { currencies: currencies.sort((a, b) => b.tenderCount - a.tenderCount) };
}
