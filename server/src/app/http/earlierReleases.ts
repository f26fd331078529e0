import { createHash } from 'node:crypto';
import { existsSync, statSync } from 'node:fs';
import { chmod, cp, readdir, readFile, rename, rm, utimes } from 'node:fs/promises';
import { join } from 'node:path';

/** The build names everything in this folder after its content. */
export const HASHED_FOLDER = 'assets';

const EARLIER_RELEASES_KEPT = 5;

/**
 * A tab that stays open across an upgrade may yet ask for a script of its own release, which the upgrade has removed.
 * So each release leaves a copy of its files in the data folder. Gives the folders of the earlier ones, newest first.
 */
export async function archiveRelease(webDir: string, dataDir: string): Promise<string[]> {
  const archive = join(dataDir, 'web-app');
  const page = await readFile(join(webDir, 'index.html'));
  const own = join(archive, createHash('sha256').update(page).digest('hex').slice(0, 16));
  if (!existsSync(own)) {
    const draft = join(archive, 'draft');
    await cp(join(webDir, HASHED_FOLDER), join(draft, HASHED_FOLDER), { recursive: true });
    // A copy keeps its original's permissions, and everything in the data folder is for its owner only.
    for (const name of await readdir(draft, { recursive: true }))
      await chmod(join(draft, name), statSync(join(draft, name)).isDirectory() ? 0o700 : 0o600);
    await rename(draft, own);
  }
  await utimes(own, new Date(), new Date());

  const earlier = (await readdir(archive))
    .map((name) => join(archive, name))
    .filter((folder) => folder !== own)
    .sort((one, other) => statSync(other).mtimeMs - statSync(one).mtimeMs);
  for (const folder of earlier.slice(EARLIER_RELEASES_KEPT)) await rm(folder, { recursive: true });
  return earlier.slice(0, EARLIER_RELEASES_KEPT);
}
