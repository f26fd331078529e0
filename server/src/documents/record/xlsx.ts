import { PassThrough } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import excel, { type CellValue, type Style, type Workbook } from 'exceljs';

import type { Cell, Section, Sheets } from './document';

const MAX_COLUMN_WIDTH = 70;

// The library knows a style by its identity, so cells that look alike share one.
const headingStyle: Partial<Style> = { font: { bold: true } };
const textStyle: Partial<Style> = { alignment: { wrapText: true, vertical: 'top' } };
const numberStyles = new Map<string, Partial<Style>>();

function styleOf(cell: Cell): Partial<Style> {
  if (typeof cell === 'string' || 'time' in cell) return textStyle;
  const [fewest, most] = cell.decimals;
  const decimals = Number.isInteger(cell.number) ? '0'.repeat(fewest) : '0'.repeat(fewest).padEnd(most, '#');
  const numFmt = decimals ? `#,##0.${decimals}` : '#,##0';
  const look = `${numFmt} ${cell.strong}`;
  if (!numberStyles.has(look))
    numberStyles.set(look, { numFmt, alignment: { vertical: 'top' }, ...(cell.strong && headingStyle) });
  return numberStyles.get(look)!;
}

function valueOf(cell: Cell, writeTime: Sheets['writeTime']): CellValue {
  // As rich text, a string is written into its cell. The workbook's table of shared strings would stay in memory.
  if (typeof cell === 'string') return cell ? { richText: [{ text: cell }] } : null;
  // A spreadsheet's dates have no zone, so a time is written out with its own.
  return 'time' in cell ? valueOf(writeTime(cell.time), writeTime) : cell.number;
}

function widthsOf(rows: Cell[][]): number[] {
  const widths: number[] = [];
  for (const row of rows) {
    row.forEach((cell, column) => {
      const length = typeof cell === 'string' ? cell.length : 'time' in cell ? 28 : cell.number.toFixed(2).length * 1.3;
      widths[column] = Math.min(MAX_COLUMN_WIDTH, Math.max(widths[column] ?? 0, length + 2));
    });
  }
  return widths;
}

async function addSheet(
  workbook: Workbook,
  { title, header, slices }: Section,
  writeTime: Sheets['writeTime'],
): Promise<void> {
  // Excel keeps the name History for itself.
  const sheet = workbook.addWorksheet(title === 'History' ? 'Tender history' : title, {
    views: header && [{ state: 'frozen', ySplit: 1 }],
  });
  function addRow(cells: Cell[], style?: Partial<Style>): void {
    const row = sheet.addRow([]);
    cells.forEach((cell, index) =>
      Object.assign(row.getCell(index + 1), { value: valueOf(cell, writeTime), style: style ?? styleOf(cell) }),
    );
    row.commit();
  }

  for await (const rows of slices) {
    // The widths are written before any row, so the first slice decides them.
    if (!sheet.columns) {
      sheet.columns = widthsOf([header ?? [], ...rows]).map((width) => ({ width }));
      if (header) addRow(header, headingStyle);
    }
    for (const cells of rows) addRow(cells);
  }
  sheet.commit();
}

/** One sheet for each section, the bids and the items first. Text is always a string cell, so `=1+1` is never a formula. */
export async function recordAsXlsx({ sections, writeTime }: Sheets): Promise<Buffer> {
  const stream = new PassThrough();
  const bytes = buffer(stream);
  const workbook = new excel.stream.xlsx.WorkbookWriter({ stream, useStyles: true });
  workbook.creator = workbook.lastModifiedBy = 'Tender Management';
  const lead = ({ title }: Section): number => ['Items', 'Bids'].indexOf(title);
  for (const section of sections.toSorted((a, b) => lead(b) - lead(a))) await addSheet(workbook, section, writeTime);
  await workbook.commit();
  return bytes;
}
