import { DAY, MAX_QUOTES } from '@tender/models';
import { expect, test } from 'vitest';

import { pdf } from './support/files';
import { refusal, sharedWorld } from './support/world';

const world = sharedWorld();
const pathOf = ({ id }) => `/tenders/${id}`;
const offer = { supplierName: 'Phoned In Ltd', price: 1400, deliveryDays: 7, validityDays: 30 };
const tryQuote = (buyer, tender, more = {}) => buyer.call('POST', `${pathOf(tender)}/quotes`, { ...offer, ...more });
const quote = (buyer, tender, more = {}) => buyer.post(`${pathOf(tender)}/quotes`, { ...offer, ...more });
const quoteLines = (buyer, tender, unitPrices, more = {}) =>
  quote(buyer, tender, { price: undefined, prices: world.pricesFor(tender, unitPrices), ...more });
const quotesOf = async (buyer, tender) => (await buyer.get(`${pathOf(tender)}/quotes`)).items;
const compare = async (buyer, tender) => (await buyer.get(`${pathOf(tender)}/bids`)).items;

test('a quote is no bid: it is not counted, locks nothing, and no supplier hears of it', async () => {
  const [buyer, supplier, other] = [await world.buyer(), await world.supplier(), await world.buyer()];
  const tender = await world.publish(buyer);
  await world.invite(buyer, tender, supplier);
  const seen = () =>
    Promise.all([supplier.get(pathOf(tender)), supplier.all(`${pathOf(tender)}/history`), supplier.told()]);
  const before = await seen();

  world.advance(1000);
  const { id } = await quote(buyer, tender);
  const file = await buyer.upload('bid', id, 'their quote.pdf', pdf());
  await buyer.patch(`/quotes/${id}`, { price: 1350 });
  expect(await quotesOf(buyer, tender)).toMatchObject([
    { price: 1350, deliveryDays: 7, attachments: [{ id: file.id }] },
  ]);
  expect((await buyer.call('GET', `/attachments/${file.id}`)).bytes).toEqual(pdf());
  expect(await buyer.get(pathOf(tender))).toMatchObject({ bidCount: 0, quoteCount: 1, termsLocked: false });
  expect(await buyer.call('GET', `${pathOf(tender)}/bids`)).toMatchObject(refusal(403, 'sealed'));
  expect(await seen()).toEqual(before);
  for (const reader of [supplier, other]) {
    for (const path of [`${pathOf(tender)}/quotes`, `/bids/${id}`, `/attachments/${file.id}`])
      expect([403, 404]).toContain((await reader.call('GET', path)).status);
    expect([403, 404]).toContain((await reader.call('DELETE', `/quotes/${id}`)).status);
  }

  const stored = world.storedFiles().length;
  await buyer.delete(`/quotes/${id}`);
  expect([await quotesOf(buyer, tender), world.storedFiles().length]).toEqual([[], stored - 1]);
});

test("bad input gets a bid's own messages, and a tender takes so many quotes", async () => {
  const [buyer, supplier] = [await world.buyer(), await world.supplier()];
  const tender = await world.listed(buyer, 2);
  for (const bad of [{ deliveryDays: 0 }, { price: 5 }, { price: undefined, prices: world.pricesFor(tender, [1]) }]) {
    const asBid = await supplier.call('POST', `${pathOf(tender)}/bids`, { ...offer, ...bad });
    expect(await tryQuote(buyer, tender, bad)).toMatchObject({ status: 400, body: asBid.body });
  }
  const single = await world.publish(buyer);
  expect((await tryQuote(buyer, single, { supplierName: undefined })).body.fields).toHaveProperty('supplierName');
  expect(await tryQuote(buyer, await world.draft(buyer))).toMatchObject(refusal(409));
  for (let count = 0; count < MAX_QUOTES; count++) await quote(buyer, single);
  expect(await tryQuote(buyer, single)).toMatchObject(refusal(409, 'too_many_quotes'));
});

test('a quote is compared, ranked and awarded like a bid, and those who lost are told only that', async () => {
  const buyer = await world.buyer();
  const { tender, bids, suppliers } = await world.opened(buyer, [{ price: 1500 }]);
  const { id } = await quote(buyer, tender);
  await buyer.succeed('PUT', `/bids/${id}/assessment`, { adjustments: [{ label: 'Freight', amount: 20 }] });
  const [first] = await compare(buyer, tender);
  expect(first).toMatchObject({ id, enteredByBuyer: true, supplierId: null, isLowest: true, canWin: true });
  expect(first).toMatchObject({ supplier: { orgName: offer.supplierName }, adjustments: [{ amount: 20 }] });
  expect(first).not.toHaveProperty('receipt');
  for (const [path, body] of [
    [`/bids/${id}/messages`, { text: 'Hello' }],
    [`${pathOf(tender)}/follow-up`, { kind: 'final_round', bidIds: [id, bids[0].id] }],
  ])
    expect(await buyer.call('POST', path, body)).toMatchObject(refusal(409, 'is_quote'));

  const { award } = await buyer.post(`${pathOf(tender)}/award`, { bidId: id, shareRank: true });
  expect(award).toMatchObject({ supplierId: null, enteredByBuyer: true, supplierName: offer.supplierName });
  const lost = await suppliers[0].call('GET', pathOf(tender));
  expect(lost.body.myBid).toMatchObject({ status: 'lost', rank: 2, lostToOutsideOffer: true });
  expect(lost.text).not.toMatch(new RegExp(`Phoned|:1400|${id}`));
  expect(await buyer.call('PATCH', `/quotes/${id}`, { price: 1 })).toMatchObject(refusal(409, 'quote_fixed'));
  expect(await tryQuote(buyer, tender)).toMatchObject(refusal(409));

  expect((await buyer.call('GET', `/bids/${id}/order`)).text).toContain(offer.supplierName);
  expect((await buyer.call('GET', `${pathOf(tender)}/record`)).text).toMatch(
    /Last changed.*Bids opened.*Entered by you/s,
  );
  expect((await buyer.get('/awards/overview')).currencies[0].suppliers).toMatchObject([{ id: null, total: '1400.00' }]);
  expect(await buyer.post(`${pathOf(tender)}/complete`)).toMatchObject({ status: 'completed', need: null });
  expect(await buyer.call('POST', `${pathOf(tender)}/review`, { stars: 5 })).toMatchObject(refusal(409, 'is_quote'));
});

test('quotes alone wait for an award, and one that falls through counts against nobody', async () => {
  const buyer = await world.buyer();
  const tender = await world.publish(buyer);
  const [cheap, dear] = [await quote(buyer, tender), await quote(buyer, tender, { price: 1900 })];
  await world.passDeadline(tender);
  expect(await buyer.get('/tenders')).toMatchObject({ needs: { award: 1 } });
  await buyer.post(`${pathOf(tender)}/award`, { bidId: cheap.id });
  expect(await buyer.post(`/bids/${cheap.id}/fall-through`, { reason: 'Sold out' })).toMatchObject({
    struckAwards: [{ supplierId: null, backedOut: false }],
  });
  expect(await buyer.call('DELETE', `/quotes/${cheap.id}`)).toMatchObject(refusal(409, 'quote_fixed'));
  expect(await buyer.patch(`/quotes/${dear.id}`, { price: 1800 })).toMatchObject({ isFixed: false, price: 1800 });
});

test('it stands through a final round, joins baskets, and a new one can take freed items', async () => {
  const buyer = await world.buyer();
  const { tender, bids, suppliers } = await world.listOpened(buyer, 2, [[9, 5]]);
  const early = await quoteLines(buyer, tender, [1, 9]);
  const input = { kind: 'final_round', bidIds: [bids[0].id], deadline: world.inHours(2) };
  const round = await buyer.post(`${pathOf(await buyer.post(`${pathOf(tender)}/follow-up`, input))}/publish`);
  world.advance(1000);
  const last = await world.bidLines(suppliers[0], { ...round, items: tender.items }, [9, 4]);
  await world.passDeadline(round);
  const { baskets } = await buyer.get(`${pathOf(round)}/item-prices`);
  expect(baskets.at(-1)).toEqual({ bidIds: [early.id, last.id], total: 9 });

  const items = [early, last].map(({ id }, index) => ({ itemId: tender.items[index].id, bidId: id }));
  await buyer.post(`${pathOf(round)}/award`, { items });
  await buyer.post(`/bids/${last.id}/fall-through`, { reason: 'No stock', backedOut: true });
  for (let step = 0; step < 2; step++) {
    world.advance(20 * DAY);
    await buyer.get('/account');
  }
  const late = await quoteLines(buyer, { ...round, items: tender.items }, [null, 6], { supplierName: 'Latecomer' });
  await buyer.upload('bid', late.id, 'late.pdf', pdf());
  expect(await quotesOf(buyer, tender)).toMatchObject([{ isFixed: true }, { isFixed: false }]);
  const { awards } = await buyer.post(`${pathOf(tender)}/award`, { bidId: late.id });
  expect(awards).toMatchObject([{ supplierName: 'Latecomer', price: 12, acceptedExpired: false }, { price: 1 }]);
});

test('after a change of terms or a correction it is carried over, and counts once it is confirmed', async () => {
  const buyer = await world.buyer();
  const requirements = [{ text: 'Insured', kind: 'must_have' }];
  const original = await world.listed(buyer, 2, { requirements });
  const answers = [{ requirementId: original.requirements[0].id, met: true }];
  const [kept, stale] = [
    await quoteLines(buyer, original, [3, 4], { answers }),
    await quoteLines(buyer, original, [1, 1], { answers }),
  ];
  const file = await buyer.upload('bid', kept.id, 'quote.pdf', pdf());
  await buyer.succeed('PUT', `${pathOf(original)}/items`, { items: [{ ...original.items[0], quantity: 10 }] });
  const find = async (tender) => (await quotesOf(buyer, tender)).find(({ id }) => id === kept.id);
  expect(await find(original)).toMatchObject({ needsConfirming: true, price: 30, prices: [{ unitPrice: 3 }] });
  expect(await buyer.patch(`/quotes/${kept.id}`, {})).toMatchObject({ needsConfirming: false, price: 30 });

  const draft = await buyer.post(`${pathOf(original)}/follow-up`, { kind: 'correction' });
  const correction = await buyer.post(`${pathOf(draft)}/publish`);
  expect(await find(correction)).toMatchObject({
    tenderId: correction.id,
    needsConfirming: true,
    answers: [{ requirementId: correction.requirements[0].id, met: true }],
    attachments: [{ id: file.id }],
  });
  await world.passDeadline(correction);
  expect(await compare(buyer, correction)).toEqual([]);
  await buyer.patch(`/quotes/${kept.id}`, {});
  expect(await compare(buyer, correction)).toMatchObject([{ id: kept.id, price: 30, documentCount: 1 }]);
  expect((await buyer.get(`${pathOf(correction)}/item-prices`)).baskets).toEqual([{ bidIds: [kept.id], total: 30 }]);
  expect(await buyer.call('POST', `${pathOf(correction)}/award`, { bidId: stale.id })).toMatchObject(
    refusal(409, 'needs_confirming'),
  );
});

test('a price in another currency is not carried over, and must be typed again', async () => {
  const buyer = await world.buyer();
  const tender = await world.publish(buyer);
  const { id } = await quote(buyer, tender);
  await buyer.patch(pathOf(tender), { currency: 'GBP' });
  expect(await quotesOf(buyer, tender)).toMatchObject([{ price: null, needsConfirming: true }]);
  expect((await buyer.call('PATCH', `/quotes/${id}`, {})).body.fields).toHaveProperty('price');
  expect(await buyer.patch(`/quotes/${id}`, { price: 1200 })).toMatchObject({ price: 1200, needsConfirming: false });
});

test('that its contact has bid too shows only after the opening, and its name outlasts the contact', async () => {
  const [buyer, supplier] = [await world.buyer(), await world.supplier()];
  const tender = await world.publish(buyer);
  const contacts = [{ name: 'Alder', email: 'alder@example.com' }];
  const [contact] = (await buyer.post('/contacts', { contacts })).items;
  const [{ url }] = (await buyer.post(`${pathOf(tender)}/invite-contacts`, { contactIds: [contact.id] })).items;
  await supplier.post('/invite-links/claim', { token: url.split('#')[1] });
  const bid = await world.bid(supplier, tender);

  const entered = await quote(buyer, tender, { supplierName: undefined, contactId: contact.id });
  expect(entered).toMatchObject({ supplierName: 'Alder' });
  expect(entered).not.toHaveProperty('alsoBidId');
  await world.passDeadline(tender);
  expect(await quotesOf(buyer, tender)).toMatchObject([{ alsoBidId: bid.id }]);
  await buyer.delete(`/contacts/${contact.id}`);
  expect(await quotesOf(buyer, tender)).toMatchObject([{ supplierName: 'Alder', contactId: null }]);
});

test("the purge of its buyer takes a quote's name, words and files, and keeps an awarded amount", async () => {
  const buyer = await world.buyer();
  const [running, decided] = [
    await world.publish(buyer, { deadline: world.inHours(900) }),
    await world.listed(buyer, 1),
  ];
  const stored = world.storedFiles().length;
  const words = { supplierName: 'Vanishing Ltd', note: 'Vanishing note' };
  const prices = [{ itemId: decided.items[0].id, unitPrice: 77, note: 'Vanishing line' }];
  const quotes = [
    await quote(buyer, running, words),
    await quote(buyer, decided, { ...words, price: undefined, prices }),
  ];
  for (const { id } of quotes) await buyer.upload('bid', id, 'Vanishing.pdf', pdf());
  await world.passDeadline(decided);
  await buyer.post(`${pathOf(decided)}/award`, { bidId: quotes[1].id });
  await buyer.post('/account/deletion');
  world.advance(14 * DAY);
  await world.sweep();
  await world.sweep();

  const rowsOf = (table) => world.context.db.selectFrom(table).selectAll().execute();
  const left = await Promise.all(['bids', 'quotes', 'linePrices', 'winners', 'attachments'].map(rowsOf));
  expect(JSON.stringify(left)).not.toMatch(/vanishing/i);
  expect(world.storedFiles()).toHaveLength(stored);
  expect(await rowsOf('awards')).toContainEqual(expect.objectContaining({ bidId: quotes[1].id, amount: 7700 }));
});
