import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      { extends: true, test: { name: 'models', include: ['models/test/*.test.ts'] } },
      { extends: true, test: { name: 'server', include: ['server/test/*.test.ts'] } },
      {
        extends: true,
        test: { name: 'operations', include: ['server/test/operations/*.test.ts'], testTimeout: 600_000 },
      },
    ],
  },
});
