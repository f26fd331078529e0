import { once } from 'node:events';
import { createServer } from 'node:net';

import { Builder } from 'selenium-webdriver';

import { startDisplay } from './display';
import { DrivenApp, PHONE } from './drivenApp';
import { freePort } from '../../../server/test/support/postgresServer';
import { test as base, expect } from '../fixtures';
import { startProgram } from '../program';

export { expect };

export const test = base.extend({
  engine: [undefined, { option: true }],

  /** A proxy that hangs up, so that nothing leaves the machine even if a new browser has a new reason to call home. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  deadEnd: async ({}, provide) => {
    const proxy = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
    await once(proxy, 'listening');
    const address = `127.0.0.1:${proxy.address().port}`;
    await provide({ proxyType: 'manual', httpProxy: address, sslProxy: address, noProxy: ['127.0.0.1'] });
    proxy.close();
  },

  driverUrl: async ({ engine }, provide) => {
    const display = await startDisplay();
    try {
      const port = await freePort();
      const url = `http://127.0.0.1:${port}`;
      const stop = await startProgram(engine.driver, ['--host=127.0.0.1', `--port=${port}`, ...engine.args], {
        readyUrl: `${url}/status`,
        env: { DISPLAY: display.name, TZ: 'UTC', ...engine.env },
        files: engine.files,
      });
      await provide(url);
      await stop();
    } finally {
      await display.stop();
    }
  },

  /** The browser, at a phone's width. Selenium is given a running driver, so it looks for none to download. */
  app: async ({ engine, server, deadEnd, driverUrl }, provide) => {
    const driver = await new Builder()
      .disableEnvironmentOverrides()
      .usingServer(driverUrl)
      .withCapabilities({ ...engine.capabilities, acceptInsecureCerts: true, proxy: deadEnd })
      .build();
    try {
      const app = new DrivenApp(driver, engine, server);
      await app.resize(PHONE);
      await provide(app);
      if (test.info().status !== 'passed') await app.picture('failure');
    } finally {
      await driver.quit();
    }
  },
});
