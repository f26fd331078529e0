import { mkdir, writeFile } from 'node:fs/promises';

import { expect, test } from './support/fixtures';
import { MB, pdf } from '../server/test/support/files';

test.use({ viewport: { width: 1440, height: 900 } });

/** Drags real files in from outside the browser. One without content is a folder. */
async function drop(app, target, contents) {
  const files = [];
  for (const [name, content] of Object.entries<Buffer>(contents)) {
    const path = test.info().outputPath(name);
    await (content ? writeFile(path, content) : mkdir(path));
    files.push(path);
  }
  await target.scrollIntoViewIfNeeded();
  const { x, y } = await target.boundingBox();
  const browser = await app.page.context().newCDPSession(app.page);
  const data = { items: [], files, dragOperationsMask: 1 };
  for (const type of ['dragEnter', 'dragOver', 'drop'])
    await browser.send('Input.dispatchDragEvent', { type, x: x + 5, y: y + 5, data });
}

const namesOf = ({ attachments }) => attachments.map(({ fileName }) => fileName);

test('files dropped on a tender are checked as picked ones are', async ({ server, open }) => {
  const buyer = await server.buyer();
  const app = await open(buyer, '/tenders/new');
  await app.fillTender('Steel tube');
  await drop(app, app.text('Drop files here'), {
    'drawing.pdf': pdf('drawing'),
    'catalogue.pdf': pdf('', 25 * MB),
    'notes.txt': Buffer.from('Notes'),
    Photos: null,
  });
  await app.sees('1 file to add', 'catalogue.pdf: This file is too large', 'notes.txt: ', 'Photos: ');
  await app.tap('Publish');
  await app.sees('0 sealed bids');
  const [{ id }] = await buyer.all('/tenders');
  expect(namesOf(await buyer.get(`/tenders/${id}`))).toEqual(['drawing.pdf']);
});

test('a bid takes a dropped file, and one dropped beside the target does nothing', async ({ server, open }) => {
  const [tender, supplier] = [await server.publish(await server.buyer()), await server.supplier()];
  const app = await open(supplier, `/tenders/${tender.id}/bid`);
  await app.fillBid('1500', '10');

  // A browser without a window opens no dropped file anyway, so this reads whether the page forbids it.
  const forbidden = await app.page.evaluateHandle(() => {
    const seen = [];
    addEventListener('dragover', (event) =>
      seen.push(event.defaultPrevented && event.dataTransfer.dropEffect === 'none'),
    );
    return seen;
  });
  await drop(app, app.text('Who sees what'), { 'stray.pdf': pdf('stray') });
  expect(new Set(await forbidden.jsonValue())).toEqual(new Set([true]));

  await drop(app, app.text('Drop files here'), { 'offer.pdf': pdf('offer') });
  await app.sees('1 file to add');
  await app.tap('Send bid');
  await app.sees('Your bid was received');
  expect(namesOf((await supplier.get(`/tenders/${tender.id}`)).myBid)).toEqual(['offer.pdf']);
});
