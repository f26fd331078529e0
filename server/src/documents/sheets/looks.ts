// How a workbook looks to its author, which read-excel-file leaves out: what is hidden, merged, bold or padded with zeros.
import { posix } from 'node:path';

import { SaxesParser } from 'saxes';

import type { PartReader } from './archive';
import { columnOf, damagedWorkbook, requireWithinLimits } from './cells';

export interface CellLook {
  isBold?: boolean;
  format?: string;
  hasNoResult?: boolean;
}

export interface Address {
  row: number;
  column: number;
}

export interface SheetLook {
  name: string;
  hiddenRows: Set<number>;
  /** By address, such as B7. */
  cells: Map<string, CellLook>;
  merges: { from: Address; to: Address }[];
}

type Attributes = Record<string, string | undefined>;

function eachTag(xml: string, onTag: (name: string, attributes: Attributes) => void, onText?: () => void): void {
  const parser = new SaxesParser();
  parser.on('opentag', ({ name, attributes }) => onTag(name.slice(name.indexOf(':') + 1), attributes));
  parser.on('error', () => {
    throw damagedWorkbook();
  });
  if (onText) parser.on('text', onText);
  if (xml) parser.write(xml).close();
}

const isOn = (flag: string | undefined): boolean => flag === '1' || flag === 'true';

function addressOf(reference = ''): Address {
  const [, letters = '', digits = ''] = /([A-Z]+)(\d+)/.exec(reference) ?? [];
  return { row: Number(digits), column: columnOf(letters) };
}

function stylesIn(xml: string): CellLook[] {
  const formats = new Map<string | undefined, string | undefined>([['2', '0.00']]);
  const boldFonts: boolean[] = [];
  const styles: CellLook[] = [];
  let list = '';
  eachTag(xml, (name, { numFmtId, formatCode, fontId, val = '1' }) => {
    if (['numFmts', 'fonts', 'cellStyleXfs', 'cellXfs', 'dxfs'].includes(name)) list = name;
    else if (list === 'numFmts') formats.set(numFmtId, formatCode);
    else if (list === 'fonts' && name === 'font') boldFonts.push(false);
    else if (list === 'fonts' && name === 'b') boldFonts[boldFonts.length - 1] = isOn(val);
    else if (list === 'cellXfs' && name === 'xf')
      styles.push({ isBold: boldFonts[Number(fontId)], format: formats.get(numFmtId) });
  });
  return styles;
}

function sheetLookIn(xml: string, name: string, styles: CellLook[]): SheetLook {
  const look: SheetLook = { name, hiddenRows: new Set(), cells: new Map(), merges: [] };
  let [tag, cell]: [string, Attributes] = ['', {}];
  function note(hasNoResult: boolean): void {
    const { row, column } = addressOf(cell.r);
    requireWithinLimits(row, column + 1, name);
    look.cells.set(cell.r ?? '', { ...styles[Number(cell.s ?? 0)], hasNoResult });
  }

  eachTag(
    xml,
    (opened, attributes) => {
      tag = opened;
      if (tag === 'c') cell = attributes;
      else if (tag === 'f') note(true);
      else if (tag === 'v' && cell.t === 'str') note(false);
      else if (tag === 'row' && isOn(attributes.hidden)) look.hiddenRows.add(Number(attributes.r));
      else if (tag === 'mergeCell') {
        const [from, to] = (attributes.ref ?? '').split(':');
        look.merges.push({ from: addressOf(from), to: addressOf(to) });
      }
    },
    () => (tag === 'v' || tag === 't') && note(cell.t === 'e'),
  );
  return look;
}

/** Of the visible sheets, in order. Refuses one that is past the limits, before any value is read. */
export async function sheetLooks(readPart: PartReader): Promise<SheetLook[]> {
  const paths = new Map<string | undefined, string>();
  eachTag(await readPart('xl/_rels/workbook.xml.rels'), (_, { Id, Type = '', Target = '' }) => {
    if (Type.endsWith('/worksheet')) paths.set(Id, posix.resolve('/xl', Target).slice(1));
  });
  const visible: { name: string; path: string }[] = [];
  eachTag(await readPart('xl/workbook.xml'), (tag, { name = '', state = 'visible', ...others }) => {
    const path = paths.get(Object.entries(others).find(([key]) => key.endsWith(':id'))?.[1]);
    if (tag === 'sheet' && state === 'visible' && path) visible.push({ name, path });
  });

  const styles = stylesIn(await readPart('xl/styles.xml'));
  const looks = [];
  for (const { name, path } of visible) looks.push(sheetLookIn(await readPart(path), name, styles));
  return looks;
}
