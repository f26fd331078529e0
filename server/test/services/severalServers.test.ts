// Two real processes on one PostgreSQL, with their files in SeaweedFS.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { resolve } from 'node:path';

import { HOUR, MINUTE } from '@tender/models';
import { Client as S3Client } from 'minio';
import pg from 'pg';
import { beforeAll, expect, onTestFinished, test, vi } from 'vitest';

import { createBidStream } from '../support/bidStream';
import { MB, pdf, scratchDir } from '../support/files';
import { launchServer } from '../support/launch';
import { scratchDatabase } from '../support/postgres';
import { freePort, startPostgres } from '../support/postgresServer';
import { expectRushJudgedByArrival } from '../support/rush';

const keys = { accessKey: 'tests', secretKey: 'tests-secret' };
let postgres;
let store;

async function startSeaweed() {
  const dir = scratchDir();
  const ports = {};
  for (const part of ['master', 'volume', 'filer', 's3'])
    for (const kind of ['port', 'port.grpc']) ports[`${part}.${kind}`] = await freePort();
  const options = [
    '-ip=127.0.0.1',
    '-ip.bind=127.0.0.1',
    `-dir=${dir}`,
    '-master.volumeSizeLimitMB=64',
    '-volume.max=20',
    '-volume.minFreeSpace=0',
    '-s3',
    '-s3.port.iceberg=0',
    '-master.telemetry=false',
  ];
  const weed = spawn(
    resolve('.cache/seaweedfs/bin/weed'),
    ['server', ...options, ...Object.entries(ports).map(([name, port]) => `-${name}=${port}`)],
    {
      cwd: dir,
      stdio: 'ignore',
      env: { AWS_ACCESS_KEY_ID: keys.accessKey, AWS_SECRET_ACCESS_KEY: keys.secretKey },
    },
  );
  const client = new S3Client({ endPoint: '127.0.0.1', port: ports['s3.port'], useSSL: false, ...keys });
  const prepare = async () => {
    if (!(await client.bucketExists('tenders'))) await client.makeBucket('tenders');
    await client.putObject('tenders', 'ready', 'ready');
  };
  await vi.waitFor(prepare, { timeout: 90_000, interval: 500 });
  return {
    settings: {
      S3_URL: `http://127.0.0.1:${ports['s3.port']}/tenders`,
      S3_ACCESS_KEY: keys.accessKey,
      S3_SECRET_KEY: keys.secretKey,
    },
    count: async () => (await client.listObjectsV2('tenders').toArray()).length,
    async dispose() {
      weed.kill('SIGKILL');
      await once(weed, 'exit');
      rmSync(dir, { recursive: true });
    },
  };
}

beforeAll(async () => {
  [postgres, store] = await Promise.all([startPostgres(), startSeaweed()]);
  return () => Promise.all([postgres.dispose(), store.dispose()]);
});

/** They start together on an empty database, so both try to migrate it. */
async function twoServers() {
  const settings = { DATABASE_URL: (await scratchDatabase(postgres.url)).url, ...store.settings };
  const servers = await Promise.all([launchServer(settings), launchServer(settings)]);
  for (const server of servers) onTestFinished(server.dispose);
  return servers.map((server) => Object.assign(server, { databaseUrl: settings.DATABASE_URL }));
}

/** A poll that is not woken ends empty, so finding the bid in it shows that it was. */
async function expectPollWoken(first, second) {
  const [buyer, supplier] = [await first.buyer(), await first.supplier()];
  const tender = await first.publish(buyer);
  const waiting = buyer.at(second).get('/notifications/poll?after=0');
  await buyer.at(second).get('/tenders');
  await first.bid(supplier, tender);
  expect((await waiting).items).toMatchObject([{ type: 'bid_received' }]);
}

test('a bid sent to one wakes a poll on the other', async () => expectPollWoken(...(await twoServers())));

test('a file put through one comes from the other, is copied for a duplicate, and is removed', async () => {
  const [first, second] = await twoServers();
  const buyer = await first.buyer();
  const [draft, bytes, before] = [await first.draft(buyer), pdf('drawing', 12 * MB), await store.count()];
  const file = await buyer.upload('tender', draft.id, 'drawing.pdf', bytes);
  const { attachments } = await buyer.post(`/tenders/${draft.id}/duplicate`);
  await buyer.delete(`/attachments/${file.id}`);
  expect((await buyer.at(second).call('GET', `/attachments/${attachments[0].id}`)).bytes.equals(bytes)).toBe(true);
  expect(await store.count()).toBe(before + 1);
});

test('two sweeps do not notify twice', async () => {
  const servers = await twoServers();
  const buyer = await servers[0].buyer();
  await Promise.all(Array.from({ length: 30 }, () => servers[0].publish(buyer)));
  for (const count of [30, 60]) {
    // A server sweeps as it starts, so restarting both makes their sweeps meet.
    await Promise.all(servers.map((server) => server.advance(HOUR).then(() => server.stop())));
    await Promise.all(servers.map((server) => server.start()));
    await expect.poll(async () => (await buyer.told()).length).toBeGreaterThanOrEqual(count);
  }
  await servers[1].stop();
  expect(await buyer.told()).toEqual([...Array(30).fill('hour_left'), ...Array(30).fill('opened')]);
});

test('with clocks a minute apart, no bid is taken after the opening', async () => {
  const [fast, slow] = await twoServers();
  const [buyer, suppliers] = [await fast.buyer(), await slow.suppliers(12)];
  const tender = await fast.publish(buyer);
  await slow.advance(Date.parse(tender.deadline) - slow.now() - MINUTE);
  const send = (supplier) =>
    supplier.call('POST', `/tenders/${tender.id}/bids`, { price: 1, deliveryDays: 1, validityDays: 1 });
  const racing = suppliers.slice(1).map(send);
  await Promise.race(racing);
  await fast.passDeadline(tender);
  const { items } = await buyer.get(`/tenders/${tender.id}/bids`);

  expect((await send(suppliers[0])).body.code).toBe('deadline_passed');
  expect((await Promise.all(racing)).filter(({ status }) => status === 200)).toHaveLength(items.length);
});

test('killing one loses nothing', async () => {
  const [first, second] = await twoServers();
  const stream = await createBidStream(first);
  await stream.run(() => stream.flows(12).then(() => first.stop('SIGKILL')));
  expect(await stream.expectWhole(second)).toBeGreaterThan(0);
});

test('a restart of PostgreSQL under load gives a clear error, and then all works again', async () => {
  const [first, second] = await twoServers();
  const stream = await createBidStream(first);
  await stream.run(async () => {
    for (const mode of ['fast', 'immediate']) {
      await stream.flows(6);
      const refused = stream.refusals.length;
      postgres.stop(mode);
      await expect.poll(() => stream.refusals.length).toBeGreaterThan(refused + 4);
      postgres.start();
    }
    await stream.flows(6);
  });
  expect([...new Set(stream.refusals.map(({ status, body }) => `${status} ${body.code}`))], first.log).toEqual([
    '503 unavailable',
  ]);
  await stream.expectWhole(second);
  await expectPollWoken(first, second);
});

test('an opening on one waits for the bids that reached the other in time, and for no others', async () => {
  const [taker, opener] = await twoServers();
  await expectRushJudgedByArrival({
    taker,
    opener,
    async hold({ id }) {
      const other = new pg.Client(taker.databaseUrl);
      await other.connect();
      await other.query('begin');
      await other.query('select from tenders where id = $1 for update', [id]);
      return () => other.end();
    },
  });
});

test('an opening does not wait for a server that has died', async () => {
  const [first, second] = await twoServers();
  const buyer = await first.buyer();
  const tender = await first.publish(buyer);
  await first.passDeadline(tender);
  second.process.kill('SIGSTOP');
  const reading = buyer.get(`/tenders/${tender.id}`);
  await first.stranger.get('/health');
  await second.stop('SIGKILL');
  expect(await reading).toMatchObject({ status: 'evaluating', openedAt: expect.any(String) });
});
