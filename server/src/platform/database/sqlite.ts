import { randomUUID } from 'node:crypto';

import { SECOND } from '@tender/models';
import Sqlite from 'better-sqlite3';
import { Kysely, sql, type Expression, type SqlBool } from 'kysely';

import { FEW_MATCHES, type Database, type PeerListener, type SearchedTable } from './database';
import { groupCommits } from './groupCommit';
import { migrate } from './migrate';
import type { SchemaDialect } from './migrations/schemaDialect';
import { sqliteDialect } from './sqliteDialect';
import { lockForServing } from './sqliteLock';
import type { Db, Tables } from './tables';
import { StartupError } from '../startupError';

/** How long a write waits for a command that is writing too. */
const BUSY_TIMEOUT = 5 * SECOND;

const schemaDialect: SchemaDialect = {
  rowNumber: 'integer primary key',
  addable: 'virtual',
  searched: ', "searchText"',
  searchIndex(table) {
    const index = `"${table}Search"`;
    const add = `insert into ${index} (rowid, "searchText") values (new.num, new."searchText");`;
    const remove = `insert into ${index} (${index}, rowid, "searchText") values ('delete', old.num, old."searchText");`;
    return [
      `create virtual table ${index} using fts5("searchText", content='${table}', content_rowid='num', tokenize='trigram case_sensitive 1')`,
      `insert into ${index} (${index}, rank) values ('secure-delete', 1)`,
      `create trigger "${table}Added" after insert on ${table} begin ${add} end`,
      `create trigger "${table}Removed" after delete on ${table} begin ${remove} end`,
      `create trigger "${table}Changed" after update of "searchText" on ${table}
         when old."searchText" <> new."searchText" begin ${remove} ${add} end`,
    ];
  },
};

async function fewContaining(db: Db, table: SearchedTable, needles: string[]): Promise<number[] | null> {
  const index = sql.table(`${table}Search`);
  const phrases = needles.map((needle) => `"${needle.replaceAll('"', '""')}"`).join(' ');
  const { rows } = await sql<{
    rowid: number;
  }>`select rowid from ${index} where ${index} match ${phrases} limit ${sql.lit(FEW_MATCHES)}`.execute(db);
  return rows.length < FEW_MATCHES ? rows.map(({ rowid }) => rowid) : null;
}

const numbered: Database['numbered'] = (table, numbers) =>
  sql`${sql.ref(`${table}.num`)} in (select value from json_each(${JSON.stringify(numbers)}))`;

async function containing(db: Db, table: SearchedTable, needles: string[]): Promise<Expression<SqlBool>> {
  const few = await fewContaining(db, table, needles);
  if (few) return numbered(table, few);
  const tests = needles.map((needle) => sql`instr(${sql.ref(`${table}.searchText`)}, ${needle}) > 0`);
  return sql`${sql.join(tests, sql` and `)}`;
}

function openFile(path: string): Sqlite.Database {
  try {
    const file = new Sqlite(path, { timeout: BUSY_TIMEOUT });
    // In WAL mode, SQLite syncs a commit only under synchronous=FULL. Savepoints keep their pages in the temp store.
    for (const pragma of [
      'journal_mode=WAL',
      'synchronous=FULL',
      // On macOS, a plain sync leaves the bytes in the drive's cache.
      'fullfsync=ON',
      'foreign_keys=ON',
      'secure_delete=ON',
      'temp_store=MEMORY',
      'cache_size=-8000',
    ])
      file.pragma(pragma);
    // As PostgreSQL has it.
    return file.function('gen_random_uuid', () => randomUUID());
  } catch (error) {
    throw new StartupError('The database in DATA_DIR cannot be opened', error);
  }
}

const isOutage = (error: unknown): boolean =>
  error instanceof Sqlite.SqliteError && /^SQLITE_(FULL|IOERR|BUSY|CANTOPEN)/.test(error.code);

/** Empties the log into the database file, unless a backup is reading. Waiting for that would stop the event loop. */
function checkpoint(db: Db, file: Sqlite.Database): Promise<boolean> {
  return db.connection().execute(() => {
    file.pragma('busy_timeout=0');
    try {
      return Promise.resolve(file.pragma('wal_checkpoint(truncate)', { simple: true }) === 0);
    } finally {
      file.pragma(`busy_timeout=${BUSY_TIMEOUT}`);
    }
  });
}

export async function openSqlite(path: string): Promise<Database> {
  const file = openFile(path);
  const db = new Kysely<Tables>({ dialect: sqliteDialect(file) });
  await migrate(db, schemaDialect);
  let unlock: (() => void) | undefined;
  let report: PeerListener['onError'] | undefined;
  let nextScrub: NodeJS.Timeout | undefined;

  /** Tries until it succeeds: a backup ends, and a full disk gets room. */
  async function scrub(): Promise<void> {
    const isDone = await checkpoint(db, file).catch((error: unknown) => {
      if (isOutage(error)) return false;
      throw error;
    });
    clearTimeout(nextScrub);
    if (!isDone && file.open) nextScrub = setTimeout(() => void scrub().catch(report), SECOND).unref();
  }

  return {
    db,
    transact: groupCommits(db),
    // `begin immediate` has already locked the whole database, and one process serves it.
    locking: (query) => query,
    announce: () => Promise.resolve(),
    async listen({ onError }) {
      report = onError;
      unlock = lockForServing(path);
      // The last server may have ended with a scrub still to do.
      await scrub();
    },
    awaitPeers: () => Promise.resolve(),
    containing: (table, needles) => containing(db, table, needles),
    fewContaining: (table, needle) => fewContaining(db, table, [needle]),
    numbered,
    oneOf: (column, list) => sql`${sql.ref(column)} in (select value from json_each(${list}))`,
    scrub,
    isOutage,
    async close() {
      clearTimeout(nextScrub);
      await db.destroy();
      unlock?.();
    },
  };
}
