import { posix } from 'node:path';

import { cleanText } from '@tender/models';

import { partReaderOf, type PartReader } from './archive';
import { damagedWorkbook, type Sheet } from './cells';
import { stylesIn } from './styles';
import { sheetIn } from './worksheet';
import { isOn, isStringText, unescaped, walkXml } from './xml';
import { DamagedArchive, readZip } from '../../platform/zip';

/** A workbook counts days from one of these. */
const DAY_ZERO = { usual: Date.UTC(1899, 11, 30), mac: Date.UTC(1904, 0, 1) };

function sharedStringsIn(xml: string): string[] {
  const strings: string[] = [];
  let content = '';
  walkXml(xml, {
    open: (tag) => tag === 'si' && (content = ''),
    text: (text, within) => isStringText(within) && (content += text),
    close: (tag) => tag === 'si' && strings.push(cleanText(unescaped(content))),
  });
  return strings;
}

async function visibleSheets(readPart: PartReader): Promise<Sheet[]> {
  const related: { id?: string; kind: string; path: string }[] = [];
  walkXml(await readPart('xl/_rels/workbook.xml.rels'), {
    open: (_tag, { Id, Type = '', Target = '' }) =>
      related.push({ id: Id, kind: posix.basename(Type), path: posix.resolve('/xl', Target).slice(1) }),
  });
  const readRelated = (kind: string): Promise<string> =>
    readPart(related.find((part) => part.kind === kind)?.path ?? `xl/${kind}.xml`);

  const visible: { name: string; path: string }[] = [];
  let dayZero = DAY_ZERO.usual;
  walkXml(await readPart('xl/workbook.xml'), {
    open(tag, { name = '', state = 'visible', date1904, ...others }) {
      if (isOn(date1904)) dayZero = DAY_ZERO.mac;
      const id = Object.entries(others).find(([key]) => key.endsWith(':id'))?.[1];
      const part = related.find((each) => each.id === id && each.kind === 'worksheet');
      if (tag === 'sheet' && state === 'visible' && part) visible.push({ name: unescaped(name), path: part.path });
    },
  });

  const strings = sharedStringsIn(await readRelated('sharedStrings'));
  const book = { strings, styles: stylesIn(await readRelated('styles')), dayZero };
  const sheets = [];
  for (const { name, path } of visible) {
    const xml = await readPart(path);
    if (!xml) throw damagedWorkbook();
    sheets.push(sheetIn(xml, name, book));
  }
  return sheets;
}

/** The visible sheets of an XLSX file. */
export function readSheets(bytes: Buffer): Promise<Sheet[]> {
  return readZip(bytes, async (zip) => visibleSheets(await partReaderOf(zip))).catch((error: unknown) => {
    throw error instanceof DamagedArchive ? damagedWorkbook() : error;
  });
}
