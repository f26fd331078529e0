import { hash } from 'node:crypto';

import { App } from './support/app';
import { expect, test } from './support/fixtures';
import { Client, PASSWORD } from '../server/test/support/client';

test('signed out by a password change, the user is told why, and only the same account finds its bid', async ({
  server,
  open,
}) => {
  const [supplier, other] = [await server.supplier(), await server.supplier()];
  const { email } = supplier.user;
  const path = `/tenders/${(await server.publish(await server.buyer())).id}/bid`;
  const [own, shared] = [await open(supplier, path), await open(supplier, path)];
  const elsewhere = new Client(server, await server.stranger.post('/auth/login', { email, password: PASSWORD }));
  for (const app of [own, shared]) await app.fillBid('1234', '10');
  await elsewhere.post('/auth/password', { currentPassword: PASSWORD, newPassword: 'another long one' });

  for (const [app, credentials, price] of [
    [own, [email, 'another long one'], '1234'],
    [shared, [other.user.email], ''],
  ]) {
    await app.sees('your password was changed on another device');
    await app.page.reload();
    await app.signIn(...credentials);
    await app.tap(/Steel tube/);
    await app.tap('Bid');
    await expect(app.field(/^Price in/)).toHaveValue(price);
  }
});

test('a sign-out made offline ends the session at the next contact, also after a restart', async ({ server, open }) => {
  const account = await server.buyer();
  const status = async () => (await account.call('GET', '/account')).status;
  const app = await open(account, '/profile');
  await app.sees('Your data');
  const context = app.page.context();
  await context.setOffline(true);
  await app.tap('Sign out');
  await app.sees('Offline. Check your connection.');
  await app.lacks('Showing what was last loaded');
  await app.page.close();
  expect(await status()).toBe(200);

  await context.setOffline(false);
  await (await context.newPage()).goto(`${server.url}/app/`);
  await expect.poll(status).toBe(401);
});

/** Another tab of the same browser. A `deaf` one hears no storage events, like a tab in the back-forward cache. */
async function newTab({ page, server }, path, { deaf = false } = {}) {
  const tab = new App(await page.context().newPage(), server);
  if (deaf)
    await tab.page.addInitScript(() => addEventListener('storage', (event) => event.stopImmediatePropagation()));
  await tab.goTo(path);
  return tab;
}

const stored = ({ page }) => page.evaluate(() => JSON.stringify(localStorage));
const statusOf = async (account) => (await account.call('GET', '/account')).status;

/** A supplier with a bid of 4,321, and someone else. */
async function twoSuppliers(server) {
  const [first, second] = [await server.supplier(), await server.supplier({ orgName: 'Second Metals' })];
  const tender = await server.publish(await server.buyer());
  await server.bid(first, tender, { price: 4321 });
  return { first, second, tender };
}

test('a sign-in is followed by every tab, each going where it was heading', async ({ server, open }) => {
  const buyer = await server.buyer();
  const tender = await server.publish(buyer);
  const app = await open(null, '/sign-in');
  const other = await newTab(app, `/tenders/${tender.id}`);
  await expect(other.field('Password')).toBeVisible();
  await app.signIn(buyer.user.email);
  await other.sees('Gate 2, Leeds');
});

test("a second sign-in replaces the first in every tab, and finds none of the first's text", async ({
  server,
  open,
}) => {
  const [first, second] = [await server.buyer(), await server.buyer()];
  const app = await open(null, '/sign-in');
  const other = await newTab(app, '/sign-in', { deaf: true });
  await expect(other.field('Password')).toBeVisible();
  await app.signIn(first.user.email);
  await app.tap('Create');
  await app.fill({ Title: 'A secret draft' });
  const { token } = await app.page.evaluate(() => JSON.parse(localStorage.session).state.session);

  await other.signIn(second.user.email);
  for (const tab of [other, app]) {
    await tab.tap('Create');
    await expect(tab.field('Title')).toHaveValue('');
  }
  await app.goTo('/profile');
  await app.sees(second.user.email);
  await expect.poll(() => statusOf(new Client(server, { token, user: first.user }))).toBe(401);
});

for (const offline of [false, true])
  test(`a sign-out made ${offline ? 'offline' : 'online'} clears the other tab, which follows the next sign-in`, async ({
    server,
    open,
  }) => {
    const { first, second } = await twoSuppliers(server);
    const app = await open(first, '/profile');
    const other = await newTab(app, '/bids');
    await other.sees('4,321');
    await expect.poll(() => stored(app)).toContain('"price\\":4321');

    await app.page.context().setOffline(offline);
    await app.tap('Sign out');
    await expect(other.field('Password')).toBeVisible();
    expect(await stored(other)).not.toMatch(new RegExp(`:4321|${first.token}`));

    await app.page.context().setOffline(false);
    await app.signIn(second.user.email);
    await other.tab('Profile');
    await other.sees('Second Metals');
    await expect.poll(() => statusOf(first)).toBe(401);
    expect(await stored(other)).toContain('Second Metals');
  });

const awakenings = {
  'a 401 for its old token': (tab) => tab.tab('Browse'),
  'its own Sign out': (tab) => tab.tap('Sign out'),
  'coming out of the back-forward cache': ({ page }) =>
    page.evaluate(() => dispatchEvent(new PageTransitionEvent('pageshow', { persisted: true }))),
};
for (const [name, wake] of Object.entries(awakenings))
  test(`a tab that missed a change of account follows it on ${name}`, async ({ server, open }) => {
    const { first, second } = await twoSuppliers(server);
    const app = await open(first, '/profile');
    const other = await newTab(app, '/profile', { deaf: true });
    // Its poll would learn of the sign-out first.
    await other.page.route('**/notifications/poll*', () => undefined);
    await other.page.reload();
    await other.sees(first.user.email);
    await app.tap('Sign out');
    await app.signIn(second.user.email);
    await app.tab('Profile');
    await expect.poll(() => statusOf(first)).toBe(401);

    await wake(other);
    await expect(async () => {
      await other.tab('Profile');
      await expect(other.text(second.user.email)).toBeVisible({ timeout: 500 });
    }).toPass();
    await app.page.reload();
    await app.sees(second.user.email);
  });

test('a tab that missed a sign-out saves nothing that it reads afterwards', async ({ server, open }) => {
  const { first } = await twoSuppliers(server);
  const app = await open(first, '/profile');
  const other = await newTab(app, '/browse', { deaf: true });
  await other.sees('Steel tube');
  await app.page.route('**/auth/revoke', (route) => route.abort());
  await other.page.clock.install();
  await app.tap('Sign out');
  await expect(app.field('Password')).toBeVisible();

  await other.tab('My Bids');
  await other.sees('4,321');
  await other.page.clock.runFor(1000);
  expect(await stored(other)).not.toMatch(new RegExp(`:4321|${first.token}`));
});

test('what two tabs have read is all there offline', async ({ server, open }) => {
  const { first, tender } = await twoSuppliers(server);
  const app = await open(first, '/profile');
  const other = await newTab(app, `/tenders/${tender.id}`);
  await expect.poll(() => stored(app)).toContain('Gate 2, Leeds');
  await app.tab('My Bids');
  await expect.poll(() => stored(other)).toContain('[\\"/bids');
  expect(await stored(other)).toContain(`[\\"/tenders/${tender.id}\\"`);
});

test('sign-outs that wait in two tabs, and one left by the last release, all reach the server', async ({
  server,
  open,
}) => {
  const [first, second, earlier] = [await server.buyer(), await server.buyer(), await server.buyer()];
  const app = await open(first, '/profile');
  const context = app.page.context();
  await context.route('**/auth/revoke', (route) => route.fulfill({ status: 500 }));
  const other = await newTab(app, '/profile');
  await app.tap('Sign out');
  await other.signIn(second.user.email);
  await other.tab('Profile');
  const { token } = await other.page.evaluate(() => JSON.parse(localStorage.session).state.session);
  await Promise.all([other.page.waitForResponse('**/auth/revoke'), other.tap('Sign out')]);
  const left = JSON.stringify({ state: { tokenHashes: [hash('sha256', earlier.token)] }, version: 0 });
  await app.page.evaluate((value) => localStorage.setItem('sign-outs', value), left);

  await context.unroute('**/auth/revoke');
  await app.page.reload();
  for (const account of [first, new Client(server, { token, user: second.user }), earlier])
    await expect.poll(() => statusOf(account)).toBe(401);
  await expect.poll(() => stored(app)).not.toContain('sign-out');
});
