import { DAY } from '@tender/models';
import { describe, expect, test } from 'vitest';

import { refusal, sharedWorld } from './support/world';

const world = sharedWorld();

test('ties for lowest are all marked, and a withdrawn bid is absent and never lost', async () => {
  const [buyer, suppliers] = [await world.buyer(), await world.suppliers(4)];
  const tender = await world.publish(buyer, { budget: 950 });
  const offers = [
    { price: 1000, deliveryDays: 2 },
    { price: 900, deliveryDays: 20 },
    { price: 900, deliveryDays: 10 },
    { price: 800 },
  ];
  const bids = await Promise.all(offers.map((offer, index) => world.bid(suppliers[index], tender, offer)));
  await suppliers[3].post(`/bids/${bids[3].id}/withdraw`);
  const path = `/tenders/${tender.id}/bids`;
  expect(await buyer.call('GET', path)).toMatchObject(refusal(403, 'sealed'));

  await world.passDeadline(tender);
  expect((await buyer.get(path)).items).toMatchObject([
    { id: bids[2].id, isLowest: true, gapToLowest: 0 },
    { id: bids[1].id, isLowest: true },
    { id: bids[0].id, isLowest: false, isFastest: true, overBudget: true, gapToLowest: 100 },
  ]);
  const order = async (query) => (await buyer.get(`${path}?${query}`)).items.map(({ deliveryDays }) => deliveryDays);
  expect([await order('sort=delivery'), await order('sort=value&dayValue=10')]).toEqual([
    [2, 10, 20],
    [10, 2, 20],
  ]);
  expect(await suppliers[0].call('GET', path)).toMatchObject(refusal(403));

  expect(await buyer.call('POST', `/tenders/${tender.id}/award`, { bidId: bids[3].id })).toMatchObject(refusal(404));
  await buyer.post(`/tenders/${tender.id}/award`, { bidId: bids[0].id });
  expect((await suppliers[3].get(`/bids/${bids[3].id}`)).status).toBe('withdrawn');
  expect(await suppliers[3].told()).toEqual([]);
});

test('of two equal bids, the one that last changed earlier comes first', async () => {
  const [buyer, [early, late]] = [await world.buyer(), await world.suppliers(2)];
  const tender = await world.publish(buyer);
  const edited = await world.bid(early, tender, { price: 9000 });
  world.advance(1000);
  const standing = await world.bid(late, tender, { price: 600 });
  world.advance(1000);
  await early.patch(`/bids/${edited.id}`, { price: 600 });
  await world.passDeadline(tender);
  expect((await buyer.get(`/tenders/${tender.id}/bids`)).items).toMatchObject([{ id: standing.id }, { id: edited.id }]);
});

describe('an award', () => {
  test('gives equal prices one rank, and its winner none', async () => {
    const buyer = await world.buyer();
    const { tender, suppliers, bids } = await world.opened(
      buyer,
      [100, 300, 100, 400].map((price) => ({ price })),
    );
    await buyer.post(`/tenders/${tender.id}/award`, { bidId: bids[3].id, shareRank: true });
    const read = await Promise.all(bids.map(({ id }, index) => suppliers[index].get(`/bids/${id}`)));
    expect(read.map(({ rank }) => rank)).toEqual([1, 3, 1, undefined]);
  });

  test('gives the two parties each other, and the others only what the buyer chose', async () => {
    const buyer = await world.buyer();
    const { tender, suppliers, bids } = await world.opened(buyer, [
      { price: 900 },
      { price: 1000, deliveryDays: 3 },
      { price: 1100 },
    ]);
    const awarded = await buyer.post(`/tenders/${tender.id}/award`, {
      bidId: bids[1].id,
      reason: 'Private',
      shareRank: true,
      messageToOthers: 'Thank you',
    });
    const expectedDelivery = world.inHours(72);
    expect(awarded).toMatchObject({
      status: 'awarded',
      awardedBidId: bids[1].id,
      contactEmail: suppliers[1].user.email,
      expectedDelivery,
    });

    const [first, winner, third] = await Promise.all(
      suppliers.map((supplier) => supplier.get(`/tenders/${tender.id}`)),
    );
    expect(winner).toMatchObject({ contactEmail: buyer.user.email, expectedDelivery, myBid: { status: 'awarded' } });
    expect(winner.myBid).not.toHaveProperty('message');
    expect([first.myBid, third.myBid]).toMatchObject([{ status: 'lost', rank: 1, message: 'Thank you' }, { rank: 3 }]);
    expect(JSON.stringify([first, third])).not.toMatch(/Private|@example|expectedDelivery/);
    expect(await Promise.all(suppliers.map((supplier) => supplier.told()))).toEqual([
      ['opened', 'lost'],
      ['opened', 'awarded'],
      ['opened', 'lost'],
    ]);
  });

  test('of an expired bid must be accepted as such, and shares no rank by default', async () => {
    const buyer = await world.buyer();
    const { tender, suppliers, bids } = await world.opened(buyer, [{ validityDays: 1 }, {}]);
    world.advance(DAY + 1);
    const award = (extra) => buyer.call('POST', `/tenders/${tender.id}/award`, { bidId: bids[0].id, ...extra });
    expect(await award()).toMatchObject(refusal(409, 'bid_expired'));
    expect((await award({ acceptExpired: true })).status).toBe(200);
    expect(await suppliers[1].get(`/bids/${bids[1].id}`)).not.toHaveProperty('rank');
  });
});
