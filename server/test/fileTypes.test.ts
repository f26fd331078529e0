import { randomBytes } from 'node:crypto';

import { fileTypes } from '@tender/models';
import { Zip, ZipDeflate } from 'fflate';
import { expect, test } from 'vitest';

import { MB, pdf } from './support/files';
import { sharedWorld } from './support/world';

const world = sharedWorld();

async function upload(name, content) {
  const buyer = await world.buyer();
  return buyer.tryUpload('tender', (await world.draft(buyer)).id, name, content);
}

/** Streamed, as LibreOffice writes: a part's size is not known where the part begins. */
function archive(parts) {
  const chunks = [];
  const zip = new Zip((_error, chunk) => chunks.push(chunk));
  for (const [name, content] of Object.entries(parts)) {
    const part = new ZipDeflate(name, { level: 1 });
    zip.add(part);
    part.push(Buffer.from(content), true);
  }
  zip.end();
  return Buffer.concat(chunks);
}

const partList = (type, padding = 0) => ({
  '[Content_Types].xml': `<Types><Override ContentType="${type}.main+xml"/>${' '.repeat(padding)}</Types>`,
});

test.each(['docx', 'xlsx'])('a %s file that lists its parts after a large photo is taken', async (extension) => {
  const file = archive({ 'media/photo.jpg': randomBytes(2 * MB), ...partList(fileTypes[extension]) });
  expect((await upload('offer', file)).body).toMatchObject({
    fileName: `offer.${extension}`,
    mimeType: fileTypes[extension],
  });
});

test.each(['\n', '\ufeff', 'Content-Type: application/pdf\r\n\r\n'])('a PDF behind %j is taken', async (lead) => {
  const file = Buffer.concat([Buffer.from(lead), pdf()]);
  expect((await upload('offer.pdf', file)).body).toMatchObject({ mimeType: fileTypes.pdf, sizeBytes: file.length });
});

test.each([
  ['a document with macros', archive(partList('application/vnd.ms-word.document.macroEnabled'))],
  ['a plain archive of a PDF', archive({ 'offer.pdf': pdf() })],
  ['a document that was cut short', archive(partList(fileTypes.docx)).subarray(0, -30)],
  ['a part list that unpacks to megabytes', archive(partList(fileTypes.docx, 3 * MB))],
  ['a text that speaks of PDF', Buffer.from('It starts with %PDF-1.4')],
  ['an empty file', Buffer.alloc(0)],
])('%s is refused, whatever its name', async (_what, file) => {
  expect(await upload('offer.docx', file)).toMatchObject({
    status: 415,
    body: { message: 'Only PDF, DOCX, XLSX, JPG and PNG files are allowed.' },
  });
});

test('an Office file with a password is refused with that as the likely cause', async () => {
  const locked = Buffer.concat([Buffer.from('d0cf11e0a1b11ae1', 'hex'), Buffer.alloc(4096)]);
  for (const name of ['offer.docx', 'PRICES.XLSX'])
    expect((await upload(name, locked)).body.message).toMatch(/probably has a password.*Only PDF, DOCX/);
  expect((await upload('offer.doc', locked)).body.message).not.toContain('password');
});
