import { buffer } from 'node:stream/consumers';

import { fromBufferPromise } from 'yauzl';

import { UnreadableFile } from './cells';

const MAX_UNPACKED_MEGABYTES = 50;
const MAX_PARTS = 5000;

/** Unpacks a part, by its path. One that the archive lacks is empty. */
export type PartReader = (path: string) => Promise<string>;

/** Opens a workbook's archive, once its stated sizes have shown that it is safe to unpack. */
export async function openArchive(bytes: Buffer): Promise<PartReader> {
  const zip = await fromBufferPromise(bytes);
  const tooLarge = new UnreadableFile(
    `This workbook unpacks to more than ${MAX_UNPACKED_MEGABYTES} MB or ${MAX_PARTS} parts, which is the limit. Copy the list alone into a new file.`,
  );
  if (zip.entryCount > MAX_PARTS) throw tooLarge;
  const entries = [];
  for await (const entry of zip.eachEntry()) entries.push(entry);
  // Pictures are never unpacked.
  const parts = entries.filter(({ fileName }) => /\.(xml|rels)$/.test(fileName));
  if (parts.reduce((sum, part) => sum + part.uncompressedSize, 0) > MAX_UNPACKED_MEGABYTES * 1024 * 1024)
    throw tooLarge;

  const byPath = new Map(parts.map((part) => [part.fileName, part]));
  if (!byPath.has('xl/workbook.xml')) {
    const what = byPath.has('content.xml') ? 'an OpenDocument file (ODS)' : 'not an XLSX, CSV or TSV file';
    throw new UnreadableFile(`This is ${what}. Open it in a spreadsheet and save it as XLSX.`);
  }
  return async (path) => {
    const part = byPath.get(path);
    // The stream ends with an error once a part outgrows its stated size.
    return part ? (await buffer(await zip.openReadStreamPromise(part))).toString() : '';
  };
}
