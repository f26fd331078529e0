import { expect, test } from './support/fixtures';

const insured = { text: 'Insured for 5 million', kind: 'must_have' };
const payment = { text: 'Payment terms', kind: 'question' };

test('requirements are added, changed and removed, and kept over a reload', async ({ server, open }) => {
  const buyer = await server.buyer();
  const app = await open(buyer, '/tenders/new');
  await app.lacks('Keep the budget private');
  await app.tap('Add a requirement');
  await app.tap('Add');
  await app.sees('Requirement is required.');
  for (const common of ['Warranty', 'Certificate', 'Payment terms']) {
    await app.tap(common);
    await app.tap('Add');
    await app.tap('Add a requirement');
  }
  await app.tap('Back');
  await app.page.reload();
  await app.tap(/^Remove.*warranty/);
  await app.tap(/^Change.*ISO 9001/);
  await app.fill({ Requirement: insured.text });
  await app.tap('Change');
  await app.tap('Save draft');
  await app.sees('Draft saved');
  const [{ id }] = await buyer.all('/tenders');
  expect((await buyer.get(`/tenders/${id}`)).requirements).toMatchObject([insured, payment]);
});

test('answers survive a restart and follow their requirements through changed terms', async ({ server, open }) => {
  const [buyer, supplier] = [await server.buyer(), await server.supplier()];
  const warranty = { text: 'Warranty', kind: 'question' };
  const path = `/tenders/${(await server.publish(buyer, { requirements: [warranty, insured, payment] })).id}`;
  const app = await open(supplier, `${path}/bid`);
  await app.fillBid('1500', '10');
  await app.fill({ Warranty: 'Two years', 'Payment terms': '30 days' });
  await app.choose('No');
  await app.page.reload();
  await app.sees('Your bid will be flagged');

  const references = { text: 'References', kind: 'question' };
  await buyer.succeed('PATCH', path, { requirements: [references, payment, insured] });
  await app.page.reload();
  await app.tap('Read the new terms');
  await app.tap('I have read them');
  await app.tap('Send bid');
  await app.sees('An answer is required.');
  await app.fill({ References: 'The town hall' });
  await app.tap('Send bid');
  await app.sees('Your bid was received', 'The town hall');
  expect((await supplier.get(path)).myBid.answers).toMatchObject([
    { text: 'The town hall' },
    { text: '30 days' },
    { met: false },
  ]);

  await app.tap('Edit Bid');
  await app.sees('The server holds this offer.');
  await app.choose('Yes');
  await app.lacks('The server holds this offer.');
});

test('a bid on a long list is led to the must-have that it left open', async ({ server, open }) => {
  const supplier = await server.supplier();
  const { id } = await server.listed(await server.buyer(), 40, { partialBids: true, requirements: [insured] });
  const app = await open(supplier, `/tenders/${id}/bid`);
  await app.fill({ 'Delivery days': '10' });
  await app.tap('Send bid');
  await app.fill({ 'Unit price of line 1': '2' });
  await app.tap('Send bid');
  await expect(app.text('Answer yes or no.')).toBeInViewport();
  await app.choose('Yes');
  await app.tap('Send bid');
  await app.sees('Your bid was received', insured.text);
  expect((await supplier.get(`/tenders/${id}`)).myBid).toMatchObject({ price: 2, answers: [{ met: true }] });
});
