import { withLockedTender, type TenderChange } from './change';
import type { Actor, Context } from './context';
import { isDueToOpen, openTender } from './opening';
import { withLockedPurchase, type PurchaseChange } from './purchaseChange';
import { requireVisible } from './visibility';

class OpeningDue extends Error {
  constructor(readonly tender: { id: string; deadline: number }) {
    super();
  }
}

type Work<Result> = (change: TenderChange) => Promise<Result>;

function upToDate(change: TenderChange): TenderChange {
  if (isDueToOpen(change.tender, change.now)) throw new OpeningDue(change.tender);
  return change;
}

/** A tender that is due is opened first, in a transaction of its own, so the opening stands if the write is refused. */
async function afterOpenings<Result>(context: Context, attempt: () => Promise<Result>): Promise<Result> {
  try {
    return await attempt();
  } catch (error) {
    if (!(error instanceof OpeningDue)) throw error;
    await openTender(context, error.tender);
    return afterOpenings(context, attempt);
  }
}

/** Every write on a tender, or on anything under it: one transaction that locks the tender, and is judged by its arrival. */
export function changeTender<Result>(context: Context, tenderId: string, work: Work<Result>): Promise<Result> {
  return afterOpenings(context, () => withLockedTender(context, tenderId, (change) => work(upToDate(change))));
}

/** A change by a user, to whom a tender that is not theirs to see does not exist. */
export function changeTenderAs<Result>(
  context: Context,
  actor: Actor,
  tenderId: string,
  work: Work<Result>,
): Promise<Result> {
  return changeTender(context, tenderId, async (change) => {
    await requireVisible(change.db, actor, change.tender);
    return work(change);
  });
}

/** The same as `changeTender`, for a write that may reach any part of the tender's purchase. */
export function changePurchase<Result>(
  context: Context,
  tenderId: string,
  work: (change: PurchaseChange) => Promise<Result>,
): Promise<Result> {
  return afterOpenings(context, () =>
    withLockedPurchase(context, tenderId, (change) => {
      change.parts.forEach(upToDate);
      return work(change);
    }),
  );
}
