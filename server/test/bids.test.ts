import { createHash } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { pdf } from './support/files';
import { refusal, sharedWorld, statusesOf } from './support/world';

const world = sharedWorld();
const offer = { price: 1500, deliveryDays: 10, validityDays: 30 };
const sha256 = (content) => createHash('sha256').update(content).digest('hex');

async function scene() {
  const [buyer, supplier] = [await world.buyer(), await world.supplier()];
  const tender = await world.publish(buyer);
  const send = (body = offer, key?, from = supplier) =>
    from.call('POST', `/tenders/${tender.id}/bids`, body, key && { 'idempotency-key': key });
  const bidCount = async () => (await buyer.get(`/tenders/${tender.id}`)).bidCount;
  return { buyer, supplier, tender, send, bidCount };
}

describe('a bid', () => {
  test('keeps its price exactly, and nothing is rounded to fit', async () => {
    const { send } = await scene();
    const refused = [
      { price: 0.225 },
      { price: 370.5689 },
      { price: 0 },
      { price: 1e12 },
      { price: '5' },
      { deliveryDays: 0 },
      { validityDays: 366 },
      { deliveryDays: 1.5 },
    ];
    for (const bad of refused)
      expect(Object.keys((await send({ ...offer, ...bad })).body.fields)).toEqual(Object.keys(bad));
    expect((await send({ ...offer, price: 19.99 })).body.price).toBe(19.99);
  });

  test('cannot come from a buyer, or be read by a rival', async () => {
    const { buyer, send } = await scene();
    expect(await send(offer, undefined, buyer)).toMatchObject(refusal(403, 'wrong_role'));
    const { body: bid } = await send();
    const rival = await world.supplier();
    const attempts = [
      ['GET', ''],
      ['GET', '/receipts'],
      ['PATCH', ''],
      ['POST', '/withdraw'],
    ];
    for (const [method, path] of attempts)
      expect(await rival.call(method, `/bids/${bid.id}${path}`)).toMatchObject(refusal(404));
  });

  test('is one per supplier, until it is withdrawn', async () => {
    const { buyer, supplier, send, bidCount } = await scene();
    const { body: first } = await send();
    expect(await send()).toMatchObject(refusal(409, 'already_bid'));
    await supplier.patch(`/bids/${first.id}`, { price: 1400 });
    await supplier.post(`/bids/${first.id}/withdraw`);
    expect(await bidCount()).toBe(0);
    expect(await supplier.call('PATCH', `/bids/${first.id}`, { price: 1 })).toMatchObject(
      refusal(409, 'bid_withdrawn'),
    );
    expect((await send()).status).toBe(200);
    expect(await bidCount()).toBe(1);
    expect(await buyer.told()).toEqual(['bid_received', 'bid_withdrawn', 'bid_received']);
    expect(await supplier.all('/bids?status=withdrawn')).toMatchObject([{ id: first.id }]);
  });

  test('is refused if it answers terms or files that have changed', async () => {
    const { buyer, tender, send } = await scene();
    await buyer.upload('tender', tender.id, 'drawing.pdf', pdf());
    expect(await send({ ...offer, termsVersion: 1 })).toMatchObject(refusal(409, 'terms_changed'));
    expect((await send({ ...offer, termsVersion: 2 })).status).toBe(200);
  });

  test('is frozen from the deadline on, before any sweep, and the refusal opens the tender', async () => {
    const { buyer, supplier, tender, send } = await scene();
    const { body: bid } = await send();
    world.advance(Date.parse(tender.deadline) - world.now() - 1);
    const file = await supplier.upload('bid', bid.id, 'offer.pdf', pdf());
    const frozen = await supplier.get(`/bids/${bid.id}`);

    world.advance(1);
    const late = [
      await supplier.call('PATCH', `/bids/${bid.id}`, { price: 1 }),
      await supplier.call('POST', `/bids/${bid.id}/withdraw`),
      await supplier.tryUpload('bid', bid.id, 'late.pdf', pdf()),
      await supplier.call('DELETE', `/attachments/${file.id}`),
      await send(offer, undefined, await world.supplier()),
    ];
    for (const answer of late) expect(answer).toMatchObject(refusal(409, 'deadline_passed'));
    expect(await buyer.told()).toEqual(['bid_received', 'opened']);
    expect(await supplier.get(`/bids/${bid.id}`)).toEqual({
      ...frozen,
      tender: { ...frozen.tender, status: 'evaluating' },
    });
  });

  test('stays refused once opened, even if the clock goes back', async () => {
    const { buyer, tender, send, bidCount } = await scene();
    await world.passDeadline(tender);
    await buyer.get(`/tenders/${tender.id}/bids`);
    world.advance(-60_000);
    expect(await send()).toMatchObject(refusal(409, 'deadline_passed'));
    expect(await bidCount()).toBe(0);
  });
});

describe('sending again', () => {
  test('with the same key gives the same bid, at once or after the deadline', async () => {
    const { buyer, tender, send, bidCount } = await scene();
    const answers = await Promise.all([1, 2, 3].map(() => send(offer, 'tap')));
    expect([await bidCount(), await buyer.told()]).toEqual([1, ['bid_received']]);
    await world.passDeadline(tender);
    answers.push(await send(offer, 'tap'));
    expect(statusesOf(answers)).toEqual([200, 200, 200, 200]);
    expect(new Set(answers.map(({ body }) => body.id)).size).toBe(1);
  });

  test("with another body is a conflict, and another account's key is its own", async () => {
    const { send, bidCount } = await scene();
    await send(offer, 'tap');
    expect(await send({ ...offer, price: 1 }, 'tap')).toMatchObject(refusal(409, 'key_reused'));
    await send(offer, 'tap', await world.supplier());
    expect(await bidCount()).toBe(2);
  });
});

test('each version has a receipt that anyone can check, and the buyer gets the last', async () => {
  const { buyer, supplier, tender, send } = await scene();
  const { body: bid } = await send();
  await supplier.patch(`/bids/${bid.id}`, offer);
  await supplier.patch(`/bids/${bid.id}`, { price: 1450.5 });
  await supplier.upload('bid', bid.id, 'offer.pdf', pdf());

  const receipts = await supplier.all(`/bids/${bid.id}/receipts`, 2);
  expect(receipts.map(({ statement }) => JSON.parse(statement))).toMatchObject([
    { price: 1450.5, files: [{ fileName: 'offer.pdf', sha256: sha256(pdf()) }] },
    { price: 1450.5, files: [] },
    { price: 1500, salt: expect.stringMatching(/^[0-9a-f]{32}$/) },
  ]);
  expect(bid.receipt.fingerprint).toBe(sha256(receipts[2].statement));

  await world.passDeadline(tender);
  expect((await buyer.get(`/bids/${bid.id}`)).receipt).toEqual({
    receivedAt: receipts[0].receivedAt,
    fingerprint: sha256(receipts[0].statement),
  });
  expect(await buyer.call('GET', `/bids/${bid.id}/receipts`)).toMatchObject(refusal(403));
});
