import { randomUUID } from 'node:crypto';

import {
  standingOffers,
  toHundredths,
  type AwardInput,
  type Decision,
  type OwnTenderDetail,
  type Share,
} from '@tender/models';
import { sql } from 'kysely';

import { readDecision } from './queries';
import { settle } from './settle';
import { winningShares } from './shares';
import { WITHDRAWN } from '../../../purchase/audience';
import type { BuyerActor, Context } from '../../../purchase/context';
import { takesPartInDecision } from '../../../purchase/parts';
import type { PurchaseChange } from '../../../purchase/purchaseChange';
import { callOffRound } from '../../tenders/followUps';
import { changeOwnTender } from '../../tenders/steps';
import { judgedOffers, tellSupplier, type JudgedOffer } from '../offers';

/** Every bidder keeps its supplier's standing as the buyer saw it when choosing. */
async function keepStandings({ db, purchase }: PurchaseChange): Promise<void> {
  await db
    .updateTable('bidders')
    .from(['bids', 'users'])
    .set(({ ref }) => ({
      sharedRank: null,
      starSumAtAward: ref('starSum'),
      ratingCountAtAward: ref('ratingCount'),
      onTimeCountAtAward: ref('onTimeCount'),
      lateCountAtAward: ref('lateCount'),
      backedOutCountAtAward: ref('backedOutCount'),
    }))
    .where('bids.tenderId', '=', purchase.contest.id)
    .where('bids.status', '<>', WITHDRAWN)
    .whereRef('bidders.id', '=', 'bids.id')
    .whereRef('users.id', '=', 'bids.supplierId')
    .execute();
}

/** Equal prices share a rank, and an offer that leaves items out or does not count has none. */
async function shareRanks({ db, database, purchase }: PurchaseChange, standing: JudgedOffer[]): Promise<void> {
  const { itemCount } = purchase.contest;
  const ids = standing
    .filter(({ counts, pricedItems }) => counts && (pricedItems ?? 0) === itemCount)
    .map(({ id }) => id);
  const ranks = db
    .selectFrom('bids')
    .select(['bidderId', sql<number>`rank() over (order by price)`.as('place')])
    .where(database.oneOf('bids.id', sql`${JSON.stringify(ids)}`));
  await db
    .updateTable('bidders')
    .from(ranks.as('ranks'))
    .set(({ ref }) => ({ sharedRank: ref('ranks.place') }))
    .whereRef('bidders.id', '=', 'ranks.bidderId')
    .execute();
}

/** What the first award does beside awarding. It ends the choice for all, so each bidder hears of it, once. */
async function closeChoice(change: PurchaseChange, offers: JudgedOffer[], input: AwardInput): Promise<void> {
  const standing = standingOffers(offers);
  await callOffRound(change);
  await keepStandings(change);
  if (input.shareRank) await shareRanks(change, standing);
  await change.contest.update({ messageToOthers: input.messageToOthers || null });
  for (const { tenderId, supplierId, bar } of standing)
    if (bar !== 'fell_through') tellSupplier(change.on(tenderId), supplierId, 'lost');
}

async function storeAwards({ db, contest }: PurchaseChange, shares: Share[], reason = ''): Promise<void> {
  const { awardCount } = await db
    .updateTable('users')
    .set((eb) => ({ awardCount: eb('awardCount', '+', shares.length) }))
    .where('id', '=', contest.tender.buyerId)
    .returning('awardCount')
    .executeTakeFirstOrThrow();
  const awards = shares.map(({ bidId, price, itemIds }, index) => ({
    id: randomUUID(),
    number: awardCount - shares.length + index + 1,
    bidId,
    tenderId: contest.tender.id,
    amount: toHundredths(price),
    itemIds: JSON.stringify(itemIds),
    reason: reason || null,
    awardedAt: contest.now,
  }));
  await db.insertInto('awards').values(awards).execute();
}

/** While awards stand, a split can name any item that is not bought, and a bid by itself takes freed ones. */
function canAddAward({ status, itemCount, boughtItemIds, freedItemIds }: Decision, { items }: AwardInput): boolean {
  return status === 'awarded' && (items ? boughtItemIds.size < itemCount : freedItemIds.length > 0);
}

export function awardTender(
  context: Context,
  buyer: BuyerActor,
  id: string,
  input: AwardInput,
): Promise<OwnTenderDetail> {
  return changeOwnTender(context, buyer, id, async (change) => {
    const { db, purchase, contest } = change;
    change.requireRound();
    const decision = await readDecision(db, purchase);
    const isAddition = canAddAward(decision, input);
    if (!isAddition) contest.requireMove('award');

    const offers = await judgedOffers(db, purchase, decision);
    const shares = await winningShares(change, decision, offers, input);
    await (isAddition ? contest.record('items_reassigned') : closeChoice(change, offers, input));
    await storeAwards(change, shares, input.reason);
    await settle(change);
    const winningIds = new Set(shares.map(({ bidId }) => bidId));
    for (const { tenderId, supplierId, bidderId } of offers.filter((offer) => winningIds.has(offer.id)))
      tellSupplier(change.on(tenderId), supplierId, decision.awardsOf(bidderId).length > 0 ? 'award_grew' : 'awarded');
    // A round that the award has just called off cannot show it.
    return takesPartInDecision(change.purchase, change.asked.tender) ? change.asked : contest;
  });
}
