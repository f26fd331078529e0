import {
  asRepeated,
  invitingKinds,
  MAX_PAGE,
  toTimestamp,
  wordNotice,
  type NoticeSubject,
  type Notification,
  type NotificationListRequest,
  type NotificationPage,
  type Page,
  type PageRequest,
  type Poll,
} from '@tender/models';
import type { SelectQueryBuilder } from 'kysely';

import type { Context } from '../core/context';
import { readPage, type ListOrder } from '../core/paging';
import { timeWithZone } from '../core/timeText';
import type { Db, Row, Tables } from '../database/tables';

type TitledRow = Row<'notifications'> & { title: string; buyerName: string; deadline: number; timeZone: string | null };

const newestFirst: ListOrder = { direction: 'desc', columns: { 'notifications.seq': 'number' } };

function notificationView(row: TitledRow): Notification {
  return {
    id: row.id,
    userId: row.userId,
    tenderId: row.tenderId,
    tenderTitle: row.title,
    bidId: row.bidId ?? undefined,
    read: row.readAt !== null,
    createdAt: toTimestamp(row.createdAt),
    ...wordNotice(row.kind, { ...row, deadline: timeWithZone(row.deadline, row.timeZone) }),
  };
}

function notificationsOf(
  db: Db,
  userId: string,
): SelectQueryBuilder<Tables, 'notifications' | 'tenders' | 'users', TitledRow> {
  const ownZone = db.selectFrom('users as reader').select('reader.timeZone').where('reader.id', '=', userId);
  return db
    .selectFrom('notifications')
    .innerJoin('tenders', 'tenders.id', 'notifications.tenderId')
    .innerJoin('users', 'users.id', 'tenders.buyerId')
    .selectAll('notifications')
    .select(({ fn }) => [
      'title',
      'deadline',
      'orgName as buyerName',
      fn.coalesce(ownZone, 'users.timeZone').as('timeZone'),
    ])
    .$narrowType<{ deadline: number }>()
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

/** Two notifications say the same if they agree in these. */
export const sayingColumns = ['kind', 'tenderId', 'bidId'] as const;

/** Repeats are counted over the whole inbox, since any number of pages may lie between them. */
async function foldedPage(db: Db, userId: string, request: PageRequest): Promise<Page<Notification>> {
  const folds = db
    .selectFrom('notifications')
    .select(({ fn }) => [fn.max('seq').as('seq'), fn.countAll<number>().as('count')])
    .where('userId', '=', userId)
    .groupBy((eb) => [...sayingColumns, eb('readAt', 'is', null)]);
  const order: ListOrder = { direction: 'desc', columns: { 'folds.seq': 'number' } };
  const all = db.selectFrom(folds.as('folds')).selectAll();
  const { items, nextCursor } = await readPage(all, order, request, ({ seq, count }) => [seq, count] as const);
  const counts = new Map(items);
  const newest = notificationsOf(db, userId)
    .where('seq', 'in', [...counts.keys()])
    .orderBy('seq', 'desc');
  const rows = counts.size > 0 ? await newest.execute() : [];
  return { items: rows.map((row) => asRepeated(notificationView(row), counts.get(row.seq) ?? 1)), nextCursor };
}

export async function listNotifications(
  { db }: Context,
  userId: string,
  request: NotificationListRequest,
): Promise<NotificationPage> {
  const page = request.folded
    ? await foldedPage(db, userId, request)
    : await readPage(notificationsOf(db, userId), newestFirst, request, notificationView);
  return { ...page, unreadCount: await countUnread(db, userId) };
}

export async function inboxOf(db: Db, userId: string): Promise<Pick<Row<'inboxes'>, 'lastSeq' | 'revision'>> {
  const inbox = db.selectFrom('inboxes').select(['lastSeq', 'revision']).where('userId', '=', userId);
  return (await inbox.executeTakeFirst()) ?? { lastSeq: 0, revision: 0 };
}

/** The cursor that a poll would have had at that time. */
export async function cursorBefore(db: Db, userId: string, time: number): Promise<number> {
  const last = await db
    .selectFrom('notifications')
    .select('seq')
    .where('userId', '=', userId)
    .where('createdAt', '<', time)
    .orderBy('seq', 'desc')
    .limit(1)
    .executeTakeFirst();
  return last?.seq ?? 0;
}

/** Those that are unread and had no mail of their own, newest first. */
export async function unmailedBetween(
  db: Db,
  userId: string,
  afterSeq: number,
  upToSeq: number,
): Promise<(Notification & Omit<NoticeSubject, 'title'>)[]> {
  const rows = await notificationsOf(db, userId)
    .where('seq', '>', afterSeq)
    .where('seq', '<=', upToSeq)
    .where('readAt', 'is', null)
    .where('kind', 'not in', invitingKinds)
    .orderBy('seq', 'desc')
    .execute();
  return rows.map((row) => ({
    ...notificationView(row),
    buyerName: row.buyerName,
    deadline: timeWithZone(row.deadline, row.timeZone),
  }));
}

/** Oldest first. */
export async function notificationsAfter(
  db: Db,
  userId: string,
  cursor: number,
): Promise<Pick<Poll, 'items' | 'cursor'>> {
  const rows = await notificationsOf(db, userId).where('seq', '>', cursor).orderBy('seq').limit(MAX_PAGE).execute();
  return { items: rows.map(notificationView), cursor: String(rows.at(-1)?.seq ?? cursor) };
}
