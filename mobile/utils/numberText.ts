import { LINE_DECIMALS, sumAsNumber, unitPriceDecimals, type DecimalMark, type Sum } from '@tender/models';
import { getLocales } from 'expo-localization';

/** On Linux, Chromium can report en-US@posix and WebKit just C. Intl refuses both, but has a default of its own. */
function usableLocale(tag: string): string | undefined {
  try {
    return Intl.getCanonicalLocales(tag.split('@')[0])[0];
  } catch (error) {
    if (error instanceof RangeError) return undefined;
    throw error;
  }
}

const [{ languageTag, decimalSeparator, digitGroupingSeparator }] = getLocales();
const locale = usableLocale(languageTag);

export const decimalMark: DecimalMark = decimalSeparator === ',' ? ',' : '.';
export const groupMark = digitGroupingSeparator ?? '';

function writer(options: Intl.NumberFormatOptions): (value: number) => string {
  let format: Intl.NumberFormat | undefined;
  return (value) => (format ??= new Intl.NumberFormat(locale, options)).format(value);
}

const twoDecimals = writer({ minimumFractionDigits: 2, maximumFractionDigits: 2 });
const threeDigits = writer({ maximumSignificantDigits: 3 });

export const plainNumber = writer({ maximumFractionDigits: 3 });
export const lineQuantityText = writer({ maximumFractionDigits: LINE_DECIMALS });
export const linePriceText = writer({ minimumFractionDigits: 2, maximumFractionDigits: LINE_DECIMALS });
export const amountText = twoDecimals;

export const signedAmountText = (amount: number): string => `${amount < 0 ? '−' : '+'}${twoDecimals(Math.abs(amount))}`;

/** The no-break space keeps an amount and its currency on one line. */
export function moneyText(amount: number, currency: string | null): string {
  return currency ? `${twoDecimals(amount)}\u00a0${currency}` : twoDecimals(amount);
}

/** A sum too large to be an exact number keeps all of its digits, ungrouped. */
export function sumText(sum: Sum, currency: string): string {
  const amount = sumAsNumber(sum);
  return amount === null ? `${sum.replace('.', decimalMark)}\u00a0${currency}` : moneyText(amount, currency);
}

const unitPriceWriters: ((value: number) => string)[] = [];

export function unitPriceText(value: number): string {
  const decimals = unitPriceDecimals(value);
  return (unitPriceWriters[decimals] ??= writer({ minimumFractionDigits: 2, maximumFractionDigits: decimals }))(value);
}

export function percentText(share: number): string {
  return `${Math.round(share * 100)}%`;
}

export function fileSizeText(bytes: number): string {
  const kilobytes = Math.ceil(bytes / 1024);
  return kilobytes < 1000 ? `${kilobytes} kB` : `${threeDigits(kilobytes / 1024)} MB`;
}
