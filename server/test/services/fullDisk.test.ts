import { rmSync, writeFileSync } from 'node:fs';

import { expect, onTestFinished, test } from 'vitest';

import { createBidStream } from '../support/bidStream';
import { MB, pdf } from '../support/files';
import { launchServer } from '../support/launch';

/** Gives the server a small disk that only it sees, and that goes when it does. */
const onSmallDisk = [
  'unshare',
  '--map-root-user',
  '--mount',
  'sh',
  '-c',
  'mount -t tmpfs -o size=64m tmpfs "$DATA_DIR" && exec "$@"',
  'sh',
];

test('a full disk gives a clear error, leaves reading possible, and heals once there is room', async () => {
  const server = await launchServer({}, { wrapper: onSmallDisk });
  onTestFinished(server.dispose);
  const ballast = `/proc/${server.process.pid}/root${server.dataDir}/ballast`;
  const buyer = await server.buyer();
  const draft = await server.draft(buyer);
  const stream = await createBidStream(server);
  await stream.run(() => stream.flows());

  expect(() => writeFileSync(ballast, Buffer.alloc(64 * MB))).toThrow('ENOSPC');
  const upload = await buyer.tryUpload('tender', draft.id, 'big.pdf', pdf('', 15 * MB));
  await stream.run(() => expect.poll(() => stream.refusals.length).toBeGreaterThan(20));
  for (const { status, body } of [upload, ...stream.refusals])
    expect([status, body.code]).toEqual([507, 'storage_full']);
  await stream.expectWhole();

  rmSync(ballast);
  await stream.run(() => stream.flows(4));
  await stream.expectWhole();
  expect((await buyer.get(`/tenders/${draft.id}`)).attachments).toEqual([]);
});
