import {
  excerpt,
  itemInput,
  MAX_ITEMS,
  quoted,
  type DecimalMark,
  type ListChoices,
  type ListReading,
  type ReadColumn,
  type ReadItem,
  type RowRemark,
} from '@tender/models';

import { partOf } from './columns';
import { withContinuations } from './continuations';
import { layoutOf, type Layout } from './layout';
import { linesOf, type Line } from './lines';
import { readQuantity } from './quantities';
import { kindsOf, type RowKind } from './rowKinds';
import { placeItems, type Placing } from './sections';
import { cellAt, letterOf, textsOf, type Cell, type Row } from '../sheets/cells';
import { markQuestion, settledMark } from '../sheets/numbers';

export type SheetReading = Omit<ListReading, 'sheets' | 'sheet'>;

const reasons: Record<Exclude<RowKind, 'item'>, string> = {
  heading: 'A title or a note.',
  text: 'A title or a note.',
  note: 'A note.',
  total: 'A total.',
  header: 'Part of the header, or the header again.',
  otherHeader: 'The columns change here, so check the items below.',

  bare: 'A number with no description.',
  unmeasured: 'This row has neither a unit nor a quantity, so it was left out.',
};
/** The buyer may have meant these rows to count. */
const doubtful: RowKind[] = ['otherHeader', 'unmeasured'];

function itemOf(
  line: Line,
  { section, leadIn }: Placing,
  mark: DecimalMark | null,
): { item: ReadItem; faults: string[] } {
  const { quantity, problem } = readQuantity(line.amount, mark);
  const description = [leadIn, line.description].filter(Boolean).join('\n');
  const item = { row: line.row.number, description, quantity, unit: line.unit, code: line.code, section };
  const refused = itemInput.safeParse({ ...item, quantity: quantity ?? 1 }).error?.issues ?? [];
  const twoUnits =
    line.otherUnit && `The quantity is in ${quoted(line.otherUnit)}, but the unit is ${quoted(excerpt(line.unit))}.`;
  return { item, faults: [problem ?? '', twoUnits, ...refused.map(({ message }) => message)].filter(Boolean) };
}

function layoutProblems({ header, body, parts, doubt }: Layout, items: ReadItem[]): RowRemark[] {
  const row = header.rows[0]?.number ?? body[0]?.number ?? 1;
  const checkQuantity = `Check that column ${letterOf(parts.quantity ?? 0)} holds the quantities.`;
  const messages = [
    doubt === 'header' && `This row was taken as the header. ${checkQuantity}`,
    doubt === 'quantity' && checkQuantity,
    items.length === 0 && 'No items were found. Choose the columns that hold the description and the quantity.',
  ];
  const surplus = items.slice(MAX_ITEMS, MAX_ITEMS + 1).map((item) => ({
    row: item.row,
    message: `A list can have at most ${MAX_ITEMS} items, and this one has ${items.length}. Those from here on are too many.`,
  }));
  return [...messages.flatMap((message) => (message ? [{ row, message }] : [])), ...surplus];
}

/** A filter that was left on hides rows that are still wanted, so they are read. Each run of them is named once. */
function hiddenProblems(rows: Row[]): RowRemark[] {
  return rows.flatMap(({ number, isHidden }, index) => {
    if (!isHidden || rows[index - 1]?.isHidden) return [];
    const last = rows.find((_, later) => later >= index && !rows[later + 1]?.isHidden)!.number;
    const what = last === number ? 'This row is' : `Rows ${number} to ${last} are`;
    return [{ row: number, message: `${what} hidden in the sheet, and read all the same.` }];
  });
}

/** In a CSV file, a comma that was not quoted pushes the rest of its row one column along. */
function isShifted({ cells }: Row, { header }: Layout): boolean {
  return header.rows.length > 0 && cells.slice(header.headings.length).some(({ text }) => text);
}

function priceCells({ columns }: Layout): Cell[] {
  return columns.flatMap(({ meaning, cells }) => (meaning?.kind === 'price' || meaning?.kind === 'total' ? cells : []));
}

function previewOf({ columns, header, parts }: Layout, rows: Row[]): ReadColumn[] {
  return columns.map(({ index }) => ({
    letter: letterOf(index),
    heading: excerpt(header.headings[index] ?? ''),
    sample: rows
      .map((row) => cellAt(row, index).text)
      .filter(Boolean)
      .slice(0, 3)
      .map(excerpt),
    part: partOf(parts, index),
  }));
}

/** Reads the list on one sheet. Every row ends up in an item, as the header, in a section, or among those left out. */
export function readSheet(rows: Row[], choices: ListChoices): SheetReading {
  const layout = layoutOf(rows, choices.columns);
  const everyLine = linesOf(layout);
  const { lines, kinds } = withContinuations(everyLine, kindsOf(everyLine, layout));
  const { placings, used } = placeItems(lines, kinds);
  const itemRows = [...placings.keys()].map(({ row }) => row);
  const amounts = [...placings.keys()].map(({ amount }) => amount);
  const mark = choices.decimalMark ?? settledMark(amounts, priceCells(layout));

  const [items, problems]: [ReadItem[], RowRemark[]] = [[], []];
  const leftOutRow = (row: Row, message: string): ListReading['leftOut'][number] => ({
    row: row.number,
    message,
    text: excerpt(textsOf(row).join(' · ')),
  });
  const leftOut = layout.above.map((row) => leftOutRow(row, 'Above the header.'));
  for (const [index, line] of lines.entries()) {
    const [kind, row] = [kinds[index]!, line.row.number];
    if (kind === 'item') {
      const { item, faults } = itemOf(line, placings.get(line)!, mark);
      if (isShifted(line.row, layout)) faults.push('This row has more cells than the header, so check what was read.');
      items.push(item);
      if (faults.length > 0) problems.push({ row, message: faults.join(' ') });
    } else if (!used.has(line)) {
      leftOut.push(leftOutRow(line.row, reasons[kind]));
      if (doubtful.includes(kind)) problems.push({ row, message: reasons[kind] });
    }
  }

  return {
    items,
    problems: [...layoutProblems(layout, items), ...hiddenProblems(itemRows), ...problems].sort(
      (a, b) => a.row - b.row,
    ),
    leftOut,
    headerRow: layout.header.rows[0]?.number ?? null,
    columns: previewOf(layout, items.length > 0 ? itemRows : layout.body),
    question: mark ? null : markQuestion(amounts, 'quantities'),
  };
}
