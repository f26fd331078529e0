import { expect, test } from './support/fixtures';

test('a bid sent in one browser changes the count and the unread mark in the other, with no tap', async ({
  server,
  open,
}) => {
  const account = await server.buyer();
  const tender = await server.publish(account);
  const buyer = await open(account);
  await buyer.sees('0 bids');
  await (await open(await server.supplier(), `/tenders/${tender.id}`)).bid('1500', '10');
  await buyer.sees('1 sealed bid');

  await server.bid(await server.supplier(), tender);
  await buyer.tab('2 Notifications unread');
  await buyer.tap(/2 sealed bids arrived/);
  await buyer.sees('2 sealed bids', 'History');
  await buyer.page.goBack();
  await buyer.sees('2 sealed bids arrived');
  await buyer.lacks(/^New$/);

  await server.bid(await server.supplier(), tender);
  await buyer.tab('1 Notifications unread');
  await buyer.sees('A sealed bid arrived', '2 sealed bids arrived');
  await buyer.tap('Mark all read');
  await buyer.sees('3 sealed bids arrived');
  await buyer.lacks(/^New$/);
});

test('repeats that would fill many pages are one row, and one tap reads them all', async ({ server, open }) => {
  const [buyer, supplier] = [await server.buyer(), await server.supplier()];
  const [busy, quiet] = [await server.publish(buyer), await server.publish(buyer, { title: 'Copper wire' })];
  await server.bid(supplier, quiet);
  for (const bidder of await server.suppliers(13))
    for (let round = 0; round < 10; round++) await bidder.post(`/bids/${(await server.bid(bidder, busy)).id}/withdraw`);

  const app = await open(buyer, '/notifications');
  await app.sees(/^130 bids on .* were withdrawn/, /A sealed bid arrived for .Copper wire/);
  await app.tap(/130 sealed bids arrived/);
  await expect.poll(async () => (await buyer.get('/notifications')).unreadCount).toBe(131);
});

test('a supplier hears of new tenders until it turns that off, which its other device shows', async ({
  server,
  open,
}) => {
  const [buyer, supplier] = [
    await server.buyer({ orgName: 'Hall Works' }),
    await server.supplier({ wantsNewTenders: true }),
  ];
  const [phone, desk] = [await open(supplier, '/notifications'), await open(supplier, '/profile')];
  const switchOn = (app) => app.page.getByRole('switch', { name: 'New tenders' });
  await server.publish(buyer, { title: 'Copper wire' });
  await phone.sees('Hall Works published “Copper wire”');

  await phone.tab('Profile');
  await phone.page.context().setOffline(true);
  await phone.sees(/^Offline/);
  await switchOn(phone).click();
  await phone.sees(/nothing was sent/);
  await expect(switchOn(phone)).toBeChecked();
  await phone.page.context().setOffline(false);
  await phone.lacks(/^Offline/);

  await switchOn(phone).click();
  await expect(switchOn(desk)).not.toBeChecked();
  await phone.page.reload();
  await expect(switchOn(phone)).not.toBeChecked();
  await expect(desk.page.getByRole('switch', { name: 'Mail' })).toHaveCount(0);
  await desk.lacks('Confirm your address');
});

test('with permission and the toggle on, a notification raises a system alert', async ({ server, open }) => {
  const account = await server.buyer();
  const tender = await server.publish(account);
  const app = await open(account, '/profile');
  await app.page.evaluate(() => {
    window.alerts = [];
    window.Notification = class {
      static permission = 'default';
      static requestPermission = async () => (this.permission = 'granted');
      constructor(_title, { body }) {
        window.alerts.push(body);
      }
    };
  });
  await app.page.getByRole('switch', { name: 'Push alerts' }).click();
  await server.bid(await server.supplier(), tender);
  await expect
    .poll(() => app.page.evaluate(() => window.alerts))
    .toEqual([expect.stringContaining('A sealed bid arrived')]);
});

test('a list already seen is drawn from the cache, and costs one request', async ({ server, open }) => {
  const buyer = await server.buyer();
  await server.publish(buyer);
  const app = await open(buyer);
  await app.sees('Steel tube');
  await app.tab('Profile');
  const held = [];
  await app.page.route(
    (url) => url.pathname === '/tenders',
    (route) => held.push(route),
  );
  await app.tab('My Tenders');
  await app.sees('Steel tube');
  await expect.poll(() => held.length).toBe(1);
  await held[0].continue();
  await app.tab('Profile');
  expect(held).toHaveLength(1);
});

test('news that arrives while a tender is open is shown there', async ({ server, open }) => {
  const buyer = await server.buyer();
  const [shown, other] = [await server.publish(buyer), await server.publish(buyer, { title: 'Copper wire' })];
  const app = await open(buyer, `/tenders/${shown.id}`);
  await app.sees('History');
  await server.bid(await server.supplier(), other);
  await app.sees(/A sealed bid arrived.*Copper wire/);
});

test('a desk that shows Compare Bids follows an award made on the phone', async ({ server, open }) => {
  const buyer = await server.buyer();
  const { tender, bids } = await server.opened(buyer, [{ orgName: 'Alder' }]);
  await buyer.get(`/tenders/${tender.id}`);
  const desk = await open(buyer, `/tenders/${tender.id}/compare`);
  await expect(desk.button('Award to Alder')).toBeVisible();
  await buyer.post(`/tenders/${tender.id}/award`, { bidId: bids[0].id });
  await expect(desk.button('Award to Alder')).toHaveCount(0);
});
