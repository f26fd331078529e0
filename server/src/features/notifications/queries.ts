import {
  asRepeated,
  MAX_PAGE,
  toTimestamp,
  wordNotification,
  type Notification,
  type NotificationListRequest,
  type NotificationPage,
  type Page,
  type PageRequest,
  type Poll,
} from '@tender/models';
import type { SelectQueryBuilder } from 'kysely';

import type { Db, Row, Tables } from '../../platform/database/tables';
import { readPage, type ListOrder } from '../../platform/paging';
import { timeWithZone } from '../../platform/timeText';
import type { Context } from '../../purchase/context';
import { visibleTo, type Reader } from '../../purchase/visibility';

type TitledRow = Row<'notifications'> & { title: string; buyerName: string; deadline: number; timeZone: string | null };

const newestFirst: ListOrder = { direction: 'desc', columns: { 'notifications.seq': 'number' } };

export function notificationView(row: TitledRow): Notification {
  return {
    id: row.id,
    userId: row.userId,
    tenderId: row.tenderId,
    tenderTitle: row.title,
    bidId: row.bidId ?? undefined,
    read: row.readAt !== null,
    createdAt: toTimestamp(row.createdAt),
    ...wordNotification(row.kind, { ...row, deadline: timeWithZone(row.deadline, row.timeZone) }),
  };
}

/** Every read of an inbox starts here. A notification is worded from its tender as it is now, so it shows only while that does. */
function shownTo(db: Db, reader: Reader): SelectQueryBuilder<Tables, 'notifications' | 'tenders', object> {
  return db
    .selectFrom('notifications')
    .innerJoin('tenders', 'tenders.id', 'notifications.tenderId')
    .where('userId', '=', reader.id)
    .where(visibleTo(reader));
}

export function notificationsOf(
  db: Db,
  reader: Reader,
): SelectQueryBuilder<Tables, 'notifications' | 'tenders' | 'users', TitledRow> {
  const ownZone = db.selectFrom('users as reader').select('reader.timeZone').where('reader.id', '=', reader.id);
  return shownTo(db, reader)
    .innerJoin('users', 'users.id', 'tenders.buyerId')
    .selectAll('notifications')
    .select(({ fn }) => [
      'title',
      'deadline',
      'orgName as buyerName',
      fn.coalesce(ownZone, 'users.timeZone').as('timeZone'),
    ])
    .$narrowType<{ deadline: number }>();
}

export async function countUnread(db: Db, reader: Reader): Promise<number> {
  const unread = shownTo(db, reader)
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('readAt', 'is', null);
  return (await unread.executeTakeFirstOrThrow()).count;
}

/** Two notifications say the same if they agree in these. */
export const sayingColumns = ['kind', 'tenderId', 'bidId'] as const;

/** Repeats are counted over the whole inbox, since any number of pages may lie between them. */
async function foldedPage(db: Db, reader: Reader, request: PageRequest): Promise<Page<Notification>> {
  const folds = shownTo(db, reader)
    .select(({ fn }) => [fn.max('seq').as('seq'), fn.countAll<number>().as('count')])
    .groupBy((eb) => [...sayingColumns, eb('readAt', 'is', null)]);
  const order: ListOrder = { direction: 'desc', columns: { 'folds.seq': 'number' } };
  const all = db.selectFrom(folds.as('folds')).selectAll();
  const { items, nextCursor } = await readPage(all, order, request, ({ seq, count }) => [seq, count] as const);
  const counts = new Map(items);
  const newest = notificationsOf(db, reader)
    .where('seq', 'in', [...counts.keys()])
    .orderBy('seq', 'desc');
  const rows = counts.size > 0 ? await newest.execute() : [];
  return { items: rows.map((row) => asRepeated(notificationView(row), counts.get(row.seq) ?? 1)), nextCursor };
}

export async function listNotifications(
  { db }: Context,
  reader: Reader,
  request: NotificationListRequest,
): Promise<NotificationPage> {
  const page = request.folded
    ? await foldedPage(db, reader, request)
    : await readPage(notificationsOf(db, reader), newestFirst, request, notificationView);
  return { ...page, unreadCount: await countUnread(db, reader) };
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

/** Oldest first. The inbox is known to hold all up to `lastSeq`, so the cursor passes those that do not show. */
export async function notificationsAfter(
  db: Db,
  reader: Reader,
  cursor: number,
  lastSeq: number,
): Promise<Pick<Poll, 'items' | 'cursor'>> {
  const rows = await notificationsOf(db, reader)
    .where('seq', '>', cursor)
    .where('seq', '<=', lastSeq)
    .orderBy('seq')
    .limit(MAX_PAGE)
    .execute();
  return { items: rows.map(notificationView), cursor: String(rows[MAX_PAGE - 1]?.seq ?? lastSeq) };
}
