import { execFile } from 'node:child_process';
import { readdirSync, rmSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';

import Sqlite from 'better-sqlite3';
import { beforeEach, expect, onTestFinished, test } from 'vitest';

import { sqliteFile } from '../../src/database/open';
import { createBidStream } from '../support/bidStream';
import { scratchDir } from '../support/files';
import { launchServer, runCli } from '../support/launch';

let scratch;
beforeEach(() => {
  scratch = scratchDir();
  return () => rmSync(scratch, { recursive: true });
});

async function launch(settings?, options?) {
  const server = await launchServer(settings, options);
  onTestFinished(server.dispose);
  return server;
}

test('a backup taken under load restores whole, and neither command overwrites anything', async () => {
  const [backup, restored] = [join(scratch, 'backup'), join(scratch, 'restored')];
  const server = await launch();
  const stream = await createBidStream(server);
  let before;
  await stream.run(async () => {
    await stream.flows(10);
    before = structuredClone(stream.acknowledged);
    await promisify(execFile)(process.execPath, ['dist/server/cli.js', 'backup', backup], {
      env: { DATA_DIR: server.dataDir },
    });
  });

  expect(runCli(['restore', backup], { DATA_DIR: restored }).stdout).toMatch(/^Restored the database and \d+ files/);
  Object.assign(stream.acknowledged, before);
  expect(await stream.expectWhole(await launch({ DATA_DIR: restored }))).toBeGreaterThan(0);
  for (const command of ['backup', 'restore'])
    expect(runCli([command, backup], { DATA_DIR: restored })).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('is not empty'),
    });
});

test('data files are readable by their owner only', async () => {
  const DATA_DIR = join(scratch, 'data');
  const stream = await createBidStream(await launch({ DATA_DIR }));
  await stream.run(() => stream.flows(6));
  const paths = ['', ...readdirSync(DATA_DIR, { recursive: true })];
  expect(paths.length).toBeGreaterThan(5);
  expect(paths.filter((path) => statSync(join(DATA_DIR, path)).mode & 0o077)).toEqual([]);
});

test('a database from a newer release is refused', async () => {
  await (await launch({ DATA_DIR: scratch })).stop();
  new Sqlite(sqliteFile(scratch)).exec("insert into kysely_migration values ('9999-future', '2099-01-01')").close();
  expect(runCli(['serve'], { DATA_DIR: scratch, PORT: '0' })).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('newer release'),
  });
});
