import * as z from 'zod';

import { bidSchema } from './bid';
import { decimalNumber, fromHundredths, moneyDifference, toHundredths } from './numbers';
import { byRating } from './rating';
import { DAY } from './time';

export const bidSortSchema = z.enum(['price', 'delivery', 'rating', 'value']);
export type BidSort = z.infer<typeof bidSortSchema>;

export const bidSortLabels: Record<BidSort, string> = {
  price: 'Price',
  delivery: 'Delivery',
  rating: 'Rating',
  value: 'Best value',
};

/** Bounded so that a price plus 365 days of it is still exact in hundredths. */
export const dayValueSchema = decimalNumber('The worth of a day', 2, 9_999_999_999.99).nonnegative();

export const bidOrderSchema = z.object({
  sort: bidSortSchema.default('price'),
  dayValue: z.coerce
    .number()
    .pipe(dayValueSchema)
    .default(0)
    .describe('For `sort=value`: what a day of delivery is worth.'),
});
export type BidOrder = z.output<typeof bidOrderSchema>;

const openedBidSchema = bidSchema.extend({
  supplier: z.object({
    id: z.string(),
    orgName: z.string(),
    ratingAvg: z.number(),
    ratingCount: z.number(),
    onTimeShare: z.number().nullable(),
    deleted: z.boolean(),
  }),
  documentCount: z.number(),
});
export type OpenedBid = z.infer<typeof openedBidSchema>;

export const comparedBidSchema = openedBidSchema.extend({
  gapToLowest: z.number(),
  isLowest: z.boolean(),
  isFastest: z.boolean(),
  isBestRated: z.boolean(),
  overBudget: z.boolean(),
  unusuallyLow: z.boolean(),
});
export type ComparedBid = z.infer<typeof comparedBidSchema>;

/** The words for how a bid stands, the same on screen and in the record. */
export const bidMarks = {
  isLowest: 'Lowest price',
  isFastest: 'Fastest',
  isBestRated: 'Best rated',
  overBudget: 'Over budget',
  unusuallyLow: 'Unusually low',
} as const satisfies Partial<Record<keyof ComparedBid, string>>;
export type BidMark = keyof typeof bidMarks;

export function marksOf(bid: ComparedBid): BidMark[] {
  return (Object.keys(bidMarks) as BidMark[]).filter((mark) => bid[mark]);
}

const ascending = (a: number, b: number): number => a - b;
const sortedPrices = (bids: readonly OpenedBid[]): number[] =>
  bids.map((bid) => toHundredths(bid.price)).sort(ascending);

/** Each bid with how it stands among the others and against the budget. */
export function assessBids(bids: readonly OpenedBid[], budget: number | null): ComparedBid[] {
  const prices = sortedPrices(bids);
  const [lowest = 0, nextLowest = 0] = prices;
  const total = prices.reduce((sum, price) => sum + BigInt(price), 0n);
  const otherCount = BigInt(bids.length - 1);
  const fastest = bids.reduce((days, bid) => Math.min(days, bid.deliveryDays), Infinity);
  const bestRating = bids.reduce((rating, bid) => Math.max(rating, bid.supplier.ratingAvg), 0);

  return bids.map((bid) => {
    const price = toHundredths(bid.price);
    // 40% under the mean of the others, or 30% under the next: the thresholds of Ukraine's Prozorro.
    const farUnderMean = BigInt(price) * otherCount * 10n <= (total - BigInt(price)) * 6n;
    const farUnderNext = price === lowest && price * 10 <= nextLowest * 7;
    return {
      ...bid,
      gapToLowest: fromHundredths(price - lowest),
      isLowest: price === lowest,
      isFastest: bid.deliveryDays === fastest,
      isBestRated: bestRating > 0 && bid.supplier.ratingAvg === bestRating,
      overBudget: budget !== null && bid.price > budget,
      unusuallyLow: bids.length > 1 && (farUnderMean || farUnderNext),
    };
  });
}

/** Price plus the cost of waiting. It depends on no other bid, so a losing bid can never change the winner. */
export function valueCost(bid: OpenedBid, dayValue: number): number {
  return fromHundredths(toHundredths(bid.price) + bid.deliveryDays * toHundredths(dayValue));
}

export function sortBids<Sorted extends OpenedBid>(bids: readonly Sorted[], { sort, dayValue }: BidOrder): Sorted[] {
  const orders: Record<BidSort, (a: OpenedBid, b: OpenedBid) => number> = {
    price: (a, b) => a.price - b.price,
    delivery: (a, b) => a.deliveryDays - b.deliveryDays,
    rating: (a, b) => byRating(a.supplier, b.supplier),
    value: (a, b) => valueCost(a, dayValue) - valueCost(b, dayValue),
  };
  return [...bids].sort(
    (a, b) =>
      orders[sort](a, b) ||
      orders.price(a, b) ||
      orders.delivery(a, b) ||
      Date.parse(a.submittedAt) - Date.parse(b.submittedAt) ||
      (a.id < b.id ? -1 : 1),
  );
}

/** 1 for the lowest price. Equal prices share a rank. */
export function priceRanks(bids: readonly OpenedBid[]): Map<number, number> {
  const ranks = new Map<number, number>();
  sortedPrices(bids).forEach((price, index) => {
    if (!ranks.has(fromHundredths(price))) ranks.set(fromHundredths(price), index + 1);
  });
  return ranks;
}

export interface PriceSummary {
  lowest: number;
  /** May end in half a hundredth. */
  median: number;
  /** The budget less the lowest price; negative when every bid is over it. */
  saving: number | null;
}

export function summarisePrices(bids: readonly OpenedBid[], budget: number | null): PriceSummary {
  const prices = sortedPrices(bids);
  const priceAt = (index: number): number => prices[index] ?? 0;
  const middle = (prices.length - 1) / 2;
  const lowest = fromHundredths(priceAt(0));
  return {
    lowest,
    median: fromHundredths((priceAt(Math.floor(middle)) + priceAt(Math.ceil(middle))) / 2),
    saving: budget === null ? null : moneyDifference(budget, lowest),
  };
}

/** A bid's validity runs from the deadline. */
export function validUntil(deadline: number, validityDays: number): number {
  return deadline + validityDays * DAY;
}

export type ValidityState = 'valid' | 'expiring' | 'expired';

export function validityState(until: number, now: number): ValidityState {
  if (now > until) return 'expired';
  return until - now <= 7 * DAY ? 'expiring' : 'valid';
}

export const recordRequest = bidOrderSchema.extend({
  format: z.enum(['html', 'xlsx'], { error: 'The format is html or xlsx.' }).default('html'),
  timeZone: z.string().max(64).default('UTC').describe('An IANA name, such as Europe/Berlin.'),
});
export type RecordRequest = z.output<typeof recordRequest>;
