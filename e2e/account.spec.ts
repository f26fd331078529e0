import { DELETION_PENDING } from '@tender/models';

import { expect, test } from './support/fixtures';
import { runCli } from '../server/test/support/launch';

test('a wrong password, a used address and no network each have their message', async ({ server, open }) => {
  const { user } = await server.buyer();
  const app = await open(null, '/sign-in');
  await app.signIn(user.email, 'not the password');
  await app.sees('Wrong email or password.');
  await app.page.context().setOffline(true);
  await app.signIn(user.email);
  await app.sees('No connection to the server');
  await app.page.context().setOffline(false);

  await app.tap('No account yet? Sign up');
  await app.tap('Create account');
  await app.sees(
    'Choose Buyer or Supplier.',
    'Organisation name is required.',
    'Password needs at least 8 characters.',
  );
  await app.choose('Buyer');
  await app.fillSignUp('Hall Works', ` ${user.email.toUpperCase()}`);
  await app.sees('This email is already used');
  await expect(app.field('Organisation name')).toHaveValue('Hall Works');
});

test('a deep link waits for the sign-in, and back and reload work', async ({ server, open }) => {
  const buyer = await server.buyer();
  const { tender } = await server.opened(buyer, [{}]);
  const app = await open(null, `/tenders/${tender.id}`);
  await app.page.reload();
  await app.signIn(buyer.user.email);
  await app.tap('Compare Bids');
  await expect(app.rows).toHaveCount(1);
  await app.page.goBack();
  await app.sees('1 bid opened');
  await app.page.goForward();
  await app.page.reload();
  await expect(app.rows).toHaveCount(1);
});

test('the next person sees nothing of the last, even after a sign-out offline', async ({ server, open }) => {
  const [first, second] = [await server.buyer(), await server.buyer()];
  await server.publish(first, { title: 'A secret project' });
  const app = await open(first);
  await app.tap('Create a tender');
  await app.fill({ Title: 'A secret draft' });
  await app.page.goBack();
  const stored = () => app.page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(stored).toContain('A secret project');

  await app.tab('Profile');
  await app.page.context().setOffline(true);
  await app.tap('Sign out');
  await expect(app.field('Password')).toBeVisible();
  expect(await stored()).not.toMatch(new RegExp(`secret|${first.token}`));
  await app.page.context().setOffline(false);
  await app.signIn(second.user.email);
  await app.sees('No tenders yet');
});

test('a changed password returns the other devices to Sign in', async ({ server, open }) => {
  const account = await server.buyer();
  const [here, there] = [await open(null, '/sign-in'), await open(account)];
  await here.signIn(account.user.email);
  await here.tab('Profile');
  await here.tap('Edit profile');
  await here.fill({ City: 'Köln' });
  await here.tap('Save');
  await here.sees('Köln');
  await here.tap('Change password');
  await here.fill({ 'Current password': 'correct horse battery', 'New password': 'another long one' });
  await here.tap('Change password');
  await here.sees('Password changed');

  await there.page.reload();
  await there.signIn(account.user.email, 'another long one');
  await there.sees('No tenders yet');
});

test("the operator's reset link sets a new password", async ({ server, open }) => {
  const { user } = await server.buyer();
  const link = runCli(['reset-link', user.email], { DATA_DIR: server.dataDir, PUBLIC_URL: server.url }).stdout.trim();
  const app = await open(null, link.split('/app')[1]);
  await app.fill({ 'New password': 'another long one' });
  await app.tap('Save and sign in');
  await app.sees('No tenders yet');
});

test('a slow call shows a spinner, then Offline and Retry, and recovers by itself', async ({ server, open }) => {
  const app = await open(await server.buyer());
  await server.supplier({ orgName: 'Alder' });
  await app.page.route('**/suppliers?*', () => undefined, { times: 1 });
  await app.page.route('**/health', (route) => route.abort(), { times: 1 });
  // The browser itself times a request, where no fake clock reaches, so the app's 15 seconds are cut to 3.
  await app.page.evaluate(() => {
    const { open: openRequest } = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.open = function (method, url) {
      if (url.includes('/suppliers?')) this.addEventListener('loadstart', () => (this.timeout /= 5));
      return openRequest.call(this, method, url);
    };
  });
  await app.tab('Suppliers');
  await expect(app.page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await app.sees(/^Offline/, 'Retry');
  await app.sees('Alder');
  await app.lacks(/^Offline/);
});

test('the profile form sends only what was changed in it, also after a restart', async ({ server, open }) => {
  const account = await server.buyer();
  const app = await open(account, '/profile/edit');
  await app.fill({ Description: 'Halls and sheds.' });
  await app.page.reload();
  await account.patch('/account', { orgName: 'Hall Works', city: 'Hull' });
  await app.tap('Save');
  await app.sees('Profile saved');
  expect(await account.get('/account')).toMatchObject({
    orgName: 'Hall Works',
    city: 'Hull',
    description: 'Halls and sheds.',
  });
});

test('a new name and a withdrawn deletion request follow from another device, on any screen', async ({
  server,
  open,
}) => {
  const buyer = await server.buyer();
  buyer.user = await buyer.post('/account/deletion');
  const app = await open(buyer, '/tenders/new', { viewport: { width: 1440, height: 900 } });
  await app.tap('Publish');
  await app.sees(DELETION_PENDING);

  await buyer.succeed('DELETE', '/account/deletion');
  await buyer.patch('/account', { orgName: 'Hall & Daughters' });
  await app.sees('Hall & Daughters');
  await app.tap('Publish');
  await app.sees('Title needs at least 5 characters.');
  await app.page.route('**/account', (route) => route.abort());
  await app.page.reload();
  await app.sees('Hall & Daughters');
});
