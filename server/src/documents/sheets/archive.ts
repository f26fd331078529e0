import { UnreadableFile } from './cells';
import type { Zip } from '../../platform/zip';

const MAX_UNPACKED_MEGABYTES = 50;
const MAX_PARTS = 5000;

/** Unpacks a part, by its path. One that the archive lacks is empty. */
export type PartReader = (path: string) => Promise<string>;

/** Opens a workbook's parts, once their stated sizes have shown that they are safe to unpack. */
export async function partReaderOf(zip: Zip): Promise<PartReader> {
  const tooLarge = new UnreadableFile(
    `This workbook unpacks to more than ${MAX_UNPACKED_MEGABYTES} MB or ${MAX_PARTS} parts, which is the limit. Copy the list alone into a new file.`,
  );
  if (zip.partCount > MAX_PARTS) throw tooLarge;
  // Pictures are never unpacked.
  const parts = (await zip.parts()).filter(({ name }) => /\.(xml|rels)$/.test(name));
  if (parts.reduce((sum, { size }) => sum + size, 0) > MAX_UNPACKED_MEGABYTES * 1024 * 1024) throw tooLarge;

  const byPath = new Map(parts.map((part) => [part.name, part]));
  if (!byPath.has('xl/workbook.xml')) {
    const what = byPath.has('content.xml') ? 'an OpenDocument file (ODS)' : 'not an XLSX, CSV or TSV file';
    throw new UnreadableFile(`This is ${what}. Open it in a spreadsheet and save it as XLSX.`);
  }
  return async (path) => (await byPath.get(path)?.unpack())?.toString() ?? '';
}
