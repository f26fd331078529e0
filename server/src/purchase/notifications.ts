import { MINUTE, type NotificationKind } from '@tender/models';
import { sql, type Expression, type UpdateObject } from 'kysely';

import type { Context } from './context';
import { prepared, type Slots } from '../platform/database/prepared';
import type { Db, Tables } from '../platform/database/tables';

export interface Notice {
  kind: NotificationKind;
  tenderId: string;
  bidId?: string;
  /** The notice or the question whose text its mail holds. */
  textId?: string | null;
  createdAt: number;
}

/** What each user is told when a write commits. Users who share one `Notice` are told by one statement. */
export type Notices = Map<string, Notice>;

/** Each inbox lies elsewhere on the disk, so telling many more at once would hold others up. */
export const USERS_AT_ONCE = 200;

/** With its entries in indexes. */
export const NOTIFICATION_BYTES = 300;

export const UNREAD_BEFORE_MAIL = MINUTE;

function audiencesOf(notices: Notices): Map<Notice, string[]> {
  const audiences = new Map([...new Set(notices.values())].map((notice): [Notice, string[]] => [notice, []]));
  for (const [userId, notice] of notices) audiences.get(notice)?.push(userId);
  return audiences;
}

/** Moves the notices of large audiences into the queue, in slices, and gives the slices' numbers. */
export async function queueLargeAudiences(db: Db, notices: Notices): Promise<number[]> {
  const slices = [];
  for (const [{ kind, tenderId, textId, createdAt }, userIds] of audiencesOf(notices)) {
    if (userIds.length <= USERS_AT_ONCE) continue;
    for (const userId of userIds) notices.delete(userId);
    for (let start = 0; start < userIds.length; start += USERS_AT_ONCE)
      slices.push({
        kind,
        tenderId,
        textId,
        createdAt,
        userIds: JSON.stringify(userIds.slice(start, start + USERS_AT_ONCE)),
      });
  }
  if (slices.length === 0) return [];
  return (await db.insertInto('queuedNotices').values(slices).returning('num').execute()).map(({ num }) => num);
}

/** Takes a slice out of the queue and adds it to `notices`, unless another server has been quicker. */
export async function takeQueued(db: Db, num: number, notices: Notices): Promise<void> {
  const slice = await db.deleteFrom('queuedNotices').where('num', '=', num).returningAll().executeTakeFirst();
  if (!slice) return;
  for (const userId of JSON.parse(slice.userIds) as string[]) notices.set(userId, slice);
}

/** `userIds` is a JSON list, here and below. */
const addNotifications = prepared(
  ({ db, oneOf }, slot: Slots<Omit<Required<Notice>, 'bidId'> & { bidId: string | null; userIds: string }>) =>
    db
      .insertInto('notifications')
      .columns(['userId', 'seq', 'id', 'kind', 'tenderId', 'bidId', 'textId', 'createdAt'])
      .expression(
        db
          .selectFrom('inboxes')
          .select(({ fn, cast }) => [
            'userId',
            'lastSeq',
            cast(fn('gen_random_uuid'), 'text').as('id'),
            slot('kind').as('kind'),
            slot('tenderId').as('tenderId'),
            slot('bidId').as('bidId'),
            slot('textId').as('textId'),
            cast(slot('createdAt'), 'bigint').as('createdAt'),
          ])
          .where(oneOf('userId', slot('userIds'))),
      ),
);

/** Starts the wait of an inbox that has none running. What it held before is never mailed. */
function awaitingMail(until: Expression<number>, ifWriter: Expression<number>): UpdateObject<Tables, 'inboxes'> {
  const dueAt = sql.ref('mailDueAt');
  return {
    mailDueAt: sql`case when ${ifWriter} = 1 then ${dueAt} else coalesce(${dueAt}, ${until}) end`,
    mailedSeq: sql`case when ${dueAt} is null then ${sql.ref('lastSeq')} else ${sql.ref('mailedSeq')} end`,
  };
}

const advancingInboxes = (sendsMail: boolean) =>
  prepared(({ db, locking, oneOf }, slot: Slots<{ userIds: string; writerId: string; mailDueAt: number }>) => {
    const ifWriter = sql<number>`case when ${sql.ref('userId')} = ${slot('writerId')} then 1 else 0 end`;
    // Inboxes are locked last and in one order, so no two writes wait for each other. A deleted account has none.
    const inOrder = db
      .selectFrom('inboxes')
      .select('userId')
      .where(oneOf('userId', slot('userIds')))
      .orderBy('userId');
    return db
      .updateTable('inboxes')
      .set({ lastSeq: sql`${sql.ref('lastSeq')} + 1 - ${ifWriter}`, revision: sql`revision + ${ifWriter}` })
      .set(sendsMail ? awaitingMail(slot('mailDueAt'), ifWriter) : {})
      .where('userId', 'in', locking(inOrder));
  });
const [advanceWithMail, advanceWithoutMail] = [advancingInboxes(true), advancingInboxes(false)];

/**
 * Each notification takes the next number of its inbox, whose row then stays locked until the commit.
 * So one user's numbers commit in order, and a poll that resumes from a number skips nothing.
 * The writer is told nothing, but its revision rises, by which its other devices follow. Names all whose polls should wake.
 */
export async function deliverNotifications(
  context: Context,
  db: Db,
  notices: Notices,
  writerId = '',
): Promise<string[]> {
  const { database, sendsMail, now } = context;
  const userIds = [...notices.keys(), writerId].filter(Boolean);
  if (userIds.length === 0) return [];
  const advance = sendsMail ? advanceWithMail : advanceWithoutMail;
  await advance(database, { userIds: JSON.stringify(userIds), writerId, mailDueAt: now() + UNREAD_BEFORE_MAIL }, db);
  for (const [{ kind, tenderId, bidId = null, textId = null, createdAt }, audience] of audiencesOf(notices))
    await addNotifications(
      database,
      { kind, tenderId, bidId, textId, createdAt, userIds: JSON.stringify(audience) },
      db,
    );
  await database.announce(db, userIds);
  return userIds;
}
