import { relative } from 'node:path';

import { buildIfStale, filesUnder } from './ifStale';
import { bundleServer, SERVER_ENTRIES, SERVER_INPUTS, SERVER_SOURCE } from './server';

/**
 * A bundler changes what code does, so Vitest never runs the server's source. It gets the server bundled as it ships,
 * except that every module is an entry too, which lets a test call it, or start a server with a clock of its own.
 */
export default function buildServerModules(): Promise<void> {
  const modules = filesUnder(SERVER_SOURCE)
    .filter((file) => /(?<!\.d)\.ts$/.test(file))
    .map((file) => [relative(SERVER_SOURCE, file).replace(/\.ts$/, ''), file]);
  return buildIfStale('.cache/server-modules', SERVER_INPUTS, (outdir) =>
    bundleServer(outdir, { ...Object.fromEntries(modules), ...SERVER_ENTRIES }),
  );
}
