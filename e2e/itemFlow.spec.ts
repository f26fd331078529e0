// From the buyer's own workbook to two reviews, through the screens alone.
import { expect, test } from './support/fixtures';
import { filledSheet } from './support/priceSheet';
import { workbook } from './support/workbook';

const numbers = (from, to) => Array.from({ length: to - from + 1 }, (_, index) => from + index);
/** Part 7 is wanted 7 times, so parts 1 to 14 come to 105 pieces, and the rest to 220. */
const partRow = (number) => [`P-${number}`, `Part ${number}`, number, 'pcs'];
const order = [
  ['Spring order for the workshop'],
  ['Code', 'Description', 'Quantity', 'Unit'],
  [null, 'Fixings'],
  ...numbers(1, 14).map(partRow),
  [null, 'Steel'],
  ...numbers(15, 25).map(partRow),
  [null, 'Total', 325],
];

const typed = (unitPrices) => async (app) => {
  await app.field('Unit price of line 1').click();
  for (const [index, unitPrice] of unitPrices.entries()) {
    await expect(app.field(`Unit price of line ${index + 1}`)).toBeFocused();
    await app.page.keyboard.type(`${unitPrice}\n`);
  }
};

const bySheet = (unitPrice) => async (app) => {
  const { bytes } = await app.download('Download price sheet');
  await app.attach({ 'prices.xlsx': await filledSheet(bytes, () => unitPrice) }, 'Upload price sheet');
  await app.tap('Fill the form');
};

const bidders = [
  { orgName: 'Alder', price: bySheet(10), total: '3,250.00', priced: 25 },
  {
    orgName: 'Birch',
    price: typed(numbers(1, 25).map((part) => (part <= 14 ? 11 : 9))),
    total: '3,135.00',
    priced: 25,
  },
  { orgName: 'Cedar', price: typed(Array(14).fill(8)), total: '840.00', priced: 14 },
  { orgName: 'Damson', price: typed(Array(5).fill(12.5)), total: '187.50', priced: 5 },
];

for (const width of [390, 1440]) {
  test(`a workbook of 25 lines goes through four suppliers to a split award and two reviews, at ${width} px`, async ({
    server,
    open,
  }) => {
    test.slow();
    const screen = { viewport: { width, height: 844 } };
    const account = await server.buyer();
    const buyer = await open(account, '/tenders/new', screen);

    await test.step('the buyer publishes her workbook', async () => {
      await buyer.fillTender('Spring order');
      await buyer.tap(/Make a list/);
      await buyer.attach({ 'order.xlsx': await workbook({ Order: order }) }, 'Pick a spreadsheet');
      await buyer.sees('Rows left out: 2', 'Fixings');
      await buyer.tap('Add 25 items');
      await buyer.tick('Allow part bids');
      await buyer.tap('Publish');
      await buyer.sees('0 sealed bids', '25 items');
    });
    const [tender] = await account.all('/tenders');
    const path = `/tenders/${tender.id}`;

    const suppliers = {};
    for (const { orgName, price, total, priced } of bidders) {
      await test.step(`${orgName} bids`, async () => {
        const app = (suppliers[orgName] = await open(await server.supplier({ orgName }), path, screen));
        await app.tap('Bid');
        await price(app);
        await app.sees(`Total ${total} GBP`, `${priced} of 25 priced`);
        await app.fill({ 'Delivery days': '10' });
        await app.tap('Send bid');
        await app.sees('Your bid was received', total);
      });
    }
    await buyer.sees('4 sealed bids');
    await buyer.lacks(/3,250|3,135|840\.00|14 of 25/);
    await server.passDeadline(tender);

    await test.step('the buyer takes the basket of two', async () => {
      await buyer.goTo(path);
      await buyer.tap('Compare Bids');
      await expect(buyer.rows).toHaveText([
        /^Birch.*3,135\.00Lowest price/,
        /^Alder.*3,250\.00/,
        /^Damson.*187\.505 of 25 items/,
        /^Cedar.*840\.0014 of 25 items/,
      ]);
      await buyer.sees('One supplier: 3,135.00.');
      await buyer.tap(/^Two: 2,820\.00, saving 315\.00/);
      await buyer.sees('25 of 25 items from 2 suppliers');
      await buyer.tap('Award');
      await expect(buyer.page.getByRole('dialog')).toBeVisible();
      await buyer.tap('Award');
      await buyer.sees('Awarded: 2,820.00 GBP');
    });

    await test.step('each supplier learns its own result', async () => {
      for (const app of Object.values(suppliers)) await app.goTo(path);
      await suppliers.Birch.sees('Your bid won 11 lines, for 1,980.00 GBP', 'Not ordered: 14 lines');
      await suppliers.Birch.lacks(/Cedar|840\.00|2,820/);
      await suppliers.Cedar.sees('Your bid won 14 lines, for 840.00 GBP');
      await suppliers.Cedar.lacks(/Birch|1,980|2,820/);
      for (const loser of [suppliers.Alder, suppliers.Damson]) await loser.sees('Your bid was not chosen');
    });

    await buyer.goTo(path);
    for (const [orgName, stars] of [
      ['Birch', 5],
      ['Cedar', 3],
    ]) {
      await test.step(`the buyer completes and reviews ${orgName}`, async () => {
        await buyer.tap(`Complete ${orgName}`);
        await buyer.tap('Complete');
        await buyer.choose(new RegExp(`^${stars} stars`));
        await buyer.tap('Post review');
        await buyer.sees(new RegExp(`Your review of .?${orgName}`));
        await suppliers[orgName].sees("The buyer's review");
      });
    }
    expect(await account.get(path)).toMatchObject({
      status: 'completed',
      awards: [
        { supplierName: 'Birch', price: 1980, review: { stars: 5 } },
        { supplierName: 'Cedar', price: 840, review: { stars: 3 } },
      ],
    });
  });
}
