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
