import type { AudienceKind } from '@tender/models';
import { sql } from 'kysely';

import type { TenderChange } from './change';
import { isReplaced, purchaseAround } from './parts';
import type { Db } from '../platform/database/tables';

/** Written as a literal, so that both databases see that the index of live bids applies. */
export const WITHDRAWN = sql.lit('withdrawn' as const);

/** A quote has no supplier to tell. */
const suppliersOfBids = (db: Db) =>
  db.selectFrom('bids').select('supplierId').where('supplierId', 'is not', null).$narrowType<{ supplierId: string }>();

/** The suppliers with a live bid. For addressing notifications only. */
export async function bidders({ db, tender }: TenderChange): Promise<string[]> {
  const rows = await suppliersOfBids(db).where('tenderId', '=', tender.id).where('status', '<>', WITHDRAWN).execute();
  return rows.map(({ supplierId }) => supplierId);
}

export async function invitees({ db, tender }: TenderChange, { unlessDeclined = false } = {}): Promise<string[]> {
  const rows = await db
    .selectFrom('invitations')
    .select(['supplierId', 'status'])
    .where('tenderId', '=', tender.id)
    .execute();
  return rows.filter(({ status }) => !unlessDeclined || status !== 'declined').map(({ supplierId }) => supplierId);
}

/** The tenders that a correction replaces, back to the first. */
async function replacedBy({ db, tender }: TenderChange): Promise<string[]> {
  if (tender.followUpKind !== 'correction') return [];
  const { parts } = await purchaseAround(db, tender);
  return parts.filter(isReplaced).map(({ id }) => id);
}

/** Those whose bid on a corrected tender has to be sent again, or has been. */
async function formerBidders(change: TenderChange): Promise<string[]> {
  const ids = await replacedBy(change);
  if (ids.length === 0) return [];
  const bids = suppliersOfBids(change.db).where('tenderId', 'in', ids).where('status', '<>', WITHDRAWN);
  return (await bids.execute()).map(({ supplierId }) => supplierId);
}

/**
 * Every supplier with an interest in the tender that can still see it: invitees, and whoever has bid, withdrawn or
 * asked, here or on a tender that this one corrects.
 */
async function followers(change: TenderChange): Promise<string[]> {
  const { db, tender } = change;
  if (tender.publishedAt === null) return invitees(change);
  // A bidder that was taken off is no invitee.
  if (tender.visibility === 'closed') return [...(await invitees(change)), ...(await bidders(change))];
  const ids = [tender.id, ...(await replacedBy(change))];
  const rows = await db
    .selectFrom('invitations')
    .select('supplierId')
    .where('tenderId', '=', tender.id)
    .union(suppliersOfBids(db).where('tenderId', 'in', ids))
    .union(db.selectFrom('questions').select('askerId as supplierId').where('tenderId', 'in', ids))
    .execute();
  return rows.map(({ supplierId }) => supplierId);
}

/** Tells all who follow the tender, with or without an account. `textId` names a notice or a question. */
export async function tellAudience(change: TenderChange, kind: AudienceKind, textId?: string): Promise<void> {
  await change.broadcast(await followers(change), kind, textId);
}

/** Tells the buyer, and all who have bid or still may, that the deadline is near. */
export async function remindAudience(change: TenderChange, kind: 'day_left' | 'hour_left'): Promise<void> {
  const accounts = [
    change.tender.buyerId,
    ...(await bidders(change)),
    ...(await formerBidders(change)),
    ...(await invitees(change, { unlessDeclined: true })),
  ];
  await change.broadcast(accounts, kind);
}

/**
 * Comes after the correction has taken over the links, and before it invites the accounts. A closed correction is for
 * invitees alone, so to a bidder that was taken off the tender has ended.
 */
export async function tellOfCorrection(correction: TenderChange, original: TenderChange): Promise<void> {
  const isOpen = original.tender.visibility === 'open';
  if (!isOpen) await tellAudience(original, 'cancelled');
  await correction.broadcast(isOpen ? await followers(original) : [], 'corrected');
}
