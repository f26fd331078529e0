import { toTimestamp, type Message, type Page, type PageRequest } from '@tender/models';

import type { Db, Row } from '../../../platform/database/tables';
import { readCountedPage } from '../../../platform/paging';
import type { TenderRow } from '../../../purchase/change';
import type { Actor, Context } from '../../../purchase/context';
import { openedBids } from '../../../purchase/seal';
import { tenderIdOfBid, visibleBid } from '../../bids/queries';

/** A supplier has one thread in a purchase, which either of its offers can name. */
export function messageView({ id, bidderId, author, text, createdAt }: Row<'messages'>, bidId = bidderId): Message {
  return { id, bidId, from: author, text, createdAt: toTimestamp(createdAt) };
}

/** For the answer to a retry, whose first call has already been allowed. */
export async function messageById(db: Db, id: string, bidId: string): Promise<Message> {
  const message = await db.selectFrom('messages').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
  return messageView(message, bidId);
}

/** A thread is read by exactly those who can see its bid. */
export async function listMessages(
  context: Context,
  actor: Actor,
  bidId: string,
  request: PageRequest,
): Promise<Page<Message>> {
  await tenderIdOfBid(context, actor, bidId);
  const { bidderId } = await visibleBid(context.db, actor, bidId);
  const thread = context.db.selectFrom('messages').selectAll().where('bidderId', '=', bidderId).orderBy('num');
  return readCountedPage(thread, request, (message) => messageView(message, bidId));
}

/** Every thread of a contest, under the ids of the first offers, for its buyer's record. */
export async function allMessages(db: Db, tender: TenderRow): Promise<Message[]> {
  const rows = await openedBids(db, tender.buyerId)
    .innerJoin('messages', 'messages.bidderId', 'bids.id')
    .selectAll('messages')
    .where('tenders.id', '=', tender.id)
    .orderBy('messages.num')
    .execute();
  return rows.map((message) => messageView(message));
}
