import type { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { nativeCodeOf } from '@/utils/errorKinds';

import type { RemoteFile } from './types';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

/** On iOS the share sheet previews a file. Android's does not, so it serves only where no app can view the file. */
export async function viewFile(file: File, { name, mimeType }: RemoteFile): Promise<void> {
  const share = (): Promise<void> => shareAsync(file.uri, { mimeType, dialogTitle: name });
  if (Platform.OS !== 'android') return share();
  await startActivityAsync('android.intent.action.VIEW', {
    data: file.contentUri,
    type: mimeType,
    flags: FLAG_GRANT_READ_URI_PERMISSION,
  }).catch((error: unknown) => {
    // Android's ActivityNotFoundException has no code of its own in Expo.
    if (nativeCodeOf(error) !== 'ERR_UNEXPECTED') throw error;
    return share();
  });
}
