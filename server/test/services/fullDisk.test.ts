import { once } from 'node:events';
import { appendFileSync, rmSync, statfsSync, statSync } from 'node:fs';
import { Agent, get } from 'node:http';

import { SECOND } from '@tender/models';
import { expect, onTestFinished, test } from 'vitest';

import { createBidStream } from '../support/bidStream';
import { Client, PASSWORD } from '../support/client';
import { MB, pdf } from '../support/files';
import { floodsOn, untilRefused } from '../support/floods';
import { launchServer } from '../support/launch';
import { finishUpload, startUpload } from '../support/slowUpload';
import { refusal } from '../support/world';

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

async function launchOnSmallDisk() {
  const server = await launchServer({}, { wrapper: onSmallDisk });
  onTestFinished(server.dispose);
  const disk = `/proc/${server.process.pid}/root${server.dataDir}`;
  const ballast = `${disk}/ballast`;
  await expect.poll(() => statSync(`${disk}/reserve`).size).toBe(4 * MB);
  return Object.assign(server, {
    fill: () => expect(() => appendFileSync(ballast, Buffer.alloc(64 * MB))).toThrow('ENOSPC'),
    leaveFree(bytes) {
      const { bavail, bsize } = statfsSync(disk);
      appendFileSync(ballast, Buffer.alloc(bavail * bsize - bytes));
    },
    makeRoom: () => rmSync(ballast),
  });
}

test('a full disk gives a clear error, leaves reading possible, and heals once there is room', async () => {
  const server = await launchOnSmallDisk();
  const buyer = await server.buyer();
  const draft = await server.draft(buyer);
  const stream = await createBidStream(server);
  await stream.run(() => stream.flows());

  server.fill();
  const upload = await buyer.tryUpload('tender', draft.id, 'big.pdf', pdf('', 15 * MB));
  await stream.run(() => expect.poll(() => stream.refusals.length).toBeGreaterThan(20));
  for (const { status, body } of [upload, ...stream.refusals])
    expect([status, body.code]).toEqual([507, 'storage_full']);
  await stream.expectWhole();

  server.makeRoom();
  await stream.run(() => stream.flows(4));
  await stream.expectWhole();
  expect((await buyer.get(`/tenders/${draft.id}`)).attachments).toEqual([]);
});

test('on a full disk a deadline passes, and people still sign in and read', async () => {
  const server = await launchOnSmallDisk();
  const [buyer, supplier] = [await server.buyer(), await server.supplier()];
  const tender = await server.publish(buyer);
  const bid = await server.bid(supplier, tender);
  await server.invite(buyer, tender, supplier);
  const signIn = async ({ user }) =>
    new Client(server, await server.stranger.post('/auth/login', { email: user.email, password: PASSWORD }));

  server.fill();
  await server.passDeadline(tender);
  const [owner, bidder, leaver] = [await signIn(buyer), await signIn(supplier), await signIn(buyer)];
  expect(await server.stranger.get('/health')).toEqual({ ok: true, writable: false });
  expect(await owner.call('POST', '/tenders', {})).toMatchObject(refusal(507, 'storage_full'));
  expect((await owner.get('/tenders')).items).toMatchObject([{ status: 'evaluating' }]);
  expect((await bidder.get('/bids')).items).toMatchObject([{ id: bid.id }]);
  for (const reader of [buyer, owner, bidder])
    for (const path of ['/account', '/tenders', `/tenders/${tender.id}`, '/notifications']) await reader.get(path);
  await leaver.post('/auth/logout');

  server.makeRoom();
  expect(await server.stranger.get('/health')).toEqual({ ok: true, writable: true });
  expect((await owner.get(`/tenders/${tender.id}/bids`)).items).toMatchObject([{ id: bid.id }]);
  expect(await leaver.call('GET', '/account')).toMatchObject(refusal(401));
});

test('files can be removed from a full disk, which makes it writable again', async () => {
  const server = await launchOnSmallDisk();
  const buyer = await server.buyer();
  const draft = await server.draft(buyer);
  const files = [];
  for (const size of [100, 100, 10 * MB]) files.push(await buyer.upload('tender', draft.id, 'plan.pdf', pdf('', size)));
  for (const { id } of files) {
    server.fill();
    await buyer.delete(`/attachments/${id}`);
  }
  expect(await server.stranger.get('/health')).toEqual({ ok: true, writable: true });
  expect((await buyer.patch(`/tenders/${draft.id}`, { unit: 'kg' })).attachments).toEqual([]);
});

test("tenders' files leave room for a bid and its files", async () => {
  const server = await launchOnSmallDisk();
  const [buyer, supplier] = [await server.buyer(), await server.supplier()];
  const [draft, tender] = [await server.draft(buyer), await server.publish(buyer)];
  await buyer.upload('tender', draft.id, 'plan.pdf', pdf('', 2 * MB));
  server.leaveFree(14 * MB);

  const full = refusal(507, 'storage_full');
  expect(await buyer.call('POST', `/tenders/${draft.id}/duplicate`)).toMatchObject(full);
  expect(await buyer.tryUpload('tender', draft.id, 'more.pdf', pdf('', 2 * MB))).toMatchObject(full);
  const bid = await server.bid(supplier, tender);
  await supplier.upload('bid', bid.id, 'offer.pdf', pdf('', 8 * MB));
  expect(await supplier.tryUpload('bid', bid.id, 'more.pdf', pdf('', 4 * MB))).toMatchObject(full);
  expect((await supplier.patch(`/bids/${bid.id}`, { price: 900 })).price).toBe(900);
});

test("neither duplicates nor a bid's edits take the room of another's bid", async () => {
  const server = await launchOnSmallDisk();
  const { longDraft, editUntilRefused } = floodsOn(server);
  const [flooder, buyer] = [await server.buyer(), await server.buyer()];
  const [editor, supplier] = await server.suppliers(2);
  const [draft, tender] = [await longDraft(flooder, 1000), await server.listed(buyer, 1000)];
  server.leaveFree(30 * MB);

  const full = refusal(507, 'storage_full');
  expect(await untilRefused(() => flooder.call('POST', `/tenders/${draft.id}/duplicate`))).toMatchObject(full);
  expect((await editUntilRefused(editor, tender)).refused).toMatchObject(full);
  expect(
    (
      await server.bidLines(
        supplier,
        tender,
        tender.items.map(() => 1),
      )
    ).status,
  ).toBe('submitted');
  expect(await server.stranger.get('/health')).toEqual({ ok: true, writable: true });
});

test('when the disk fills during an upload, the next request on that connection is answered', async () => {
  const server = await launchOnSmallDisk();
  const buyer = await server.buyer();
  const draft = await server.draft(buyer);
  server.leaveFree(5 * MB);
  const agent = new Agent({ keepAlive: true, maxSockets: 1 });
  onTestFinished(() => agent.destroy());

  for (let round = 0; round < 7; round++) {
    const upload = startUpload(buyer, draft, { agent });
    upload.write(pdf('', 15 * MB));
    expect(await finishUpload(upload)).toBe(507);
    const next = get(`${server.url}/health`, { agent, signal: AbortSignal.timeout(20 * SECOND) });
    const [response] = await once(next, 'response');
    expect([response.resume().statusCode, next.socket === upload.socket]).toEqual([200, true]);
  }
});
