import AxeBuilder from '@axe-core/playwright';

import { expect, test } from './support/fixtures';

const DAY = 86_400_000;
const REASON = 'They withdrew by phone.';
const expectAccessible = async (app) =>
  expect((await new AxeBuilder({ page: app.page }).withTags(['wcag2a', 'wcag2aa']).analyze()).violations).toEqual([]);

async function strike(app, backedOut, link = 'The award fell through') {
  await app.tap(link);
  await app.choose(backedOut);
  await app.fill({ Reason: REASON });
  await app.tap('Strike award');
  await app.sees('Award struck');
}

test('when the winner backs out, the buyer awards the runner-up, and others are warned', async ({ server, open }) => {
  const buyer = await server.buyer();
  const { tender, bids, suppliers } = await server.opened(buyer, [
    { orgName: 'Alder', price: 900 },
    { orgName: 'Birch', price: 1000, validityDays: 2 },
    { orgName: 'Cedar', price: 1100 },
  ]);
  const path = `/tenders/${tender.id}`;
  await buyer.post(`${path}/award`, { bidId: bids[0].id });
  await server.advance(3 * DAY);

  const app = await open(buyer, path);
  await app.tap('The award fell through');
  await app.sees('The other bidders hear nothing');
  await app.tap('Strike award');
  await app.sees('Say whether the supplier backed out.');
  await app.choose('Yes');
  await app.fill({ Reason: REASON });
  await expectAccessible(app);
  await app.tap('Strike award');

  await expect(app.rows).toHaveText([
    /^Birch.*Lowest price.*Expired/,
    /^Cedar/,
    /^Alder.*Fell through.*Backed out once/,
  ]);
  await expect(app.button(/^Bring back/)).toHaveCount(0);
  await expect(app.button('Award to the runner-up, Birch')).toBeInViewport();
  await app.goTo(`${path}/bids/${bids[0].id}`);
  await app.sees('Its award fell through', REASON);
  await expect(app.button(/^(Bring back|Adjust|Award)$/)).toHaveCount(0);

  await app.goTo(`${path}/compare`);
  await app.tap('Award to the runner-up, Birch');
  await app.tap('Award');
  await app.sees(/no longer valid/);
  await app.tick(/still stands/);
  await app.tap('Award');
  await app.sees('Awarded. The bidders have been told.');
  await app.lacks('Next in line');
  await app.goTo(path);
  await app.sees('Awarded to', 'Birch', 'Earlier award', 'Alder', REASON);

  const profile = `/suppliers/${suppliers[0].id}`;
  await app.goTo(profile);
  await app.sees('Backed out of an award', 'Backed out once.', REASON);
  await app.goTo(`/suppliers/${suppliers[1].id}`);
  await app.sees('Tenders completed');
  await app.lacks(/backed out/i);

  const other = await open(await server.buyer(), profile);
  await other.sees('Backed out of an award');
  await other.lacks(REASON);
  const alder = await open(suppliers[0], path);
  await alder.sees('Your award fell through');
  await alder.lacks(REASON);
  await alder.lacks('Your bid was not chosen');
});

test('in a split the rest stands, and the freed items go to any bid that counts', async ({ server, open }) => {
  const buyer = await server.buyer();
  const tender = await server.listed(buyer, 4, { partialBids: true });
  const unitPrices = { Alder: [1, 1, 9, 9], Birch: [3, 3, 1, 9], Cedar: [2, 2, 9, 1], Douglas: [2, null, null, null] };
  const bids = {};
  for (const [orgName, row] of Object.entries(unitPrices))
    bids[orgName] = await server.bidLines(await server.supplier({ orgName }), tender, row);
  await server.passDeadline(tender);
  const path = `/tenders/${tender.id}`;
  const ids = tender.items.map(({ id }) => id);
  const winners = [bids.Alder, bids.Alder, bids.Birch, bids.Cedar];
  await buyer.post(`${path}/award`, { items: winners.map(({ id }, index) => ({ itemId: ids[index], bidId: id })) });
  await buyer.post(`${path}/complete`, { bidId: bids.Cedar.id });
  await server.advance(16 * DAY);
  // Keeps her signed in while the bids' 30 days run out.
  await buyer.get('/account');
  await server.advance(16 * DAY);

  const app = await open(buyer, path);
  await expect(app.button(/^The award fell through/)).toHaveCount(2);
  await strike(app, 'No', 'The award fell through: Alder');
  await app.sees('Freed items', '1 of 2 items');
  await expect(app.button(/^Award the freed items to/)).toHaveCount(3);
  await app.lacks(/Backed out/);
  await expectAccessible(app);
  await app.tap('Award the freed items to Douglas');
  await app.sees('Confirm with the supplier');
  await app.tick(/still stands/);
  await app.tap('Award');
  await app.sees('Awarded. The supplier has been told.');

  await app.goTo(path);
  await app.sees('1 item without a supplier');
  await app.tap('Award the freed items');
  await app.tap('Award the freed items to Cedar');
  await app.sees('This is a further order');
  await app.tick(/still stands/);
  await app.tap('Award');
  await app.sees('Awarded. The supplier has been told.');
  await app.lacks('Freed items');

  const { awards, struckAwards } = await buyer.get(path);
  expect(awards.map(({ supplierName, itemIds }) => [supplierName, ...itemIds]).sort()).toEqual(
    [
      ['Birch', ids[2]],
      ['Cedar', ids[1]],
      ['Cedar', ids[3]],
      ['Douglas', ids[0]],
    ].sort(),
  );
  expect(struckAwards).toMatchObject([{ supplierName: 'Alder', backedOut: false }]);
});

test('the next in line says that it fails a must-have', async ({ server, open }) => {
  const buyer = await server.buyer();
  const tender = await server.publish(buyer, { requirements: [{ text: 'Insured', kind: 'must_have' }] });
  const answering = async (met) =>
    server.bid(await server.supplier(), tender, { answers: [{ requirementId: tender.requirements[0].id, met }] });
  const [winner] = [await answering(true), await answering(false)];
  await server.passDeadline(tender);
  await buyer.post(`/tenders/${tender.id}/award`, { bidId: winner.id });
  const app = await open(buyer, `/tenders/${tender.id}`);
  await strike(app, 'No');
  await expect(app.button(/^Award to the runner-up/).locator('..')).toContainText('Fails a must-have');
});

test('unbought items can still be awarded, and freed ones can be done without', async ({ server, open }) => {
  const buyer = await server.buyer();
  const { tender, bids } = await server.listOpened(buyer, 3, [
    [1, 2, 2],
    [2, 1, 1],
  ]);
  const path = `/tenders/${tender.id}`;
  await buyer.post(`${path}/award`, { items: [{ itemId: tender.items[0].id, bidId: bids[0].id }] });
  const app = await open(buyer, path);
  await app.tap('Award the unbought items');
  await app.tap('Award the unbought items to Supplier 2');
  await app.tap('Award');
  await app.sees('Awarded. The supplier has been told.');

  await buyer.post(`/bids/${bids[1].id}/fall-through`, { reason: REASON, backedOut: false });
  await app.goTo(path);
  await app.sees('2 items without a supplier');
  await app.lacks('Complete without them');
  await app.tap('Complete Supplier 1');
  await app.tap('Complete');
  await app.tap('Later');
  await app.tap('Complete without them');
  await app.tap('Complete');
  await app.sees('Tender completed', 'Your review is waiting');
});

test('a buyer whose only bidder won and deleted its account can strike the award and cancel', async ({
  server,
  open,
}) => {
  const [buyer, winner] = [await server.buyer(), await server.supplier()];
  const path = `/tenders/${(await server.awarded(buyer, winner)).id}`;
  await winner.post('/account/deletion');
  await server.advance(14 * DAY);
  await expect.poll(async () => (await buyer.get(path)).award.supplierDeleted).toBe(true);

  const app = await open(buyer, path);
  await strike(app, 'Yes');
  await app.sees(
    'The award fell through',
    'Next: duplicate the tender to try again, or cancel it.',
    'Deleted supplier',
  );
  await app.tap('Cancel');
  await app.tap('Cancel tender');
  await app.sees('Tender cancelled');
  expect((await buyer.get(path)).status).toBe('cancelled');
});
