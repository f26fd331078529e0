import type { Context } from './context';
import { deliverNotices, type Notices } from './notices';
import { storeRetryKey } from './repeatable';
import type { Db } from '../database/tables';

export interface Write {
  db: Db;
  notices: Notices;
}

/** One transaction: the work, its notifications and its Idempotency-Key commit together or not at all. */
export async function write<Result>(context: Context, work: (write: Write) => Promise<Result>): Promise<Result> {
  const notices: Notices = new Map();
  const result = await context.database.transact(async (db) => {
    const outcome = await work({ db, notices });
    await storeRetryKey(context, db, outcome);
    await deliverNotices(context.database, db, notices);
    return outcome;
  });
  for (const userId of notices.keys()) context.news.wake(userId);
  return result;
}
