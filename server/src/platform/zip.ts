import { buffer } from 'node:stream/consumers';

import { fromBufferPromise, openPromise, type Entry } from 'yauzl';

/** The bytes are no ZIP archive, or one that is cut short, encrypted or untrue about its sizes. */
export class DamagedArchive extends Error {}

export interface ZipPart {
  name: string;
  /** As the archive states it. A part that outgrows it is damaged. */
  size: number;
  unpack: () => Promise<Buffer>;
}

export interface Zip {
  partCount: number;
  parts: () => Promise<ZipPart[]>;
}

/** yauzl tells of bad bytes with a bare Error, and zlib with a code of its own. The disk's errors and ours are neither. */
function asDamage(error: NodeJS.ErrnoException): never {
  const isDamage = error.code ? error.code.startsWith('Z_') : error.constructor === Error;
  throw isDamage ? new DamagedArchive(error.message, { cause: error }) : error;
}

/** Lends `read` the archive in a file or in memory. No part is unpacked unless it asks. */
export async function readZip<Result>(source: string | Buffer, read: (zip: Zip) => Promise<Result>): Promise<Result> {
  const opening = typeof source === 'string' ? openPromise(source, { autoClose: false }) : fromBufferPromise(source);
  const zip = await opening.catch(asDamage);
  const partOf = (entry: Entry): ZipPart => ({
    name: entry.fileName,
    size: entry.uncompressedSize,
    unpack: () => zip.openReadStreamPromise(entry).then(buffer).catch(asDamage),
  });
  async function listParts(): Promise<ZipPart[]> {
    const parts = [];
    for await (const entry of zip.eachEntry()) parts.push(partOf(entry));
    return parts;
  }
  try {
    return await read({ partCount: zip.entryCount, parts: () => listParts().catch(asDamage) });
  } finally {
    zip.close();
  }
}
