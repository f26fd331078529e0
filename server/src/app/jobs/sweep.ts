import { setMaxListeners } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';

import { DAY, SECOND } from '@tender/models';

import { announceTenders } from './announcements';
import { queueDigests } from './digests';
import { abandonStrandedMail } from './mailQueue';
import { makeMailRuns } from './mailRuns';
import { purgeAccounts } from './purge';
import { sendReminders } from './reminders';
import { endIdleSessions, storeWaitingSessions } from '../../features/accounts/sessions';
import { removeLooseFiles } from '../../features/attachments/looseFiles';
import { removeAbandonedUploads } from '../../features/attachments/staging';
import { indexStaleWords } from '../../features/tenders/words';
import { deleteInSlices } from '../../platform/database/slices';
import { ignoring } from '../../platform/expected';
import { forgetOldSendings } from '../../purchase/allowances';
import type { Context } from '../../purchase/context';
import { openDueTenders } from '../../purchase/opening';
import { forgetOldUsage } from '../../purchase/usage';
import { deliverQueued } from '../../purchase/write';

const RETRY_KEY_LIFE = 30 * DAY;

const forgetOldRetryKeys = ({ db, now }: Context): Promise<void> =>
  deleteInSlices(db, 'retryKeys', 'createdAt', '<=', now() - RETRY_KEY_LIFE);

/** What a crash or a full disk left in the queue. */
async function deliverLeftNotices(context: Context): Promise<void> {
  const left = await context.db.selectFrom('queuedNotices').select('num').orderBy('num').execute();
  await deliverQueued(
    context,
    left.map(({ num }) => num),
  );
}

type Job = (context: Context) => Promise<void>;

/** A few at a time, as a server that stops waits for its jobs. */
const indexLongTexts: Job = ({ database }) => indexStaleWords(database, 5);

/** Someone is waiting for these, so they run every second. */
const promptJobs: Job[] = [announceTenders, queueDigests, makeMailRuns, indexLongTexts];

const jobs: Job[] = [
  openDueTenders,
  sendReminders,
  deliverLeftNotices,
  (context) => context.room.freeing(() => purgeAccounts(context)),
  removeLooseFiles,
  removeAbandonedUploads,
  ({ room }) => room.keepReserve(),
  storeWaitingSessions,
  endIdleSessions,
  forgetOldRetryKeys,
  forgetOldSendings,
  ({ db, now }) => forgetOldUsage(db, now()),
  abandonStrandedMail,
  ...promptJobs,
];

/** Every job is safe to run on several servers at once. One that fails does not hold up the rest. */
export async function sweep(context: Context): Promise<void> {
  for (const job of jobs) await job(context).catch(context.reportError);
}

/**
 * Runs each job now and from then on, by itself, so that a long purge delays no opening or reminder.
 * The returned function stops them, once those under way have ended.
 */
export function keepSweeping(context: Context): () => Promise<void> {
  const stopped = new AbortController();
  setMaxListeners(jobs.length, stopped.signal);
  const loops = jobs.map(async (job) => {
    const pause = promptJobs.includes(job) ? SECOND : 10 * SECOND;
    while (!stopped.signal.aborted) {
      await job(context).catch(context.reportError);
      await delay(pause, null, { signal: stopped.signal }).catch(ignoring('ABORT_ERR'));
    }
  });
  return async () => {
    stopped.abort();
    await Promise.all(loops);
  };
}
