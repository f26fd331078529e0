import { clashesWith, waysOn, type AssessedBid, type AssessmentInput } from '@tender/models';

import { adjustmentsOf, comparedBids, openedPart, type Opened } from './queries';
import type { Db } from '../../../platform/database/tables';
import { conflict, found } from '../../../platform/refusal';
import type { BuyerActor, Context } from '../../../purchase/context';
import type { PurchaseChange } from '../../../purchase/purchaseChange';
import { tenderIdOfBid, visibleBid } from '../../bids/queries';
import { changeTenderStep } from '../../tenders/steps';
import { readDecision } from '../awards/queries';

async function assessedBid(db: Db, opened: Opened, id: string): Promise<AssessedBid> {
  const bids = await comparedBids(db, opened, { sort: 'price', dayValue: 0 });
  const offers = bids.flatMap((bid) => (bid.firstOffer ? [bid, bid.firstOffer] : [bid]));
  const assessed = offers.find((offer) => offer.id === id);
  return { ...found(assessed, 'bid'), tenderVersion: opened.tender.version };
}

/** An assessment is a step on the first round, where the bidders meet, whichever offer it names. */
async function firstRoundIdOf(context: Context, buyer: BuyerActor, id: string): Promise<string> {
  const roundId = await tenderIdOfBid(context, buyer, id);
  const { bidderId } = await visibleBid(context.db, buyer, id);
  return bidderId === id ? roundId : (await visibleBid(context.db, buyer, bidderId)).tenderId;
}

/** For the answer to a retry. */
export async function readAssessedBid(context: Context, buyer: BuyerActor, id: string): Promise<AssessedBid> {
  const tenderId = await firstRoundIdOf(context, buyer, id);
  return assessedBid(context.db, await openedPart(context, buyer, tenderId), id);
}

async function requireAssessable(change: PurchaseChange, bidderId: string): Promise<void> {
  change.requireRound();
  const { status, isOpen, awardsOf } = await readDecision(change.db, change.purchase);
  if (!isOpen)
    throw conflict(
      'wrong_status',
      `This tender is ${status}, so its bids can no longer be assessed. ${waysOn[status]}`,
    );
  const awards = awardsOf(bidderId);
  if (awards.some(({ struckAt }) => struckAt !== null))
    throw conflict('award_struck', "This supplier's award fell through, so it stays set aside. Choose another's bid.");
  if (awards.length > 0)
    throw conflict('already_awarded', 'This supplier holds an award. If that is off, record that it fell through.');
}

/** It holds for both offers of the bid's supplier. Nobody is told, and the bid itself does not change. */
export async function assessBid(
  context: Context,
  buyer: BuyerActor,
  id: string,
  input: AssessmentInput,
): Promise<AssessedBid> {
  return changeTenderStep(context, buyer, await firstRoundIdOf(context, buyer, id), async (change) => {
    const { db, contest } = change;
    const { bidderId } = await visibleBid(db, buyer, id);
    await requireAssessable(change, bidderId);
    const held = await db.selectFrom('bidders').selectAll().where('id', '=', bidderId).executeTakeFirstOrThrow();
    if (clashesWith({ setAside: held.setAside, adjustments: adjustmentsOf(held) }, input))
      throw conflict(
        'changed_meanwhile',
        'Your assessment of this bid has been changed since. Look at it as it is now, then try again.',
      );
    const { setAside = held.setAside } = input;
    const adjustments = input.adjustments ? JSON.stringify(input.adjustments) : held.adjustments;
    await db.updateTable('bidders').set({ setAside, adjustments }).where('id', '=', bidderId).execute();
    if (setAside !== held.setAside) await contest.record(setAside === null ? 'bid_restored' : 'bid_set_aside');
    if (adjustments !== held.adjustments) await contest.record('bid_adjusted');
    return assessedBid(db, { tender: change.asked.tender, purchase: change.purchase }, id);
  });
}
