import { expressionBuilder, sql, type Expression, type SqlBool } from 'kysely';

import type { TenderRow } from './change';
import type { Actor } from './context';
import type { Db, Tables } from '../platform/database/tables';
import { notFound } from '../platform/refusal';

export type Reader = Pick<Actor, 'id' | 'role'>;

const tenders = expressionBuilder<Tables, 'tenders'>();

/**
 * The rule of access, as a condition on `tenders`: the owner; any supplier once an open tender is published; invitees
 * once a closed one is, and one that was taken off while it has a live bid. A tender
 * can be closed after others have seen it, so this is asked at every read.
 */
export function visibleTo({ id, role }: Reader): Expression<SqlBool> {
  if (role === 'buyer') return tenders('tenders.buyerId', '=', id);
  const invitation = tenders
    .selectFrom('invitations as own')
    .select('own.id')
    .whereRef('own.tenderId', '=', 'tenders.id')
    .where('own.supplierId', '=', id);
  const liveBid = tenders
    .selectFrom('bids as ownBid')
    .select('ownBid.id')
    .whereRef('ownBid.tenderId', '=', 'tenders.id')
    .where('ownBid.supplierId', '=', id)
    .where('ownBid.status', '<>', sql.lit('withdrawn' as const));
  return tenders('tenders.publishedAt', 'is not', null).and(
    tenders('tenders.visibility', '=', 'open').or(tenders.exists(invitation)).or(tenders.exists(liveBid)),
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
