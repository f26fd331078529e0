import readXlsxFile from 'read-excel-file/node';

import { expect, test } from './support/fixtures';
import { pdf } from '../server/test/support/files';

const offers = {
  Alder: { price: 42_800, deliveryDays: 28 },
  Birch: { price: 44_640, deliveryDays: 10, note: 'From stock' },
  Cedar: { price: 51_300, deliveryDays: 21, validityDays: 3 },
  '=1+1': { price: 42_800, deliveryDays: 30 },
};

async function scene(server) {
  const [buyer, suppliers] = [await server.buyer(), {}];
  for (const orgName of Object.keys(offers)) suppliers[orgName] = await server.supplier({ orgName });
  await server.reviewed(await server.buyer(), suppliers.Cedar, { stars: 4 }, { onTime: true });
  const tender = await server.publish(buyer, { budget: 48_000 });
  for (const [name, offer] of Object.entries(offers)) {
    const bid = await server.bid(suppliers[name], tender, offer);
    if (offer.note) await suppliers[name].upload('bid', bid.id, 'quote.pdf', pdf('quote'));
  }
  return { buyer, suppliers, tender };
}

const expectOrder = (app, ...names) =>
  expect(app.rows).toHaveText(names.map((name) => new RegExp(`^${name.replace('+', '\\+')}`)));

for (const width of [360, 390, 1280]) {
  test.describe(`at ${width} px`, () => {
    test.use({ viewport: { width, height: 844 } });

    test('the sealed panel opens by itself, and the table sorts with no request', async ({ server, open }) => {
      const { buyer, tender } = await scene(server);
      await server.advance(Date.parse(tender.deadline) - server.now() - 12_000);
      const app = await open(buyer, `/tenders/${tender.id}/compare`);
      await app.sees('4 sealed bids', /0 min \d+ s left/);
      await expectOrder(app, 'Alder', '=1+1', 'Birch', 'Cedar');
      await expect(app.page.getByRole('group')).toHaveText([
        '4Bids',
        '42,800.00Lowest',
        '43,720.00Median',
        '5,200.00Under budget',
      ]);
      await expect(app.rows.nth(2)).toContainText(/44,640\.00\+1,840\.001,116\.00\/t10 daysFastest/);
      await expect(app.rows.nth(3)).toContainText(/4\.0\(1\)100% on timeBest rated/);
      await expect(
        app.page.getByRole('img', { name: 'Chart of 4 prices' }).locator('line[stroke-dasharray]'),
      ).toHaveCount(1);
      const highlighted = app.rows.filter({ has: app.page.locator('[style*="linear-gradient"]') });
      await expect(highlighted).toHaveText([/^Alder.*Lowest price/, /^=1\+1.*Lowest price/]);

      await app.page.context().setOffline(true);
      await app.choose('Delivery');
      await expectOrder(app, 'Birch', 'Cedar', 'Alder', '=1+1');
      await app.tap('Sort by Rating');
      await expectOrder(app, 'Cedar', 'Alder', '=1+1', 'Birch');
      await expect(app.button('Cedar')).toBeInViewport({ ratio: 1 });
      await expect(highlighted).toHaveCount(2);
      await app.choose('Best value');
      await app.fill({ 'What is a day of delivery worth to you?': '150' });
      await expectOrder(app, 'Birch', 'Alder', '=1+1', 'Cedar');
      await app.tap('Over budget, Expires soon: explain');
      await app.sees('3,300.00 EUR above your budget', 'stands by this price until');
    });

    test('side by side, the award of a dearer bid, and its record', async ({ server, open }) => {
      const { buyer, suppliers, tender } = await scene(server);
      await server.passDeadline(tender);
      const app = await open(buyer, `/tenders/${tender.id}/compare`);
      await app.tap('Side by side');
      for (const name of ['Alder', 'Birch']) await app.tick(name);
      await app.tap('Show 2 side by side');
      await expect(app.rows.nth(0).getByRole('cell')).toHaveText(['Price', /Best of these/, /1,116\.00\/t$/]);
      await expect(app.rows.nth(1).getByRole('cell')).toHaveText(['Delivery', '28 days', '10 daysBest of these']);
      await app.sees('From stock');
      expect((await app.download('Open quote.pdf')).bytes).toEqual(pdf('quote'));

      await app.tap('Award to Birch');
      await app.sees('Award to Birch?', '44,640.00 EUR', '+1,840.00, 18 days sooner');
      await app.fill({ Reason: 'The crane is booked', 'Message to the others': 'Thank you all' });
      await app.tick('own price rank');
      await app.tap('Award');
      await expect(app.rows).toHaveText([/Lost/, /Lost/, /Awarded/, /Lost/]);

      await app.choose('Delivery');
      await expectOrder(app, 'Birch', 'Cedar', 'Alder', '=1+1');
      const [{ data }] = await readXlsxFile((await app.download('Export to Excel')).bytes);
      const amount = (value) => value.toLocaleString('en-GB', { minimumFractionDigits: 2 });
      for (const [index, [name, price, unitPrice, , days]] of data.slice(1).entries()) {
        await expect(app.rows.nth(index).getByRole('cell')).toContainText([name, amount(price), `${days} days`]);
        await expect(app.rows.nth(index)).toContainText(`${amount(unitPrice)}/t`);
      }
      expect(data).toHaveLength(5);

      const loser = await open(suppliers.Cedar, `/tenders/${tender.id}`);
      await loser.sees('Your price was 4th.', 'Thank you all');
      await loser.lacks(/crane|44,640/);
      await app.tap(/^51,300\.00/);
      await app.sees(await loser.text(/^Fingerprint/).textContent(), await loser.text(/^Received/).textContent());
    });

    test('long names and twelve-digit prices fit, unbroken', async ({ server, open }) => {
      const buyer = await server.buyer();
      const { tender } = await server.opened(buyer, [
        { orgName: 'Rheinische Stahlhandelsgesellschaft mbH & Co. KG', price: 999_999_999_999.99, deliveryDays: 365 },
        { orgName: '上海宝山钢铁制品进出口贸易有限公司', price: 100_000_000_000.01 },
      ]);
      const app = await open(buyer, `/tenders/${tender.id}/compare`);
      await app.sees('Unusually low');
      const cells = await app.rows.nth(1).getByRole('cell').all();
      for (const cell of width > 1000 ? cells : cells.slice(0, 3)) await expect(cell).toBeInViewport({ ratio: 0.99 });

      const brokenWords = await app.page.getByRole('table').evaluate((table) => {
        const walker = document.createTreeWalker(table, NodeFilter.SHOW_TEXT);
        const broken = [];
        while (walker.nextNode()) {
          for (const { 0: word, index } of walker.currentNode.data.matchAll(/[\w.,]+/g)) {
            const range = new Range();
            range.setStart(walker.currentNode, index);
            range.setEnd(walker.currentNode, index + word.length);
            const clipped = walker.currentNode.parentElement.scrollWidth > walker.currentNode.parentElement.clientWidth;
            if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1 || clipped) broken.push(word);
          }
        }
        return broken;
      });
      expect(brokenWords).toEqual([]);
    });
  });
}

test('an expired bid is awarded only once the buyer accepts that', async ({ server, open }) => {
  const buyer = await server.buyer();
  const { tender } = await server.opened(buyer, [{ validityDays: 1 }]);
  await server.advance(2 * 86_400_000);
  const app = await open(buyer, `/tenders/${tender.id}/compare`);
  await app.tap('Award to Supplier 1');
  await app.tap('Award');
  await app.sees('This bid is no longer valid');
  await app.tick('still stands');
  await app.tap('Award');
  await expect(app.rows).toHaveText([/Awarded/]);
});
