import { once } from 'node:events';
import { readdirSync, utimesSync } from 'node:fs';
import { join } from 'node:path';

import { HOUR } from '@tender/models';
import { expect, onTestFinished, test } from 'vitest';

import { createBidStream } from '../support/bidStream';
import { pdf } from '../support/files';
import { launchServer } from '../support/launch';
import { finishUpload, startUpload } from '../support/slowUpload';

/** .ci/run asks for more. */
const KILLS = Number(process.env.KILLS ?? 5);

test('kill -9 during bids and uploads loses nothing and leaves nothing', { timeout: 400_000 }, async () => {
  const server = await launchServer();
  onTestFinished(server.dispose);
  const stream = await createBidStream(server);
  await stream.run(async () => {
    for (let kill = 0; kill < KILLS; kill++) {
      await stream.flows(2 + (kill % 5));
      await server.stop('SIGKILL');
      await server.start();
    }
  });
  const attached = await stream.expectWhole();

  const listed = (folder) => readdirSync(join(server.dataDir, folder));
  for (const name of listed('staging')) utimesSync(join(server.dataDir, 'staging', name), 0, 0);
  await server.advance(HOUR);
  // A start sweeps at once.
  await server.stop();
  await server.start();
  await expect.poll(() => [listed('files').length, listed('staging')]).toEqual([attached, []]);
});

async function uploadInFlight(settings?) {
  const server = await launchServer(settings);
  onTestFinished(server.dispose);
  const buyer = await server.buyer();
  const draft = await server.draft(buyer);
  const polling = buyer.get('/notifications/poll?after=0');
  const upload = startUpload(buyer, draft);
  upload.write(pdf('', 1000));
  await expect.poll(() => readdirSync(join(server.dataDir, 'staging'))).toHaveLength(1);
  return { server, buyer, draft, polling, upload };
}

test('SIGTERM finishes an upload in flight, ends the polls, and exits cleanly', async () => {
  const { server, buyer, draft, polling, upload } = await uploadInFlight();
  const exit = server.stop('SIGTERM');
  await polling;
  expect([await finishUpload(upload), await exit]).toEqual([200, 0]);
  await server.start();
  expect((await buyer.get(`/tenders/${draft.id}`)).attachments).toMatchObject([{ sizeBytes: 1000 }]);
});

test('SIGTERM does not wait for ever for an upload that drags on', async () => {
  const hurryOnceStopping = `process.on('SIGTERM', () => {
    const wait = setTimeout;
    globalThis.setTimeout = (then, pause, ...rest) => wait(then, pause / 20, ...rest);
  })`;
  const { server, upload } = await uploadInFlight({
    NODE_OPTIONS: `--import=data:text/javascript,${encodeURIComponent(hurryOnceStopping)}`,
  });
  const cut = once(upload, 'error');
  const trickle = setInterval(() => upload.write(' '), 100);
  onTestFinished(() => clearInterval(trickle));
  expect(await server.stop('SIGTERM')).toBe(0);
  await cut;
});
