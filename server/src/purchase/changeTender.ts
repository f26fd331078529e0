import { requireVisible } from './access';
import { withLockedTender, type TenderChange } from './change';
import type { Actor, Context } from './context';
import { isDueToOpen, openTender } from './opening';
import { found } from '../platform/refusal';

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

/**
 * Every write on a tender, or on anything under it: one transaction that locks the tender, and is judged by its arrival.
 * A tender that was due by then is opened first, in a transaction of its own, so the opening stands if `work` is refused.
 */
export async function changeTender<Result>(context: Context, tenderId: string, work: Work<Result>): Promise<Result> {
  try {
    return await withLockedTender(context, tenderId, (change) => work(upToDate(change)));
  } catch (error) {
    if (!(error instanceof OpeningDue)) throw error;
    await openTender(context, error.tender);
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

/** The tender that the changed one follows, and its own follow-up. */
export interface Linked {
  earlier?: TenderChange;
  later?: TenderChange;
}

/** A change that may reach the linked tenders too. They are always locked oldest first, so no two such changes deadlock. */
export async function changeLinked<Result>(
  context: Context,
  tenderId: string,
  work: (change: TenderChange, linked: Linked) => Promise<Result>,
): Promise<Result> {
  // This never changes, so it can be read before any lock.
  const { follows } = found(
    await context.db.selectFrom('tenders').select('follows').where('id', '=', tenderId).executeTakeFirst(),
    'tender',
  );
  return changeTender(context, follows ?? tenderId, async (first) => {
    const change = follows === null ? first : upToDate(await first.lockAlso(tenderId));
    const { followedBy } = change.tender;
    const later = followedBy === null ? undefined : upToDate(await change.lockAlso(followedBy));
    return work(change, { earlier: follows === null ? undefined : first, later });
  });
}
