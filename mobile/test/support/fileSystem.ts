// expo-file-system's File API over a real folder, with the refusals that its native side makes.
import fs from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { isRunningInExpoGo } from 'expo';
import { Platform } from 'react-native';

import { nativeError } from './nativeError';
import { scratchDir } from '../../../server/test/support/files';

/** The whole phone's. The app may use only its own cache, and what it is given a content:// address for. */
export const disk = scratchDir();

export const pathOf = (uri) => fileURLToPath(uri.replace(/^content:/, 'file:'));
export const contentUriOf = (uri) => uri.replace(/^file:/, 'content:');
export const textAt = (uri) => fs.readFileSync(pathOf(uri), 'utf8');

function folder(name) {
  fs.mkdirSync(join(disk, name), { recursive: true });
  return pathToFileURL(join(disk, name)).href;
}

export function fileOnDevice(bytes, folderName = 'cache') {
  const uri = `${folder(folderName)}/${crypto.randomUUID()}`;
  fs.writeFileSync(pathOf(uri), bytes);
  return uri;
}

/** Where expo-print and expo-document-picker write. On Android that is the installed app's cache, which may be Expo Go's. */
export const hostCache = () => (Platform.OS === 'android' && isRunningInExpoGo() ? 'expo-go' : 'cache');

export function allowedPath(uri) {
  if (!uri.startsWith('content:') && !uri.startsWith(Paths.cache.uri)) throw new Error(`Missing permission for ${uri}`);
  return pathOf(uri);
}

class Entry {
  uri;

  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
  }

  get exists() {
    return fs.existsSync(pathOf(this.uri));
  }

  delete = () => fs.rmSync(allowedPath(this.uri), { recursive: true });
}

export class Directory extends Entry {
  create = ({ idempotent }) => fs.mkdirSync(allowedPath(this.uri), { recursive: idempotent });
}

export class File extends Entry {
  get size() {
    return fs.statSync(pathOf(this.uri)).size;
  }

  get contentUri() {
    allowedPath(this.uri);
    return Platform.OS === 'android' ? contentUriOf(this.uri) : undefined;
  }

  write = (content, options) => fs.writeFileSync(allowedPath(this.uri), content, options?.encoding);
  bytes = async () => new Uint8Array(fs.readFileSync(allowedPath(this.uri)));

  static async downloadFileAsync(url, file, { headers, idempotent, signal }) {
    if (/[#%]/.test(file.uri) || (file.exists && !idempotent)) throw new Error('Unable to download');
    const response = await fetch(url, { headers, signal });
    if (!response.ok) throw nativeError('ERR_UNABLE_TO_DOWNLOAD', `Response has status ${response.status}`);
    file.write(Buffer.from(await response.arrayBuffer()));
    return file;
  }
}

export const Paths = { cache: new Directory(folder('cache')) };
