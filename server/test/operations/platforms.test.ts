import { readdirSync, rmSync, writeSync } from 'node:fs';
import { open } from 'node:fs/promises';
import { join } from 'node:path';

import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';

import { backUp, restore } from '../../src/app/commands/backup';
import { readSettings } from '../../src/app/settings';
import { pdf, scratchDir } from '../support/files';
import { runCli } from '../support/launch';
import { sharedWorld } from '../support/world';

const world = sharedWorld();

/** Windows flushes only a handle that may write, which a folder's never does. */
async function flushAsWindowsDoes() {
  const handle = await open('package.json');
  const handles = Object.getPrototypeOf(handle);
  await handle.close();
  const { sync } = handles;
  vi.spyOn(handles, 'sync').mockImplementation(async function () {
    writeSync(this.fd, '');
    return sync.call(this);
  });
  vi.spyOn(process, 'platform', 'get').mockReturnValue('win32');
  onTestFinished(() => void vi.restoreAllMocks());
}

test("uploads, copies, a backup and its restore work under Windows's rule for flushing", async () => {
  const scratch = scratchDir();
  onTestFinished(() => rmSync(scratch, { recursive: true }));
  const buyer = await world.buyer();
  const { id } = await world.draft(buyer);
  await flushAsWindowsDoes();

  await buyer.upload('tender', id, 'drawing.pdf', pdf());
  await buyer.post(`/tenders/${id}/duplicate`);
  await backUp(readSettings({ DATA_DIR: world.dataDir }), join(scratch, 'backup'));
  await restore(readSettings({ DATA_DIR: join(scratch, 'restored') }), join(scratch, 'backup'));
  expect(readdirSync(join(scratch, 'restored', 'files'))).toHaveLength(2);
});

test("a commit asks macOS to empty the drive's cache", async () => {
  expect((await sql`select * from pragma_fullfsync`.execute(world.context.db)).rows).toEqual([{ fullfsync: 1 }]);
});

test.each([
  ['20.18.3', 1],
  ['20.19.2', 0],
  ['23.11.0', 1],
  ['26.0.0', 0],
  ['27.0.0', 1],
])('on Node %s, the command ends with %i', (node, status) => {
  const pretence = `Object.defineProperty(process.versions, 'node', { value: '${node}' })`;
  const answer = runCli(['--version'], {
    NODE_OPTIONS: `--import=data:text/javascript,${encodeURIComponent(pretence)}`,
  });
  expect([answer.status, answer.stderr.includes(`does not run on Node ${node}. Install one of these: 20`)]).toEqual([
    status,
    status === 1,
  ]);
});
