import { invitingKinds, toTimestamp, wordNotice, type NoticeSubject, type Notification } from '@tender/models';

import { timeWithZone } from '../core/timeText';
import type { Db } from '../database/tables';

/** Those that are unread and had no mail of their own, newest first. */
export async function unmailedBetween(
  db: Db,
  userId: string,
  afterSeq: number,
  upToSeq: number,
): Promise<(Notification & NoticeSubject)[]> {
  const rows = await db
    .selectFrom('notifications')
    .innerJoin('tenders', 'tenders.id', 'notifications.tenderId')
    .innerJoin('users as buyer', 'buyer.id', 'tenders.buyerId')
    .innerJoin('users as reader', 'reader.id', 'notifications.userId')
    .selectAll('notifications')
    .select(['title', 'deadline', 'buyer.orgName', 'buyer.timeZone', 'reader.timeZone as ownZone'])
    .where('userId', '=', userId)
    .where('seq', '>', afterSeq)
    .where('seq', '<=', upToSeq)
    .where('readAt', 'is', null)
    .where('kind', 'not in', invitingKinds)
    .orderBy('seq', 'desc')
    .execute();
  return rows.map(({ id, tenderId, title, ...row }) => {
    const deadline = timeWithZone(row.deadline, row.ownZone ?? row.timeZone);
    const subject = { title, buyerName: row.orgName, deadline };
    const about = { id, userId, tenderId, tenderTitle: title, bidId: row.bidId ?? undefined };
    return { ...about, ...subject, ...wordNotice(row.kind, subject), read: false, createdAt: toTimestamp(row.createdAt) };
  });
}
