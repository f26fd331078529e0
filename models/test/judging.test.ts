import { expect, test } from 'vitest';

import {
  adjustmentTotal,
  canAssess,
  canWinWhole,
  hasMustHaves,
  isOnOffer,
  offerAmong,
  rankedPrices,
  unmetMustHaves,
} from '../src';

test('only a no to a must-have is unmet', () => {
  const requirements = [
    { id: 'a', kind: 'must_have', text: 'Insured' },
    { id: 'b', kind: 'must_have', text: 'Certified' },
    { id: 'c', kind: 'question', text: 'Payment terms' },
  ];
  const answers = [
    { requirementId: 'a', met: true },
    { requirementId: 'b', met: false },
    { requirementId: 'c', text: 'No' },
  ];
  expect(unmetMustHaves({ answers }, { requirements })).toEqual(['Certified']);
  expect([hasMustHaves({ requirements }), hasMustHaves({ requirements: requirements.slice(2) })]).toEqual([
    true,
    false,
  ]);
});

test('adjustments add up exactly', () => {
  expect(adjustmentTotal({ adjustments: [{ amount: 0.1 }, { amount: 0.2 }, { amount: -1 }] })).toBe(-0.7);
});

test('once an award stands, no bid can win all that it priced', () => {
  expect(canWinWhole({ canWin: true, outcome: 'submitted' })).toBe(true);
  expect(canWinWhole({ canWin: false, outcome: 'submitted' })).toBe(false);
  expect(canWinWhole({ canWin: true, outcome: 'lost' })).toBe(false);
});

test.each([
  ['evaluating', [], { outcome: 'submitted' }, true],
  ['evaluating', [], { outcome: 'fell_through', fellThrough: true }, false],
  ['awarded', [], { outcome: 'lost' }, false],
  ['awarded', ['freed'], { outcome: 'lost' }, true],
  ['awarded', ['freed'], { outcome: 'awarded' }, false],
  ['awarded', ['freed'], { outcome: 'other_offer_won' }, false],
])('while %s with the items %j freed, %j can be assessed: %s', (status, freedItemIds, bid, expected) => {
  expect(canAssess(bid, { status, freedItemIds })).toBe(expected);
});

test("a finalist's first offer is found with the final one that stands for it", () => {
  const first = { id: 'first' };
  const last = { id: 'last', firstBidId: 'first', firstOffer: first };
  const bids = [{ id: 'other' }, last];
  expect(offerAmong(bids, 'first')).toEqual({ offer: first, standing: last });
  expect(offerAmong(bids, 'last')).toEqual({ offer: last, standing: last });
  expect(offerAmong(bids, 'none')).toBeUndefined();
});

test('equal totals on a line share a rank, and the next is skipped', () => {
  const ranked = rankedPrices([30, 10, 20, 10].map((total) => ({ total })));
  expect(ranked.map(({ total, rank }) => [total, rank])).toEqual([
    [10, 1],
    [10, 1],
    [20, 3],
    [30, 4],
  ]);
});

test('a line that only uncounted bids priced is not on offer', () => {
  expect(isOnOffer({ prices: [{ isLowest: false }] })).toBe(false);
  expect(isOnOffer({ prices: [{ isLowest: false }, { isLowest: true }] })).toBe(true);
});
