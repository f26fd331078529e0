import { test as base, expect } from '@playwright/test';

import { App } from './app';
import { tlsSettings } from './certificate';
import { launchServer } from '../../server/test/support/launch';
import { startMailServer } from '../../server/test/support/mailServer';

/** The browser itself notes each refused or failed request, and a blocked worker, which tests bring about on purpose. */
const BROWSER_NOTE = /^(Failed to load resource|Service Worker registration blocked by Playwright)/;

export { expect };

export const test = base.extend({
  settings: [{}, { option: true }],
  /** Gives the server an SMTP server, which tests read as `server.mail`. */
  mailOn: [false, { option: true }],
  /** The start of the one error that the test makes the server log. */
  loggedError: ['', { option: true }],

  /** A real server with an empty database, over HTTPS. */
  server: async ({ settings, mailOn, loggedError }, provide) => {
    const mail = mailOn ? await startMailServer() : undefined;
    const server = await launchServer({ ...tlsSettings, ...mail?.settings, ...settings });
    await provide(Object.assign(server, { mail }));
    await server.dispose();
    await mail?.stop();
    expect(server.log).toContain(loggedError);
    expect(server.log.replace(loggedError, '')).not.toContain('Error');
  },

  /** Opens the app in a new browser, signed in as `account` if one is given. Its console must stay clean. */
  open: async ({ browser, server }, provide) => {
    const [contexts, complaints] = [[], []];
    await provide(async (account = null, path = '/', options = {}) => {
      const session =
        account && JSON.stringify({ version: 0, state: { session: { token: account.token, user: account.user } } });
      const origins = session ? [{ origin: server.url, localStorage: [{ name: 'session', value: session }] }] : [];
      const context = await browser.newContext({ storageState: { cookies: [], origins }, ...options });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => complaints.push(error.stack));
      page.on(
        'console',
        (line) =>
          ['error', 'warning'].includes(line.type()) && !BROWSER_NOTE.test(line.text()) && complaints.push(line.text()),
      );
      const app = new App(page, server);
      await app.goTo(path);
      // Tests that cut the network must not cut off the icons' font as it loads.
      await page.waitForFunction(() => [...document.fonts].some(({ status }) => status === 'loaded'));
      return app;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(complaints).toEqual([]);
  },
});
