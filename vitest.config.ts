import { defineConfig } from 'vitest/config';

const [SERVER, WEB_APP] = ['scripts/builds/server.ts', 'scripts/builds/webApp.ts'];
/** The one file that loads the web app has a project of its own, so that no other waits for the export. */
const TRANSPORT = 'server/test/operations/transport.test.ts';
/** By far the longest file. Projects start in the order of their names, so its own project starts it first. */
const SEAL = 'server/test/seal.test.ts';

const project = (name, files, options = {}) => ({ extends: true, test: { name, include: [files], ...options } });

export default defineConfig({
  test: {
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000 } },
    projects: [
      project('confidentiality', SEAL),
      project('models', 'models/test/*.test.ts'),
      project('server', 'server/test/*.test.ts', { exclude: [SEAL] }),
      project('operations', 'server/test/operations/*.test.ts', { exclude: [TRANSPORT], globalSetup: SERVER }),
      project('transport', TRANSPORT, { globalSetup: [SERVER, WEB_APP] }),
      // These two need what .ci/run installs.
      project('postgres', 'server/test/*.test.ts', { globalSetup: 'server/test/support/postgresForAll.ts' }),
      project('services', 'server/test/services/*.test.ts', { globalSetup: SERVER }),
    ],
  },
});
