import { fileTypes } from '@tender/models';
import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { Failure } from '@/utils/failure';

import { deviceFiles } from './files';
import type { LocalFile } from './types';

export type FileSource = 'documents' | 'gallery' | 'camera';

const QUALITY = 0.7;
const LONGEST_SIDE = 2560;
/** A PNG this small is a drawing or a screenshot, which JPEG would blur. */
const SMALL_PNG_BYTES = 1024 * 1024;

async function pickDocuments(): Promise<LocalFile[]> {
  const { assets } = await getDocumentAsync({
    type: [...new Set(Object.values(fileTypes))],
    multiple: true,
    copyToCacheDirectory: true,
  });
  return Promise.all((assets ?? []).map(({ uri, name }) => deviceFiles.describe(uri, name)));
}

/** The picker's `quality` does nothing for PNG or on the web, and it may hand over HEIC or WebP, so photos are re-encoded. */
async function compress({ uri, fileName, width, height }: ImagePicker.ImagePickerAsset): Promise<LocalFile> {
  const stem = fileName?.replace(/\.\w+$/, '') ?? 'Photo';
  if (/\.png$/i.test(fileName ?? '')) {
    const drawing = await deviceFiles.describe(uri, `${stem}.png`);
    if (drawing.size <= SMALL_PNG_BYTES) return drawing;
  }
  try {
    const edit = ImageManipulator.manipulate(uri);
    if (Math.max(width, height) > LONGEST_SIDE)
      edit.resize(width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
    const jpeg = await (await edit.renderAsync()).saveAsync({ format: SaveFormat.JPEG, compress: QUALITY });
    return await deviceFiles.describe(jpeg.uri, `${stem}.jpg`);
  } catch {
    throw new Failure(
      'refused',
      `${fileName ?? 'The photo'} cannot be read here. Save it as JPG or PNG and try again.`,
    );
  }
}

/** Lets the user choose files. Null means that permission was refused. */
export async function pickFiles(source: FileSource): Promise<LocalFile[] | null> {
  if (source === 'documents') return pickDocuments();
  const isCamera = source === 'camera';
  const { granted } = await (isCamera
    ? ImagePicker.requestCameraPermissionsAsync()
    : ImagePicker.requestMediaLibraryPermissionsAsync());
  if (!granted) return null;

  const { assets } = await (isCamera ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync)({
    mediaTypes: ['images'],
    quality: QUALITY,
    allowsMultipleSelection: !isCamera,
    preferredAssetRepresentationMode: ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  // One at a time: each decoded photo takes tens of megabytes.
  const photos: LocalFile[] = [];
  for (const asset of assets ?? []) photos.push(await compress(asset));
  return photos;
}
