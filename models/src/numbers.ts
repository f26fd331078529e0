import * as z from 'zod';

export const MAX_MONEY = 999_999_999_999.99;
export const MAX_QUANTITY = 999_999_999_999.999;

export const toHundredths = (amount: number): number => Math.round(amount * 100);
export const fromHundredths = (hundredths: number): number => hundredths / 100;
export const toThousandths = (quantity: number): number => Math.round(quantity * 1000);
export const fromThousandths = (thousandths: number): number => thousandths / 1000;

/** A number with no more than `places` decimals. More are refused, never rounded. */
export function decimalNumber(label: string, places: number, max: number): z.ZodNumber {
  return z
    .number({ error: ({ input }) => (input == null ? `${label} is required.` : `${label} must be a number.`) })
    .max(max, `${label} can be at most ${max}.`)
    .refine((value) => Number(value.toFixed(places)) === value, `${label} can have at most ${places} decimal places.`);
}

export function moneyAmount(label: string): z.ZodNumber {
  return decimalNumber(label, 2, MAX_MONEY).positive(`${label} must be above 0.`);
}

export function wholeNumber(label: string, min: number, max: number): z.ZodNumber {
  const error = `${label} must be a whole number from ${min} to ${max}.`;
  return z.number({ error }).int(error).min(min, error).max(max, error);
}

/** `a - b` for amounts of money, free of binary rounding. */
export function moneyDifference(a: number, b: number): number {
  return fromHundredths(toHundredths(a) - toHundredths(b));
}

export function unitPrice(price: number, quantity: number): number {
  return price / quantity;
}

/** The most decimals to show of a unit price: the smaller it is, the more it needs for bids to differ. */
export function unitPriceDecimals(value: number): number {
  if (value >= 100) return 2;
  return Math.min(12, Math.max(4, 2 - Math.floor(Math.log10(value))));
}

/** "1st", "2nd", "11th". */
export function ordinal(rank: number): string {
  const isTeen = Math.floor(rank / 10) % 10 === 1;
  return `${rank}${(!isTeen && ['th', 'st', 'nd', 'rd'][rank % 10]) || 'th'}`;
}
