import { fromHundredths, type Finalist } from '@tender/models';

import type { Db } from '../../platform/database/tables';
import type { TenderRow } from '../../purchase/change';
import { partyColumns } from '../../purchase/parties';
import { openedBids } from '../../purchase/seal';

export const finalistBidIdsOf = ({ finalistBidIds }: TenderRow): string[] =>
  JSON.parse(finalistBidIds ?? '[]') as string[];

/** Of a final round, the lowest first offer first. */
export async function finalistsOf(db: Db, tender: TenderRow): Promise<Finalist[]> {
  if (tender.finalistBidIds === null) return [];
  const bids = await openedBids(db, tender.buyerId, { byId: true })
    .innerJoin('users', 'users.id', 'bids.supplierId')
    .select(['bids.id', 'supplierId', 'price', 'pricedItems', 'bids.itemCount', ...partyColumns])
    .$narrowType<{ supplierId: string }>()
    .where('bids.id', 'in', finalistBidIdsOf(tender))
    .orderBy('price')
    .orderBy('bids.updatedAt')
    .execute();
  return bids.map((bid) => ({
    bidId: bid.id,
    supplierId: bid.supplierId,
    orgName: bid.orgName,
    city: bid.city,
    price: fromHundredths(bid.price),
    pricedItems: bid.pricedItems ?? undefined,
    itemCount: bid.itemCount ?? undefined,
  }));
}
