import { sql } from 'kysely';

import type { Context } from './context';
import {
  deliverNotifications,
  NOTIFICATION_BYTES,
  queueLargeAudiences,
  takeQueued,
  type Notices,
} from './notifications';
import { storeRetryKey } from './repeatable';
import { Meter, ROW_BYTES } from '../platform/database/meter';
import type { Db } from '../platform/database/tables';

export interface Write {
  db: Db;
  notices: Notices;
  /** The writer's own tenders of which it tells others. */
  ownNews: Set<string>;
}

type Work<Result> = (write: Write) => Promise<Result>;

/**
 * A buyer pays for the notifications of those whom she invited. Other suppliers follow a tender by their own choice,
 * and their number would tell her which invitees have bid.
 */
async function meterNotifications({ database }: Context, { db, notices, ownNews }: Write, meter: Meter): Promise<void> {
  for (const tenderId of ownNews) {
    const { count } = await db
      .selectFrom('invitations')
      .select(({ fn }) => fn.countAll<number>().as('count'))
      .where('tenderId', '=', tenderId)
      .where(database.oneOf('supplierId', sql`${JSON.stringify([...notices.keys()])}`))
      .executeTakeFirstOrThrow();
    meter.add(count * NOTIFICATION_BYTES, tenderId);
  }
}

function commit<Result>(
  context: Context,
  work: Work<Result>,
  { payerId, tenderId }: { payerId?: string; tenderId?: string },
): Promise<Result> {
  const { database, writers, sending, quota } = context;
  let onCommit: (() => void) | undefined;

  async function transaction(db: Db): Promise<{ result: Result; queued: number[]; woken: string[] }> {
    const meter = new Meter(tenderId);
    const current: Write = { db: payerId ? db.withPlugin(meter) : db, notices: new Map(), ownNews: new Set() };
    const { notices } = current;
    const result = await work(current);
    await storeRetryKey(context, current.db, result);
    if (sending) notices.delete(sending.senderId);
    if (payerId) {
      // Its line of history and its word to the other party are prepared queries, which the meter does not see.
      meter.add(ROW_BYTES + NOTIFICATION_BYTES);
      await meterNotifications(context, current, meter);
      onCommit = await quota.charge(db, payerId, meter, context.now());
    }
    const queued = await queueLargeAudiences(db, notices);
    return { result, queued, woken: await deliverNotifications(context, db, notices, sending?.senderId) };
  }

  return writers.run(sending?.senderId, async () => {
    await context.turns.next();
    const { result, queued, woken } = await database.transact(transaction, tenderId);
    onCommit?.();
    for (const userId of woken) context.news.wake(userId);
    // The write stands either way, and the sweep delivers what is left.
    await deliverQueued(context, queued).catch(context.reportError);
    return result;
  });
}

/**
 * One transaction: the work, its notifications and its Idempotency-Key commit together or not at all, and count
 * towards the sender's quota. A large audience is queued in that transaction, and told slice by slice before this
 * resolves. `tenderId` names the tender that it locks.
 */
export function write<Result>(context: Context, work: Work<Result>, tenderId?: string): Promise<Result> {
  return commit(context, work, { payerId: context.sending?.senderId, tenderId });
}

/**
 * For a write that a mailed link allows in place of a sign-in. The account's devices follow it as any of its own,
 * and no quota stops it.
 */
export function writeAs(context: Context, userId: string | undefined, work: Work<void>): Promise<void> {
  return commit(userId ? { ...context, sending: { senderId: userId, arrivedAt: context.now } } : context, work, {});
}

export async function deliverQueued(context: Context, slices: number[]): Promise<void> {
  for (const num of slices)
    await write({ ...context, sending: undefined }, ({ db, notices }) => takeQueued(db, num, notices));
}
