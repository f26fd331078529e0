import { defineConfig } from 'vitest/config';

const project = (name, folder, options = {}) => ({
  extends: true,
  test: { name, include: [`${folder}/*.test.ts`], ...options },
});

export default defineConfig({
  test: {
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000 } },
    projects: [
      project('models', 'models/test'),
      project('server', 'server/test'),
      project('operations', 'server/test/operations'),
      // These two need what .ci/run installs.
      project('postgres', 'server/test', { globalSetup: 'server/test/support/postgresForAll.ts' }),
      project('services', 'server/test/services'),
    ],
  },
});
