import {
  canMove,
  extensionRefusal,
  nextReminder,
  publishingProblems,
  type CompletionInput,
  type OwnTenderDetail,
} from '@tender/models';

import { issueFollowUp, unlink } from './followUps';
import { changeOwnTender } from './steps';
import { termsOf } from './terms';
import { invalid, requireValid } from '../../platform/refusal';
import { requireBiddingOpen } from '../../purchase/access';
import { spend } from '../../purchase/allowances';
import { followers } from '../../purchase/audience';
import type { TenderChange } from '../../purchase/change';
import type { Linked } from '../../purchase/changeTender';
import type { BuyerActor, Context } from '../../purchase/context';
import { published } from '../../purchase/published';
import { requireStaying } from '../accounts/queries';
import { confirmDelivery } from '../decision/awards/delivery';
import { inviteWaiting } from '../invitations/picks';

/** Has the suppliers of its category told. Beyond the buyer's allowance, they find the tender in Browse alone. */
async function announce(change: TenderChange): Promise<void> {
  for (const tenderId of await spend(change, 'announcements', [change.tender.id], (id) => id))
    await change.db.insertInto('announcements').values({ tenderId, toldUpTo: '' }).execute();
}

export function publishTender(context: Context, buyer: BuyerActor, id: string): Promise<OwnTenderDetail> {
  return changeOwnTender(context, buyer, id, async (change, { earlier }) => {
    const { tender, now } = change;
    change.requireMove('publish');
    requireStaying(buyer);
    if (earlier) await issueFollowUp(change, earlier);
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
  return changeOwnTender(context, buyer, id, async (change) => {
    const { tender, now } = change;
    requireBiddingOpen(tender);
    const deadline = Date.parse(newDeadline);
    const refusal = extensionRefusal(deadline, published(tender).deadline, now);
    if (refusal) throw invalid({ deadline: refusal });
    await change.update({ deadline, remindAt: nextReminder(deadline, now), updatedAt: now });
    await change.record('extended');
    change.notify(await followers(change), 'extended');
  });
}

/** A final round ends with its first tender. When the round alone is cancelled, that tender stands. */
export async function cancel(change: TenderChange, { earlier, later }: Linked, reason = ''): Promise<void> {
  const { followUpKind, publishedAt } = change.tender;
  if (later?.tender.followUpKind === 'final_round' && canMove(later.tender.status, 'cancel'))
    await cancel(later, {}, reason);
  await change.move('cancel', { cancelReason: reason || null });
  await change.db.deleteFrom('waitingInvitees').where('tenderId', '=', change.tender.id).execute();
  if (earlier && (followUpKind === 'final_round' || publishedAt === null)) await unlink(earlier, change.tender);
  change.notify(await followers(change), 'cancelled');
}

export function cancelTender(
  context: Context,
  buyer: BuyerActor,
  id: string,
  reason?: string,
): Promise<OwnTenderDetail> {
  return changeOwnTender(context, buyer, id, (change, linked) => cancel(change, linked, reason));
}

export function completeTender(
  context: Context,
  buyer: BuyerActor,
  id: string,
  input: CompletionInput,
): Promise<OwnTenderDetail> {
  return changeOwnTender(context, buyer, id, (change) => confirmDelivery(change, input));
}
