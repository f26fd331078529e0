import { execFile, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { DAY } from '@tender/models';
import Sqlite from 'better-sqlite3';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';

import { sqliteFile } from '../../src/platform/database/open';
import { createBidStream } from '../support/bidStream';
import { PASSWORD } from '../support/client';
import { pdf, scratchDir } from '../support/files';
import { CLI, launchServer, runCli } from '../support/launch';
import { createWorld } from '../support/world';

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

async function startWorld() {
  const world = createWorld();
  await world.start();
  onTestFinished(world.stop);
  return world;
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

test('a backup is made although a stored file is missing, and names it', async () => {
  const server = await launch();
  const buyer = await server.buyer();
  const draft = await server.draft(buyer);
  await buyer.upload('tender', draft.id, 'lost.pdf', pdf());
  const [lost] = readdirSync(join(server.dataDir, 'files'));
  rmSync(join(server.dataDir, 'files', lost));
  const kept = await buyer.upload('tender', draft.id, 'kept.pdf', pdf('kept'));

  const [backup, DATA_DIR] = [join(scratch, 'backup'), join(scratch, 'restored')];
  const named = { status: 0, stderr: expect.stringContaining(`${lost} (lost.pdf)`) };
  expect(runCli(['backup', backup], { DATA_DIR: server.dataDir })).toMatchObject(named);
  expect(runCli(['restore', backup], { DATA_DIR })).toMatchObject(named);
  expect((await buyer.at(await launch({ DATA_DIR })).call('GET', `/attachments/${kept.id}`)).text).toContain('kept');
});

test('after a restore is killed, the server refuses to start until the restore is run again', async () => {
  const [backup, DATA_DIR] = [join(scratch, 'backup'), join(scratch, 'restored')];
  const server = await launch();
  const buyer = await server.buyer();
  const { id } = await buyer.upload('tender', (await server.draft(buyer)).id, 'kept.pdf', pdf('kept'));
  runCli(['backup', backup], { DATA_DIR: server.dataDir });

  // Reading from a pipe in place of the stored file holds the restore up halfway.
  const stored = join(backup, 'files', readdirSync(join(backup, 'files'))[0]);
  renameSync(stored, `${stored}.away`);
  spawnSync('mkfifo', [stored]);
  const restore = spawn(process.execPath, [CLI, 'restore', backup], { env: { DATA_DIR } });
  onTestFinished(() => void restore.kill('SIGKILL'));
  await expect.poll(() => existsSync(sqliteFile(DATA_DIR))).toBe(true);
  expect(runCli(['restore', backup], { DATA_DIR }).stderr).toContain('Another backup or restore');
  restore.kill('SIGKILL');
  await once(restore, 'exit');
  renameSync(`${stored}.away`, stored);

  const unfinished = { status: 1, stderr: expect.stringContaining('run the same command again') };
  expect(runCli(['serve'], { DATA_DIR, PORT: '0' })).toMatchObject(unfinished);
  expect(runCli(['backup', join(scratch, 'second')], { DATA_DIR })).toMatchObject(unfinished);
  expect(runCli(['restore', backup], { DATA_DIR }).status).toBe(0);
  expect((await buyer.at(await launch({ DATA_DIR })).call('GET', `/attachments/${id}`)).text).toContain('kept');
});

test('a backup that fails leaves nothing in the way of the next', () => {
  const backup = join(scratch, 'backup');
  writeFileSync(sqliteFile(scratch), 'Not a database at all');
  expect(runCli(['backup', backup], { DATA_DIR: scratch }).status).toBe(1);
  expect(readdirSync(backup)).toEqual([]);
});

test('a backup needs no log beside it, and is not restored once damaged', async () => {
  const backup = join(scratch, 'backup');
  runCli(['backup', backup], { DATA_DIR: (await launch()).dataDir });
  const copy = new Sqlite(sqliteFile(backup));
  expect(copy.pragma('journal_mode', { simple: true })).toBe('delete');
  const { pgoffset, pgsize } = copy.prepare("select * from dbstat where name = 'bids'").get();
  copy.close();

  writeFileSync(sqliteFile(backup), readFileSync(sqliteFile(backup)).fill(0, pgoffset, pgoffset + pgsize));
  expect(runCli(['restore', backup], { DATA_DIR: join(scratch, 'restored') })).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/damaged|malformed/),
  });
});

test("a purge finds a draft's notifications by an index", async () => {
  const file = new Sqlite(sqliteFile((await launch()).dataDir));
  const plan = file.prepare("explain query plan delete from tenders where id = 'a draft'").all();
  file.close();
  expect(plan.filter(({ detail }) => detail.includes('notifications'))).toMatchObject([
    { detail: expect.stringMatching(/^SEARCH/) },
  ]);
});

test('a purge does not wait on the event loop for a backup to end', async () => {
  const world = await startWorld();
  await (await world.supplier()).post('/account/deletion');
  const { prepare, pragma } = Sqlite.prototype;
  const waits = new Set();
  for (const [name, original] of Object.entries({ prepare, pragma }))
    vi.spyOn(Sqlite.prototype, name).mockImplementation(function (text, ...rest) {
      if (text.includes('wal_checkpoint')) waits.add(pragma.call(this, 'busy_timeout', { simple: true }));
      return original.call(this, text, ...rest);
    });
  onTestFinished(() => vi.restoreAllMocks());

  world.advance(14 * DAY);
  await world.sweep();
  expect([...waits]).toEqual([0]);
});

test('what a purge removes during a backup leaves the database files once the backup ends', async () => {
  const world = await startWorld();
  const path = sqliteFile(world.dataDir);
  // Another process reads the files, since closing one here would drop this process's locks on it.
  const isStored = () => spawnSync('grep', ['-q', 'Vanishing', path, `${path}-wal`]).status === 0;
  await (await world.supplier({ orgName: 'Vanishing Steel' })).post('/account/deletion');

  const backup = new Sqlite(path).exec('begin; select count(*) from users');
  world.advance(14 * DAY);
  await world.sweep();
  expect(isStored()).toBe(true);
  backup.close();
  await expect.poll(isStored).toBe(false);
});

test('a second server on one SQLite folder is refused, until the first is killed', async () => {
  const first = await launch({ DATA_DIR: scratch });
  expect(runCli(['serve'], { DATA_DIR: scratch, PORT: '0' })).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('Another server is using this DATA_DIR'),
  });
  await first.stop('SIGKILL');
  expect(await (await launch({ DATA_DIR: scratch })).stranger.get('/health')).toEqual({ ok: true, writable: true });
});

test("the operator's commands for accounts work beside a running server", async () => {
  const server = await launch({ SIGNUP: 'invited' });
  const run = (...args) => runCli(args, { DATA_DIR: server.dataDir });
  const buyer = await server.buyer({ token: run('buyer-link').stdout.trim().split('#')[1] });
  const { email } = buyer.user;
  const signIn = async () => (await server.stranger.call('POST', '/auth/login', { email, password: PASSWORD })).status;

  expect([run('suspend', email.toUpperCase()).status, await signIn(), run('reset-link', email).status]).toEqual([
    0, 403, 1,
  ]);
  expect([run('unsuspend', email).status, await signIn(), run('reset-link', email).status]).toEqual([0, 200, 0]);
  expect(run('suspend', 'nobody@example.com')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('No account'),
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
