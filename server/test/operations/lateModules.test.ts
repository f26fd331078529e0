// A fault in a module that is loaded on first use shows only then. So the server that ships is made to use each one.
import { execFile } from 'node:child_process';
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { promisify } from 'node:util';

import { fileTypes } from '@tender/models';
import { strToU8, zipSync } from 'fflate';
import { expect, onTestFinished, test } from 'vitest';

import { formWithFile } from '../support/client';
import { scratchDir } from '../support/files';
import { CLI, launchServer, runCli } from '../support/launch';
import { startMailServer } from '../support/mailServer';
import { freePort } from '../support/postgresServer';

function lateChunks() {
  const scripts = readdirSync(dirname(CLI)).filter((name) => name.endsWith('.js'));
  const code = scripts.map((name) => readFileSync(join(dirname(CLI), name), 'utf8')).join('\n');
  return [...code.matchAll(/\bimport\(\s*"\.\/([^"]+)"\s*\)/g)].map(([, name]) => name);
}

async function launch(settings) {
  const server = await launchServer(settings);
  onTestFinished(server.dispose);
  return server;
}

async function attachOfficeFiles(server, buyer) {
  const draft = await server.draft(buyer);
  for (const extension of ['docx', 'xlsx']) {
    const partList = `<Types><Override ContentType="${fileTypes[extension]}.main+xml"/></Types>`;
    const file = Buffer.from(zipSync({ '[Content_Types].xml': strToU8(partList) }));
    const { id } = await buyer.upload('tender', draft.id, `offer.${extension}`, file);
    expect((await buyer.call('GET', `/attachments/${id}`)).bytes).toEqual(file);
  }
}

async function buyWithSpreadsheets(server, buyer) {
  const workbookAt = async (account, path) => {
    const { status, text, bytes } = await account.call('GET', path);
    expect([status, text.slice(0, 2)], path).toEqual([200, 'PK']);
    return bytes;
  };
  const list = await buyer.post('/item-lists', formWithFile({}, 'list.csv', 'Description,Quantity\nBolts,3'));
  expect(JSON.stringify(list)).toContain('Bolts');

  const [tender, supplier] = [await server.listed(buyer, 1), await server.supplier()];
  const path = `/tenders/${tender.id}`;
  const sheet = await workbookAt(supplier, `${path}/price-sheet`);
  await supplier.post(`${path}/price-sheet`, formWithFile({}, 'prices.xlsx', sheet));
  const bid = await server.bidLines(supplier, tender, [5]);
  await server.passDeadline(tender);
  await buyer.post(`${path}/award`, { bidId: bid.id });
  for (const file of [`${path}/record?format=xlsx`, '/awards/export']) await workbookAt(buyer, file);
}

/** A small grid is worked out without a thread. */
async function readLargeGrid(server, buyer) {
  const { tender } = await server.listOpened(buyer, 1000, Array(6).fill(Array(1000).fill(5)));
  expect((await buyer.get(`/tenders/${tender.id}/item-prices`)).baskets).not.toEqual([]);
}

/** Not by `runCli`, which would keep this process from answering as the mail server. */
async function runCommands(env, scratch) {
  for (const args of [['backup', join(scratch, 'backup')], ['mail-test', 'ann@example.com'], ['buyer-link']])
    await promisify(execFile)(process.execPath, [CLI, ...args], { env });
}

/** The tests in services/ run these two against the real thing. */
async function callAbsentServices(settings) {
  const nobody = `127.0.0.1:${await freePort()}`;
  const bucket = { S3_URL: `http://${nobody}/tenders`, S3_ACCESS_KEY: 'a', S3_SECRET_KEY: 'b' };
  for (const service of [{ DATABASE_URL: `postgres://tests@${nobody}/tenders` }, bucket])
    expect(runCli(['serve'], { ...settings, ...service }).stderr).toContain('ECONNREFUSED');
}

test('the built server uses every module that it loads late', async () => {
  const [scratch, post] = [scratchDir(), await startMailServer()];
  onTestFinished(() => post.stop().then(() => rmSync(scratch, { recursive: true })));
  const noting = {
    NODE_OPTIONS: `--import=${new URL('../support/noteLoads.mjs', import.meta.url)}`,
    LOADS_FILE: join(scratch, 'loads'),
  };

  const server = await launch({ ...noting, ...post.settings });
  const buyer = await post.confirm(await server.buyer());
  await attachOfficeFiles(server, buyer);
  await buyWithSpreadsheets(server, buyer);
  await readLargeGrid(server, buyer);
  await runCommands({ ...noting, ...post.settings, DATA_DIR: server.dataDir }, scratch);
  await callAbsentServices({ ...noting, DATA_DIR: join(scratch, 'data') });
  expect((await launch({ ...noting, HOST: '0.0.0.0' })).url).toMatch(/^https:/);

  const loaded = readFileSync(noting.LOADS_FILE, 'utf8')
    .split('\n')
    .map((url) => basename(url));
  expect(lateChunks()).not.toEqual([]);
  expect(
    lateChunks().filter((chunk) => !loaded.includes(chunk)),
    'Late modules that nothing in this file uses yet',
  ).toEqual([]);
});
