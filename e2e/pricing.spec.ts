import excel from 'exceljs';

import { expect, test } from './support/fixtures';
import { itemScenesOn } from '../server/test/support/itemScenes';

const parts = [
  {
    description: 'Hex bolt M8 × 40, zinc plated, grade 8.8, to DIN 933, in boxes of 200',
    quantity: 3,
    unit: 'box',
    code: 'B-840',
    section: 'Fixings',
  },
  { description: 'Nut M8', quantity: 400, unit: 'pcs', section: 'Fixings' },
  { description: 'Square tube 40 × 40', quantity: 12.5, unit: 'm', section: 'Steel' },
];

async function scene(server, open, list, overrides?, options?) {
  const [buyer, supplier] = [await server.buyer(), await server.supplier()];
  const tender = await itemScenesOn(server).listed(buyer, list, overrides);
  const app = await open(supplier, `/tenders/${tender.id}/bid`, options);
  const cell = (number) => app.field(`Unit price of line ${number}`);
  const paste = (number, text) => app.paste(`Unit price of line ${number}`, text);
  const sentPrices = async () => (await supplier.get(`/tenders/${tender.id}`)).myBid.prices;
  return { buyer, supplier, tender, app, cell, paste, sentPrices };
}

const desk = { viewport: { width: 1440, height: 900 } };

test('the keys move down the column, and a bid that is incomplete or wrong is led to its line', async ({
  server,
  open,
}) => {
  const { app, cell, sentPrices } = await scene(server, open, parts);
  const { keyboard } = app.page;
  await cell(1).click();
  await keyboard.type('0.335\n');
  await keyboard.press('ArrowDown');
  await keyboard.type('2x\n');
  await expect(app.field('Delivery days')).toBeFocused();
  await keyboard.type('10');
  await app.sees('Total 1.01 EUR', '1 of 3 priced', 'Type a number');
  await app.tap('Correct 1 line');
  await expect(cell(3)).toBeFocused();
  await cell(3).fill('2');

  await app.tap('Send bid');
  await app.sees('This tender needs a price for every item', 'Needs a price');
  await expect(cell(2)).toBeFocused();
  await keyboard.type('0');
  await app.tap(/^2\. Nut M8/);
  await app.fill({ 'Note on this line': 'Free with the bolts' });
  await app.tap('Done');
  await app.tap('Send bid');
  await app.sees('Your bid was received', '26.01 EUR', 'at 0.335', 'Free with the bolts');
  await app.lacks(/\blot\b/);
  expect((await sentPrices()).map(({ unitPrice, note }) => [unitPrice, note])).toEqual([
    [0.335, undefined],
    [0, 'Free with the bolts'],
    [2, undefined],
  ]);
  await app.tap('Edit Bid');
  await app.sees('Received. The server holds this offer.');
});

test('typed prices survive a restart, and follow their items through a change of the list', async ({
  server,
  open,
}) => {
  const { app, buyer, tender, cell } = await scene(server, open, parts, { partialBids: true });
  await app.sees('Each line may be ordered by itself.');
  for (const number of [1, 2, 3]) await cell(number).fill(String(number));
  await app.fill({ 'Delivery days': '5' });
  const items = [{ description: 'Washer', quantity: 9 }, { ...parts[2], quantity: 20 }, parts[0]];
  await buyer.succeed('PUT', `/tenders/${tender.id}/items`, { items });
  await app.page.reload();

  await app.sees('The quantity was 12.5 m.', 'lost or reworded 1 line', 'Total 63.00 EUR', '2 of 3 priced');
  await expect(cell(1)).toHaveValue('');
  await app.tap('Read the new terms');
  await app.tap('I have read them');
  await app.tap('Send bid');
  await app.sees('Your bid was received', '63.00 EUR for 2 of 3 items');
  await app.tap('Receipts');
  await app.tap('Show 2 lines');
  await expect(app.front.getByText('at 3.00')).toBeVisible();
  await app.goTo('/bids');
  await app.sees('63.00 EUR for 2 of 3 items');
});

test('a pasted column fills downwards, keeps its blanks in place, and is never guessed at', async ({
  server,
  open,
}) => {
  const { app, cell, paste } = await scene(server, open, parts, {}, desk);
  await paste(2, '1\n2\n3\n');
  await app.sees('That is 3 cells for the 2 lines from here down');
  await paste(1, '1,500\r\n\r\n7\r\n');
  await app.sees('What does 1,500 mean in this column?');
  await app.tap('1.5');
  for (const [index, price] of ['1.50', '', '7.00'].entries()) await expect(cell(index + 1)).toHaveValue(price);
  await app.sees('Total 92.00 EUR');
});

test('a filled price sheet fills the form, and each of its problems is named first', async ({ server, open }) => {
  const { app, cell } = await scene(server, open, parts, {}, desk);
  await cell(2).fill('9');
  const workbook = await new excel.Workbook().xlsx.load((await app.download('Download price sheet')).bytes);
  const [sheet] = workbook.worksheets;
  const typed = { G6: '1,250', I6: 'Another make', G7: 'ask', G8: 4, E8: 13 };
  for (const [address, value] of Object.entries(typed)) sheet.getCell(address).value = value;

  await app.attach({ 'notes.csv': Buffer.from('a,b\n1,2') }, 'Upload price sheet');
  await app.sees('This is not a price sheet');
  await app.attach({ 'prices.xlsx': Buffer.from(await workbook.xlsx.writeBuffer()) }, 'Upload price sheet');
  await app.tap('1.25');
  await app.sees(
    'The sheet prices 2 of 3 items',
    'replaces the 1 line',
    /Row 7: .*“ask”/,
    /Row 8: .*counts for 12.5 m/,
  );
  await app.tap('Fill the form');
  await app.sees('Total 53.75 EUR', '2 of 3 priced', 'Another make');
  await expect(cell(2)).toHaveValue('');
});

for (const [width, height] of [
  [390, 844],
  [1440, 900],
]) {
  test(`of 1,000 lines few are drawn, and the one that is missing is a tap away, at ${width} px`, async ({
    server,
    open,
  }) => {
    const { app, cell, paste, sentPrices } = await scene(server, open, 1000, {}, { viewport: { width, height } });
    await paste(1, Array.from({ length: 1000 }, (_, index) => (index === 899 ? '' : '1.25')).join('\n'));
    await app.sees('999 of 1000 priced');
    await app.tap('Next missing');
    await expect(cell(900)).toBeFocused();
    await expect(cell(900)).toBeInViewport();
    await app.page.keyboard.type('1.25');
    await app.sees('Total 625,625.00 EUR');
    expect(await app.field(/^Unit price/).count()).toBeLessThan(80);

    await app.tap('Send bid');
    await expect(app.field('Delivery days')).toBeInViewport();
    await app.page.keyboard.type('9');
    await app.tap('Send bid');
    await app.sees('Your bid was received');
    expect(await sentPrices()).toHaveLength(1000);
  });
}

test('a winner of some lines sees and exports those, and its own delivery', async ({ server, open }) => {
  const buyer = await server.buyer();
  const { tender, suppliers, bids } = await itemScenesOn(server).listOpened(buyer, parts, [
    [1, 2, 3],
    [2, 1, null],
  ]);
  const items = tender.items.map(({ id }, index) => ({ itemId: id, bidId: bids[index % 2].id }));
  await buyer.post(`/tenders/${tender.id}/award`, { items });
  await buyer.post(`/tenders/${tender.id}/complete`, { bidId: bids[0].id });

  const app = await open(suppliers[0], `/tenders/${tender.id}`);
  await app.sees(
    'Your bid won 2 lines, for 40.50 EUR',
    'The buyer has confirmed delivery.',
    'Square tube',
    'Not ordered: 1 line',
  );
  await app.lacks('at 2.00');
  expect((await app.download('Export order to Excel')).name).toBe('PO-0002 order.xlsx');
  await app.goTo('/bids');
  await app.sees('Won lines for 40.50 EUR');
});
