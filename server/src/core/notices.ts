import { randomUUID } from 'node:crypto';

import type { NoticeKind } from '@tender/models';

import type { Database } from '../database/database';
import type { Db } from '../database/tables';

export interface Notice {
  kind: NoticeKind;
  tenderId: string;
  createdAt: number;
}

/** What each user is told when a write commits. */
export type Notices = Map<string, Notice>;

/**
 * Each notification takes the next number of its inbox, whose row then stays locked until the commit.
 * So one user's numbers commit in order, and a poll that resumes from a number skips nothing.
 */
export async function deliverNotices(database: Database, db: Db, notices: Notices): Promise<void> {
  // Inboxes are locked last and in one order, so no two writes wait for each other.
  for (const [userId, notice] of [...notices].sort(([a], [b]) => (a < b ? -1 : 1))) {
    // A deleted account has no inbox.
    const inbox = await db
      .updateTable('inboxes')
      .set((eb) => ({ lastSeq: eb('lastSeq', '+', 1) }))
      .where('userId', '=', userId)
      .returning('lastSeq')
      .executeTakeFirst();
    if (inbox)
      await db
        .insertInto('notifications')
        .values({ id: randomUUID(), userId, seq: inbox.lastSeq, ...notice })
        .execute();
  }
  if (notices.size > 0) await database.announce(db, [...notices.keys()]);
}
