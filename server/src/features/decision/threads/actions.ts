import { randomUUID } from 'node:crypto';

import { MAX_THREAD_MESSAGES, type Message } from '@tender/models';

import { messageView } from './queries';
import { conflict } from '../../../platform/refusal';
import { changePurchase } from '../../../purchase/changeTender';
import type { Actor, Context } from '../../../purchase/context';
import { userById } from '../../accounts/queries';
import { tenderIdOfBid, visibleBid } from '../../bids/queries';

/** The buyer, who sees a bid only once it is opened, begins. The bid and its receipt stay as they are. */
export async function sendMessage(context: Context, actor: Actor, bidId: string, text: string): Promise<Message> {
  return changePurchase(context, await tenderIdOfBid(context, actor, bidId), async ({ db, contest }) => {
    const { supplierId, bidderId, messageCount } = await visibleBid(db, actor, bidId);
    if (supplierId === null) throw conflict('is_quote', 'A quote has no thread. Write to its supplier yourself.');
    const isBuyer = actor.role === 'buyer';
    const reader = await userById(db, isBuyer ? supplierId : contest.tender.buyerId);
    const written = messageCount ?? 0;
    if (!isBuyer && written === 0) throw conflict('no_thread', 'You can write here once the buyer has written to you.');
    if (reader.deletedAt !== null) throw conflict('account_deleted', `This ${reader.role} has deleted its account.`);
    if (written >= MAX_THREAD_MESSAGES)
      throw conflict('too_many_messages', `A thread can have at most ${MAX_THREAD_MESSAGES} messages.`);

    const message = await db
      .insertInto('messages')
      .values({ id: randomUUID(), bidderId, author: actor.role, text, createdAt: contest.now })
      .returningAll()
      .executeTakeFirstOrThrow();
    await db
      .updateTable('bidders')
      .set({ messageCount: written + 1, lastMessageFrom: actor.role })
      .where('id', '=', bidderId)
      .execute();
    // Under the first offer, as the id of a final one may still be sealed.
    contest.notify([reader.id], isBuyer ? 'buyer_wrote' : 'bidder_wrote', bidderId);
    return messageView(message, bidId);
  });
}
