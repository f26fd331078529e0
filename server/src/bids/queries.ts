import type { BidDetail, BidFilter, Page, TenderBid } from '@tender/models';

import { bidColumns, tenderBidView, type BidRow } from './views';
import type { Actor, Context, SupplierActor } from '../core/context';
import { readPage, type ListOrder } from '../core/paging';
import { found } from '../core/refusal';
import type { Db } from '../database/tables';
import { attachmentsOf } from '../files/queries';
import { currentTender } from '../tenderChange/access';
import { WITHDRAWN } from '../tenderChange/audience';
import type { TenderRow } from '../tenderChange/change';
import { openDueTenders } from '../tenderChange/opening';
import { openedBids } from '../tenderChange/seal';

const newestFirst: ListOrder = { direction: 'desc', columns: { 'bids.submittedAt': 'number', 'bids.id': 'text' } };

export function liveBidOf(db: Db, supplier: SupplierActor, tenderId: string): Promise<BidRow | undefined> {
  return db
    .selectFrom('bids')
    .selectAll()
    .where('tenderId', '=', tenderId)
    .where('supplierId', '=', supplier.id)
    .where('status', '<>', WITHDRAWN)
    .executeTakeFirst();
}

/** A supplier's own bid, or an opened bid on a buyer's own tender. */
export function findVisibleBid(db: Db, actor: Actor, id: string): Promise<BidRow | undefined> {
  return actor.role === 'buyer'
    ? openedBids(db, actor.id).selectAll('bids').where('bids.id', '=', id).executeTakeFirst()
    : db.selectFrom('bids').selectAll().where('id', '=', id).where('supplierId', '=', actor.id).executeTakeFirst();
}

export async function visibleBid(db: Db, actor: Actor, id: string): Promise<BidRow> {
  return found(await findVisibleBid(db, actor, id), 'bid');
}

export async function bidDetail(db: Db, bid: BidRow, tender: TenderRow): Promise<BidDetail> {
  return { ...tenderBidView(bid, tender), attachments: bid.documentCount > 0 ? await attachmentsOf(db, bid.id) : [] };
}

export async function readBid(context: Context, actor: Actor, id: string): Promise<BidDetail> {
  await openDueTenders(context);
  const bid = await visibleBid(context.db, actor, id);
  return bidDetail(context.db, bid, await currentTender(context, bid.tenderId));
}

export async function listOwnBids(
  context: Context,
  supplier: SupplierActor,
  filter: BidFilter,
): Promise<Page<TenderBid>> {
  await openDueTenders(context);
  let query = context.db
    .selectFrom('bids')
    .innerJoin('tenders', 'tenders.id', 'bids.tenderId')
    .select([
      ...bidColumns,
      'sharedRank',
      'title',
      'category',
      'currency',
      'quantity',
      'deadline',
      'messageToOthers',
      'tenders.status as tenderStatus',
    ])
    .where('supplierId', '=', supplier.id);
  if (filter.status) query = query.where('bids.status', '=', filter.status);
  return readPage(query, newestFirst, filter, (row) => tenderBidView(row, { ...row, status: row.tenderStatus }));
}
