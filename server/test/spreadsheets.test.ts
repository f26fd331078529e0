import { strToU8, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';

import { formWithFile } from './support/client';
import { pdf } from './support/files';
import { firstSheetOf, workbook } from './support/workbooks';
import { refusal, sharedWorld } from './support/world';
import { readItemList } from '../src/documents/itemLists/readList';
import { readPriceSheet } from '../src/documents/priceSheets/read';

const world = sharedWorld();
const send = (sender, path, file, fields = {}) => sender.call('POST', path, formWithFile(fields, 'any.bin', file));

describe("a buyer's list", () => {
  test('is read by its content, with her choices, into items that can be saved', async () => {
    const buyer = await world.buyer();
    const file = await workbook({
      A: [
        ['Item', 'Qty'],
        ['Nut', 1],
      ],
      B: [
        ['Item', 'Qty', 'Spare'],
        ['Bolt', 1, '6,000'],
      ],
    });
    const columns = JSON.stringify({ A: 'description', C: 'quantity' });
    const { body } = await send(buyer, '/item-lists', file, { sheet: 'B', columns, decimalMark: ',' });
    const saved = await buyer.succeed('PUT', `/tenders/${(await world.draft(buyer)).id}/items`, { items: body.items });
    expect(saved.items).toMatchObject([{ description: 'Bolt', quantity: 6 }]);
  });

  test('is refused with a reason if the request is wrong', async () => {
    const buyer = await world.buyer();
    expect(await send(await world.supplier(), '/item-lists', 'Bolt,1')).toMatchObject(refusal(403));
    expect(await buyer.call('POST', '/item-lists', {})).toMatchObject(refusal(400));
    for (const columns of ['{', '{"A":"unit","B":"unit"}'])
      expect((await send(buyer, '/item-lists', 'Bolt,1', { columns })).body.fields).toHaveProperty('columns');
    expect(await send(buyer, '/item-lists', Buffer.alloc(21 * 1024 * 1024))).toMatchObject(refusal(413));
    const long = await send(buyer, '/item-lists', 'Bolt,1\n'.repeat(10_001));
    expect(long).toMatchObject({ status: 400, body: { message: expect.stringContaining('10,000 rows') } });
  });

  const oldOffice = (stream) => Buffer.concat([Buffer.from('d0cf11e0a1b11ae1', 'hex'), Buffer.from(stream, 'utf16le')]);
  test.each([
    ['an old XLS', () => oldOffice('Workbook'), 'old Excel file'],
    ['a password', () => oldOffice('EncryptedPackage'), 'has a password'],
    ['an ODS', () => zipSync({ 'content.xml': strToU8('<a/>') }), 'ODS'],
    ['a PDF', pdf, 'not an XLSX'],
    ['a web page', () => '<html><table>', 'not an XLSX'],
    ['nothing', () => '\n,,\n', 'empty'],
    ['an open quote', () => 'Item,Qty\n"Big bolt,1\nNut,2', 'row 2'],
    ['half a workbook', async () => (await workbook({ A: [['Bolt', 1]] })).subarray(0, 900), 'damaged'],
    ['a far row', () => workbook({ A: [] }, ([sheet]) => (sheet.getCell('A10001').value = 1)), '10,000 rows'],
    ['a far column', () => workbook({ A: [] }, ([sheet]) => (sheet.getCell('XFD1').value = 1)), '256 columns'],
    [
      'too much to unpack',
      () => zipSync({ 'xl/workbook.xml': new Uint8Array(51 * 1024 * 1024) }, { level: 1 }),
      '50 MB',
    ],
  ])('with %s says what to do', async (_, make, words) => {
    expect(await readItemList({ file: Buffer.from(await make()), choices: {} })).toEqual({
      refusal: expect.stringContaining(words),
    });
  });

  test('of more than 1,000 items is read whole, and named where it gets too long', async () => {
    const { reading } = await readItemList({ file: Buffer.from(`Item,Qty\n${'Bolt,1\n'.repeat(1002)}`), choices: {} });
    expect(reading.items).toHaveLength(1002);
    expect(reading.problems).toEqual([{ row: 1002, message: expect.stringContaining('at most 1000') }]);
  });
});

describe('a price sheet', () => {
  test('is downloaded, filled in and read back, by those who see the tender, and makes no bid', async () => {
    const [buyer, supplier, outsider] = [await world.buyer(), await world.supplier(), await world.supplier()];
    const list = [
      { description: '=1+1', quantity: 3, code: '007' },
      { description: 'Nuts', quantity: 2.5 },
    ];
    const tender = await world.listed(buyer, list, { visibility: 'closed' });
    await world.invite(buyer, tender, supplier);
    const path = `/tenders/${tender.id}/price-sheet`;
    const sheet = await firstSheetOf((await supplier.call('GET', path)).bytes);
    expect(['C6', 'D6', 'E6', 'G6'].map((address) => sheet.getCell(address).value)).toEqual(['007', '=1+1', 3, null]);
    expect(sheet.getCell('H6').formula).toBe('IF(ISNUMBER(G6),ROUND(ROUND(E6*G6,8),2),"")');

    sheet.getCell('G6').value = 0.335;
    sheet.getCell('I7').value = 'Out of stock';
    const file = await sheet.workbook.xlsx.writeBuffer();
    expect((await send(supplier, path, file)).body).toEqual({
      prices: [
        { itemId: tender.items[0].id, unitPrice: 0.335, note: '' },
        { itemId: tender.items[1].id, unitPrice: null, note: 'Out of stock' },
      ],
      problems: [],
      question: null,
    });
    expect((await buyer.get(`/tenders/${tender.id}`)).bidCount).toBe(0);
    expect(await outsider.call('GET', path)).toMatchObject(refusal(404));
    expect(await send(outsider, path, file)).toMatchObject(refusal(404));
    expect(await send(await world.buyer(), path, file)).toMatchObject(refusal(404));
    expect((await send(buyer, path, file)).body).toEqual((await send(supplier, path, file)).body);
  });

  test('does not exist for a tender with one price', async () => {
    const buyer = await world.buyer();
    expect(await buyer.call('GET', `/tenders/${(await world.publish(buyer)).id}/price-sheet`)).toMatchObject(
      refusal(409),
    );
  });

  const items = ['Bolts', 'Nuts', 'Pins'].map((description, index) => ({
    id: `id${index}`,
    description,
    quantity: 1000,
    unit: 'pcs',
  }));
  const readBack = (rows, choices = {}) =>
    readPriceSheet({
      file: Buffer.from(['Steel, 2027', 'Description;Quantity;Unit price (EUR);Note;Item ID', ...rows].join('\r\n')),
      terms: { items, currency: 'EUR' },
      choices,
    });
  const unitPrices = ({ reading }) => reading.prices.map(({ unitPrice }) => unitPrice);

  test('is matched by item when it was sorted and saved as CSV', async () => {
    const outcome = await readBack(['Pins;1.000;1,250;;id2', 'Bolts;1000;2,5 €;;id0', 'Nuts;1000;0;;id1']);
    expect(unitPrices(outcome)).toEqual([2.5, 0, 1.25]);
    expect(outcome.reading.problems).toEqual([]);
  });

  test('asks what a price such as 1,250 means if nothing settles it', async () => {
    const rows = ['Bolts;1000;1,250;;id0'];
    expect((await readBack(rows)).reading).toMatchObject({
      prices: [],
      question: { answers: [{ label: '1.25' }, { label: '1250' }] },
    });
    expect(unitPrices(await readBack(rows, { decimalMark: '.' }))).toEqual([1250]);
  });

  test.each([
    ['Nuts;500;2;;id1', 'counts for 1000 pcs', [1, 2]],
    ['Freight;1;80;;', "not on the tender's list", [1]],
    ['Nuts;1000;2;;id7', "not on the tender's list", [1]],
    ['Bolts;1000;2;;id0', 'also in row 3', [1]],
    ['Pins;1000;2;;id1', 'description differs', [1]],
    ['Nuts;1000;on request;;id1', 'was not taken', [1]],
    ['Nuts;1000;0,12345;;id1', '4 decimal places', [1]],
    ['Nuts;1000;$2;;id1', 'in EUR', [1]],
    [`Nuts;1000;2;${'x'.repeat(201)};id1`, '200 characters', [1, 2]],
  ])('names the row %s', async (row, words, expected) => {
    const outcome = await readBack(['Bolts;1000;1;;id0', row]);
    expect(outcome.reading.problems).toMatchObject([{ row: 4, message: expect.stringContaining(words) }]);
    expect(unitPrices(outcome)).toEqual(expected);
  });

  test('of another tender is refused', async () => {
    expect(await readBack(['Bolts;1000;1;;other'])).toEqual({ refusal: expect.stringContaining('another tender') });
  });
});
