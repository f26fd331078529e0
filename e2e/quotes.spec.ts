import { expect, hurryTimeout, test } from './support/relay';
import { pdf } from '../server/test/support/files';

const ENTERING = 'POST /tenders/:id/quotes';
const conditions = { deliveryDays: 10, validityDays: 30 };

async function inviteMill(buyer, tender) {
  const { items } = await buyer.post('/contacts', { contacts: [{ name: 'Hull Mill', email: 'sales@mill.example' }] });
  const contactId = items[0].id;
  const invited = await buyer.post(`/tenders/${tender.id}/invite-contacts`, { contactIds: [contactId] });
  return { contactId, token: invited.items[0].url.split('#')[1] };
}

test('a quote outlasts bad input, a restart and a failed file, and is entered once', async ({ server, open }) => {
  const buyer = await server.buyer();
  const tender = await server.publish(buyer);
  const { contactId } = await inviteMill(buyer, tender);
  const app = await open(buyer, `/tenders/${tender.id}`);

  await app.tap('Enter their quote: Hull Mill');
  await app.fillBid('1,450', '400');
  await app.attach({ 'quote.pdf': pdf() });
  await app.tap('Save quote');
  await app.sees(/Delivery days.*365/);
  await app.page.reload();
  await app.sees('Total 1,450.00 EUR', 'quote.pdf');

  await app.page.route('**/attachments', (route) => route.fulfill({ status: 400, json: {} }), { times: 1 });
  await app.fill({ 'Delivery days': '12' });
  await app.tap('Save quote');
  await app.sees('The quote is saved, but a file did not upload.');
  await app.tap('Save quote');
  await app.sees('Quotes entered by you', '1,450.00 EUR, in 12 days', '0 sealed bids');
  await expect(app.button('Enter their quote: Hull Mill')).toHaveCount(0);
  expect(await buyer.all(`/tenders/${tender.id}/quotes`)).toMatchObject([
    { contactId, price: 1450, attachments: [{ fileName: 'quote.pdf' }] },
  ]);
});

test('a quote that lands late is changed by the next save, and not entered again', async ({ server, relay, open }) => {
  const buyer = await server.buyer();
  const path = `/tenders/${(await server.publish(buyer)).id}`;
  const app = await open(buyer, `${path}/quote?name=Hull+Mill`);
  async function saveSlowly(price) {
    const caught = relay.hold(ENTERING);
    await app.fillBid(price, '10');
    await app.tap('Save quote');
    return caught.first();
  }

  await hurryTimeout(app, ENTERING);
  const first = await saveSlowly('900');
  await app.sees('The quote is not confirmed yet');
  await app.lacks(/^Offline/);
  const second = await saveSlowly('950');
  await first.deliver();
  await second.pass();
  await app.sees('950.00 EUR, in 10 days');
  expect(await buyer.all(`${path}/quotes`)).toMatchObject([{ supplierName: 'Hull Mill', price: 950 }]);
});

test('a quote is confirmed after a correction, and gives way to its contact’s own bid', async ({ server, open }) => {
  const [buyer, supplier] = [await server.buyer(), await server.supplier({ orgName: 'Hull Mill Ltd' })];
  const original = await server.publish(buyer);
  const { contactId, token } = await inviteMill(buyer, original);
  await supplier.post('/invite-links/claim', { token });
  await buyer.post(`/tenders/${original.id}/quotes`, { contactId, price: 1400, ...conditions });
  const { id } = await buyer.post(`/tenders/${original.id}/follow-up`, { kind: 'correction' });
  await buyer.succeed('PATCH', `/tenders/${id}`, { quantity: 50 });
  const tender = await buyer.post(`/tenders/${id}/publish`);

  const app = await open(buyer, `/tenders/${id}`);
  await app.tap('Check and confirm the quote from Hull Mill');
  await app.sees('Give a new price');
  await app.fillBid('1750', '10');
  await app.tap('Confirm quote');
  await app.sees('1,750.00 EUR, in 10 days');
  await app.lacks('Check and confirm');

  await server.bid(supplier, tender, { price: 1700 });
  await server.passDeadline(tender);
  await app.goTo(`/tenders/${id}/compare`);
  await expect(app.rows).toHaveText([/^Hull Mill Ltd.*1,700\.00/, /^Hull MillEntered by you1,750\.00/]);
  await app.sees('also sent a bid');
  await app.tap('Side by side');
  for (const box of await app.page.getByRole('checkbox').all()) await box.click();
  await app.tap('Show 2 side by side');
  await app.sees(/Hull Mill.*Entered by you/);
  await expect(app.rows.first()).toHaveText(/^Price1,700\.00.*1,750\.00/);
  await app.page.goBack();
  await app.tap('Remove the quote from Hull Mill');
  await app.tap('Remove quote');
  await expect(app.rows).toHaveText([/^Hull Mill Ltd/]);
});

test('with no bids, a quote from a stranger is compared, awarded and completed without a review', async ({
  server,
  open,
}) => {
  const buyer = await server.buyer();
  const { tender } = await server.opened(buyer, []);
  const app = await open(buyer, `/tenders/${tender.id}`);

  await app.tap('Enter a quote from someone else');
  await app.fillBid('900', '5');
  await app.tap('Save quote');
  await expect(app.field('Supplier')).toBeFocused();
  await app.fill({ Supplier: 'Goole Tube' });
  await app.tap('Save quote');
  await app.tap('Compare Bids');
  await app.lacks('Ask for final offers');
  await app.tap(/^Goole Tube/);
  await app.sees('This offer reached you outside the app');
  await expect(app.page.getByRole('heading', { name: 'Quote', exact: true })).toBeVisible();
  await app.lacks(/Ask the supplier|Profile and reviews|Receipt/);
  await app.tap('Award');
  await app.lacks('Those who lost');
  await app.tap('Award');
  await app.sees('so tell it yourself');

  await app.goTo(`/tenders/${tender.id}`);
  await app.tap('Complete');
  await app.tap('Complete');
  await app.sees('Tender completed', /Goole Tube.*Entered by you/);
  await expect(app.button('Review')).toHaveCount(0);
  await app.goTo('/awards');
  await app.sees(/Goole Tube.*Entered by you/);
});

test('an award to a quote falls through, and its items go to a new quote', async ({ server, open }) => {
  const buyer = await server.buyer();
  const { tender, bids } = await server.listOpened(buyer, 2, [[10, null]]);
  const path = `/tenders/${tender.id}`;
  const prices = server.pricesFor(tender, [12, 20]);
  const quote = await buyer.post(`${path}/quotes`, { supplierName: 'Goole Tube', prices, ...conditions });
  const items = [bids[0], quote].map(({ id }, index) => ({ itemId: tender.items[index].id, bidId: id }));
  await buyer.post(`${path}/award`, { items });

  const app = await open(buyer, path);
  await app.tap('The award fell through: Goole Tube');
  await app.lacks('back out');
  await app.fill({ Reason: 'Out of stock.' });
  await app.tap('Strike award');
  await app.tap('Enter a quote');
  await app.sees('Still without a supplier');
  await app.fill({ Supplier: 'Selby Bar', 'Unit price of line 2': '21', 'Delivery days': '4' });
  await app.tap('Save quote');
  await app.tap('Award the freed items to Selby Bar');
  await app.tap('Award');
  await app.sees('so tell it yourself');
  expect((await buyer.get(path)).awards).toMatchObject([
    { supplierName: 'Selby Bar', enteredByBuyer: true, price: 42 },
    { bidId: bids[0].id },
  ]);
});
