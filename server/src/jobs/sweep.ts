import { DAY, SECOND } from '@tender/models';

import { purgeAccounts } from './purge';
import { sendReminders } from './reminders';
import { endIdleSessions } from '../accounts/sessions';
import { removeAbandonedUploads } from '../attachments/staging';
import type { Context } from '../core/context';
import { removeLooseFiles } from '../files/looseFiles';
import { openDueTenders } from '../tenderChange/opening';

const PAUSE = 10 * SECOND;
const RETRY_KEY_LIFE = 30 * DAY;

async function forgetOldRetryKeys({ db, now }: Context): Promise<void> {
  await db
    .deleteFrom('retryKeys')
    .where('createdAt', '<', now() - RETRY_KEY_LIFE)
    .execute();
}

const jobs: ((context: Context) => Promise<void>)[] = [
  openDueTenders,
  sendReminders,
  purgeAccounts,
  removeLooseFiles,
  removeAbandonedUploads,
  endIdleSessions,
  forgetOldRetryKeys,
];

/** Every job is safe to run on several servers at once. One that fails does not hold up the rest. */
export async function sweep(context: Context): Promise<void> {
  for (const job of jobs) await job(context).catch(context.reportError);
}

/** Sweeps now and from then on. The returned function stops it, once the sweep under way has ended. */
export function keepSweeping(context: Context): () => Promise<void> {
  let running = sweep(context);
  const timer = setInterval(() => (running = running.then(() => sweep(context))), PAUSE);
  return () => {
    clearInterval(timer);
    return running;
  };
}
