import { describe, expect, test } from 'vitest';

import { refusal, sharedWorld } from './support/world';

const world = sharedWorld();
const requirements = [
  { text: 'Insured for 5 million', kind: 'must_have' },
  { text: 'Payment terms', kind: 'question' },
];
const answering = ({ requirements: [insured, payment] }, met, text = '30 days') => [
  { requirementId: insured.id, met },
  { requirementId: payment.id, text },
];
const assess = (buyer, { id }, assessment) => buyer.call('PUT', `/bids/${id}/assessment`, assessment);
const compared = async (buyer, { id }, query = '') => (await buyer.get(`/tenders/${id}/bids?${query}`)).items;

/** A year's cleaning: a bid for one month, a quick one with no insurance, and two sound ones. */
async function cleaning() {
  const buyer = await world.buyer();
  const tender = await world.publish(buyer, { requirements, budget: 31_000 });
  const suppliers = await world.suppliers(4);
  const offers = [
    [2650, 10, true],
    [29_000, 2, false],
    [31_200, 7, true],
    [31_000, 14, true],
  ];
  const bids = [];
  for (const [index, [price, deliveryDays, met]] of offers.entries())
    bids.push(await world.bid(suppliers[index], tender, { price, deliveryDays, answers: answering(tender, met) }));
  await world.passDeadline(tender);
  return { buyer, tender, suppliers, bids };
}

describe('requirements', () => {
  test('are terms, and keep their ids while their words stand', async () => {
    const buyer = await world.buyer();
    const tender = await world.publish(buyer, { requirements });
    const path = `/tenders/${tender.id}`;
    expect(await buyer.patch(path, { requirements })).toMatchObject({
      termsVersion: 1,
      requirements: tender.requirements,
    });
    const edited = await buyer.patch(path, { requirements: [requirements[1], requirements[1]] });
    expect(edited).toMatchObject({ termsVersion: 2, requirements: [tender.requirements[1], requirements[1]] });
    expect(edited.requirements[1].id).not.toBe(edited.requirements[0].id);
    expect((await buyer.post(`${path}/duplicate`)).requirements).toMatchObject([requirements[1], requirements[1]]);
    expect((await buyer.call('PATCH', path, { requirements: Array(21).fill(requirements[0]) })).body.message).toContain(
      '20',
    );
  });

  test('must all be answered; a no is taken, and the answers stand in the receipt', async () => {
    const [buyer, supplier] = [await world.buyer(), await world.supplier()];
    const tender = await world.publish(buyer, { requirements });
    const [insured, payment] = answering(tender, false);
    const refused = async (answers) =>
      Object.keys(
        (
          await supplier.call('POST', `/tenders/${tender.id}/bids`, {
            price: 1,
            deliveryDays: 1,
            validityDays: 1,
            answers,
          })
        ).body.fields,
      );
    expect(await refused(undefined)).toEqual(['answers']);
    expect(
      await refused([
        { ...insured, met: undefined },
        { ...payment, text: ' ' },
      ]),
    ).toEqual(['answers.0.met', 'answers.1.text']);
    expect(await refused([insured, insured])).toEqual(['answers.1.requirementId', 'answers']);

    const bid = await world.bid(supplier, tender, { answers: [payment, insured] });
    expect(await supplier.patch(`/bids/${bid.id}`, { price: 900 })).toMatchObject({ answers: [insured, payment] });
    await supplier.patch(`/bids/${bid.id}`, { answers: answering(tender, true) });
    const statements = (await supplier.all(`/bids/${bid.id}/receipts`)).map(({ statement }) => JSON.parse(statement));
    expect(statements.map(({ answers }) => answers[0].met)).toEqual([true, false, false]);
  });
});

describe('setting aside', () => {
  test('takes a bid out of every mark and rank, keeps it at the foot, and can be undone', async () => {
    const { buyer, tender, bids, suppliers } = await cleaning();
    expect(await compared(buyer, tender)).toMatchObject([
      { isLowest: true, unusuallyLow: true },
      { isFastest: true, meetsRequirements: false, setAside: null },
      {},
      { gapToLowest: 28_550 },
    ]);
    for (const bid of bids.slice(0, 3)) await assess(buyer, bid, { setAside: 'Not like for like' });
    expect((await assess(buyer, bids[2], { setAside: null })).body).toMatchObject({ id: bids[2].id, gapToLowest: 200 });
    const none = {
      setAside: 'Not like for like',
      isLowest: false,
      isFastest: false,
      unusuallyLow: false,
      gapToLowest: null,
    };
    expect(await compared(buyer, tender, 'sort=delivery')).toMatchObject([
      { price: 31_200, isFastest: true, overBudget: true },
      { price: 31_000, isLowest: true },
      none,
      none,
    ]);

    const award = (bid) => buyer.call('POST', `/tenders/${tender.id}/award`, { bidId: bid.id, shareRank: true });
    expect(await award(bids[0])).toMatchObject(refusal(409, 'bid_set_aside'));
    await award(bids[2]);
    const own = await Promise.all(suppliers.map((supplier, index) => supplier.get(`/bids/${bids[index].id}`)));
    expect(own.map(({ rank }) => rank)).toEqual([undefined, undefined, undefined, 1]);
    expect((await suppliers[0].all(`/tenders/${tender.id}/history`)).map(({ event }) => event)).toEqual([
      'published',
      'opened',
      'awarded',
    ]);
    expect(await assess(buyer, bids[0], { setAside: null })).toMatchObject(refusal(409));
  });

  test("leaves a bid's lines in the grid, and takes them out of the marks and the baskets", async () => {
    const buyer = await world.buyer();
    const { tender, bids } = await world.listOpened(buyer, 2, [
      [1, 1],
      [20, null],
      [21, null],
    ]);
    await assess(buyer, bids[0], { setAside: 'Prices per 100' });
    const { items, baskets } = await buyer.get(`/tenders/${tender.id}/item-prices`);
    expect(items.map(({ prices }) => prices.map(({ isLowest, farOff }) => farOff ?? isLowest))).toEqual([
      [false, true, false],
      [false],
    ]);
    expect(baskets).toEqual([{ bidIds: [bids[1].id], total: 20 }]);
  });
});

test('adjustments change Best value and nothing else', async () => {
  const { buyer, tender, bids } = await cleaning();
  const adjustments = [
    { label: 'Freight', amount: 400 },
    { label: 'Five-year warranty', amount: -3000.01 },
  ];
  await assess(buyer, bids[2], { adjustments });
  await assess(buyer, bids[0], { setAside: 'For one month' });
  expect((await compared(buyer, tender, 'sort=value')).map(({ price }) => price)).toEqual([
    31_200, 29_000, 31_000, 2650,
  ]);
  expect(await compared(buyer, tender)).toMatchObject([
    { price: 29_000, isLowest: true },
    {},
    { price: 31_200, adjustments },
    {},
  ]);
  expect((await assess(buyer, bids[2], { adjustments: Array(11).fill(adjustments[0]) })).body.message).toContain('10');
});

test('an assessment that names what it replaces is refused once that has changed', async () => {
  const { buyer, tender, bids } = await cleaning();
  const [freight, keys] = [[{ label: 'Freight', amount: 400 }], [{ label: 'Keys', amount: 9.5 }]];
  await assess(buyer, bids[0], { adjustments: freight, replaces: { adjustments: [] } });
  const late = await assess(buyer, bids[0], { adjustments: keys, replaces: { adjustments: [] } });
  expect(late).toMatchObject({ status: 409, body: { code: 'changed_meanwhile' } });
  expect((await compared(buyer, tender))[0].adjustments).toEqual(freight);

  await assess(buyer, bids[0], { adjustments: keys, replaces: { adjustments: freight } });
  expect((await compared(buyer, tender))[0].adjustments).toEqual(keys);
});

test('a thread is begun by the buyer after the opening, tells the other party, and changes no bid', async () => {
  const { buyer, bids, suppliers } = await cleaning();
  const [bidder, rival] = suppliers;
  const path = `/bids/${bids[0].id}/messages`;
  expect(await bidder.call('POST', path, { text: 'Hello?' })).toMatchObject(refusal(409, 'no_thread'));
  await buyer.post(path, { text: 'Is this for a year?' });
  await bidder.post(path, { text: 'For one month.' });
  for (const reader of [buyer, bidder])
    expect(await reader.all(path)).toMatchObject([{ from: 'buyer' }, { from: 'supplier', text: 'For one month.' }]);
  expect(await rival.call('GET', path)).toMatchObject(refusal(404));
  expect((await buyer.get('/notifications')).items[0]).toMatchObject({ detail: 'bidder_wrote', bidId: bids[0].id });
  expect((await bidder.told()).at(-1)).toBe('buyer_wrote');
  expect(await bidder.get(`/bids/${bids[0].id}`)).toMatchObject({
    receipt: bids[0].receipt,
    thread: { messageCount: 2, lastFrom: 'supplier' },
  });

  const sealed = await world.bid(bidder, await world.publish(buyer));
  expect(await buyer.call('POST', `/bids/${sealed.id}/messages`, { text: 'Who are you?' })).toMatchObject(refusal(404));
});

test('a private budget is kept from suppliers, and a change to it is no news to them', async () => {
  const [buyer, supplier] = [await world.buyer(), await world.supplier()];
  const tender = await world.publish(buyer, { budget: 31_000, privateBudget: true });
  await world.invite(buyer, tender, supplier);
  const seen = () =>
    Promise.all([supplier.get(`/tenders/${tender.id}`), supplier.all('/tenders?invited=true'), supplier.told()]);
  await seen();
  const before = await seen();
  world.advance(1000);
  expect(await buyer.patch(`/tenders/${tender.id}`, { budget: 32_000 })).toMatchObject({ budget: 32_000 });
  expect(await seen()).toEqual(before);
  expect(before).toMatchObject([{ budget: null }, [{ budget: null }], ['invited']]);
});

test('the record tells the whole decision, and the purge takes its words out', async () => {
  const { buyer, tender, bids, suppliers } = await cleaning();
  await buyer.post(`/bids/${bids[0].id}/messages`, { text: 'Is this for a year?' });
  await suppliers[0].post(`/bids/${bids[0].id}/messages`, { text: 'For one month.' });
  await assess(buyer, bids[0], { setAside: 'Priced one month' });
  await assess(buyer, bids[2], { adjustments: [{ label: 'Windows included', amount: -900 }] });
  await buyer.post(`/tenders/${tender.id}/award`, { bidId: bids[2].id });
  const words = [
    'Insured for 5 million',
    '30 days',
    'Is this for a year?',
    'For one month.',
    'Priced one month',
    'Windows included',
  ];
  const { text } = await buyer.call('GET', `/tenders/${tender.id}/record`);
  for (const part of [...words, 'Fails a must-have', '30,300.00']) expect(text).toContain(part);
  expect(text).not.toContain('28,550');

  for (const account of [buyer, ...suppliers]) await account.post('/account/deletion');
  world.advance(15 * 24 * 3_600_000);
  await world.sweep();
  const { db } = world.context;
  const left = await Promise.all([
    db.selectFrom('tenders').selectAll().where('id', '=', tender.id).execute(),
    db.selectFrom('bids').selectAll().where('tenderId', '=', tender.id).execute(),
    db.selectFrom('bidders').selectAll().where('id', '=', bids[0].id).execute(),
    db.selectFrom('messages').selectAll().where('bidderId', '=', bids[0].id).execute(),
  ]);
  expect(words.filter((word) => JSON.stringify(left).includes(word))).toEqual([]);
});
