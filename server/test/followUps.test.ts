import { describe, expect, test } from 'vitest';

import { pdf } from './support/files';
import { refusal, sharedWorld, statusesOf } from './support/world';
import { awardTender } from '../src/features/decision/awards/award';

const world = sharedWorld();
const pathOf = ({ id }) => `/tenders/${id}`;
const followUp = (buyer, tender, input) => buyer.call('POST', `${pathOf(tender)}/follow-up`, input);
const correction = async (buyer, tender) => (await followUp(buyer, tender, { kind: 'correction' })).body;
const publish = (buyer, tender) => buyer.call('POST', `${pathOf(tender)}/publish`);
const award = (buyer, tender, bid, more = {}) =>
  buyer.call('POST', `${pathOf(tender)}/award`, { bidId: bid.id, ...more });
const results = async (supplier) =>
  (await supplier.told()).filter((kind) => ['awarded', 'lost', 'cancelled'].includes(kind));

test('a notice reaches those who follow the tender, and changes no term', async () => {
  const [buyer, bidder, other] = [await world.buyer(), await world.supplier(), await world.supplier()];
  const tender = await world.publish(buyer);
  await world.bid(bidder, tender);
  await buyer.post(`${pathOf(tender)}/notices`, { text: 'Use gate 3.' });
  expect(await other.all(`${pathOf(tender)}/notices`)).toMatchObject([{ text: 'Use gate 3.' }]);
  expect([await bidder.told(), await other.told()]).toEqual([['notice_posted'], []]);
  await buyer.post(`${pathOf(tender)}/cancel`, { reason: 'The project is off.' });
  expect(await bidder.get(pathOf(tender))).toMatchObject({ termsVersion: 1, cancelReason: 'The project is off.' });
  expect(await buyer.call('POST', `${pathOf(tender)}/notices`, { text: 'More' })).toMatchObject(refusal(409));
});

test('a draft can be deleted with its files, and nothing else can', async () => {
  const buyer = await world.buyer();
  const [draft, before] = [await world.draft(buyer), world.storedFiles().length];
  await buyer.upload('tender', draft.id, 'plan.pdf', pdf());
  expect(await (await world.buyer()).call('DELETE', pathOf(draft))).toMatchObject(refusal(404));
  await buyer.delete(pathOf(draft));
  expect(await buyer.call('GET', pathOf(draft))).toMatchObject(refusal(404));
  expect(world.storedFiles()).toHaveLength(before);
  expect(await buyer.call('DELETE', pathOf(await world.publish(buyer)))).toMatchObject(refusal(409));
});

describe('a correction', () => {
  test('replaces the original, whose bids stay sealed, and takes over its invitees and links', async () => {
    const [buyer, [bidder, invitee, newcomer]] = [await world.buyer(), await world.suppliers(3)];
    const original = await world.publish(buyer, { visibility: 'closed' });
    await world.invite(buyer, original, bidder, invitee);
    const { token } = await buyer.post(`${pathOf(original)}/invite-links`, { label: 'A mill' });
    const bid = await world.bid(bidder, original);
    const file = await bidder.upload('bid', bid.id, 'offer.pdf', pdf());

    const draft = await correction(buyer, original);
    expect(draft).toMatchObject({ status: 'draft', follows: original.id, deadline: original.deadline });
    expect(await followUp(buyer, original, { kind: 'correction' })).toMatchObject(refusal(409, 'already_followed'));
    expect(await bidder.get(pathOf(original))).toMatchObject({ followedBy: null });
    expect(await buyer.call('PATCH', pathOf(draft), { visibility: 'open' })).toMatchObject(refusal(400));
    await buyer.patch(pathOf(draft), { deliveryPlace: 'Gate 3', message: 'The gate was wrong.' });
    await publish(buyer, draft);

    expect(await bidder.get(pathOf(original))).toMatchObject({ status: 'cancelled', followedBy: draft.id });
    expect((await bidder.get('/notifications')).items[0]).toMatchObject({ type: 'invited', tenderId: draft.id });
    expect(await bidder.get(pathOf(draft))).toMatchObject({
      follows: original.id,
      message: 'The gate was wrong.',
      myBid: null,
      previousBid: { price: 1500, deliveryDays: 10, attachments: [{ id: file.id }] },
    });
    expect(await newcomer.post('/invite-links/claim', { token })).toMatchObject({ tenderId: draft.id });
    expect(await newcomer.get(pathOf(draft))).toMatchObject({ follows: null, previousBid: null });

    const again = await world.bid(bidder, draft);
    const owner = { ownerType: 'bid', ownerId: again.id };
    expect(await invitee.call('POST', `/attachments/${file.id}/copy`, owner)).toMatchObject(refusal(404));
    const copy = await bidder.post(`/attachments/${file.id}/copy`, owner);
    await world.passDeadline(original);
    expect((await buyer.call('GET', `/attachments/${copy.id}`)).bytes).toEqual(pdf());
    expect(await buyer.call('GET', `${pathOf(original)}/bids`)).toMatchObject(refusal(403, 'sealed'));
  });

  test('carries a price over only where the currency and the goods are the same', async () => {
    const [buyer, supplier] = [await world.buyer(), await world.supplier()];
    const [bolts, nuts] = [
      { description: 'Bolts', quantity: 2, unit: 'pcs' },
      { description: 'Nuts', quantity: 5, unit: 'pcs' },
    ];
    const requirements = [{ text: 'Insured', kind: 'must_have' }];
    const original = await world.listed(buyer, [bolts, nuts], { requirements });
    await world.bidLines(supplier, original, [3, 4], {
      answers: [{ requirementId: original.requirements[0].id, met: true }],
    });
    const draft = await correction(buyer, original);
    const { items } = await buyer.succeed('PUT', `${pathOf(draft)}/items`, {
      items: [
        { ...nuts, unit: 'boxes' },
        { ...bolts, quantity: 20 },
      ],
    });
    await publish(buyer, draft);
    const previous = async (tender) => (await supplier.get(pathOf(tender))).previousBid;
    expect(await previous(draft)).toMatchObject({
      prices: [{ itemId: items[1].id, unitPrice: 3 }],
      answers: [{ requirementId: draft.requirements[0].id, met: true }],
    });
    await buyer.post(`${pathOf(draft)}/notices`, { text: 'Use gate 3.' });
    expect(await supplier.told()).toEqual(['corrected', 'notice_posted']);

    const second = await correction(buyer, draft);
    await buyer.patch(pathOf(second), { currency: 'GBP' });
    await publish(buyer, second);
    expect(await previous(second)).toMatchObject({ tenderId: original.id, price: null, prices: [] });

    const single = await world.publish(buyer);
    await world.bid(supplier, single);
    const larger = await buyer.patch(pathOf(await correction(buyer, single)), { quantity: 400 });
    await publish(buyer, larger);
    expect(await previous(larger)).toMatchObject({ price: null, deliveryDays: 10 });
  });

  test('cannot be published once the original has ended, and frees it when deleted', async () => {
    const buyer = await world.buyer();
    const original = await world.publish(buyer);
    await buyer.delete(pathOf(await correction(buyer, original)));
    const draft = await buyer.patch(pathOf(await correction(buyer, original)), { deadline: world.inHours(50) });
    await world.passDeadline(original);
    expect(await publish(buyer, draft)).toMatchObject(refusal(409));
    expect(await buyer.get(pathOf(original))).toMatchObject({ status: 'evaluating' });
  });

  test('takes over the notices and the questions, open ones too, under the same reference and card', async () => {
    const [buyer, [asker, other]] = [await world.buyer(), await world.suppliers(2)];
    const original = await world.publish(buyer);
    const ask = (text) => asker.post(`${pathOf(original)}/questions`, { text });
    await buyer.post(`/questions/${(await ask('Galvanised?')).id}/answer`, { text: 'Yes.' });
    const open = await ask('Which gate?');
    await buyer.post(`${pathOf(original)}/notices`, { text: 'Lorries until 15 h.' });
    await world.bid(asker, original);
    const draft = await correction(buyer, original);
    expect(await buyer.all('/tenders')).toMatchObject([{ id: original.id }]);
    await publish(buyer, draft);

    await buyer.post(`/questions/${open.id}/answer`, { text: 'Gate 3.' });
    expect((await asker.get('/notifications')).items[0]).toMatchObject({ detail: 'answered', tenderId: draft.id });
    const answers = (await other.all(`${pathOf(draft)}/questions`)).map(({ answer }) => answer);
    expect(answers.sort()).toEqual(['Gate 3.', 'Yes.']);
    expect(await other.all(`${pathOf(draft)}/notices`)).toMatchObject([{ text: 'Lorries until 15 h.' }]);

    expect(await buyer.all('/tenders')).toMatchObject([{ id: draft.id, reference: original.reference }]);
    expect(await asker.get(pathOf(original))).toMatchObject({ status: 'cancelled', replaced: true, leadId: draft.id });
    expect(await asker.all('/bids')).toMatchObject([{ tenderId: original.id, tender: { replaced: true } }]);
    await world.bid(asker, draft);
    expect(await asker.all('/bids')).toMatchObject([{ tenderId: draft.id }]);
    expect(await other.all(`${pathOf(original)}/history`)).toMatchObject([
      { event: 'published' },
      { event: 'notice_posted' },
      { event: 'published', part: 'correction' },
    ]);
  });

  test("keeps the original's extension, unless the buyer gave it a deadline of its own", async () => {
    const buyer = await world.buyer();
    for (const chosen of [undefined, world.inHours(9)]) {
      const original = await world.publish(buyer);
      const draft = await buyer.patch(pathOf(await correction(buyer, original)), { deadline: chosen });
      const { deadline } = await buyer.post(`${pathOf(original)}/extend`, { deadline: world.inHours(48) });
      expect((await publish(buyer, draft)).body.deadline).toBe(chosen ?? deadline);
    }
  });

  test('that came too late stands in the way of nothing, and can be a new tender', async () => {
    const buyer = await world.buyer();
    const original = await world.publish(buyer);
    const bid = await world.bid(await world.supplier(), original);
    const draft = await buyer.patch(pathOf(await correction(buyer, original)), { title: 'Better steel tube' });
    await world.passDeadline(original);
    expect((await followUp(buyer, original, { kind: 'final_round', bidIds: [bid.id] })).status).toBe(200);
    expect(await buyer.call('POST', `${pathOf(original)}/detach`)).toMatchObject(refusal(409));

    expect(await buyer.post(`${pathOf(draft)}/detach`)).toMatchObject({
      reference: 'T-0002',
      title: 'Better steel tube',
      follows: null,
      deadline: null,
      parts: [{ id: draft.id }],
    });
    await buyer.patch(pathOf(draft), { deadline: world.inHours(5) });
    await publish(buyer, draft);
    expect(await buyer.all('/tenders')).toMatchObject([
      { id: original.id, status: 'evaluating' },
      { id: draft.id, status: 'published' },
    ]);
  });

  test('races a bid: its bidder is either refused or told where to go', async () => {
    const [buyer, supplier] = [await world.buyer(), await world.supplier()];
    for (let round = 0; round < 6; round++) {
      const original = await world.publish(buyer);
      const draft = await correction(buyer, original);
      const steps = [
        () => supplier.call('POST', `${pathOf(original)}/bids`, { price: 1, deliveryDays: 1, validityDays: 1 }),
        () => publish(buyer, draft),
      ];
      const answers = await Promise.all((round % 2 ? steps : steps.toReversed()).map((step) => step()));
      const [bid, publishing] = round % 2 ? answers : answers.toReversed();
      expect(publishing.status).toBe(200);
      expect([bid.body.code, await supplier.told(draft.id)]).toEqual(
        bid.status === 200 ? [undefined, ['corrected']] : ['tender_cancelled', []],
      );
    }
  });
});

describe('a final round', () => {
  /** The first two of three bidders are asked. */
  async function running(buyer) {
    const {
      tender: first,
      bids,
      suppliers,
    } = await world.opened(buyer, [{ price: 1000 }, { price: 1100 }, { price: 1900 }]);
    await buyer.succeed('PUT', `/bids/${bids[1].id}/assessment`, { adjustments: [{ label: 'Freight', amount: 40 }] });
    const bidIds = [bids[0].id, bids[1].id];
    const { body: draft } = await followUp(buyer, first, {
      kind: 'final_round',
      bidIds,
      message: 'Your best, please.',
    });
    await buyer.patch(pathOf(draft), { deadline: world.inHours(2) });
    return { first, bids, suppliers, round: (await publish(buyer, draft)).body };
  }

  test('is closed to all but its finalists, keeps the terms, and waits in place of the first tender', async () => {
    const buyer = await world.buyer();
    const { first, round, suppliers, bids } = await running(buyer);
    expect(round).toMatchObject({
      visibility: 'closed',
      finalists: [{ bidId: bids[0].id, price: 1000 }, { price: 1100 }],
    });
    expect(await suppliers[1].get(pathOf(round))).toMatchObject({
      message: 'Your best, please.',
      previousBid: { price: 1100 },
    });
    expect(await suppliers[2].call('GET', pathOf(round))).toMatchObject(refusal(404));
    expect(await suppliers[2].get(pathOf(first))).toMatchObject({ followedBy: null, status: 'evaluating' });
    expect((await buyer.get('/tenders')).needs.award).toBe(0);
    for (const [method, path, body] of [
      ['PATCH', '', { quantity: 1 }],
      ['POST', '/invitations', { supplierIds: [suppliers[2].id] }],
      ['POST', '/invite-links', { label: 'Another' }],
      ['POST', '/follow-up', { kind: 'correction' }],
    ])
      expect(await buyer.call(method, pathOf(round) + path, body)).toMatchObject(refusal(409));

    await buyer.post(`${pathOf(round)}/cancel`);
    expect(await buyer.get(pathOf(first))).toMatchObject({ status: 'evaluating', need: 'award', followedBy: null });
    await buyer.succeed('PUT', `/bids/${bids[2].id}/assessment`, { setAside: 'Too dear' });
    expect(await followUp(buyer, first, { kind: 'final_round', bidIds: [bids[2].id] })).toMatchObject(
      refusal(409, 'bid_set_aside'),
    );
  });

  test('ends unopened when the first tender is awarded or cancelled', async () => {
    const buyer = await world.buyer();
    const awarded = await running(buyer);
    await world.bid(awarded.suppliers[0], awarded.round, { price: 1 });
    await award(buyer, awarded.first, awarded.bids[1]);
    expect(await Promise.all(awarded.suppliers.map(results))).toEqual([['lost'], ['awarded'], ['lost']]);
    expect(await awarded.suppliers[0].all('/tenders?invited=true')).toMatchObject([{ decidedElsewhere: true }]);

    const cancelled = await running(buyer);
    await buyer.post(`${pathOf(cancelled.first)}/cancel`);
    expect(await Promise.all(cancelled.suppliers.map(results))).toEqual([['cancelled'], ['cancelled'], ['cancelled']]);
    await world.passDeadline(cancelled.round);
    for (const { round } of [awarded, cancelled]) {
      expect(await buyer.get(pathOf(round))).toMatchObject({ status: 'cancelled', openedAt: null });
    }
    expect(
      await buyer.post(`/bids/${awarded.bids[1].id}/fall-through`, { reason: 'Gone', backedOut: false }),
    ).toMatchObject({ need: 'award' });
  });

  test('and its first tender cannot both be awarded', async () => {
    const buyer = await world.buyer();
    for (let turn = 0; turn < 4; turn++) {
      const { first, round, suppliers, bids } = await running(buyer);
      const last = await world.bid(suppliers[1], round);
      await world.passDeadline(round);
      await world.sweep();
      // As two servers would, with no lane to put the buyer's writes in line.
      const actor = { id: buyer.id, role: 'buyer' };
      const tries = [
        [first, bids[0]],
        [round, last],
      ].map(
        ([tender, bid]) =>
          () =>
            awardTender(world.context, actor, tender.id, { bidId: bid.id }),
      );
      const outcomes = await Promise.allSettled((turn % 2 ? tries : tries.toReversed()).map((each) => each()));
      expect(statusesOf(outcomes.map(({ reason }) => reason ?? { status: 200 }))).toEqual([200, 409]);
      expect((await Promise.all(suppliers.map(results))).flat().sort()).toEqual(['awarded', 'lost', 'lost']);
    }
  });
});
