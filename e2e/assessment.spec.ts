import AxeBuilder from '@axe-core/playwright';

import { expect, test } from './support/fixtures';
import { itemScenesOn } from '../server/test/support/itemScenes';

/** A year's cleaning: a price for one month, a quick bid with no insurance, and two sound ones. */
async function cleaning(server) {
  const buyer = await server.buyer();
  const requirements = [
    { text: 'Insured for 5 million', kind: 'must_have' },
    { text: 'Payment terms', kind: 'question' },
  ];
  const tender = await server.publish(buyer, { requirements, quantity: 1, budget: 31_000 });
  const [insured, payment] = tender.requirements;
  const offers = [
    ['Alder Cleaning', true, { price: 2650, deliveryDays: 10, note: 'Price is per month.\nConsumables are extra.' }],
    ['Birch Facilities', false, { price: 29_000, deliveryDays: 2 }],
    ['Cedar Contract Services', true, { price: 31_200, deliveryDays: 7, note: 'Windows twice a year included.' }],
    ['Dale & Sons', true, { price: 31_000, deliveryDays: 14 }],
  ];
  const [suppliers, bids] = [[], []];
  for (const [orgName, met, offer] of offers) {
    const answers = [
      { requirementId: insured.id, met },
      { requirementId: payment.id, text: `${offer.deliveryDays * 3} days net` },
    ];
    suppliers.push(await server.supplier({ orgName }));
    bids.push(await server.bid(suppliers.at(-1), tender, { ...offer, answers }));
  }
  await server.passDeadline(tender);
  return { buyer, suppliers, bids, path: `/tenders/${tender.id}` };
}

const assess = (buyer, { id }, assessment) => buyer.succeed('PUT', `/bids/${id}/assessment`, assessment);
const goBack = (app) => app.page.getByLabel(/back$/i).filter({ visible: true }).first().click();
const expectAccessible = async (app) =>
  expect((await new AxeBuilder({ page: app.page }).withTags(['wcag2a', 'wcag2aa']).analyze()).violations).toEqual([]);

test('bids that are set aside go to the foot, count for nothing, and can be brought back', async ({ server, open }) => {
  const { buyer, path } = await cleaning(server);
  const app = await open(buyer, `${path}/compare`);
  await expect(app.rows).toHaveText([
    /^Alder.*Meets must-haves.*Lowest price/,
    /^Birch.*Fails a must-have.*Fastest/,
    /^Dale/,
    /^Cedar/,
  ]);
  await app.tap('Set aside Birch Facilities');
  await expect(app.rows.last()).toContainText(/^Birch.*Set aside: .?Fails a must-have: Insured for 5 million/);

  await app.tap(/^2,650\.00/);
  await app.tap('Set aside');
  await app.tap('Set aside');
  await app.sees('Reason is required');
  await app.fill({ Reason: 'A price for one month' });
  await app.tap('Set aside');
  await expect(app.button('Bring back')).toBeVisible();
  await expect(app.button('Award')).toHaveCount(0);
  await goBack(app);

  await expect(app.rows).toHaveText([
    /^Dale.*Lowest price/,
    /^Cedar.*\+200\.00.*Fastest/,
    /^Alder.*one month/,
    /^Birch/,
  ]);
  await expect(app.page.getByRole('group')).toContainText(['2 of 4Bids', '31,000.00Lowest', '31,100.00Median']);
  await expect(app.page.getByRole('img', { name: 'Chart of 2 prices' })).not.toContainText('Alder');
  await expect(app.button(/^Award to/)).toHaveCount(2);
  await expectAccessible(app);
  await app.tap('Side by side');
  await expect(app.page.getByRole('checkbox')).toHaveCount(2);
  await app.tap('Done');

  await app.tap('Bring back Birch Facilities');
  await expect(app.rows.first()).toContainText(/^Birch.*Lowest price/);
  await app.tap('Set aside Birch Facilities');
  await expect(app.rows.first()).toContainText(/^Dale/);
  await app.tap('Award to Cedar Contract Services');
  await app.sees('+200.00, 7 days sooner', /lowest remaining bid, from .?Dale/);
  await app.tap('Award');
  await expect(app.rows.nth(1)).toContainText('Winner');
  await expect(app.button(/^Bring back/)).toHaveCount(0);
  await expectAccessible(app);
});

test('adjustments count for Best value, whose sum shows line by line', async ({ server, open }) => {
  const { buyer, bids, path } = await cleaning(server);
  await assess(buyer, bids[0], { setAside: 'A price for one month' });
  const app = await open(buyer, `${path}/compare?sort=value`);
  await app.tap(/^31,200\.00/);
  await app.tap('Adjust');
  await app.fill({ 'Amount of adjustment 1': '3,000' });
  await app.choose('Subtract');
  await app.tap('Save');
  await app.sees('Label is required');
  await app.fill({ 'Label of adjustment 1': 'Windows' });
  for (let line = 2; line <= 10; line++) await app.tap('Add an adjustment');
  await app.sees('at most 10 adjustments');
  await app.fill({ 'Label of adjustment 2': 'Keys', 'Amount of adjustment 2': '400.50' });
  await app.fill({ 'Label of adjustment 4': 'Soap', 'Amount of adjustment 4': '-0.50' });
  await app.tap('Save');
  await app.sees('Adjustments saved', '−3,000.00', '+400.50', '−0.50', '28,600.00');
  await goBack(app);

  await expect(app.rows).toHaveText([/^Cedar.*31,200\.00.*28,600\.00adjusted −2,600\.00/, /^Birch/, /^Dale/, /^Alder/]);
  await app.field(/a day of delivery/).fill('100');
  await expect(app.rows.first()).toContainText(/^Birch/);
  await app.tap(/^29,300\.00/);
  await expect(app.front).toContainText(
    'Price31,200.00Windows−3,000.00Keys+400.50Soap−0.507 days × 100.00+700.00Best value29,300.00',
  );
  await app.tap('Close');

  await app.tap('Side by side');
  for (const name of ['Cedar', 'Birch']) await app.tick(name);
  await app.tap('Show 2 side by side');
  await expect(app.rows).toContainText([
    /^Best valuePrice29,000\.00.*29,200\.00Best of thesePrice31,200\.00/,
    'Must-have: Insured for 5 millionNoYes',
    /^Payment terms.*6 days net.*21 days net/,
  ]);
  await expectAccessible(app);
});

test('adjustments saved on two devices are both shown, and neither goes unasked', async ({ server, open }) => {
  const buyer = await server.buyer();
  const { tender, bids } = await server.opened(buyer, [{}]);
  const held = async () => (await buyer.all(`/tenders/${tender.id}/bids`))[0].adjustments;
  const freight = [{ label: 'Freight', amount: 400 }];
  const app = await open(buyer, `/tenders/${tender.id}/bids/${bids[0].id}`);
  // Without its poll, the app learns of the other device only from the refusal.
  await app.page.route('**/notifications/poll*', () => undefined);
  await app.page.reload();
  await app.tap('Adjust');
  await app.fill({ 'Label of adjustment 1': 'Keys', 'Amount of adjustment 1': '25' });
  await assess(buyer, bids[0], { adjustments: freight });

  await app.tap('Save');
  await expect(app.front).toContainText(/In this form.?Keys.? \+25Saved meanwhile.?Freight.? \+400\.00/);
  expect(await held()).toEqual(freight);
  await expectAccessible(app);

  await app.tap('Take the saved one');
  await expect(app.field('Label of adjustment 1')).toHaveValue('Freight');
  await app.tap('Add an adjustment');
  await app.fill({ 'Label of adjustment 2': 'Keys', 'Amount of adjustment 2': '25' });
  await app.tap('Save');
  await app.sees('Adjustments saved');
  expect(await held()).toEqual([...freight, { label: 'Keys', amount: 25 }]);
  await app.tap('Adjust');
  await expect(app.field('Amount of adjustment 2')).toHaveValue('25.00');
});

test('a reason given on another device is shown beside the one being typed', async ({ server, open }) => {
  const buyer = await server.buyer();
  const { tender, bids } = await server.opened(buyer, [{}]);
  const app = await open(buyer, `/tenders/${tender.id}/bids/${bids[0].id}`);
  await app.tap('Set aside');
  await app.fill({ Reason: 'Too late' });
  await assess(buyer, bids[0], { setAside: 'Wrong grade' });

  await expect(app.front).toContainText('In this formToo lateSaved meanwhileWrong grade');
  await app.tap('Keep mine');
  await app.tap('Set aside');
  await app.sees('Bid set aside');
  expect(await buyer.all(`/tenders/${tender.id}/bids`)).toMatchObject([{ setAside: 'Too late' }]);
});

test("a bidder's answer shows in the table, and an expired bid leads to its thread", async ({ server, open }) => {
  const buyer = await server.buyer();
  const { tender, bids, suppliers } = await server.opened(buyer, [{ validityDays: 1 }]);
  await buyer.post(`/bids/${bids[0].id}/messages`, { text: 'Does it still stand?' });
  await suppliers[0].post(`/bids/${bids[0].id}/messages`, { text: 'Until Friday.' });
  await server.advance(2 * 86_400_000);
  const app = await open(buyer, `/tenders/${tender.id}/compare`);
  await app.sees('Answered you');
  await app.tap('Award to Supplier 1');
  await app.tap('Confirm with the supplier');
  await app.sees('Until Friday.');
});

test('a large grid and a split in progress follow a bid set aside on another device', async ({ server, open }) => {
  const buyer = await server.buyer();
  const list = Array.from({ length: 400 }, (_, index) => ({ description: `Part ${index + 1}`, quantity: 1 }));
  const unitPrices = [
    list.map((_, item) => (item < 100 ? 1 : null)),
    list.map(() => 2),
    list.map(() => 3),
    list.map(() => 4),
  ];
  const { tender, bids } = await itemScenesOn(server).listOpened(buyer, list, unitPrices);
  const app = await open(buyer, `/tenders/${tender.id}/compare`);
  await app.tap(/^Two: 700\.00/);
  await app.sees('Your award: 700.00');

  await assess(buyer, bids[0], { setAside: 'Wrong grade' });
  await goBack(app);
  await app.sees('Wrong grade', 'One supplier: 800.00.');
  await app.lacks('Two: 700.00');
  await app.tap('Prices by item');
  await app.sees('Your award: 600.00', 'Unbought (100)');
  await expect(app.button(/^Item 1 from .*2\.00 each.*Lowest/)).toBeVisible();
  await app.tap(/^1\. /);
  await expect(app.front.getByRole('radio')).toHaveText([/^.?1\..*Lowest/, /\+1\.00/, /\+2\.00/, /Leave unbought/]);
  await expect(app.front).toContainText(/Set aside: .*1\.00 each/);
});
