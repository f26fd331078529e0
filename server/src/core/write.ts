import { randomUUID } from 'node:crypto';

import type { NoticeKind } from '@tender/models';
import type { Insertable } from 'kysely';

import type { Context } from './context';
import { prepared } from '../database/prepared';
import type { Db, Tables } from '../database/tables';

export interface Notice {
  kind: NoticeKind;
  tenderId: string;
  createdAt: number;
}

export interface Write {
  db: Db;
  /** What each user is told when the write commits. */
  notices: Map<string, Notice>;
}

const nextNumber = prepared((db, { userId }: { userId: string }) =>
  db
    .updateTable('inboxes')
    .set((eb) => ({ lastSeq: eb('lastSeq', '+', 1) }))
    .where('userId', '=', userId)
    .returning('lastSeq'),
);
const insertNotification = prepared((db, row: Insertable<Tables['notifications']>) =>
  db.insertInto('notifications').values(row),
);
const insertRetryKey = prepared((db, row: Insertable<Tables['retryKeys']>) => db.insertInto('retryKeys').values(row));

/**
 * Each notification takes the next number of its inbox, whose row then stays locked until the commit.
 * So one user's numbers commit in order, and a poll that resumes from a number skips nothing.
 */
async function deliver({ database }: Context, { db, notices }: Write): Promise<void> {
  // Inboxes are locked last and in one order, so no two writes wait for each other.
  for (const [userId, notice] of [...notices].sort(([a], [b]) => (a < b ? -1 : 1))) {
    // A deleted account has no inbox.
    const [inbox] = await nextNumber(db, { userId });
    if (inbox) await insertNotification(db, { id: randomUUID(), userId, seq: inbox.lastSeq, ...notice });
  }
  if (notices.size > 0) await database.announce(db, [...notices.keys()]);
}

const idOf = (result: unknown): string => (result instanceof Object && 'id' in result ? String(result.id) : '');

/** One transaction: the work, its notifications and its Idempotency-Key commit together or not at all. */
export async function write<Result>(context: Context, work: (write: Write) => Promise<Result>): Promise<Result> {
  const notices = new Map<string, Notice>();
  const result = await context.database.transact(async (db) => {
    const outcome = await work({ db, notices });
    if (context.retryKey) {
      // A key that is already stored fails here and undoes the work; `repeatable` then answers for the first call.
      await insertRetryKey(db, { entityId: idOf(outcome), createdAt: context.now(), ...context.retryKey });
    }
    await deliver(context, { db, notices });
    return outcome;
  });
  for (const userId of notices.keys()) context.news.wake(userId);
  return result;
}
