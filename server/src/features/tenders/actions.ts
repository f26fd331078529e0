import { extensionRefusal, nextReminder, publishingProblems, type OwnTenderDetail } from '@tender/models';

import { callOff, callOffRound, end, issueFollowUp } from './followUps';
import { changeOwnTender } from './steps';
import { termsOf } from './terms';
import { invalid, requireValid } from '../../platform/refusal';
import { requireRunning } from '../../purchase/access';
import { spend } from '../../purchase/allowances';
import { tellAudience } from '../../purchase/audience';
import type { TenderChange } from '../../purchase/change';
import type { BuyerActor, Context } from '../../purchase/context';
import { published } from '../../purchase/published';
import type { PurchaseChange } from '../../purchase/purchaseChange';
import { requireStaying } from '../accounts/queries';
import { inviteWaiting } from '../invitations/picks';

/** Has the suppliers of its category told. Beyond the buyer's allowance, they find the tender in Browse alone. */
async function announce(change: TenderChange): Promise<void> {
  for (const tenderId of await spend(change, 'announcements', [change.tender.id], (id) => id))
    await change.db.insertInto('announcements').values({ tenderId, toldUpTo: '' }).execute();
}

export function publishTender(context: Context, buyer: BuyerActor, id: string): Promise<OwnTenderDetail> {
  return changeOwnTender(context, buyer, id, async (purchase) => {
    const { asked: change, earlier } = purchase;
    const { tender, now } = change;
    change.requireMove('publish');
    requireStaying(buyer);
    if (earlier) await issueFollowUp(purchase, earlier);
    requireValid(publishingProblems(termsOf(tender), now));
    await change.move('publish', { publishedAt: now, remindAt: nextReminder(published(tender).deadline, now) });
    await inviteWaiting(change);
    if (tender.visibility === 'open' && !earlier) await announce(change);
  });
}

export function extendDeadline(
  context: Context,
  buyer: BuyerActor,
  id: string,
  newDeadline: string,
): Promise<OwnTenderDetail> {
  return changeOwnTender(context, buyer, id, async (purchase) => {
    const change = purchase.asked;
    const { tender, now } = change;
    requireRunning(tender);
    const deadline = Date.parse(newDeadline);
    const refusal = extensionRefusal(deadline, published(tender).deadline, now);
    if (refusal) throw invalid({ deadline: refusal });
    await change.update({ deadline, remindAt: nextReminder(deadline, now), updatedAt: now });
    // A correction that is being drafted keeps the original's deadline, unless the buyer has given it another.
    const correction = tender.followedBy === null ? undefined : purchase.on(tender.followedBy);
    if (correction?.tender.deadline === tender.deadline) await correction.update({ deadline });
    await change.record('extended');
    await tellAudience(change, 'extended');
  });
}

/** A follow-up that has not come into effect is called off by itself. Any other cancellation ends the purchase. */
export async function cancel(change: PurchaseChange, reason = ''): Promise<void> {
  const { asked, contest } = change;
  asked.requireMove('cancel');
  if (asked !== contest && asked.tender.openedAt === null) {
    await callOff(change, asked, reason);
    return tellAudience(asked, 'round_called_off');
  }
  await callOffRound(change, reason);
  await end(contest, reason);
  const { finalRound } = change.purchase;
  if (finalRound) await change.on(finalRound.id).update({ cancelReason: contest.tender.cancelReason });
  await tellAudience(contest, 'cancelled');
}

export function cancelTender(
  context: Context,
  buyer: BuyerActor,
  id: string,
  reason?: string,
): Promise<OwnTenderDetail> {
  return changeOwnTender(context, buyer, id, (change) => cancel(change, reason));
}
