import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';

import { ownUrl } from './http/address';
import { refreshTextKeys } from './refreshTextKeys';
import type { Settings } from './settings';
import { Lanes } from '../platform/database/lanes';
import { openDatabase } from '../platform/database/open';
import { News } from '../platform/news';
import { StartupError } from '../platform/startupError';
import { openDiskStore } from '../platform/storage/disk';
import { Room } from '../platform/storage/room';
import { requireWhole } from '../platform/storage/unfinishedCopy';
import { Threads } from '../platform/threads';
import { Turns } from '../platform/turns';
import { Arrivals } from '../purchase/arrivals';
import type { Context } from '../purchase/context';
import { Quota } from '../purchase/quota';

export type ContextOverrides = Partial<Pick<Context, 'now' | 'publicUrl' | 'reportError'>>;

/** Only the stack: a driver's other fields can quote a row, and so a sealed price. */
function logError(error: unknown): void {
  console.error(new Date().toISOString(), error instanceof Error ? error.stack : 'Unknown error');
}

/** Opens the database and the file store. The caller closes `database`. */
export async function openContext(settings: Settings, overrides: ContextOverrides = {}): Promise<Context> {
  requireWhole(settings.dataDir);
  const stagingDir = join(settings.dataDir, 'staging');
  await mkdir(stagingDir, { recursive: true, mode: 0o700 }).catch((error: unknown) => {
    throw new StartupError('DATA_DIR cannot be used', error);
  });
  const files = settings.s3
    ? await (await import('../platform/storage/s3')).openS3Store(settings.s3)
    : await openDiskStore(settings.dataDir);
  const database = await openDatabase(settings);
  await refreshTextKeys(database);
  const { now = () => Date.now() } = overrides;
  const room = new Room(settings.dataDir, { holdsDatabase: settings.databaseUrl === undefined });
  return {
    database,
    db: database.db,
    files,
    stagingDir,
    room,
    quota: new Quota(settings.quotaBytes, room),
    signUp: settings.signUp,
    sendsMail: settings.mail !== undefined,
    waitingSessions: new Map(),
    news: new News(),
    arrivals: new Arrivals(database),
    turns: new Turns(),
    writers: new Lanes(),
    threads: new Threads(new URL('thread.js', import.meta.url)),
    now,
    startedAt: now(),
    publicUrl: () => settings.publicUrl ?? ownUrl(settings, settings.port),
    reportError: logError,
    ...overrides,
  };
}
