import { join } from 'node:path';

import type { Database } from './database';

export const sqliteFile = (dataDir: string): string => join(dataDir, 'tender-management.sqlite');

/** Opens the configured database and brings its tables up to date. Only its own driver is loaded. */
export async function openDatabase({
  databaseUrl,
  dataDir,
}: {
  databaseUrl?: string;
  dataDir: string;
}): Promise<Database> {
  return databaseUrl
    ? (await import('./postgres')).openPostgres(databaseUrl)
    : (await import('./sqlite')).openSqlite(sqliteFile(dataDir));
}
