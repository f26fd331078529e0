import { expect, test } from './support/relay';
import { PASSWORD } from '../server/test/support/client';
import { pdf } from '../server/test/support/files';

const MILL = { name: 'Hull Mill', email: 'sales@mill.example' };

async function invitedMill(server, makeTender = (buyer) => server.publish(buyer, { visibility: 'closed' })) {
  const buyer = await server.buyer({ orgName: 'Hall Works' });
  const tender = await makeTender(buyer);
  const { items: contacts } = await buyer.post('/contacts', { contacts: [MILL] });
  const { items } = await buyer.post(`/tenders/${tender.id}/invite-contacts`, { contactIds: [contacts[0].id] });
  return { buyer, tender, path: items[0].url.split('/app')[1] };
}

test('a visitor reads the whole tender, to its thousandth item, and downloads its file', async ({
  server,
  relay,
  open,
}) => {
  const { buyer, tender, path } = await invitedMill(server, (owner) =>
    server.listed(owner, 1000, {
      visibility: 'closed',
      budget: 77_000,
      privateBudget: true,
      requirements: [{ text: 'Insured for 5 million', kind: 'must_have' }],
    }),
  );
  await buyer.upload('tender', tender.id, 'Zeichnung 报价.pdf', pdf('drawing'));
  await buyer.post(`/tenders/${tender.id}/notices`, { text: 'The site visit is on Monday.' });

  const app = await open(null, path);
  await app.sees('Hall Works', tender.title, tender.description, 'Insured for 5 million', 'site visit', /^1\. Part 1$/);
  await app.lacks(/77,000|Budget/);
  relay.dropBefore('POST /invite-links/file');
  await app.tap(/^Zeichnung/);
  await app.sees('No connection to the server');
  expect(await app.download(/^Zeichnung/)).toEqual({ name: 'Zeichnung 报价.pdf', bytes: pdf('drawing') });

  await app.page.mouse.move(200, 400);
  await expect(async () => {
    await app.page.mouse.wheel(0, 20_000);
    await expect(app.text(/Part 1000$/)).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0] });
  expect(await app.text(/Part \d+$/).count()).toBeLessThan(200);
  await expect(app.button('Sign up to bid')).toBeInViewport();
});

test("a file of a link that has since expired is refused in the server's words", async ({ server, open }) => {
  const { buyer, tender, path } = await invitedMill(server);
  await buyer.upload('tender', tender.id, 'drawing.pdf', pdf());
  const app = await open(null, path);
  await app.sees('drawing.pdf');
  await buyer.post(`/tenders/${tender.id}/cancel`);
  await app.tap(/^drawing/);
  await app.sees('This link has expired: the tender was cancelled.');
});

test('a visitor declines with a reason, thinks again, and bids after typing only a city and a password', async ({
  server,
  open,
}) => {
  const { buyer, tender, path } = await invitedMill(server);
  const app = await open(null, path);
  await app.tap('Decline to bid');
  await app.fill({ Reason: 'Fully booked' });
  await app.tap('Decline');
  await app.sees('You declined this invitation');
  expect(await buyer.all(`/tenders/${tender.id}/invitees`)).toMatchObject([{ reason: 'Fully booked' }]);
  await app.page.reload();
  await app.sees('You declined this invitation');

  await app.tap('Sign up to bid');
  await app.fill({ City: 'Hull', Password: PASSWORD });
  await app.tap('Create account');
  await app.bid('1500', '10');
  const { user } = await server.stranger.post('/auth/login', { email: MILL.email, password: PASSWORD });
  expect(user).toMatchObject({ orgName: MILL.name, categories: [tender.category] });
});

test('whoever is forwarded a link signs up as themselves, and is told deadlines in their own zone', async ({
  server,
  open,
}) => {
  const { buyer, path } = await invitedMill(server);
  const app = await open(null, path, { timezoneId: 'Asia/Tokyo' });
  await app.tap('Sign up to bid');
  await app.sees('change them if they are not yours');
  expect(app.page.url()).toBe(`${server.url}/app${path.replace('join', 'sign-up')}`);
  await app.page.reload();
  await expect(app.field('Email')).toHaveValue(MILL.email);
  await app.fillSignUp('Kobe Steelyard', 'bids@yard.example');
  await app.sees('Next: send a sealed bid');
  const session = await server.stranger.post('/auth/login', { email: 'bids@yard.example', password: PASSWORD });
  expect(session.user.orgName).toBe('Kobe Steelyard');

  const deadline = `${server.inHours(72).slice(0, 10)}T03:00:00Z`;
  await server.invite(buyer, await server.publish(buyer, { visibility: 'closed', deadline }), session.user);
  await app.goTo('/notifications');
  await app.sees(/Hall Works invites you to bid on .* 12:00/);
});
