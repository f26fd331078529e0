import type { OwnTenderDetail } from '@tender/models';

import { ownTenderDetail } from './detail';
import { requireVisible } from '../../purchase/access';
import type { TenderChange } from '../../purchase/change';
import { changeLinked, type Linked } from '../../purchase/changeTender';
import type { BuyerActor, Context } from '../../purchase/context';

type Step<Result> = (change: TenderChange, linked: Linked) => Promise<Result>;

/** A step by the owner, which makes the tender's next version. */
export function changeTenderStep<Result>(
  context: Context,
  buyer: BuyerActor,
  id: string,
  work: Step<Result>,
): Promise<Result> {
  return changeLinked(context, id, async (change, linked) => {
    const { db, tender } = change;
    await requireVisible(db, buyer, tender);
    change.requireVersion(tender.version, 'tender');
    await change.update({ version: tender.version + 1 });
    return work(change, linked);
  });
}

/** Such a step, which gives the tender back. */
export function changeOwnTender(
  context: Context,
  buyer: BuyerActor,
  id: string,
  work: Step<void>,
): Promise<OwnTenderDetail> {
  return changeTenderStep(context, buyer, id, async (change, linked) => {
    await work(change, linked);
    return ownTenderDetail(change.db, change.tender);
  });
}
