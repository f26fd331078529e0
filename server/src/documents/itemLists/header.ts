import { meaningOf, type HeadingKind, type Meaning } from './words';
import { cellAt, textsOf, type Row } from '../sheets/cells';

/** Of the rows that hold something. */
const ROWS_SEARCHED = 100;

export interface Header {
  /** One, or two where headings are stacked. None if the list has no header. */
  rows: Row[];
  /** By column. */
  headings: string[];
  meanings: (Meaning | undefined)[];
}

export const NO_HEADER: Header = { rows: [], headings: [], meanings: [] };

export function headerOf(rows: Row[]): Header {
  const stacks = Array.from({ length: Math.max(...rows.map(({ cells }) => cells.length)) }, (_, column) => [
    ...new Set(rows.map((row) => cellAt(row, column).text).filter(Boolean)),
  ]);
  return {
    rows,
    headings: stacks.map((stack) => stack.join(' ')),
    // "Price" over "Unit" is a price, and "As tendered" over "Quantity" a quantity.
    meanings: stacks.map((stack) => {
      const [whole, lowest] = [meaningOf(stack.join(' ')), meaningOf(stack.at(-1) ?? '')];
      return lowest && (!whole || whole.kind === lowest.kind) ? lowest : whole;
    }),
  };
}

const kindsIn = ({ meanings }: Header): Set<HeadingKind> => new Set(meanings.flatMap((meaning) => meaning?.kind ?? []));
const hasNumber = (row: Row): boolean => textsOf(row).some((text) => /^[\d.,]+$/.test(text));

/** 0 for a row that is no header, 2 for one that names goods and their quantity, and 1 for one that may be. */
export function strengthOf(header: Header): number {
  const kinds = kindsIn(header);
  if (kinds.size < 2 || !header.meanings.some((meaning) => meaning?.isExact)) return 0;
  const namesGoods = kinds.has('description') || kinds.has('name') || kinds.has('code');
  if (namesGoods && kinds.has('quantity')) return 2;
  return (namesGoods || kinds.has('quantity')) && !header.rows.some(hasNumber) ? 1 : 0;
}

function headerAt(row: Row, below: Row | undefined): Header {
  const single = headerOf([row]);
  if (!below || below.number > row.number + 2 || hasNumber(below) || textsOf(row).length < 2) return single;
  const [lower, stacked] = [headerOf([below]), headerOf([row, below])];
  const continues = kindsIn(single).size > 0 && !kindsIn(single).has('quantity') && kindsIn(lower).has('quantity');
  const isMerged = row.cells.some((cell, column) => cell.text && cell === below.cells[column]);
  const isWholeBelow = !isMerged && strengthOf(lower) === 2 && kindsIn(lower).size >= kindsIn(stacked).size;
  return continues && !isWholeBelow ? stacked : single;
}

/** The first row that names goods and their quantity or, failing that, the one with the most known headings. */
export function findHeader(rows: Row[]): Header {
  let best = NO_HEADER;
  for (const [index, row] of rows.slice(0, ROWS_SEARCHED).entries()) {
    const header = headerAt(row, rows[index + 1]);
    const strength = strengthOf(header);
    if (strength === 2) return header;
    if (strength === 1 && kindsIn(header).size > kindsIn(best).size) best = header;
  }
  return best;
}
