import { expect, test } from './support/fixtures';
import { workbook } from './support/workbook';

const PICK = 'Pick a spreadsheet';

async function newList(server, open, options = {}) {
  const buyer = await server.buyer();
  const app = await open(buyer, '/tenders/new', options);
  await app.tap(/Make a list/);
  return { buyer, app };
}

async function typeItem(app, fields) {
  for (const [name, value] of Object.entries(fields))
    await app.front.getByRole('textbox', { name, exact: true }).fill(value);
}

async function paste(app, rows) {
  await app.tap('Paste cells');
  await app.fill({ Cells: rows.map((row) => row.join('\t')).join('\n') });
  await app.tap('Read them');
}

async function savedItems(buyer) {
  const [{ id }] = await buyer.all('/tenders');
  const { items } = await buyer.get(`/tenders/${id}/items`);
  return items.map(({ description, quantity, unit }) => [description, quantity, unit]);
}

test('typed items survive a reload, take the place of the quantity, and reach suppliers', async ({ server, open }) => {
  const { buyer, app } = await newList(server, open);
  await app.fillTender('Frame parts');
  await app.tap('Add an item');
  await app.tap('Add');
  await app.sees('Description is required.');
  await typeItem(app, { Description: 'Bolt M8', Quantity: '1 500', Unit: 'pcs', Code: 'B-8', Section: 'Fixings' });
  await app.tap('Add');
  await app.sees('Item 2');
  await typeItem(app, { Description: 'Tube 40 × 40', Quantity: '12,5', Unit: 'm', Section: 'Steel' });
  await app.tap('Add');
  await app.sees('Item 3');
  await typeItem(app, { Description: 'Nut M8', Quantity: '0.0001', Section: 'Fixings' });
  await app.tap('Add');
  await app.sees('Item 4');
  await app.tap('Close');
  await expect(app.field('Quantity')).toHaveCount(0);
  await expect(app.page.getByRole('checkbox', { name: 'Allow part bids' })).not.toBeChecked();
  await app.tick('Allow part bids');

  await app.tap('Remove item 1');
  await app.tap('Undo');
  await app.tap('Edit item 2');
  await typeItem(app, { Description: 'Lock nut M8', Quantity: '1500' });
  await app.tap('Change');
  await app.sees('2. Lock nut M8');
  await app.page.reload();
  await app.sees('still holds what you typed', '3 items');
  await app.tap('Publish');
  await app.sees('Tender published');
  expect(await savedItems(buyer)).toEqual([
    ['Bolt M8', 1500, 'pcs'],
    ['Lock nut M8', 1500, ''],
    ['Tube 40 × 40', 12.5, 'm'],
  ]);

  const supplier = await open(await server.supplier(), '/browse');
  await supplier.sees('3 items');
  await supplier.tap(/Frame parts/);
  await supplier.sees('Allowed', 'Fixings', '1,500 pcs · B-8');
  await supplier.lacks('1 lot');
  await supplier.tap(/See the whole list/);
  await supplier.sees('Steel', '3. Tube 40 × 40');
});

test('the preview names rows, changes sheet and column, and a blank quantity stops the save', async ({
  server,
  open,
}) => {
  const { buyer, app } = await newList(server, open);
  const file = await workbook({
    Order: [
      ['Description', 'Quantity', 'Unit', 'Spare'],
      ['Bolt', 10, 'pcs', 1],
      ['Nut', null, 'pcs', 2],
      ['Washer', 30, 'pcs', null],
      ['Total', 40, null, null],
    ],
    Paint: [
      ['Description', 'Quantity'],
      ['Primer', 2],
    ],
  });
  await app.attach({ 'order.xlsx': file }, PICK);
  await app.sees('order.xlsx: 3 items', /^Row 3:/, /^Row 5:/);
  await app.choose('Paint');
  await app.sees('2. Primer');
  await app.choose('Order');
  await app.tap('Change columns');
  await app.page.getByRole('radiogroup', { name: 'Column D' }).getByRole('radio', { name: 'Quantity' }).click();
  await expect(app.field('Quantity of row 3')).toHaveValue('2');
  await app.page.getByRole('radiogroup', { name: 'Column B' }).getByRole('radio', { name: 'Quantity' }).click();
  await expect(app.field('Quantity of row 2')).toHaveValue('10');
  await app.fill({ 'Quantity of row 4': '35' });
  await app.tap('Back');
  await app.tap('Back to the preview');
  await app.tap('Add 3 items');

  await app.tap('Save draft');
  await app.sees('Check the items that are marked in red.');
  await expect(app.text('Quantity is required.')).toBeInViewport();
  expect(await buyer.all('/tenders')).toEqual([]);
  await app.fill({ 'Quantity of item 2': '20' });
  await app.lacks('Check the items');
  await app.tap('Save draft');
  await app.sees('Draft saved');
  expect((await savedItems(buyer)).map(([, quantity]) => quantity)).toEqual([10, 20, 35]);
});

test('pasted cells ask once what 6,000 means, and add to the list or replace it', async ({ server, open }) => {
  const { buyer, app } = await newList(server, open);
  await paste(app, [
    ['Description', 'Quantity'],
    ['Old part', '1'],
  ]);
  await app.tap('Add 1 item');
  await paste(app, [
    ['Description', 'Quantity', 'Unit'],
    ['Pipe', '6,000', 'm'],
    ['Bend', '2,000', 'pcs'],
  ]);
  await app.sees('Pasted cells: 2 items');
  await expect(app.button('Replace the list')).toHaveCount(0);
  await app.tap(/^6$/);
  await app.tap('Replace the list');
  await paste(app, [
    ['Description', 'Quantity'],
    ['Valve', '3'],
  ]);
  await app.tap('Add 1 item');
  await app.tap('Save draft');
  await app.sees('Draft saved');
  expect(await savedItems(buyer)).toEqual([
    ['Pipe', 6, 'm'],
    ['Bend', 2, 'pcs'],
    ['Valve', 3, ''],
  ]);
});

test('a list is sent only when it changed, and a tender that loses it asks for a quantity', async ({
  server,
  open,
}) => {
  const buyer = await server.buyer();
  const path = `/tenders/${(await server.listed(buyer, 3, { partialBids: true })).id}`;
  const app = await open(buyer, `${path}/edit`);
  const methods = [];
  app.page.on('request', (request) => request.method() !== 'GET' && methods.push(request.method()));
  await app.sees('3. Part 3');
  await app.fill({ Title: 'Other parts' });
  await app.tap('Save changes');
  await app.sees('Changes saved');
  expect(methods).toEqual(['PATCH']);

  await app.tap('Edit');
  await app.tap('Remove the list');
  await app.tap('Save changes');
  await app.sees('Quantity is required.');
  await app.fill({ Quantity: '40', Unit: 't' });
  await app.tap('Save changes');
  await app.sees('40 t', 'History');
  expect(methods).toEqual(['PATCH', 'PUT', 'PATCH']);
  expect(await buyer.get(path)).toMatchObject({ itemCount: 0, quantity: 40, unit: 't', partialBids: false });
});

test("the server's refusal of a line shows at that line", async ({ server, open }) => {
  const buyer = await server.buyer();
  const app = await open(buyer, `/tenders/${(await server.listed(buyer, 25)).id}/edit`);
  await app.fill({ 'Quantity of item 1': '7' });
  // The form holds back whatever the server would refuse, so the fault is put in on the way.
  await app.page.route('**/items', (route) => {
    const body = route.request().postDataJSON();
    if (body) body.items[22].quantity = 0;
    return route.continue({ postData: body ?? undefined });
  });
  await app.tap('Save changes');
  await app.sees('21 to 25 of 25');
  await expect(app.text('Quantity must be above 0.')).toBeInViewport();
  await expect(app.field('Quantity of item 23')).toHaveAttribute('aria-invalid', 'true');
});

test('of 1,000 long lines only a few are drawn, and a change to one survives a reload', async ({ server, open }) => {
  const buyer = await server.buyer();
  const items = Array.from({ length: 1000 }, (_, index) => ({
    description: `Part ${index + 1} ${'galvanised and drilled, '.repeat(120)}`.trim(),
    quantity: 1,
  }));
  const path = `/tenders/${(await server.listed(buyer, items)).id}`;
  const app = await open(buyer, `${path}/edit`);
  await expect(app.field(/^Quantity of item/)).toHaveCount(10);
  await app.field('Quantity of item 10').press('Enter');
  await expect(app.field('Quantity of item 11')).toBeFocused();
  await app.search('777');
  await app.fill({ 'Quantity of item 777': '5' });
  await app.page.reload();
  await app.tap('Save changes');
  await app.sees('Changes saved');
  expect((await buyer.get(`${path}/items`)).items[776].quantity).toBe(5);

  await app.tap(/See the whole list/);
  await app.sees(/^10\. Part 10 /);
  expect(await app.text(/^\d+\. Part/).count()).toBeLessThan(100);
});
