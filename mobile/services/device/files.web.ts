import { MINUTE } from '@tender/models';

import { download } from '@/services/core/http';

import type { DeviceFiles } from './types';

export const deviceFiles: DeviceFiles = {
  async describe(uri, name) {
    const part = await (await fetch(uri)).blob();
    return { name, size: part.size, part };
  },

  fromText(text, name) {
    const part = new Blob([text]);
    return { name, size: part.size, part };
  },

  read: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),

  async open(file, onBytes) {
    const href = URL.createObjectURL(new Blob([await download(file, onBytes)], { type: file.mimeType }));
    Object.assign(document.createElement('a'), { href, download: file.name }).click();
    setTimeout(() => URL.revokeObjectURL(href), MINUTE);
  },

  // What the browser has saved is the user's own.
  clearDownloads: () => undefined,
};
