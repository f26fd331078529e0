import {
  MAX_PAGE,
  toTimestamp,
  wordNotice,
  type Notification,
  type NotificationPage,
  type PageRequest,
  type Poll,
} from '@tender/models';
import type { SelectQueryBuilder } from 'kysely';

import type { Context } from '../core/context';
import { readPage, type ListOrder } from '../core/paging';
import type { Db, Row, Tables } from '../database/tables';

type TitledRow = Row<'notifications'> & { title: string };

const newestFirst: ListOrder = { direction: 'desc', columns: { 'notifications.seq': 'number' } };

function notificationView(row: TitledRow): Notification {
  return {
    id: row.id,
    userId: row.userId,
    tenderId: row.tenderId,
    read: row.readAt !== null,
    createdAt: toTimestamp(row.createdAt),
    ...wordNotice(row.kind, row.title),
  };
}

function notificationsOf(db: Db, userId: string): SelectQueryBuilder<Tables, 'notifications' | 'tenders', TitledRow> {
  return db
    .selectFrom('notifications')
    .innerJoin('tenders', 'tenders.id', 'notifications.tenderId')
    .selectAll('notifications')
    .select('tenders.title')
    .where('userId', '=', userId);
}

export async function countUnread(db: Db, userId: string): Promise<number> {
  const unread = db
    .selectFrom('notifications')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('userId', '=', userId)
    .where('readAt', 'is', null);
  return (await unread.executeTakeFirstOrThrow()).count;
}

export async function listNotifications(
  { db }: Context,
  userId: string,
  request: PageRequest,
): Promise<NotificationPage> {
  const page = await readPage(notificationsOf(db, userId), newestFirst, request, notificationView);
  return { ...page, unreadCount: await countUnread(db, userId) };
}

/** Where a poll starts: after everything so far. */
export async function latestCursor(db: Db, userId: string): Promise<string> {
  const inbox = await db.selectFrom('inboxes').select('lastSeq').where('userId', '=', userId).executeTakeFirst();
  return String(inbox?.lastSeq ?? 0);
}

/** Oldest first. */
export async function notificationsAfter(
  db: Db,
  userId: string,
  cursor: string,
): Promise<Pick<Poll, 'items' | 'cursor'>> {
  const rows = await notificationsOf(db, userId)
    .where('seq', '>', Number(cursor))
    .orderBy('seq')
    .limit(MAX_PAGE)
    .execute();
  return { items: rows.map(notificationView), cursor: String(rows.at(-1)?.seq ?? cursor) };
}
