import { crc32 } from 'node:zlib';

import { expect, test } from './support/fixtures';
import { MB } from '../server/test/support/files';

/** Exif that asks for a quarter turn, and points to a GPS block. */
const EXIF = Buffer.from(
  ['4d4d002a00000008', '0002', '011200030000000100060000', '882500040000000100000026', '00000000', '000000000000'].join(
    '',
  ),
  'hex',
);
const GPS_POINTER = Buffer.from('8825000400000001', 'hex');

function jpegWithExif(jpeg) {
  const head = Buffer.from('\xff\xe1\0\0Exif\0\0', 'latin1');
  head.writeUInt16BE(EXIF.length + 8, 2);
  return Buffer.concat([jpeg.subarray(0, 2), head, EXIF, jpeg.subarray(2)]);
}

function pngWithChunk(png, type, data) {
  const chunk = Buffer.concat([Buffer.alloc(4), Buffer.from(type), data, Buffer.alloc(4)]);
  chunk.writeUInt32BE(data.length);
  chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);
  const afterHeader = 33;
  return Buffer.concat([png.subarray(0, afterHeader), chunk, png.subarray(afterHeader)]);
}

test('a picture loses its position by every route, and stays upright and transparent', async ({ server, open }) => {
  const buyer = await server.buyer();
  const app = await open(buyer, '/tenders/new');
  const blank = async (type) => {
    const canvasUrl = (as) => Object.assign(document.createElement('canvas'), { width: 40, height: 20 }).toDataURL(as);
    return Buffer.from((await app.page.evaluate(canvasUrl, type)).split(',')[1], 'base64');
  };
  const [jpeg, png] = [await blank('image/jpeg'), await blank('image/png')];
  const [placedJpeg, placedPng] = [jpegWithExif(jpeg), pngWithChunk(png, 'eXIf', EXIF)];

  await app.attach({ 'document.jpg': placedJpeg, 'document.png': placedPng, 'plain.jpg': jpeg });
  await app.sees('plain.jpg');
  const largePng = pngWithChunk(png, 'paDd', Buffer.alloc(2 * MB));
  await app.attach({ 'small.png': placedPng, 'large.png': largePng }, 'Attach from the gallery');
  await app.sees('large.png');
  await app.tap('Save draft');
  await app.sees('Only you can see this draft');

  const stored = async (name) => {
    const { bytes } = await app.download(new RegExp(`^${name}`));
    const looks = await app.page.evaluate(
      async (content) => {
        const picture = await createImageBitmap(new Blob([Uint8Array.from(content)]));
        const pen = new OffscreenCanvas(1, 1).getContext('2d');
        pen.drawImage(picture, 0, 0);
        return { isTall: picture.height > picture.width, isClear: pen.getImageData(0, 0, 1, 1).data[3] === 0 };
      },
      [...bytes],
    );
    return { ...looks, hasPosition: bytes.includes(GPS_POINTER) };
  };
  expect(await stored('document.jpg')).toEqual({ isTall: true, isClear: false, hasPosition: false });
  for (const name of ['document.png', 'small.png'])
    expect(await stored(name)).toEqual({ isTall: true, isClear: true, hasPosition: false });
  expect(await stored('large.png')).toMatchObject({ isClear: true });
  expect((await app.download(/^plain\.jpg/)).bytes).toEqual(jpeg);
});

test('a description’s web address opens, and a price is read with its currency', async ({ server, open }) => {
  const address = `${server.url}/health`;
  const description = `The drawings are at ${address}.\vAsk if they do not open.`;
  const tender = await server.publish(await server.buyer(), { description });
  const app = await open(await server.supplier(), `/tenders/${tender.id}`);
  const [tab] = await Promise.all([
    app.page.context().waitForEvent('page'),
    app.page.getByRole('link', { name: address }).click(),
  ]);
  await expect(tab).toHaveURL(address);

  await app.tap('Bid');
  await app.fillBid('$ 2750', '10');
  await app.tap('Send bid');
  await app.sees('This tender is in EUR, not $');
  await app.fillBid('2.750,40 €', '10');
  await app.tap('Send bid');
  await app.sees('Your bid was received', '2,750.40');
});

test('a title that runs right to left keeps its word order in a notification', async ({ server, open }) => {
  const [buyer, supplier] = [await server.buyer(), await server.supplier()];
  const words = ['توريد', 'أنابيب', 'PVC', 'مقاس', '110'];
  const tender = await server.publish(buyer, { title: words.join(' ') });
  await buyer.post(`/tenders/${tender.id}/invitations`, { supplierIds: [supplier.id] });
  const app = await open(supplier, '/notifications', { viewport: { width: 1280, height: 800 } });

  const leftToRight = await app.text('invites you to bid on').evaluate(({ firstChild: text }, all) => {
    const leftOf = (word) => {
      const range = new Range();
      range.setStart(text, text.data.indexOf(word));
      range.setEnd(text, range.startOffset + word.length);
      return range.getBoundingClientRect().left;
    };
    return all.toSorted((one, other) => leftOf(one) - leftOf(other));
  }, words);
  expect(leftToRight).toEqual(words.toReversed());
});
