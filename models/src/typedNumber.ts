import { isSignOf } from './currencySigns';
import { withAsciiDigits, withPlainApostrophes } from './folding';
import { withoutInvisibles } from './text';

export type DecimalMark = '.' | ',';
export type NumberReading = { value: number } | { problem: string };

interface ReadingRules {
  /** The device's marks. They only settle `1,500` and `1.500`. */
  decimalMark: DecimalMark;
  groupMark: string;
  places: number;
  /** Of an amount of money, which may then carry its sign or code. */
  currency?: string | null;
}

const NOT_A_NUMBER = { problem: 'Type a number, such as 1500 or 1500.50.' };
const AMBIGUOUS = /^([1-9]\d{0,2})([.,])(\d{3})$/;
const UNGROUPED = /^(\d*)(?:[.,](\d*))?$/;
/** Groups of three, or India's groups of two before the last three; the decimal mark differs from the group mark. */
const GROUPED = /^([1-9]\d{0,2}([., '])(?:(?:\d{3}\2)*|(?:\d{2}\2)+)\d{3})(?:(?!\2)[.,](\d*))?$/;

/** A currency's sign or code, at either end. A dot ends `Fr.`, but starts the number in `$.50`. */
const SIGNS = /^(\p{L}+\.|[\p{L}\p{Sc}]*) ?(.*?) ?([\p{L}\p{Sc}]+\.?|)$/u;
/** As in `2750,-`, where a dash stands for no cents. */
const NO_CENTS = /(\d[.,]) ?[-–—−]{1,2}$/;
/** Far more than any amount needs. */
const MAX_TYPED = 100;

/** Brings any script's digits and marks, no-break spaces and curly apostrophes to their ASCII forms. */
function toAscii(typed: string): string {
  return withAsciiDigits(withoutInvisibles(withPlainApostrophes(typed)).normalize('NFKC'))
    .replace(/٫/g, '.')
    .replace(/٬/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
}

function fromDigits(whole: string, fraction: string, places: number): NumberReading {
  if (whole === '' && fraction === '') return NOT_A_NUMBER;
  if (/[1-9]/.test(fraction.slice(places))) {
    return { problem: places === 0 ? 'Use a whole number.' : `Use at most ${places} decimal places.` };
  }
  return { value: Number(`${whole.replace(/\D/g, '')}.${fraction}0`) };
}

function readDigits(text: string, { decimalMark, groupMark, places }: ReadingRules): NumberReading {
  const [, before, mark, after] = AMBIGUOUS.exec(text) ?? [];
  if (before && after) {
    if (mark === groupMark) return fromDigits(before + after, '', places);
    if (mark === decimalMark && places >= 3) return fromDigits(before, after, places);
    const small = writeTypedNumber(Number(`${before}.${after}`), decimalMark);
    const readings = `${small}${after.endsWith('0') ? '' : ' with three decimals'}, or ${before}${after}`;
    return { problem: `${text} could mean ${readings}. Write it so that it can mean only one.` };
  }

  const ungrouped = UNGROUPED.exec(text);
  if (ungrouped) return fromDigits(ungrouped[1] ?? '', ungrouped[2] ?? '', places);
  const grouped = GROUPED.exec(text);
  return grouped ? fromDigits(grouped[1] ?? '', grouped[3] ?? '', places) : NOT_A_NUMBER;
}

/** Reads a number as people type it, in any locale. It never rounds and never guesses. */
export function readTypedNumber(typed: string, rules: ReadingRules): NumberReading {
  const text = toAscii(typed);
  if (text.length > MAX_TYPED) return NOT_A_NUMBER;
  const [, lead = '', digits = '', tail = ''] = SIGNS.exec(text) ?? [];
  if (/^[-−]/.test(digits)) return { problem: 'Type a number above 0.' };
  if (!/\d/.test(digits)) return NOT_A_NUMBER;

  const { currency } = rules;
  for (const sign of [lead, tail].filter(Boolean)) {
    const fits = currency ? isSignOf(sign, currency) : null;
    if (fits === null) return NOT_A_NUMBER;
    if (!fits) return { problem: `This tender is in ${currency}, not ${sign}. Give the amount in ${currency}.` };
  }
  return readDigits(
    digits.replace(NO_CENTS, (_, whole: string) => `${whole}00`),
    rules,
  );
}

/** Writes a stored number into a field, so that `readTypedNumber` gives the same number back. */
export function writeTypedNumber(value: number | null, decimalMark: DecimalMark, places?: number): string {
  if (value === null) return '';
  return (places === undefined ? String(value) : value.toFixed(places)).replace('.', decimalMark);
}
