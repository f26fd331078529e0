import {
  excerpt,
  LINE_DECIMALS,
  markShownBy,
  quoted,
  readTypedNumber,
  type DecimalMark,
  type MarkQuestion,
  type NumberReading,
} from '@tender/models';

import { type Cell } from './cells';

/** Any number of decimals is read, so that the caller can tell noise from too many. */
const ALL_PLACES = 30;
/** As a spreadsheet writes very large and very small numbers. */
const SCIENTIFIC = /^\d(?:[.,]\d+)?e[+-]\d{1,2}$/i;

export const roundedForLine = (value: number): number => Number(value.toFixed(LINE_DECIMALS));

/** A formula leaves 1360.000000000001 where its author sees 1360. */
function withoutNoise(value: number): number {
  const rounded = roundedForLine(value);
  return Math.abs(value - rounded) <= Math.max(1e-9, Math.abs(value) * 1e-14) ? rounded : value;
}

function readText(text: string, decimalMark: DecimalMark, currency?: string | null): NumberReading {
  if (SCIENTIFIC.test(text)) return { value: Number(text.replace(',', '.')) };
  const groupMark = decimalMark === '.' ? ',' : '.';
  return readTypedNumber(text, { decimalMark, groupMark, places: ALL_PLACES, currency });
}

export function readCell({ text, number }: Cell, mark: DecimalMark, currency?: string | null): NumberReading {
  const reading = number === undefined ? readText(text, mark, currency) : { value: number };
  return 'value' in reading ? { value: withoutNoise(reading.value) } : reading;
}

export function valueOf(cell: Cell, mark: DecimalMark, currency?: string | null): number | null {
  const reading = readCell(cell, mark, currency);
  return 'value' in reading ? reading.value : null;
}

/** Such as `6,000`. */
export const isAmbiguous = (cell: Cell, currency?: string | null): boolean =>
  valueOf(cell, '.', currency) !== valueOf(cell, ',', currency);

/** The mark shown by the first group of cells that shows any. Null if none does, or if that group shows both. */
export function settledMark(...groups: Cell[][]): DecimalMark | null {
  for (const cells of groups) {
    const [mark, other] = new Set(
      cells.flatMap(({ text, number }) => (number === undefined && markShownBy(text)) || []),
    );
    if (mark) return other ? null : mark;
  }
  return null;
}

export function markQuestion(cells: Cell[], column: string, currency?: string | null): MarkQuestion | null {
  const example = cells.find((cell) => isAmbiguous(cell, currency));
  if (!example) return null;
  const answers = (['.', ','] as const)
    .map((decimalMark) => ({ decimalMark, value: valueOf(example, decimalMark, currency) ?? 0 }))
    .sort((a, b) => a.value - b.value)
    .map(({ decimalMark, value }) => ({ decimalMark, label: String(value) }));
  const readings = answers.map(({ label }) => label).join(' or ');
  return { text: `Among the ${column}, does ${quoted(excerpt(example.text))} mean ${readings}?`, answers };
}

export const ambiguityOf = (cell: Cell, currency?: string | null): string =>
  `${quoted(excerpt(cell.text))} could mean ${valueOf(cell, ',', currency)} or ${valueOf(cell, '.', currency)}. Say which.`;
