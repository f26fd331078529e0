import { expect, test } from './support/fixtures';
import { pdf } from '../server/test/support/files';

const insured = { text: 'Liability insurance', kind: 'must_have' };
const payment = { text: 'Payment terms', kind: 'question' };
const namesOf = ({ attachments }) => attachments.map(({ fileName }) => fileName);

/** Publishes a correction that `mend` has changed, and gives its path. */
async function corrected(buyer, tender, mend) {
  const path = `/tenders/${(await buyer.post(`/tenders/${tender.id}/follow-up`, { kind: 'correction' })).id}`;
  await mend(path);
  await buyer.post(`${path}/publish`);
  return path;
}

test('a mistake in locked terms is corrected, and the bid is sent again in two taps', async ({ server, open }) => {
  const [buyer, supplier] = [await server.buyer(), await server.supplier()];
  const tender = await server.publish(buyer, { requirements: [insured, payment] });
  const path = `/tenders/${tender.id}`;
  const [mustHave, question] = tender.requirements;
  const answers = [
    { requirementId: mustHave.id, met: true },
    { requirementId: question.id, text: '30 days' },
  ];
  const bid = await server.bid(supplier, tender, { price: 1234.5, deliveryDays: 9, note: 'From stock', answers });
  const file = await supplier.upload('bid', bid.id, 'offer.pdf', pdf());
  const [hers, theirs] = [await open(buyer, path), await open(supplier, path)];

  await test.step('a notice explains', async () => {
    await theirs.sees('Your bid was received');
    await theirs.lacks('Notices');
    await hers.tap('Edit');
    await hers.sees('The terms are locked');
    await hers.tap('Post a notice');
    await hers.fill({ Notice: 'Ring the bell at the gate.' });
    await hers.tap('Post notice');
    await hers.sees('Notices', 'Ring the bell at the gate.');
    await theirs.sees('Notices', 'Ring the bell at the gate.');
  });

  await test.step('a correction is drafted, left and continued', async () => {
    await hers.tap('Edit');
    await hers.tap('Correct and reissue');
    await hers.sees('Publishing replaces the original', 'A correction keeps the visibility');
    await hers.fill({ 'Message to suppliers': 'The gate was wrong.', 'Delivery place': 'Gate 3, Leeds' });
    await hers.tap('Save draft');
    await hers.sees('Only you can see this draft');
    await hers.tap('Open the original');
    await hers.sees('A correction is drafted');
    await hers.tap('Edit');
    await hers.tap('Continue the correction');
    await expect(hers.field('Message to suppliers')).toHaveValue('The gate was wrong.');
    await hers.attach({ 'map.pdf': pdf() });
    await hers.sees('1 file to add');
    await hers.tap('Publish');
    await hers.sees('Tender published', '0 sealed bids', 'This corrects an earlier tender');
  });

  await theirs.sees('This tender was corrected and reissued', 'Replaced');
  await theirs.lacks(/cancelled/i);
  await theirs.tap('Open the correction');
  await theirs.sees('The gate was wrong.', 'What changed', 'Was: Gate 2, Leeds', 'New file', 'Ring the bell');
  await theirs.sees('Your earlier bid no longer counts');
  await theirs.tap('Bid');
  await theirs.sees('Filled in from your earlier bid', '1 file to add');
  await theirs.tap('Send bid');
  await theirs.sees('Bid received', 'Your bid was received');

  const { myBid } = await supplier.get(`/tenders/${(await supplier.get(path)).followedBy}`);
  expect(myBid).toMatchObject({
    price: 1234.5,
    deliveryDays: 9,
    note: 'From stock',
    answers: [{ met: true }, { text: '30 days' }],
    attachments: [{ fileName: 'offer.pdf', sizeBytes: file.sizeBytes }],
  });
});

test('a corrected list marks the lines to price, and a file taken out stays out', async ({ server, open }) => {
  const [buyer, supplier] = [await server.buyer(), await server.supplier()];
  const tender = await server.listed(buyer, 4, { partialBids: true });
  const bid = await server.bidLines(supplier, tender, [10, 20, 30, null]);
  for (const name of ['old prices.pdf', 'certificate.pdf']) await supplier.upload('bid', bid.id, name, pdf());
  const [first, second, third, fourth] = tender.items;
  const items = [first, { ...second, quantity: 5 }, { ...third, description: 'Part 3, galvanised' }, fourth];
  const path = await corrected(buyer, tender, (draft) => buyer.succeed('PUT', `${draft}/items`, { items }));

  const app = await open(supplier, path);
  await app.sees('New quantity', 'New item', 'Removed item');
  await app.tap('Bid');
  await app.sees('Give a new price for 1 marked line.');
  await expect(app.text('Needs a price')).toHaveCount(1);
  await app.tap('Show the first');
  await expect(app.field('Unit price of line 3')).toBeFocused();
  await app.fill({ 'Unit price of line 3': '35' });
  await app.lacks('Give a new price');
  await app.tap('Remove old prices.pdf');
  await app.page.reload();
  await app.sees('1 file to add');
  await app.tap('Send bid');
  await app.sees('Bid received');

  const { myBid } = await supplier.get(path);
  expect(myBid.prices.map(({ unitPrice }) => unitPrice)).toEqual([10, 20, 35]);
  expect(namesOf(myBid)).toEqual(['certificate.pdf']);
});

test('a single price does not carry over to another quantity', async ({ server, open }) => {
  const [buyer, supplier] = [await server.buyer(), await server.supplier()];
  const tender = await server.publish(buyer);
  await server.bid(supplier, tender, { deliveryDays: 9 });
  const path = await corrected(buyer, tender, (draft) => buyer.patch(draft, { quantity: 80 }));
  const app = await open(supplier, `${path}/bid`);
  await app.sees('Give a new price');
  await expect(app.field(/^Price in/)).toHaveValue('');
  await expect(app.field('Delivery days')).toHaveValue('9');
});

test('a first bid that is being typed goes on in the correction', async ({ server, open }) => {
  const [buyer, supplier] = [await server.buyer(), await server.supplier()];
  const tender = await server.listed(buyer, 3, { requirements: [payment] });
  const app = await open(supplier, `/tenders/${tender.id}/bid`);
  await app.fill({ 'Unit price of line 1': '10', 'Unit price of line 2': '20', 'Unit price of line 3': '30' });
  await app.fill({ 'Delivery days': '9', 'Payment terms': '30 days' });
  await app.attach({ 'offer.pdf': pdf() });
  await app.sees('1 file to add');
  const [first, second, third] = tender.items;
  const items = [third, { ...second, description: 'Part 2, galvanised' }, first];
  const path = await corrected(buyer, tender, (draft) => buyer.succeed('PUT', `${draft}/items`, { items }));

  await app.tap('Send bid');
  await app.tap('Go on with the correction');
  await app.sees('The list has lost or reworded 1 line that you priced.');
  await app.tap('Read the new terms');
  await app.tap('I have read them');
  await app.fill({ 'Unit price of line 2': '25' });
  await app.tap('Send bid');
  await app.sees('Your bid was received');
  expect((await supplier.get(path)).myBid).toMatchObject({
    prices: [{ unitPrice: 30 }, { unitPrice: 25 }, { unitPrice: 10 }],
    deliveryDays: 9,
    answers: [{ text: '30 days' }],
    attachments: [{ fileName: 'offer.pdf' }],
  });
});

test('a correction warns of the deadline, and once that has passed becomes a new tender', async ({ server, open }) => {
  const buyer = await server.buyer();
  const tender = await server.publish(buyer);
  const { id } = await buyer.post(`/tenders/${tender.id}/follow-up`, { kind: 'correction' });
  const app = await open(buyer, `/tenders/${id}/edit`);
  await app.sees(/^Publish this before/);
  await app.fill({ 'Message to suppliers': 'The gate was wrong.', 'Delivery place': 'Gate 3, Leeds' });
  await server.passDeadline(tender);
  await app.page.reload();
  await app.tap('Make it a new tender');
  await app.lacks('Message to suppliers');
  await app.setDeadline(3);
  await app.tap('Publish');
  await app.sees('Tender published', 'T-0002', 'Gate 3, Leeds');
});

test('a notice can be posted before any bid', async ({ server, open }) => {
  const buyer = await server.buyer();
  const app = await open(buyer, `/tenders/${(await server.publish(buyer)).id}`);
  await app.tap('Post a notice');
  await app.fill({ Notice: 'Ring the bell at the gate.' });
  await app.tap('Post notice');
  await app.sees('Notices', 'Notice posted');
});

test('suppliers read why a tender was cancelled', async ({ server, open }) => {
  const [buyer, supplier] = [await server.buyer(), await server.supplier()];
  const tender = await server.publish(buyer);
  await server.bid(supplier, tender);
  const [hers, theirs] = [await open(buyer, `/tenders/${tender.id}`), await open(supplier, `/tenders/${tender.id}`)];
  await hers.tap('Cancel');
  await hers.fill({ Reason: 'The project is off.' });
  await hers.tap('Cancel tender');
  for (const app of [hers, theirs]) await app.sees('Reason: The project is off.');
});

test('a draft is deleted only after a confirmation', async ({ server, open }) => {
  const buyer = await server.buyer();
  const app = await open(buyer, `/tenders/${(await server.draft(buyer)).id}`);
  await app.tap('Delete');
  await app.tap('Keep it');
  expect(await buyer.all('/tenders')).toHaveLength(1);
  await app.tap('Delete');
  await app.tap('Delete draft');
  await app.sees('Draft deleted', 'No tenders yet');
  expect(await buyer.all('/tenders')).toEqual([]);
});
