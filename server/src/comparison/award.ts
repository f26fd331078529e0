import {
  priceRanks,
  starSumOf,
  toHundredths,
  validityState,
  validUntil,
  type AwardInput,
  type OpenedBid,
  type OwnTenderDetail,
} from '@tender/models';

import { bidsOn } from './queries';
import type { BuyerActor, Context } from '../core/context';
import { conflict, found } from '../core/refusal';
import { published } from '../tenderChange/published';
import { changeOwnTender } from '../tenders/actions';

function requireAwardable(bid: OpenedBid, deadline: number, now: number, acceptExpired = false): void {
  if (bid.supplier.deleted)
    throw conflict('supplier_deleted', 'This supplier has deleted its account, so its bid cannot be awarded.');
  if (!acceptExpired && validityState(validUntil(deadline, bid.validityDays), now) === 'expired') {
    throw conflict(
      'bid_expired',
      'This bid is no longer valid. Confirm with the supplier that it stands, then accept it as expired.',
    );
  }
}

export function awardTender(
  context: Context,
  buyer: BuyerActor,
  id: string,
  input: AwardInput,
): Promise<OwnTenderDetail> {
  return changeOwnTender(context, buyer, id, async (change) => {
    const { db, tender, now } = change;
    change.requireMove('award');
    const bids = await bidsOn(db, tender);
    const winner = found(
      bids.find((bid) => bid.id === input.bidId),
      'bid',
    );
    requireAwardable(winner, published(tender).deadline, now, input.acceptExpired);

    const ranks = priceRanks(bids);
    for (const bid of bids) {
      const won = bid === winner;
      await db
        .updateTable('bids')
        .set({
          status: won ? 'awarded' : 'lost',
          sharedRank: input.shareRank && !won ? ranks.get(bid.price) : null,
          starSumAtAward: starSumOf(bid.supplier),
          ratingCountAtAward: bid.supplier.ratingCount,
        })
        .where('id', '=', bid.id)
        .execute();
      change.notify([bid.supplierId], won ? 'awarded' : 'lost');
    }
    await db
      .insertInto('awards')
      .values({
        bidId: winner.id,
        tenderId: id,
        amount: toHundredths(winner.price),
        reason: input.reason || null,
        awardedAt: now,
      })
      .execute();
    await change.move('award', { awardedBidId: winner.id, messageToOthers: input.messageToOthers || null });
  });
}
