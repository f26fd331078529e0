import { isNamed } from '@/utils/errorKinds';
import { reportUnless } from '@/utils/report';

import type { RecordStorage } from './types';

const watchers = new Set<Parameters<RecordStorage['watch']>[0]>();
/** Each record as this tab last read or wrote it. */
const known = new Map<string, string | undefined>();

const storedKeys = (): string[] => Object.keys(localStorage);

function catchUp(key: string): void {
  const text = localStorage.getItem(key) ?? undefined;
  if (text === known.get(key)) return;
  known.set(key, text);
  for (const tell of watchers) tell(key, text);
}

function catchUpAll(): void {
  for (const key of new Set([...known.keys(), ...storedKeys()])) catchUp(key);
}

function write(key: string, text: string | undefined): boolean {
  try {
    if (text === undefined) localStorage.removeItem(key);
    else localStorage.setItem(key, text);
  } catch (error) {
    reportUnless(isNamed('QuotaExceededError'))(error);
    return false;
  }
  known.set(key, text);
  return true;
}

/** localStorage writes at once, so a reload straight after a key loses nothing, and a failed write leaves the old text. */
export const recordStorage: RecordStorage = {
  read(prefix) {
    const keys = storedKeys().filter((key) => key.startsWith(prefix));
    const records = keys.map((key): [string, string] => [key, localStorage.getItem(key) ?? '']);
    for (const [key, text] of records) known.set(key, text);
    return Promise.resolve(records);
  },

  write: (key, text) => Promise.resolve(write(key, text)),

  removeWhere(isUnwanted) {
    for (const key of storedKeys()) if (isUnwanted(key)) localStorage.removeItem(key);
    for (const key of known.keys()) if (isUnwanted(key)) known.delete(key);
    return Promise.resolve();
  },

  watch(listener) {
    const stopped = new AbortController();
    const { signal } = stopped;
    watchers.add(listener);
    window.addEventListener('storage', ({ key }) => (key === null ? catchUpAll() : catchUp(key)), { signal });
    // A page in the back-forward cache hears no events.
    window.addEventListener('pageshow', catchUpAll, { signal });
    return () => {
      watchers.delete(listener);
      if (watchers.size === 0) known.clear();
      stopped.abort();
    };
  },

  catchUp,
};
