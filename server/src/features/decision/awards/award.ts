import { toHundredths, type AwardInput, type FallThroughInput, type OwnTenderDetail } from '@tender/models';
import { sql } from 'kysely';

import { strikeAward } from './fallThrough';
import { awardsOf, freedItemIdsOf, itemIdsOf, struckAwardsOf } from './queries';
import { freedChoices, winningShares, type WinningShare } from './shares';
import { relistWinners } from './winners';
import { conflict } from '../../../platform/refusal';
import { bidders } from '../../../purchase/audience';
import type { TenderChange } from '../../../purchase/change';
import type { Linked } from '../../../purchase/changeTender';
import type { BuyerActor, Context } from '../../../purchase/context';
import { openedBids } from '../../../purchase/seal';
import { tenderIdOfBid } from '../../bids/queries';
import { endOtherRound } from '../../tenders/followUps';
import { changeOwnTender } from '../../tenders/steps';

const isComparable = sql`coalesce(${sql.ref('bids.pricedItems')}, 0) = ${sql.ref('tenders.itemCount')} and ${sql.ref('setAside')} is null`;
/** Equal prices share a rank, and a bid that leaves items out or is set aside has none. */
const priceRank = sql<
  number | null
>`case when ${isComparable} then rank() over (partition by ${isComparable} order by price) end`;

/** Every bid keeps its supplier's standing as the buyer saw it when choosing. */
async function decideBids({ db, tender }: TenderChange, shareRank = false): Promise<void> {
  const standings = openedBids(db, tender.buyerId)
    .innerJoin('users', 'users.id', 'bids.supplierId')
    .select(['bids.id', 'starSum', 'ratingCount', 'onTimeCount', 'lateCount', 'backedOutCount'])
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
      backedOutCountAtAward: ref('backedOutCount'),
    }))
    .whereRef('bids.id', '=', 'standing.id')
    .execute();
}

async function storeAwards({ db, tender, now }: TenderChange, shares: WinningShare[], reason = ''): Promise<void> {
  const awards = shares.map(({ bidId, price, itemIds }) => ({
    bidId,
    tenderId: tender.id,
    amount: toHundredths(price),
    itemIds: JSON.stringify(itemIds),
    reason: reason || null,
    awardedAt: now,
  }));
  await db
    .insertInto('awards')
    .values(awards)
    .onConflict((clash) =>
      clash.column('bidId').doUpdateSet(({ ref }) => ({
        amount: ref('excluded.amount'),
        itemIds: ref('excluded.itemIds'),
        grownAt: now,
        reason: sql<
          string | null
        >`coalesce(awards.reason || ${'\n'} || excluded.reason, awards.reason, excluded.reason)`,
      })),
    )
    .execute();
  await db
    .updateTable('bids')
    .set({ status: 'awarded', sharedRank: null })
    .where(
      'id',
      'in',
      shares.map(({ bidId }) => bidId),
    )
    .execute();
}

async function awardAfresh(change: TenderChange, { earlier, later }: Linked, input: AwardInput): Promise<void> {
  change.requireMove('award');
  const shares = await winningShares(change, input);
  await decideBids(change, input.shareRank);
  await storeAwards(change, shares, input.reason);
  await change.move('award', { awardedBidId: shares[0]?.bidId, messageToOthers: input.messageToOthers || null });
  await endOtherRound(change, change.tender.followUpKind === 'final_round' ? earlier : later);
  // A bidder in both rounds hears this round's result alone, and one whose award was struck has heard already.
  change.notify(await bidders(change, { unlessStruck: true }), 'lost');
  change.notify(
    shares.map(({ supplierId }) => supplierId),
    'awarded',
  );
}

/** The items of a struck award go to other bids, beside the awards that stand. Only the takers are told. */
async function awardFreedItems(change: TenderChange, input: AwardInput): Promise<void> {
  const { db, tender } = change;
  const standing = await awardsOf(db, tender);
  const freed = new Set(freedItemIdsOf(standing, await struckAwardsOf(db, tender)));
  if (freed.size === 0) change.requireMove('award');

  const choices = await freedChoices(change, input, freed);
  const takers = new Set(choices.map(({ bidId }) => bidId));
  const growing = standing.filter(({ bidId }) => takers.has(bidId));
  if (growing.some(({ deliveredAt }) => deliveredAt !== null))
    throw conflict('already_delivered', 'An award that has been delivered cannot grow.');
  const held = growing.flatMap((award) => itemIdsOf(award).map((itemId) => ({ itemId, bidId: award.bidId })));
  const shares = await winningShares(change, { items: [...choices, ...held], acceptExpired: input.acceptExpired });

  await storeAwards(change, shares, input.reason);
  await change.update({ awardedBidId: (await awardsOf(db, tender))[0]?.bidId });
  await change.record('items_reassigned');
  change.notify(
    shares.map(({ supplierId }) => supplierId),
    'awarded',
  );
  change.notify(
    growing.map(({ supplierId }) => supplierId),
    'award_grew',
  );
}

export function awardTender(
  context: Context,
  buyer: BuyerActor,
  id: string,
  input: AwardInput,
): Promise<OwnTenderDetail> {
  return changeOwnTender(context, buyer, id, async (change, linked) => {
    await (change.tender.status === 'awarded' ? awardFreedItems(change, input) : awardAfresh(change, linked, input));
    await relistWinners(change);
  });
}

export async function fallThrough(
  context: Context,
  buyer: BuyerActor,
  bidId: string,
  input: FallThroughInput,
): Promise<OwnTenderDetail> {
  return changeOwnTender(context, buyer, await tenderIdOfBid(context, buyer, bidId), (change) =>
    strikeAward(change, bidId, input),
  );
}
