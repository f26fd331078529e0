import { Socket } from 'node:net';

import { SECOND } from '@tender/models';
import { CompiledQuery, Kysely, PostgresDialect, sql, type PostgresDialectConfig } from 'kysely';
import pg from 'pg';

import { FEW_MATCHES, type Database } from './database';
import { Lanes } from './lanes';
import { migrate } from './migrate';
import type { SchemaDialect } from './migrations/schemaDialect';
import { ignoreError, postgresPeers } from './postgresPeers';
import { holding } from './searchText';
import type { Db, Tables } from './tables';

const schemaDialect: SchemaDialect = {
  rowNumber: 'bigint generated always as identity primary key',
  addable: 'stored',
  // An index entry here holds less than the longest text.
  searched: '',
  searchIndex: (table) => [
    'create extension if not exists pg_trgm',
    `create index "${table}Search" on "${table}" using gin ("searchText" gin_trgm_ops)`,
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

function connect(config: pg.PoolConfig, options: Omit<PostgresDialectConfig, 'pool'> = {}): Db {
  const pool = new pg.Pool(config).on('error', ignoreError).on('connect', (client) => client.on('error', ignoreError));
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool, ...options }) });
}

/** The database ends a statement that takes too long, and a connection on which even that news fails to come is cut. */
function connectImpatiently(config: pg.PoolConfig, timeout: number): Db {
  function stream(): Socket {
    const socket = new Socket();
    return socket.setTimeout(2 * timeout, () => socket.destroy());
  }
  // A pooler would refuse this as a parameter of the connection.
  const limit = CompiledQuery.raw(`set statement_timeout = ${timeout}`);
  return connect(
    { ...config, stream },
    { onCreateConnection: async (connection) => void (await connection.executeQuery(limit)) },
  );
}

export async function openPostgres(connectionString: string, timeout = 15 * SECOND): Promise<Database> {
  const types = new pg.TypeOverrides();
  // Every bigint here is within a double's exact range.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const config = { connectionString, types, connectionTimeoutMillis: 10 * SECOND, keepAlive: true };
  // A migration takes as long as it needs.
  const migrating = connect(config);
  await migrate(migrating, schemaDialect);
  await migrating.destroy();
  const db = connectImpatiently(config, timeout);
  const closing = new AbortController();
  const contests = new Lanes();

  return {
    db,
    // Waiting for a row's lock would take up a connection, so a rush on one tender waits here instead.
    transact: (work, contested) => contests.run(contested, () => db.transaction().execute(work)),
    // Unlike FOR UPDATE, this does not block other transactions' foreign key checks.
    locking: (query) => query.forNoKeyUpdate(),
    containing(table, needles) {
      const tests = needles.map((needle) => holding(table, needle));
      return Promise.resolve(sql`${sql.join(tests, sql` and `)}`);
    },
    async fewContaining(table, needle) {
      const rows = await db.selectFrom(table).select('num').where(holding(table, needle)).limit(FEW_MATCHES).execute();
      return rows.length < FEW_MATCHES ? rows.map(({ num }) => num) : null;
    },
    numbered: (table, numbers) => sql`${sql.ref(`${table}.num`)} = any(${numbers})`,
    oneOf: (column, list) => sql`${sql.ref(column)} = any(array(select json_array_elements_text(${list})))`,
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
