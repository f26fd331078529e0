import { expect, test } from './support/fixtures';
import { PASSWORD } from '../server/test/support/client';
import { runCli } from '../server/test/support/launch';

const linkFrom = (server, ...command) =>
  runCli(command, { DATA_DIR: server.dataDir, PUBLIC_URL: server.url }).stdout.trim();
const pathOf = (link) => link.split('/app')[1];

test.describe('under SIGNUP=invited', () => {
  test.use({ settings: { SIGNUP: 'invited' } });

  test("a stranger is told whom to ask, and a buyer joins by the operator's link", async ({ server, open }) => {
    const stranger = await open();
    await stranger.signUp('Buyer', 'Hall Works', 'hall@example.com');
    await stranger.sees('Ask whoever runs the server for a link.');

    const app = await open(null, pathOf(linkFrom(server, 'buyer-link')));
    await app.page.reload();
    await app.sees('You are invited to create a buyer account.');
    await app.fillSignUp('Hall Works', 'hall@example.com');
    await app.sees('No tenders yet');
  });

  test('a supplier joins by an invite link', async ({ server, open }) => {
    const buyer = await server.buyer({ token: linkFrom(server, 'buyer-link').split('#')[1] });
    const tender = await server.publish(buyer, { visibility: 'closed' });
    const { url } = await buyer.post(`/tenders/${tender.id}/invite-links`, { label: 'Alder' });
    const app = await open(null, pathOf(url));
    await app.tap('Sign up to bid');
    await app.fillSignUp('Alder', 'alder@example.com');
    await expect(app.button('Bid')).toBeVisible();
  });
});

test('a password reset shows in Profile, on a later receipt and in the record', async ({ server, open }) => {
  const [buyer, supplier] = [await server.buyer(), await server.supplier()];
  const tender = await server.publish(buyer);
  const token = linkFrom(server, 'reset-link', supplier.user.email).split('#')[1];
  Object.assign(supplier, await server.stranger.post('/auth/reset', { token, newPassword: PASSWORD }));
  const bid = await server.bid(supplier, tender);
  const mark = "Made after the supplier's password was reset";

  const app = await open(supplier, `/tenders/${tender.id}`);
  await app.sees(mark);
  await app.goTo('/');
  await app.tab('Profile');
  await app.sees('Password reset by a link');

  await server.passDeadline(tender);
  await (await open(buyer, `/tenders/${tender.id}/bids/${bid.id}`)).sees(mark);
  expect((await buyer.call('GET', `/tenders/${tender.id}/record?format=html`)).text).toContain(
    'after a password reset',
  );
});
