import { mimeTypeOfName } from '@tender/models';
import { Directory, File, Paths } from 'expo-file-system';

import { authHeaders, download, untilStalled } from '@/services/core/http';
import { nativeCodeOf } from '@/utils/errorKinds';
import { Failure } from '@/utils/failure';

import { downloadFile, downloads } from './downloads';
import { serverAddress } from './serverAddress';
import type { DeviceFiles, LocalFile, RemoteFile } from './types';
import { viewFile } from './viewer';

/** Where Expo's modules leave their copies of printed records and picked files. */
const LIBRARY_FOLDERS = ['Print', 'DocumentPicker', 'ImagePicker', 'ImageManipulator'];

function localFile(uri: string, name: string): LocalFile {
  // React Native's FormData takes this shape for a file. It mangles the name, so that is sent as a field instead.
  // Android refuses a part without a type.
  const part = { uri, name: 'upload', type: mimeTypeOfName(name) ?? 'application/octet-stream' } as unknown as Blob;
  return { name, size: new File(uri).size, part };
}

function straightToDisk({ path, name }: RemoteFile, onBytes?: (received: number) => void): Promise<File> {
  return untilStalled((signal, keepAlive) =>
    File.downloadFileAsync(serverAddress() + path, downloadFile(name), {
      headers: authHeaders(),
      idempotent: true,
      signal,
      onProgress({ bytesWritten }) {
        keepAlive();
        onBytes?.(bytesWritten);
      },
    }),
  ).catch((error: unknown) => {
    // Android passes a lost connection on as it is, which Expo then calls unexpected.
    if (!['ERR_UNABLE_TO_DOWNLOAD', 'ERR_UNEXPECTED'].includes(nativeCodeOf(error) ?? '')) throw error;
    throw new Failure('server', 'The file could not be downloaded. Try again.');
  });
}

/** Expo's own download can only GET. */
async function throughMemory(remote: RemoteFile, onBytes?: (received: number) => void): Promise<File> {
  const bytes = new Uint8Array(await download(remote, onBytes));
  const file = downloadFile(remote.name);
  file.write(bytes);
  return file;
}

export const deviceFiles: DeviceFiles = {
  describe: (uri, name) => Promise.resolve(localFile(uri, name)),

  fromText(text, name) {
    const file = downloadFile(name);
    file.write(text);
    return localFile(file.uri, name);
  },

  read: (uri) => new File(uri).bytes(),

  async open(remote, onBytes) {
    const file = await (remote.body ? throughMemory : straightToDisk)(remote, onBytes);
    await viewFile(file, remote);
  },

  clearDownloads() {
    for (const folder of [downloads(), ...LIBRARY_FOLDERS.map((name) => new Directory(Paths.cache, name))]) {
      if (folder.exists) folder.delete();
    }
  },
};
