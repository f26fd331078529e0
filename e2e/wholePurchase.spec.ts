import { expect, test } from './support/fixtures';

const NAMES = ['Alder', 'Birch', 'Cedar', 'Douglas'];

test('a corrected list is split across both rounds, loses a winner and is bought whole, in one record', async ({
  server,
  open,
}) => {
  const buyer = await server.buyer();
  const suppliers = await Promise.all(NAMES.map((orgName) => server.supplier({ orgName })));
  const original = await server.listed(buyer, 2, { partialBids: true });
  await server.bidLines(suppliers[0], original, [10, 10]);
  const app = await open(buyer, `/tenders/${original.id}`);
  async function lead() {
    const [tender] = await buyer.all('/tenders');
    return { ...tender, ...(await buyer.get(`/tenders/${tender.id}/items`)) };
  }

  await test.step('the list is corrected, and four bid on it', async () => {
    await app.tap('Edit');
    await app.tap('Correct and reissue');
    await app.fill({ 'Message to suppliers': 'One more part.' });
    await app.tap('Add an item');
    await app.front.getByRole('textbox', { name: 'Description' }).fill('Part 3');
    await app.front.getByRole('textbox', { name: 'Quantity' }).fill('3');
    await app.tap('Add');
    await app.tap('Close');
    await app.tap('Publish');
    await app.sees('Tender published', 'T-0001', 'This corrects an earlier tender');
    const corrected = await lead();
    for (const [place, supplier] of suppliers.entries())
      await server.bidLines(supplier, corrected, Array(3).fill(10 + place));
    await server.passDeadline(corrected);
  });

  await test.step('two are asked for final offers, and one sends one', async () => {
    await app.page.reload();
    await app.tap('Compare Bids');
    await app.tap('Ask for final offers');
    for (const name of ['Alder', 'Birch']) await app.tick(name);
    await app.setDeadline(3);
    await app.tap('Send request');
    await app.sees('0 sealed bids', 'T-0001 · Final round');
    const round = await lead();
    await server.bidLines(suppliers[0], round, [5, 20, 20]);
    await server.passDeadline(round);
  });

  await test.step('the award is split between a final offer and a first', async () => {
    await app.page.reload();
    await app.tap('Compare Bids');
    await app.tap(/^Two: 60.00/);
    await app.tap('Award');
    await app.tap('Award');
    await app.sees('Awarded. The bidders have been told.');
  });

  await test.step('one delivers, the other backs out, and its lines are bought elsewhere', async () => {
    await app.goTo(`/tenders/${original.id}`);
    await app.tap('Open the correction');
    await app.tap('Complete Alder');
    await app.tap('Complete');
    await app.tap('Later');
    await app.tap('The award fell through: Birch');
    await app.choose('Yes');
    await app.fill({ Reason: 'No stock until June.' });
    await app.tap('Strike award');
    await app.tap('Award the freed items to Cedar');
    await app.tap('Award');
    await app.sees('Awarded. The supplier has been told.');
    await app.page.goBack();
    await app.tap('Complete Cedar');
    await app.tap('Complete');
    await app.sees('Tender completed');
    await app.tap('Later');
  });

  await test.step('one reference and one record hold it all', async () => {
    await app.tap('Compare Bids');
    const record = await app.print('Print record');
    for (const words of ['One more part.', 'PO-0001', 'PO-0002', 'PO-0003', 'No stock until June.', ...NAMES])
      expect(record).toContain(words);
    expect(new Set(record.match(/T-\d{4}/g))).toEqual(new Set(['T-0001']));
    await app.goTo('/');
    await app.sees('T-0001', /Cedar.* and 1 more · 65.00/);
    await expect(app.text(original.title)).toHaveCount(1);

    const unasked = await open(suppliers[3], `/tenders/${(await lead()).id}`);
    await unasked.sees('Your bid was not chosen');
    await unasked.lacks(/final|round/i);
  });
});
