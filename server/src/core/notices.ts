import type { NoticeKind } from '@tender/models';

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
 */
export async function deliverNotices(database: Database, db: Db, notices: Notices): Promise<void> {
  if (notices.size === 0) return;
  const userIds = [...notices.keys()].sort();
  // Inboxes are locked last and in one order, so no two writes wait for each other. A deleted account has none.
  for (let start = 0; start < userIds.length; start += USERS_PER_STATEMENT) {
    const some = userIds.slice(start, start + USERS_PER_STATEMENT);
    const inOrder = db.selectFrom('inboxes').select('userId').where('userId', 'in', some).orderBy('userId');
    await db
      .updateTable('inboxes')
      .set((eb) => ({ lastSeq: eb('lastSeq', '+', 1) }))
      .where('userId', 'in', database.locking(inOrder))
      .execute();
    for (const notice of new Set(some.map((userId) => notices.get(userId)!)))
      await insertFor(
        db,
        some.filter((userId) => notices.get(userId) === notice),
        notice,
      );
  }
  await database.announce(db, userIds);
}
