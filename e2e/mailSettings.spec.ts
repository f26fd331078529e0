import { expect, test } from './support/relay';

test.use({ mailOn: true });

const pathOf = (link) => link.split('/app')[1];
const mailSwitch = (app) => app.page.getByRole('switch', { name: 'Mail' });

test('an address confirmed on the phone, over a failing connection, shows at the desk with no tap', async ({
  server,
  relay,
  open,
}) => {
  const buyer = await server.buyer();
  await server.mail.next(buyer.user.email);
  const desk = await open(buyer, '/profile');
  await desk.sees('Confirm your address');
  await server.advance(600_000);
  await desk.tap('Send again');
  await desk.sees('A new link is on its way');

  const drop = relay.dropAfter('POST /auth/confirm');
  const phone = await open(null, pathOf((await server.mail.next(buyer.user.email)).link));
  await phone.sees('Your address is confirmed');
  expect(drop.lift()).toHaveLength(1);
  await desk.lacks('Confirm your address');
  await phone.page.reload();
  await phone.sees('Your address is confirmed');
});

test('an address is confirmed in the browser that is signed in', async ({ server, open }) => {
  const buyer = await server.buyer();
  const app = await open(buyer, pathOf((await server.mail.next(buyer.user.email)).link));
  await app.sees('Your address is confirmed');
  await app.tap('Go to the start');
  await app.tab('Profile');
  await expect(mailSwitch(app)).toBeChecked();
  await app.lacks('Confirm your address');
});

test('a visit to the stop link stops nothing; its button does, and the switch starts mail again', async ({
  server,
  open,
}) => {
  const [buyer, supplier] = await Promise.all([
    server.buyer().then(server.mail.confirm),
    server.supplier().then(server.mail.confirm),
  ]);
  await server.invite(buyer, await server.publish(buyer), supplier);
  const [path] = /\/stop#\S+/.exec((await server.mail.next(supplier.user.email)).text);
  const [desk, phone] = [await open(supplier, '/profile'), await open(null, path)];
  await phone.page.reload();
  await phone.sees('Stop mail from this server?');
  expect(await supplier.get('/account')).toMatchObject({ wantsMail: true });

  await phone.tap('Stop the mail');
  await phone.sees('The mail has stopped');
  await expect(mailSwitch(desk)).not.toBeChecked();

  await mailSwitch(desk).click();
  await expect.poll(() => supplier.get('/account')).toMatchObject({ wantsMail: true });
  await server.invite(buyer, await server.publish(buyer, { title: 'Copper wire' }), supplier);
  await server.mail.next(supplier.user.email, /Copper wire/);
});

test('a forgotten password is replaced through a mail', async ({ server, relay, open }) => {
  const { email } = (await server.buyer()).user;
  const app = await open(null, '/sign-in');
  await app.fill({ Email: email });
  await app.tap('Forgot password');
  await app.lacks('Ask whoever runs this server');
  relay.dropBefore('POST /auth/forgot');
  await app.tap('Send the link');
  await app.sees('No connection to the server');
  await app.tap('Retry');
  await app.sees(`If ${email} has an account, a link is on its way`);

  await app.goTo(pathOf((await server.mail.next(email, /\/app\/reset#/)).link));
  await app.fill({ 'New password': 'another long one' });
  await app.tap('Save and sign in');
  await app.sees('No tenders yet');
});

test('a confirm or stop link that was cut short says so', async ({ open }) => {
  const app = await open(null, '/confirm#cut');
  await app.sees('This link cannot be used');
  for (const path of ['/stop', '/stop#cut']) {
    const visitor = await open(null, path);
    await visitor.tap('Stop the mail');
    await expect(visitor.page.getByRole('alert')).toContainText('This link');
    await visitor.lacks('The mail has stopped');
  }
});
