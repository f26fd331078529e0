import { MAX_FILE_BYTES, mimeTypeOfName, quoted } from '@tender/models';
import { ImageManipulator, SaveFormat, type SaveOptions } from 'expo-image-manipulator';
import type { ImagePickerAsset } from 'expo-image-picker';

import { nativeCodeOf } from '@/utils/errorKinds';
import { Failure } from '@/utils/failure';
import { isPng, mayBeTransparent, mayHoldPosition } from '@/utils/pictureBytes';

import { deviceFiles } from './files';
import type { LocalFile } from './types';

export const PHOTO_QUALITY = 0.7;
/** A picture that is attached as a document may be a scan, whose small print matters. */
const DOCUMENT_QUALITY = 0.92;
const LONGEST_SIDE = 2560;
/** A PNG this small is a drawing or a screenshot, which JPEG would blur. */
const SMALL_PNG_BYTES = 1024 * 1024;
const EXTENSION = /\.\w+$/;

type Size = { width: number } | { height: number };

/** How iOS and Android say that a picture cannot be decoded. */
const UNREADABLE = ['ERR_IMAGE_LOADING_FAILED', 'ERR_IMAGE_NOT_FOUND', 'ERR_CORRUPTED_IMAGE_DATA'];

/** On the web, the library rejects with its empty canvas instead. */
const isUnreadable = (error: unknown): boolean =>
  UNREADABLE.includes(nativeCodeOf(error) ?? '') ||
  (typeof HTMLCanvasElement !== 'undefined' && error instanceof HTMLCanvasElement);

/** Only the pixels are saved, turned upright, so the position and all other notes in the file are left behind. */
async function redraw(uri: string, name: string, saving: SaveOptions, size?: Size): Promise<LocalFile> {
  try {
    const edit = ImageManipulator.manipulate(uri);
    if (size) edit.resize(size);
    return await deviceFiles.describe((await (await edit.renderAsync()).saveAsync(saving)).uri, name);
  } catch (error) {
    if (!isUnreadable(error)) throw error;
    throw new Failure(
      'refused',
      `${quoted(name.replace(EXTENSION, ''))} cannot be read here. Save it as JPG or PNG and try again.`,
    );
  }
}

/** A document goes as it is, unless it is a picture that may tell where it was taken. */
export async function prepareDocument(uri: string, name: string): Promise<LocalFile> {
  const file = await deviceFiles.describe(uri, name);
  if (!mimeTypeOfName(name)?.startsWith('image/') || file.size > MAX_FILE_BYTES) return file;
  const bytes = await deviceFiles.read(uri);
  if (!mayHoldPosition(bytes)) return file;
  return redraw(
    uri,
    name,
    isPng(bytes) ? { format: SaveFormat.PNG } : { format: SaveFormat.JPEG, compress: DOCUMENT_QUALITY },
  );
}

/** The picker's `quality` does nothing for PNG or on the web, and it may hand over HEIC or WebP, so photos are redrawn. */
export async function preparePhoto({ uri, fileName, width, height }: ImagePickerAsset): Promise<LocalFile> {
  const stem = fileName?.replace(EXTENSION, '') ?? 'Photo';
  const bytes = await deviceFiles.read(uri);
  if (isPng(bytes) && bytes.length <= SMALL_PNG_BYTES) return prepareDocument(uri, `${stem}.png`);

  const shrunk = width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE };
  const size = Math.max(width, height) > LONGEST_SIDE ? shrunk : undefined;
  // JPEG would paint what is transparent black.
  return isPng(bytes) && mayBeTransparent(bytes)
    ? redraw(uri, `${stem}.png`, { format: SaveFormat.PNG }, size)
    : redraw(uri, `${stem}.jpg`, { format: SaveFormat.JPEG, compress: PHOTO_QUALITY }, size);
}
