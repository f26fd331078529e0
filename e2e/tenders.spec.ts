import { expect, test } from './support/fixtures';
import { pdf } from '../server/test/support/files';

test('the whole job, from sign-up to completion, is still there after a restart', async ({ server, open }) => {
  const buyer = await open();
  await buyer.signUp('Buyer', 'Hall Works', 'ann@example.com');
  await buyer.tap('Create');
  await buyer.fillTender('Steel tube');
  await buyer.tap('Publish');
  await buyer.sees('0 sealed bids');

  const suppliers = [];
  for (const [name, price] of [
    ['Alder', '1500'],
    ['Birch', '1700'],
  ]) {
    const supplier = await open();
    await supplier.signUp('Supplier', name, `${name}@example.com`);
    await supplier.tap(/Steel tube/);
    await supplier.bid(price, '10');
    suppliers.push(supplier);
  }
  await buyer.sees('2 sealed bids');
  await buyer.lacks(/1,?[57]00|Alder|Birch/);

  await server.advance(3 * 3_600_000);
  await buyer.tap('Compare Bids');
  await buyer.tap(/^1,500\.00/);
  await buyer.tap('Award');
  await buyer.tap('Award');
  await expect(buyer.rows).toHaveText([/Awarded/, /Lost/]);
  await buyer.page.goBack();
  await buyer.tap('Complete');
  await buyer.tap('Complete');
  await buyer.tap('Later');

  await server.stop();
  await server.start();
  for (const app of [buyer, ...suppliers]) await app.page.reload();
  await buyer.sees('Your review is waiting', 'alder@example.com');
  await suppliers[0].sees('Your bid won', 'The buyer has confirmed delivery.', 'ann@example.com');
  await suppliers[1].sees('Your bid was not chosen');
});

test('a new tender keeps its fields and files through a deadline too soon and a failed upload', async ({
  server,
  open,
}) => {
  const buyer = await server.buyer();
  const app = await open(buyer, '/tenders/new');
  await app.fillTender('Steel tube', 0.5);
  await app.fill({ Quantity: '4 080\u00a0000' });
  await app.attach({ '报价 Müller #2 (50%).pdf': pdf('first'), 'SCAN.PDF': pdf('second'), 'macro.docm': pdf() });
  await app.sees('macro.docm: Only PDF, DOCX, XLSX, JPG and PNG');
  await app.tap('Publish');
  await app.sees('The deadline is too soon');

  await app.tap('1 week');
  await app.page.route(
    '**/attachments',
    (route) => route.fulfill({ status: 507, json: { code: 'storage_full', message: 'The disk is full.' } }),
    { times: 1 },
  );
  await app.tap('Publish');
  await app.sees('a file did not upload');
  expect(await buyer.all('/tenders')).toMatchObject([{ status: 'draft' }]);
  await app.tap(/^Retry 报价/);
  await app.sees('0 sealed bids', '4,080,000 t', 'SCAN.PDF');
  expect(await buyer.all('/tenders')).toMatchObject([{ status: 'published', quantity: 4_080_000 }]);
  expect(await app.download(/^报价/)).toEqual({ name: '报价 Müller #2 (50%).pdf', bytes: pdf('first') });
});

test('a gallery photo is shrunk and turned into a JPG', async ({ server, open }) => {
  const buyer = await server.buyer();
  const app = await open(buyer, '/tenders/new');
  const webp = await app.page.evaluate(() =>
    Object.assign(document.createElement('canvas'), { width: 4000, height: 3000 }).toDataURL('image/webp'),
  );
  await app.attach({ 'site.webp': Buffer.from(webp.split(',')[1], 'base64') }, 'Attach from the gallery');
  await app.sees('site.jpg');
  await app.tap('Save draft');
  await app.sees('Only you can see this draft');
  const [{ id }] = await buyer.all('/tenders');
  expect((await buyer.get(`/tenders/${id}`)).attachments).toMatchObject([
    { fileName: 'site.jpg', mimeType: 'image/jpeg' },
  ]);

  const { bytes } = await app.download(/^site\.jpg/);
  const size = await app.page.evaluate(
    async (stored) => {
      const { width, height } = await createImageBitmap(new Blob([Uint8Array.from(stored)]));
      return { width, height };
    },
    [...bytes],
  );
  expect(size).toEqual({ width: 2560, height: 1920 });
});

test('editing, the lock, extension and cancellation', async ({ server, open }) => {
  const [buyer, supplier] = [await server.buyer(), await server.supplier()];
  const tender = await server.publish(buyer);
  await buyer.upload('tender', tender.id, 'old.pdf', pdf());
  const app = await open(buyer, `/tenders/${tender.id}`);
  await app.tap('Edit');
  await app.tap('Remove old.pdf');
  await app.fill({ Budget: '€ 48.000,50' });
  await app.tap('Save changes');
  await app.sees('48,000.50 EUR', 'Terms edited');
  await app.lacks('old.pdf');

  await server.bid(supplier, tender);
  await app.sees('1 sealed bid');
  await app.tap('Edit');
  await app.sees('The terms are locked', 'Post a notice', 'Correct and reissue');
  await app.page.getByRole('link', { name: 'Tender, back' }).click();
  await app.tap('Extend');
  await app.tap('3 days');
  await app.tap('Extend');
  await app.sees('Deadline extended', /3 d 1 h left/);
  await app.tap('Cancel');
  await app.tap('Cancel tender');
  await app.sees('so they are never opened');
  await expect((await open(supplier, '/bids')).button(/Steel tube/)).toContainText('Tender cancelled');
});

test('a deadline shows in each zone, with one countdown whatever the device thinks the time is', async ({
  server,
  open,
}) => {
  await server.advance(Date.parse('2027-03-05T21:30:00Z') - server.now());
  const tender = await server.publish(await server.buyer(), { deadline: '2027-03-08T00:00:00Z' });
  const readings = { 'America/Los_Angeles': '7 Mar 2027, 16:00 GMT-8', 'Europe/Berlin': '8 Mar 2027, 01:00 CET' };
  for (const [timezoneId, reading] of Object.entries(readings)) {
    await (
      await open(await server.supplier(), `/tenders/${tender.id}`, { timezoneId })
    ).sees(`2 d 2 h left · ${reading}`);
  }
});

test('a question is asked without a name, reworded, and answered for all', async ({ server, open }) => {
  const account = await server.buyer();
  const path = `/tenders/${(await server.publish(account)).id}`;
  const [asker, buyer] = [await open(await server.supplier({ orgName: 'Alder' }), path), await open(account, path)];
  await asker.tap('Ask a question');
  await asker.fill({ Question: 'Can our Hull yard deliver in two lots?' });
  await asker.tap('Send question');
  await asker.sees('Private until answered');
  await buyer.tap('Answer');
  await buyer.lacks('Alder');
  await buyer.fill({ Question: 'Are two lots allowed?', Answer: 'Yes, a week apart.' });
  await buyer.tap('Publish answer');
  for (const app of [asker, await open(await server.supplier(), path)])
    await app.sees('Are two lots allowed?', 'Yes, a week apart.');

  await buyer.tap('Correct the answer');
  await expect(buyer.field('Answer')).toHaveValue('Yes, a week apart.');
  await buyer.fill({ Answer: 'Yes, two weeks apart.' });
  await buyer.tap('Publish correction');
  await asker.sees('Yes, two weeks apart.', /^Corrected /);
});

test('lists narrow by the summary strip, by category and by deadline', async ({ server, open }) => {
  const [account, supplier] = [await server.buyer(), await server.supplier()];
  await server.awarded(account, supplier, { title: 'Awaited plate' });
  await server.publish(account, { title: 'Soon tube' });
  await server.publish(account, { title: 'Later boxes', category: 'Packaging', deadline: server.inHours(100) });
  const cards = (app) => expect(app.button(/plate|tube|boxes/));

  const buyer = await open(account);
  await buyer.tick('To complete: 1');
  await cards(buyer).toHaveText([/Awaited plate/]);

  const browser = await open(supplier);
  await cards(browser).toHaveText([/Soon tube/, /Later boxes/]);
  await browser.tick('Ends in 24 h');
  await cards(browser).toHaveText([/Soon tube/]);
  await browser.tick('Ends in 24 h');
  await browser.select('Category', 'Packaging');
  await cards(browser).toHaveText([/Later boxes/]);
});

test('after Duplicate, the first Publish brings the missing deadline into view', async ({ server, open }) => {
  const buyer = await server.buyer();
  const app = await open(buyer, `/tenders/${(await server.publish(buyer)).id}`);
  await app.tap('Duplicate');
  await app.tap('Publish');
  await expect(app.page.getByLabel('Deadline', { exact: true })).toBeInViewport({ ratio: 1 });
});

test('the tender form sends only what was changed in it, also after a restart', async ({ server, open }) => {
  const buyer = await server.buyer();
  const { id } = await server.publish(buyer);
  const app = await open(buyer, `/tenders/${id}/edit`);
  await app.fill({ Quantity: '50' });
  await buyer.patch(`/tenders/${id}`, { title: 'Changed at the desk' });
  await Promise.all([app.page.waitForResponse(`${server.url}/tenders/${id}`), app.page.reload()]);
  await expect(app.field('Quantity')).toHaveValue('50');
  await app.tap('Save changes');
  await app.sees('0 sealed bids');
  expect(await buyer.get(`/tenders/${id}`)).toMatchObject({ title: 'Changed at the desk', quantity: 50 });
});
