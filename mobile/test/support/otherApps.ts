// The modules that take files from other apps and hand files to them, with the refusals that their native sides make.
import { Platform } from 'react-native';

import { allowedPath, contentUriOf, fileOnDevice, hostCache, textAt } from './fileSystem';
import { nativeError } from './nativeError';

const READ_GRANTED = 1;

export const otherApps = {};

export function resetOtherApps() {
  Object.assign(otherApps, {
    hasViewer: true,
    /** What the user chooses in the document picker: bytes by name. */
    documents: {},
    received: [],
  });
}

function receive(by, uri, mimeType) {
  otherApps.received.push({ by, uri, mimeType, name: uri.split('/').at(-1), text: textAt(uri) });
}

export const sharing = {
  async shareAsync(uri, { mimeType }) {
    if (!uri.startsWith('file:')) throw new Error('Only local file URLs are supported');
    allowedPath(uri);
    receive('share sheet', uri, mimeType);
  },
};

export const intentLauncher = {
  async startActivityAsync(action, { data, type, flags }) {
    if (Platform.OS !== 'android') throw new Error('IntentLauncher.startActivityAsync is not available');
    if (action !== 'android.intent.action.VIEW' || !otherApps.hasViewer)
      throw nativeError('ERR_UNEXPECTED', 'No Activity found');
    if (!data.startsWith('content:')) throw new Error(`${data} exposed beyond app`);
    // Without the grant the viewer starts, but cannot read.
    if (flags & READ_GRANTED) receive('viewer', data, type);
    return { resultCode: 0 };
  },
};

export const print = {
  /** The page itself stands for its PDF. */
  printToFileAsync: jest.fn(async ({ html, base64 }) => ({
    uri: fileOnDevice(html, `${hostCache()}/Print`),
    base64: base64 ? Buffer.from(html).toString('base64') : null,
  })),
};

export const documentPicker = {
  getDocumentAsync: jest.fn(async ({ copyToCacheDirectory }) => ({
    assets: Object.entries(otherApps.documents).map(([name, bytes]) => {
      const uri = fileOnDevice(bytes, copyToCacheDirectory ? `${hostCache()}/DocumentPicker` : 'documents');
      // A provider may report any size.
      return { name, size: 1, uri: Platform.OS === 'android' && !copyToCacheDirectory ? contentUriOf(uri) : uri };
    }),
  })),
};
