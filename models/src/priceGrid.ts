import * as z from 'zod';

import { cheapestBaskets } from './baskets';
import type { LineChoice, LinePrice } from './item';
import { lineTotal, moneySum, type Quantity } from './lineTotals';
import { fromHundredths, toHundredths } from './numbers';

/** A slip of a decimal point makes ten times, and honest prices differ too. */
const FAR_OFF = 5;

const gridPriceSchema = z.object({
  bidId: z.string(),
  unitPrice: z.number(),
  total: z.number(),
  isLowest: z.boolean(),
  farOff: z.enum(['low', 'high']).optional().describe(`At least ${FAR_OFF} times below or above the line's median.`),
  note: z.string().optional(),
});
export type GridPrice = z.infer<typeof gridPriceSchema>;

const gridLineSchema = z.object({
  itemId: z.string(),
  prices: z.array(gridPriceSchema).describe('Earliest bid first.'),
});
export type GridLine = z.infer<typeof gridLineSchema>;

const basketSchema = z.object({ bidIds: z.array(z.string()), total: z.number() });
export type Basket = z.infer<typeof basketSchema>;

export const priceGridSchema = z.object({
  items: z.array(gridLineSchema),
  baskets: z.array(basketSchema).describe('From the fewest suppliers up; each is cheaper than the one before.'),
});
export type PriceGrid = z.infer<typeof priceGridSchema>;

export interface PricedBid {
  id: string;
  prices: readonly LinePrice[];
  /** Its prices are shown, and count for nothing. */
  isSetAside?: boolean;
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

/** Every item with each price that was given for it. `bids` come earliest first, which is how ties are settled. */
export function gridLinesOf(items: readonly Quantity[], bids: readonly PricedBid[]): GridLine[] {
  const offered = new Map(items.map(({ id }): [string, { bid: PricedBid; price: LinePrice }[]] => [id, []]));
  for (const bid of bids) for (const price of bid.prices) offered.get(price.itemId)?.push({ bid, price });

  return items.map(({ id, quantity }) => {
    const offers = offered.get(id) ?? [];
    const remaining = offers.filter(({ bid }) => !bid.isSetAside).map(({ price }) => price.unitPrice);
    const lowest = remaining.length > 0 ? lineTotal(quantity, Math.min(...remaining)) : undefined;
    const usual = usualAmong(remaining);
    const prices = offers.map(({ bid, price: { unitPrice, note } }) => {
      const total = lineTotal(quantity, unitPrice);
      return {
        bidId: bid.id,
        unitPrice,
        total,
        isLowest: !bid.isSetAside && total === lowest,
        farOff: bid.isSetAside ? undefined : farOffFrom(usual(unitPrice), unitPrice),
        note,
      };
    });
    return { itemId: id, prices };
  });
}

function basketsOf(lines: readonly GridLine[], bidIds: readonly string[]): Basket[] {
  const priced = lines.filter(({ prices }) => prices.some(({ isLowest }) => isLowest));
  const costs = new Map(bidIds.map((id) => [id, new Float64Array(priced.length).fill(Infinity)]));
  priced.forEach(({ prices }, item) => {
    for (const { bidId, total } of prices) {
      const ofBid = costs.get(bidId);
      if (ofBid) ofBid[item] = toHundredths(total);
    }
  });
  return cheapestBaskets([...costs.values()]).map(({ bids, cost }) => ({
    bidIds: bids.map((bid) => bidIds[bid]!),
    total: fromHundredths(cost),
  }));
}

/** The items by the bids, with the cheapest ways to buy them. `bids` come earliest first. */
export function priceGridOf(items: readonly Quantity[], bids: readonly PricedBid[]): PriceGrid {
  const lines = gridLinesOf(items, bids);
  return {
    items: lines,
    baskets: basketsOf(
      lines,
      bids.filter(({ isSetAside }) => !isSetAside).map(({ id }) => id),
    ),
  };
}

/** The award that buys from these bids alone: each item from the cheapest of them that priced it. */
export function choicesFrom(lines: readonly GridLine[], bidIds: readonly string[]): LineChoice[] {
  const allowed = new Set(bidIds);
  return lines.flatMap(({ itemId, prices }) => {
    const [cheapest] = prices.filter(({ bidId }) => allowed.has(bidId)).sort((a, b) => a.total - b.total);
    return cheapest ? [{ itemId, bidId: cheapest.bidId }] : [];
  });
}

/** What one bid would be awarded. */
export interface Share {
  bidId: string;
  itemIds: string[];
  price: number;
}

/** Choices gathered by bid, the largest share first. A choice that its bid did not price counts for nothing. */
export function sharesOf(lines: readonly GridLine[], choices: readonly LineChoice[]): Share[] {
  const chosen = new Map(choices.map(({ itemId, bidId }) => [itemId, bidId]));
  const shares = new Map<string, Share>();
  for (const { itemId, prices } of lines) {
    const price = prices.find(({ bidId }) => bidId === chosen.get(itemId));
    if (!price) continue;
    const share = shares.get(price.bidId) ?? { bidId: price.bidId, itemIds: [], price: 0 };
    share.itemIds.push(itemId);
    share.price = moneySum([share.price, price.total]);
    shares.set(price.bidId, share);
  }
  return [...shares.values()].sort((a, b) => b.price - a.price || (a.bidId < b.bidId ? -1 : 1));
}

/** Each bid's sum over some lines, such as a section's, with how many of them it priced. */
export function subtotalsOf(lines: readonly GridLine[]): Map<string, { total: number; pricedItems: number }> {
  const subtotals = new Map<string, { total: number; pricedItems: number }>();
  for (const { bidId, total } of lines.flatMap(({ prices }) => prices)) {
    const soFar = subtotals.get(bidId) ?? { total: 0, pricedItems: 0 };
    subtotals.set(bidId, { total: moneySum([soFar.total, total]), pricedItems: soFar.pricedItems + 1 });
  }
  return subtotals;
}
