import { existsSync } from 'node:fs';
import { copyFile, mkdir, readdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';

import { counted } from '@tender/models';

import { sqliteFile } from '../database/open';
import { snapshotSqlite } from '../database/sqlite';
import type { Settings } from '../settings';
import { StartupError } from '../startupError';
import { filesDir, syncPath } from '../storage/disk';

const ATTEMPTS = 5;

function requireDefaultSetUp({ databaseUrl, s3 }: Settings): void {
  if (databaseUrl || s3)
    throw new StartupError('With DATABASE_URL or S3_URL set, back up with pg_dump and the tools of your file store.');
}

/** Copies the named files that `to` lacks, and says whether all of them were there to copy. */
async function copyFiles(storageKeys: string[], from: string, to: string): Promise<boolean> {
  for (const key of storageKeys) {
    const target = join(filesDir(to), key);
    if (existsSync(target)) continue;
    try {
      await copyFile(join(filesDir(from), key), target);
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code === 'ENOENT') return false;
      throw error;
    }
    await syncPath(target);
  }
  return true;
}

/**
 * Makes `to` a data folder with what `from` holds, even while a server uses `from`. The database comes into place
 * last, so a copy that was cut short is never taken for a whole one.
 */
async function copyData(from: string, to: string): Promise<number> {
  if (!existsSync(sqliteFile(from))) throw new StartupError(`${from} holds no Tender Management data.`);
  await mkdir(to, { recursive: true, mode: 0o700 });
  if ((await readdir(to)).length > 0)
    throw new StartupError(`${to} is not empty. Name a new folder, or move what it holds away.`);
  await mkdir(filesDir(to), { mode: 0o700 });

  const partial = `${sqliteFile(to)}.partial`;
  // A file that the snapshot names may be removed before it is copied. A newer snapshot no longer names it.
  for (let attempt = 0; attempt < ATTEMPTS; attempt++) {
    await rm(partial, { force: true });
    const storageKeys = new Set(snapshotSqlite(sqliteFile(from), partial));
    if (!(await copyFiles([...storageKeys], from, to))) continue;

    for (const key of await readdir(filesDir(to))) if (!storageKeys.has(key)) await rm(join(filesDir(to), key));
    await Promise.all([partial, filesDir(to)].map(syncPath));
    await rename(partial, sqliteFile(to));
    await syncPath(to);
    return storageKeys.size;
  }
  throw new StartupError(`Files that the database names are missing from ${filesDir(from)}.`);
}

export async function backUp(settings: Settings, folder: string): Promise<void> {
  requireDefaultSetUp(settings);
  console.log(`Backed up the database and ${counted(await copyData(settings.dataDir, folder), 'file')} to ${folder}`);
}

export async function restore(settings: Settings, folder: string): Promise<void> {
  requireDefaultSetUp(settings);
  console.log(
    `Restored the database and ${counted(await copyData(folder, settings.dataDir), 'file')} to ${settings.dataDir}`,
  );
}
