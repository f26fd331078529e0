import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { strToU8, unzipSync, zipSync } from 'fflate';
import { expect, onTestFinished, test } from 'vitest';

import { formWithFile } from '../support/client';
import { launchServer } from '../support/launch';

const SECRET = 'sealed-note-4711';

test('an uploaded price sheet leaves no trace on disk or in the log, whether it is read or breaks the reader', async () => {
  const server = await launchServer();
  onTestFinished(() => server.dispose());
  const [buyer, supplier] = [await server.buyer(), await server.supplier()];
  const tender = await server.listed(buyer, 1);
  const path = `/tenders/${tender.id}/price-sheet`;
  const send = (file) => supplier.call('POST', path, formWithFile({}, `${SECRET}.xlsx`, file));

  const parts = unzipSync((await supplier.call('GET', path)).bytes);
  const broken = zipSync({ ...parts, 'xl/worksheets/sheet1.xml': strToU8(`<a></${SECRET}>`) });
  expect((await send(broken)).status).toBe(400);
  expect((await send(`Item ID,Unit price,Note\n${tender.items[0].id},5,${SECRET}`)).text).toContain(SECRET);

  await server.stop();
  const files = readdirSync(server.dataDir, { recursive: true, withFileTypes: true }).filter((entry) => entry.isFile());
  const kept = files.map(({ parentPath, name }) => readFileSync(join(parentPath, name), 'latin1'));
  expect([server.log, ...kept].filter((text) => text.includes(SECRET))).toEqual([]);
});
