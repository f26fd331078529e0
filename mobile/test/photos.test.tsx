import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { pickFiles } from '@/services/device/pickers';
import { asFailure } from '@/utils/failure';

import { fileOnDevice } from './support/fileSystem';
import { nativeError } from './support/nativeError';
import { MB } from '../../server/test/support/files';

const GPS = '\x25\x88\x04\0\x01\0\0\0';
const jpeg = (notes) => Buffer.from(`\xff\xd8\xff\xe1${notes}`, 'latin1');
const png = (colourType, notes = '', size = 0) =>
  Buffer.from(`${'\x89PNG'.padEnd(25)}${String.fromCharCode(colourType)}${notes}`.padEnd(size), 'latin1');

test.each(
  [
    ['documents', 'a JPG with a position', 'site.jpg', jpeg(GPS), 'site.jpg', 'jpeg'],
    ['documents', 'a JPG with a position in XMP', 'site.JPEG', jpeg('exif:GPSLatitude'), 'site.JPEG', 'jpeg'],
    ['documents', 'a PNG with a position', 'plan.png', png(2, GPS), 'plan.png', 'png'],
    ['documents', 'a JPG without one', 'scan.jpg', jpeg('Exif'), 'scan.jpg', 'it is'],
    ['gallery', 'a small PNG with a position', 'plan.png', png(2, GPS), 'plan.png', 'png'],
    ['gallery', 'a small PNG without one', 'plan.png', png(2), 'plan.png', 'it is'],
    ['gallery', 'a large PNG with an alpha channel', null, png(6, '', 2 * MB), 'Photo.png', 'png'],
    ['gallery', 'a large PNG with a transparent colour', 'logo.png', png(3, 'tRNS', 2 * MB), 'logo.png', 'png'],
    ['gallery', 'a large opaque PNG', 'site.png', png(2, '', 2 * MB), 'site.jpg', 'jpeg'],
  ].map(([source, what, given, bytes, name, format]) => ({ source, what, given, bytes, name, format })),
)('from $source, $what goes as $format', async ({ source, given, bytes, name, format }) => {
  const uri = fileOnDevice(bytes);
  const redrawn = { jpeg: fileOnDevice('jpeg'), png: fileOnDevice('png') };
  const saveAsync = async (saving) => ({ uri: redrawn[saving.format] });
  ImageManipulator.manipulate.mockReturnValue({ renderAsync: async () => ({ saveAsync }) });
  getDocumentAsync.mockResolvedValue({ assets: [{ uri, name: given }] });
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri, fileName: given, width: 9, height: 9 }] });

  expect(await pickFiles(source)).toMatchObject([{ name, part: { uri: redrawn[format] ?? uri } }]);
});

test('the gallery opens without a permission, and asks for none', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: fileOnDevice(png(2)), fileName: 'a.png' }] });
  expect(await pickFiles('gallery')).toMatchObject([{ name: 'a.png' }]);
  expect(ImagePicker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
});

test('a camera that is refused its storage counts as refused', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockRejectedValue(nativeError('ERR_USER_REJECTED_PERMISSIONS'));
  expect(await pickFiles('camera')).toBeNull();
});

test("a picture is blamed only when it cannot be decoded, and a fault of the app's is reported", async () => {
  const reported = jest.spyOn(console, 'error').mockImplementation();
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: fileOnDevice('heic'), fileName: 'a.heic' }],
  });
  function failureFrom(error) {
    ImageManipulator.manipulate.mockReturnValue({ renderAsync: () => Promise.reject(error) });
    return pickFiles('gallery').catch(asFailure);
  }
  const fault = new TypeError('undefined is not a function');

  expect((await failureFrom(nativeError('ERR_IMAGE_LOADING_FAILED'))).message).toContain('cannot be read here');
  expect((await failureFrom(fault)).kind).toBe('unexpected');
  expect(reported.mock.calls).toEqual([[fault]]);
  reported.mockRestore();
});
