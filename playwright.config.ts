import { defineConfig } from '@playwright/test';

import { quietBrowser, systemChromium, systemHeadlessShell } from './scripts/chromium';

export default defineConfig({
  testDir: 'e2e',
  projects: [
    { name: 'acceptance', testMatch: 'acceptance.spec.ts' },
    // These two need what .ci/run installs. They have the longest tests, so they start first.
    { name: 'engines', testDir: 'e2e/engines', timeout: 360_000, expect: { timeout: 60_000 } },
    { name: 'deployed', testDir: 'e2e/deployed' },
    { name: 'app', testIgnore: ['acceptance.spec.ts', 'deployed/**', 'engines/**'] },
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
    launchOptions: { executablePath: systemHeadlessShell() ?? systemChromium(), args: quietBrowser },
  },
});
