import { chmodSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { build } from 'esbuild';

import { buildIfStale } from './ifStale';

export const SERVER_SOURCE = 'server/src';
export const SERVER_INPUTS = ['models', SERVER_SOURCE];
/** The files that Node starts, by their names in the bundle. */
export const SERVER_ENTRIES = { cli: 'server/src/app/cli.ts', thread: 'server/src/app/threadJobs.ts' };

/** One bundle starts far sooner than a tree of modules. Only what has binaries or assets of its own stays outside. */
export async function bundleServer(outdir: string, entryPoints: Record<string, string>): Promise<void> {
  const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8')) as { dependencies: object };
  await build({
    entryPoints,
    outdir,
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    // Node keeps a script's text in memory. Names stay, for stack traces.
    minifyWhitespace: true,
    lineLimit: 200,
    legalComments: 'linked',
    // A mistake in a dependency's manifest is nothing that an operator can act on.
    logOverride: { 'package.json': 'silent' },
    external: [...Object.keys(dependencies), 'pg-native'],
    banner: {
      js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
    },
  });
  chmodSync(join(outdir, 'cli.js'), 0o755);
}

/** Also the global set-up of every test runner that launches the built server. */
export default function buildServer(): Promise<void> {
  return buildIfStale('dist/server', SERVER_INPUTS, (outdir) => bundleServer(outdir, SERVER_ENTRIES));
}
