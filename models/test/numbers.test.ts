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
const read = (typed, decimalMark, places = 2, rules = {}) =>
  readTypedNumber(typed, { decimalMark, groupMark: decimalMark === '.' ? ',' : '.', places, ...rules });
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
  ['২৭৫০', 2750],
  ['२७५०', 2750],
  ['๒๗๕๐.๙', 2750.9],
  ['\u202d2750.40\u202c', 2750.4],
  ['2750,-', 2750],
  ['2.750,--', 2750],
  ["2'750.–", 2750],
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
  expect(read('1,505', ',').problem).toMatch(/1,505 with three decimals, or 1505/);
});

test.each(['750,500', '750.500'])('where spaces group, %s gets both readings and no advice to take one', (typed) => {
  expect(read(typed, ',', 2, { groupMark: '\u202f' })).toEqual({
    problem: `${typed} could mean 750,5, or 750500. Write it so that it can mean only one.`,
  });
});

test.each([
  ['€ 2.750,40', 'EUR', 2750.4],
  ['2.750,40\u00a0€', 'EUR', 2750.4],
  ['EUR 2750', 'EUR', 2750],
  ['2750eur', 'EUR', 2750],
  ['€ 2750,- EUR', 'EUR', 2750],
  ["Fr. 2'750.–", 'CHF', 2750],
  ['$.50', 'CAD', 0.5],
  ['2 750,40 kr.', 'DKK', 2750.4],
  ['￥2750', 'JPY', 2750],
])('%s is read on a tender in %s', (typed, currency, value) => {
  for (const mark of marks) expect(read(typed, mark, 2, { currency })).toEqual({ value });
});

test.each([
  ['$2750', '$'],
  ['2750 USD', 'USD'],
  ['2750 zł', 'zł'],
  ['€ 2750 GBP', 'GBP'],
])('%s is refused by name on a tender in EUR', (typed, sign) => {
  expect(read(typed, '.', 2, { currency: 'EUR' }).problem).toContain(`in EUR, not ${sign}.`);
});

test.each(['15k', '2 Mio. €', '€ -5', '-€5', '€', '5-', '1e3'])('%s is no amount in EUR', (typed) => {
  expect(read(typed, '.', 2, { currency: 'EUR' }).problem).toMatch(/^Type a number/);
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
