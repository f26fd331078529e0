import { fileTypes } from '@tender/models';
import { isRunningInExpoGo } from 'expo';
import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import { nativeCodeOf } from '@/utils/errorKinds';
import { Failure } from '@/utils/failure';
import type { DroppedFile } from '@/utils/fileState';

import { deviceFiles } from './files';
import { PHOTO_QUALITY, prepareDocument, preparePhoto } from './photos';
import type { LocalFile } from './types';

export type FileSource = 'documents' | 'gallery' | 'camera';

/** In Expo Go on Android, the picker's copy lies outside what the app may read, so the original is used. */
const canReadCopy = (): boolean => !(Platform.OS === 'android' && isRunningInExpoGo());

/** One at a time, as each decoded picture takes tens of megabytes. */
async function prepareEach<Asset>(
  assets: Asset[] | null,
  prepare: (asset: Asset) => Promise<LocalFile>,
): Promise<LocalFile[]> {
  const files: LocalFile[] = [];
  for (const asset of assets ?? []) files.push(await prepare(asset));
  return files;
}

/** Dropped files take the same way as picked ones. */
export function prepareDocuments(files: DroppedFile[] | null): Promise<LocalFile[]> {
  return prepareEach(files, ({ uri, name }) => prepareDocument(uri, name));
}

async function pickDocuments(): Promise<LocalFile[]> {
  const { assets } = await getDocumentAsync({
    type: [...new Set(Object.values(fileTypes))],
    multiple: true,
    copyToCacheDirectory: canReadCopy(),
  });
  return prepareDocuments(assets);
}

/** Any file may be picked: devices disagree about the type of a CSV file, and the server goes by its content. */
export async function pickSheet(): Promise<LocalFile | undefined> {
  const [asset] = (await getDocumentAsync({ copyToCacheDirectory: canReadCopy() })).assets ?? [];
  return asset && deviceFiles.describe(asset.uri, asset.name);
}

const PHOTO_OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: ['images'],
  quality: PHOTO_QUALITY,
  preferredAssetRepresentationMode: ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

/** The system's picker hands over only what is chosen in it, so it needs no permission. */
async function pickPhotos(): Promise<LocalFile[]> {
  const { assets } = await ImagePicker.launchImageLibraryAsync({ ...PHOTO_OPTIONS, allowsMultipleSelection: true });
  return prepareEach(assets, preparePhoto);
}

async function takePhoto(): Promise<LocalFile[] | null> {
  if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) return null;
  try {
    return await prepareEach((await ImagePicker.launchCameraAsync(PHOTO_OPTIONS)).assets, preparePhoto);
  } catch (error) {
    const code = nativeCodeOf(error);
    // Before Android 10, the camera also asks for the storage.
    if (code === 'ERR_USER_REJECTED_PERMISSIONS') return null;
    if (code === 'ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT')
      throw new Failure('refused', 'This device has no camera that the app can use.');
    throw error;
  }
}

const pickers = { documents: pickDocuments, gallery: pickPhotos, camera: takePhoto };

/** Lets the user choose files. Null means that permission was refused. */
export const pickFiles = (source: FileSource): Promise<LocalFile[] | null> => pickers[source]();
