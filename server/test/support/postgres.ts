import { randomUUID } from 'node:crypto';

import pg from 'pg';

export async function runSql(url: string, statement: string) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database on the given PostgreSQL server. */
export async function scratchDatabase(serverUrl: string) {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await runSql(serverUrl, `create database ${name}`);
  const url = new URL(serverUrl);
  url.pathname = name;
  return { url: url.href, drop: () => runSql(serverUrl, `drop database ${name} with (force)`) };
}
