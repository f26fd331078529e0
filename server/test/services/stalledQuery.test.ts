import { once } from 'node:events';
import { connect, createServer } from 'node:net';

import { sql } from 'kysely';
import { beforeAll, expect, onTestFinished, test } from 'vitest';

import { openPostgres } from '../../src/platform/database/postgres';
import { startPostgres } from '../support/postgresServer';

let postgres;
beforeAll(async () => {
  postgres = await startPostgres();
  return () => postgres.dispose();
});

async function expectOutageThenAnswer(url, stall) {
  const database = await openPostgres(url, 1500);
  onTestFinished(() => database.close());
  await expect(database.transact(stall)).rejects.toSatisfy(database.isOutage);
  expect((await sql`select 1 as one`.execute(database.db)).rows).toEqual([{ one: 1 }]);
}

test('a query that takes too long is ended', () =>
  expectOutageThenAnswer(postgres.url, (db) => sql`select pg_sleep(600)`.execute(db)));

test('a connection that falls silent is replaced', async () => {
  const url = new URL(postgres.url);
  const { port, hostname } = url;
  let silence;
  const relay = createServer((near) => {
    const far = connect(Number(port), hostname);
    near.pipe(far).pipe(near);
    near.on('close', () => far.destroy());
    silence = () => far.unpipe(near);
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');
  onTestFinished(() => void relay.close());
  url.port = relay.address().port;

  await expectOutageThenAnswer(url.href, (db) => {
    silence();
    return sql`select 1`.execute(db);
  });
});
