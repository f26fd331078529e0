import type { Expression, SelectQueryBuilder, SqlBool } from 'kysely';

import type { Db } from './tables';

export type SearchedTable = 'tenders' | 'directory';

/** Everything that differs between SQLite and PostgreSQL. */
export interface Database {
  db: Db;
  /** Runs `work` all or nothing, and resolves once it is safe on disk. `work` must wait for nothing but `trx`. */
  transact<Result>(work: (trx: Db) => Promise<Result>): Promise<Result>;
  /** Makes a select hold its rows against other writers until the transaction ends. */
  locking<DB, Table extends keyof DB, Selected>(
    query: SelectQueryBuilder<DB, Table, Selected>,
  ): SelectQueryBuilder<DB, Table, Selected>;
  /** A condition that holds where `searchText` contains every needle. A needle has three characters or more. */
  containing(table: SearchedTable, needles: string[]): Promise<Expression<SqlBool>>;
  /** Tells the other server processes, when `trx` commits, that these users have news. */
  announce(trx: Db, userIds: string[]): Promise<void>;
  /** Hears other processes' announcements. `onGap` means that some may have been missed. */
  listen(onNews: (userId: string) => void, onGap: () => void): Promise<void>;
  /** Drops the copies of deleted rows that the database's own files still hold, as far as it can. */
  scrub(): Promise<void>;
  /** Whether an error says that the database is away, busy or full, rather than that the code is wrong. */
  isOutage(error: unknown): boolean;
  close(): Promise<void>;
}
