import { expect, test } from 'vitest';

import { offersFor, openLines, unboughtCount } from '../src';

const line = (itemId, totals = {}) => ({
  itemId,
  prices: Object.entries(totals).map(([bidId, total]) => ({ bidId, total })),
});
const lines = ['a', 'b', 'c', 'd'].map((id) => line(id));
const tender = { status: 'awarded', itemCount: 4, awards: [{ itemIds: ['a'] }], freedItemIds: ['b'] };

test('what no award holds was either freed or never bought', () => {
  expect(openLines(tender, lines)).toEqual({ freed: [lines[1]], unbought: lines.slice(2) });
  expect(unboughtCount(tender)).toBe(2);
});

test.each(['evaluating', 'completed'])('nothing is left over while a tender is %s', (status) => {
  const other = { ...tender, status, freedItemIds: [] };
  expect(openLines(other, lines)).toEqual({ freed: [], unbought: [] });
  expect(unboughtCount(other)).toBe(0);
});

test('of the bids that can win, the fullest is offered first, and then the cheapest', () => {
  const open = [line('a', { dear: 9, part: 1, cheap: 2, barred: 1 }), line('b', { dear: 9, cheap: 2.5, barred: 1 })];
  const bids = ['part', 'dear', 'cheap', 'barred', 'silent'].map((id) => ({ id, canWin: id !== 'barred' }));
  expect(offersFor(open, bids).map((offer) => [offer.bid.id, offer.lines.length, offer.price])).toEqual([
    ['cheap', 2, 4.5],
    ['dear', 2, 18],
    ['part', 1, 1],
  ]);
});
