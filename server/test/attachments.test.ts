import { existsSync, utimesSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';

import { HOUR, MAX_FILE_BYTES } from '@tender/models';
import { parse } from 'content-disposition';
import { beforeEach, expect, test } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';

import { pdf } from './support/files';
import { refusal, sharedWorld } from './support/world';

const world = sharedWorld();
const jpeg = Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0, 16, ...Buffer.from('JFIF'), ...Array(64).fill(0)]);
let buyer;
let draft;
let storedBefore;

beforeEach(async () => {
  buyer = await world.buyer();
  draft = await world.draft(buyer);
  storedBefore = world.storedFiles();
});

test.for([
  ['报价 Müller #2 (50%).pdf', pdf(), 'application/pdf'],
  ['SCAN.PDF', pdf(), 'application/pdf'],
  ['photo.jpeg', jpeg, 'image/jpeg'],
  ['prices.xlsx', await writeXlsxFile([['Tube', 40]]).toBuffer(), expect.stringContaining('spreadsheetml')],
])('%s comes back with the same name and bytes', async ([name, bytes, mimeType]) => {
  const file = await buyer.upload('tender', draft.id, name, bytes);
  expect(file).toMatchObject({ fileName: name, sizeBytes: bytes.length, mimeType });
  const download = await buyer.call('GET', `/attachments/${file.id}`);
  expect(download.bytes.equals(bytes)).toBe(true);
  expect(parse(download.headers.get('content-disposition'))).toMatchObject({
    type: 'attachment',
    parameters: { filename: name },
  });
});

test('the content decides the type, whatever the name claims', async () => {
  for (const bytes of ['<script>alert(1)</script>', 'GIF89a......', 'PK\x03\x04 broken', '']) {
    const answer = await buyer.tryUpload('tender', draft.id, 'offer.pdf', Buffer.from(bytes));
    expect(answer).toMatchObject({
      status: 415,
      body: { message: expect.stringContaining('PDF, DOCX, XLSX, JPG and PNG') },
    });
  }
  expect(world.storedFiles()).toEqual(storedBefore);
  expect((await buyer.upload('tender', draft.id, 'run.bat', pdf())).fileName).toBe('run.bat.pdf');
});

test('20 MB is taken, and one byte more leaves nothing behind', async () => {
  expect(await buyer.tryUpload('tender', draft.id, 'big.pdf', pdf('', MAX_FILE_BYTES + 1))).toMatchObject(
    refusal(413, 'file_too_large'),
  );
  expect(world.storedFiles()).toEqual(storedBefore);
  expect((await buyer.upload('tender', draft.id, 'big.pdf', pdf('', MAX_FILE_BYTES))).sizeBytes).toBe(MAX_FILE_BYTES);
});

test('a retried upload attaches one file', async () => {
  const send = (text) => buyer.tryUpload('tender', draft.id, 'a.pdf', pdf(text), { 'idempotency-key': 'k' });
  expect((await send('one')).body.id).toBe((await send('one')).body.id);
  expect(await send('other')).toMatchObject(refusal(409, 'key_reused'));
  expect(world.storedFiles()).toHaveLength(storedBefore.length + 1);
});

test("a bid's files are sealed with it, and a tender's are locked with it", async () => {
  const [supplier, rival] = await world.suppliers(2);
  const drawing = await buyer.upload('tender', draft.id, 'drawing.pdf', pdf());
  await buyer.post(`/tenders/${draft.id}/publish`);
  const bid = await world.bid(supplier, draft);
  const file = await supplier.upload('bid', bid.id, 'offer.pdf', pdf());
  const readers = () =>
    Promise.all(
      [supplier, buyer, rival].map(async (reader) => (await reader.call('GET', `/attachments/${file.id}`)).status),
    );

  expect(await readers()).toEqual([200, 404, 404]);
  expect(await rival.tryUpload('bid', bid.id, 'a.pdf', pdf())).toMatchObject(refusal(404));
  expect(await supplier.call('DELETE', `/attachments/${drawing.id}`)).toMatchObject(refusal(403));
  expect(await buyer.call('DELETE', `/attachments/${drawing.id}`)).toMatchObject(refusal(409, 'terms_locked'));
  expect(await buyer.tryUpload('tender', draft.id, 'a.pdf', pdf())).toMatchObject(refusal(409, 'terms_locked'));
  await world.passDeadline(draft);
  expect(await readers()).toEqual([200, 200, 404]);
  expect((await buyer.get(`/tenders/${draft.id}/bids`)).items[0].documentCount).toBe(1);
});

test("removing a duplicate's file leaves the original's", async () => {
  const original = await buyer.upload('tender', draft.id, 'drawing.pdf', pdf('drawing'));
  const copy = await buyer.post(`/tenders/${draft.id}/duplicate`);
  expect(copy).toMatchObject({
    title: draft.title,
    status: 'draft',
    deadline: null,
    duplicatedFrom: draft.id,
    attachments: [{ fileName: 'drawing.pdf' }],
  });
  expect((await buyer.call('GET', `/attachments/${copy.attachments[0].id}`)).bytes).toEqual(pdf('drawing'));

  await buyer.delete(`/attachments/${copy.attachments[0].id}`);
  expect((await buyer.call('GET', `/attachments/${original.id}`)).bytes).toEqual(pdf('drawing'));
  expect(world.storedFiles()).toHaveLength(storedBefore.length + 1);
});

test('a client that vanishes mid-upload leaves nothing behind', async () => {
  const upload = request(`${world.url}/attachments`, {
    method: 'POST',
    headers: { authorization: `Bearer ${buyer.token}`, 'content-type': 'multipart/form-data; boundary=b' },
  }).on('error', () => undefined);
  upload.write('--b\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n');
  upload.write(pdf('', 100_000));
  await expect.poll(world.storedFiles).toHaveLength(storedBefore.length + 1);
  upload.destroy();
  await expect.poll(world.storedFiles).toEqual(storedBefore);
});

test('the sweep removes what a crash left, and nothing else', async () => {
  const kept = await buyer.upload('tender', draft.id, 'kept.pdf', pdf());
  const [orphan, abandoned, arriving] = ['files/orphan', 'staging/abandoned', 'staging/arriving'].map((path) =>
    join(world.dataDir, path),
  );
  for (const path of [orphan, abandoned, arriving]) writeFileSync(path, 'bytes');
  utimesSync(abandoned, 0, 0);
  await world.context.db
    .insertInto('looseFiles')
    .values({ storageKey: 'orphan', removeAt: world.now() + HOUR })
    .execute();
  world.advance(HOUR);
  await world.sweep();
  expect([orphan, abandoned, arriving].map(existsSync)).toEqual([false, false, true]);
  expect((await buyer.call('GET', `/attachments/${kept.id}`)).status).toBe(200);
});
