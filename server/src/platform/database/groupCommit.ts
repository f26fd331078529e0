import { CompiledQuery } from 'kysely';

import type { Database } from './database';
import type { Db } from './tables';

const [BEGIN, UNDO, END] = ['savepoint job', 'rollback to job', 'release job'].map((text) =>
  CompiledQuery.raw(text),
) as [CompiledQuery, CompiledQuery, CompiledQuery];

/** In milliseconds. SQLite works on the event loop, so the rest of a long queue waits for the next turn. */
const LONGEST_GROUP = 10;

interface Job {
  /** Does the work, and gives what settles the caller's promise. */
  run: (trx: Db) => Promise<() => void>;
  fail: (error: unknown) => void;
}

/**
 * SQLite has one writer, and a sync to disk costs more than most writes. So the writes that arrive together share one
 * commit. Each runs alone, in a savepoint that is undone if it fails, and none is answered before the commit is synced.
 */
export function groupCommits(db: Db): Database['transact'] {
  const waiting: Job[] = [];
  let isScheduled = false;

  async function commitSome(): Promise<void> {
    const jobs: Job[] = [];
    try {
      const answers = await db.transaction().execute(async (trx) => {
        const settlers: (() => void)[] = [];
        const until = performance.now() + LONGEST_GROUP;
        while (waiting.length > 0 && performance.now() < until) {
          const job = waiting.shift()!;
          jobs.push(job);
          settlers.push(await job.run(trx));
        }
        return settlers;
      });
      for (const answer of answers) answer();
    } catch (error) {
      // If the transaction could not even begin, it failed for all who wait.
      for (const job of jobs.length > 0 ? jobs : waiting.splice(0)) job.fail(error);
    }
    isScheduled = false;
    schedule();
  }

  function schedule(): void {
    if (isScheduled || waiting.length === 0) return;
    isScheduled = true;
    setImmediate(() => void commitSome());
  }

  return (work) =>
    new Promise((resolve, reject) => {
      async function run(trx: Db): Promise<() => void> {
        await trx.executeQuery(BEGIN);
        const answer = await work(trx).then(
          (result) => () => resolve(result),
          async (error: unknown) => {
            // After some faults, such as a full disk, SQLite has already undone the whole transaction.
            await trx.executeQuery(UNDO).catch(() => Promise.reject(error));
            return () => reject(error);
          },
        );
        await trx.executeQuery(END);
        return answer;
      }
      waiting.push({ run, fail: reject });
      schedule();
    });
}
