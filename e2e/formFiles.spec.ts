import { expect, test } from './support/fixtures';
import { MB, pdf } from '../server/test/support/files';

const namesOf = ({ attachments }) => attachments.map(({ fileName }) => fileName);

async function editingBid(server, open) {
  const [buyer, supplier] = [await server.buyer(), await server.supplier()];
  const tender = await server.publish(buyer);
  const bid = await server.bid(supplier, tender);
  await supplier.upload('bid', bid.id, 'old.pdf', pdf('old'));
  const app = await open(supplier, `/tenders/${tender.id}`);
  await app.tap('Edit Bid');
  return { app, heldFiles: async () => namesOf(await supplier.get(`/bids/${bid.id}`)) };
}

test("a bid's files change only with Save, are counted until then, and are kept over Back", async ({
  server,
  open,
}) => {
  const { app, heldFiles } = await editingBid(server, open);
  await app.attach({ 'new.pdf': pdf('new') });
  await app.sees('Your earlier bid stands', '1 file to add');
  await app.lacks('The server holds this offer');
  await app.tap('Remove old.pdf');
  await app.sees('1 file to add, 1 file to remove');
  await app.page.goBack();
  await app.sees('Your bid was received', 'old.pdf');
  expect(await heldFiles()).toEqual(['old.pdf']);

  await app.tap('Edit Bid');
  await app.sees('still holds', '1 file to add, 1 file to remove');
  await app.tap('Save bid');
  await app.sees('Your bid was received');
  expect(await heldFiles()).toEqual(['new.pdf']);
  await app.tap('Edit Bid');
  await app.sees('The server holds this offer');
  await app.lacks('still holds');
});

test('a removal can be undone, and Discard drops every change to the files', async ({ server, open }) => {
  const { app } = await editingBid(server, open);
  await app.tap('Remove old.pdf');
  await app.tap('Keep old.pdf');
  await app.sees('The server holds this offer');
  await app.attach({ 'new.pdf': pdf() });
  await app.sees('1 file to add');
  await app.page.goBack();
  await app.tap('Edit Bid');
  await app.tap('Discard it');
  await app.tap('Discard');
  await app.sees('The server holds this offer');
  await app.lacks('new.pdf');
});

test('a picked file that the browser has cleared away is named until it is picked again', async ({ server, open }) => {
  const { app, heldFiles } = await editingBid(server, open);
  await app.attach({ 'new.pdf': pdf() });
  await app.sees('1 file to add');
  const browser = await app.page.context().newCDPSession(app.page);
  await browser.send('Storage.clearDataForOrigin', { origin: server.url, storageTypes: 'indexeddb' });
  await app.page.reload();
  await app.sees('new.pdf', 'Pick it again');
  await app.tap('Save bid');
  await app.sees('Your bid stands, but a file did not upload');
  await app.attach({ 'new.pdf': pdf() });
  await app.lacks('Pick it again');
  await app.tap('Save bid');
  await app.sees('Your bid was received');
  expect(await heldFiles()).toEqual(['old.pdf', 'new.pdf']);
});

test('a file refused for its type offers no Retry, and the file that it was to replace stays', async ({
  server,
  open,
}) => {
  const { app, heldFiles } = await editingBid(server, open);
  await app.tap('Remove old.pdf');
  await app.attach({ 'fake.pdf': Buffer.from('not a document') });
  await app.sees('1 file to add');
  await app.tap('Save bid');
  await app.sees('Your bid stands', /Only PDF, DOCX/);
  await expect(app.button(/^Retry/)).toHaveCount(0);
  expect(await heldFiles()).toEqual(['old.pdf']);
});

test("a published tender's files change only with Save, which is one notice", async ({ server, open }) => {
  const [buyer, supplier] = [await server.buyer(), await server.supplier()];
  const tender = await server.publish(buyer);
  await buyer.upload('tender', tender.id, 'old.pdf', pdf());
  await server.invite(buyer, tender, supplier);
  const before = await supplier.told();
  const app = await open(buyer, `/tenders/${tender.id}/edit`);
  await app.fill({ Quantity: '50' });
  await app.tap('Remove old.pdf');
  await app.attach({ 'a.pdf': pdf('a'), 'b.pdf': pdf('b') });
  await app.sees('2 files to add, 1 file to remove');
  expect(namesOf(await buyer.get(`/tenders/${tender.id}`))).toEqual(['old.pdf']);
  await app.tap('Save changes');
  await app.sees('Terms edited');
  expect(namesOf(await buyer.get(`/tenders/${tender.id}`))).toEqual(['a.pdf', 'b.pdf']);
  expect(await supplier.told()).toEqual([...before, 'edited']);
});

test('opening a file shows progress', async ({ server, open }) => {
  const { app } = await editingBid(server, open);
  const asked = new Promise((hold) => app.page.route('**/attachments/*', hold));
  await app.tap(/^old\.pdf/);
  const bar = app.page.getByRole('progressbar', { name: 'Opening old.pdf' });
  await expect(bar).toBeVisible();
  await (await asked).continue();
  await expect(bar).toBeHidden();
});

test('a 19 MB file at 2 Mbit/s completes, with a progress bar', async ({ server, open }) => {
  test.slow();
  const tender = await server.publish(await server.buyer());
  const app = await open(await server.supplier(), `/tenders/${tender.id}/bid`);
  await app.fillBid('1500', '10');
  await app.attach({ 'catalogue.pdf': pdf('', 19 * MB) });
  await app.sees('catalogue.pdf');
  const network = await app.page.context().newCDPSession(app.page);
  await network.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 50,
    downloadThroughput: -1,
    uploadThroughput: 250_000,
  });
  await app.tap('Send bid');
  await expect(app.page.getByRole('progressbar', { name: 'Uploading catalogue.pdf' })).toHaveAttribute(
    'aria-valuenow',
    /^[1-9]\d$/,
    { timeout: 60_000 },
  );
  await app.sees('Your offer is received. Its files are on their way.');
  await expect(app.text('Your bid was received')).toBeVisible({ timeout: 180_000 });
  await app.sees('catalogue.pdf', '19 MB');
});
