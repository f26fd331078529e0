import { biddingRefusal } from '@tender/models';
import { expressionBuilder, type Expression, type SqlBool } from 'kysely';

import type { TenderRow } from './change';
import { timeOf, type Actor, type Context } from './context';
import { isDueToOpen, tryToOpen } from './opening';
import type { Db, Tables } from '../platform/database/tables';
import { conflict, found, notFound } from '../platform/refusal';

export type Reader = Pick<Actor, 'id' | 'role'>;

const tenders = expressionBuilder<Tables, 'tenders'>();

/**
 * The rule of access, as a condition on `tenders`: the owner; any supplier once an open tender is published; invitees
 * once a closed one is. A tender can be closed after others have seen it, so this is asked at every read.
 */
export function visibleTo({ id, role }: Reader): Expression<SqlBool> {
  if (role === 'buyer') return tenders('tenders.buyerId', '=', id);
  const invitation = tenders
    .selectFrom('invitations as own')
    .select('own.id')
    .whereRef('own.tenderId', '=', 'tenders.id')
    .where('own.supplierId', '=', id);
  return tenders('tenders.publishedAt', 'is not', null).and(
    tenders('tenders.visibility', '=', 'open').or(tenders.exists(invitation)),
  );
}

export async function canSee(db: Db, reader: Reader, tender: TenderRow): Promise<boolean> {
  // Most bids are on open tenders, and hold the tender's lock, so the two plain cases cost no query.
  if (reader.role === 'buyer') return tender.buyerId === reader.id;
  if (tender.visibility === 'open' && tender.publishedAt !== null) return true;
  const visible = db.selectFrom('tenders').select('id').where('id', '=', tender.id).where(visibleTo(reader));
  return (await visible.executeTakeFirst()) !== undefined;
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
