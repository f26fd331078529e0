import { sql, type SelectQueryBuilder } from 'kysely';

import { WITHDRAWN } from './audience';
import type { Db, Tables } from '../platform/database/tables';

interface Reach {
  /** The query goes on to name its tenders, bids or awards. SQLite would otherwise still go through all the buyer's. */
  byId?: boolean;
}

/**
 * The only way from a buyer to bids: the live ones on the buyer's own tenders that have a stored `openedAt`.
 * No clock is asked, so a tender cancelled early stays sealed for ever.
 */
export function openedBids(
  db: Db,
  buyerId: string,
  { byId }: Reach = {},
): SelectQueryBuilder<Tables, 'tenders' | 'bids', object> {
  return db
    .selectFrom('tenders')
    .innerJoin('bids', 'bids.tenderId', 'tenders.id')
    .where(byId ? sql<string>`tenders."buyerId" || ''` : 'tenders.buyerId', '=', buyerId)
    .where('tenders.openedAt', 'is not', null)
    .where('bids.status', '<>', WITHDRAWN);
}

/** The awards on a buyer's tenders, struck ones too, each with its bid and that bid's round. */
export function openedAwards(
  db: Db,
  buyerId: string,
  reach?: Reach,
): SelectQueryBuilder<Tables, 'tenders' | 'bids' | 'awards', object> {
  return openedBids(db, buyerId, reach).innerJoin('awards', 'awards.bidId', 'bids.id');
}
