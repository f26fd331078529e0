import type { Context } from './context';
import { deliverNotices, queueLargeAudiences, takeQueued, type Notices } from './notices';
import { storeRetryKey } from './repeatable';
import type { Db } from '../database/tables';

export interface Write {
  db: Db;
  notices: Notices;
}

/**
 * One transaction: the work, its notifications and its Idempotency-Key commit together or not at all.
 * A large audience is queued in that transaction, and told slice by slice before this resolves.
 */
export function write<Result>(
  context: Context,
  work: (write: Write) => Promise<Result>,
  contestedRow?: string,
): Promise<Result> {
  const { database, writers, sending } = context;
  async function transaction(db: Db): Promise<{ result: Result; queued: number[]; woken: string[] }> {
    const notices: Notices = new Map();
    const result = await work({ db, notices });
    await storeRetryKey(context, db, result);
    if (sending) notices.delete(sending.senderId);
    const queued = await queueLargeAudiences(db, notices);
    return { result, queued, woken: await deliverNotices(context, db, notices, sending?.senderId) };
  }

  return writers.run(sending?.senderId, async () => {
    await context.turns.next();
    const { result, queued, woken } = await database.transact(transaction, contestedRow);
    for (const userId of woken) context.news.wake(userId);
    // The write stands either way, and the sweep delivers what is left.
    await deliverQueued(context, queued).catch(context.reportError);
    return result;
  });
}

/** For a write that a mailed link allows in place of a sign-in. The account's devices follow it as any of its own. */
export function writeAs(
  context: Context,
  userId: string | undefined,
  work: (write: Write) => Promise<void>,
): Promise<void> {
  return write(userId ? { ...context, sending: { senderId: userId, arrivedAt: context.now } } : context, work);
}

export async function deliverQueued(context: Context, slices: number[]): Promise<void> {
  for (const num of slices)
    await write({ ...context, sending: undefined }, ({ db, notices }) => takeQueued(db, num, notices));
}
