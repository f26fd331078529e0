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

/** The decimal mark that a number shows, if it can be read in only one way. A mark that comes twice groups digits. */
function markShownBy(cell: string): DecimalMark[] {
  const marks = (cell.match(/[.,](?=\d)/g) ?? []) as DecimalMark[];
  const last = marks.at(-1);
  if (!last) return [];
  return [marks.at(-2) === last ? otherMark[last] : last];
}

/**
 * The numbers in a column, with null for any other cell. It may come from a program with other marks than the device's,
 * so only its own values settle what `1,500` means. If they cannot, the answer is a question.
 */
export function readColumn(
  cells: string[],
  { decimalMark, ...rules }: ColumnRules,
): { values: (number | null)[] } | { question: MarkQuestion } {
  const valuesWith = (mark: DecimalMark) =>
    cells.map((cell) => {
      const reading = readTypedNumber(cell, { ...rules, decimalMark: mark, groupMark: otherMark[mark] });
      return 'value' in reading ? reading.value : null;
    });
  const values = { '.': valuesWith('.'), ',': valuesWith(',') };
  const isDoubtful = (row: number): boolean => values['.'][row] !== values[','][row];
  const doubtful = cells.findIndex((_, row) => isDoubtful(row));
  if (doubtful < 0) return { values: values['.'] };

  const shown = new Set(cells.filter((_, row) => !isDoubtful(row) && values['.'][row] !== null).flatMap(markShownBy));
  const mark = decimalMark ?? (shown.size === 1 ? [...shown][0] : undefined);
  if (mark) return { values: values[mark] };
  const answers = (['.', ','] as const).map((each) => ({ label: String(values[each][doubtful]), decimalMark: each }));
  return { question: { text: `What does ${cells[doubtful]} mean in this column?`, answers } };
}
