import { setTimeout as delay } from 'node:timers/promises';

import { SECOND } from '@tender/models';
import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';

import type { Database } from './database';
import { migrate } from './migrate';
import type { SchemaDialect } from './migrations/schemaDialect';
import type { Tables } from './tables';

const CHANNEL = 'tender_news';

const schemaDialect: SchemaDialect = {
  rowNumber: 'bigint generated always as identity primary key',
  // An index entry here holds less than the longest text.
  searched: '',
  searchIndex: (table) => [
    'create extension if not exists pg_trgm',
    `create index "${table}Search" on ${table} using gin ("searchText" gin_trgm_ops)`,
  ],
};

/** A broken connection also fails the query that is using it, which is where it is reported. */
const ignoreError = (): void => undefined;

function isOutage(error: unknown): boolean {
  // SQLSTATE classes: connection, rolled back (a deadlock), out of resources, and operator intervention.
  if (error instanceof pg.DatabaseError) return /^(08|40|53|57)/.test(error.code ?? '');
  // The driver gives a lost connection no code.
  return (
    error instanceof Error &&
    /connection (terminated|error)|timeout exceeded when trying to connect/i.test(error.message)
  );
}

/** Listens on a connection of its own, and makes a new one whenever it is lost. Resolves once first listening. */
async function listen(
  config: pg.ClientConfig,
  closed: AbortSignal,
  onNews: (userId: string) => void,
  onGap: () => void,
): Promise<void> {
  const client = new pg.Client(config)
    .on('error', ignoreError)
    .on('notification', ({ payload = '' }) => onNews(payload));
  const end = (): void => void client.end();
  const ended = new Promise((resolve) => client.once('end', resolve));
  closed.addEventListener('abort', end);
  void ended.then(async () => {
    closed.removeEventListener('abort', end);
    await delay(SECOND, null, { ref: false });
    if (!closed.aborted) await listen(config, closed, onNews, onGap).then(onGap, ignoreError);
  });
  await client.connect();
  await client.query(`listen ${CHANNEL}`);
}

export async function openPostgres(connectionString: string): Promise<Database> {
  const types = new pg.TypeOverrides();
  // Every bigint here is within a double's exact range.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const config = { connectionString, types, connectionTimeoutMillis: 10 * SECOND, keepAlive: true };
  const pool = new pg.Pool(config).on('error', ignoreError).on('connect', (client) => client.on('error', ignoreError));
  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
  await migrate(db, schemaDialect);
  const closing = new AbortController();

  return {
    db,
    transact: (work) => db.transaction().execute(work),
    // Unlike FOR UPDATE, this does not block other transactions' foreign key checks.
    locking: (query) => query.forNoKeyUpdate(),
    containing(table, needles) {
      const patterns = needles.map((needle) => `%${needle.replace(/[\\%_]/g, '\\$&')}%`);
      const tests = patterns.map((pattern) => sql`${sql.ref(`${table}.searchText`)} like ${pattern}`);
      return Promise.resolve(sql`${sql.join(tests, sql` and `)}`);
    },
    announce: async (trx, userIds) =>
      void (await sql`select pg_notify(${CHANNEL}, id) from unnest(${userIds}::text[]) as id`.execute(trx)),
    listen: (onNews, onGap) => listen(config, closing.signal, onNews, onGap),
    // Autovacuum does it.
    scrub: () => Promise.resolve(),
    isOutage,
    close() {
      closing.abort();
      return db.destroy();
    },
  };
}
