import { cleanText } from '@tender/models';

import { cellAt, columnOf, EMPTY_CELL, NO_RESULT, requireWithinLimits, type Cell, type Row, type Sheet } from './cells';
import { numberCell, type CellStyle } from './styles';
import { isOn, isStringText, unescaped, walkXml, type Attributes } from './xml';

/** What the sheets of one workbook share. */
export interface Book {
  strings: string[];
  styles: CellStyle[];
  dayZero: number;
}

interface Address {
  row: number;
  column: number;
}

interface StoredCell extends Address {
  attributes: Attributes;
  value?: string;
  hasFormula?: boolean;
}

function addressIn(reference = ''): Address | undefined {
  const [, letters, digits] = /^([A-Z]+)([1-9]\d*)$/.exec(reference) ?? [];
  return letters ? { row: Number(digits), column: columnOf(letters) } : undefined;
}

function cellOf({ attributes: { t: type = 'n', s = '0' }, value, hasFormula }: StoredCell, book: Book): Cell {
  if (type === 'e' || (hasFormula && !value && type !== 'str')) return { text: NO_RESULT };
  if (!value) return EMPTY_CELL;
  const style = book.styles[Number(s)] ?? {};
  if (type === 'n') return numberCell(Number(value), style, book.dayZero);
  if (type === 'd') return { text: value.slice(0, 'YYYY-MM-DD'.length) };
  if (type === 'b') return { text: String(isOn(value)), isBold: style.isBold };
  const text = type === 's' ? book.strings[Number(value)] : cleanText(unescaped(value));
  return { text: text ?? NO_RESULT, isBold: style.isBold };
}

function put({ cells }: Row, column: number, cell: Cell): void {
  while (cells.length < column) cells.push(EMPTY_CELL);
  cells[column] = cell;
}

/** A text that is merged down over several rows belongs to each. A number would be counted twice. */
function spreadMerges(rows: Map<number, Row>, ranges: string[]): void {
  const last = Math.max(0, ...rows.keys());
  for (const [from, to] of ranges.map((range) => range.split(':').map(addressIn))) {
    const cell = cellAt(rows.get(from?.row ?? 0), from?.column);
    if (!from || !to || !cell.text || cell.number !== undefined) continue;
    for (let number = from.row + 1; number <= Math.min(to.row, last); number += 1) {
      const row = rows.get(number);
      if (row) put(row, from.column, cell);
    }
  }
}

/** Refuses a sheet as soon as one of its filled cells lies past the limits. */
export function sheetIn(xml: string, name: string, book: Book): Sheet {
  const rows = new Map<number, Row>();
  const merges: string[] = [];
  let isHidden = false;
  // A row or a cell that has no address follows the one before it.
  let stored: StoredCell = { row: 0, column: -1, attributes: {} };

  function keep({ row: number, column }: Address, cell: Cell): void {
    if (!cell.text) return;
    requireWithinLimits(number, column + 1, name);
    const row = rows.get(number) ?? { number, isHidden, cells: [] };
    put(row, column, cell);
    rows.set(number, row);
  }

  walkXml(xml, {
    open(tag, attributes) {
      if (tag === 'row') {
        stored = { row: addressIn(`A${attributes.r}`)?.row ?? stored.row + 1, column: -1, attributes: {} };
        isHidden = isOn(attributes.hidden);
      } else if (tag === 'c') {
        stored = { row: stored.row, column: stored.column + 1, ...addressIn(attributes.r), attributes };
      } else if (tag === 'f') stored.hasFormula = true;
      else if (tag === 'mergeCell') merges.push(attributes.ref ?? '');
    },
    text(text, within) {
      if (within.at(-1) === 'v' || isStringText(within)) stored.value = (stored.value ?? '') + text;
    },
    close: (tag) => tag === 'c' && keep(stored, cellOf(stored, book)),
  });
  spreadMerges(rows, merges);
  return { name, rows: [...rows.values()].sort((a, b) => a.number - b.number) };
}
