import { expect, test } from './support/fixtures';
import { pdf } from '../server/test/support/files';

const UNCONFIRMED = /not confirmed yet/i;

/**
 * Catches the next write to `path`. `cut` fails it in the browser, and `deliver` hands it to the server at any later
 * time and gives the status. Left alone, it runs into the app's timeout.
 */
async function catchWrite({ page, server }, path) {
  let caught;
  await page.route(server.url + path, (route) => {
    if (caught || route.request().method() === 'GET') return route.fallback();
    caught = route;
  });
  async function held() {
    await expect.poll(() => Boolean(caught)).toBe(true);
    return caught;
  }
  return {
    cut: async () => (await held()).abort(),
    async deliver() {
      const request = (await held()).request();
      const { host: _host, connection: _connection, ...headers } = request.headers();
      const sent = { method: request.method(), headers, body: request.postDataBuffer() };
      return (await fetch(server.url + path, sent)).status;
    },
  };
}

async function bidding(server, open, path = '/bid') {
  const [buyer, supplier] = [await server.buyer(), await server.supplier()];
  const tender = await server.publish(buyer);
  return { supplier, tender, openApp: () => open(supplier, `/tenders/${tender.id}${path}`) };
}

test('a bid held past the timeout is not confirmed yet, and then received, with its file', async ({ server, open }) => {
  const { supplier, tender, openApp } = await bidding(server, open);
  const app = await openApp();
  const held = await catchWrite(app, `/tenders/${tender.id}/bids`);
  await app.fillBid('1500', '10');
  await app.attach({ 'offer.pdf': pdf() });
  await app.sees('1 file to add');
  await app.tap('Send bid');
  await expect(app.text(UNCONFIRMED).first()).toBeVisible({ timeout: 40_000 });
  await app.lacks(/did not arrive|not sent/i);
  expect(await held.deliver()).toBe(200);
  await app.sees('Your bid was received');
  expect((await supplier.get(`/tenders/${tender.id}`)).myBid.attachments).toMatchObject([{ fileName: 'offer.pdf' }]);
});

test('Send while the app is checking and offline still says not confirmed yet', async ({ server, open }) => {
  const { supplier, tender, openApp } = await bidding(server, open);
  const app = await openApp();
  const held = await catchWrite(app, `/tenders/${tender.id}/bids`);
  await app.fillBid('1500', '10');
  await app.tap('Send bid');
  await held.deliver();
  await app.page.context().setOffline(true);
  await held.cut();
  await app.sees(UNCONFIRMED);
  await app.tap('Send bid');
  await app.sees(UNCONFIRMED);
  await app.lacks(/nothing was sent|not sent/i);
  await app.page.context().setOffline(false);
  await app.sees('Your bid was received');
  expect(await supplier.all('/bids')).toHaveLength(1);
});

test('after the deadline the form says what counts, files included, and does not ask for another try', async ({
  server,
  open,
}) => {
  const { supplier, tender, openApp } = await bidding(server, open);
  const bid = await server.bid(supplier, tender, { price: 1000 });
  await supplier.upload('bid', bid.id, 'old.pdf', pdf());
  const app = await openApp();
  const held = await catchWrite(app, `/bids/${bid.id}`);
  await app.fillBid('900', '10');
  await app.attach({ 'new.pdf': pdf('new') });
  await app.sees('1 file to add');
  await app.tap('Save bid');
  await held.cut();
  await app.sees(UNCONFIRMED);
  await server.passDeadline(tender);
  await app.sees('Your bid of 1,000.00 EUR counts', 'with old.pdf', 'not received in time');
  await app.lacks(/again|retry|not confirmed/i);
});

test('a stalled edit of a bid does not replace a later one', async ({ server, open }) => {
  const { supplier, tender, openApp } = await bidding(server, open);
  const bid = await server.bid(supplier, tender, { price: 1000 });
  const app = await openApp();
  const stalled = await catchWrite(app, `/bids/${bid.id}`);
  await app.fillBid('900', '10');
  await app.tap('Save bid');
  await stalled.cut();
  await app.sees(UNCONFIRMED);
  await app.lacks('Offline');
  await app.fillBid('950', '10');
  await app.tap('Save bid');
  await app.sees('Your bid was received', '950.00 EUR');
  expect(await stalled.deliver()).toBe(409);
  expect(await supplier.get(`/bids/${bid.id}`)).toMatchObject({ price: 950 });
  await app.lacks(UNCONFIRMED);
});

test('a stalled withdrawal does not undo a later edit', async ({ server, open }) => {
  const { supplier, tender, openApp } = await bidding(server, open, '');
  const bid = await server.bid(supplier, tender);
  const app = await openApp();
  const stalled = await catchWrite(app, `/bids/${bid.id}/withdraw`);
  await app.tap('Withdraw');
  await app.tap('Withdraw bid');
  await stalled.cut();
  await app.sees(UNCONFIRMED);
  await app.page.keyboard.press('Escape');
  await app.lacks('Offline');
  await app.tap('Edit Bid');
  await app.fillBid('950', '10');
  await app.tap('Save bid');
  await app.sees('Your bid was received', '950.00 EUR');
  expect(await stalled.deliver()).toBe(409);
  expect(await supplier.get(`/bids/${bid.id}`)).toMatchObject({ status: 'submitted', price: 950 });
});

test('after a withdrawal whose answer was lost, a new bid is not asked about', async ({ server, open }) => {
  const { supplier, tender, openApp } = await bidding(server, open, '');
  const bid = await server.bid(supplier, tender);
  const app = await openApp();
  const held = await catchWrite(app, `/bids/${bid.id}/withdraw`);
  await app.tap('Withdraw');
  await app.tap('Withdraw bid');
  await held.deliver();
  await held.cut();
  await app.sees(/went through|Bid withdrawn/);
  await app.bid('1400', '10');
  await app.sees('1,400.00 EUR');
  await app.lacks('Withdraw your bid?');
});

test('a stalled edit of a tender does not replace a later one, even one back to the old value', async ({
  server,
  open,
}) => {
  const buyer = await server.buyer();
  const tender = await server.publish(buyer, { budget: 1000 });
  const app = await open(buyer, `/tenders/${tender.id}/edit`);
  const stalled = await catchWrite(app, `/tenders/${tender.id}`);
  await app.fill({ Budget: '900' });
  await app.tap('Save changes');
  await stalled.cut();
  await app.sees(UNCONFIRMED);
  await app.lacks('Offline');
  await app.fill({ Budget: '1000' });
  await app.tap('Save changes');
  await app.sees('0 sealed bids');
  expect(await stalled.deliver()).toBe(409);
  expect(await buyer.get(`/tenders/${tender.id}`)).toMatchObject({ budget: 1000 });
});

for (const restart of [false, true]) {
  test(`a first Save draft that lands late makes one draft${restart ? ', also over a restart' : ''}`, async ({
    server,
    open,
  }) => {
    const buyer = await server.buyer();
    const app = await open(buyer, '/tenders/new');
    const stalled = await catchWrite(app, '/tenders');
    await app.fill({ Title: 'Steel' });
    await app.tap('Save draft');
    await stalled.cut();
    await app.sees(UNCONFIRMED);
    if (restart) await app.page.reload();
    await app.lacks('Offline');
    await app.fill({ Title: 'Steel tube' });
    await app.tap('Save draft');
    await app.sees('Only you can see this draft');
    await stalled.deliver();
    expect(await buyer.all('/tenders')).toMatchObject([{ title: 'Steel tube' }]);
  });
}

test('a file whose upload lost its answer is attached once, also after a restart', async ({ server, open }) => {
  const { supplier, tender, openApp } = await bidding(server, open);
  const bid = await server.bid(supplier, tender);
  const app = await openApp();
  const held = await catchWrite(app, '/attachments');
  await app.attach({ 'offer.pdf': pdf() });
  await app.sees('1 file to add');
  await app.tap('Save bid');
  await held.cut();
  await app.sees(UNCONFIRMED);
  await supplier.upload('bid', bid.id, 'offer.pdf', pdf());
  await app.page.reload();
  await app.sees('The server holds this offer');
  await app.lacks('Pick it again');
  await app.tap('Save bid');
  await app.sees('Your bid was received');
  expect((await supplier.get(`/bids/${bid.id}`)).attachments).toHaveLength(1);
});
