import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';

/** `expo run` makes the last two, and fills them with gigabytes and with links to folders. */
const NOT_SOURCE = /^(node_modules|test|\.expo|android|ios)$/;
const SHARED_SOURCES = ['package.json', 'package-lock.json', 'tsconfig.base.json'];

export function filesUnder(dir: string): string[] {
  return readdirSync(dir, { withFileTypes: true })
    .filter(({ name }) => !NOT_SOURCE.test(name))
    .flatMap((entry) => (entry.isDirectory() ? filesUnder(join(dir, entry.name)) : [join(dir, entry.name)]));
}

/** Makes `outDir` afresh, unless it was made from these very sources. */
export async function buildIfStale(
  outDir: string,
  sourceDirs: string[],
  make: (outDir: string) => Promise<void>,
): Promise<void> {
  const hash = createHash('sha256');
  for (const file of [...SHARED_SOURCES, ...['scripts/builds', ...sourceDirs].flatMap(filesUnder)].sort())
    hash.update(file).update(readFileSync(file));
  const fingerprint = hash.digest('hex');
  const stamp = join('.cache', `${basename(outDir)}.built`);
  if (existsSync(outDir) && existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint) return;

  console.error(`Building ${outDir}…`);
  for (const path of [stamp, outDir]) rmSync(path, { recursive: true, force: true });
  await make(outDir);
  mkdirSync('.cache', { recursive: true });
  writeFileSync(stamp, fingerprint);
}
