import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';

import { expect, onTestFinished, test, vi } from 'vitest';

import { formWithFile } from './support/client';
import { MB, pdf } from './support/files';
import { expectRushJudgedByArrival } from './support/rush';
import { sharedWorld } from './support/world';
import { Arrivals, LONGEST_SETTLING } from '../src/purchase/arrivals';
import { withLockedTender } from '../src/purchase/change';

const world = sharedWorld();

/** Other work that has the tender's lock, and on SQLite the whole database. */
const hold = ({ id }) =>
  new Promise((held) => void withLockedTender(world.context, id, () => new Promise((release) => held(release))));
const arrived = (count) => expect.poll(() => world.context.arrivals.inHand.size).toBe(count);
const storedStatus = async ({ id }) =>
  (await world.context.db.selectFrom('tenders').select('status').where('id', '=', id).executeTakeFirst()).status;

test('a rush across the deadline takes every bid that arrived in time, and none that did not', () =>
  expectRushJudgedByArrival({ taker: world, opener: world, hold }));

test('an edit, a withdrawal and a file that arrived in time count, however long they wait', async () => {
  const [buyer, suppliers] = [await world.buyer(), await world.suppliers(3)];
  const tender = await world.publish(buyer);
  const bids = await Promise.all(suppliers.map((supplier) => world.bid(supplier, tender)));
  world.advance(1000);
  const sentAt = world.inHours(0);
  const release = await hold(tender);
  const changes = Promise.all([
    suppliers[0].patch(`/bids/${bids[0].id}`, { price: 900 }),
    suppliers[1].post(`/bids/${bids[1].id}/withdraw`),
    suppliers[2].upload('bid', bids[2].id, 'offer.pdf', pdf()),
  ]);
  await arrived(3);
  await world.passDeadline(tender);
  const sweeping = world.sweep();
  release();

  expect((await buyer.get(`/tenders/${tender.id}/bids`)).items).toMatchObject([
    { price: 900, receipt: { receivedAt: sentAt } },
    { price: 1500, documentCount: 1, receipt: { receivedAt: sentAt } },
  ]);
  expect((await changes)[1].withdrawnAt).toBe(sentAt);
  await sweeping;
});

/** An upload whose file follows its headers, as a browser sends it. */
async function sendFile(supplier, bid, bytes) {
  const form = new Response(formWithFile({ ownerType: 'bid', ownerId: bid.id }, 'offer.pdf', bytes));
  const headers = { authorization: `Bearer ${supplier.token}`, 'content-type': form.headers.get('content-type') };
  const upload = request(`${world.url}/attachments`, { method: 'POST', headers }).on('error', () => undefined);
  upload.flushHeaders();
  await world.stranger.get('/categories');
  return upload.end(Buffer.from(await form.arrayBuffer()));
}

test('a large file that came whole while the server was busy counts, and one whose sender left holds nothing up', async () => {
  const [buyer, suppliers] = [await world.buyer(), await world.suppliers(2)];
  const tender = await world.publish(buyer);
  const bids = [await world.bid(suppliers[0], tender, { price: 1 }), await world.bid(suppliers[1], tender)];
  const release = await hold(tender);
  const answer = once(await sendFile(suppliers[0], bids[0], pdf('', 3 * MB)), 'response');
  const dropped = await sendFile(suppliers[1], bids[1], pdf());
  await arrived(2);
  dropped.destroy();
  await world.stranger.get('/categories');
  await world.passDeadline(tender);
  release();
  expect((await answer)[0].resume().statusCode).toBe(200);
  await expect.poll(() => world.context.arrivals.inHand.size, { timeout: LONGEST_SETTLING / 2 }).toBe(0);
  expect((await buyer.get(`/tenders/${tender.id}/bids`)).items[0].documentCount).toBe(1);
});

test('an extension that arrived in time keeps the bids sealed', async () => {
  const buyer = await world.buyer();
  const tender = await world.publish(buyer);
  const release = await hold(tender);
  const extending = buyer.post(`/tenders/${tender.id}/extend`, { deadline: world.inHours(50) });
  await arrived(1);
  await world.passDeadline(tender);
  const reading = buyer.get(`/tenders/${tender.id}`);
  release();
  await extending;
  expect(await reading).toMatchObject({ status: 'published', openedAt: null });
});

test('a bid whose last byte comes after the deadline is refused, and is not waited for', async () => {
  const [buyer, supplier] = [await world.buyer(), await world.supplier()];
  const tender = await world.publish(buyer);
  const headers = { authorization: `Bearer ${supplier.token}`, 'content-type': 'application/json' };
  const slow = request(`${world.url}/tenders/${tender.id}/bids`, { method: 'POST', headers });
  await new Promise((written) => slow.write('{"deliveryDays":1,"validityDays":1,"price":', written));
  await buyer.get('/health');
  await world.passDeadline(tender);
  expect((await buyer.get(`/tenders/${tender.id}/bids`)).items).toEqual([]);
  expect(await json((await once(slow.end('1}'), 'response'))[0])).toMatchObject({ code: 'deadline_passed' });
});

test('the wait for a write that is stuck has a bound', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => vi.useRealTimers());
  const arrivals = new Arrivals({ awaitPeers: async () => undefined });
  arrivals.note(1);
  const settled = vi.fn();
  void arrivals.settle(2).then(settled);
  await vi.advanceTimersByTimeAsync(LONGEST_SETTLING - 1);
  expect(settled).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);
  expect(settled).toHaveBeenCalled();
});

test("one account's pile of writes does not stand in front of another's bid", async () => {
  const [busy, buyer, supplier] = [await world.buyer(), await world.buyer(), await world.supplier()];
  const [draft, tender] = [await world.draft(busy), await world.publish(buyer)];
  const release = await hold(draft);
  let edited = 0;
  const edits = Array.from({ length: 60 }, (_, index) =>
    busy.patch(`/tenders/${draft.id}`, { quantity: index + 1 }).then(() => edited++),
  );
  await arrived(60);
  const bidding = world.bid(supplier, tender);
  release();
  await bidding;
  expect(edited).toBeLessThan(30);
  await Promise.all(edits);
});

test('a reader opens only what it reads', async () => {
  const [buyer, other, supplier] = [await world.buyer(), await world.buyer(), await world.supplier()];
  const [own, foreign] = [await world.publish(buyer), await world.publish(other)];
  await world.passDeadline(own);
  expect((await supplier.all('/tenders')).map(({ id }) => id)).not.toContain(foreign.id);
  expect(await supplier.all('/bids')).toEqual([]);
  expect(await buyer.all('/tenders')).toMatchObject([{ status: 'evaluating' }]);
  expect([await storedStatus(own), await storedStatus(foreign)]).toEqual(['evaluating', 'published']);
});
