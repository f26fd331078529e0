import { expect, onTestFinished, test, vi } from 'vitest';

import { refusal, sharedWorld } from './support/world';
import { endpoints } from '../src/http/endpoints';

const world = sharedWorld();

test('a field that its schema does not name never leaves the server', async () => {
  const categories = endpoints.Tenders.find(({ route }) => route === 'GET /categories');
  const leak = vi.spyOn(categories, 'handle').mockResolvedValue({ items: ['Metals'], price: 1234.56 });
  onTestFinished(() => leak.mockRestore());
  expect((await world.stranger.call('GET', '/categories')).text).toBe('{"items":["Metals"]}');
});

test('a bid and its receipts name the version of the terms that they answer', async () => {
  const [buyer, supplier] = [await world.buyer(), await world.supplier()];
  const tender = await world.publish(buyer);
  await buyer.patch(`/tenders/${tender.id}`, { quantity: 41 });
  const bid = await world.bid(supplier, tender);
  const [receipt] = await supplier.all(`/bids/${bid.id}/receipts`);
  expect([bid, receipt, JSON.parse(receipt.statement)].map(({ termsVersion }) => termsVersion)).toEqual([2, 2, 2]);
});

test('what is stored of a repeatable call depends on its key, so trying amounts finds no price', async () => {
  const [buyer, supplier] = [await world.buyer(), await world.supplier()];
  const tender = await world.publish(buyer);
  const offer = { price: 1234.56, deliveryDays: 1, validityDays: 1 };
  const send = (key, body = offer) =>
    supplier.call('POST', `/tenders/${tender.id}/bids`, body, { 'idempotency-key': key });
  for (const key of ['first', 'second']) await supplier.post(`/bids/${(await send(key)).body.id}/withdraw`);

  const stored = await world.context.db.selectFrom('retryKeys').selectAll().where('userId', '=', supplier.id).execute();
  expect(new Set(stored.map(({ bodyMac }) => bodyMac)).size).toBe(2);
  expect(await send('first')).toMatchObject({ status: 200, body: { status: 'withdrawn' } });
  expect(await send('first', { ...offer, price: 1 })).toMatchObject(refusal(409, 'key_reused'));
});

test("a key that has lost its body's hash still replays, and opens nobody else's tender", async () => {
  const [buyer, other, supplier] = [await world.buyer(), await world.buyer(), await world.supplier()];
  const [own, foreign] = [await world.publish(buyer), await world.publish(other)];
  await world.invite(other, foreign, supplier);
  const invite = ({ id }) =>
    buyer.call('POST', `/tenders/${id}/invitations`, { supplierIds: [supplier.id] }, { 'idempotency-key': 'old' });
  const first = await invite(own);
  await world.context.db.updateTable('retryKeys').set({ bodyMac: null }).where('userId', '=', buyer.id).execute();
  expect((await invite(own)).body).toEqual(first.body);
  expect(await invite(foreign)).toMatchObject(refusal(404));
});

test('a deadline that could not be given back is refused', async () => {
  const buyer = await world.buyer();
  expect(await buyer.call('POST', '/tenders', { deadline: '9999-12-31T23:59:59-05:00' })).toMatchObject(refusal(400));
  expect(await buyer.all('/tenders')).toEqual([]);
});
