import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';

import { workbook } from './support/workbooks';
import { readItemList } from '../src/documents/itemLists/readList';

const whole = await workbook({
  List: [
    ['Description', 'Quantity', 'Due'],
    ['Bolts', 5, new Date('2027-03-08')],
    ['Nuts', { formula: 'B2*2', result: 10 }, true],
  ],
});
const parts = unzipSync(whole);
const read = (file) => readItemList({ file, choices: {} });

const withByteChanged = fc
  .tuple(fc.nat(whole.length - 1), fc.nat(255))
  .map(([place, byte]) => Buffer.from(whole).fill(byte, place, place + 1));

/** One attribute or text of one part is given another value, or the part is left out. */
const withPartChanged = fc
  .tuple(
    fc.constantFrom(...Object.keys(parts).filter((name) => /workbook|sheet1|sharedStrings|styles/.test(name))),
    fc.nat(),
    fc.constantFrom('', 'x', '0', '-1', '99999', '1e999', '<', null),
  )
  .map(([name, pick, value]) => {
    const { [name]: part, ...others } = parts;
    if (value === null) return zipSync(others);
    const xml = strFromU8(part);
    const values = [...xml.matchAll(/(?<==")[^"]*|(?<=>)[^<]+/g)];
    const { index, 0: old } = values[pick % values.length];
    return zipSync({ ...others, [name]: strToU8(xml.slice(0, index) + value + xml.slice(index + old.length)) });
  });

test('a damaged workbook is read or refused, and is never a fault of the server', async () => {
  const outcomes = new Set();
  const property = fc.asyncProperty(fc.oneof(withByteChanged, withPartChanged), async (file) => {
    outcomes.add(Object.keys(await read(file)).join());
  });
  await fc.assert(property, { seed: 20270111, numRuns: 300 });
  expect(outcomes).toEqual(new Set(['reading', 'refusal']));
});

test('a workbook needs no styles, and its cells need no addresses', async () => {
  const { 'xl/styles.xml': _styles, ...others } = parts;
  const sheet = strToU8(strFromU8(parts['xl/worksheets/sheet1.xml']).replace(/ r="\w+"/g, ''));
  const { reading } = await read(zipSync({ ...others, 'xl/worksheets/sheet1.xml': sheet }));
  expect(reading.items).toMatchObject([
    { description: 'Bolts', quantity: 5, row: 2 },
    { description: 'Nuts', quantity: 10, row: 3 },
  ]);
});
