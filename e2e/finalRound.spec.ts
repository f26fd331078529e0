import { expect, test } from './support/fixtures';

const offers = [
  { orgName: 'Alder', price: 1000 },
  { orgName: 'Birch', price: 1100 },
  { orgName: 'Cedar', price: 1900 },
  { orgName: 'Damson', price: 90 },
];

async function fillRequest(app, finalists) {
  await app.tap('Ask for final offers');
  for (const name of finalists) await app.tick(name);
  await app.setDeadline(3);
  await app.fill({ Message: 'Your best, please.' });
}

async function ask(app, buyer, first, finalists) {
  await fillRequest(app, finalists);
  await app.tap('Send request');
  await app.sees('0 sealed bids');
  return buyer.get(`/tenders/${(await buyer.get(`/tenders/${first.id}`)).followedBy}`);
}

test('a buyer asks the two best for final offers, sees what that saved, and awards one', async ({ server, open }) => {
  const buyer = await server.buyer();
  const { tender, bids, suppliers } = await server.opened(buyer, offers);
  await buyer.succeed('PUT', `/bids/${bids[3].id}/assessment`, { setAside: 'A price for one tonne' });
  const app = await open(buyer, `/tenders/${tender.id}/compare`);

  await app.tap('Ask for final offers');
  await expect(app.front.getByRole('checkbox')).toHaveText([/Alder/, /Birch/, /Cedar/]);
  await app.tap('Send request');
  await app.sees('Choose at least one bid.');
  await app.tap('Back');
  const round = await ask(app, buyer, tender, ['Alder', 'Birch']);
  await app.sees('Finalists', /^1,000.00/, /^1,100.00/);
  await expect(app.button(/^(Invite|Edit)$/)).toHaveCount(0);

  await app.goTo('/');
  await app.sees('Final round');
  await expect(app.text(tender.title)).toHaveCount(1);
  await expect(app.page.getByLabel('To award: 0')).toBeVisible();
  await app.goTo(`/tenders/${tender.id}`);
  await app.sees('A final round is running');
  await app.lacks('No bids arrived');
  await app.tap('Cancel');
  await app.sees('Its final round is cancelled too.');

  const birch = await open(suppliers[1], `/tenders/${round.id}`);
  await birch.sees(/Your first offer of 1,100.00\sEUR stands/, 'Your best, please.');
  await birch.lacks(/Alder|Cedar|1,000|1,900/);
  await birch.bid('940', '10');
  const cedar = await open(suppliers[2], `/tenders/${tender.id}`);
  await cedar.sees('Bidding has ended');
  await cedar.lacks(/final/i);

  await server.passDeadline(round);
  await app.goTo(`/tenders/${round.id}/compare`);
  await app.sees(/took 60.00\sEUR off the lowest price/, /no final one came: \W?Alder/);
  await expect(app.rows).toHaveText([/^Birch.*940.00Lowest price.*was 1,100.00/, /^Alder/, /^Cedar/, /^Damson/]);
  await expect(app.button('Ask for final offers')).toHaveCount(0);
  await app.tap('Award to Birch');
  await app.tap('Award');
  await app.sees('Awarded. The bidders have been told.');
  await app.lacks(/cancelled/i);

  await birch.goTo('/');
  await birch.tab('My Bids');
  await birch.sees('Final round', 'Awarded');
  await expect(birch.text(tender.title)).toHaveCount(1);
  await cedar.page.reload();
  await cedar.sees('Your bid was not chosen');
  await cedar.lacks(/\bround\b/);
});

test('a final round on a list starts from the first prices, and a first offer can still win', async ({
  server,
  open,
}) => {
  const buyer = await server.buyer();
  const { tender, suppliers } = await server.listOpened(buyer, 2, [
    [100, 200],
    [110, 210],
  ]);
  const app = await open(buyer, `/tenders/${tender.id}/compare`);
  const round = await ask(app, buyer, tender, ['Supplier 1', 'Supplier 2']);

  const second = await open(suppliers[1], `/tenders/${round.id}`);
  await second.sees(/Your first offer of 530.00\sEUR stands/);
  await second.lacks(/Supplier 1|500\.00/);
  await server.bidLines(suppliers[1], { ...round, ...(await buyer.get(`/tenders/${round.id}/items`)) }, [110, 200]);
  await server.passDeadline(round);

  await app.goTo(`/tenders/${round.id}/compare`);
  await app.sees('left the lowest price as it was');
  await app.tap(/^510.00/);
  await app.tap('Open the first offer');
  await app.sees('This is its first offer');
  await app.tap('Award');
  await expect(app.front).toContainText(/First offer: 530.00.*Final offer: 510.00/);
  await app.tap('Award');
  await app.sees('Awarded. The bidders have been told.', 'Its first offer won, at 530.00');
  await second.page.reload();
  await second.sees('The final round has ended', 'Other offer won');
  await second.tap('Go to the tender');
  await second.sees(/Your bid won 2 lines, for 530.00/);
});

test('a request that fails to publish goes on with the same draft', async ({ server, open }) => {
  const buyer = await server.buyer();
  const { tender } = await server.opened(buyer, offers);
  const app = await open(buyer, `/tenders/${tender.id}/compare`);
  const refusal = { status: 409, json: { code: 'wrong_status', message: 'Not just now.' } };
  await app.page.route('**/publish', (route) => route.fulfill(refusal), { times: 1 });

  await fillRequest(app, ['Alder']);
  await app.tap('Send request');
  await app.sees('Not just now.');
  const { followedBy } = await buyer.get(`/tenders/${tender.id}`);
  await app.fill({ Message: 'Your very best.' });
  await app.tap('Send request');
  await app.sees('0 sealed bids');
  expect(await buyer.get(`/tenders/${followedBy}`)).toMatchObject({ status: 'published', message: 'Your very best.' });
});

test('a drafted round is published from its page, and without offers leads back to the first', async ({
  server,
  open,
}) => {
  const buyer = await server.buyer();
  const { tender, bids } = await server.opened(buyer, offers);
  const { id } = await buyer.post(`/tenders/${tender.id}/follow-up`, { kind: 'final_round', bidIds: [bids[0].id] });
  const app = await open(buyer, `/tenders/${tender.id}/compare`);
  await app.sees('A final round is drafted');
  await app.tap('Open the final round');
  await app.sees('Finalists');
  await app.tap('Set deadline and publish');
  await app.setDeadline(3);
  await app.tap('Send request');
  await app.sees('0 sealed bids');

  await server.passDeadline(await buyer.get(`/tenders/${id}`));
  await app.page.reload();
  await app.sees('The final round has ended');
  await app.tap('Compare Bids');
  await app.sees('No final offers arrived');
  await expect(app.button('Award to Alder')).toBeVisible();
});

test('while a round runs, the first offers can be compared, and awarding one calls it off', async ({
  server,
  open,
}) => {
  const buyer = await server.buyer();
  const { tender, suppliers } = await server.opened(buyer, offers);
  const app = await open(buyer, `/tenders/${tender.id}/compare`);
  const round = await ask(app, buyer, tender, ['Alder']);
  await app.tap('Compare the first offers');
  await app.tap('Award to Birch');
  await app.sees('This calls off the final round.');
  await app.tap('Award');
  await app.sees('Awarded. The bidders have been told.');

  const alder = await open(suppliers[0], `/tenders/${round.id}`);
  await alder.sees('This final round was called off');
  await alder.tap('Go to the tender');
  await alder.sees('Your bid was not chosen');
});
