import type { FallThroughInput } from '@tender/models';

import { awardsOf, type AwardRow } from './queries';
import { relistWinners } from './winners';
import { conflict } from '../../../platform/refusal';
import type { TenderChange } from '../../../purchase/change';

/** The other bids are in the running again. Their suppliers hear nothing until there is a new result. */
async function reopen(change: TenderChange): Promise<void> {
  const { db, tender } = change;
  const struck = db.selectFrom('awards').select('bidId').where('tenderId', '=', tender.id);
  await db
    .updateTable('bids')
    .set({ status: 'submitted', sharedRank: null })
    .where('tenderId', '=', tender.id)
    .where('status', '=', 'lost')
    .where('id', 'not in', struck)
    .execute();
  await change.move('reopen', { awardedBidId: null, messageToOthers: null });
}

/** The rest of a split stands, and may already be all that is left to deliver and review. */
async function goOnWith(change: TenderChange, rest: AwardRow[]): Promise<void> {
  await change.update({ awardedBidId: rest[0]?.bidId });
  if (rest.some(({ deliveredAt }) => deliveredAt === null)) return;
  await change.move('complete', { reviewedAt: rest.every(({ reviewId }) => reviewId !== null) ? change.now : null });
}

/** Strikes an award that has not been delivered. It stays in the record, and its bid is set aside for good. */
export async function strikeAward(
  change: TenderChange,
  bidId: string,
  { reason, backedOut }: FallThroughInput,
): Promise<void> {
  const { db, tender, now } = change;
  const awards = await awardsOf(db, tender);
  const award = awards.find((each) => each.bidId === bidId);
  if (!award) throw conflict('not_awarded', 'This bid holds no award, so none can fall through.');
  if (award.deliveredAt !== null)
    throw conflict('already_delivered', 'This award has been delivered, so it cannot fall through.');

  await db
    .updateTable('awards')
    .set({ struckAt: now, struckReason: reason, backedOut: backedOut ? 1 : 0 })
    .where('bidId', '=', bidId)
    .execute();
  await db.updateTable('bids').set({ status: 'lost', setAside: reason }).where('id', '=', bidId).execute();
  if (backedOut) {
    const supplier = db.updateTable('users').where('id', '=', award.supplierId);
    await supplier.set((eb) => ({ backedOutCount: eb('backedOutCount', '+', 1) })).execute();
  }
  await relistWinners(change);
  await change.record('fell_through');
  const rest = awards.filter((other) => other !== award);
  await (rest.length > 0 ? goOnWith(change, rest) : reopen(change));
  change.notify([award.supplierId], 'fell_through');
}
