import {
  excerpt,
  linePriceInput,
  quoted,
  unitPriceSchema,
  type DecimalMark,
  type Item,
  type PriceSheetChoices,
  type PriceSheetReading,
} from '@tender/models';

import { priceSheetHeadings, type PriceSheetColumn } from './columns';
import { cellAt, UnreadableFile, type Cell, type Row, type Sheet } from '../sheets/cells';
import { ambiguityOf, isAmbiguous, markQuestion, readCell, settledMark, valueOf } from '../sheets/numbers';
import { readFile, type FileOutcome } from '../sheets/readFile';

interface Terms {
  items: Item[];
  currency: string | null;
}

/** A row under the header, by column. A column that was deleted is undefined. */
type SheetLine = { row: number } & Partial<Record<PriceSheetColumn, Cell>> & Record<'id' | 'unitPrice', Cell>;

const columnIn = ({ cells }: Row, column: PriceSheetColumn): number =>
  cells.findIndex(
    ({ text }) => text.replace(/ \(\w+\)$/, '').toLowerCase() === priceSheetHeadings[column].toLowerCase(),
  );
const isHeader = (row: Row): boolean => columnIn(row, 'id') >= 0 && columnIn(row, 'unitPrice') >= 0;

function linesOn({ rows }: Sheet): SheetLine[] {
  const header = rows.find(isHeader);
  if (!header) return [];
  const columns = (Object.keys(priceSheetHeadings) as PriceSheetColumn[])
    .map((column) => [column, columnIn(header, column)] as const)
    .filter(([, index]) => index >= 0);
  return rows
    .filter(({ number }) => number > header.number)
    .map((row) => ({
      row: row.number,
      ...Object.fromEntries(columns.map(([column, index]) => [column, cellAt(row, index)])),
    })) as SheetLine[];
}

/** A copy saved as CSV may lose its accents, its signs and its leading zeros, so only what survives is compared. */
const skeletonOf = (text: string): string => text.replace(/[^A-Za-z1-9]/g, '').toLowerCase();
const differs = (cell: Cell | undefined, text: string): boolean =>
  cell !== undefined && skeletonOf(cell.text) !== skeletonOf(text);

function changesTo({ quantity, unit }: SheetLine, item: Item): string[] {
  const amount = `${item.quantity} ${item.unit}`.trim();
  const isSame = !quantity || (['.', ','] as const).some((mark) => valueOf(quantity, mark) === item.quantity);
  const what = [!isSame && 'quantity', differs(unit, item.unit) && 'unit'].filter(Boolean).join(' and ');
  const given = excerpt(`${quantity?.text ?? ''} ${unit?.text ?? ''}`.trim());
  return what
    ? [`The sheet's ${what}, ${quoted(given)}, is not the tender's. Your unit price counts for ${amount}.`]
    : [];
}

function priceIn(
  cell: Cell,
  mark: DecimalMark | null,
  currency: string | null,
): { unitPrice: number | null; fault?: string } {
  if (!cell.text) return { unitPrice: null };
  if (!mark && isAmbiguous(cell, currency))
    return { unitPrice: null, fault: `The unit price ${ambiguityOf(cell, currency)}` };
  const reading = readCell(cell, mark ?? '.', currency);
  const problem =
    'problem' in reading ? reading.problem : unitPriceSchema.safeParse(reading.value).error?.issues[0]?.message;
  if ('value' in reading && !problem) return { unitPrice: reading.value };
  return { unitPrice: null, fault: `The unit price ${quoted(excerpt(cell.text))} was not taken. ${problem}` };
}

export function readPrices(sheets: Sheet[], { items, currency }: Terms, choices: PriceSheetChoices): PriceSheetReading {
  const byId = new Map(items.map((item) => [item.id, item]));
  const tables = sheets.map(linesOn).filter((table) => table.length > 0);
  const lines = tables.find((table) => table.some(({ id }) => byId.has(id.text)));
  if (!lines) {
    const what =
      tables.length > 0
        ? 'This price sheet is for another tender, or for an earlier list of this one.'
        : 'This is not a price sheet, or its columns "Unit price" and "Item ID" are gone.';
    throw new UnreadableFile(`${what} Download this tender's price sheet and fill that in.`);
  }

  const cells = lines.filter(({ id }) => byId.has(id.text)).map(({ unitPrice }) => unitPrice);
  const others = lines.flatMap(({ quantity, total }) => [quantity ?? [], total ?? []].flat());
  const mark = choices.decimalMark ?? settledMark(cells, others);
  const taken = new Map<string, PriceSheetReading['prices'][number] & { row: number }>();

  function take(line: SheetLine, item: Item | undefined): string[] {
    if (!item) {
      const isAddition = line.id.text || line.unitPrice.text || line.quantity?.text || line.description?.text;
      return isAddition ? ["This row is not on the tender's list, so it was left out."] : [];
    }
    // If only some columns were sorted, the prices stand beside other items' IDs.
    if (differs(line.description, item.description))
      return [
        `This row's ID belongs to ${quoted(excerpt(item.description))}, but its description differs, so its price was not taken.`,
      ];
    const earlier = taken.get(item.id);
    if (earlier) return [`This item is also in row ${earlier.row}, and only that row was taken.`];

    const { unitPrice, fault } = priceIn(line.unitPrice, mark, currency);
    const note = linePriceInput.shape.note.safeParse(line.note?.text);
    taken.set(item.id, { row: line.row, itemId: item.id, unitPrice, note: note.data ?? '' });
    const noteFaults = note.error?.issues.map(({ message }) => `The note was not taken. ${message}`) ?? [];
    return [...changesTo(line, item), ...(fault ? [fault] : []), ...noteFaults];
  }

  const problems = lines.flatMap((line) => {
    const item = byId.get(line.id.text);
    const message = take(line, item).join(' ');
    return message ? [{ row: line.row, message, itemId: item?.id ?? null }] : [];
  });
  const prices = items
    .flatMap(({ id }) => taken.get(id) ?? [])
    .filter(({ unitPrice, note }) => unitPrice !== null || note)
    .map(({ itemId, unitPrice, note }) => ({ itemId, unitPrice, note }));
  return { prices, problems, question: mark ? null : markQuestion(cells, 'unit prices', currency) };
}

/** Runs in a worker thread. */
export function readPriceSheet(job: {
  file: Uint8Array;
  terms: Terms;
  choices: PriceSheetChoices;
}): Promise<FileOutcome<PriceSheetReading>> {
  return readFile(
    job.file,
    (rows) => rows.some(isHeader),
    (sheets) => readPrices(sheets, job.terms, job.choices),
  );
}
