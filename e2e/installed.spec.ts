import { cachedPaths, expect, installed, releaseOf, setVisibility, takeServerAway, test } from './support/releases';
import { pdf } from '../server/test/support/files';

const scriptsIn = (paths) => paths.filter((path) => path.endsWith('.js'));

test('the browser finds a manifest, and icons of the sizes that it names', async ({ open }) => {
  const { page } = await open();
  const { url, errors, data } = await (await page.context().newCDPSession(page)).send('Page.getAppManifest');
  const manifest = JSON.parse(data);
  expect(errors).toEqual([]);
  expect(manifest).toMatchObject({ scope: '/app/', start_url: '/app/', display: 'standalone' });
  expect(manifest.icons.map(({ purpose }) => purpose)).toContain('maskable');

  const apple = { src: await page.locator('link[rel="apple-touch-icon"]').getAttribute('href'), sizes: '180x180' };
  for (const { src, sizes } of [...manifest.icons, apple]) {
    const measured = await page.evaluate(async (address) => {
      const { width, height } = await createImageBitmap(await (await fetch(address)).blob());
      return `${width}x${height}`;
    }, new URL(src, url).href);
    expect(measured).toBe(sizes);
  }
});

test('after one visit the app starts at any address with the server away', async ({ server, open }) => {
  const tender = await server.publish(await server.buyer());
  const app = await open(await server.supplier(), `/tenders/${tender.id}`);
  await app.tap('Bid');
  await app.fillBid('1500', '10');
  await installed(app);

  await takeServerAway(app);
  await app.goTo('/profile?from=mail');
  await app.sees('Push alerts', /^Offline/);
  await app.page.waitForFunction(() => [...document.fonts].some(({ status }) => status === 'loaded'));
  await app.goTo(`/tenders/${tender.id}/bid`);
  await app.sees(/^Offline/);
  await expect(app.field('Delivery days')).toHaveValue('10');

  const answers = [];
  app.page.on('response', (answer) => !answer.url().includes('/app/') && answers.push(answer.fromServiceWorker()));
  await server.start();
  await app.lacks(/^Offline/);
  await app.tap('Send bid');
  await app.sees('Your bid was received');
  expect(new Set(answers)).toEqual(new Set([false]));
  expect((await cachedPaths(app)).filter((path) => !path.startsWith('/app/'))).toEqual([]);
});

test("a guest fetches no member's screens, and a supplier none of the buyer's", async ({ server, open }) => {
  const app = await open(null, '/sign-in');
  async function holds(words) {
    await installed(app);
    const scripts = scriptsIn(await cachedPaths(app)).map((path) => server.stranger.call('GET', path));
    return (await Promise.all(scripts)).some(({ text }) => text.includes(words));
  }
  const [ofSuppliers, ofBuyers] = ['Your bid was not chosen', 'Only you can see this draft'];
  expect([await holds(ofSuppliers), await holds(ofBuyers)]).toEqual([false, false]);
  await app.signIn((await server.supplier()).user.email);
  await app.sees('My Bids');
  expect([await holds(ofSuppliers), await holds(ofBuyers)]).toEqual([true, false]);
});

test('an upgrade leaves a half-typed bid alone, and the new release starts offline with it', async ({
  server,
  open,
}) => {
  const tender = await server.publish(await server.buyer());
  const app = await open(await server.supplier(), `/tenders/${tender.id}/bid`);
  await app.fillBid('1500', '10');
  await installed(app);
  const before = scriptsIn(await cachedPaths(app));

  await server.upgrade();
  await setVisibility(app, 'hidden');
  await expect.poll(async () => (await cachedPaths(app)).filter((path) => before.includes(path))).toEqual([]);
  await setVisibility(app, 'visible');
  await app.fill({ 'Delivery days': '12' });
  expect(await releaseOf(app)).toBe(1);
  expect(scriptsIn(await cachedPaths(app))).toHaveLength(before.length);

  await takeServerAway(app);
  await app.page.reload();
  await expect(app.field('Delivery days')).toHaveValue('12');
  expect(await releaseOf(app)).toBe(2);
});

for (const serviceWorkers of ['allow', 'block']) {
  test(`a tab from two releases ago loads a script that it lacked, then updates (workers: ${serviceWorkers})`, async ({
    server,
    open,
  }) => {
    await server.publish(await server.buyer());
    const supplier = await server.supplier();
    const app = await open(null, '/sign-in', { serviceWorkers });
    if (serviceWorkers === 'allow') await installed(app);
    await server.upgrade();
    await server.upgrade();

    await app.lacks(/^Offline/);
    await app.signIn(supplier.user.email);
    await app.sees('Steel tube', 'A new version is ready');
    expect(await releaseOf(app)).toBe(1);
    await app.tap('Update');
    await expect.poll(() => releaseOf(app)).toBe(3);
    await app.sees('Steel tube');
    await app.lacks('A new version is ready');
  });
}

test('a hidden tab updates by itself, but not while it holds typed text or a file that it cannot keep', async ({
  server,
  open,
}) => {
  await server.publish(await server.buyer());
  const app = await open(await server.supplier());
  const openBidForm = () =>
    app
      .text('Steel tube')
      .first()
      .click()
      .then(() => app.tap('Bid'));
  async function backToList() {
    await app.page.goBack();
    await app.sees('A new version is ready');
  }
  async function lookAway() {
    await setVisibility(app, 'hidden');
    await app.page.waitForResponse('**/app/index.html');
    expect(await releaseOf(app)).toBe(1);
    await setVisibility(app, 'visible');
  }
  await openBidForm();
  await app.page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The disk is full.', 'QuotaExceededError');
    };
  });
  await app.fillBid('1500', '10');
  await app.attach({ 'offer.pdf': pdf() });
  await app.sees('offer.pdf', 'This device cannot keep this file');
  await installed(app);
  await server.upgrade();

  await app.page.goBack();
  await expect(app.button('Bid')).toBeVisible();
  await backToList();
  await app.sees('Send the files that you attached first');
  await lookAway();
  await openBidForm();
  await app.tap('Send bid');
  await app.sees('Your bid was received', 'Fingerprint', 'offer.pdf');

  await backToList();
  await app.search('steel');
  await lookAway();
  await app.search('');
  await setVisibility(app, 'hidden');
  await expect.poll(() => releaseOf(app)).toBe(2);
});

test('the server keeps the scripts of five earlier releases', async ({ server }) => {
  const scripts = [];
  for (let round = 0; round < 6; round++) {
    scripts.push(/src="([^"]+)"/.exec((await server.stranger.call('GET', '/app/')).text)[1]);
    await server.upgrade();
  }
  const answers = await Promise.all(scripts.map((path) => server.stranger.call('GET', path)));
  expect(answers.map(({ status }) => status)).toEqual([404, 200, 200, 200, 200, 200]);
});
