import { DAY } from '@tender/models';
import { expect, test } from 'vitest';

import { refusal, sharedWorld } from './support/world';

const world = sharedWorld();
const pathOf = ({ id }) => `/tenders/${id}`;
const backedOut = { reason: 'They withdrew by phone.', backedOut: true };

async function askFinalOffers(buyer, first, bids) {
  const bidIds = bids.map(({ id }) => id);
  const input = { kind: 'final_round', bidIds, deadline: world.inHours(2) };
  return buyer.post(`${pathOf(await buyer.post(`${pathOf(first)}/follow-up`, input))}/publish`);
}

/** Of three bidders, the first two are asked. The second sends a final offer, and the round is still running. */
async function running(firstPrices, finalPrice) {
  const buyer = await world.buyer();
  const scene = await world.opened(
    buyer,
    firstPrices.map((price) => ({ price })),
  );
  const { tender: first, bids, suppliers } = scene;
  const round = await askFinalOffers(buyer, first, bids.slice(0, 2));
  const last = await world.bid(suppliers[1], round, { price: finalPrice });
  const compare = async (part = first) => (await buyer.get(`${pathOf(part)}/bids`)).items;
  const award = (part, { id }, more = {}) => buyer.post(`${pathOf(part)}/award`, { bidId: id, ...more });
  const record = async (part) => (await buyer.call('GET', `${pathOf(part)}/record`)).text;
  return { buyer, first, round, bids, last, suppliers, compare, award, record };
}

async function opened(firstPrices, finalPrice) {
  const scene = await running(firstPrices, finalPrice);
  await world.passDeadline(scene.round);
  return scene;
}

test("either round compares each bidder's standing offer, and a silent finalist's can be the lowest", async () => {
  const { first, round, bids, last, compare } = await opened([7000, 8000, 9000], 7600);
  expect(await compare(first)).toMatchObject([
    { id: bids[0].id, price: 7000, isLowest: true },
    { id: last.id, price: 7600, isLowest: false, firstPrice: 8000, firstBidId: bids[1].id },
    { id: bids[2].id, price: 9000 },
  ]);
  expect(await compare(round)).toEqual(await compare(first));
});

test('a final offer stands even if it is dearer, and runs from its own deadline', async () => {
  const { round, last, compare } = await opened([7000, 6000, 9000], 9500);
  expect((await compare()).at(-1)).toMatchObject({
    id: last.id,
    validUntil: new Date(Date.parse(round.deadline) + 30 * DAY).toISOString(),
    firstOffer: { price: 6000, isLowest: false, counts: false, canWin: true },
  });
});

test("a finalist's first offer can still win, and only that one reads awarded", async () => {
  const { first, round, bids, last, suppliers, award } = await opened([9000, 8000, 9500], 7500);
  expect(await award(round, bids[1], { shareRank: true })).toMatchObject({ status: 'awarded', award: { price: 8000 } });
  const final = await suppliers[1].get(`/bids/${last.id}`);
  expect(final).toMatchObject({ status: 'lost', outcome: 'other_offer_won' });
  expect(final).not.toHaveProperty('rank');
  expect(await suppliers[1].all('/bids')).toMatchObject([{ id: bids[1].id, status: 'awarded' }]);
  expect(await suppliers[1].get(pathOf(round))).toMatchObject({ leadId: first.id, myAwards: [{ price: 8000 }] });
});

test('when the only final offer wins and backs out, every other standing offer is next in line', async () => {
  const { buyer, first, round, bids, last, compare, award } = await opened([8000, 8200, 9000], 7500);
  await award(round, last);
  expect(await buyer.post(`/bids/${last.id}/fall-through`, backedOut)).toMatchObject({ need: 'award' });
  expect(await compare(round)).toMatchObject([
    { id: bids[0].id, status: 'submitted', isLowest: true, canWin: true },
    { id: bids[2].id, status: 'submitted', canWin: true },
    { id: last.id, outcome: 'fell_through', counts: false, canWin: false, firstOffer: { canWin: false } },
  ]);
  expect(await buyer.call('POST', `${pathOf(first)}/award`, { bidId: bids[1].id })).toMatchObject(refusal(409));
  await award(round, bids[2]);
  // The supplier that backed out is in no median.
  expect((await buyer.get('/awards/overview')).currencies[0].median).toMatchObject({
    against: '8500.00',
    total: '9000.00',
  });
});

test('when a first offer wins and falls through, the final offers stand again', async () => {
  const { buyer, first, bids, last, award } = await opened([7000, 8000, 9000], 7500);
  await award(first, bids[0]);
  await buyer.post(`/bids/${bids[0].id}/fall-through`, backedOut);
  expect(await award(first, last)).toMatchObject({ award: { price: 7500, number: 'PO-0002' } });
});

test('setting aside, adjustments and the thread belong to the supplier, whichever offer is named', async () => {
  const { buyer, first, round, bids, last, suppliers, compare } = await running([7000, 8000, 9000], 6000);
  const adjustments = [{ label: 'Freight', amount: 40 }];
  await buyer.succeed('PUT', `/bids/${bids[1].id}/assessment`, { setAside: 'Not insured', adjustments });
  await buyer.post(`/bids/${bids[1].id}/messages`, { text: 'Are you insured?' });
  await suppliers[1].post(`/bids/${last.id}/messages`, { text: 'From Monday.' });
  const sealed = [await buyer.all(`/bids/${bids[1].id}/messages`), await buyer.all('/notifications')];
  expect(sealed[0]).toHaveLength(2);
  expect(JSON.stringify(sealed)).not.toContain(last.id);

  await world.passDeadline(round);
  expect((await compare()).at(-1)).toMatchObject({
    id: last.id,
    setAside: 'Not insured',
    adjustments,
    isLowest: false,
    thread: { messageCount: 2 },
  });
  expect(await buyer.call('POST', `${pathOf(first)}/award`, { bidId: last.id })).toMatchObject(refusal(409));
  const { tenderVersion } = await buyer.succeed('PUT', `/bids/${last.id}/assessment`, { setAside: null });
  expect(await buyer.get(pathOf(first))).toMatchObject({ version: tenderVersion });
  expect((await compare())[0]).toMatchObject({ id: last.id, isLowest: true, firstOffer: { setAside: null } });
});

test('after the award both rounds read the same, and a bidder who was not asked has an ordinary loss', async () => {
  const { buyer, first, round, last, suppliers, award } = await opened([8000, 8200, 7900], 7500);
  await award(round, last, { shareRank: true, messageToOthers: 'Thank you.' });
  expect(await suppliers[2].get(pathOf(first))).toMatchObject({
    status: 'awarded',
    parts: [{ id: first.id }],
    myBid: { status: 'lost', rank: 2, message: 'Thank you.' },
  });
  const lastWords = await Promise.all(suppliers.map(async (supplier) => (await supplier.told()).at(-1)));
  expect(lastWords).toEqual(['lost', 'awarded', 'lost']);

  await buyer.post(`${pathOf(first)}/complete`);
  expect(await buyer.get(pathOf(round))).toMatchObject({ status: 'completed', need: 'review' });
  expect(await buyer.get('/tenders')).toMatchObject({
    items: [{ id: first.id, inFinalRound: true, winner: { total: 7500 } }],
    needs: { award: 0, complete: 0, review: 1 },
  });
});

test('cancelling a round that has opened ends the purchase', async () => {
  const { buyer, first, round, suppliers } = await opened([8000, 8200, 7900], 7500);
  await buyer.post(`${pathOf(round)}/cancel`, { reason: 'No budget.' });
  for (const part of [first, round])
    expect(await suppliers[1].get(pathOf(part))).toMatchObject({ status: 'cancelled', cancelReason: 'No budget.' });
  expect((await suppliers[2].told()).at(-1)).toBe('cancelled');
});

test('an award on the id of a running round calls it off, and gives the tender that holds the award', async () => {
  const { first, round, bids, award } = await running([8000, 8200, 7900], 7500);
  expect(await award(round, bids[2])).toMatchObject({ id: first.id, status: 'awarded', awards: [{ price: 7900 }] });
});

test('a supplier whose first offer won can be reviewed by its final one, which is the row of the comparison', async () => {
  const { buyer, first, bids, last, suppliers, award } = await opened([8000, 8200, 7900], 7500);
  await award(first, bids[1]);
  await buyer.post(`${pathOf(first)}/complete`);
  await buyer.post(`${pathOf(first)}/review`, { bidId: last.id, stars: 4 });
  expect(await suppliers[1].get('/account')).toMatchObject({ ratingCount: 1 });
});

test('after a cancellation, My Bids shows the first offer that stood and not a withdrawn final one', async () => {
  const { buyer, first, bids, last, suppliers } = await running([8000, 8200, 7900], 7500);
  await suppliers[1].post(`/bids/${last.id}/withdraw`);
  await buyer.post(`${pathOf(first)}/cancel`);
  expect(await suppliers[1].all('/bids')).toMatchObject([{ id: bids[1].id, outcome: 'cancelled' }]);
});

test('a supplier has one name, and a later review changes neither the comparison nor the record', async () => {
  const { buyer, first, round, last, suppliers, compare, award, record } = await running([8000, 8200, 7900], 7500);
  await suppliers[1].patch('/account', { orgName: 'Renamed' });
  await world.passDeadline(round);
  await award(round, last);
  await buyer.post(`${pathOf(round)}/complete`, { onTime: true });
  const before = [await compare(first), await record(first)];
  await buyer.post(`${pathOf(round)}/review`, { stars: 5 });
  expect([await compare(round), await record(round)]).toEqual(before);
  expect(JSON.stringify(before)).not.toContain('Renamed');
  expect(before[1]).toMatch(/Saved on the lowest offer.*>400\.00</);
});

test("a deleted supplier's bid counts in no mark or basket, but one deleted after the award changes nothing", async () => {
  const buyer = await world.buyer();
  const { tender, bids, suppliers } = await world.listOpened(buyer, 1, [[1], [2], [3]]);
  async function purge(supplier) {
    await supplier.post('/account/deletion');
    world.advance(14 * DAY);
    await Promise.all([buyer.get('/account'), suppliers[1].call('GET', '/account'), world.sweep()]);
  }
  const lowest = async () => [
    (await buyer.get(`${pathOf(tender)}/bids`)).items.filter(({ isLowest }) => isLowest).map(({ id }) => id),
    (await buyer.get(`${pathOf(tender)}/item-prices`)).baskets[0].bidIds,
  ];
  await purge(suppliers[0]);
  expect(await lowest()).toEqual([[bids[1].id], [bids[1].id]]);
  await buyer.post(`${pathOf(tender)}/award`, { bidId: bids[2].id });
  await purge(suppliers[1]);
  expect(await lowest()).toEqual([[bids[1].id], [bids[1].id]]);
});

test('the record gives no Best value to a bid that is set aside', async () => {
  const buyer = await world.buyer();
  const { tender, bids } = await world.opened(buyer, [{ price: 100 }, { price: 200 }]);
  const adjustments = [{ label: 'Freight', amount: 11 }];
  await buyer.succeed('PUT', `/bids/${bids[0].id}/assessment`, { setAside: 'Unsound', adjustments });
  const { text } = await buyer.call('GET', `${pathOf(tender)}/record?sort=value&dayValue=1`);
  expect([text.includes('>210.00<'), text.includes('>121.00<')]).toEqual([true, false]);
});

test('a corrected list is split across both rounds, loses a winner and is bought whole, in one record', async () => {
  const [buyer, suppliers] = [await world.buyer(), await world.suppliers(4)];
  const original = await world.listed(buyer, 2, { partialBids: true });
  await buyer.post(`${pathOf(original)}/notices`, { text: 'A third part is coming.' });
  const draft = await buyer.post(`${pathOf(original)}/follow-up`, { kind: 'correction', message: 'One more part.' });
  const list = [...original.items, { description: 'Part 3', quantity: 3 }];
  const { items } = await buyer.succeed('PUT', `${pathOf(draft)}/items`, { items: list });
  const first = { ...(await buyer.post(`${pathOf(draft)}/publish`)), items };
  const bids = [];
  for (const [index, supplier] of suppliers.entries())
    bids.push(await world.bidLines(supplier, first, Array(3).fill(10 + index)));
  await world.passDeadline(first);
  const round = await askFinalOffers(buyer, first, bids.slice(0, 2));
  const last = await world.bidLines(suppliers[0], { ...round, items }, [5, 20, 20]);
  await world.passDeadline(round);

  expect((await buyer.get(`${pathOf(round)}/item-prices`)).baskets).toEqual([
    { bidIds: [bids[1].id], total: 66 },
    { bidIds: [bids[1].id, last.id], total: 60 },
  ]);
  const split = (...winners) => ({ items: winners.map(({ id }, index) => ({ itemId: items[index].id, bidId: id })) });
  expect(await buyer.call('POST', `${pathOf(first)}/award`, split(last, bids[0]))).toMatchObject(
    refusal(409, 'two_offers'),
  );
  await buyer.post(`${pathOf(first)}/award`, split(last, bids[1], bids[1]));
  await buyer.post(`${pathOf(round)}/complete`, { bidId: last.id });
  await buyer.post(`/bids/${bids[1].id}/fall-through`, backedOut);
  await buyer.post(`${pathOf(round)}/award`, { bidId: bids[2].id });
  await buyer.post(`${pathOf(first)}/complete`, { bidId: bids[2].id });

  expect(await buyer.all('/tenders')).toMatchObject([
    { reference: original.reference, status: 'completed', winner: { total: 65, moreCount: 1 } },
  ]);
  const { text } = await buyer.call('GET', `${pathOf(round)}/record`);
  for (const words of ['PO-0001', 'PO-0002', 'PO-0003', 'A third part is coming.', 'One more part.', backedOut.reason])
    expect(text).toContain(words);
  for (const { receipt } of [...bids, last]) expect(text).toContain(receipt.fingerprint);
  expect(new Set(text.match(/T-\d{4}/g))).toEqual(new Set([original.reference]));
});
