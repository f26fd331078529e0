import Sqlite from 'better-sqlite3';

import type { Row } from './tables';

export type NamedFile = Pick<Row<'attachments'>, 'storageKey' | 'fileName'>;

/** Writes a consistent copy of a database that may be in use, and lists the stored files that the copy refers to. */
export function snapshotSqlite(path: string, target: string): NamedFile[] {
  const source = new Sqlite(path, { fileMustExist: true });
  try {
    source.prepare('vacuum into ?').run(target);
  } finally {
    source.close();
  }
  return filesIn(target);
}

function filesIn(path: string): NamedFile[] {
  const file = new Sqlite(path, { readonly: true });
  try {
    return file.prepare<[], NamedFile>('select "storageKey", "fileName" from attachments').all();
  } finally {
    file.close();
  }
}
