import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { pickFiles } from '@/services/device/pickers';

import { fileOnDevice } from './support/fileSystem';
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
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri, fileName: given, width: 9, height: 9 }] });

  expect(await pickFiles(source)).toMatchObject([{ name, part: { uri: redrawn[format] ?? uri } }]);
});
