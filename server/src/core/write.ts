import { randomUUID } from 'node:crypto';

import type { NoticeKind } from '@tender/models';

import type { Context } from './context';
import type { Db } from '../database/tables';

/** Keeps a statement within both databases' limits on parameters. */
const NOTICE_BATCH = 1000;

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

/**
 * Each notification takes the next number of its inbox, whose row then stays locked until the commit.
 * So one user's numbers commit in order, and a poll that resumes from a number skips nothing.
 */
async function deliver({ database }: Context, { db, notices }: Write): Promise<void> {
  // Inboxes are locked last and in one order, so no two writes wait for each other.
  const userIds = [...notices.keys()].sort();
  for (let start = 0; start < userIds.length; start += NOTICE_BATCH) {
    const batch = userIds.slice(start, start + NOTICE_BATCH);
    const inboxes = await db
      .updateTable('inboxes')
      .set((eb) => ({ lastSeq: eb('lastSeq', '+', 1) }))
      .where(
        'userId',
        'in',
        database.locking(db.selectFrom('inboxes').select('userId').where('userId', 'in', batch).orderBy('userId')),
      )
      .returning(['userId', 'lastSeq'])
      .execute();
    const rows = inboxes.map(({ userId, lastSeq }) => ({
      id: randomUUID(),
      userId,
      seq: lastSeq,
      ...notices.get(userId)!,
    }));
    if (rows.length > 0) await db.insertInto('notifications').values(rows).execute();
    await database.announce(db, batch);
  }
}

const idOf = (result: unknown): string => (result instanceof Object && 'id' in result ? String(result.id) : '');

/** One transaction: the work, its notifications and its Idempotency-Key commit together or not at all. */
export async function write<Result>(context: Context, work: (write: Write) => Promise<Result>): Promise<Result> {
  const notices = new Map<string, Notice>();
  const result = await context.db.transaction().execute(async (db) => {
    const outcome = await work({ db, notices });
    if (context.retryKey) {
      // A key that is already stored fails here and undoes the work; `repeatable` then answers for the first call.
      await db
        .insertInto('retryKeys')
        .values({ ...context.retryKey, entityId: idOf(outcome), createdAt: context.now() })
        .execute();
    }
    await deliver(context, { db, notices });
    return outcome;
  });
  for (const userId of notices.keys()) context.news.wake(userId);
  return result;
}
