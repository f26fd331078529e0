import { existsSync } from 'node:fs';
import { mkdir, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';

import { counted } from '@tender/models';

import { sqliteFile } from '../../platform/database/open';
import { lockFile } from '../../platform/database/sqliteLock';
import { snapshotSqlite, type NamedFile } from '../../platform/database/sqliteSnapshot';
import { StartupError } from '../../platform/startupError';
import { copySynced, filesDir, syncFile, syncFolder } from '../../platform/storage/disk';
import { requireWhole, unfinishedMark } from '../../platform/storage/unfinishedCopy';
import type { Settings } from '../settings';

const keysOf = (files: NamedFile[]): Set<string> => new Set(files.map(({ storageKey }) => storageKey));

function requireDefaultSetUp({ databaseUrl, s3 }: Settings): void {
  if (databaseUrl || s3)
    throw new StartupError('With DATABASE_URL or S3_URL set, back up with pg_dump and the tools of your file store.');
}

/** Copies the files that `to` lacks, and lists those that were not there to copy. */
async function copyFiles(files: NamedFile[], from: string, to: string): Promise<NamedFile[]> {
  const missing: NamedFile[] = [];
  for (const file of files) {
    const target = join(filesDir(to), file.storageKey);
    if (existsSync(target)) continue;
    try {
      await copySynced(join(filesDir(from), file.storageKey), target);
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code !== 'ENOENT') throw error;
      missing.push(file);
    }
  }
  return missing;
}

interface Copy {
  files: NamedFile[];
  missing: NamedFile[];
}

/**
 * A file that a snapshot names may be removed before it is copied, and a newer snapshot then no longer names it.
 * One that two snapshots in a row name is really missing.
 */
async function copySnapshot(from: string, to: string, target: string, earlier: NamedFile[] = []): Promise<Copy> {
  await rm(target, { force: true });
  const files = await snapshotSqlite(sqliteFile(from), target);
  const missing = await copyFiles(files, from, to);
  const missedBefore = keysOf(earlier);
  return missing.every(({ storageKey }) => missedBefore.has(storageKey))
    ? { files, missing }
    : copySnapshot(from, to, target, missing);
}

async function fill(from: string, to: string): Promise<Copy> {
  await mkdir(filesDir(to), { mode: 0o700 });
  const copy = await copySnapshot(from, to, sqliteFile(to));
  const named = keysOf(copy.files);
  for (const key of await readdir(filesDir(to))) if (!named.has(key)) await rm(join(filesDir(to), key));
  await Promise.all([syncFile(sqliteFile(to)), syncFolder(filesDir(to)), syncFolder(to)]);
  return copy;
}

/** Removes what a copy writes, and nothing that anyone else has put there. */
async function removeCopy(folder: string): Promise<void> {
  const database = ['', '-journal', '-wal', '-shm'].map((ending) => sqliteFile(folder) + ending);
  for (const path of [filesDir(folder), ...database]) await rm(path, { recursive: true, force: true });
}

/** Keeps the folder marked as unfinished while `copy` fills it. The mark is also the lock against a second command. */
async function whileMarked(folder: string, copy: () => Promise<Copy>): Promise<Copy> {
  const mark = unfinishedMark(folder);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  if (!existsSync(mark) && (await readdir(folder)).length > 0)
    throw new StartupError(`${folder} is not empty. Name a new folder, or move what it holds away.`);
  const unlock = lockFile(mark, `Another backup or restore is writing to ${folder}.`);
  await syncFolder(folder);
  await removeCopy(folder);
  async function unmark(): Promise<void> {
    unlock();
    await rm(mark);
    await syncFolder(folder);
  }
  const done = await copy().catch(async (error: unknown) => {
    await removeCopy(folder);
    await unmark();
    throw new StartupError(`Nothing was copied to ${folder}`, error);
  });
  await unmark();
  return done;
}

/** Makes `to` a data folder with what `from` holds, even while a server uses `from`. Says how many files it copied. */
async function copyData(from: string, to: string): Promise<number> {
  requireWhole(from);
  if (!existsSync(sqliteFile(from))) throw new StartupError(`${from} holds no Tender Management data.`);
  const { files, missing } = await whileMarked(to, () => fill(from, to));
  for (const { storageKey, fileName } of missing)
    console.error(`Missing, so not copied: ${join(filesDir(from), storageKey)} (${fileName})`);
  return files.length - missing.length;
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
