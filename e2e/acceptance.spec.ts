import { expect, test } from './support/fixtures';
import { MB, pdf } from '../server/test/support/files';

test('1. Sign-up', async ({ open }) => {
  const app = await open();
  await app.signUp('Buyer', 'Hall Works', 'ann@example.com');
  await app.sees('No tenders yet');
  await expect(app.button('Create')).toBeInViewport();
  await expect(app.page.getByRole('tab')).toHaveText([/My Tenders/, /Suppliers/, /Notifications/, /Profile/]);
});

test('2. Deadline validation', async ({ server, open }) => {
  const buyer = await server.buyer();
  const app = await open(buyer);
  await app.tap('Create');
  await app.fillTender('Steel tube', 0.5);
  await app.tap('Publish');
  await expect(app.text('The deadline is too soon')).toBeInViewport();
  expect(await buyer.all('/tenders?status=published')).toEqual([]);
});

test('3. Closed tender visibility', async ({ server, open }) => {
  const [supplierA, supplierB] = [
    await server.supplier({ orgName: 'Alder' }),
    await server.supplier({ orgName: 'Birch' }),
  ];
  const buyer = await open(await server.buyer(), '/tenders/new');
  await buyer.fillTender('Steel tube');
  await buyer.choose('Closed');
  await buyer.tap('Publish');
  await buyer.tick('Alder');
  await buyer.tap('Send 1 invitation');
  await buyer.sees('1 invited');

  const a = await open(supplierA);
  await expect(a.button(/Steel tube/)).toContainText('Invited');
  await a.tab('1 Notifications unread');
  await a.sees(/invites you to bid on “Steel tube” by .+ UTC/);

  const b = await open(supplierB);
  await b.sees('No tenders match');
  await b.page.goto(buyer.page.url());
  await b.sees('This tender does not exist, or is not yours to see');
});

test('4. Open tender bid', async ({ server, open }) => {
  const account = await server.buyer();
  const tender = await server.publish(account);
  const supplier = await open(await server.supplier());
  await supplier.tap(/Steel tube/);
  await supplier.bid('1500.00', '10');

  const buyer = await open(account, `/tenders/${tender.id}`);
  await buyer.sees('1 sealed bid');
  await buyer.lacks(/1,?500/);
  await expect(buyer.button('Compare Bids')).toHaveCount(0);
});

test('5. Duplicate bid', async ({ server, open }) => {
  const [tender, supplier] = [await server.publish(await server.buyer()), await server.supplier()];
  await server.bid(supplier, tender);
  const app = await open(supplier);
  await app.tap(/Steel tube.*Bid sent/);
  await expect(app.button('Edit Bid')).toBeVisible();
  await expect(app.button('Bid')).toHaveCount(0);
});

test('6. Deadline passes', async ({ server, open }) => {
  const [account, suppliers] = [await server.buyer(), await server.suppliers(3)];
  const tender = await server.publish(account);
  for (const [index, price] of [1500, 900, 1200].entries()) await server.bid(suppliers[index], tender, { price });
  const supplier = await open(suppliers[0], `/tenders/${tender.id}/bid`);
  await supplier.fillBid('800', '10');
  await server.passDeadline(tender);
  await supplier.tap('Save bid');
  await supplier.sees('The deadline has passed');

  const buyer = await open(account);
  await buyer.tap(/Steel tube.*Evaluating/);
  await buyer.tap('Compare Bids');
  await expect(buyer.rows).toHaveText([/900\.00Lowest price/, /1,200\.00/, /1,500\.00/]);
});

test('7. Award', async ({ server, open }) => {
  const account = await server.buyer();
  const { tender, suppliers } = await server.opened(account, [{ price: 900 }, { price: 1000 }, { price: 1100 }]);
  const buyer = await open(account, `/tenders/${tender.id}/compare`);
  await buyer.tap('Award to Supplier 2');
  await buyer.tap('Award');
  await expect(buyer.rows).toHaveText([/Lost/, /Awarded/, /Lost/]);

  for (const [index, supplier] of suppliers.entries()) {
    const app = await open(supplier, '/notifications');
    await app.sees(index === 1 ? 'Your bid won “Steel tube' : 'was not chosen');
    await app.tab('My Bids');
    await expect(app.button(/Steel tube/)).toContainText(index === 1 ? 'Awarded' : 'Lost');
  }
});

test('8. Review', async ({ server, open }) => {
  const [account, supplier] = [await server.buyer(), await server.supplier({ orgName: 'Alder' })];
  await server.reviewed(account, supplier, { stars: 5 });
  const tender = await server.awarded(account, supplier);
  const app = await open(account, `/tenders/${tender.id}`);
  await app.tap('Complete');
  await app.tap('Complete');
  await app.choose('4 stars');
  await app.fill({ Comment: 'Sound tube, well packed.' });
  await app.tap('Post review');
  await app.tap('Alder, Leeds');
  await expect(app.page.getByRole('img', { name: '4.5 of 5 stars, 2 reviews' })).toBeVisible();
  await app.sees('Sound tube, well packed.');

  await app.goTo(`/tenders/${tender.id}/review`);
  await app.sees('You have already reviewed this tender');
  expect((await account.call('POST', `/tenders/${tender.id}/review`, { stars: 1 })).status).toBe(409);
});

test('9. File size limit', async ({ server, open }) => {
  const tender = await server.publish(await server.buyer());
  const app = await open(await server.supplier(), `/tenders/${tender.id}/bid`);
  await app.attach({ 'catalogue.pdf': pdf('', 25 * MB) });
  await app.sees('catalogue.pdf: This file is too large. A file can be at most 20 MB.');
  await expect(app.button('Remove catalogue.pdf')).toHaveCount(0);
});

test('10. Offline', async ({ server, open }) => {
  const buyer = await server.buyer();
  await server.publish(buyer, { title: 'An earlier tender' });
  const app = await open(buyer);
  await app.sees('An earlier tender');
  await app.tap('Create a tender');
  await app.fillTender('Steel tube');
  await app.page.context().setOffline(true);
  await app.sees(/^Offline/);
  await app.tap('Publish');
  await app.sees('You are offline, so nothing was sent');
  await app.page.goBack();
  await app.sees('An earlier tender', /^Offline/);
  expect(await buyer.all('/tenders')).toHaveLength(1);

  await app.page.context().setOffline(false);
  await app.lacks(/^Offline/);
  await app.tap('Create a tender');
  await app.tap('Publish');
  await app.sees('0 sealed bids');
});

test('11. Data deletion', async ({ server, open }) => {
  const app = await open(await server.supplier(), '/profile');
  await app.tap('Request data deletion');
  await app.sees('You can withdraw the request until');
  await app.tap('Request deletion');
  await app.sees('Deletion pending');
  await app.page.reload();
  await app.sees('Deletion pending');
  await app.tap('Withdraw the request');
  await expect(app.button('Request data deletion')).toBeVisible();
});
