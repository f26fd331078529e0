import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** The system's Chromium. Without one, Playwright uses its own. */
export function systemChromium(): string | undefined {
  const folders = (process.env.PATH ?? '').split(delimiter);
  return ['chromium', 'chromium-browser']
    .flatMap((name) => folders.map((folder) => join(folder, name)))
    .find(existsSync);
}

/** Keeps the browser from calling its maker's servers. */
export const quietBrowser = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--disable-quic',
];
