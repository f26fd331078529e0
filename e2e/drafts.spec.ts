import { App } from './support/app';
import { expect, test } from './support/relay';
import { pdf } from '../server/test/support/files';

const CLASH = 'This was changed elsewhere too';
const UNKEPT = 'This device cannot keep your latest changes';
const POLL = 'GET /notifications.*';

const namesOf = ({ attachments }) => attachments.map(({ fileName }) => fileName);
const price = (app) => app.field(/^Price in/);

async function secondTab({ page, server }, path) {
  const tab = new App(await page.context().newPage(), server);
  await tab.goTo(path);
  return tab;
}

async function published(server) {
  const [buyer, supplier] = [await server.buyer(), await server.supplier()];
  const tender = await server.publish(buyer);
  return { buyer, supplier, tender, path: `/tenders/${tender.id}` };
}

/** The server takes the write, its answer is lost, and the app is started again before it has asked. */
async function loseAnswerAndRestart(relay, app, route, button, path) {
  const checks = relay.hold('GET /write-outcome', Infinity);
  relay.dropAfter(route);
  await app.tap(button);
  await app.sees('is not confirmed yet');
  await app.page.goto('about:blank');
  checks.lift();
  await app.goTo(path);
}

test('tabs keep each other’s drafts, and two on one draft show the same', async ({ server, open }) => {
  const { buyer, supplier, path } = await published(server);
  const listed = await server.listed(buyer, 2);
  const first = await open(supplier, `/tenders/${listed.id}/bid`);
  const second = await secondTab(first, `${path}/bid`);
  await expect(price(second)).toBeVisible();
  await first.fill({ 'Unit price of line 1': '11' });
  await second.fillBid('700', '7');
  await first.page.reload();
  await expect(first.field('Unit price of line 1')).toHaveValue('11');

  await second.goTo(`/tenders/${listed.id}/bid`);
  await second.fill({ 'Unit price of line 2': '22' });
  await expect(first.field('Unit price of line 2')).toHaveValue('22');
  await first.fill({ 'Delivery days': '5' });
  await first.tap('Send bid');
  await first.sees('Your bid was received');
  expect((await supplier.get(`/tenders/${listed.id}`)).myBid.prices).toMatchObject([
    { unitPrice: 11 },
    { unitPrice: 22 },
  ]);
  await first.goTo(`${path}/bid`);
  await expect(price(first)).toHaveValue('700');
});

test('a full storage is said, and costs no draft', async ({ server, open }) => {
  const buyer = await server.buyer();
  const path = `/tenders/${(await server.draft(buyer)).id}`;
  const app = await open(buyer, '/tenders/new');
  await app.fill({ Unit: 'pallets' });
  await app.goTo(`${path}/edit`);
  await app.fill({ Unit: 'crates' });

  await app.page.evaluate(() => {
    for (let size = 2 ** 22, count = 0; size >= 1;) {
      try {
        localStorage.setItem(`filler ${count++}`, 'x'.repeat(size));
      } catch (error) {
        if (error.name !== 'QuotaExceededError') throw error;
        size /= 2;
      }
    }
  });
  const long = 'More than there is room for. '.repeat(100);
  await app.fill({ Description: long });
  await app.sees(UNKEPT);
  await expect(app.field('Description')).toHaveValue(long);
  const other = await secondTab(app, '/tenders/new');
  await expect(other.field('Unit')).toHaveValue('pallets');

  await app.tap('Save draft');
  await app.sees('Draft saved');
  await app.lacks(UNKEPT);
  expect(await buyer.get(path)).toMatchObject({ unit: 'crates', description: long.trim() });
});

test('a draft and its file wait for their own account, and go when another signs in', async ({ server, open }) => {
  const [first, second] = [await server.buyer(), await server.buyer()];
  const app = await open(first, '/tenders/new');
  async function loseSession() {
    const { token } = JSON.parse(await app.page.evaluate(() => localStorage.session)).state.session;
    await server.stranger.call('POST', '/auth/logout', {}, { authorization: `Bearer ${token}` });
    await app.goTo('/');
  }
  await app.fill({ Title: 'A secret plan' });
  await app.attach({ 'secret.pdf': pdf() });
  await app.sees('1 file to add');
  await loseSession();
  await app.signIn(first.user.email);
  await app.tap('Create');
  await expect(app.field('Title')).toHaveValue('A secret plan');
  await app.sees('secret.pdf');

  await loseSession();
  await app.signIn(second.user.email);
  await app.tap('Create');
  await expect(app.field('Title')).toHaveValue('');
  expect(await app.page.evaluate(() => JSON.stringify(localStorage))).not.toContain('secret');
  const keptFiles = () =>
    new Promise((resolve) => {
      indexedDB.open('picked-files').onsuccess = ({ target }) =>
        (target.result.transaction('contents').objectStore('contents').count().onsuccess = (counted) =>
          resolve(counted.target.result));
    });
  await expect.poll(() => app.page.evaluate(keptFiles)).toBe(0);
});

test('a tender that is confirmed after a restart ends its draft, so Create makes another', async ({
  server,
  relay,
  open,
}) => {
  const buyer = await server.buyer();
  const app = await open(buyer, '/tenders/new');
  await app.fillTender('The first');
  await app.attach({ 'plan.pdf': pdf() });
  await app.sees('1 file to add');
  await loseAnswerAndRestart(relay, app, 'POST /tenders', 'Publish', '/');
  await app.sees('went through, but it is not published yet');
  await app.text('The first').first().click();
  await app.sees('A file is missing from this tender');
  await app.tap('Edit and publish');
  await app.tap('Publish');
  await app.sees('Tender published', 'plan.pdf');

  await app.goTo('/tenders/new');
  await expect(app.field('Title')).toHaveValue('');
  await app.fillTender('The second');
  await app.tap('Publish');
  await app.sees('Tender published');
  const tenders = await buyer.all('/tenders');
  expect(tenders.map(({ title, status }) => `${title}, ${status}`).sort()).toEqual([
    'The first, published',
    'The second, published',
  ]);
});

test('a bid that is confirmed after a restart says that its file is missing, and adds it', async ({
  server,
  relay,
  open,
}) => {
  const { supplier, path } = await published(server);
  const app = await open(supplier, `${path}/bid`);
  const offer = pdf('offer');
  await app.fillBid('900', '10');
  await app.attach({ 'offer.pdf': offer });
  await app.sees('1 file to add');
  await loseAnswerAndRestart(relay, app, 'POST /tenders/:id/bids', 'Send bid', path);
  await app.sees('Your bid went through without', 'A file is missing from your bid');
  await app.tap('Add the file');
  await app.tap('Save bid');
  await app.sees('Bid received');
  await app.lacks('is missing');
  expect((await app.download(/^offer\.pdf/)).bytes).toEqual(offer);
});

test('a question that is confirmed after a restart leaves its form empty', async ({ server, relay, open }) => {
  const { supplier, path } = await published(server);
  const app = await open(supplier, path);
  await app.tap('Ask a question');
  await app.fill({ Question: 'Is it painted?' });
  await loseAnswerAndRestart(relay, app, 'POST /tenders/:id/questions', 'Send question', path);
  await app.sees('Your question went through');
  await app.tap('Ask a question');
  await expect(app.field('Question')).toHaveValue('');
});

test('a price that was changed on another device is not put back, and a real clash is shown', async ({
  server,
  relay,
  open,
}) => {
  const { supplier, tender, path } = await published(server);
  const bid = `/bids/${(await server.bid(supplier, tender, { price: 900 })).id}`;
  // Without its poll, an open form learns of a change only by being refused.
  relay.hold(POLL, Infinity);
  const app = await open(supplier, path);
  async function save(expected) {
    await app.tap('Save bid');
    await app.sees('Your bid was received');
    expect(await supplier.get(bid)).toMatchObject(expected);
    await app.tap('Edit Bid');
  }

  await test.step('the form is reopened', async () => {
    await app.tap('Edit Bid');
    await app.fill({ Note: 'From stock' });
    await app.page.goBack();
    await supplier.patch(bid, { price: 1500 });
    await app.tap('Edit Bid');
    await expect(price(app)).toHaveValue('1500.00');
    await save({ price: 1500, note: 'From stock' });
  });

  await test.step('the form is left open', async () => {
    await app.fill({ Note: 'Ex works' });
    await supplier.patch(bid, { price: 1600 });
    await save({ price: 1600, note: 'Ex works' });
  });

  await test.step('both change the price', async () => {
    await price(app).fill('950');
    await supplier.patch(bid, { price: 1700, deliveryDays: 3 });
    await app.tap('Save bid');
    await app.sees(CLASH, /^950$/, '1700.00');
    expect(await supplier.get(bid)).toMatchObject({ price: 1700 });
    await app.tap('Keep mine');
    await save({ price: 950, deliveryDays: 3 });
  });
});

test('a bid’s lines are merged one by one, also while its form is open', async ({ server, open }) => {
  const supplier = await server.supplier();
  const tender = await server.listed(await server.buyer(), 3);
  const bid = `/bids/${(await server.bidLines(supplier, tender, [10, 20, 30])).id}`;
  const app = await open(supplier, `/tenders/${tender.id}/bid`);
  await app.fill({ 'Unit price of line 1': '11', 'Unit price of line 3': '31' });
  const prices = [10, 25, 35].map((unitPrice, index) => ({ itemId: tender.items[index].id, unitPrice }));
  await supplier.patch(bid, { prices });
  await app.page.reload();
  await expect(app.field('Unit price of line 2')).toHaveValue('25.00');
  await app.sees(CLASH, 'Line 3: Part 3');
  await app.tap('Take the saved one');
  await expect(app.field('Unit price of line 3')).toHaveValue('35.00');

  await supplier.patch(bid, { prices: prices.with(1, { ...prices[1], unitPrice: 26 }) });
  await app.tap('Save bid');
  await app.sees('Your bid was received');
  expect((await supplier.get(bid)).prices.map(({ unitPrice }) => unitPrice)).toEqual([11, 26, 35]);
});

test('a buyer’s changes go on top of the terms and items that another device saved', async ({
  server,
  relay,
  open,
}) => {
  const buyer = await server.buyer();
  const tender = await server.listed(buyer, 2);
  const path = `/tenders/${tender.id}`;
  relay.hold(POLL, Infinity);
  const app = await open(buyer, `${path}/edit`);
  await app.fill({ 'Quantity of item 1': '77', Title: 'Parts, revised' });
  const [first, second] = tender.items;
  const items = [first, { ...second, quantity: 88 }, { description: 'Part 3', quantity: 99 }];
  await buyer.succeed('PUT', `${path}/items`, { items });
  await buyer.patch(path, { deliveryPlace: 'Gate 9' });
  await app.tap('Save changes');
  await app.sees('Changes saved');
  expect(await buyer.get(path)).toMatchObject({ title: 'Parts, revised', deliveryPlace: 'Gate 9' });
  expect((await buyer.get(`${path}/items`)).items.map(({ quantity }) => quantity)).toEqual([77, 88, 99]);
});

test('what the buyer was editing when the first bid came starts the correction', async ({ server, open }) => {
  const { buyer, supplier, tender, path } = await published(server);
  for (const name of ['old.pdf', 'kept.pdf']) await buyer.upload('tender', tender.id, name, pdf(name));
  const app = await open(buyer, `${path}/edit`);
  await app.fill({ 'Delivery place': 'Gate 3, Leeds' });
  await app.tap('Remove old.pdf');
  await app.attach({ 'map.pdf': pdf() });
  await app.sees('1 file to add');
  await server.bid(supplier, tender);
  await app.sees('The terms are locked', 'A correction starts with it');
  await app.tap('Correct and reissue');
  await expect(app.field('Delivery place')).toHaveValue('Gate 3, Leeds');
  await app.sees('1 file to add, 1 file to remove');
  await app.tap('Publish');
  await app.sees('Tender published');
  const correction = await buyer.get(`/tenders/${(await buyer.get(path)).followedBy}`);
  expect([correction.deliveryPlace, ...namesOf(correction)]).toEqual(['Gate 3, Leeds', 'kept.pdf', 'map.pdf']);
});
