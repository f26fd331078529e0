import { expect, test } from './support/fixtures';
import { pdf } from '../server/test/support/files';

const INSURED = 'Insured for 5 million';

async function publishContract(app) {
  await app.fillTender('Office cleaning for twelve months');
  await app.fill({ Description: 'Three floors, five evenings a week.', Quantity: '12', Unit: 'months' });
  await app.select('Category', 'Cleaning');
  await app.tap('Add a requirement');
  await app.tap('Insurance');
  await app.fill({ Requirement: INSURED });
  await app.tap('Add');
  await app.tap('Add a requirement');
  await app.tap('Payment terms');
  await app.tap('Add');
  await app.fill({ Budget: '33000' });
  await app.sees('Suppliers see it.');
  await app.tick('Keep the budget private');
  await app.sees('Only you see it.');
  await app.tap('Publish');
  await app.sees('0 sealed bids', 'Budget (private: only you see it)', INSURED);
}

async function sendBid(app, { price, days, insured, note }) {
  await app.tap(/Office cleaning/);
  await app.sees(INSURED);
  await app.lacks(/33,000/);
  await app.tap('Bid');
  await app.fillBid(price, days);
  await app.choose(insured);
  await app.fill({ Note: note, 'Payment terms': 'Monthly, within 30 days' });
  await app.attach({ 'Offer.pdf': pdf(price) });
  await app.tap('Send bid');
  await app.sees('Your bid was received');
}

test('a cleaning contract goes from requirements to an award that its record explains', async ({ server, open }) => {
  const account = await server.buyer({ orgName: 'Hall Works' });
  const buyer = await open(account, '/tenders/new');
  await publishContract(buyer);

  const bidders = {};
  for (const [orgName, offer] of Object.entries({
    Sparkle: { price: '2650', days: '10', insured: 'Yes', note: 'Per month, five evenings a week.' },
    Mop: { price: '27900', days: '2', insured: 'No', note: 'Our insurance is being renewed.' },
    Crystal: { price: '31200', days: '7', insured: 'Yes', note: 'Windows four times a year included.' },
  })) {
    bidders[orgName] = await open(await server.supplier({ orgName }));
    await sendBid(bidders[orgName], offer);
  }
  await server.advance(3 * 3_600_000);
  await buyer.tap('Compare Bids');
  await buyer.sees('Fails a must-have');
  const comparison = buyer.page.url();

  await test.step('the buyer asks about the price, and only that bidder hears of it', async () => {
    const { Sparkle, Mop } = bidders;
    await buyer.tap(/^2,650\.00/);
    expect((await buyer.download(/^Offer\.pdf/)).name).toBe('Sparkle - Offer.pdf');
    await buyer.tap('Ask the supplier');
    await buyer.sees('It never changes the bid');
    await buyer.fill({ Message: 'Is 2,650 your price for the whole year?' });
    await buyer.tap('Send message');
    await expect(buyer.field('Message')).toHaveValue('');
    await Sparkle.sees('It is your turn');
    await Sparkle.tap('Read and answer');
    await Sparkle.sees('for the whole year?');
    await Sparkle.fill({ Message: 'No, sorry: that is for one month.' });
    await Sparkle.tap('Send message');
    await buyer.sees('that is for one month');
    await buyer.lacks('A bidder answered');
    await Sparkle.page.goBack();
    await Sparkle.sees('2 messages with the buyer');
    await Mop.page.reload();
    await Mop.sees('Bidding has ended');
    await Mop.lacks(/wrote to you|with the buyer/);

    await buyer.goTo('/notifications');
    await buyer.tap(/A bidder answered/);
    await buyer.sees('that is for one month');
  });

  await test.step('both unsound bids are set aside, and the third is adjusted and awarded', async () => {
    await buyer.page.goto(comparison);
    await buyer.tap('Set aside Mop');
    await expect(buyer.button('Bring back Mop')).toBeVisible();
    await buyer.tap(/^2,650\.00/);
    await buyer.tap('Set aside');
    await buyer.fill({ Reason: 'Priced one month, not twelve.' });
    await buyer.tap('Set aside');
    await expect(buyer.page.getByRole('dialog')).toHaveCount(0);
    await buyer.page.goBack();
    await expect(buyer.rows.first()).toContainText(/Crystal.*Lowest/);

    await buyer.tap(/^31,200\.00/);
    await buyer.tap('Adjust');
    await buyer.fill({ 'Label of adjustment 1': 'Window cleaning', 'Amount of adjustment 1': '1200' });
    await buyer.choose('Subtract');
    await buyer.tap('Save');
    await buyer.sees('Adjustments saved');
    await buyer.tap('Award');
    await buyer.sees('This cannot be undone');
    await expect(buyer.front).not.toContainText('Against the lowest');
    await buyer.tap('Award');
    await bidders.Crystal.sees('Your bid won');
    await bidders.Mop.sees('Your bid was not chosen');
  });

  await test.step('the printed record tells why, though the buyer gave no reason for the award', async () => {
    // A browser without a window ends the printing at once, and the app then removes the page that it printed.
    await buyer.page.evaluate(() =>
      document.addEventListener('load', ({ target }) => (target.contentWindow.print = () => undefined), true),
    );
    await buyer.tap('Print record');
    await expect(buyer.page).toHaveTitle('T-0001 record');
    const record = await buyer.page.context().newPage();
    await record.setContent(await buyer.page.locator('iframe').getAttribute('srcdoc'));
    const rows = (await record.getByRole('row').allInnerTexts()).map((row) => row.replace(/\s+/g, ' '));
    for (const line of [
      /^Awarded to Crystal/,
      /^Set aside 2 of 3 bids/,
      /^Sparkle.* 2,650\.00 Priced one month, not twelve\./,
      /^Mop.* 27,900\.00 .*Insured for 5 million/,
      /^Mop.* Insured for 5 million Must-have No/,
      /^Crystal.* Window cleaning [-−]1,200\.00/,
      /^Crystal.* Best value 30,000\.00/,
      /^Sparkle.* Buyer Is 2,650 your price for the whole year\?/,
      /^Sparkle.* Supplier No, sorry: that is for one month\./,
    ])
      expect(rows).toContainEqual(expect.stringMatching(line));
    expect(rows.join()).not.toContain('28,550');
  });
});
