import { toTimestamp, type Message, type Page, type PageRequest } from '@tender/models';

import type { Db, Row } from '../../../platform/database/tables';
import { readCountedPage } from '../../../platform/paging';
import type { TenderRow } from '../../../purchase/change';
import type { Actor, Context } from '../../../purchase/context';
import { openedBids } from '../../../purchase/seal';
import { tenderIdOfBid } from '../../bids/queries';

export function messageView({ id, bidId, author, text, createdAt }: Row<'messages'>): Message {
  return { id, bidId, from: author, text, createdAt: toTimestamp(createdAt) };
}

/** For the answer to a retry, whose first call has already been allowed. */
export async function messageById(db: Db, id: string): Promise<Message> {
  return messageView(await db.selectFrom('messages').selectAll().where('id', '=', id).executeTakeFirstOrThrow());
}

/** A thread is read by exactly those who can see its bid. */
export async function listMessages(
  context: Context,
  actor: Actor,
  bidId: string,
  request: PageRequest,
): Promise<Page<Message>> {
  await tenderIdOfBid(context, actor, bidId);
  const thread = context.db.selectFrom('messages').selectAll().where('bidId', '=', bidId).orderBy('num');
  return readCountedPage(thread, request, messageView);
}

/** Every thread of a tender, for its buyer's record. */
export async function allMessages(db: Db, tender: TenderRow): Promise<Message[]> {
  const rows = await openedBids(db, tender.buyerId)
    .innerJoin('messages', 'messages.bidId', 'bids.id')
    .selectAll('messages')
    .where('tenders.id', '=', tender.id)
    .orderBy('messages.num')
    .execute();
  return rows.map(messageView);
}
