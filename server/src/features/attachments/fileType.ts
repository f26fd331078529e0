import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';

import { fileRefusals, fileTypes } from '@tender/models';
import { fileTypeFromFile } from 'file-type';

import { Refusal } from '../../platform/refusal';
import { DamagedArchive, readZip, type Zip } from '../../platform/zip';

type Extension = keyof typeof fileTypes;

/** Readers look this far into a file for a PDF's header, as mail and web programs put things before it. */
const HEAD_BYTES = 1024;
const PDF_HEADER = /(^(\ufeff)?|[\r\n])[\0\s]*%PDF-\d/;

// Both are far beyond any real document, and bound the work that a crafted archive can cause.
const MAX_PARTS = 20_000;
const MAX_PART_LIST_BYTES = 2 * 1024 * 1024;

/** Templates and documents with macros name their main part otherwise. */
const mainParts = { docx: 'wordprocessingml.document.main+xml', xlsx: 'spreadsheetml.sheet.main+xml' } as const;

/** An Office file lists the types of its parts in one small part, which may lie anywhere. No other is unpacked. */
async function partListIn(zip: Zip): Promise<string> {
  if (zip.partCount > MAX_PARTS) return '';
  const part = (await zip.parts()).find(({ name }) => name.toLowerCase() === '[content_types].xml');
  if (!part || part.size > MAX_PART_LIST_BYTES) return '';
  const list = await part.unpack();
  return list.toString(list[0] === 0xff ? 'utf16le' : 'utf8');
}

async function officeTypeOf(path: string): Promise<string | undefined> {
  const list = await readZip(path, partListIn).catch((error: unknown) => {
    if (error instanceof DamagedArchive) return '';
    throw error;
  });
  return Object.entries(mainParts).find(([, mainPart]) => list.includes(mainPart))?.[0];
}

async function contentTypeOf(path: string): Promise<string | undefined> {
  const head = await buffer(createReadStream(path, { end: HEAD_BYTES - 1 }));
  if (head.toString().startsWith('PK')) return officeTypeOf(path);
  const type = await fileTypeFromFile(path);
  return type?.ext ?? (PDF_HEADER.test(head.toString()) ? 'pdf' : undefined);
}

/** The extension that a file's content deserves. Refuses any type that is not allowed. */
export async function trueExtension(path: string, givenName: string): Promise<Extension> {
  const type = await contentTypeOf(path);
  if (type && type in fileTypes) return type as Extension;
  // Office wraps a document that has a password in the container of its old formats.
  const isLocked = type === 'cfb' && /\.(docx|xlsx)$/i.test(givenName);
  throw new Refusal(415, 'wrong_file_type', isLocked ? fileRefusals.password : fileRefusals.type);
}
