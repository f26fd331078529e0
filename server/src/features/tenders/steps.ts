import type { OwnTenderDetail } from '@tender/models';

import { ownTenderDetail } from './detail';
import type { TenderChange } from '../../purchase/change';
import { changePurchase } from '../../purchase/changeTender';
import type { BuyerActor, Context } from '../../purchase/context';
import type { PurchaseChange } from '../../purchase/purchaseChange';
import { requireVisible } from '../../purchase/visibility';

type Step<Result> = (change: PurchaseChange) => Promise<Result>;

/** A step by the owner, which makes the next version of the tender that it names. */
export function changeTenderStep<Result>(
  context: Context,
  buyer: BuyerActor,
  id: string,
  work: Step<Result>,
): Promise<Result> {
  return changePurchase(context, id, async (change) => {
    const { db, asked } = change;
    await requireVisible(db, buyer, asked.tender);
    asked.requireVersion(asked.tender.version, 'tender');
    await asked.update({ version: asked.tender.version + 1 });
    return work(change);
  });
}

/** Such a step, which gives the tender back, or another part if the work gives one. */
export function changeOwnTender(
  context: Context,
  buyer: BuyerActor,
  id: string,
  work: Step<TenderChange | void>,
): Promise<OwnTenderDetail> {
  return changeTenderStep(context, buyer, id, async (change) => {
    const shown = (await work(change)) ?? change.asked;
    await change.arrange();
    return ownTenderDetail(change.db, shown.tender, change.purchase);
  });
}
