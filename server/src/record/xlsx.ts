import writeXlsxFile, { type Cell as SheetCell } from 'write-excel-file/node';

import type { Cell, RecordDocument, Section } from './document';

const MAX_COLUMN_WIDTH = 70;

const heading = (value: string): SheetCell => ({ value, type: String, fontWeight: 'bold' });

/** One sheet for each section, the bids first. Text is always a string cell, so `=1+1` is never a formula. */
export function recordAsXlsx({ sections, writeTime }: RecordDocument): Promise<Buffer> {
  const sheetCell = (cell: Cell): SheetCell => {
    if (typeof cell === 'string') return { value: cell, type: String, wrap: true, alignVertical: 'top' };
    // A spreadsheet's dates have no zone, so a time is written out with its own.
    if ('time' in cell) return sheetCell(writeTime(cell.time));
    const [fewest, most] = cell.decimals;
    const decimals = Number.isInteger(cell.number) ? '0'.repeat(fewest) : '0'.repeat(fewest).padEnd(most, '#');
    return { value: cell.number, type: Number, format: decimals ? `#,##0.${decimals}` : '#,##0', alignVertical: 'top' };
  };

  const sheetOf = ({ title, header, rows }: Section) => {
    const data = [...(header ? [header.map(heading)] : []), ...rows.map((row) => row.map(sheetCell))];
    const widths: number[] = [];
    for (const row of [header ?? [], ...rows]) {
      row.forEach((cell, column) => {
        const length =
          typeof cell === 'string' ? cell.length : 'time' in cell ? 28 : cell.number.toFixed(2).length * 1.3;
        widths[column] = Math.min(MAX_COLUMN_WIDTH, Math.max(widths[column] ?? 0, length + 2));
      });
    }
    return { sheet: title, data, columns: widths.map((width) => ({ width })), stickyRowsCount: header ? 1 : undefined };
  };

  const bidsFirst = sections.toSorted((a, b) => Number(b.title === 'Bids') - Number(a.title === 'Bids'));
  return writeXlsxFile(bidsFirst.map(sheetOf)).toBuffer();
}
