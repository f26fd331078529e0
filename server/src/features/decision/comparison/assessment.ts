import { clashesWith, type AssessedBid, type AssessmentInput } from '@tender/models';

import { adjustmentsOf, comparedBids } from './queries';
import type { Db } from '../../../platform/database/tables';
import { conflict, found } from '../../../platform/refusal';
import { currentTender } from '../../../purchase/access';
import type { TenderRow } from '../../../purchase/change';
import type { BuyerActor, Context } from '../../../purchase/context';
import { tenderIdOfBid, visibleBid } from '../../bids/queries';
import { changeTenderStep } from '../../tenders/steps';

async function assessedBid(db: Db, tender: TenderRow, id: string): Promise<AssessedBid> {
  const bids = await comparedBids(db, tender, { sort: 'price', dayValue: 0 });
  return {
    ...found(
      bids.find((bid) => bid.id === id),
      'bid',
    ),
    tenderVersion: tender.version,
  };
}

/** For the answer to a retry. */
export async function readAssessedBid(context: Context, buyer: BuyerActor, id: string): Promise<AssessedBid> {
  const { tenderId } = await visibleBid(context.db, buyer, id);
  return assessedBid(context.db, await currentTender(context, tenderId), id);
}

/** Nobody is told, and the bid itself does not change. */
export async function assessBid(
  context: Context,
  buyer: BuyerActor,
  id: string,
  input: AssessmentInput,
): Promise<AssessedBid> {
  return changeTenderStep(context, buyer, await tenderIdOfBid(context, buyer, id), async (change) => {
    const { db, tender } = change;
    if (tender.status !== 'evaluating')
      throw conflict('wrong_status', `This tender is ${tender.status}, so its bids can no longer be assessed.`);
    const bid = await visibleBid(db, buyer, id);
    // While a tender is evaluating, a lost bid is one whose award was struck.
    if (bid.status === 'lost') throw conflict('award_struck', "This bid's award fell through, so it stays set aside.");
    if (clashesWith({ setAside: bid.setAside, adjustments: adjustmentsOf(bid) }, input))
      throw conflict(
        'changed_meanwhile',
        'Your assessment of this bid has been changed since. Look at it as it is now, then try again.',
      );
    const { setAside = bid.setAside } = input;
    const adjustments = input.adjustments ? JSON.stringify(input.adjustments) : bid.adjustments;
    await db.updateTable('bids').set({ setAside, adjustments }).where('id', '=', id).execute();
    if (setAside !== bid.setAside) await change.record(setAside === null ? 'bid_restored' : 'bid_set_aside');
    if (adjustments !== bid.adjustments) await change.record('bid_adjusted');
    return assessedBid(db, tender, id);
  });
}
