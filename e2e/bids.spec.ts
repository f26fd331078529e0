import { expect, test } from './support/fixtures';
import { pdf } from '../server/test/support/files';

async function scene(server, open, options?) {
  const [buyer, supplier] = [await server.buyer(), await server.supplier()];
  const tender = await server.publish(buyer);
  return { buyer, supplier, tender, app: await open(supplier, `/tenders/${tender.id}/bid`, options) };
}

test('the form echoes what it understood, and names what it cannot take', async ({ server, open }) => {
  const { app } = await scene(server, open);
  await app.fillBid('100,55', '10');
  await app.sees('Total 100.55 EUR, which is 2.513');
  await app.fillBid('1.500', '400');
  await app.tap('Send bid');
  await app.sees(
    'could mean 1500, or 1.500 with three decimals',
    'Delivery days must be a whole number from 1 to 365.',
    'Not sent yet.',
  );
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
  await expect(app.page.getByRole('dialog')).toContainText(
    /1,450\.00.EURCurrent.*offer\.pdf.*1,450\.00.EURReplaced.*1,500\.00.EURReplaced/,
  );
  await app.tap('Close');

  await app.tap('Withdraw');
  await app.tap('Withdraw bid');
  await expect(app.button('Bid')).toBeVisible();
  await app.bid('1500', '10');
});
