import { cleanText } from '@tender/models';
import readWorkbook, { InvalidInputError, InvalidSpreadsheetError } from 'read-excel-file/universal';

import { partReaderOf } from './archive';
import {
  cellAt,
  damagedWorkbook,
  EMPTY_CELL,
  letterOf,
  MAX_COLUMNS,
  NO_RESULT,
  textsOf,
  type Cell,
  type Row,
  type Sheet,
} from './cells';
import { sheetLooks, type CellLook, type SheetLook } from './looks';
import { DamagedArchive, readZip } from '../../platform/zip';

/** All that a spreadsheet shows of a number. */
const SHOWN_DIGITS = 15;

/** A code is often a number whose zeros come from its format: 00123, 01-200, 1.10. Nothing is rounded to fit. */
function shownNumber(value: number, format = ''): string {
  const plain = String(Number.isInteger(value) ? value : Number(value.toPrecision(SHOWN_DIGITS)));
  const mask = format.replace(/["\\]/g, '');
  const [, whole, decimals] = /^(0+)(\.0{1,9})?$/.exec(mask) ?? [];
  if (value < 0) return plain;
  if (whole) {
    const padded = value.toFixed(decimals ? decimals.length - 1 : 0).padStart(mask.length, '0');
    return Number(padded) === Number(plain) ? padded : plain;
  }
  const places = /^0[0 .-]*0$/.test(mask) ? mask.replace(/[^0]/g, '').length : 0;
  if (!Number.isInteger(value) || plain.length > places) return plain;
  const digits = [...plain.padStart(places, '0')];
  return mask.replace(/0/g, () => digits.shift()!);
}

function cellOf(value: unknown, { isBold, format, hasNoResult }: CellLook = {}): Cell {
  if (hasNoResult) return { text: NO_RESULT };
  if (typeof value === 'number') return { text: shownNumber(value, format), number: value, isBold };
  if (value instanceof Date) return { text: value.toJSON()?.slice(0, 10) ?? NO_RESULT };
  return typeof value === 'string' || typeof value === 'boolean'
    ? { text: cleanText(String(value)), isBold }
    : EMPTY_CELL;
}

/** A text that is merged down over several rows belongs to each. A number would be counted twice. */
function spreadMerges(rows: Row[], { merges }: SheetLook): void {
  const byNumber = new Map(rows.map((row) => [row.number, row]));
  const last = rows.at(-1)?.number ?? 0;
  for (const { from, to } of merges) {
    const cell = cellAt(byNumber.get(from.row), from.column);
    if (!cell.text || cell.number !== undefined) continue;
    for (let number = from.row + 1; number <= Math.min(to.row, last); number += 1)
      byNumber.get(number)?.cells.splice(from.column, 1, cell);
  }
}

function sheetOf(values: unknown[][], look: SheetLook): Sheet {
  const rows = values
    .map((cells, index) => ({
      number: index + 1,
      isHidden: look.hiddenRows.has(index + 1),
      cells: cells
        .slice(0, MAX_COLUMNS)
        .map((value, column) => cellOf(value, look.cells.get(`${letterOf(column)}${index + 1}`))),
    }))
    .filter((row) => textsOf(row).length > 0);
  spreadMerges(rows, look);
  return { name: look.name, rows };
}

function asDamage(error: unknown): never {
  const isDamage = [DamagedArchive, InvalidInputError, InvalidSpreadsheetError].some((kind) => error instanceof kind);
  throw isDamage ? damagedWorkbook() : error;
}

/** The visible sheets of an XLSX file. */
export async function readSheets(bytes: Buffer): Promise<Sheet[]> {
  const looks = await readZip(bytes, async (zip) => sheetLooks(await partReaderOf(zip))).catch(asDamage);
  const sheets = await readWorkbook(new Blob([bytes as BlobPart])).catch(asDamage);
  return looks.map((look) => sheetOf(sheets.find(({ sheet }) => sheet === look.name)?.data ?? [], look));
}
