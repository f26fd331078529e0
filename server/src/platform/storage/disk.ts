import { chmod, copyFile, mkdir, open, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';

import type { FileStore } from './fileStore';

export const filesDir = (dataDir: string): string => join(dataDir, 'files');

async function sync(path: string, flags: 'r' | 'r+'): Promise<void> {
  const handle = await open(path, flags);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/** Flushes a file's bytes to the disk. Windows does so only through a handle that may write. */
export const syncFile = (path: string): Promise<void> => sync(path, 'r+');

/** Flushes a folder's entries to the disk. Windows refuses to; there, the file system's journal keeps them. */
export async function syncFolder(path: string): Promise<void> {
  if (process.platform !== 'win32') await sync(path, 'r');
}

export async function copySynced(from: string, to: string): Promise<void> {
  await copyFile(from, to);
  // The original may be read-only, as in an archived backup.
  await chmod(to, 0o600);
  await syncFile(to);
}

export async function openDiskStore(dataDir: string): Promise<FileStore> {
  const dir = filesDir(dataDir);
  await mkdir(dir, { recursive: true, mode: 0o700 });
  const pathOf = (key: string): string => join(dir, key);

  return {
    async put(key, localPath) {
      await syncFile(localPath);
      await rename(localPath, pathOf(key));
      await syncFolder(dir);
    },
    async copy(fromKey, toKey) {
      await copySynced(pathOf(fromKey), pathOf(toKey));
      await syncFolder(dir);
    },
    read: async (key) => (await open(pathOf(key))).createReadStream(),
    remove: (key) => rm(pathOf(key), { force: true }),
  };
}
