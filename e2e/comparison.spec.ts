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

for (const width of [360, 1280]) {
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
      await expect(app.rows.first().getByText('Best rated')).toBeInViewport({ ratio: 1 });
      await expect(app.button('Cedar Leeds')).toBeInViewport({ ratio: 1 });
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
      await expect(app.rows.nth(0)).toHaveText(/^Price42,800\.00.*Best of these44,640\.00.*1,116\.00\/t$/);
      await expect(app.rows.nth(1)).toHaveText('Delivery28 days10 daysBest of these');
      await app.sees('From stock');
      expect((await app.download('Open quote.pdf')).bytes).toEqual(pdf('quote'));

      await app.tap('Award to Birch');
      await app.sees('Award to Birch, Leeds?', '44,640.00 EUR', '+1,840.00, 18 days sooner');
      await app.fill({ Reason: 'The crane is booked', 'Message to the others': 'Thank you all' });
      await app.tick('own price rank');
      await app.tap('Award');
      await expect(app.rows).toHaveText([/Lost/, /Lost/, /Awarded/, /Lost/]);

      await app.choose('Delivery');
      await expectOrder(app, 'Birch', 'Cedar', 'Alder', '=1+1');
      const [{ data }] = await readXlsxFile((await app.download('Export to Excel')).bytes);
      const amount = (value) => value.toLocaleString('en-GB', { minimumFractionDigits: 2 });
      for (const [index, [name, , price, unitPrice, , days]] of data.slice(1).entries()) {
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
            // The hyphen that ends a line is counted with the letter after it.
            range.setStart(walker.currentNode, walker.currentNode.data[index - 1] === '\u00ad' ? index + 1 : index);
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

for (const width of [390, 1280]) {
  test(`at ${width} px, bidders with like names are told apart, and keep their flags`, async ({ server, open }) => {
    const buyer = await server.buyer();
    const tender = await server.publish(buyer, { budget: 10_000 });
    const bidders = [
      ['Stahlhandelsgesellschaft mbH', 'Essen', 3000],
      ['Stahlhandelskontor mbH', 'Essen', 12_000],
      ['Harbour Steel', 'Leeds', 3000.01],
      ['Harbour Steel', 'Hull', 9000],
    ];
    for (const [orgName, city, price] of bidders)
      await server.bid(await server.supplier({ orgName, city }), tender, { price });
    await server.passDeadline(tender);
    const app = await open(buyer, `/tenders/${tender.id}/compare`, { viewport: { width, height: 844 } });
    await expect(app.rows).toContainText([
      'Stahlhandelsgesellschaft mbHEssen',
      'Harbour SteelLeeds',
      'Harbour SteelHull',
      'Stahlhandelskontor mbHEssen',
    ]);
    await app.rows
      .nth(2)
      .getByRole('button', { name: /^Award to/ })
      .click();
    await app.sees('Award to Harbour Steel, Hull?', 'from Stahlhandelsgesellschaft mbH, Essen');
    for (const label of ['Reason', 'Message to the others']) {
      await app.fill({ [label]: 'One\nTwo' });
      await expect(app.field(label)).toHaveValue('One\nTwo');
    }
    await app.page.keyboard.press('Escape');

    await app.tap('Side by side');
    for (const row of [0, 3]) await app.rows.nth(row).getByRole('checkbox').click();
    await app.tap('Show 2 side by side');
    await expect(app.page.getByRole('columnheader')).toHaveText([
      ...(width > 1000 ? ['Supplier'] : []),
      'Stahlhandelsgesellschaft mbHEssen',
      'Stahlhandelskontor mbHEssen',
    ]);
    await expect(app.rows.first().getByRole('cell')).toContainText(['Unusually low', 'Over budget']);
  });
}

test('while a long table is sorted, no row ever shows twice', async ({ server, open }) => {
  const buyer = await server.buyer();
  const offers = Array.from({ length: 12 }, (_, index) => ({ price: 1000 + index, deliveryDays: 20 - index }));
  const { tender } = await server.opened(buyer, offers);
  const app = await open(buyer, `/tenders/${tender.id}/compare`);
  await expect(app.rows).toHaveCount(12);
  const distinctRows = await app.page.getByRole('table').evaluateHandle((table) => {
    const counts = new Set();
    const count = () =>
      counts.add(
        new Set([...table.querySelectorAll('[role=row]:has([role=cell])')].map((row) => row.textContent)).size,
      );
    new MutationObserver(count).observe(table, { childList: true, characterData: true, subtree: true });
    return counts;
  });
  await app.choose('Delivery');
  await expect(app.rows.last()).toContainText('20 days');
  expect(await distinctRows.evaluate((counts) => [...counts])).toEqual([12]);
});

test('on a phone the rows are even, the headings stay, and a link leads to the last columns', async ({
  server,
  open,
}) => {
  const buyer = await server.buyer();
  const offers = Array.from({ length: 12 }, (_, index) => ({ price: 1000 + index }));
  offers[0] = { price: 100, validityDays: 3, note: 'Price is per month\nThe second line' };
  offers[1].orgName = 'Northern Contract Cleaning';
  const { tender } = await server.opened(buyer, offers, { quantity: 1, budget: 1005 });
  const app = await open(buyer, `/tenders/${tender.id}/compare`);
  await expect(app.rows).toHaveCount(12);
  await app.sees('Price is per month');
  await app.lacks(/The second line|00\/.?t/);
  const heights = await app.rows.evaluateAll((rows) => rows.slice(0, 5).map((row) => row.offsetHeight));
  expect(new Set(heights).size).toBe(1);

  await expect(app.button('Award to Supplier 1')).not.toBeInViewport();
  await app.tap('Scroll to the last columns');
  await expect(app.button('Award to Supplier 1')).toBeInViewport({ ratio: 0.99 });
  await app.rows.last().scrollIntoViewIfNeeded();
  await expect(app.rows.first()).not.toBeInViewport();
  await expect(app.page.getByRole('columnheader', { name: 'Supplier' })).toBeInViewport({ ratio: 0.99 });
  await expect(app.page.getByRole('img', { name: 'Chart of 12 prices' })).toContainText('Northern Contract Cleaning');

  await app.tap('Award to Supplier 1');
  await expect(app.front).toContainText('Price is per month');
});

for (const [width, room] of [
  [360, 3],
  [1248, 7],
]) {
  test(`at ${width} px, ${room} bids stand side by side in the table's order, and one more is refused in words`, async ({
    server,
    open,
  }) => {
    const buyer = await server.buyer();
    const note = `${'All hours are included. '.repeat(10)}The end.`;
    const offers = Array.from({ length: 8 }, (_, index) => ({
      price: 100_000 + index,
      deliveryDays: 20 - index,
      note,
    }));
    const { tender } = await server.opened(buyer, offers);
    const app = await open(buyer, `/tenders/${tender.id}/compare?sort=delivery`, { viewport: { width, height: 844 } });
    const names = Array.from({ length: room + 1 }, (_, index) => `Supplier ${index + 1}`);
    await app.tap('Side by side');
    for (const name of names) await app.tick(name);
    await app.sees(`This screen has room for ${room} bids`);
    await app.tap(`Show ${room} side by side`);
    await expect(app.page.getByRole('columnheader', { name: /Leeds/ })).toContainText(names.slice(0, room).reverse());
    for (const cell of await app.rows.first().getByRole('cell').all())
      await expect(cell).toBeInViewport({ ratio: 0.99 });
    await app.lacks('The end.');
    await app.button('Read all').first().click();
    await app.sees('The end.');
  });
}

test('a reload keeps the sort and the worth of a day, and Back then reaches the tender', async ({ server, open }) => {
  const { buyer, tender } = await scene(server);
  await server.passDeadline(tender);
  const app = await open(buyer, `/tenders/${tender.id}/compare`);
  await app.choose('Best value');
  await app.field(/a day of delivery/).pressSequentially('150,50');
  await expect(app.page).toHaveURL(/dayValue=150%2C50/);
  await app.page.reload();
  await expectOrder(app, 'Birch', 'Alder', '=1+1', 'Cedar');
  await expect(app.field(/a day of delivery/)).toHaveValue('150,50');
  await app.page.getByLabel(/back$/i).filter({ visible: true }).click();
  await expect(app.page).toHaveURL(new RegExp(`/tenders/${tender.id}$`));
  await app.sees('Gate 2, Leeds');
});

test("a bid's address under another tender says so, and leads on", async ({ server, open }) => {
  const buyer = await server.buyer();
  const [{ bids }, { tender }] = [await server.opened(buyer, [{}]), await server.opened(buyer, [{ orgName: 'Alder' }])];
  const app = await open(buyer, `/tenders/${tender.id}/bids/${bids[0].id}`);
  await app.sees('This tender has no such bid');
  await app.tap('Compare bids');
  await expectOrder(app, 'Alder');
});

test('a supplier that is leaving is awarded with a warning, and has no link once gone', async ({ server, open }) => {
  const buyer = await server.buyer();
  const { tender, suppliers } = await server.opened(buyer, [{}]);
  await suppliers[0].post('/account/deletion');
  const app = await open(buyer, `/tenders/${tender.id}/compare`);
  await app.tap('Award to Supplier 1');
  await app.sees('This supplier is leaving');
  await app.tap('Award');
  await expect(app.rows).toHaveText([/Awarded/]);

  await server.advance(14 * 86_400_000);
  await expect.poll(async () => (await buyer.get(`/tenders/${tender.id}`)).award.supplierDeleted).toBe(true);
  await app.goTo(`/tenders/${tender.id}`);
  await app.sees('Deleted supplier');
  await expect(app.button(/Deleted supplier/)).toHaveCount(0);
  await app.goTo(`/tenders/${tender.id}/compare`);
  await app.tap('Deleted supplier');
  await app.sees('Receipt');
});

test('a cancelled comparison says so, and its largest prices fit on paper', async ({ server, open }) => {
  const buyer = await server.buyer();
  const offers = [
    { orgName: 'Rheinische Stahlhandelsgesellschaft mbH & Co. KG', price: 999_999_999_999.99, note: 'x'.repeat(300) },
    { price: 100_000_000_000.01 },
  ];
  const { tender } = await server.opened(buyer, offers, { quantity: 1, budget: 1000 });
  await buyer.post(`/tenders/${tender.id}/cancel`);
  const app = await open(buyer, `/tenders/${tender.id}/compare`);
  await app.sees('This tender was cancelled');
  await expect(app.rows).toHaveText([/Tender cancelled/, /Tender cancelled/]);

  // US Letter, on its side and less its margins, is narrower than A4.
  const paper = await app.page.context().newPage();
  await paper.setViewportSize({ width: 950, height: 700 });
  await paper.setContent((await buyer.call('GET', `/tenders/${tender.id}/record?sort=value&dayValue=1`)).text);
  expect(await paper.evaluate(() => document.documentElement.scrollWidth)).toBe(950);
});
