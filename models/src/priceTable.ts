import { cheapestBaskets } from './baskets';
import type { LinePrice } from './item';
import { lineTotal, type Quantity } from './lineTotals';
import { fromHundredths, toHundredths } from './numbers';
import { FAR_OFF, type Basket, type GridLine, type GridPrice, type PriceGrid } from './priceGrid';

export interface PricedBid {
  id: string;
  prices: readonly LinePrice[];
  /** If not, its prices are shown and count for nothing. */
  counts?: boolean;
}

/** Gives what a unit price is held against: the line's median or, of two prices, the other one. */
function usualAmong(unitPrices: number[]): (unitPrice: number) => number {
  const sorted = [...unitPrices].sort((a, b) => a - b);
  const [lower = 0, upper = 0] = [sorted[Math.floor((sorted.length - 1) / 2)], sorted[Math.floor(sorted.length / 2)]];
  if (sorted.length === 2) return (unitPrice) => (unitPrice === lower ? upper : lower);
  return () => (lower + upper) / 2;
}

function farOffFrom(usual: number, unitPrice: number): GridPrice['farOff'] {
  if (usual === 0) return undefined;
  if (unitPrice >= usual * FAR_OFF) return 'high';
  return unitPrice * FAR_OFF <= usual ? 'low' : undefined;
}

/** One bid's prices, by their items' places in the list. Half a million of them would not fit in memory as objects. */
interface PriceColumn {
  bidId: string;
  counts: boolean;
  unitPrices: Float64Array;
  /** Each line's total in hundredths, and Infinity where the bid gave no price. */
  costs: Float64Array;
  notes: Map<number, string>;
}

/** What the prices of one line are held against. */
interface Yardstick {
  lowestCost: number;
  usual: (unitPrice: number) => number;
}

/** The items by the bids. Add every bid, earliest first, which is how ties are settled, and then read it. */
export class PriceTable {
  private readonly places: Map<string, number>;
  private readonly columns = new Map<string, PriceColumn>();
  private readonly yardsticks: Yardstick[] = [];

  constructor(
    private readonly items: readonly Quantity[],
    bids: Iterable<PricedBid> = [],
  ) {
    this.places = new Map(items.map(({ id }, place) => [id, place]));
    for (const bid of bids) this.add(bid);
  }

  add({ id, prices, counts = true }: PricedBid): void {
    const column = {
      bidId: id,
      counts,
      unitPrices: new Float64Array(this.items.length),
      costs: new Float64Array(this.items.length).fill(Infinity),
      notes: new Map<number, string>(),
    };
    for (const { itemId, unitPrice, note } of prices) {
      const place = this.places.get(itemId);
      if (place === undefined) continue;
      column.unitPrices[place] = unitPrice;
      column.costs[place] = toHundredths(lineTotal(this.items[place]!.quantity, unitPrice));
      if (note) column.notes.set(place, note);
    }
    this.columns.set(id, column);
  }

  /** An item with the prices that these bids gave for it, each marked among those of all bids. */
  lineAt(place: number, bidIds: Iterable<string> = this.columns.keys()): GridLine {
    const { lowestCost, usual } = (this.yardsticks[place] ??= this.yardstickAt(place));
    const prices: GridPrice[] = [];
    for (const bidId of bidIds) {
      const column = this.columns.get(bidId);
      if (!column || column.costs[place] === Infinity) continue;
      const [unitPrice, cost] = [column.unitPrices[place]!, column.costs[place]!];
      prices.push({
        bidId,
        unitPrice,
        total: fromHundredths(cost),
        isLowest: column.counts && cost === lowestCost,
        farOff: column.counts ? farOffFrom(usual(unitPrice), unitPrice) : undefined,
        note: column.notes.get(place),
      });
    }
    return { itemId: this.items[place]!.id, prices };
  }

  *lines(places: Iterable<number> = this.items.keys(), bidIds?: readonly string[]): Generator<GridLine> {
    for (const place of places) yield this.lineAt(place, bidIds);
  }

  /** The cheapest ways to buy every item that anyone priced. */
  baskets(): Basket[] {
    const columns = this.remaining();
    const priced = [...this.items.keys()].filter((place) => columns.some(({ costs }) => costs[place] !== Infinity));
    const picks = cheapestBaskets(columns.map(({ costs }) => Float64Array.from(priced, (place) => costs[place]!)));
    return picks.map(({ bids, cost }) => ({
      bidIds: bids.map((bid) => columns[bid]!.bidId),
      total: fromHundredths(cost),
    }));
  }

  grid(): PriceGrid {
    return { items: [...this.lines()], baskets: this.baskets() };
  }

  private remaining(): PriceColumn[] {
    return [...this.columns.values()].filter(({ counts }) => counts);
  }

  private yardstickAt(place: number): Yardstick {
    const offers = this.remaining().filter(({ costs }) => costs[place] !== Infinity);
    return {
      lowestCost: offers.reduce((lowest, { costs }) => Math.min(lowest, costs[place]!), Infinity),
      usual: usualAmong(offers.map(({ unitPrices }) => unitPrices[place]!)),
    };
  }
}
