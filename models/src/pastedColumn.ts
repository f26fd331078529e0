import type { MarkQuestion } from './listReading';
import { readTypedNumber, type DecimalMark } from './typedNumber';

interface ColumnRules {
  places: number;
  currency?: string;
  /** The answer to an earlier question. */
  decimalMark?: DecimalMark;
}

const otherMark = { '.': ',', ',': '.' } as const;

/** The cells of what a spreadsheet put on the clipboard, blank ones too. Null if that was more than one column. */
export function cellsOfColumn(copied: string): string[] | null {
  // A spreadsheet ends its last row with a line break, like any other.
  const rows = copied.replace(/(?:\r\n|[\r\n])$/, '').split(/\r\n|[\r\n]/);
  return rows.some((row) => row.includes('\t')) ? null : rows.map((row) => row.trim());
}

function valueWith(mark: DecimalMark, text: string, rules: ColumnRules): number | null {
  const reading = readTypedNumber(text, { ...rules, decimalMark: mark, groupMark: otherMark[mark] });
  return 'value' in reading ? reading.value : null;
}

/** The decimal mark that a number can only have been written with: `2,5`, `0,500`, `1.200,00` and `1.000.000` show a comma. */
export function markShownBy(text: string): DecimalMark | undefined {
  const digits = /\d[\d.,]*\d/.exec(text)?.[0] ?? '';
  const marks = (digits.match(/[.,]/g) ?? []) as DecimalMark[];
  const [last, rules] = [marks.at(-1), { places: digits.length }];
  const value = valueWith('.', digits, rules);
  if (!last || value === null || value !== valueWith(',', digits, rules)) return undefined;
  return marks.length > 1 && marks[0] === last ? otherMark[last] : last;
}

/**
 * The numbers in a column, with null for any other cell. It may come from a program with other marks than the device's,
 * so only its own values settle what `1,500` means. If they cannot, the answer is a question.
 */
export function readColumn(
  cells: string[],
  { decimalMark, ...rules }: ColumnRules,
): { values: (number | null)[] } | { question: MarkQuestion } {
  const valuesWith = (mark: DecimalMark) => cells.map((cell) => valueWith(mark, cell, rules));
  const values = { '.': valuesWith('.'), ',': valuesWith(',') };
  const doubtful = values['.'].findIndex((value, row) => value !== values[','][row]);
  if (doubtful < 0) return { values: values['.'] };

  const shown = new Set(cells.filter((_, row) => values['.'][row] !== null).flatMap((cell) => markShownBy(cell) ?? []));
  const mark = decimalMark ?? (shown.size === 1 ? [...shown][0] : undefined);
  if (mark) return { values: values[mark] };
  const answers = (['.', ','] as const).map((each) => ({ label: String(values[each][doubtful]), decimalMark: each }));
  return { question: { text: `What does ${cells[doubtful]} mean in this column?`, answers } };
}
