import Sqlite from 'better-sqlite3';

import { StartupError } from '../startupError';

/**
 * Keeps every other process away, with the message `whenHeld`, until the returned function is called. The lock is the
 * operating system's, on an empty file, so it ends with its process.
 */
export function lockFile(path: string, whenHeld: string): () => void {
  const lock = new Sqlite(path, { timeout: 0 });
  try {
    lock.exec('pragma journal_mode=memory; begin exclusive');
  } catch (error) {
    lock.close();
    if (!(error instanceof Sqlite.SqliteError && error.code === 'SQLITE_BUSY')) throw error;
    throw new StartupError(whenHeld);
  }
  return () => lock.close();
}

/** The lock is on a file beside the database, so it is in no command's way. */
export function lockForServing(databasePath: string): () => void {
  return lockFile(
    `${databasePath}.lock`,
    'Another server is using this DATA_DIR. SQLite serves one process: stop the other, or give both a DATABASE_URL.',
  );
}
