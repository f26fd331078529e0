import { DAY } from '@tender/models';
import { expect, test } from 'vitest';

import { refusal, sharedWorld, statusesOf } from './support/world';
import { completeTender } from '../src/features/decision/awards/delivery';
import { fallThrough } from '../src/features/decision/awards/fallThrough';

const world = sharedWorld();
const backedOut = { reason: 'They withdrew by phone.', backedOut: true };
const strike = (buyer, { id }, input = backedOut) => buyer.call('POST', `/bids/${id}/fall-through`, input);

test('with no award left, the tender is evaluating again, and the losers hear only of a new result', async () => {
  const buyer = await world.buyer();
  const { tender, bids, suppliers } = await world.opened(buyer, [
    { price: 900 },
    { price: 1000, validityDays: 2 },
    { price: 1100 },
  ]);
  const path = `/tenders/${tender.id}`;
  await buyer.post(`${path}/award`, { bidId: bids[0].id, shareRank: true, messageToOthers: 'Thanks' });
  expect(await strike(buyer, bids[1])).toMatchObject(refusal(409, 'not_awarded'));
  world.advance(3 * DAY);
  expect((await strike(buyer, bids[0])).body).toMatchObject({
    status: 'evaluating',
    need: 'award',
    awardedBidId: null,
    awards: [],
    struckAwards: [{ bidId: bids[0].id, price: 900, ...backedOut }],
  });

  const own = (index) => suppliers[index].get(`/bids/${bids[index].id}`);
  expect(await own(0)).toMatchObject({ status: 'lost', fellThrough: true });
  expect(await own(1)).toEqual(expect.not.objectContaining({ rank: 2, message: 'Thanks' }));
  expect(await suppliers[0].get(path)).not.toHaveProperty('contactEmail');
  expect((await buyer.get(`${path}/bids`)).items).toMatchObject([
    { price: 1000, status: 'submitted', isLowest: true },
    {},
    { status: 'lost', fellThrough: true, setAside: backedOut.reason, supplier: { backedOutCount: 1 } },
  ]);
  expect(await buyer.call('PUT', `/bids/${bids[0].id}/assessment`, { setAside: null })).toMatchObject(refusal(409));
  expect(await buyer.call('POST', `${path}/award`, { bidId: bids[1].id })).toMatchObject(refusal(409, 'bid_expired'));
  await buyer.post(`${path}/award`, { bidId: bids[1].id, acceptExpired: true });
  expect(await Promise.all(suppliers.map((supplier) => supplier.told()))).toEqual([
    ['opened', 'awarded', 'fell_through'],
    ['opened', 'lost', 'awarded'],
    ['opened', 'lost', 'lost'],
  ]);
  expect((await suppliers[2].all(`${path}/history`)).map(({ event }) => event)).toEqual([
    'published',
    'opened',
    'awarded',
  ]);
  const record = (await buyer.call('GET', `${path}/record`)).text;
  expect(record).toContain('Awards that fell through');
  expect(record).toContain('>Fell through<');

  const profile = `/suppliers/${suppliers[0].id}`;
  expect(await buyer.get(profile)).toMatchObject({
    backedOutCount: 1,
    ratingCount: 0,
    completedCount: 0,
    dealings: { wonCount: 0, backedOutCount: 1, latest: [{ fellThrough: backedOut }] },
  });
  expect((await suppliers[0].get(profile)).backedOutCount).toBe(1);
  expect(await suppliers[1].get(profile)).not.toHaveProperty('backedOutCount');
});

/** Three items, each awarded to another of four bids. */
async function split(buyer) {
  const scene = await world.listOpened(buyer, 3, [
    [1, 9, 9],
    [9, 1, 9],
    [9, 9, 1],
    [2, 2, null],
  ]);
  const { tender, bids } = scene;
  const path = `/tenders/${tender.id}`;
  const choose = (...picks) => ({
    items: picks.map(([item, bid]) => ({ itemId: tender.items[item].id, bidId: bids[bid].id })),
  });
  await buyer.post(`${path}/award`, choose([0, 0], [1, 1], [2, 2]));
  return { ...scene, path, award: (...picks) => buyer.call('POST', `${path}/award`, choose(...picks)) };
}

test('in a split the rest stands, unaware, and freed items make a new award, also to a bid that has delivered', async () => {
  const buyer = await world.buyer();
  const { tender, bids, suppliers, path, award } = await split(buyer);
  for (const { id } of bids.slice(0, 2)) await buyer.post(`${path}/complete`, { bidId: id });
  expect(await strike(buyer, bids[1])).toMatchObject(refusal(409, 'already_delivered'));
  const seen = () => Promise.all([suppliers[1].get(path), suppliers[1].all(`${path}/history`), suppliers[1].told()]);
  const before = await seen();
  world.advance(DAY);

  const freed = (await strike(buyer, bids[2])).body;
  expect(freed).toMatchObject({ status: 'awarded', awardedBidId: bids[1].id, freedItemIds: [tender.items[2].id] });
  expect(await award([2, 2])).toMatchObject(refusal(409, 'bid_set_aside'));
  expect(await award([0, 3])).toMatchObject(refusal(409, 'not_freed'));

  const { awards, freedItemIds } = (await award([2, 0])).body;
  expect(freedItemIds).toEqual([]);
  expect(awards.slice(1)).toEqual(freed.awards);
  expect(awards[0]).toMatchObject({
    number: 'PO-0004',
    bidId: bids[0].id,
    price: 27,
    itemIds: [tender.items[2].id],
    expectedDelivery: world.inHours(240),
  });
  expect((await suppliers[0].told()).at(-1)).toBe('award_grew');
  expect(await suppliers[0].get(path)).toMatchObject({
    myBid: { status: 'awarded', awardedPrice: 28 },
    myAwards: [{ price: 1, deliveredAt: expect.any(String) }, { price: 27 }],
  });
  expect(await seen()).toEqual(before);

  const orderPath = `/bids/${bids[0].id}/order`;
  for (const [method, route, body] of [
    ['POST', `${path}/complete`, { bidId: bids[0].id }],
    ['POST', `/bids/${bids[0].id}/fall-through`, backedOut],
    ['GET', orderPath],
  ])
    expect((await buyer.call(method, route, body)).body.fields).toHaveProperty('awardId');
  expect((await suppliers[0].call('GET', `${orderPath}?awardId=${awards[0].id}`)).text).toContain('PO-0004');

  await buyer.post(`${path}/review`, { bidId: bids[0].id, stars: 5 });
  expect(await buyer.post(`${path}/complete`, { awardId: awards[0].id })).toMatchObject({ status: 'completed' });
  expect(await buyer.call('POST', `${path}/review`, { bidId: bids[0].id, stars: 1 })).toMatchObject(
    refusal(409, 'already_reviewed'),
  );
});

test('a bid whose second award falls through keeps its first and takes no more; the buyer can do without the rest', async () => {
  const buyer = await world.buyer();
  const { bids, suppliers, path, award } = await split(buyer);
  for (const { id } of bids.slice(0, 2)) await buyer.post(`${path}/complete`, { bidId: id });
  await strike(buyer, bids[2]);
  const second = (await award([2, 0])).body.award;
  await strike(buyer, bids[0], { awardId: second.id, reason: 'Our plans changed.', backedOut: false });

  expect(await suppliers[0].get(path)).toMatchObject({
    status: 'awarded',
    myBid: { status: 'awarded', outcome: 'awarded', awardedPrice: 1 },
    myAwards: [{ fellThrough: false }, { fellThrough: true }],
  });
  expect(await award([2, 0])).toMatchObject(refusal(409));
  expect(await buyer.post(`${path}/complete`)).toMatchObject({ status: 'completed', need: 'review', freedItemIds: [] });
  expect(await buyer.get(`/suppliers/${suppliers[0].id}`)).toMatchObject({ backedOutCount: 0, completedCount: 1 });
});

test('while items are freed, a bid that was set aside can be brought back to take them', async () => {
  const buyer = await world.buyer();
  const { tender, bids } = await world.listOpened(buyer, 2, [
    [1, null],
    [null, 1],
    [null, 5],
  ]);
  const path = `/tenders/${tender.id}/award`;
  const assess = ({ id }, setAside) => buyer.call('PUT', `/bids/${id}/assessment`, { setAside });
  await assess(bids[2], 'Too dear');
  await buyer.post(path, { items: tender.items.map(({ id }, index) => ({ itemId: id, bidId: bids[index].id })) });
  expect(await assess(bids[2], null)).toMatchObject(refusal(409, 'wrong_status'));
  await strike(buyer, bids[1]);
  expect(await assess(bids[0], 'Second thoughts')).toMatchObject(refusal(409, 'already_awarded'));
  expect((await assess(bids[2], null)).body).toMatchObject({ counts: true, canWin: true });
  expect((await buyer.post(path, { bidId: bids[2].id })).awards).toMatchObject([{ price: 10 }, { price: 1 }]);
});

test('a former loser that is named alone takes the freed items that it priced', async () => {
  const buyer = await world.buyer();
  const { tender, bids, suppliers, path } = await split(buyer);
  await strike(buyer, bids[0]);
  await buyer.post(`${path}/award`, { bidId: bids[3].id });
  expect((await suppliers[3].get(path)).myBid).toMatchObject({
    status: 'awarded',
    awardedPrice: 2,
    awardedItemIds: [tender.items[0].id],
  });
  expect(await buyer.call('POST', `${path}/cancel`)).toMatchObject(refusal(409));
});

test('it frees a buyer whose winner has deleted its account', async () => {
  const [buyer, winner] = [await world.buyer(), await world.supplier()];
  const tender = await world.awarded(buyer, winner);
  await winner.post('/account/deletion');
  world.advance(15 * DAY);
  await world.sweep();
  await strike(buyer, { id: tender.awardedBidId });
  expect(await buyer.post(`/tenders/${tender.id}/cancel`)).toMatchObject({ status: 'cancelled' });
});

test('of a fall-through and Complete at once, one is taken', async () => {
  const [buyer, winner] = [await world.buyer(), await world.supplier()];
  // As two servers would, with no lane to put the buyer's writes in line.
  const actor = { id: buyer.id, role: 'buyer' };
  for (let turn = 0; turn < 6; turn++) {
    const { id, awardedBidId } = await world.awarded(buyer, winner);
    const outcomes = await Promise.allSettled([
      fallThrough(world.context, actor, awardedBidId, backedOut),
      (turn % 2 ? buyer.get('/health') : Promise.resolve()).then(() => completeTender(world.context, actor, id, {})),
    ]);
    expect(statusesOf(outcomes.map(({ reason }) => reason ?? { status: 200 }))).toEqual([200, 409]);
  }
  const { backedOutCount, completedCount } = await buyer.get(`/suppliers/${winner.id}`);
  expect(backedOutCount + completedCount).toBe(6);
});

test('an award of freed items has a reason and a validity of its own', async () => {
  const buyer = await world.buyer();
  const { tender, bids } = await world.listOpened(buyer, 2, [
    [1, 2],
    [2, 1],
  ]);
  const path = `/tenders/${tender.id}/award`;
  await buyer.post(path, {
    items: [0, 1].map((index) => ({ itemId: tender.items[index].id, bidId: bids[index].id })),
    reason: 'Cheapest.',
  });
  await strike(buyer, bids[1]);
  for (let step = 0; step < 2; step++) {
    world.advance(20 * DAY);
    await buyer.get('/account');
  }
  const { awards } = await buyer.post(path, { bidId: bids[0].id, reason: 'The only one left.', acceptExpired: true });
  expect(awards).toMatchObject([
    { reason: 'The only one left.', acceptedExpired: true },
    { reason: 'Cheapest.', acceptedExpired: false },
  ]);
});
