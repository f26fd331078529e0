import { expect, test } from 'vitest';

import { keepsSinglePrice, pairedRequirements } from '../src';

const terms = { currency: 'EUR', itemCount: 0, quantity: 40, unit: 't' };

test('a single price holds for the same goods in the same currency, and no others', () => {
  expect(keepsSinglePrice(terms, terms)).toBe(true);
  for (const change of [{ currency: 'GBP' }, { quantity: 41 }, { unit: 'kg' }, { itemCount: 2 }]) {
    expect(keepsSinglePrice({ ...terms, ...change }, terms)).toBe(false);
    expect(keepsSinglePrice(terms, { ...terms, ...change })).toBe(false);
  }
});

test('a requirement is the same if its kind and words are', () => {
  const insured = { id: 'a', kind: 'must_have', text: 'Insured' };
  const later = [
    { ...insured, id: 'b', kind: 'question' },
    { ...insured, id: 'c' },
  ];
  expect(pairedRequirements(later, [insured]).map(([, same]) => same)).toEqual([undefined, insured]);
});
