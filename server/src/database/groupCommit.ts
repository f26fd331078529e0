import { CompiledQuery } from 'kysely';

import type { Database } from './database';
import type { Db } from './tables';

const [BEGIN, UNDO, END] = ['savepoint job', 'rollback to job', 'release job'].map((text) =>
  CompiledQuery.raw(text),
) as [CompiledQuery, CompiledQuery, CompiledQuery];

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
  let waiting: Job[] = [];

  async function commitWaiting(): Promise<void> {
    const jobs = waiting;
    waiting = [];
    try {
      const answers = await db.transaction().execute(async (trx) => {
        const settlers: (() => void)[] = [];
        for (const job of jobs) settlers.push(await job.run(trx));
        return settlers;
      });
      for (const answer of answers) answer();
    } catch (error) {
      for (const job of jobs) job.fail(error);
    }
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
      if (waiting.push({ run, fail: reject }) === 1) setImmediate(() => void commitWaiting());
    });
}
