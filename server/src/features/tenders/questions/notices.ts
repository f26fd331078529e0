import { randomUUID } from 'node:crypto';

import { MAX_NOTICES, toTimestamp, type Page, type PageRequest, type TenderNotice } from '@tender/models';

import type { Db, Row } from '../../../platform/database/tables';
import { readCountedPage } from '../../../platform/paging';
import { conflict, found } from '../../../platform/refusal';
import { requireRunning, visiblePart } from '../../../purchase/access';
import { tellAudience } from '../../../purchase/audience';
import type { TenderRow } from '../../../purchase/change';
import { changeTenderAs } from '../../../purchase/changeTender';
import type { Actor, BuyerActor, Context } from '../../../purchase/context';
import { partsSharingNews, purchaseAround } from '../../../purchase/parts';

function noticeView({ id, tenderId, text, createdAt }: Row<'notices'>): TenderNotice {
  return { id, tenderId, text, createdAt: toTimestamp(createdAt) };
}

const newestFirst = (db: Db, tenderIds: string[]) =>
  db.selectFrom('notices').selectAll().where('tenderId', 'in', tenderIds).orderBy('num', 'desc');

/** The caller has shown that the reader may see these tenders' notices. */
export async function noticesOn(db: Db, tenderIds: string[]): Promise<TenderNotice[]> {
  return (await newestFirst(db, tenderIds).execute()).map(noticeView);
}

/** Those that hold for a tender. */
export async function allNotices(db: Db, tender: TenderRow): Promise<TenderNotice[]> {
  return noticesOn(db, partsSharingNews(await purchaseAround(db, tender), tender));
}

/** For the answer to a retry, whose first call has already been allowed. */
export async function noticeById(db: Db, id: string): Promise<TenderNotice> {
  return noticeView(
    found(await db.selectFrom('notices').selectAll().where('id', '=', id).executeTakeFirst(), 'notice'),
  );
}

export async function listNotices(
  context: Context,
  actor: Actor,
  tenderId: string,
  request: PageRequest,
): Promise<Page<TenderNotice>> {
  const { tender, purchase } = await visiblePart(context, actor, tenderId);
  return readCountedPage(newestFirst(context.db, partsSharingNews(purchase, tender)), request, noticeView);
}

export function postNotice(context: Context, buyer: BuyerActor, tenderId: string, text: string): Promise<TenderNotice> {
  return changeTenderAs(context, buyer, tenderId, async (change) => {
    const { db, tender, now } = change;
    requireRunning(tender);
    if ((await allNotices(db, tender)).length >= MAX_NOTICES)
      throw conflict('too_many_notices', `A tender can have at most ${MAX_NOTICES} notices.`);
    const notice = await db
      .insertInto('notices')
      .values({ id: randomUUID(), tenderId, text, createdAt: now })
      .returningAll()
      .executeTakeFirstOrThrow();
    await change.record('notice_posted');
    await tellAudience(change, 'notice_posted', notice.id);
    return noticeView(notice);
  });
}
