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
  async function transaction(db: Db): Promise<{ result: Result; woken: string[] }> {
    const notices: Notices = new Map();
    const result = await work({ db, notices });
    await storeRetryKey(context, db, result);
    return { result, woken: await deliverNotices(database, db, notices, sending?.senderId) };
  }
  const { result, woken } = await writers.run(sending?.senderId, () => database.transact(transaction, contestedRow));
  for (const userId of woken) context.news.wake(userId);
  return result;
}
