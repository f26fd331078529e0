import type { ColumnChoice } from '@tender/models';

import { chosenParts, columnsOf, findParts, type ListColumn, type Parts } from './columns';
import { findHeader, headerOf, NO_HEADER, type Header } from './header';
import { looksLikeQuantity } from './quantities';
import { meaningOf } from './words';
import { cellAt, textsOf, type Row } from '../sheets/cells';

/** Where a list lies on its sheet. */
export interface Layout {
  header: Header;
  above: Row[];
  body: Row[];
  columns: ListColumn[];
  parts: Parts;
  /** What the buyer should check, since no heading says it. */
  doubt?: 'quantity' | 'header';
}

/** If so, the first section's heading stands above the header. */
function hasHeaderPerSection({ rows: [header] }: Header, before: Row[], after: Row[]): boolean {
  const standsAlone = (row: Row | undefined): boolean => row !== undefined && textsOf(row).length === 1;
  const headings = header && textsOf(header).join();
  return (
    standsAlone(before.at(-1)) &&
    after.some((row, index) => standsAlone(after[index - 1]) && textsOf(row).join() === headings)
  );
}

function layoutUnder(header: Header, rows: Row[]): Layout {
  const [first, last] = [header.rows[0]?.number ?? 0, header.rows.at(-1)?.number ?? 0];
  const [before, after] = [rows.filter(({ number }) => number < first), rows.filter(({ number }) => number > last)];
  const above = hasHeaderPerSection(header, before, after) ? before.slice(0, -1) : before;
  const body = [...before.slice(above.length), ...after];
  const columns = columnsOf(header, after);
  const { parts, isGuess } = findParts(columns);

  return { header, above, body, columns, parts, doubt: isGuess ? 'quantity' : undefined };
}

/** A header in words that are not known: the row before the first quantity, with words where the quantities are. */
function unknownHeader({ body, parts }: Layout): Header {
  const [first] = body;
  if (first && textsOf(first).length === 1 && meaningOf(textsOf(first).join())?.isExact && parts.quantity === undefined)
    return headerOf([first]);
  const firstItem = body.findIndex((row) => looksLikeQuantity(cellAt(row, parts.quantity)));
  const row = body.slice(0, Math.max(0, firstItem)).findLast((candidate) => textsOf(candidate).length > 1);
  return row && /^\D+$/.test(cellAt(row, parts.quantity).text) ? headerOf([row]) : NO_HEADER;
}

function foundLayout(rows: Row[]): Layout {
  const layout = layoutUnder(findHeader(rows), rows);
  const header = layout.header === NO_HEADER ? unknownHeader(layout) : NO_HEADER;
  if (header === NO_HEADER) return layout;
  const headed = layoutUnder(header, rows);
  return header.meanings.some(Boolean) ? headed : { ...headed, doubt: 'header' };
}

export function layoutOf(rows: Row[], choice?: ColumnChoice): Layout {
  const layout = foundLayout(rows);
  return choice ? { ...layout, parts: chosenParts(choice), doubt: undefined } : layout;
}
