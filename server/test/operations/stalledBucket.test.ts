import { once } from 'node:events';
import { rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { openS3Store } from '../../src/platform/storage/s3';
import { MB, pdf, scratchDir } from '../support/files';

/** A store whose bucket exists, and which leaves every other request to `handle`. */
async function storeThat(handle, timeout?) {
  const bucket = createServer((request, response) =>
    request.method === 'HEAD' ? response.end() : handle(request, response),
  ).listen(0, '127.0.0.1');
  await once(bucket, 'listening');
  const path = join(scratchDir(), 'file');
  writeFileSync(path, pdf('', 12 * MB));
  onTestFinished(() => {
    bucket.close().closeAllConnections();
    rmSync(join(path, '..'), { recursive: true });
  });
  const url = new URL(`http://127.0.0.1:${bucket.address().port}/tenders`);
  return { path, store: await openS3Store({ url, accessKey: 'a', secretKey: 'b', region: 'us-east-1' }, timeout) };
}

test('every call to a silent bucket times out', async () => {
  const { store, path } = await storeThat(() => undefined, 2000);
  const calls = await Promise.allSettled([
    store.put('a', path),
    store.copy('a', 'b'),
    store.read('a'),
    store.remove('a'),
  ]);
  expect(calls.map(({ reason }) => reason?.code)).toEqual(Array(4).fill('ETIMEDOUT'));
});

test('a large upload is one PUT, and so needs no right to list uploads', async () => {
  const requests = [];
  const { store, path } = await storeThat(async (request, response) => {
    requests.push([request.method, Buffer.concat(await request.toArray()).length]);
    response.writeHead(request.method === 'PUT' ? 200 : 403).end();
  });
  await store.put('a', path);
  expect(requests).toEqual([['PUT', 12 * MB]]);
});

test('an upload that the bucket refuses fails', async () => {
  const { store, path } = await storeThat((request, response) =>
    request.resume().on('end', () => response.writeHead(403).end()),
  );
  await expect(store.put('a', path)).rejects.toThrow('403');
});
