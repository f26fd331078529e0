import type { SelectQueryBuilder } from 'kysely';

import { WITHDRAWN } from './audience';
import type { TenderChange } from './change';
import type { Db, Tables } from '../database/tables';

/**
 * The only way from a buyer to bids: the live ones on the buyer's own tenders that have a stored `openedAt`.
 * No clock is asked, so a tender cancelled early stays sealed for ever.
 */
export function openedBids(db: Db, buyerId: string): SelectQueryBuilder<Tables, 'tenders' | 'bids', object> {
  return db
    .selectFrom('tenders')
    .innerJoin('bids', 'bids.tenderId', 'tenders.id')
    .where('tenders.buyerId', '=', buyerId)
    .where('tenders.openedAt', 'is not', null)
    .where('bids.status', '<>', WITHDRAWN);
}

/** The supplier of an awarded or completed tender. */
export async function winnerOf({ db, tender }: TenderChange): Promise<string> {
  const winner = openedBids(db, tender.buyerId).select('bids.supplierId').where('bids.id', '=', tender.awardedBidId);
  return (await winner.executeTakeFirstOrThrow()).supplierId;
}
