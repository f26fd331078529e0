import { createHash } from 'node:crypto';
import { cpSync, mkdtempSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { expect, test as base } from './fixtures';
import { buildServiceWorker } from '../../scripts/builds/serviceWorker';
import { quietBrowser, systemChromium } from '../../scripts/chromium';
import { launchServer } from '../../server/test/support/launch';

/**
 * Turns a web build into another release, as a build of changed sources would: every script has another hash, the
 * old ones are gone, and the worker is built for the new ones. Each script notes its release in `window.releases`.
 */
async function reissue(webDir, release) {
  const rehashed = (text) =>
    text.replace(/(?<=-)[\w-]{8}(?=\.js\b)/g, (hash) => createHash('md5').update(hash).digest('hex').slice(0, 8));
  for (const { parentPath, name } of readdirSync(webDir, { recursive: true, withFileTypes: true })) {
    const file = join(parentPath, name);
    if (/\.(br|gz)$/.test(name)) rmSync(file);
    if (!/\.(js|html)$/.test(name)) continue;
    const note = name.endsWith('.js') ? `\n;(window.releases ??= {})[import.meta.url] = ${release};` : '';
    writeFileSync(file, rehashed(readFileSync(file, 'utf8')) + note);
    renameSync(file, join(parentPath, rehashed(name)));
  }
  await buildServiceWorker(webDir);
}

/** The newest release of which the page has run a script, or nothing while it loads. */
export const releaseOf = ({ page }) =>
  page.evaluate(() => Math.max(1, ...Object.values(window.releases ?? {}))).catch(() => undefined);

export const cachedPaths = ({ page }) =>
  page.evaluate(async () => {
    const requests = await Promise.all((await caches.keys()).map(async (name) => (await caches.open(name)).keys()));
    return requests.flat().map(({ url }) => new URL(url).pathname);
  });

/** Waits until the worker controls the page and holds every script, font and picture that it has used. */
export async function installed(app) {
  await app.page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
  const loaded = await app.page.evaluate(() =>
    performance.getEntriesByType('resource').map(({ name }) => new URL(name).pathname),
  );
  const used = loaded.filter((path) => path.startsWith('/app/assets/'));
  await expect.poll(() => cachedPaths(app)).toEqual(expect.arrayContaining(used));
}

/** Stops the server and empties the browser's own cache, so that only the worker can answer. */
export async function takeServerAway({ page, server }) {
  await server.stop();
  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
}

/** Playwright keeps every page in view, so the page is told otherwise. */
export const setVisibility = ({ page }, state) =>
  page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);

export { expect };

export const test = base.extend({
  serviceWorkers: 'allow',
  // The headless shell has no alerts.
  channel: 'chromium',
  launchOptions: { executablePath: systemChromium(), args: quietBrowser },

  /** Runs from a copy of the build, which `upgrade` replaces. It speaks HTTP, as no worker loads under the tests' certificate. */
  server: async ({ settings }, provide) => {
    const home = mkdtempSync(resolve('.cache/release-'));
    cpSync('dist', home, { recursive: true });
    const server = await launchServer(settings, { cli: join(home, 'server/cli.js') });
    let release = 1;
    async function upgrade() {
      await server.stop();
      await reissue(join(home, 'web'), ++release);
      await server.start();
    }
    await provide(Object.assign(server, { upgrade }));
    await server.dispose();
    rmSync(home, { recursive: true });
    expect(server.log).not.toContain('Error');
  },
});
