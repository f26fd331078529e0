import { existsSync } from 'node:fs';

import { waitFor } from '@testing-library/react-native';
import { isRunningInExpoGo } from 'expo';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { printToFileAsync } from 'expo-print';
import { Linking, Platform } from 'react-native';

import { pickFiles } from '@/services/device/pickers';

import { fileOnDevice, pathOf } from './support/fileSystem';
import { otherApps } from './support/otherApps';
import { coldStart, fill, openAs, sees, serverForEachTest, tap } from './support/phone';
import { MB, pdf } from '../../server/test/support/files';

const current = serverForEachTest();
const NAME = '报价 Müller #2 (50%).pdf';
const JPEG = Buffer.from([0xff, 0xd8, 0xff, 0xe0, ...Array(64).fill(0)]);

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

test('a picked document outlasts a restart', async () => {
  const send = await openBidForm();
  otherApps.documents = { 'offer.pdf': pdf('offer') };
  await tap('Attach a document');
  await sees('1 file to add');
  await coldStart(await Linking.getInitialURL());
  await sees('still holds');
  expect(await send()).toMatchObject([{ fileName: 'offer.pdf', sizeBytes: pdf('offer').length }]);
});

test('a document goes up under its own name, opens twice, and is gone after sign-out', async () => {
  const send = await openBidForm();
  otherApps.documents = { [NAME]: pdf('offer'), 'big.pdf': pdf('', 25 * MB) };
  await tap('Attach a document');
  await sees('big.pdf: This file is too large');
  expect(await send()).toMatchObject([{ fileName: NAME }]);

  for (const times of [1, 2]) {
    await tap(/^报价/);
    await waitFor(() => expect(otherApps.received).toHaveLength(times));
  }
  const opened = otherApps.received.at(-1);
  expect(opened).toMatchObject({
    by: Platform.select({ android: 'viewer', ios: 'share sheet' }),
    text: pdf('offer').toString(),
    mimeType: 'application/pdf',
  });
  await openAs(null);
  expect(existsSync(pathOf(opened.uri))).toBe(false);
});

test("the holder of an invite link opens the tender's file without an account, by the share sheet if no app views it", async () => {
  const buyer = await current.server.buyer();
  const tender = await current.server.publish(buyer, { visibility: 'closed' });
  await buyer.upload('tender', tender.id, NAME, pdf('drawing'));
  const { token } = await buyer.post(`/tenders/${tender.id}/invite-links`, { label: 'The mill' });
  otherApps.hasViewer = false;
  await openAs(null, `/join#${token}`);
  await tap(/^报价/);
  await waitFor(() =>
    expect(otherApps.received).toMatchObject([{ by: 'share sheet', text: pdf('drawing').toString() }]),
  );
});

describe("within Expo Go's sandbox", () => {
  beforeEach(() => void isRunningInExpoGo.mockReturnValue(true));

  test('the record is printed, with margins that an iPhone takes too', async () => {
    const buyer = await current.server.buyer();
    const { tender } = await current.server.opened(buyer, [{ orgName: 'Müller' }]);
    await openAs(buyer, `/tenders/${tender.id}/compare`);
    await tap('Print record');
    await waitFor(() =>
      expect(otherApps.received).toMatchObject([
        { mimeType: 'application/pdf', text: expect.stringContaining('Müller') },
      ]),
    );
    expect(printToFileAsync.mock.lastCall[0].margins).toEqual({ top: 40, right: 40, bottom: 40, left: 40 });
  });

  test('a picture is picked as a document', async () => {
    otherApps.documents = { 'scan.jpg': JPEG };
    expect(await pickFiles('documents')).toMatchObject([{ name: 'scan.jpg', size: JPEG.length }]);
  });
});

test('a HEIC photo is shrunk and sent as a JPG', async () => {
  const send = await openBidForm();
  const edit = {
    resize: jest.fn(),
    renderAsync: async () => ({ saveAsync: async () => ({ uri: fileOnDevice(JPEG) }) }),
  };
  ImageManipulator.manipulate.mockReturnValue(edit);
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: fileOnDevice('ftypheic'), fileName: 'IMG_1.HEIC', width: 3000, height: 4000, fileSize: 30 * MB }],
  });
  await tap('Attach from the gallery');
  await sees('IMG_1.jpg');
  expect(edit.resize).toHaveBeenCalledWith({ height: 2560 });
  expect(await send()).toMatchObject([{ fileName: 'IMG_1.jpg', mimeType: 'image/jpeg', sizeBytes: JPEG.length }]);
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
