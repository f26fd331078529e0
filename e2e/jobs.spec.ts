// Real jobs, each from start to end.
import { expect, test } from './support/fixtures';
import { PASSWORD } from '../server/test/support/client';
import { pdf } from '../server/test/support/files';

test('buy a pallet of paper: 11 taps from sign-up to a published tender, and 4 from a link to a sent bid', async ({
  open,
}) => {
  const buyer = await open();
  const herTaps = await buyer.countTaps();
  await buyer.signUp('Buyer', 'Print Room', 'print@example.com');
  await buyer.tap('Create');
  await buyer.fill({
    Title: 'A pallet of A4 paper',
    Description: 'White copy paper of 80 grams, in boxes of five reams.',
    Quantity: '1',
    Unit: 'pallet',
    'Delivery place': 'Goods in, Leeds',
  });
  await buyer.select('Category', 'Other');
  await buyer.tap('2 weeks');
  await buyer.tap('Publish');
  await buyer.sees('Published');
  expect(await herTaps()).toBe(11);

  await buyer.tap('Invite');
  await buyer.tap('Invite by link');
  await buyer.fill({ 'Who is it for?': 'The paper mill' });
  await buyer.tap('Make link');
  const mill = await open(null, (await buyer.text('/app/join#').textContent()).split('/app')[1]);
  const theirTaps = await mill.countTaps();
  await mill.tap('Sign up to bid');
  await mill.fill({ 'Organisation name': 'Paper Mill', City: 'Hull', Email: 'mill@example.com', Password: PASSWORD });
  await mill.tap('Create account');
  await mill.bid('780', '3');
  expect(await theirTaps()).toBe(4);
});

test('buy 40 t of steel tube from six suppliers, three without accounts, pass over the cheapest and print the record', async ({
  server,
  open,
}) => {
  test.slow();
  const known = await server.suppliers(3);
  const buyer = await open(await server.buyer(), '/tenders/new');
  await buyer.fillTender('Steel tube');
  await buyer.choose('Closed');
  await buyer.attach({ 'drawing.pdf': pdf() });
  await buyer.sees('drawing.pdf');
  await buyer.tap('Publish');

  await buyer.tap('Invite by link');
  const links = [];
  for (const label of ['Hull', 'Goole', 'Selby']) {
    await buyer.fill({ 'Who is it for?': label });
    await buyer.tap('Make link');
    links.push((await buyer.text('/app/join#').textContent()).split('/app')[1]);
    await buyer.tap(links.length < 3 ? 'Make another link' : 'Done');
  }
  for (const { user } of known) await buyer.tick(user.orgName);
  await buyer.tap('Send 3 invitations');

  for (const [index, link] of links.entries()) {
    const app = await open(null, link);
    await app.tap('Sign up to bid');
    await app.fillSignUp(`Mill ${index + 1}`, `mill${index}@example.com`);
    await app.bid(`4${index + 2} 800`, '28');
    await app.page.close();
  }
  for (const [index, supplier] of known.entries()) {
    const app = await open(supplier);
    await app.tap(/Steel tube/);
    await app.bid(`4${index + 4},640.00`, '10');
    await app.page.close();
  }
  await buyer.sees('6 sealed bids', '6 invited');

  await server.advance(3 * 3_600_000);
  await buyer.tap('Compare Bids');
  await expect(buyer.rows).toHaveCount(6);
  await buyer.tap('Award to Supplier 1');
  await buyer.sees('+1,840.00, 18 days sooner');
  await buyer.fill({ Reason: 'The crane is booked for week 12' });
  await buyer.tap('Award');
  await buyer.sees('The bidders have been told');

  expect(await buyer.print('Print record')).toMatch(
    /Awarded toSupplier 1.*The crane is booked for week 12.*Mill 1.*42,800\.00.*Lowest price.*Fingerprint.*Invitees/s,
  );
});

test('bid from a German phone on a bad connection, three minutes before a deadline in another time zone', async ({
  server,
  open,
}) => {
  await server.advance(Date.parse('2027-03-07T12:00:00Z') - server.now());
  const [buyer, supplier] = [await server.buyer(), await server.supplier()];
  const tender = await server.publish(buyer, { deadline: '2027-03-07T16:00:00-08:00' });
  await server.advance(Date.parse(tender.deadline) - server.now() - 179_000);
  const app = await open(supplier, `/tenders/${tender.id}`, { locale: 'de-DE', timezoneId: 'Europe/Berlin' });
  await app.sees(/2 min \d+ s left · 8 Mar 2027, 01:00 CET/);
  await app.tap('Bid');
  await app.fillBid('44.640,50', '10');
  await app.sees('Total 44.640,50 EUR');

  await app.page.route('**/bids', (route) => route.abort(), { times: 1 });
  await app.tap('Send bid');
  await app.sees('Your bid is not confirmed yet');
  await app.lacks(/^Offline/);

  // This time the bid arrives, but the reply and the connection are lost until after the deadline.
  const loseReply = async (route) => {
    await route.fetch();
    await app.page.context().setOffline(true);
    await route.abort();
  };
  await app.page.route('**/bids', loseReply, { times: 1 });
  await app.tap('Send bid');
  await app.sees(/^Offline/, 'Your bid is not confirmed yet');
  await server.passDeadline(tender);
  await app.page.context().setOffline(false);
  await app.sees('Bidding has ended', '44.640,50 EUR', 'Fingerprint');
  expect((await buyer.get(`/tenders/${tender.id}/bids`)).items).toMatchObject([{ price: 44_640.5 }]);
});

test("find last spring's tender among 200 and run it again", async ({ server, open }) => {
  const [account, suppliers] = [await server.buyer(), await server.suppliers(2)];
  const original = await server.publish(account, { title: 'Spring order of galvanised tube', visibility: 'closed' });
  await account.upload('tender', original.id, 'drawing.pdf', pdf());
  await server.invite(account, original, ...suppliers);
  await account.post(`/tenders/${original.id}/cancel`);
  await Promise.all(
    Array.from({ length: 199 }, (_, index) =>
      server.publish(account, { title: `Routine order ${index}`, deadline: server.inHours(2 + index) }),
    ),
  );

  const app = await open(account);
  await app.sees('Routine order 0');
  await app.page.mouse.move(200, 500);
  await expect(async () => {
    await app.page.mouse.wheel(0, 1500);
    await expect(app.text('Routine order 45')).toHaveCount(1, { timeout: 300 });
  }).toPass();
  await app.search('galvanised spring');
  await app.tap(/Spring order/);
  await app.tap('Duplicate');
  await expect(app.field('Title')).toHaveValue('Spring order of galvanised tube');
  await app.tap('2 weeks');
  await app.tap('Publish');
  await app.tap("Pick the original's invitees");
  await app.tap('Send 2 invitations');
  await app.sees('T-0201', '2 invited', 'drawing.pdf');
});
