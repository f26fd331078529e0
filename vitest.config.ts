import { resolve } from 'node:path';

import { defineConfig } from 'vitest/config';

const [SERVER, MODULES, WEB_APP] = ['server', 'serverModules', 'webApp'].map((name) => `scripts/builds/${name}.ts`);
const MODULES_DIR = resolve('.cache/server-modules');
/** The one file that loads the web app has a project of its own, so that no other waits for the export. */
const TRANSPORT = 'server/test/operations/transport.test.ts';
/** Projects start in the order of their names, so the longest files are in the two that start first. */
const [SEAL, EXHAUSTIVE] = ['server/test/seal/*.test.ts', 'server/test/{badInput,sequences}.test.ts'];
/** It keeps one core busy for minutes, so .ci/run starts it beside the rest. */
const PACKAGE = 'server/test/services/package.test.ts';

/** An import of the server's source gives that module of the bundle, which Node loads as it does the one that ships. */
const serverProject = (name, files, { exclude = [], setUp = [] } = {}) => ({
  extends: true,
  test: {
    name,
    include: [files].flat(),
    exclude,
    globalSetup: [MODULES, ...setUp],
    alias: [{ find: /^(?:\.\.\/)+(?:server\/)?src\/(.+)$/, replacement: `${MODULES_DIR}/$1.js` }],
    server: { deps: { external: [/\/server-modules\//] } },
  },
});

export default defineConfig({
  test: {
    // A worker loads the server and warms it up once, for all of its files.
    isolate: false,
    restoreMocks: true,
    maxWorkers: '100%',
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000 } },
    projects: [
      serverProject('confidentiality', SEAL),
      serverProject('exhaustive', EXHAUSTIVE),
      { extends: true, test: { name: 'models', include: ['models/test/*.test.ts'] } },
      serverProject('server', 'server/test/*.test.ts', { exclude: [EXHAUSTIVE] }),
      serverProject('operations', 'server/test/operations/*.test.ts', { exclude: [TRANSPORT], setUp: [SERVER] }),
      serverProject('transport', TRANSPORT, { setUp: [SERVER, WEB_APP] }),
      // These need what .ci/run installs.
      serverProject('postgres', [SEAL, 'server/test/*.test.ts'], { setUp: ['server/test/support/postgresForAll.ts'] }),
      serverProject('services', 'server/test/services/*.test.ts', { exclude: [PACKAGE], setUp: [SERVER] }),
      serverProject('package', PACKAGE),
    ],
  },
});
