import type { Item, LinePrice } from './item';
import { fromHundredths, MAX_MONEY, toHundredths } from './numbers';
import type { FieldMessages } from './wire';

export const toTenThousandths = (value: number): number => Math.round(value * 10_000);
export const fromTenThousandths = (tenThousandths: number): number => tenThousandths / 10_000;

/** All that arithmetic needs of an item. */
export type Quantity = Pick<Item, 'id' | 'quantity'>;

/** Quantity times unit price, rounded half up to two decimals. The product has eight, and can pass a double's range. */
export function lineTotal(quantity: number, unitPrice: number): number {
  const exact = BigInt(toTenThousandths(quantity)) * BigInt(toTenThousandths(unitPrice));
  return fromHundredths(Number((exact + 500_000n) / 1_000_000n));
}

/** A sum of amounts of money, free of binary rounding. */
export function moneySum(amounts: readonly number[]): number {
  return fromHundredths(amounts.reduce((sum, amount) => sum + toHundredths(amount), 0));
}

/** The sum of the rounded totals of those `items` that have a price. */
export function totalOfLines(items: readonly Quantity[], prices: readonly LinePrice[]): number {
  const unitPrices = new Map(prices.map(({ itemId, unitPrice }) => [itemId, unitPrice]));
  return moneySum(items.map(({ id, quantity }) => lineTotal(quantity, unitPrices.get(id) ?? 0)));
}

/** The one form in which unit prices are kept and compared: in the list's order, and with no empty note. */
export function inListOrder(items: readonly Quantity[], prices: readonly LinePrice[]): LinePrice[] {
  const byItem = new Map(prices.map(({ note, ...price }) => [price.itemId, note ? { ...price, note } : price]));
  return items.flatMap(({ id }) => byItem.get(id) ?? []);
}

/** What keeps these prices from being a bid on the list, by field. */
export function pricingProblems(
  items: readonly Quantity[],
  prices: readonly LinePrice[],
  partialBids: boolean,
): FieldMessages {
  const listed = new Set(items.map(({ id }) => id));
  const unpriced = new Set(listed);
  for (const [index, { itemId }] of prices.entries()) {
    if (unpriced.delete(itemId)) continue;
    const problem = listed.has(itemId) ? 'This item is priced twice.' : "This item is not on the tender's list.";
    return { [`prices.${index}.itemId`]: problem };
  }
  if (prices.length === 0) return { prices: `Give a unit price for ${partialBids ? 'at least one' : 'every'} item.` };
  if (unpriced.size > 0 && !partialBids)
    return {
      prices: `This tender needs a price for every item, and only ${coverageText(prices.length, items.length)} have one.`,
    };

  const total = totalOfLines(items, prices);
  if (total === 0) return { prices: 'The total must be above 0.' };
  return total > MAX_MONEY ? { prices: `The total can be at most ${MAX_MONEY}.` } : {};
}

/** "14 of 25". */
export const coverageText = (priced: number, listed: number): string => `${priced} of ${listed}`;
