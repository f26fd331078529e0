import {
  extensionRefusal,
  nextReminder,
  publishingProblems,
  type CompletionInput,
  type OwnTenderDetail,
} from '@tender/models';

import { ownTenderDetail } from './detail';
import { termsOf } from './terms';
import { requireStaying } from '../accounts/queries';
import type { BuyerActor, Context } from '../core/context';
import { invalid, requireValid } from '../core/refusal';
import { requireBiddingOpen } from '../tenderChange/access';
import { biddersAndInvitees } from '../tenderChange/audience';
import type { TenderChange } from '../tenderChange/change';
import { changeTenderAs } from '../tenderChange/changeTender';
import { winnerOf } from '../tenderChange/seal';

/** A change by the owner, who gets the tender back. */
export function changeOwnTender(
  context: Context,
  buyer: BuyerActor,
  id: string,
  work: (change: TenderChange) => Promise<void>,
): Promise<OwnTenderDetail> {
  return changeTenderAs(context, buyer, id, async (change) => {
    await work(change);
    return ownTenderDetail(change.db, change.tender);
  });
}

export function publishTender(context: Context, buyer: BuyerActor, id: string): Promise<OwnTenderDetail> {
  return changeOwnTender(context, buyer, id, async (change) => {
    const { tender, now } = change;
    change.requireMove('publish');
    requireStaying(buyer);
    requireValid(publishingProblems(termsOf(tender), now));
    await change.move('publish', { publishedAt: now, remindAt: nextReminder(tender.deadline!, now) });
  });
}

export function extendDeadline(
  context: Context,
  buyer: BuyerActor,
  id: string,
  newDeadline: string,
): Promise<OwnTenderDetail> {
  return changeOwnTender(context, buyer, id, async (change) => {
    const { tender, now } = change;
    requireBiddingOpen(tender);
    const deadline = Date.parse(newDeadline);
    const refusal = extensionRefusal(deadline, tender.deadline!, now);
    if (refusal) throw invalid({ deadline: refusal });
    await change.update({ deadline, remindAt: nextReminder(deadline, now), updatedAt: now });
    await change.record('extended');
    change.notify(await biddersAndInvitees(change), 'extended');
  });
}

export async function cancel(change: TenderChange): Promise<void> {
  await change.move('cancel');
  change.notify(await biddersAndInvitees(change), 'cancelled');
}

export function cancelTender(context: Context, buyer: BuyerActor, id: string): Promise<OwnTenderDetail> {
  return changeOwnTender(context, buyer, id, cancel);
}

export function completeTender(
  context: Context,
  buyer: BuyerActor,
  id: string,
  { onTime }: CompletionInput,
): Promise<OwnTenderDetail> {
  return changeOwnTender(context, buyer, id, async (change) => {
    await change.move('complete', { delivery: onTime === undefined ? null : onTime ? 'on_time' : 'late' });
    const supplierId = await winnerOf(change);
    await change.db
      .updateTable('users')
      .set((eb) => ({
        completedCount: eb('completedCount', '+', 1),
        onTimeCount: eb('onTimeCount', '+', Number(onTime === true)),
        lateCount: eb('lateCount', '+', Number(onTime === false)),
      }))
      .where('id', '=', supplierId)
      .execute();
    change.notify([supplierId], 'completed');
  });
}
