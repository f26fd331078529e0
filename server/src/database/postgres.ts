import { SECOND } from '@tender/models';
import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';

import type { Database } from './database';
import { migrate } from './migrate';
import type { SchemaDialect } from './migrations/schemaDialect';
import { Lanes } from './lanes';
import { ignoreError, postgresPeers } from './postgresPeers';
import type { Tables } from './tables';

const schemaDialect: SchemaDialect = {
  rowNumber: 'bigint generated always as identity primary key',
  // An index entry here holds less than the longest text.
  searched: '',
  searchIndex: (table) => [
    'create extension if not exists pg_trgm',
    `create index "${table}Search" on ${table} using gin ("searchText" gin_trgm_ops)`,
  ],
};

function isOutage(error: unknown): boolean {
  // SQLSTATE classes: connection, rolled back (a deadlock), out of resources, and operator intervention.
  if (error instanceof pg.DatabaseError) return /^(08|40|53|57)/.test(error.code ?? '');
  // The driver gives a lost connection no code.
  return (
    error instanceof Error &&
    /connection (terminated|error)|timeout exceeded when trying to connect/i.test(error.message)
  );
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
  const contests = new Lanes();

  return {
    db,
    // Waiting for a row's lock would take up a connection, so a rush on one tender waits here instead.
    transact: (work, contested) => contests.run(contested, () => db.transaction().execute(work)),
    // Unlike FOR UPDATE, this does not block other transactions' foreign key checks.
    locking: (query) => query.forNoKeyUpdate(),
    containing(table, needles) {
      const patterns = needles.map((needle) => `%${needle.replace(/[\\%_]/g, '\\$&')}%`);
      const tests = patterns.map((pattern) => sql`${sql.ref(`${table}.searchText`)} like ${pattern}`);
      return Promise.resolve(sql`${sql.join(tests, sql` and `)}`);
    },
    ...postgresPeers(config, closing.signal),
    // Autovacuum does it.
    scrub: () => Promise.resolve(),
    isOutage,
    close() {
      closing.abort();
      return db.destroy();
    },
  };
}
