import { outbox } from '@/services/core/writes';
import { reportError } from '@/utils/report';

import { forgetEarlierRelease, takeOverEarlierRelease } from './earlierRelease';
import { closeFiles, tidyFiles } from './unsentFiles';

// All that the session needs to know of drafts and unconfirmed writes. The app runs on if the device fails at any of it.

let opened: AbortController | undefined;

/** Brings this account's into this tab. Any other account's leave the device. */
export async function openUnsent(ownerId: string): Promise<void> {
  closeUnsent();
  const { signal } = (opened = new AbortController());
  try {
    await outbox.open(ownerId);
    await takeOverEarlierRelease(outbox, ownerId, signal);
    if (!signal.aborted) tidyFiles().catch(reportError);
  } catch (error) {
    reportError(error);
  }
}

/** This tab lets go of them, and they stay on the device for their account's next sign-in. */
export function closeUnsent(): void {
  opened?.abort();
  outbox.close();
  closeFiles();
}

/** Closes them, and removes them from the device. */
export async function forgetUnsent(): Promise<void> {
  closeUnsent();
  await Promise.all([outbox.forget(), forgetEarlierRelease(), tidyFiles()]).catch(reportError);
}
