import { execFile } from 'node:child_process';
import { existsSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { expect, onTestFinished, test } from 'vitest';

import { version } from '../../../package.json';
import { scratchDir } from '../support/files';
import { launchServer } from '../support/launch';

// Optimising SQLite, which each install may compile, would take most of the test's time.
const env = { ...process.env, CFLAGS: '-O0' };
const run = async (cwd, command, ...args) =>
  (await promisify(execFile)(command, args, { cwd, env, maxBuffer: 2 ** 26 })).stdout.trim();

const sources = {
  'npm pack': async (dir) =>
    join(dir, (await run('.', 'npm', 'pack', '--silent', '--pack-destination', dir)).split('\n').at(-1)),
  'a git URL': async () => `git+file://${process.cwd()}`,
};

test.each(Object.keys(sources))(
  'from %s it installs outside the checkout and runs whole, without Expo',
  { timeout: 1_500_000 },
  async (source) => {
    const dir = scratchDir();
    onTestFinished(() => rmSync(dir, { recursive: true }));
    writeFileSync(join(dir, 'package.json'), '{}');
    await run(dir, 'npm', 'install', await sources[source](dir));
    expect(
      ['expo', 'react-native', 'typescript'].filter((name) => existsSync(join(dir, 'node_modules', name))),
    ).toEqual([]);
    expect(readdirSync(join(dir, 'node_modules/tender-management/deploy'))).toEqual(readdirSync('deploy'));

    const cli = join(dir, 'node_modules/.bin/tender-management');
    expect(await run(dir, cli, '--version')).toBe(version);
    expect(await run(dir, cli, '--help')).toMatch(/serve.*backup.*restore.*reset-link.*DATA_DIR/s);

    const server = await launchServer({}, { cli });
    onTestFinished(server.dispose);
    const [, script] = /src="([^"]+)"/.exec((await server.stranger.call('GET', '/')).text);
    const buyer = await server.buyer();
    const { id } = await server.awarded(buyer, await server.supplier());
    for (const path of [script, '/docs/static/swagger-ui.css', `/tenders/${id}/record?format=xlsx`])
      expect((await buyer.call('GET', path)).status, path).toBe(200);
  },
);
