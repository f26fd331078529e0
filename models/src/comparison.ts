import * as z from 'zod';

import { assessmentSchema } from './assessment';
import { bidSchema, isPartBid, type Coverage } from './bid';
import { moneySum } from './lineTotals';
import { decimalNumber, fromHundredths, moneyDifference, toHundredths } from './numbers';
import { byRating } from './rating';
import { requirementAnswerSchema } from './requirement';
import { orderChoice } from './review';
import { isolated } from './text';
import { DAY } from './time';
import { timestamp, timeZoneName } from './wire';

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
  ...assessmentSchema.shape,
  answers: z.array(requirementAnswerSchema),
  supplier: z.object({
    id: z.string().nullable().describe('Null for a quote.'),
    orgName: z.string().describe('As at the opening, as is the city.'),
    city: z.string(),
    ratingAvg: z.number().describe('As at the award once there is one, as are the count and the on-time share.'),
    ratingCount: z.number(),
    onTimeShare: z.number().nullable(),
    backedOutCount: z.number(),
    leaving: z.boolean().describe('It has asked for its account to be deleted.'),
    deleted: z.boolean(),
  }),
  documentCount: z.number(),
  validUntil: timestamp.describe('Its validity runs from the deadline of its own round.'),
  fellThrough: z.boolean().optional().describe("An award of its supplier's was struck, so it is set aside for good."),
  counts: z.boolean().describe('Whether it counts in the marks, the median, the ranks and the baskets.'),
  canWin: z.boolean().describe('Whether it can be awarded anything now.'),
});
export type OpenedBid = z.infer<typeof openedBidSchema>;

const markedBidSchema = openedBidSchema.extend({
  gapToLowest: z.number().nullable().describe('Null for a bid that leaves items out or does not count.'),
  meetsRequirements: z.boolean().describe('It says yes to every must-have.'),
  isLowest: z.boolean(),
  isFastest: z.boolean(),
  isBestRated: z.boolean(),
  overBudget: z.boolean(),
  unusuallyLow: z.boolean(),
});
type Standing = Omit<z.infer<typeof markedBidSchema>, keyof OpenedBid>;

export const comparedBidSchema = markedBidSchema.extend({
  firstBidId: z.string().optional().describe("On a final offer: the id of its supplier's first offer."),
  firstPrice: z.number().optional(),
  firstOffer: markedBidSchema.optional().describe('That first offer, which no longer counts but can still be awarded.'),
});
export type ComparedBid = z.infer<typeof comparedBidSchema>;

export const assessedBidSchema = comparedBidSchema.extend({
  tenderVersion: z.number().describe("An assessment is a step of the buyer's, so it raises the tender's version."),
});
export type AssessedBid = z.infer<typeof assessedBidSchema>;

/** The words for how a bid stands, the same on screen and in the record. */
export const bidMarks = {
  isLowest: 'Lowest price',
  isFastest: 'Fastest',
  isBestRated: 'Best rated',
  overBudget: 'Over budget',
  unusuallyLow: 'Unusually low',
} as const satisfies Partial<Record<keyof ComparedBid, string>>;
export type BidMark = keyof typeof bidMarks;

export const SET_ASIDE = 'Set aside';
export const FAILS_MUST_HAVE = 'Fails a must-have';

export function marksOf(bid: ComparedBid): BidMark[] {
  return (Object.keys(bidMarks) as BidMark[]).filter((mark) => bid[mark]);
}

/** Two firms may share a name, so the city goes with it. A deleted account has none. */
export function nameAndCity({ orgName, city }: { orgName: string; city: string }): string {
  return city ? `${isolated(orgName)}, ${isolated(city)}` : isolated(orgName);
}

const ascending = (a: number, b: number): number => a - b;
export const isSetAside = (bid: Pick<OpenedBid, 'setAside'>): boolean => bid.setAside !== null;

/** Only totals for the whole purchase can be held against each other. */
export const isComparable = (bid: Coverage & Pick<OpenedBid, 'counts'>): boolean => bid.counts && !isPartBid(bid);

const sortedPrices = (bids: readonly OpenedBid[]): number[] =>
  bids
    .filter(isComparable)
    .map((bid) => toHundredths(bid.price))
    .sort(ascending);

/** Twice the median of sorted prices, which is always a whole number of hundredths. */
export function doubleMedian(prices: readonly number[]): number {
  const middle = (prices.length - 1) / 2;
  return (prices[Math.floor(middle)] ?? 0) + (prices[Math.ceil(middle)] ?? 0);
}

/** Gives how a bid stands among these and against the budget. */
export function standingAmong(bids: readonly OpenedBid[], budget: number | null): (bid: OpenedBid) => Standing {
  const prices = sortedPrices(bids);
  const [lowest = 0, nextLowest = 0] = prices;
  const remaining = bids.filter(({ counts }) => counts);
  const fastest = remaining.reduce((days, bid) => Math.min(days, bid.deliveryDays), Infinity);
  const bestRating = remaining.reduce((rating, bid) => Math.max(rating, bid.supplier.ratingAvg), 0);

  return (bid) => {
    const price = toHundredths(bid.price);
    const [remains, compares] = [bid.counts, isComparable(bid)];
    // 40% under the median, or 30% under the next: the thresholds of Ukraine's Prozorro. It takes the mean, which
    // lets one dear bid flag all the rest.
    const farUnderMedian = price * 20 <= doubleMedian(prices) * 6;
    const farUnderNext = price === lowest && price * 10 <= nextLowest * 7;
    return {
      gapToLowest: compares ? fromHundredths(price - lowest) : null,
      isLowest: compares && price === lowest,
      meetsRequirements: bid.answers.every(({ met }) => met !== false),
      isFastest: remains && bid.deliveryDays === fastest,
      isBestRated: remains && bestRating > 0 && bid.supplier.ratingAvg === bestRating,
      overBudget: remains && budget !== null && bid.price > budget,
      unusuallyLow: compares && prices.length > 1 && (farUnderMedian || farUnderNext),
    };
  };
}

export function assessBids<Opened extends OpenedBid>(
  bids: readonly Opened[],
  budget: number | null,
): (Opened & Standing)[] {
  const standingOf = standingAmong(bids, budget);
  return bids.map((bid) => ({ ...bid, ...standingOf(bid) }));
}

export function costOfWaiting(bid: OpenedBid, dayValue: number): number {
  return fromHundredths(bid.deliveryDays * toHundredths(dayValue));
}

/** Price, adjustments and the cost of waiting. It depends on no other bid, so a losing bid can never change the winner. */
export function valueCost(bid: OpenedBid, dayValue: number): number {
  return moneySum([bid.price, ...bid.adjustments.map(({ amount }) => amount), costOfWaiting(bid, dayValue)]);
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
      Number(b.counts) - Number(a.counts) ||
      Number(isPartBid(a)) - Number(isPartBid(b)) ||
      orders[sort](a, b) ||
      orders.price(a, b) ||
      orders.delivery(a, b) ||
      Date.parse(a.updatedAt) - Date.parse(b.updatedAt) ||
      (a.id < b.id ? -1 : 1),
  );
}

export interface PriceSummary {
  lowest: number;
  /** May end in half a hundredth. */
  median: number;
  /** The budget less the lowest price; negative when every bid is over it. */
  saving: number | null;
}

/** What a final round took off the lowest price that counts. Null unless both rounds have one for the whole purchase. */
export function roundSaving(bids: readonly ComparedBid[]): number | null {
  const firstOffers = bids.map((bid) => ({ ...(bid.firstOffer ?? bid), counts: bid.counts }));
  const [[first], [last]] = [sortedPrices(firstOffers), sortedPrices(bids)];
  return first === undefined || last === undefined ? null : fromHundredths(first - last);
}

/** Null if no bid is comparable. */
export function summarisePrices(bids: readonly OpenedBid[], budget: number | null): PriceSummary | null {
  const prices = sortedPrices(bids);
  if (prices[0] === undefined) return null;
  const lowest = fromHundredths(prices[0]);
  return {
    lowest,
    median: fromHundredths(doubleMedian(prices) / 2),
    saving: budget === null ? null : moneyDifference(budget, lowest),
  };
}

/** A bid's validity runs from the deadline. */
export function validUntil(deadline: number, validityDays: number): number {
  return deadline + validityDays * DAY;
}

export type ValidityState = 'valid' | 'expiring' | 'expired';

export const validityLabels = { expiring: 'Expires soon', expired: 'Expired' } as const;

export function validityState(until: number, now: number): ValidityState {
  if (now > until) return 'expired';
  return until - now <= 7 * DAY ? 'expiring' : 'valid';
}

export const exportRequest = z.object({
  format: z.enum(['html', 'xlsx'], { error: 'The format is html or xlsx.' }).default('html'),
  timeZone: timeZoneName.default('UTC'),
});
export type ExportRequest = z.output<typeof exportRequest>;

export const orderRequest = exportRequest.extend(orderChoice.shape);
export type OrderRequest = z.output<typeof orderRequest>;

export const recordRequest = bidOrderSchema.extend(exportRequest.shape);
export type RecordRequest = z.output<typeof recordRequest>;
