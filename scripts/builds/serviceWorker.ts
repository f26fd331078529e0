import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join, relative, sep } from 'node:path';

import { build } from 'esbuild';

/** Writes the worker for the exported app in `webDir`. It names every file, so it changes whenever one of them does. */
export async function buildServiceWorker(webDir: string): Promise<void> {
  const urlOf = (file: string): string => encodeURI(`/app/${relative(webDir, file).replaceAll(sep, '/')}`);
  const page = readFileSync(join(webDir, 'index.html'), 'utf8');
  const hashed = ['_expo', 'assets']
    .flatMap((folder) => readdirSync(join(webDir, folder), { recursive: true, withFileTypes: true }))
    .filter((entry) => entry.isFile())
    .map(({ parentPath, name }) => urlOf(join(parentPath, name)));
  const unhashed = ['index.html', 'favicon.ico', 'manifest.webmanifest', 'icons/icon-192.png']
    .map((name) => join(webDir, name))
    .map((file) => ({ url: urlOf(file), revision: createHash('sha256').update(readFileSync(file)).digest('hex') }));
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
