import { DAY } from '@tender/models';
import { expect, test } from 'vitest';

import { refusal, sharedWorld, statusesOf } from './support/world';
import { fallThrough } from '../src/features/decision/awards/award';
import { completeTender } from '../src/features/tenders/actions';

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

test('in a split the rest stands, unaware, and the freed items can go to a bid that is not delivered', async () => {
  const buyer = await world.buyer();
  const { tender, bids, suppliers, path, award } = await split(buyer);
  await buyer.post(`${path}/complete`, { bidId: bids[1].id });
  expect(await strike(buyer, bids[1])).toMatchObject(refusal(409, 'already_delivered'));
  const seen = () => Promise.all([suppliers[1].get(path), suppliers[1].all(`${path}/history`), suppliers[1].told()]);
  const before = await seen();
  world.advance(1000);

  expect((await strike(buyer, bids[2])).body).toMatchObject({
    status: 'awarded',
    awardedBidId: bids[1].id,
    freedItemIds: [tender.items[2].id],
  });
  for (const picks of [
    [2, 1],
    [2, 2],
    [0, 3],
  ])
    expect(await award(picks)).toMatchObject(refusal(409));
  expect((await award([2, 0])).body).toMatchObject({
    freedItemIds: [],
    awards: [{ bidId: bids[0].id, price: 28, itemIds: [tender.items[0].id, tender.items[2].id] }, { price: 2 }],
  });
  expect((await suppliers[0].told()).at(-1)).toBe('award_grew');

  await strike(buyer, bids[0], { reason: 'Our plans changed.', backedOut: false });
  expect(await buyer.get(path)).toMatchObject({ status: 'completed', need: 'review', freedItemIds: [] });
  expect((await buyer.get(`/suppliers/${suppliers[0].id}`)).backedOutCount).toBe(0);
  expect((await seen())[1].slice(0, -1)).toEqual(before[1]);
  expect((await seen())[2]).toEqual(before[2]);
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

test('an award that grows keeps both reasons, and its validity and delivery run from then', async () => {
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
  const { award } = await buyer.post(path, { bidId: bids[0].id, reason: 'The only one left.', acceptExpired: true });
  expect(award).toMatchObject({
    reason: 'Cheapest.\nThe only one left.',
    acceptedExpired: true,
    expectedDelivery: world.inHours(240),
  });
});
