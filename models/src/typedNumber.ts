export type DecimalMark = '.' | ',';
export type NumberReading = { value: number } | { problem: string };

interface ReadingRules {
  /** The device's decimal mark. It only settles `1,500` and `1.500`. */
  decimalMark: DecimalMark;
  places: number;
}

const NOT_A_NUMBER = { problem: 'Type a number, such as 1500 or 1500.50.' };
const AMBIGUOUS = /^([1-9]\d{0,2})([.,])(\d{3})$/;
const UNGROUPED = /^(\d*)(?:[.,](\d*))?$/;
/** Groups of three, or India's groups of two before the last three; the decimal mark differs from the group mark. */
const GROUPED = /^([1-9]\d{0,2}([., '])(?:(?:\d{3}\2)*|(?:\d{2}\2)+)\d{3})(?:(?!\2)[.,](\d*))?$/;

/** Brings full-width and Arabic digits, no-break spaces and curly apostrophes to their ASCII forms. */
function toAscii(typed: string): string {
  return typed
    .normalize('NFKC')
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/٫/g, '.')
    .replace(/[’٬]/g, "'")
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

/** Reads a number as people type it, in any locale. It never rounds and never guesses. */
export function readTypedNumber(typed: string, { decimalMark, places }: ReadingRules): NumberReading {
  const text = toAscii(typed);
  if (/^[-−]/.test(text)) return { problem: 'Type a number above 0.' };

  const [, before, mark, after] = AMBIGUOUS.exec(text) ?? [];
  if (before && after) {
    if (mark !== decimalMark) return fromDigits(before + after, '', places);
    if (places >= 3) return fromDigits(before, after, places);
    return {
      problem: `${text} could mean ${before}${after}, or ${before}${mark}${after} with three decimals. Type ${before}${after}, or use at most ${places} decimal places.`,
    };
  }

  const ungrouped = UNGROUPED.exec(text);
  if (ungrouped) return fromDigits(ungrouped[1] ?? '', ungrouped[2] ?? '', places);
  const grouped = GROUPED.exec(text);
  return grouped ? fromDigits(grouped[1] ?? '', grouped[3] ?? '', places) : NOT_A_NUMBER;
}

/** Writes a stored number into a field, so that `readTypedNumber` gives the same number back. */
export function writeTypedNumber(value: number | null, decimalMark: DecimalMark, places?: number): string {
  if (value === null) return '';
  return (places === undefined ? String(value) : value.toFixed(places)).replace('.', decimalMark);
}
