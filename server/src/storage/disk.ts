import { copyFile, mkdir, open, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';

import type { FileStore } from './fileStore';

export const filesDir = (dataDir: string): string => join(dataDir, 'files');

/** Flushes a file's bytes, or a folder's entries, to the disk. */
export async function syncPath(path: string): Promise<void> {
  const handle = await open(path, 'r');
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

export async function openDiskStore(dataDir: string): Promise<FileStore> {
  const dir = filesDir(dataDir);
  await mkdir(dir, { recursive: true, mode: 0o700 });
  const pathOf = (key: string): string => join(dir, key);

  return {
    async put(key, localPath) {
      await syncPath(localPath);
      await rename(localPath, pathOf(key));
      await syncPath(dir);
    },
    async copy(fromKey, toKey) {
      await copyFile(pathOf(fromKey), pathOf(toKey));
      await syncPath(pathOf(toKey));
      await syncPath(dir);
    },
    read: async (key) => (await open(pathOf(key))).createReadStream(),
    remove: (key) => rm(pathOf(key), { force: true }),
  };
}
