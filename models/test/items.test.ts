import fc from 'fast-check';
import { expect, test } from 'vitest';

import { choicesFrom, lineTotal, PriceTable, pricingProblems, sharesOf, subtotalsOf, totalOfLines } from '../src';

const cents = (amount) => Math.round(amount * 100);
const itemsOf = (...quantities) => quantities.map((quantity, index) => ({ id: `i${index}`, quantity }));
const pricesOf = (unitPrices) =>
  unitPrices.flatMap((unitPrice, index) => (unitPrice === null ? [] : [{ itemId: `i${index}`, unitPrice }]));
const bidsOf = (...rows) => rows.map((unitPrices, index) => ({ id: `b${index}`, prices: pricesOf(unitPrices) }));

const priceGridOf = (items, bids) => new PriceTable(items, bids).grid();

test('each line is rounded half up before the lines are added', () => {
  expect(lineTotal(3, 0.335)).toBe(1.01);
  expect(totalOfLines(itemsOf(3, 3), pricesOf([0.335, 0.335]))).toBe(2.02);
});

test('a total agrees with arithmetic on its decimal digits', () => {
  const tenThousandths = (max) => fc.bigInt(0n, max);
  const typed = (digits) => Number(`${digits}e-4`);
  const lines = fc.array(
    fc.oneof(
      fc.tuple(tenThousandths(10n ** 9n), tenThousandths(10n ** 9n)),
      fc.tuple(tenThousandths(10n ** 15n - 1n), tenThousandths(1000n)),
    ),
    { maxLength: 50 },
  );
  const property = fc.property(lines, (pairs) => {
    const exact = pairs.reduce((sum, [quantity, price]) => {
      const digits = String(quantity * price).padStart(7, '0');
      return sum + BigInt(digits.slice(0, -6)) + (digits.at(-6) >= '5' ? 1n : 0n);
    }, 0n);
    const total = totalOfLines(
      itemsOf(...pairs.map(([each]) => typed(each))),
      pricesOf(pairs.map(([, each]) => typed(each))),
    );
    expect(total).toBe(Number(`${exact}e-2`));
  });
  fc.assert(property, { seed: 14, numRuns: 500 });
});

test.each([
  [[1, null], false, { prices: expect.stringContaining('1 of 2') }],
  [[1, null], true, {}],
  [[null, null], true, { prices: expect.stringContaining('at least one') }],
  [[0, 0], false, { prices: 'The total must be above 0.' }],
  [[0, 0.01], false, {}],
  [[99_999_999_999, 1], false, { prices: expect.stringContaining('at most') }],
])('prices %j, with part bids %s, give %j', (unitPrices, partialBids, problems) => {
  expect(pricingProblems(itemsOf(100, 1), pricesOf(unitPrices), partialBids)).toEqual(problems);
});

/** Few distinct prices, so that ties are common. */
const markets = fc.integer({ min: 1, max: 9 }).chain((itemCount) =>
  fc
    .array(
      fc.array(fc.option(fc.integer({ min: 0, max: 5 }), { freq: 4 }), { minLength: itemCount, maxLength: itemCount }),
      {
        minLength: 1,
        maxLength: 8,
      },
    )
    .map((rows) => ({ items: itemsOf(...Array.from({ length: itemCount }, (_, index) => 1 + index / 8)), rows })),
);

function basketsByTryingAll({ items, rows }) {
  const wanted = [...items.keys()].filter((item) => rows.some((row) => row[item] !== null));
  const costFrom = (bid, item) =>
    rows[bid][item] === null ? Infinity : cents(lineTotal(items[item].quantity, rows[bid][item]));
  const all = Array.from({ length: 2 ** rows.length - 1 }, (_, index) =>
    [...rows.keys()].filter((bid) => ((index + 1) >> bid) & 1),
  )
    .map((bids) => ({
      bids,
      cost: wanted.reduce((sum, item) => sum + Math.min(...bids.map((bid) => costFrom(bid, item))), 0),
    }))
    .filter(({ cost }) => cost < Infinity && wanted.length > 0)
    .sort((a, b) => a.cost - b.cost || a.bids.length - b.bids.length || a.bids.join().localeCompare(b.bids.join()));
  const best = new Set([1, 2, 3, Infinity].flatMap((most) => all.find(({ bids }) => bids.length <= most) ?? []));
  return [...best].map(({ bids, cost }) => ({ bidIds: bids.map((bid) => `b${bid}`), total: cost / 100 }));
}

test('the baskets are those that trying every set of bids finds, ties included', () => {
  const property = fc.property(markets, (market) => {
    expect(priceGridOf(market.items, bidsOf(...market.rows)).baskets).toEqual(basketsByTryingAll(market));
  });
  fc.assert(property, { seed: 14, numRuns: 2000 });
});

test("a basket's shares add up to it, and give each priced item to exactly one of its bids", () => {
  const property = fc.property(markets, ({ items, rows }) => {
    const grid = priceGridOf(items, bidsOf(...rows));
    for (const { bidIds, total } of grid.baskets) {
      const shares = sharesOf(grid.items, choicesFrom(grid.items, bidIds));
      expect(shares.reduce((sum, { price }) => sum + cents(price), 0)).toBe(cents(total));
      expect(shares.map(({ bidId }) => bidId).sort()).toEqual(bidIds);
      expect(shares.flatMap(({ itemIds }) => itemIds).sort()).toEqual(
        grid.items.filter(({ prices }) => prices.length > 0).map(({ itemId }) => itemId),
      );
    }
  });
  fc.assert(property, { seed: 15, numRuns: 500 });
});

test('a line marks every lowest price, and a price far from the rest', () => {
  const { items } = priceGridOf(
    itemsOf(2, 2, 2),
    bidsOf([10, 4, 7], [10, 40, null], [100, null, null], [1.2, null, null]),
  );
  expect(items.map(({ prices }) => prices.map(({ isLowest, farOff }) => [isLowest, farOff]))).toEqual([
    [
      [false, undefined],
      [false, undefined],
      [false, 'high'],
      [true, 'low'],
    ],
    [
      [true, 'low'],
      [false, 'high'],
    ],
    [[true, undefined]],
  ]);
  expect(subtotalsOf(items).get('b1')).toEqual({ total: 100, pricedItems: 2 });
});
