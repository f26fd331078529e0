import {
  sumOfHundredths,
  type AwardOverview,
  type Category,
  type CurrencyTotals,
  type Saving,
  type Sum,
} from '@tender/models';

import type { Row } from '../../../platform/database/tables';

/** What was bought in one purchase. Money is in hundredths. */
export interface Spend extends Pick<Row<'tenders'>, 'reference' | 'title'> {
  category: Category;
  currency: string;
  awardedAt: number;
  total: number;
  /** Null where there is none for just what was bought, as is the median. */
  budget: number | null;
  median: number | null;
  /** The largest first. */
  awards: { supplierId: string | null; orgName: string; city: string; amount: number }[];
}

/** Quotes have no account, so those of one name are one supplier's. */
export const supplierKeyOf = ({ supplierId, orgName }: { supplierId: string | null; orgName: string }): string =>
  supplierId ?? `quote ${orgName}`;

/** Of one amount for each tender. */
class Tally {
  count = 0;
  sum = 0n;

  add(hundredths: number): void {
    this.count++;
    this.sum += BigInt(hundredths);
  }

  view(): { tenderCount: number; total: Sum } {
    return { tenderCount: this.count, total: sumOfHundredths(this.sum) };
  }
}

class SupplierTally extends Tally {
  supplierId: string | null = null;
  orgName = '';
  city = '';
}

/** Of the tenders that have something to be held against. */
class SavingTally {
  private readonly awarded = new Tally();
  private against = 0n;

  add(total: number, against: number | null): void {
    if (against === null) return;
    this.awarded.add(total);
    this.against += BigInt(against);
  }

  view(): Saving {
    const { awarded, against } = this;
    if (awarded.count === 0) return null;
    return { ...awarded.view(), against: sumOfHundredths(against), saved: sumOfHundredths(against - awarded.sum) };
  }
}

function entryOf<Key, Entry>(entries: Map<Key, Entry>, key: Key, Blank: new () => Entry): Entry {
  if (!entries.has(key)) entries.set(key, new Blank());
  return entries.get(key)!;
}

const largestFirst = <Key, Entry extends Tally>(tallies: Map<Key, Entry>): [Key, Entry][] =>
  [...tallies].sort(([, a], [, b]) => Number(b.sum - a.sum));

class CurrencyTally {
  private readonly all = new Tally();
  private readonly budget = new SavingTally();
  private readonly median = new SavingTally();
  private readonly suppliers = new Map<string, SupplierTally>();
  private readonly categories = new Map<Category, Tally>();

  add({ total, budget, median, category, awards }: Spend): void {
    this.all.add(total);
    this.budget.add(total, budget);
    this.median.add(total, median);
    entryOf(this.categories, category, Tally).add(total);
    for (const { supplierId, orgName, city, amount } of awards)
      Object.assign(entryOf(this.suppliers, supplierKeyOf({ supplierId, orgName }), SupplierTally), {
        supplierId,
        orgName,
        city,
      }).add(amount);
  }

  view(currency: string): CurrencyTotals {
    return {
      currency,
      ...this.all.view(),
      budget: this.budget.view(),
      median: this.median.view(),
      suppliers: largestFirst(this.suppliers).map(([, tally]) => ({
        id: tally.supplierId,
        orgName: tally.orgName,
        city: tally.city,
        ...tally.view(),
      })),
      categories: largestFirst(this.categories).map(([category, tally]) => ({ category, ...tally.view() })),
    };
  }
}

/** Purchases come earliest first. Each slice is added as it comes, so a long period holds nobody up. */
export async function overviewOf(slices: AsyncIterable<Spend[]> | Spend[][]): Promise<AwardOverview> {
  const tallies = new Map<string, CurrencyTally>();
  for await (const slice of slices)
    for (const purchase of slice) entryOf(tallies, purchase.currency, CurrencyTally).add(purchase);
  const currencies = Array.from(tallies, ([currency, tally]) => tally.view(currency));
  return { currencies: currencies.sort((a, b) => b.tenderCount - a.tenderCount) };
}
