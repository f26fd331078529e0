import { defineConfig } from '@playwright/test';

import { quietBrowser, systemChromium } from './scripts/chromium';

/** Whole jobs, every screen at every size, and every write on a failing connection. Only .ci/run runs them. */
const SLOW = ['jobs', 'itemFlow', 'cleaningContract', 'lastMinutes', 'keyboard', 'screens', 'everyWrite'].map(
  (name) => `${name}.spec.ts`,
);

export default defineConfig({
  testDir: 'e2e',
  projects: [
    { name: 'app', testIgnore: ['deployed/**', 'engines/**', ...SLOW] },
    { name: 'slow', testMatch: SLOW },
    // These two need what .ci/run installs.
    { name: 'deployed', testDir: 'e2e/deployed' },
    { name: 'engines', testDir: 'e2e/engines', timeout: 360_000, expect: { timeout: 60_000 } },
  ],
  globalSetup: ['./scripts/builds/server.ts', './scripts/builds/webApp.ts', './e2e/support/certificate.ts'],
  fullyParallel: true,
  workers: '100%',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    // A worker would hide requests from the tests that intercept them.
    serviceWorkers: 'block',
    // The certificate comes from an authority that the tests make for themselves.
    ignoreHTTPSErrors: true,
    launchOptions: { executablePath: systemChromium(), args: quietBrowser },
  },
});
