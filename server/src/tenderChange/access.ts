import { biddingRefusal } from '@tender/models';

import type { TenderRow } from './change';
import { isDueToOpen, tryToOpen } from './opening';
import { timeOf, type Actor, type Context } from '../core/context';
import { conflict, found, notFound } from '../core/refusal';
import type { Db } from '../database/tables';

/** The owner; any supplier once an open tender is published; invitees once a closed one is. */
export async function canSee(db: Db, actor: Pick<Actor, 'id' | 'role'>, tender: TenderRow): Promise<boolean> {
  if (actor.role === 'buyer') return tender.buyerId === actor.id;
  if (tender.publishedAt === null) return false;
  if (tender.visibility === 'open') return true;
  const invitation = db
    .selectFrom('invitations')
    .select('id')
    .where('tenderId', '=', tender.id)
    .where('supplierId', '=', actor.id);
  return (await invitation.executeTakeFirst()) !== undefined;
}

export async function requireVisible(db: Db, actor: Actor, tender: TenderRow): Promise<void> {
  if (!(await canSee(db, actor, tender))) throw notFound('tender');
}

export async function tenderById(db: Db, id: string): Promise<TenderRow> {
  return found(await db.selectFrom('tenders').selectAll().where('id', '=', id).executeTakeFirst(), 'tender');
}

/** The tender as it stands now: opened, if its deadline has passed. It checks no one's right to see it. */
export async function currentTender(context: Context, tenderId: string): Promise<TenderRow> {
  const tender = await tenderById(context.db, tenderId);
  if (!isDueToOpen(tender, timeOf(context))) return tender;
  return (await tryToOpen(context, tender)) ?? { ...tender, status: 'evaluating' };
}

export async function visibleTender(context: Context, actor: Actor, tenderId: string): Promise<TenderRow> {
  const tender = await currentTender(context, tenderId);
  await requireVisible(context.db, actor, tender);
  return tender;
}

/** Within a change, published means that the write arrived before the deadline, and that no price has been shown. */
export function requireBiddingOpen({ status }: TenderRow): void {
  const refusal = biddingRefusal(status);
  if (refusal) throw conflict(refusal.code, refusal.message);
}
