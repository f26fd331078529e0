import type { Expression, SelectQueryBuilder, SqlBool } from 'kysely';

import type { Db } from './tables';

/** Past this many matches, walking a list in its own order fills a page sooner than sorting the matches would. */
export const FEW_MATCHES = 400;

export type SearchedTable = 'tenders' | 'tenderWords' | 'directory' | 'buyers';

/** What one server process does for the others. */
export interface PeerListener {
  onNews(userId: string): void;
  /** Some news may have been missed. */
  onGap(): void;
  /** Work that no request waits for has failed. */
  onError: (error: unknown) => void;
  /** Resolves once the writes that reached this process before `time` have been dealt with. */
  settle(time: number): Promise<void>;
}

/** Everything that differs between SQLite and PostgreSQL. */
export interface Database {
  db: Db;
  /**
   * Runs `work` all or nothing, and resolves once it is safe on disk. `work` must wait for nothing but `trx`.
   * `contested` names a row that many may want to lock at once.
   */
  transact<Result>(work: (trx: Db) => Promise<Result>, contested?: string): Promise<Result>;
  /** Makes a select hold its rows against other writers until the transaction ends. */
  locking<DB, Table extends keyof DB, Selected>(
    query: SelectQueryBuilder<DB, Table, Selected>,
  ): SelectQueryBuilder<DB, Table, Selected>;
  /** A condition that holds where `searchText` contains every needle. A needle has three characters or more. */
  containing(table: SearchedTable, needles: string[]): Promise<Expression<SqlBool>>;
  /** The numbers of the rows that contain the needle, or null if there are `FEW_MATCHES` or more. */
  fewContaining(table: SearchedTable, needle: string): Promise<number[] | null>;
  /** A condition that leads straight to these rows. */
  numbered(table: SearchedTable, numbers: number[]): Expression<SqlBool>;
  /** A condition that holds where the column is in a JSON list of texts. Its SQL is the same however many they are. */
  oneOf(column: string, list: Expression<string>): Expression<SqlBool>;
  /** Tells the other server processes, when `trx` commits, that these users have news. */
  announce(trx: Db, userIds: string[]): Promise<void>;
  /** Joins the other server processes: from now on this one hears them, and they wait for it. SQLite allows no others. */
  listen(listener: PeerListener): Promise<void>;
  /** Resolves once every other process has dealt with what reached it before `time`, or is gone, or `giveUp` aborts. */
  awaitPeers(time: number, giveUp: AbortSignal): Promise<void>;
  /** Drops the copies of deleted rows that the database's own files still hold, as far as it can. */
  scrub(): Promise<void>;
  /** Whether an error says that the database is away, busy or full, rather than that the code is wrong. */
  isOutage(error: unknown): boolean;
  close(): Promise<void>;
}
