// Six suppliers answer one list in five ways, through a real mail server, and all meet in one comparison.
import { expect, test } from './support/fixtures';
import { filledSheet } from './support/priceSheet';
import { pdf } from '../server/test/support/files';

test.use({ mailOn: true });

const names = ['Alder', 'Birch', 'Cedar', 'Damson', 'Elm', 'Fir'];
const addressOf = (name) => `sales@${name.toLowerCase()}.example`;

/** The list is 1, 2 and 3 pieces. */
async function bid(app, unitPrices) {
  await app.paste('Unit price of line 1', unitPrices.join('\n'));
  await app.fill({ 'Delivery days': '10' });
  await app.tap('Send bid');
  await app.sees('Your bid was received');
}

test('of six addresses three bid, two are entered from their replies, one only reads, and the award is split', async ({
  server,
  open,
}) => {
  test.slow();
  const { mail } = server;
  const account = await mail.confirm(await server.buyer());
  const cedar = await server.supplier({ orgName: 'Cedar', email: addressOf('Cedar') });
  const tender = await server.listed(account, 3, { visibility: 'closed', partialBids: true });
  const path = `/tenders/${tender.id}`;
  const buyer = await open(account, path);
  const [invitations, suppliers] = [{}, {}];
  const follow = ({ token }, as = null) => open(as, `/join#${token}`);

  await test.step('the list goes to six addresses, whose replies would reach the buyer', async () => {
    await buyer.tap('Invite');
    await buyer.tap('Paste a list');
    await buyer.fill({ 'Names and addresses': names.map((name) => `${name} <${addressOf(name)}>`).join('\n') });
    await buyer.tap('Save 6 suppliers');
    await buyer.tap('Send 6 invitations');
    for (const name of names) {
      invitations[name] = await mail.next(addressOf(name), /\/app\/join#/);
      expect(invitations[name].headers.get('reply-to').value[0].address).toBe(account.user.email);
    }
  });

  await test.step('two bid from their mail', async () => {
    for (const [name, unitPrices] of Object.entries({ Alder: [10, 20, 30], Birch: [15, 25, 35] })) {
      suppliers[name] = await follow(invitations[name]);
      await suppliers[name].fill({ "Your company's name": name });
      await suppliers[name].tap('Start my bid');
      await bid(suppliers[name], unitPrices);
    }
  });

  await test.step('one bids through its account', async () => {
    suppliers.Cedar = await follow(invitations.Cedar, cedar);
    await suppliers.Cedar.tap('Accept and open the tender');
    await suppliers.Cedar.tap('Bid');
    await bid(suppliers.Cedar, [16, 26, 36]);
  });

  await test.step('one replies with the price sheet, which the buyer enters', async () => {
    const { bytes } = await (await follow(invitations.Damson)).download('Download the price sheet');
    const reply = await filledSheet(bytes, (part) => [40, 40, 22][part - 1]);
    await buyer.tap('Enter their quote: Damson');
    await buyer.attach({ 'reply.xlsx': reply }, 'Upload price sheet');
    await buyer.tap('Fill the form');
    await buyer.fill({ 'Delivery days': '7' });
    await buyer.tap('Save quote');
    await buyer.sees('186.00 EUR, in 7 days');
  });

  await test.step('one replies with a PDF, whose prices she pastes', async () => {
    await buyer.tap('Enter their quote: Elm');
    await buyer.paste('Unit price of line 1', '20\n30\n40');
    await buyer.fill({ 'Delivery days': '14' });
    await buyer.attach({ 'quote.pdf': pdf() });
    await buyer.sees('1 file to add');
    await buyer.tap('Save quote');
    await buyer.sees('200.00 EUR, in 14 days', '3 sealed bids');
    await buyer.lacks(/140\.00|170\.00|176\.00/);
  });

  await test.step('one only reads, yet hears of the extension, with a link that works', async () => {
    await (await follow(invitations.Fir)).sees(tender.title);
    await buyer.tap('Extend');
    await buyer.setDeadline(5, 'New deadline');
    await buyer.tap('Extend');
    await buyer.sees('Deadline extended');
    await server.advance(2 * 60_000);
    const reader = await follow(await mail.next(addressOf('Fir'), /was extended/));
    await reader.sees(tender.title, /4 h \d+ min left/);
  });

  await test.step('the buyer splits the award between a bid and a quote', async () => {
    await server.passDeadline(await account.get(path));
    await buyer.goTo(`${path}/compare`);
    await expect(buyer.rows).toHaveText([
      /^Alder.*140\.00/,
      /^Birch.*170\.00/,
      /^Cedar.*176\.00/,
      /^DamsonEntered by you186\.00/,
      /^ElmEntered by you200\.00/,
    ]);
    await buyer.tap(/^Two: 116\.00, saving 24\.00/);
    await buyer.tap('Award');
    await buyer.sees('Those who lost will read');
    await buyer.tap('Award');
    await buyer.sees('Awarded: 116.00 EUR');
    expect((await account.get(path)).awards).toMatchObject([
      { supplierName: 'Damson', supplierId: null, price: 66 },
      { supplierName: 'Alder', price: 50 },
    ]);
  });

  for (const app of Object.values(suppliers)) await app.goTo(path);
  await suppliers.Alder.sees('Your bid won 2 lines, for 50.00 EUR');
  await suppliers.Alder.lacks('outside the app');
  for (const loser of [suppliers.Birch, suppliers.Cedar]) {
    await loser.sees('The order went, in whole or part, to an offer received outside the app.');
    await loser.lacks(/Damson|Elm/);
  }
});
