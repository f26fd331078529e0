import { fileTypes } from '@tender/models';
import { isRunningInExpoGo } from 'expo';
import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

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
    quality: PHOTO_QUALITY,
    allowsMultipleSelection: !isCamera,
    preferredAssetRepresentationMode: ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  return prepareEach(assets, preparePhoto);
}
