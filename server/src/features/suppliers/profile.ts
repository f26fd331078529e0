import { fromHundredths, toTimestamp, type Dealings, type SupplierProfile } from '@tender/models';

import { profileView } from './views';
import type { Db, Row } from '../../platform/database/tables';
import { found } from '../../platform/refusal';
import type { Actor, Context } from '../../purchase/context';
import { openedBids } from '../../purchase/seal';
import { itemIdsOf } from '../decision/awards/queries';

const LATEST_DEALINGS = 5;

export async function supplierById(db: Db, id: string): Promise<Row<'users'>> {
  const query = db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', id)
    .where('role', '=', 'supplier')
    .where('deletedAt', 'is', null);
  return found(await query.executeTakeFirst(), 'supplier');
}

async function dealingsBetween(db: Db, buyerId: string, supplierId: string): Promise<Dealings> {
  const bids = await openedBids(db, buyerId)
    .leftJoin('awards', 'awards.bidId', 'bids.id')
    .where('bids.supplierId', '=', supplierId)
    .select(['bids.pricedItems', 'bids.itemCount', 'awards.amount', 'awards.itemIds', 'struckReason', 'backedOut'])
    .select(['tenders.id', 'tenders.title', 'tenders.currency', 'tenders.openedAt', 'bids.price', 'bids.status'])
    .$narrowType<{ currency: string; openedAt: number }>()
    .orderBy('tenders.openedAt', 'desc')
    .execute();
  return {
    bidCount: bids.length,
    wonCount: bids.filter(({ status }) => status === 'awarded').length,
    backedOutCount: bids.filter(({ backedOut }) => backedOut === 1).length,
    // An award that fell through is listed however old it is.
    latest: bids
      .filter((bid, index) => index < LATEST_DEALINGS || bid.struckReason !== null)
      .map((bid) => ({
        tenderId: bid.id,
        title: bid.title,
        currency: bid.currency,
        price: fromHundredths(bid.amount ?? bid.price),
        ...(bid.itemCount !== null && {
          pricedItems: bid.itemIds === null ? (bid.pricedItems ?? 0) : itemIdsOf({ itemIds: bid.itemIds }).length,
          itemCount: bid.itemCount,
        }),
        won: bid.status === 'awarded',
        fellThrough:
          bid.struckReason === null ? undefined : { reason: bid.struckReason, backedOut: bid.backedOut === 1 },
        openedAt: toTimestamp(bid.openedAt),
      })),
  };
}

export async function supplierProfile({ db }: Context, actor: Actor, id: string): Promise<SupplierProfile> {
  const supplier = await supplierById(db, id);
  const isBuyer = actor.role === 'buyer';
  return {
    ...profileView(supplier),
    backedOutCount: isBuyer || actor.id === id ? supplier.backedOutCount : undefined,
    dealings: isBuyer ? await dealingsBetween(db, actor.id, id) : undefined,
  };
}
