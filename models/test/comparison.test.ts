import fc from 'fast-check';
import { expect, test } from 'vitest';

import { assessBids, DAY, sortBids, summarisePrices, validityState } from '../src';

const bid = (id, price, { deliveryDays = 10, ratingAvg = 0, receivedAt = '2027-03-01T09:00:00Z' } = {}) => ({
  id,
  price,
  deliveryDays,
  setAside: null,
  counts: true,
  adjustments: [],
  answers: [],
  updatedAt: receivedAt,
  supplier: { ratingAvg },
});
const priced = (...prices) => prices.map((price, index) => bid(String(index), price));
const order = (bids, sort, dayValue = 0) =>
  sortBids(bids, { sort, dayValue })
    .map(({ id }) => id)
    .join('');

test('ties go by price, then delivery, then the earlier last receipt; unrated suppliers come last', () => {
  const bids = [
    bid('a', 900, { receivedAt: '2027-03-01T10:00:00Z' }),
    bid('b', 900),
    bid('c', 900, { deliveryDays: 5, ratingAvg: 4.36 }),
    bid('d', 1000, { deliveryDays: 5, ratingAvg: 4.44 }),
  ];
  expect([order(bids, 'price'), order(bids, 'delivery'), order(bids, 'rating'), order(bids, 'value', 21)]).toEqual([
    'cbad',
    'cdba',
    'dcba',
    'cdba',
  ]);
});

test.each([
  [[100], []],
  [[70, 100], [70]],
  [[70.01, 100], []],
  [[10_000, 10_200, 10_500, 35_000], []],
  [[60, 61, 100, 101, 102], [60]],
  [[60.01, 61, 100, 101, 102], []],
  [[50, 50, 200], []],
  [
    [50, 50, 200, 210],
    [50, 50],
  ],
  [[70, 70, 100], []],
])('of %j, %j are unusually low', (prices, flagged) => {
  expect(
    assessBids(priced(...prices), null)
      .filter(({ unusuallyLow }) => unusuallyLow)
      .map(({ price }) => price),
  ).toEqual(flagged);
});

test('gaps and the summary are exact', () => {
  const bids = priced(0.1, 0.3, 0.1, 0.4);
  expect(assessBids(bids, 0.3).map(({ gapToLowest, overBudget }) => [gapToLowest, overBudget])).toEqual([
    [0, false],
    [0.2, false],
    [0, false],
    [0.3, true],
  ]);
  expect(summarisePrices(bids, 0.3)).toEqual({ lowest: 0.1, median: 0.2, saving: 0.2 });
});

test('validity is flagged in its last week and once past', () => {
  expect([7 * DAY + 1, 7 * DAY, 0, -1].map((left) => validityState(left, 0))).toEqual([
    'valid',
    'expiring',
    'expiring',
    'expired',
  ]);
});

test('under best value, taking a bid away never reorders the others', () => {
  const offers = fc.array(fc.tuple(fc.integer({ min: 1, max: 5000 }), fc.integer({ min: 1, max: 365 })), {
    minLength: 2,
    maxLength: 12,
  });
  const property = fc.property(offers, fc.nat(500), (pairs, dayValue) => {
    const bids = pairs.map(([price, deliveryDays], index) =>
      bid(String.fromCharCode(97 + index), price, { deliveryDays }),
    );
    expect(order(bids.slice(1), 'value', dayValue)).toBe(order(bids, 'value', dayValue).replace('a', ''));
  });
  fc.assert(property, { seed: 3 });
});
