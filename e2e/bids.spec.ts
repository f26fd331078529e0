import { expect, test } from './support/fixtures';
import { PASSWORD } from '../server/test/support/client';
import { pdf } from '../server/test/support/files';

async function scene(server, open, options?) {
  const [buyer, supplier] = [await server.buyer(), await server.supplier()];
  const tender = await server.publish(buyer);
  return { buyer, supplier, tender, app: await open(supplier, `/tenders/${tender.id}/bid`, options) };
}

test('the form echoes what it understood, and names what it cannot take', async ({ server, open }) => {
  const { app } = await scene(server, open);
  await app.fillBid('100,55 €', '10');
  await app.sees('Total 100.55 EUR, which is 2.5138 × 40 t');
  await app.fillBid('1.500', '400');
  await app.tap('Send bid');
  await app.sees('could mean 1.5, or 1500.', 'Delivery days must be a whole number from 1 to 365.', 'Not sent yet.');
});

test('on a German phone, Edit Bid saved untouched leaves the price the same', async ({ server, open }) => {
  const { app, supplier } = await scene(server, open, { locale: 'de-DE' });
  await app.fillBid('1500.50', '10');
  await app.tap('Send bid');
  await app.tap('Edit Bid');
  await expect(app.field(/^Price in/)).toHaveValue('1500,50');
  const before = await supplier.all('/bids');
  await app.tap('Save bid');
  await app.sees('Your bid was received', '1.500,50 EUR');
  expect(await supplier.all('/bids')).toEqual(before);
  expect(before[0].price).toBe(1500.5);
});

test('what was typed survives a restart and a change of terms, and a double tap sends one bid', async ({
  server,
  open,
}) => {
  const { app, buyer, tender } = await scene(server, open);
  await app.fillBid('1500', '10');
  await app.page.reload();
  await expect(app.field(/^Price in/)).toHaveValue('1500');

  await buyer.patch(`/tenders/${tender.id}`, { quantity: 80 });
  await app.tap('Send bid');
  await app.tap('Read the new terms');
  await app.sees('80 t');
  await app.tap('I have read them');
  await app.lacks('changed the terms');
  await app.button('Send bid').dblclick();
  await app.sees('Your bid was received', '1,500.00 EUR');
  expect(await buyer.told()).toEqual(['bid_received']);
});

test('each version has a receipt, and after a withdrawal the supplier can bid again', async ({ server, open }) => {
  const { app } = await scene(server, open);
  await app.fillBid('1500', '10');
  await app.tap('Send bid');
  await app.tap('Edit Bid');
  await app.fillBid('1450', '10');
  await app.sees('Your earlier bid stands');
  await app.attach({ 'offer.pdf': pdf() });
  await app.sees('offer.pdf');
  await app.tap('Save bid');
  await app.tap('Receipts');
  await expect(app.page.getByRole('dialog')).toContainText(/1,450\.00.EURCurrent.*offer\.pdf.*1,500\.00.EURReplaced/);
  await expect(app.button('Copy the statement')).toHaveCount(2);
  await app.tap('Close');

  await app.tap('Withdraw');
  await app.tap('Withdraw bid');
  await expect(app.button('Bid')).toBeVisible();
  await app.bid('1500', '10');
});

test("a withdrawn bid's card opens that bid, with its receipts and the time of its withdrawal", async ({
  server,
  open,
}) => {
  const { app, supplier, tender } = await scene(server, open);
  const first = await server.bid(supplier, tender, { price: 1700 });
  await supplier.post(`/bids/${first.id}/withdraw`);
  await server.bid(supplier, tender, { price: 1500 });
  await app.goTo('/bids');
  await app.tap(/Withdrawn.*1,700/);
  await app.page.reload();
  await app.sees(/^Withdrawn .*\d\d:\d\d:\d\d/, '1,700.00 EUR');
  await app.tap('Receipts');
  await expect(app.page.getByRole('dialog')).toContainText(/1,700\.00.EURWithdrawn.*Fingerprint/);
  await app.tap('Close');
  await app.tap('Open the tender');
  await app.sees('1,500.00 EUR');
});

test('with deletion pending, Bid and Publish say so at once', async ({ server, open }) => {
  const [buyer, supplier] = [await server.buyer(), await server.supplier()];
  const tender = await server.publish(buyer);
  for (const [account, path, button] of [
    [supplier, `/tenders/${tender.id}`, 'Bid'],
    [buyer, '/tenders/new', 'Publish'],
  ]) {
    account.user = await account.post('/account/deletion', { password: PASSWORD });
    const app = await open(account, path);
    await app.tap(button);
    await app.sees('Your account is waiting to be deleted');
    await app.lacks(/Price in|marked in red/);
  }
});

test('a winner whose buyer was deleted is told so', async ({ server, open }) => {
  const [buyer, supplier] = [await server.buyer(), await server.supplier()];
  const tender = await server.awarded(buyer, supplier);
  await buyer.post('/account/deletion', { password: PASSWORD });
  await server.advance(15 * 86_400_000);
  await server.stop();
  await server.start();
  await expect.poll(async () => (await supplier.get(`/tenders/${tender.id}`)).buyer.deleted).toBe(true);
  const app = await open(supplier, `/tenders/${tender.id}`);
  await app.sees('Your bid won', 'has since been deleted');
  await app.lacks('contact the buyer');
});
