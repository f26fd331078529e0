import { randomUUID } from 'expo-crypto';
import { createStore, delMany, get, keys, set } from 'idb-keyval';

import type { FileShelf } from './types';

const shelf = createStore('picked-files', 'contents');

/** A browser may refuse IndexedDB, as when it is full or in a private window. */
function unlessRefused(error: unknown): undefined {
  // WebKit refuses a file before its transaction has an error to give.
  if (error instanceof DOMException || error === null) return undefined;
  throw error;
}

export const fileShelf: FileShelf = {
  async put({ part }) {
    const address = randomUUID();
    return set(address, part, shelf).then(() => address, unlessRefused);
  },

  async get(address, name) {
    const part = await get<Blob>(address, shelf).catch(unlessRefused);
    return part && { name, size: part.size, part };
  },

  removeWhere: (isUnwanted) =>
    keys<string>(shelf)
      .then((addresses) => delMany(addresses.filter(isUnwanted), shelf))
      .catch(unlessRefused),
};
