import { SAY_IF_BACKED_OUT, type FallThroughRequest, type OwnTenderDetail } from '@tender/models';

import { chosenAward, readDecision } from './queries';
import { settle } from './settle';
import { conflict, invalid } from '../../../platform/refusal';
import type { BuyerActor, Context } from '../../../purchase/context';
import { tenderIdOfBid } from '../../bids/queries';
import { changeOwnTender } from '../../tenders/steps';
import { tellSupplier } from '../offers';

/**
 * Strikes an award that has not been delivered. It stays in the record, and its supplier is given nothing more.
 * The other suppliers hear nothing until there is a new result.
 */
export async function fallThrough(
  context: Context,
  buyer: BuyerActor,
  bidId: string,
  { awardId, reason, backedOut: isSaidToHaveBackedOut }: FallThroughRequest,
): Promise<OwnTenderDetail> {
  return changeOwnTender(context, buyer, await tenderIdOfBid(context, buyer, bidId), async (change) => {
    const { db, contest } = change;
    const { standing } = await readDecision(db, change.purchase);
    const held = standing.filter((each) => each.bidId === bidId && (awardId ?? each.id) === each.id);
    if (held.length === 0)
      throw conflict('not_awarded', 'No such award stands, so it cannot fall through. Choose one that does.');
    const award = chosenAward(held, {});
    if (award.deliveredAt !== null)
      throw conflict(
        'already_delivered',
        'This award has been delivered, so it cannot fall through. You can review it.',
      );

    const backedOut = award.supplierId !== null && isSaidToHaveBackedOut;
    if (backedOut === undefined) throw invalid({ backedOut: SAY_IF_BACKED_OUT });
    await db
      .updateTable('awards')
      .set({ struckAt: contest.now, struckReason: reason, backedOut: backedOut ? 1 : 0 })
      .where('id', '=', award.id)
      .execute();
    if (backedOut) {
      const supplier = db.updateTable('users').where('id', '=', award.supplierId);
      await supplier.set((eb) => ({ backedOutCount: eb('backedOutCount', '+', 1) })).execute();
    }
    await contest.record('fell_through');
    await settle(change);
    tellSupplier(change.on(award.roundId), award.supplierId, 'fell_through');
  });
}
