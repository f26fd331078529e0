import { DAY, HOUR } from '@tender/models';
import { describe, expect, test } from 'vitest';

import { refusal, sharedWorld } from './support/world';

const world = sharedWorld();
const titlesOf = (items) => items.map(({ title }) => title);
const at = (offset) => new Date(world.now() + offset).toISOString();

describe('publishing', () => {
  test('a draft may be empty, and Publish reports everything missing at once', async () => {
    const buyer = await world.buyer();
    const draft = await buyer.post('/tenders', {});
    const { body } = await buyer.call('POST', `/tenders/${draft.id}/publish`);
    expect(Object.keys(body.fields).sort()).toEqual([
      'category',
      'currency',
      'deadline',
      'deliveryPlace',
      'description',
      'quantity',
      'title',
      'unit',
    ]);
    expect((await buyer.get(`/tenders/${draft.id}`)).status).toBe('draft');
  });

  test.each([
    [HOUR - 1, 'too soon'],
    [HOUR, null],
    [180 * DAY, null],
    [180 * DAY + 1, 'too far'],
  ])('a deadline %i ms ahead gives %s', async (offset, problem) => {
    const buyer = await world.buyer();
    const draft = await world.draft(buyer, { deadline: at(offset) });
    const { body } = await buyer.call('POST', `/tenders/${draft.id}/publish`);
    expect(body).toMatchObject(
      problem ? { fields: { deadline: expect.stringContaining(problem) } } : { status: 'published' },
    );
  });

  test('lengths count code points, and amounts keep their decimals', async () => {
    const buyer = await world.buyer();
    const terms = { title: '🔩'.repeat(120), budget: 999_999_999_999.99, quantity: 0.225 };
    expect(await world.publish(buyer, terms)).toMatchObject(terms);
    for (const bad of [{ title: '🔩'.repeat(121) }, { budget: 0.225 }, { quantity: 1.0001 }, { currency: 'ABC' }]) {
      expect(Object.keys((await buyer.call('POST', '/tenders', bad)).body.fields)).toEqual(Object.keys(bad));
    }
  });

  test('each buyer has its own reference numbers, with no repeat under concurrency', async () => {
    const buyer = await world.buyer();
    const drafts = await Promise.all([1, 2, 3].map(() => world.draft(buyer)));
    expect(drafts.map(({ reference }) => reference).sort()).toEqual(['T-0001', 'T-0002', 'T-0003']);
  });

  test('a retried create makes one tender', async () => {
    const buyer = await world.buyer();
    const drafts = await Promise.all(
      [1, 2, 3].map(() => buyer.post('/tenders', world.terms(), { 'idempotency-key': 'k' })),
    );
    expect(new Set(drafts.map(({ id }) => id)).size).toBe(1);
    expect(await buyer.all('/tenders')).toHaveLength(1);
  });
});

describe('who sees a tender', () => {
  test('everyone else gets the answer for an unknown id', async () => {
    const [buyer, otherBuyer, supplier] = [await world.buyer(), await world.buyer(), await world.supplier()];
    const unknown = (await supplier.call('GET', '/tenders/unknown')).text;
    const cancelledDraft = await buyer.post(`/tenders/${(await world.draft(buyer)).id}/cancel`);
    const hidden = [
      [supplier, await world.draft(buyer)],
      [supplier, cancelledDraft],
      [supplier, await world.publish(buyer, { visibility: 'closed' })],
      [otherBuyer, await world.publish(buyer)],
    ];
    for (const [reader, { id }] of hidden) {
      for (const path of ['', '/history', '/questions'])
        expect((await reader.call('GET', `/tenders/${id}${path}`)).text).toBe(unknown);
    }
  });

  test("a rival's bid changes nothing that a supplier reads", async () => {
    const [buyer, supplier, rival] = [await world.buyer(), await world.supplier(), await world.supplier()];
    const tender = await world.publish(buyer);
    const read = () =>
      Promise.all(['/tenders', `/tenders/${tender.id}`, `/tenders/${tender.id}/history`].map(supplier.get));
    const before = await read();
    world.advance(1000);
    await world.bid(rival, tender);
    expect(await read()).toEqual(before);
  });
});

describe('changing a published tender', () => {
  test('an edit raises the version and tells the invitees; an unchanged one does nothing', async () => {
    const [buyer, invitee] = [await world.buyer(), await world.supplier()];
    const tender = await world.publish(buyer);
    await world.invite(buyer, tender, invitee);
    const path = `/tenders/${tender.id}`;
    expect((await buyer.patch(path, world.terms())).termsVersion).toBe(1);
    expect((await buyer.patch(path, { quantity: 41 })).termsVersion).toBe(2);
    expect(await buyer.call('PATCH', path, { title: 'Tube' })).toMatchObject(refusal(400));
    expect((await buyer.call('PATCH', path, { deadline: world.inHours(9) })).body.message).toContain(
      'only by extension',
    );
    expect(await invitee.told()).toEqual(['invited', 'edited']);
  });

  test('the first bid locks the terms for good', async () => {
    const [buyer, supplier] = [await world.buyer(), await world.supplier()];
    const tender = await world.publish(buyer);
    await supplier.post(`/bids/${(await world.bid(supplier, tender)).id}/withdraw`);
    expect(await buyer.call('PATCH', `/tenders/${tender.id}`, { quantity: 41 })).toMatchObject(
      refusal(409, 'terms_locked'),
    );
  });

  test('an extension goes only later, keeps the version, and is refused from the deadline on', async () => {
    const [buyer, bidder, invitee] = [await world.buyer(), await world.supplier(), await world.supplier()];
    const tender = await world.publish(buyer);
    await world.invite(buyer, tender, invitee, bidder);
    await world.bid(bidder, tender);
    const extend = (deadline) => buyer.call('POST', `/tenders/${tender.id}/extend`, { deadline });
    for (const deadline of [tender.deadline, at(180 * DAY + 1)])
      expect(await extend(deadline)).toMatchObject(refusal(400));
    const { body: extended } = await extend(world.inHours(3));
    expect(extended).toMatchObject({ deadline: world.inHours(3), termsVersion: 1 });
    for (const supplier of [bidder, invitee]) expect(await supplier.told()).toEqual(['invited', 'extended']);

    await world.passDeadline(extended);
    expect(await extend(world.inHours(3))).toMatchObject(refusal(409, 'deadline_passed'));
  });

  test('the history tells the buyer of bids, and a supplier only of the rest', async () => {
    const buyer = await world.buyer();
    const { tender, suppliers, bids } = await world.opened(buyer, [{}]);
    await buyer.post(`/tenders/${tender.id}/award`, { bidId: bids[0].id });
    await buyer.post(`/tenders/${tender.id}/complete`);
    const events = async (reader) => (await reader.all(`/tenders/${tender.id}/history`, 2)).map(({ event }) => event);
    expect(await events(buyer)).toEqual(['published', 'bid_received', 'opened', 'awarded', 'completed']);
    expect(await events(suppliers[0])).toEqual(['published', 'opened', 'awarded', 'completed']);
  });
});

describe('lists', () => {
  test('My Tenders goes by status across pages, and counts what needs the buyer', async () => {
    const [buyer, supplier] = [await world.buyer(), await world.supplier()];
    await world.completed(buyer, supplier);
    await world.awarded(buyer, supplier);
    await world.opened(buyer, [{}]);
    await world.opened(buyer, []);
    await world.draft(buyer);
    await buyer.post(`/tenders/${(await world.publish(buyer)).id}/cancel`);
    await world.publish(buyer, { title: 'The later one', deadline: world.inHours(9) });
    await world.publish(buyer, { title: 'The sooner one' });

    const items = await buyer.all('/tenders', 3);
    expect(items.map(({ status }) => status)).toEqual([
      'evaluating',
      'evaluating',
      'published',
      'published',
      'awarded',
      'draft',
      'completed',
      'cancelled',
    ]);
    expect(titlesOf(items.slice(2, 4))).toEqual(['The sooner one', 'The later one']);
    expect((await buyer.get('/tenders')).needs).toEqual({ award: 1, complete: 1, review: 1 });
    expect(await buyer.all('/tenders?need=review')).toMatchObject([{ status: 'completed' }]);
  });

  test('search ignores case and accents, and no character is special', async () => {
    const buyer = await world.buyer();
    const titles = ['Edelstahl-Rohre für Søby', 'Paint, 50% gloss', 'Cable_ties "black"', '上海钢管采购'];
    for (const title of titles) await world.draft(buyer, { title });
    const find = async (q) => titlesOf(await buyer.all(`/tenders?q=${encodeURIComponent(q)}`));
    const expected = { STAHL: 0, 'soby fur': 0, '%': 1, '50%': 1, 't-0002': 1, _: 2, '"black"': 2, 钢管: 3 };
    for (const [q, index] of Object.entries(expected)) expect(await find(q), q).toEqual([titles[index]]);
    for (const q of ['*', 'a OR b', '\\', "'"]) expect(await find(q), q).toEqual([]);
  });

  test('Browse lists what can be bid on, soonest first, and Invited keeps ended tenders', async () => {
    const [buyer, supplier] = [await world.buyer(), await world.supplier()];
    const publish = (title, hours, visibility) =>
      world.publish(buyer, { title, visibility, category: 'Vehicles', deadline: world.inHours(hours) });
    await world.bid(supplier, await publish('Open vans', 30, 'open'));
    const invited = await publish('Invited vans', 2, 'closed');
    await publish('Hidden vans', 3, 'closed');
    await world.invite(buyer, invited, supplier);

    expect(await supplier.all('/tenders?category=Vehicles', 1)).toMatchObject([
      { title: 'Invited vans', myInvitationStatus: 'sent', myBidStatus: null },
      { title: 'Open vans', myInvitationStatus: null, myBidStatus: 'submitted' },
    ]);
    expect(titlesOf(await supplier.all(`/tenders?q=vans&deadlineBefore=${world.inHours(24)}`))).toEqual([
      'Invited vans',
    ]);
    await world.passDeadline(invited);
    expect(titlesOf(await supplier.all('/tenders?category=Vehicles'))).toEqual(['Open vans']);
    expect(await supplier.all('/tenders?invited=true')).toMatchObject([
      { title: 'Invited vans', status: 'evaluating' },
    ]);
  });
});

test('a question is private until answered, and its asker is never named', async () => {
  const [buyer, asker, bidder] = [await world.buyer(), await world.supplier(), await world.supplier()];
  const tender = await world.publish(buyer);
  await world.bid(bidder, tender);
  const path = `/tenders/${tender.id}/questions`;
  const question = await asker.post(path, { text: 'Can Acme deliver in two lots?' });
  expect(await bidder.all(path)).toEqual([]);
  expect(await asker.all(path)).toMatchObject([{ mine: true, answer: null }]);
  expect(JSON.stringify(await buyer.all(path))).not.toContain(asker.id);

  const answer = (reader) =>
    reader.call('POST', `/questions/${question.id}/answer`, { text: 'Yes.', question: 'Are two lots allowed?' });
  expect(await answer(await world.buyer())).toMatchObject(refusal(404));
  await answer(buyer);
  expect(await bidder.all(path)).toMatchObject([{ text: 'Are two lots allowed?', answer: 'Yes.', mine: false }]);
  expect([await asker.told(), await bidder.told()]).toEqual([['answered'], ['answered']]);
  expect(await answer(buyer)).toMatchObject(refusal(409, 'already_answered'));

  await world.passDeadline(tender);
  expect(await asker.call('POST', path, { text: 'And now?' })).toMatchObject(refusal(409, 'deadline_passed'));
});
