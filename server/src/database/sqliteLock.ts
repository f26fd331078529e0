import Sqlite from 'better-sqlite3';

import { StartupError } from '../startupError';

/**
 * Keeps a second server away from a database, until the returned function is called. The lock is the operating
 * system's, on an empty file beside the database, so it ends with its process and is in no command's way.
 */
export function lockForServing(databasePath: string): () => void {
  const lock = new Sqlite(`${databasePath}.lock`, { timeout: 0 });
  try {
    lock.exec('pragma journal_mode=memory; begin exclusive');
  } catch (error) {
    lock.close();
    if (!(error instanceof Sqlite.SqliteError && error.code === 'SQLITE_BUSY')) throw error;
    throw new StartupError(
      'Another server is using this DATA_DIR. SQLite serves one process: stop the other, or give both a DATABASE_URL.',
    );
  }
  return () => lock.close();
}
