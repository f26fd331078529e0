import { requireVisible } from './access';
import { withLockedTender, type TenderChange } from './change';
import { isDueToOpen, openTender } from './opening';
import type { Actor, Context } from '../core/context';

class OpeningDue extends Error {
  constructor(readonly deadline: number) {
    super();
  }
}

type Work<Result> = (change: TenderChange) => Promise<Result>;

/**
 * Every write on a tender, or on anything under it: one transaction that locks the tender, and is judged by its arrival.
 * A tender that was due by then is opened first, in a transaction of its own, so the opening stands if `work` is refused.
 */
export async function changeTender<Result>(context: Context, tenderId: string, work: Work<Result>): Promise<Result> {
  try {
    return await withLockedTender(context, tenderId, (change) => {
      if (isDueToOpen(change.tender, change.now)) throw new OpeningDue(change.tender.deadline);
      return work(change);
    });
  } catch (error) {
    if (!(error instanceof OpeningDue)) throw error;
    await openTender(context, { id: tenderId, deadline: error.deadline });
    return changeTender(context, tenderId, work);
  }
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
