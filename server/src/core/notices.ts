import type { NoticeKind } from '@tender/models';
import { sql } from 'kysely';

import type { Database } from '../database/database';
import type { Db } from '../database/tables';

export interface Notice {
  kind: NoticeKind;
  tenderId: string;
  createdAt: number;
}

/** What each user is told when a write commits. Users who share one `Notice` are told by one statement. */
export type Notices = Map<string, Notice>;

const USERS_PER_STATEMENT = 1000;

async function insertFor(db: Db, userIds: string[], { kind, tenderId, createdAt }: Notice): Promise<void> {
  await db
    .insertInto('notifications')
    .columns(['userId', 'seq', 'id', 'kind', 'tenderId', 'createdAt'])
    .expression(
      db
        .selectFrom('inboxes')
        .select(({ fn, val, cast }) => [
          'userId',
          'lastSeq',
          cast(fn('gen_random_uuid'), 'text').as('id'),
          val(kind).as('kind'),
          val(tenderId).as('tenderId'),
          cast(val(createdAt), 'bigint').as('createdAt'),
        ])
        .where('userId', 'in', userIds),
    )
    .execute();
}

/**
 * Each notification takes the next number of its inbox, whose row then stays locked until the commit.
 * So one user's numbers commit in order, and a poll that resumes from a number skips nothing.
 * The writer is told nothing, but its revision rises, by which its other devices follow. Names all whose polls should wake.
 */
export async function deliverNotices(database: Database, db: Db, notices: Notices, writerId = ''): Promise<string[]> {
  notices.delete(writerId);
  const userIds = [...notices.keys(), writerId].filter(Boolean).sort();
  const ifWriter = sql<number>`case when ${sql.ref('userId')} = ${writerId} then 1 else 0 end`;
  // Inboxes are locked last and in one order, so no two writes wait for each other. A deleted account has none.
  for (let start = 0; start < userIds.length; start += USERS_PER_STATEMENT) {
    const some = userIds.slice(start, start + USERS_PER_STATEMENT);
    const inOrder = db.selectFrom('inboxes').select('userId').where('userId', 'in', some).orderBy('userId');
    await db
      .updateTable('inboxes')
      .set({ lastSeq: sql`${sql.ref('lastSeq')} + 1 - ${ifWriter}`, revision: sql`revision + ${ifWriter}` })
      .where('userId', 'in', database.locking(inOrder))
      .execute();
    for (const notice of new Set(some.flatMap((userId) => notices.get(userId) ?? []))) {
      const told = some.filter((userId) => notices.get(userId) === notice);
      await insertFor(db, told, notice);
    }
  }
  if (userIds.length > 0) await database.announce(db, userIds);
  return userIds;
}
