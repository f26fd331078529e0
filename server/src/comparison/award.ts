import { validityState, validUntil, type AwardInput, type OwnTenderDetail } from '@tender/models';

import type { BuyerActor, Context } from '../core/context';
import { conflict, found } from '../core/refusal';
import type { Row } from '../database/tables';
import { bidders } from '../tenderChange/audience';
import type { TenderChange } from '../tenderChange/change';
import { published } from '../tenderChange/published';
import { openedBids } from '../tenderChange/seal';
import { changeOwnTender } from '../tenders/actions';

async function awardableBid(
  { db, tender, now }: TenderChange,
  { bidId, acceptExpired }: AwardInput,
): Promise<Pick<Row<'bids'>, 'id' | 'supplierId' | 'price'>> {
  const chosen = openedBids(db, tender.buyerId)
    .innerJoin('users', 'users.id', 'bids.supplierId')
    .select(['bids.id', 'supplierId', 'price', 'validityDays', 'deletedAt'])
    .where('tenders.id', '=', tender.id)
    .where('bids.id', '=', bidId);
  const bid = found(await chosen.executeTakeFirst(), 'bid');
  if (bid.deletedAt !== null)
    throw conflict('supplier_deleted', 'This supplier has deleted its account, so its bid cannot be awarded.');
  if (!acceptExpired && validityState(validUntil(published(tender).deadline, bid.validityDays), now) === 'expired') {
    throw conflict(
      'bid_expired',
      'This bid is no longer valid. Confirm with the supplier that it stands, then accept it as expired.',
    );
  }
  return bid;
}

/** Every bid keeps its supplier's standing as the buyer saw it when choosing. Equal prices share a rank. */
async function decideBids({ db, tender }: TenderChange, { bidId, shareRank }: AwardInput): Promise<void> {
  const standings = openedBids(db, tender.buyerId)
    .innerJoin('users', 'users.id', 'bids.supplierId')
    .select(['bids.id', 'starSum', 'ratingCount', 'onTimeCount', 'lateCount'])
    .select(({ fn }) =>
      fn
        .agg<number>('rank')
        .over((prices) => prices.orderBy('price'))
        .as('priceRank'),
    )
    .where('tenders.id', '=', tender.id);
  await db
    .updateTable('bids')
    .from(standings.as('standing'))
    .set(({ ref }) => ({
      status: 'lost',
      sharedRank: shareRank ? ref('priceRank') : null,
      starSumAtAward: ref('starSum'),
      ratingCountAtAward: ref('ratingCount'),
      onTimeCountAtAward: ref('onTimeCount'),
      lateCountAtAward: ref('lateCount'),
    }))
    .whereRef('bids.id', '=', 'standing.id')
    .execute();
  await db.updateTable('bids').set({ status: 'awarded', sharedRank: null }).where('id', '=', bidId).execute();
}

export function awardTender(
  context: Context,
  buyer: BuyerActor,
  id: string,
  input: AwardInput,
): Promise<OwnTenderDetail> {
  return changeOwnTender(context, buyer, id, async (change) => {
    change.requireMove('award');
    const winner = await awardableBid(change, input);
    await decideBids(change, input);
    await change.db
      .insertInto('awards')
      .values({
        bidId: winner.id,
        tenderId: id,
        amount: winner.price,
        reason: input.reason || null,
        awardedAt: change.now,
      })
      .execute();
    await change.move('award', { awardedBidId: winner.id, messageToOthers: input.messageToOthers || null });
    const losers = (await bidders(change)).filter((supplierId) => supplierId !== winner.supplierId);
    change.notify(losers, 'lost');
    change.notify([winner.supplierId], 'awarded');
  });
}
