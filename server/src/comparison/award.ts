import { toHundredths, type AwardInput, type OwnTenderDetail } from '@tender/models';
import { sql } from 'kysely';

import { winningShares } from './shares';
import type { BuyerActor, Context } from '../core/context';
import { bidders } from '../tenderChange/audience';
import type { TenderChange } from '../tenderChange/change';
import { openedBids } from '../tenderChange/seal';
import { changeOwnTender } from '../tenders/actions';

const isComparable = sql`coalesce(${sql.ref('bids.pricedItems')}, 0) = ${sql.ref('tenders.itemCount')} and ${sql.ref('setAside')} is null`;
/** Equal prices share a rank, and a bid that leaves items out or is set aside has none. */
const priceRank = sql<
  number | null
>`case when ${isComparable} then rank() over (partition by ${isComparable} order by price) end`;

/** Every bid keeps its supplier's standing as the buyer saw it when choosing. */
async function decideBids({ db, tender }: TenderChange, winningBidIds: string[], shareRank = false): Promise<void> {
  const standings = openedBids(db, tender.buyerId)
    .innerJoin('users', 'users.id', 'bids.supplierId')
    .select(['bids.id', 'starSum', 'ratingCount', 'onTimeCount', 'lateCount'])
    .select(priceRank.as('priceRank'))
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
  await db.updateTable('bids').set({ status: 'awarded', sharedRank: null }).where('id', 'in', winningBidIds).execute();
}

export function awardTender(
  context: Context,
  buyer: BuyerActor,
  id: string,
  input: AwardInput,
): Promise<OwnTenderDetail> {
  return changeOwnTender(context, buyer, id, async (change) => {
    change.requireMove('award');
    const shares = await winningShares(change, input);
    const [bidIds, winners] = [shares.map(({ bidId }) => bidId), shares.map(({ supplierId }) => supplierId)];
    await decideBids(change, bidIds, input.shareRank);
    const awards = shares.map(({ bidId, price, itemIds }) => ({
      bidId,
      tenderId: id,
      amount: toHundredths(price),
      itemIds: JSON.stringify(itemIds),
      reason: input.reason || null,
      awardedAt: change.now,
    }));
    await change.db.insertInto('awards').values(awards).execute();
    await change.move('award', { awardedBidId: bidIds[0], messageToOthers: input.messageToOthers || null });
    change.notify(await bidders(change), 'lost');
    change.notify(winners, 'awarded');
  });
}
