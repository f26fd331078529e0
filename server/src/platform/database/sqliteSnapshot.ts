import { fdatasyncSync } from 'node:fs';
import { open } from 'node:fs/promises';

import Sqlite from 'better-sqlite3';

import type { Row } from './tables';

export type NamedFile = Pick<Row<'attachments'>, 'storageKey' | 'fileName'>;

/** 2 MB. A server's commit waits for whatever the same disk is flushing, so a copy is flushed in small steps. */
const PAGES_PER_FLUSH = 500;

/** Writes a consistent copy of a database that may be in use, and lists the stored files that the copy refers to. */
export async function snapshotSqlite(path: string, target: string): Promise<NamedFile[]> {
  const source = new Sqlite(path, { fileMustExist: true });
  try {
    // Outside a transaction, each write of a server would restart the copy.
    source.exec('begin; select 1 from sqlite_schema');
    await copyPages(source, target);
  } finally {
    source.close();
  }
  return finishCopy(target);
}

async function copyPages(source: Sqlite.Database, target: string): Promise<void> {
  const copy = await open(target, 'wx');
  try {
    await source.backup(target, {
      progress() {
        fdatasyncSync(copy.fd);
        return PAGES_PER_FLUSH;
      },
    });
  } finally {
    await copy.close();
  }
}

function finishCopy(path: string): NamedFile[] {
  const copy = new Sqlite(path);
  try {
    // A file in WAL mode could not be restored from a read-only disk.
    copy.pragma('journal_mode=DELETE');
    if (copy.pragma('quick_check', { simple: true }) !== 'ok') throw new Error('The database is damaged.');
    return copy.prepare<[], NamedFile>('select "storageKey", "fileName" from attachments').all();
  } finally {
    copy.close();
  }
}
