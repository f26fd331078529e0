import { expect, test } from './support/fixtures';

test("a profile opens before inviting without losing the picks, and a long name's chip keeps its ×", async ({
  server,
  open,
}) => {
  const orgName = 'Norddeutsche Stahlhandelsgesellschaft für Rohre, Bleche und Profile mit beschränkter Haftung';
  const buyer = await server.buyer();
  await server.supplier({ orgName });
  await server.supplier({ orgName: 'Alder' });
  const app = await open(buyer, `/tenders/${(await server.publish(buyer)).id}/invite`);
  await app.tick(orgName);
  await expect(app.button(orgName)).toBeInViewport({ ratio: 1 });
  await app.tap('Profile and reviews of Alder');
  await app.sees('Member since');
  await app.page.goBack();
  await app.tap('Send 1 invitation');
  await app.sees('1 invited');
});

test('a long decline reason folds, and after the opening one who declined and then bid reads Bid', async ({
  server,
  open,
}) => {
  const [buyer, supplier] = [await server.buyer(), await server.supplier({ orgName: 'Alder' })];
  const tender = await server.publish(buyer);
  const { items } = await server.invite(buyer, tender, supplier);
  await supplier.post(`/invitations/${items[0].id}/decline`, { reason: `${'We are fully booked. '.repeat(80)}Sorry.` });
  await server.bid(supplier, tender);
  const app = await open(buyer, `/tenders/${tender.id}`);
  await expect(app.button(/^Alder/)).toHaveText(/Declined$/);
  await app.lacks('Sorry.');
  await app.tap('Read all');
  await app.sees('Sorry.');

  await server.passDeadline(tender);
  await app.page.reload();
  await expect(app.button(/^Alder/)).toHaveText(/Bid$/);
  await app.lacks(/declined/i);
});
