// The set-up of docs/operating.md, from the files in deploy/. Only addresses and folders are changed.
import { basename } from 'node:path';
import { parseEnv } from 'node:util';

import { startCaddy } from './caddy';
import { test as base, expect } from './fixtures';
import { startMailpit } from './mailpit';
import { deployFile, unitCommand, unitValue } from '../../server/test/support/deployFiles';
import { launchServer } from '../../server/test/support/launch';
import { freePort } from '../../server/test/support/postgresServer';

export { expect };

export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  mailpit: async ({}, provide) => {
    const mailpit = await startMailpit();
    await provide(mailpit);
    await mailpit.stop();
  },

  /** Everyone reaches it through Caddy. */
  server: async ({ mailpit }, provide) => {
    const [site, port] = [`127.0.0.1:${await freePort()}`, await freePort()];
    const onLoopback = (name) =>
      deployFile(name)
        .replace('tenders.example.com', site)
        .replace(/\b8080\b/, String(port));
    const withMailOn = onLoopback(basename(unitValue('EnvironmentFile')))
      .replace(/^#(?=\w+=)/gm, '')
      .replace(/smtp:\S+/, mailpit.smtpUrl);
    const settings = parseEnv(withMailOn);
    delete settings.DATA_DIR;

    // A launched server gets a scratch folder, and no rate limits unless it asks.
    const server = await launchServer({ RATE_LIMITS: 'on', ...settings }, unitCommand());
    try {
      server.url = settings.PUBLIC_URL;
      const stopCaddy = await startCaddy(onLoopback('Caddyfile'), server.url);
      await provide(server);
      await stopCaddy();
    } finally {
      await server.dispose();
    }
    expect(server.log).not.toContain('Error');
  },
});
