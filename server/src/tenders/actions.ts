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
import { confirmDelivery } from '../awards/delivery';
import type { BuyerActor, Context } from '../core/context';
import { invalid, requireValid } from '../core/refusal';
import { requireBiddingOpen } from '../tenderChange/access';
import { followers } from '../tenderChange/audience';
import type { TenderChange } from '../tenderChange/change';
import { changeTenderAs } from '../tenderChange/changeTender';
import { published } from '../tenderChange/published';

/** A step by the owner, which makes the tender's next version. */
export function changeTenderStep<Result>(
  context: Context,
  buyer: BuyerActor,
  id: string,
  work: (change: TenderChange) => Promise<Result>,
): Promise<Result> {
  return changeTenderAs(context, buyer, id, async (change) => {
    const { version } = change.tender;
    change.requireVersion(version, 'tender');
    await change.update({ version: version + 1 });
    return work(change);
  });
}

/** Such a step, which gives the tender back. */
export function changeOwnTender(
  context: Context,
  buyer: BuyerActor,
  id: string,
  work: (change: TenderChange) => Promise<void>,
): Promise<OwnTenderDetail> {
  return changeTenderStep(context, buyer, id, async (change) => {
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
    await change.move('publish', { publishedAt: now, remindAt: nextReminder(published(tender).deadline, now) });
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

export async function cancel(change: TenderChange): Promise<void> {
  await change.move('cancel');
  change.notify(await followers(change), 'cancelled');
}

export function cancelTender(context: Context, buyer: BuyerActor, id: string): Promise<OwnTenderDetail> {
  return changeOwnTender(context, buyer, id, cancel);
}

export function completeTender(
  context: Context,
  buyer: BuyerActor,
  id: string,
  input: CompletionInput,
): Promise<OwnTenderDetail> {
  return changeOwnTender(context, buyer, id, (change) => confirmDelivery(change, input));
}
