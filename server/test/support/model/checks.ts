// What must hold of the server's answers, whatever has been done.
import { bidMarks, outcomeLabels } from '@tender/models';
import { expect } from 'vitest';

import { BUYER, sum, SUPPLIERS } from './purchase';

const byId = (rows) => rows.toSorted((a, b) => a.id.localeCompare(b.id));
const staying = (purchase, people) => people.filter((person) => !purchase.deleted.has(person));

async function expectOneCard(purchase, buyer) {
  const lead = purchase.round?.phase === 'published' ? purchase.round : purchase.contest;
  const cards = await buyer.all('/tenders');
  const card = cards.find(({ id }) => id === lead.id);
  expect(cards).toHaveLength(1 + purchase.detachedCount);
  expect(card).toMatchObject({ reference: 'T-0001', status: purchase.statusOf(lead) });
  expect(card.winner?.total ?? 0).toBe(sum(purchase.standingAwards.map(({ price }) => price)));
}

async function expectPart(purchase, buyer, part) {
  const tender = await buyer.get(`/tenders/${part.id}`);
  expect(tender).toMatchObject({
    status: purchase.statusOf(part),
    bidCount: part.liveOffers.length,
    termsLocked: part.locked,
    deadline: new Date(part.deadline).toISOString(),
  });
  const boughtIds = tender.awards.flatMap(({ itemIds }) => itemIds);
  expect(new Set(boughtIds).size, 'no item is awarded twice').toBe(boughtIds.length);
  if (!purchase.decidesOn(part)) return expect(tender.awards).toEqual([]);

  const idsOf = (items) => (purchase.terms.isList ? items.map((item) => part.itemIds[item]) : []);
  const awardsLike = (awards) =>
    byId(awards).map(({ id, offer, price, items }) => ({ id, bidId: offer.id, price, itemIds: idsOf(items) }));
  expect(byId(tender.awards)).toMatchObject(awardsLike(purchase.standingAwards));
  expect(byId(tender.struckAwards)).toMatchObject(awardsLike(purchase.awards.filter(({ isStruck }) => isStruck)));
  expect(tender.freedItemIds.toSorted()).toEqual(idsOf(purchase.freed).sort());
}

async function expectQuotes(purchase, buyer, part) {
  expect(byId((await buyer.get(`/tenders/${part.id}/quotes`)).items)).toMatchObject(
    byId(purchase.liveQuotes).map((quote) => ({
      id: quote.id,
      price: quote.price,
      needsConfirming: !quote.isConfirmed,
      isFixed: purchase.isFixed(quote),
    })),
  );
}

async function expectComparison(purchase, buyer, part) {
  const { status, body } = await buyer.call('GET', `/tenders/${part.id}/bids`);
  expect(status).toBe(part.wasOpened ? 200 : 403);
  if (!part.wasOpened) return;

  const counting = purchase.standingOffers.filter((offer) => purchase.counts(offer));
  const complete = counting.filter(({ items }) => items.length === purchase.items.length);
  const lowest = Math.min(...complete.map(({ price }) => price));
  expect(byId(body.items)).toMatchObject(
    byId(purchase.standingOffers).map((offer) => ({
      id: offer.id,
      price: offer.price,
      outcome: purchase.outcomeOf(offer),
      counts: purchase.counts(offer),
      canWin: purchase.canWin(offer),
      isLowest: complete.includes(offer) && offer.price === lowest,
    })),
  );
  if (!purchase.terms.isList) return;
  const { baskets } = await buyer.get(`/tenders/${part.id}/item-prices`);
  const cheapest = purchase.items.map((item) => Math.min(...counting.map(({ lines }) => lines[item] ?? Infinity)));
  expect(baskets.at(-1)?.total ?? 0).toBe(sum(cheapest.filter(Number.isFinite)));
}

/** The buyer's screens, on this one of the purchase's ids. */
export async function expectScreens(purchase, people, part) {
  if (purchase.deleted.has(BUYER)) return;
  await expectOneCard(purchase, people[BUYER]);
  await expectPart(purchase, people[BUYER], part);
  await expectQuotes(purchase, people[BUYER], part);
  await expectComparison(purchase, people[BUYER], part);
}

const rowsOf = (html) =>
  html
    .split('<tr')
    .map((row) => [...row.matchAll(/<t[dh][^>]*>(.*?)<\/t[dh]>/gs)].map(([, cell]) => cell.replace(/<[^>]+>/g, '')));

/** The record and the overview say what the screen does. */
export async function expectPapers(purchase, people) {
  if (purchase.deleted.has(BUYER) || !purchase.contest.wasOpened) return;
  const [buyer, path] = [
    people[BUYER],
    `/tenders/${(purchase.round?.wasOpened ? purchase.round : purchase.contest).id}`,
  ];
  const [{ awards, struckAwards }, { items: bids }] = [await buyer.get(path), await buyer.get(`${path}/bids`)];

  const { text } = await buyer.call('GET', `${path}/record`);
  const rows = rowsOf(text);
  const at = rows.findIndex((row) => row.includes('Marks'));
  const recorded = bids.map((_bid, place) => (column) => rows[at + 1 + place][rows[at].indexOf(column)]);
  expect(
    recorded.map((cell) => [
      cell('Supplier'),
      +cell('Price (EUR)'),
      cell('Result'),
      cell('Marks').includes(bidMarks.isLowest),
    ]),
  ).toEqual(bids.map((bid) => [bid.supplier.orgName, bid.price, outcomeLabels[bid.outcome], bid.isLowest]));
  expect(new Set(text.match(/PO-\d+/g))).toEqual(new Set([...awards, ...struckAwards].map(({ number }) => number)));

  const { currencies } = await buyer.get('/awards/overview');
  const spentOn = (name) => sum(awards.filter(({ supplierName }) => supplierName === name).map(({ price }) => price));
  expect(currencies.map(({ tenderCount }) => tenderCount)).toEqual(awards.length > 0 ? [1] : []);
  expect(new Map(currencies[0]?.suppliers.map(({ orgName, total }) => [orgName, +total]))).toEqual(
    new Map(awards.map(({ supplierName }) => [supplierName, spentOn(supplierName)])),
  );
}

/** What may be the last that a bidder has heard of a result, by how the purchase has gone for it. */
const lastWords = {
  awarded: ['awarded', 'award_grew', 'fell_through'],
  fell_through: ['fell_through', 'cancelled'],
  lost: ['lost'],
  cancelled: ['cancelled'],
};
const resultWords = Object.values(lastWords).flat();

/** Each bidder has one card in My Bids, and both it and its last notification are true. */
export async function expectLastWords(purchase, people) {
  for (const supplier of staying(purchase, SUPPLIERS).filter((each) => purchase.contest.offers[each]?.isLive)) {
    const result = purchase.resultOf(supplier);
    const cards = (await people[supplier].all('/bids')).filter(({ status }) => status !== 'withdrawn');
    expect(cards.map(({ outcome }) => outcome)).toEqual([result]);
    if (result === 'submitted') continue;
    expect(lastWords[result]).toContain((await people[supplier].told()).findLast((kind) => resultWords.includes(kind)));
  }
}

export async function expectProfilesAndNews(purchase, people) {
  for (const supplier of staying(purchase, SUPPLIERS)) {
    const awards = purchase.awardsOf(supplier);
    expect(await people[supplier].get(`/suppliers/${people[supplier].id}`)).toMatchObject({
      completedCount: awards.filter(({ isDelivered }) => isDelivered).length,
      backedOutCount: awards.filter(({ isStruck }) => isStruck).length,
      ratingCount: Number(purchase.reviewed.has(supplier)),
    });
  }
  // A purge takes a buyer's tenders in any order, so a finalist may hear of its round's end before the purchase's.
  const isChance = (kind) => kind.endsWith('_left') || (kind === 'round_called_off' && purchase.deleted.has(BUYER));
  const certain = (kinds) => kinds.filter((kind) => !isChance(kind));
  for (const person of staying(purchase, [...SUPPLIERS, BUYER]))
    expect(certain(await people[person].told())).toEqual(certain(purchase.told[person]));
}

/** Going by the screen alone, the buyer can buy every item that an offer in the running covers, and complete. */
export async function expectNoDeadEnd(purchase, people) {
  if (purchase.deleted.has(BUYER) || !['evaluating', 'awarded'].includes(purchase.status)) return;
  const [buyer, path] = [people[BUYER], `/tenders/${purchase.contest.id}`];
  const running = purchase.standingOffers.filter(
    (offer) => purchase.counts(offer) && !purchase.deleted.has(offer.supplier),
  );
  const canBeBought = purchase.unbought.filter((item) => running.some(({ items }) => items.includes(item)));
  const winners = (await buyer.get(`${path}/bids`)).items.filter(({ canWin }) => canWin).map(({ id }) => id);

  if (canBeBought.length > 0 && purchase.terms.isList) {
    const lines = (await buyer.get(`${path}/item-prices`)).items;
    const items = canBeBought.map((item) => ({
      itemId: lines[item].itemId,
      bidId: winners.find((id) => lines[item].prices.some(({ bidId }) => bidId === id)),
    }));
    await buyer.post(`${path}/award`, { items, acceptExpired: true });
  } else if (canBeBought.length > 0) await buyer.post(`${path}/award`, { bidId: winners[0], acceptExpired: true });

  let tender = await buyer.get(path);
  for (const { id } of tender.awards.filter(({ deliveredAt }) => !deliveredAt))
    tender = await buyer.post(`${path}/complete`, { awardId: id });
  if (tender.freedItemIds.length > 0) tender = await buyer.post(`${path}/complete`);
  if (tender.awards.length === 0) tender = await buyer.post(`${path}/cancel`);
  expect(tender.status).toBe(purchase.isDecided || canBeBought.length > 0 ? 'completed' : 'cancelled');
}
