import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { StartupError } from '../startupError';

/** A backup or a restore makes this file before any other, and removes it last. */
export const unfinishedMark = (folder: string): string => join(folder, 'unfinished-copy');

/** Half a copy is never taken for a whole one, or for a new folder. */
export function requireWhole(folder: string): void {
  if (!existsSync(unfinishedMark(folder))) return;
  throw new StartupError(
    `${folder} holds a restore or a backup that has not finished. If it was cut short, run the same command again.`,
  );
}
