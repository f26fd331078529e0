import type { Context } from './context';
import { deliverNotices, type Notices } from './notices';
import { storeRetryKey } from './repeatable';
import type { Db } from '../database/tables';

export interface Write {
  db: Db;
  notices: Notices;
}

/** One transaction: the work, its notifications and its Idempotency-Key commit together or not at all. */
export async function write<Result>(
  context: Context,
  work: (write: Write) => Promise<Result>,
  contestedRow?: string,
): Promise<Result> {
  const { database, writers, sending } = context;
  const notices: Notices = new Map();
  async function transaction(db: Db): Promise<Result> {
    const outcome = await work({ db, notices });
    await storeRetryKey(context, db, outcome);
    await deliverNotices(database, db, notices);
    return outcome;
  }
  const result = await writers.run(sending?.senderId, () => database.transact(transaction, contestedRow));
  for (const userId of notices.keys()) context.news.wake(userId);
  return result;
}
