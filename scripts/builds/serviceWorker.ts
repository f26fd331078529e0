import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { build } from 'esbuild';

/** Writes the worker for the built app in `webDir`. It names every file, so it changes whenever one of them does. */
export async function buildServiceWorker(webDir: string): Promise<void> {
  const page = readFileSync(join(webDir, 'index.html'), 'utf8');
  const hashed = readdirSync(join(webDir, 'assets')).map((name) => `/app/assets/${name}`);
  const unhashed = ['index.html', 'manifest.webmanifest', 'icons/icon-192.png'].map((name) => ({
    url: `/app/${name}`,
    revision: createHash('sha256')
      .update(readFileSync(join(webDir, name)))
      .digest('hex'),
  }));
  const firstScripts = hashed.filter((url) => page.includes(url)).map((url) => ({ url, revision: null }));

  await build({
    entryPoints: ['mobile/worker/index.ts'],
    outfile: join(webDir, 'service-worker.js'),
    bundle: true,
    minify: true,
    target: 'es2020',
    define: {
      SHELL: JSON.stringify([...unhashed, ...firstScripts]),
      ON_DEMAND: JSON.stringify(hashed.filter((url) => !page.includes(url))),
    },
  });
}
