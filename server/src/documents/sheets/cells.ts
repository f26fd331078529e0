import { MAX_SHEET_ROWS } from '@tender/models';

export interface Cell {
  /** Cleaned, and empty for an empty cell. */
  text: string;
  /** Only where a workbook holds a true number. */
  number?: number;
  isBold?: boolean;
}

export interface Row {
  /** From 1, as a spreadsheet counts. */
  number: number;
  cells: Cell[];
  isHidden?: boolean;
}

export interface Sheet {
  /** Null for a CSV or TSV file. */
  name: string | null;
  /** Only those that hold something. */
  rows: Row[];
}

/** Its message tells the sender what to do about the file. */
export class UnreadableFile extends Error {}

export const damagedWorkbook = (): UnreadableFile =>
  new UnreadableFile('This workbook is damaged or incomplete. Open it, save it again as XLSX, and send that.');

export const MAX_COLUMNS = 256;
/** Stands for any error, such as #REF!, and for a formula that was never worked out. */
export const NO_RESULT = '#VALUE!';
export const EMPTY_CELL: Cell = { text: '' };

export function requireWithinLimits(row: number, column: number, sheet: Sheet['name']): void {
  const what = sheet === null ? 'This file' : `The sheet “${sheet}”`;
  const tooMany = (limit: string): Error =>
    new UnreadableFile(`${what} has more than ${limit}, which is the limit. Copy the list alone into a new file.`);
  if (row > MAX_SHEET_ROWS) throw tooMany(`${MAX_SHEET_ROWS.toLocaleString('en')} rows`);
  if (column > MAX_COLUMNS) throw tooMany(`${MAX_COLUMNS} columns`);
}

/** `column` counts from 0, and is undefined for one that the sheet lacks. */
export const cellAt = (row: Row | undefined, column: number | undefined): Cell =>
  row?.cells[column ?? -1] ?? EMPTY_CELL;

export const textsOf = ({ cells }: Row): string[] => cells.map(({ text }) => text).filter(Boolean);

export const letterOf = (column: number): string =>
  (column < 26 ? '' : letterOf(Math.floor(column / 26) - 1)) + String.fromCharCode(65 + (column % 26));

export const columnOf = (letters: string): number =>
  [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0) - 1;
