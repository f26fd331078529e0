import * as z from 'zod';

import type { LineChoice } from './item';
import { moneySum } from './lineTotals';

/** A slip of a decimal point makes ten times, and honest prices differ too. */
export const FAR_OFF = 5;

const gridPriceSchema = z.object({
  bidId: z.string(),
  unitPrice: z.number(),
  total: z.number(),
  isLowest: z.boolean(),
  farOff: z.enum(['low', 'high']).optional().describe(`At least ${FAR_OFF} times below or above the line's median.`),
  note: z.string().optional(),
});
export type GridPrice = z.infer<typeof gridPriceSchema>;

export const gridLineSchema = z.object({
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
export function sharesOf(lines: Iterable<GridLine>, choices: readonly LineChoice[]): Share[] {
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
export function subtotalsOf(lines: Iterable<GridLine>): Map<string, { total: number; pricedItems: number }> {
  const subtotals = new Map<string, { total: number; pricedItems: number }>();
  for (const { prices } of lines) {
    for (const { bidId, total } of prices) {
      const soFar = subtotals.get(bidId) ?? { total: 0, pricedItems: 0 };
      subtotals.set(bidId, { total: moneySum([soFar.total, total]), pricedItems: soFar.pricedItems + 1 });
    }
  }
  return subtotals;
}
