import { sql } from 'kysely';

import type { TenderChange } from './change';

/** Written as a literal, so that both databases see that the index of live bids applies. */
export const WITHDRAWN = sql.lit('withdrawn' as const);

/** The suppliers with a live bid. For addressing notifications only. */
export async function bidders({ db, tender }: TenderChange, { unlessStruck = false } = {}): Promise<string[]> {
  const struck = db
    .selectFrom('awards')
    .select('bidId')
    .where('tenderId', '=', tender.id)
    .where('struckAt', 'is not', null);
  const rows = await db
    .selectFrom('bids')
    .$if(unlessStruck, (bids) => bids.where('id', 'not in', struck))
    .select('supplierId')
    .where('tenderId', '=', tender.id)
    .where('status', '<>', WITHDRAWN)
    .execute();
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

/** Every supplier with an interest in the tender that can still see it: invitees, and whoever has bid, withdrawn or asked. */
export async function followers(change: TenderChange): Promise<string[]> {
  const { db, tender } = change;
  if (tender.visibility === 'closed') return invitees(change);
  const rows = await db
    .selectFrom('invitations')
    .select('supplierId')
    .where('tenderId', '=', tender.id)
    .union(db.selectFrom('bids').select('supplierId').where('tenderId', '=', tender.id))
    .union(db.selectFrom('questions').select('askerId as supplierId').where('tenderId', '=', tender.id))
    .execute();
  return rows.map(({ supplierId }) => supplierId);
}
