import { once } from 'node:events';
import { readdirSync, utimesSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';

import { HOUR } from '@tender/models';
import { expect, onTestFinished, test } from 'vitest';

import { createBidStream } from '../support/bidStream';
import { pdf } from '../support/files';
import { launchServer } from '../support/launch';

test('kill -9 during bids and uploads, 30 times, loses nothing and leaves nothing', { timeout: 400_000 }, async () => {
  const server = await launchServer();
  onTestFinished(server.dispose);
  const stream = await createBidStream(server);
  await stream.run(async () => {
    for (let kill = 0; kill < 30; kill++) {
      await stream.flows(2 + (kill % 5));
      await server.stop('SIGKILL');
      await server.start();
    }
  });
  const attached = await stream.expectWhole();

  const listed = (folder) => readdirSync(join(server.dataDir, folder));
  for (const name of listed('staging')) utimesSync(join(server.dataDir, 'staging', name), 0, 0);
  await server.advance(HOUR);
  await expect.poll(() => [listed('files').length, listed('staging')]).toEqual([attached, []]);
});

test('SIGTERM finishes an upload in flight, ends the polls, and exits cleanly', async () => {
  const server = await launchServer();
  onTestFinished(server.dispose);
  const buyer = await server.buyer();
  const draft = await server.draft(buyer);
  const polling = buyer.get('/notifications/poll?after=0');
  const upload = request(`${server.url}/attachments`, {
    method: 'POST',
    headers: { authorization: `Bearer ${buyer.token}`, 'content-type': 'multipart/form-data; boundary=b' },
  });
  const part = (name) => `--b\r\nContent-Disposition: form-data; name="${name}"`;
  upload.write(
    `${part('ownerType')}\r\n\r\ntender\r\n${part('ownerId')}\r\n\r\n${draft.id}\r\n${part('file')}; filename="a.pdf"\r\n\r\n${pdf('', 1000)}`,
  );
  await expect.poll(() => readdirSync(join(server.dataDir, 'staging'))).toHaveLength(1);

  const exit = server.stop('SIGTERM');
  await polling;
  upload.end('\r\n--b--\r\n');
  const [response] = await once(upload, 'response');
  expect([response.resume().statusCode, await exit]).toEqual([200, 0]);
  await server.start();
  expect((await buyer.get(`/tenders/${draft.id}`)).attachments).toMatchObject([{ sizeBytes: 1000 }]);
});
