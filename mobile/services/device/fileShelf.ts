import { File } from 'expo-file-system';

import { deviceFiles } from './files';
import type { FileShelf } from './types';

/**
 * A picked file lies in the app's cache, where it stays until the system needs the room or the session ends. A content://
 * address is lent only until the app is closed.
 */
export const fileShelf: FileShelf = {
  put({ part }) {
    const { uri } = part as unknown as { uri: string };
    return Promise.resolve(uri.startsWith('file:') ? uri : undefined);
  },
  get: (uri, name) => (new File(uri).exists ? deviceFiles.describe(uri, name) : Promise.resolve(undefined)),
  removeWhere: () => Promise.resolve(),
};
