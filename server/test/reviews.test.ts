import { DAY } from '@tender/models';
import { expect, test } from 'vitest';

import { refusal, sharedWorld, statusesOf } from './support/world';

const world = sharedWorld();

test('a tender takes one review, of whole stars, from its buyer, once completed', async () => {
  const [buyer, supplier] = [await world.buyer(), await world.supplier()];
  const tender = await world.awarded(buyer, supplier);
  const review = (body, by = buyer) => by.call('POST', `/tenders/${tender.id}/review`, body);
  expect(await review({ stars: 4 })).toMatchObject(refusal(409));
  await buyer.post(`/tenders/${tender.id}/complete`);

  for (const bad of [{ stars: 0 }, { stars: 6 }, { stars: 3.5 }, { stars: 4, comment: 'x'.repeat(1001) }])
    expect(await review(bad)).toMatchObject(refusal(400));
  expect(await review({ stars: 4 }, await world.buyer())).toMatchObject(refusal(404));
  expect(await review({ stars: 4 }, supplier)).toMatchObject(refusal(403));
  expect(statusesOf(await Promise.all([review({ stars: 4 }), review({ stars: 4 })]))).toEqual([200, 409]);
  expect(await review({ stars: 1 })).toMatchObject(refusal(409, 'already_reviewed'));
  expect(await supplier.get('/account')).toMatchObject({ ratingAvg: 4, ratingCount: 1 });
  expect(await supplier.told()).toEqual(['opened', 'awarded', 'completed', 'reviewed']);
});

test('20 reviews at once give the exact mean, spread and buyer count', async () => {
  const [buyers, supplier] = [[await world.buyer(), await world.buyer(), await world.buyer()], await world.supplier()];
  const stars = [...Array(10).fill(5), ...Array(8).fill(4), 3, 2];
  const tenders = [];
  for (const index of stars.keys())
    tenders.push(await world.completed(buyers[index % 3], supplier, index < 4 ? { onTime: index > 0 } : {}));
  await Promise.all(
    tenders.map(({ id }, index) => buyers[index % 3].post(`/tenders/${id}/review`, { stars: stars[index] })),
  );

  expect(await buyers[2].get(`/suppliers/${supplier.id}`)).toMatchObject({
    ratingAvg: 87 / 20,
    ratingCount: 20,
    starCounts: [0, 1, 1, 8, 10],
    reviewerCount: 3,
    completedCount: 20,
    onTimeShare: 0.75,
    dealings: { bidCount: 6, wonCount: 6 },
  });
  expect(await buyers[0].all(`/suppliers/${supplier.id}/reviews?stars=4`, 3)).toHaveLength(8);
});

test("no third party learns a review's tender, buyer or day", async () => {
  const [buyer, supplier] = [await world.buyer(), await world.supplier()];
  world.advance(3 * DAY);
  const review = await world.reviewed(buyer, supplier, { stars: 3, comment: 'Fine' });
  await world.reviewed(buyer, supplier, { stars: 5 });
  const path = `/suppliers/${supplier.id}/reviews`;
  for (const party of [buyer, supplier]) expect((await party.all(path))[1]).toEqual(review);

  for (const other of [await world.buyer(), await world.supplier()]) {
    expect((await other.all(path))[1]).toEqual({
      ...review,
      tenderId: undefined,
      buyerId: undefined,
      tender: undefined,
      createdAt: '2027-03-01T00:00:00.000Z',
    });
    expect(Buffer.from((await other.get(`${path}?limit=1`)).nextCursor, 'base64url').toString()).toBe('[2]');
    expect((await other.call('GET', `/tenders/${review.tenderId}`)).body.review).toBeUndefined();
  }
});

test('the supplier may reply once, and the buyer is told', async () => {
  const [buyer, supplier] = [await world.buyer(), await world.supplier()];
  const review = await world.reviewed(buyer, supplier, { stars: 2 });
  const reply = (by) => by.call('POST', `/reviews/${review.id}/reply`, { text: 'The port was closed.' });
  expect(await reply(await world.supplier())).toMatchObject(refusal(404));
  expect((await reply(supplier)).body.reply).toBe('The port was closed.');
  expect(await reply(supplier)).toMatchObject(refusal(409, 'already_replied'));
  expect((await buyer.told()).at(-1)).toBe('replied');
});

test('a supplier reads which tender and buyer each of its reviews is from', async () => {
  const [buyer, supplier] = [await world.buyer({ orgName: 'Hall Works' }), await world.supplier()];
  const { tenderId } = await world.reviewed(buyer, supplier, { stars: 2 });
  expect(await supplier.all(`/suppliers/${supplier.id}/reviews`)).toMatchObject([
    { tenderId, tender: { title: 'Steel tube for the new hall', buyerName: 'Hall Works' } },
  ]);
});

test("a supplier is not suggested to a buyer while that buyer's latest review of it is poor", async () => {
  const [buyer, other] = [await world.buyer(), await world.buyer()];
  const supplier = await world.supplier({ categories: ['Packaging'] });
  const isSuggested = async (to, category) => {
    const { items } = await to.get(`/tenders/${(await world.draft(to, { category })).id}/suggestions`);
    return items.some(({ id }) => id === supplier.id);
  };
  await world.reviewed(buyer, supplier, { stars: 5 });
  await world.reviewed(buyer, supplier, { stars: 2 });
  await world.reviewed(other, supplier, { stars: 4 });
  expect([await isSuggested(buyer, 'Chemicals'), await isSuggested(buyer, 'Packaging')]).toEqual([false, false]);
  expect(await isSuggested(other, 'Chemicals')).toBe(true);
  await world.reviewed(buyer, supplier, { stars: 3 });
  expect(await isSuggested(buyer, 'Chemicals')).toBe(true);
});
