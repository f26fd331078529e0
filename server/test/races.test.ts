import { expect, test } from 'vitest';

import { pdf } from './support/files';
import { sharedWorld, statusesOf } from './support/world';

const world = sharedWorld();
const offer = { price: 1500, deliveryDays: 10, validityDays: 30 };
const send = (supplier, tender, extra = {}) =>
  supplier.call('POST', `/tenders/${tender.id}/bids`, { ...offer, ...extra });

test('50 bids at once are all counted and told', async () => {
  const [buyer, suppliers] = [await world.buyer(), await world.suppliers(50)];
  const tender = await world.publish(buyer);
  await Promise.all(suppliers.map((supplier) => world.bid(supplier, tender)));
  expect((await buyer.get(`/tenders/${tender.id}`)).bidCount).toBe(50);
  expect(await buyer.told()).toEqual(Array(50).fill('bid_received'));
});

test('of duplicate bids at once, one is taken', async () => {
  const [buyer, supplier] = [await world.buyer(), await world.supplier()];
  const tender = await world.publish(buyer);
  expect(statusesOf(await Promise.all([1, 2, 3, 4].map(() => send(supplier, tender))))).toEqual([200, 409, 409, 409]);
  expect((await buyer.get(`/tenders/${tender.id}`)).bidCount).toBe(1);
});

test('a bid racing the deadline is either in the first comparison or refused', async () => {
  const [buyer, suppliers] = [await world.buyer(), await world.suppliers(20)];
  const tender = await world.publish(buyer);
  const sending = suppliers.map((supplier) => send(supplier, tender));
  await Promise.race(sending);
  await world.passDeadline(tender);
  const { items } = await buyer.get(`/tenders/${tender.id}/bids`);
  const taken = (await Promise.all(sending)).filter(({ status }) => status === 200);
  expect(items.map(({ id }) => id).sort()).toEqual(taken.map(({ body }) => body.id).sort());
});

test('of an edit and the first bid, exactly one is taken', async () => {
  const [buyer, supplier] = [await world.buyer(), await world.supplier()];
  for (let round = 0; round < 10; round++) {
    const tender = await world.publish(buyer);
    const answers = await Promise.all([
      send(supplier, tender, { termsVersion: 1 }),
      buyer.call('PATCH', `/tenders/${tender.id}`, { quantity: 80 }),
    ]);
    expect(statusesOf(answers)).toEqual([200, 409]);
    expect(await buyer.get(`/tenders/${tender.id}`)).toMatchObject(
      answers[0].status === 200 ? { bidCount: 1, quantity: 40 } : { bidCount: 0, quantity: 80 },
    );
  }
});

test('of two awards and a cancel at once, one wins', async () => {
  const buyer = await world.buyer();
  for (let round = 0; round < 5; round++) {
    const { tender, bids, suppliers } = await world.opened(buyer, [{}, {}]);
    const awards = bids.map(({ id }) => buyer.call('POST', `/tenders/${tender.id}/award`, { bidId: id }));
    expect(statusesOf(await Promise.all([...awards, buyer.call('POST', `/tenders/${tender.id}/cancel`)]))).toEqual([
      200, 409, 409,
    ]);
    const told = (await Promise.all(suppliers.map((supplier) => supplier.told())))
      .flat()
      .filter((kind) => kind !== 'opened');
    const { status } = await buyer.get(`/tenders/${tender.id}`);
    expect(told.sort()).toEqual(status === 'awarded' ? ['awarded', 'lost'] : ['cancelled', 'cancelled']);
  }
});

test('twelve files at once leave ten', async () => {
  const buyer = await world.buyer();
  const draft = await world.draft(buyer);
  const before = world.storedFiles().length;
  const answers = await Promise.all(
    Array.from({ length: 12 }, (_, index) => buyer.tryUpload('tender', draft.id, `${index}.pdf`, pdf())),
  );
  expect(statusesOf(answers)).toEqual([...Array(10).fill(200), 409, 409]);
  expect(world.storedFiles()).toHaveLength(before + 10);
});

test('tenders that notify the same suppliers at once do not block each other', async () => {
  const [buyer, suppliers] = [await world.buyer(), await world.suppliers(12)];
  const tenders = await Promise.all(Array.from({ length: 10 }, () => world.publish(buyer)));
  await Promise.all(
    tenders.map((tender, index) => world.invite(buyer, tender, ...(index % 2 ? suppliers : suppliers.toReversed()))),
  );
  for (const supplier of suppliers) expect(await supplier.told()).toHaveLength(10);
});
