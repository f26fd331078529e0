import type { CompletionInput, OwnTenderDetail } from '@tender/models';

import { chosenAward, readDecision, type AwardRow } from './queries';
import { settle } from './settle';
import { conflict } from '../../../platform/refusal';
import type { BuyerActor, Context } from '../../../purchase/context';
import type { PurchaseChange } from '../../../purchase/purchaseChange';
import { changeOwnTender } from '../../tenders/steps';
import { tellSupplier } from '../offers';

/** A delivery counts on its supplier's profile, which a quote does not have. */
async function confirmDelivery(change: PurchaseChange, award: AwardRow, onTime: boolean | undefined): Promise<void> {
  const { db, contest } = change;
  if (award.deliveredAt !== null)
    throw conflict('already_delivered', 'You have already confirmed this delivery. You can review its supplier.');
  await db
    .updateTable('awards')
    .set({ deliveredAt: contest.now, delivery: onTime === undefined ? null : onTime ? 'on_time' : 'late' })
    .where('id', '=', award.id)
    .execute();
  await db
    .updateTable('users')
    .set((eb) => ({
      completedCount: eb('completedCount', '+', 1),
      onTimeCount: eb('onTimeCount', '+', Number(onTime === true)),
      lateCount: eb('lateCount', '+', Number(onTime === false)),
    }))
    .where('id', '=', award.supplierId)
    .execute();
  await settle(change);
  if (contest.tender.status !== 'completed') await contest.record('part_delivered');
  tellSupplier(change.on(award.roundId), award.supplierId, 'completed');
}

/** Confirms a delivery, the last of which completes the tender. With none left, it does without the freed items. */
export function completeTender(
  context: Context,
  buyer: BuyerActor,
  id: string,
  input: CompletionInput,
): Promise<OwnTenderDetail> {
  return changeOwnTender(context, buyer, id, async (change) => {
    change.requireRound();
    change.contest.requireMove('complete');
    const { standing, struck } = await readDecision(change.db, change.purchase);
    if (struck.some(({ id }) => id === input.awardId))
      throw conflict('not_awarded', 'This award fell through, so it has no delivery. Choose one that stands.');
    const isNamed = input.bidId !== undefined || input.awardId !== undefined;
    if (!isNamed && standing.every(({ deliveredAt }) => deliveredAt !== null)) return change.contest.move('complete');
    await confirmDelivery(change, chosenAward(standing, input), input.onTime);
  });
}
