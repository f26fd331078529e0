import { expect, test } from './support/fixtures';

test('picks survive a change of search, and an invitee can decline', async ({ server, open }) => {
  const account = await server.buyer();
  const [maria] = [
    await server.supplier({ orgName: 'María López Metals' }),
    await server.supplier({ orgName: '<b>Acme</b>', categories: ['Other'] }),
  ];
  const tender = await server.publish(account, { visibility: 'closed' });
  const buyer = await open(account, `/tenders/${tender.id}`);
  await buyer.sees('Nobody is invited yet');
  await buyer.tap('Invite');
  await buyer.sees('Suggested for this tender', 'Same category', 'Same city');
  for (const [words, name] of [
    ['maria', 'María López'],
    ['acme', '<b>Acme</b>'],
  ]) {
    await buyer.search(words);
    await expect(buyer.page.getByRole('checkbox', { name: /No reviews/ })).toHaveText([new RegExp(name)]);
    await buyer.tick(name);
  }
  await buyer.tap('Send 2 invitations');
  await buyer.sees('2 invited');
  await buyer.lacks('Nobody is invited yet');

  const supplier = await open(maria);
  await supplier.tap(/Steel tube.*Invited/);
  await supplier.tap('Decline');
  await supplier.fill({ Reason: 'Fully booked' });
  await supplier.tap('Decline');
  await supplier.sees('You declined this invitation');
  await buyer.sees('“Fully booked”', '1 not yet viewed, 0 viewed, 1 declined');
  await buyer.tap('Invite');
  await expect(buyer.button(/Acme.*Invited/)).toBeVisible();
});

test('a link takes a stranger to a submitted bid on a closed tender', async ({ server, open }) => {
  const account = await server.buyer({ orgName: 'Hall Works' });
  const tender = await server.publish(account, { visibility: 'closed' });
  const buyer = await open(account, `/tenders/${tender.id}/invite`, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await buyer.tap('Invite by link');
  await buyer.fill({ 'Who is it for?': 'The mill in Hull' });
  await buyer.tap('Make link');
  await buyer.sees('must set PUBLIC_URL');
  await buyer.tap('Copy');
  await buyer.sees('Copied');
  const [, path, token] = /\/app(\/join#(.+))$/.exec(await buyer.page.evaluate(() => navigator.clipboard.readText()));

  await buyer.goTo(path);
  await buyer.sees('you are signed in with a buyer account');
  const stranger = await open(null, path);
  const requested = [];
  stranger.page.on('request', (request) => requested.push(request.url().split('#')[0]));
  await stranger.sees('Hall Works', 'Steel tube');
  await stranger.page.reload();
  await stranger.tap('Sign up to bid');
  await stranger.page.reload();
  await stranger.fillSignUp('Hull Mill', 'mill@example.com');
  await stranger.bid('1500', '10');
  expect(requested.join() + server.log).not.toContain(token);

  await buyer.goTo(`/tenders/${tender.id}`);
  await expect(buyer.button(/^Hull Mill/)).toContainText('Invited as The mill in Hull');
  await buyer.sees('1 sealed bid');
  await stranger.goTo(path);
  await stranger.sees('Your bid was received');
  await (await open(await server.supplier(), path)).sees('This link has already been used');
});

test('a link can be accepted after signing in, revoked, and outlived', async ({ server, open }) => {
  const [account, supplier] = [await server.buyer(), await server.supplier()];
  const tender = await server.publish(account, { visibility: 'closed' });
  const [good, revoked, late] = await Promise.all(
    ['Good', 'Revoked', 'Late'].map(
      async (label) => `/join#${(await account.post(`/tenders/${tender.id}/invite-links`, { label })).token}`,
    ),
  );

  const app = await open(null, good);
  await app.tap('Sign in');
  await app.signIn(supplier.user.email);
  await app.sees('Next: send a sealed bid');

  const buyer = await open(account, `/tenders/${tender.id}`);
  await buyer.tap('More for Revoked');
  await buyer.tap('Revoke the link for Revoked');
  await buyer.tap('Revoke');
  await expect(buyer.button('More for Revoked')).toHaveCount(0);
  await expect(buyer.button('Send a new link to Revoked')).toBeVisible();
  await expect(buyer.page.getByRole('dialog')).toHaveCount(0);
  await (await open(null, revoked)).sees('The buyer revoked this link.');
  await server.passDeadline(tender);
  await (await open(null, late)).sees('the deadline has passed');
});

test('the suppliers of an earlier tender are picked in one go', async ({ server, open }) => {
  const [buyer, suppliers] = [await server.buyer(), await server.suppliers(3)];
  await server.invite(buyer, await server.publish(buyer, { title: 'Last order' }), ...suppliers);
  const tender = await server.publish(buyer);
  await server.invite(buyer, tender, suppliers[0]);
  const app = await open(buyer, `/tenders/${tender.id}/invite`);
  await app.tap('Invite the same suppliers as…');
  await app.tap(/Last order/);
  await app.tap('Send 2 invitations');
  await app.sees('3 invited');
});
