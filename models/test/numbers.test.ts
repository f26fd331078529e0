import fc from 'fast-check';
import { expect, test } from 'vitest';
import * as z from 'zod';

import {
  fromHundredths,
  moneyAmount,
  ordinal,
  ratingText,
  readTypedNumber,
  toHundredths,
  fieldMessages,
  toTimestamp,
  writeTypedNumber,
} from '../src';

const marks = ['.', ','];
const read = (typed, decimalMark, places = 2) => readTypedNumber(typed, { decimalMark, places });
const hundredths = fc.integer({ min: 1, max: 99_999_999_999_999 });

test.each([
  ['1500', 1500],
  ['1500.50', 1500.5],
  ['1500,50', 1500.5],
  ['1,500.50', 1500.5],
  ['1.500,50', 1500.5],
  ['1 500,50', 1500.5],
  ['1’500.50', 1500.5],
  ['100,55', 100.55],
  ['19.99', 19.99],
  [' ,5 ', 0.5],
  ['4 080 000', 4_080_000],
  ['4\u00a0080\u202f000', 4_080_000],
  ['1.234.567', 1_234_567],
  ['12,34,567.50', 1_234_567.5],
  ['１５００．５', 1500.5],
  ['١٥٠٠٫٥', 1500.5],
])('%s is %d in every locale', (typed, value) => {
  for (const mark of marks) expect(read(typed, mark)).toEqual({ value });
});

test.each(['0.225', '370.5689', '1234.567', '1,50,0', '1.500.50', '1,500,50', '1 50', '-5', '1e3', '15 euro', '.', ''])(
  '%j is refused as a price',
  (typed) => {
    for (const mark of marks) expect(read(typed, mark)).toHaveProperty('problem');
  },
);

test("one mark before three digits follows the device's locale, and shows both readings if that gives three decimals", () => {
  expect([read('1,500', '.'), read('1.500', ','), read('1,500', ',', 3)]).toEqual([
    { value: 1500 },
    { value: 1500 },
    { value: 1.5 },
  ]);
  expect(read('1,500', ',').problem).toMatch(/1500, or 1,500 with three decimals/);
});

test('any amount survives storage, the schema, and being written into a field and read back', () => {
  const property = fc.property(hundredths, fc.constantFrom(...marks), (whole, mark) => {
    const amount = moneyAmount('Price').parse(fromHundredths(whole));
    expect(toHundredths(amount)).toBe(whole);
    expect(read(writeTypedNumber(amount, mark, 2), mark)).toEqual({ value: amount });
    expect(read(writeTypedNumber(whole / 1000, mark), mark, 3)).toEqual({ value: whole / 1000 });
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});

test('an amount in the form that each locale prints is read the same on every device', () => {
  const property = fc.property(
    hundredths,
    fc.constantFrom('en', 'de', 'fr', 'de-CH', 'en-IN', 'ar-EG'),
    fc.constantFrom(...marks),
    (whole, locale, mark) => {
      const value = fromHundredths(whole);
      expect(read(value.toLocaleString(locale, { minimumFractionDigits: 2 }), mark)).toEqual({ value });
    },
  );
  fc.assert(property, { seed: 2, numRuns: 2000 });
});

test('a rating is rounded half up, and is never 0.0', () => {
  expect(ratingText({ ratingAvg: 87 / 20, ratingCount: 20 })).toBe('4.4');
  expect(ratingText({ ratingAvg: 13 / 3, ratingCount: 3 })).toBe('4.3');
  expect(ratingText({ ratingAvg: 0, ratingCount: 0 })).toBe('No reviews');
});

test('ranks are written as in English', () => {
  expect([1, 2, 3, 4, 11, 12, 21, 113].map(ordinal).join()).toBe('1st,2nd,3rd,4th,11th,12th,21st,113th');
});

test('a timestamp is written exactly as Date writes it', () => {
  const property = fc.property(
    fc.date({ noInvalidDate: true }),
    (date) => void expect(toTimestamp(date.getTime())).toBe(date.toISOString()),
  );
  fc.assert(property, { seed: 4, numRuns: 5000 });
});

test('a field error keeps its whole path, and a list of plain values is one field', () => {
  const schema = z.object({
    prices: z.array(z.object({ unitPrice: z.number('No price.') })),
    ids: z.array(z.string('No id.')),
  });
  const { error } = schema.safeParse({ prices: [{ unitPrice: 1 }, {}], ids: ['a', 2] });
  expect(fieldMessages(error.issues)).toEqual({ 'prices.1.unitPrice': 'No price.', ids: 'No id.' });
});
