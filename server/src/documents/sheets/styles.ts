// How a workbook shows its numbers.
import { DAY } from '@tender/models';

import { NO_RESULT, type Cell } from './cells';
import { isOn, walkXml } from './xml';

export interface CellStyle {
  isBold?: boolean;
  format?: string;
}

/** The formats that a workbook need not spell out, as far as they matter here: two decimals, dates and times. */
const builtInFormats: [string, string][] = [
  ['2', '0.00'],
  ...[14, 15, 16, 17, 18, 19, 20, 21, 22, 45, 46, 47].map((id): [string, string] => [String(id), 'yyyy-mm-dd']),
];

/** By the number that a cell names. */
export function stylesIn(xml: string): CellStyle[] {
  const formats = new Map<string | undefined, string | undefined>(builtInFormats);
  const boldFonts: boolean[] = [];
  const styles: CellStyle[] = [];
  let list = '';
  walkXml(xml, {
    open(name, { numFmtId, formatCode, fontId, val = '1' }) {
      if (['numFmts', 'fonts', 'cellStyleXfs', 'cellXfs', 'dxfs'].includes(name)) list = name;
      else if (list === 'numFmts') formats.set(numFmtId, formatCode);
      else if (list === 'fonts' && name === 'font') boldFonts.push(false);
      else if (list === 'fonts' && name === 'b') boldFonts[boldFonts.length - 1] = isOn(val);
      else if (list === 'cellXfs' && name === 'xf')
        styles.push({ isBold: boldFonts[Number(fontId)], format: formats.get(numFmtId) });
    },
  });
  return styles;
}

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

/** Without its quoted words, a date's format has letters for days or hours, and no place for a digit. */
function isDateFormat(format: string): boolean {
  const bare = format.replace(/"[^"]*"|\[[^\]]*\]|[\\_*]./g, '');
  return /[dmyhs]/i.test(bare) && !/[#?]|(?<!s\.0*)0|general/i.test(bare);
}

/** `dayZero` is the time from which the workbook counts its days. */
export function numberCell(value: number, { isBold, format = '' }: CellStyle, dayZero: number): Cell {
  if (!Number.isFinite(value)) return { text: NO_RESULT };
  if (!isDateFormat(format)) return { text: shownNumber(value, format), number: value, isBold };
  return { text: new Date(dayZero + value * DAY).toJSON()?.slice(0, 10) ?? NO_RESULT };
}
