import { existsSync, readFileSync } from 'node:fs';

import { waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';

import { fileOnDevice, fill, openAs, sees, serverForEachTest, tap } from './support/phone';
import { MB, pdf } from '../../server/test/support/files';

const current = serverForEachTest();
const NAME = '报价 Müller #2 (50%).pdf';

async function openBidForm() {
  const { server } = current;
  const [supplier, tender] = [await server.supplier(), await server.publish(await server.buyer())];
  await openAs(supplier, `/tenders/${tender.id}/bid`);
  await fill({ 'Price in EUR': '1500', 'Delivery days': '10' });
  return async () => {
    await tap('Send bid');
    await sees('Your bid was received');
    return (await supplier.get(`/tenders/${tender.id}`)).myBid.attachments;
  };
}

test('a document goes up under its own name, opens twice, and is gone after sign-out', async () => {
  const send = await openBidForm();
  // The picker's own figure for the size is not believed.
  const assets = [
    { uri: fileOnDevice(pdf('offer')), name: NAME },
    { uri: fileOnDevice(pdf('', 25 * MB)), name: 'big.pdf', size: 1 },
  ];
  getDocumentAsync.mockResolvedValue({ assets });
  await tap('Attach a document');
  await sees('big.pdf: This file is too large');
  expect(await send()).toMatchObject([{ fileName: NAME }]);

  for (const times of [1, 2]) {
    await tap(/^报价/);
    await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(times));
  }
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  expect([readFileSync(uri, 'utf8'), mimeType]).toEqual([pdf('offer').toString(), 'application/pdf']);
  await openAs(null);
  expect(existsSync(uri)).toBe(false);
});

test("the holder of an invite link opens the tender's file without an account", async () => {
  const buyer = await current.server.buyer();
  const tender = await current.server.publish(buyer, { visibility: 'closed' });
  await buyer.upload('tender', tender.id, NAME, pdf('drawing'));
  const { token } = await buyer.post(`/tenders/${tender.id}/invite-links`, { label: 'The mill' });
  shareAsync.mockClear();
  await openAs(null, `/join#${token}`);
  await tap(/^报价/);
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
  expect(readFileSync(shareAsync.mock.lastCall[0], 'utf8')).toBe(pdf('drawing').toString());
});

test('a HEIC photo is shrunk and sent as a JPG', async () => {
  const send = await openBidForm();
  const jpeg = Buffer.from([0xff, 0xd8, 0xff, 0xe0, ...Array(64).fill(0)]);
  const edit = {
    resize: jest.fn(),
    renderAsync: async () => ({ saveAsync: async () => ({ uri: fileOnDevice(jpeg) }) }),
  };
  ImageManipulator.manipulate.mockReturnValue(edit);
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: fileOnDevice('ftypheic'), fileName: 'IMG_1.HEIC', width: 3000, height: 4000, fileSize: 30 * MB }],
  });
  await tap('Attach from the gallery');
  await sees('IMG_1.jpg');
  expect(edit.resize).toHaveBeenCalledWith({ height: 2560 });
  expect(await send()).toMatchObject([{ fileName: 'IMG_1.jpg', mimeType: 'image/jpeg', sizeBytes: jpeg.length }]);
});

test('a refused camera explains the need and offers Settings', async () => {
  await openBidForm();
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await tap('Attach from the camera');
  await sees('needs your permission to use the camera');
  await tap('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});
