import type { BidDetail, BidFilter, Page, TenderBid } from '@tender/models';

import { linePricesOf } from './offers';
import { bidColumns, tenderBidView, type BidRow } from './views';
import type { Db } from '../../platform/database/tables';
import { readPage, type ListOrder } from '../../platform/paging';
import { found } from '../../platform/refusal';
import { currentTender } from '../../purchase/access';
import { WITHDRAWN } from '../../purchase/audience';
import type { TenderRow } from '../../purchase/change';
import type { Actor, Context, SupplierActor } from '../../purchase/context';
import { openDueTenders, statusAt } from '../../purchase/opening';
import { openedBids } from '../../purchase/seal';
import { attachmentsOf } from '../attachments/queries';
import { itemIdsOf } from '../decision/awards/queries';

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

/** 0 for a supplier that has never bid on the tender. */
export async function bidVersionOf(db: Db, supplier: SupplierActor, tenderId: string): Promise<number> {
  const { version } = await db
    .selectFrom('bids')
    .select(({ fn }) => fn.max<number | null>('version').as('version'))
    .where('tenderId', '=', tenderId)
    .where('supplierId', '=', supplier.id)
    .executeTakeFirstOrThrow();
  return version ?? 0;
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

async function bidDetail(db: Db, bid: BidRow, tender: TenderRow): Promise<BidDetail> {
  const stored = db.selectFrom('awards').select(['amount', 'itemIds']).where('bidId', '=', bid.id);
  const award = bid.status === 'awarded' || bid.status === 'lost' ? await stored.executeTakeFirst() : undefined;
  return Object.assign(tenderBidView({ ...bid, awardedAmount: award?.amount ?? null }, tender), {
    attachments: bid.documentCount > 0 ? await attachmentsOf(db, bid.id) : [],
    prices: await linePricesOf(db, bid),
    awardedItemIds: award && bid.status === 'awarded' ? itemIdsOf(award) : undefined,
  });
}

/** Its version tells how often a bid was edited, which is for its supplier alone to know. */
export async function ownBidDetail(db: Db, bid: BidRow, tender: TenderRow): Promise<BidDetail> {
  return { ...(await bidDetail(db, bid, tender)), version: bid.version };
}

/** A buyer's bid becomes visible only by the opening, which may be due. */
export async function tenderIdOfBid(context: Context, actor: Actor, id: string): Promise<string> {
  if (actor.role === 'buyer') await openDueTenders(context, (eb) => eb('buyerId', '=', actor.id));
  return (await visibleBid(context.db, actor, id)).tenderId;
}

export async function readBid(context: Context, actor: Actor, id: string): Promise<BidDetail> {
  const { db } = context;
  const tender = await currentTender(context, await tenderIdOfBid(context, actor, id));
  // Read again, as the opening may have waited for a last edit.
  return (actor.role === 'buyer' ? bidDetail : ownBidDetail)(db, await visibleBid(db, actor, id), tender);
}

export async function listOwnBids(
  context: Context,
  supplier: SupplierActor,
  filter: BidFilter,
): Promise<Page<TenderBid>> {
  const now = context.now();
  const bidOn = context.db.selectFrom('bids').select('tenderId').where('supplierId', '=', supplier.id);
  await openDueTenders(context, (eb) => eb('id', 'in', bidOn));
  let query = context.db
    .selectFrom('bids')
    .innerJoin('tenders', 'tenders.id', 'bids.tenderId')
    .leftJoin('awards', 'awards.bidId', 'bids.id')
    .select([
      ...bidColumns,
      'awards.amount as awardedAmount',
      'sharedRank',
      'withdrawnAt',
      'title',
      'category',
      'currency',
      'quantity',
      'deadline',
      'messageToOthers',
      'followUpKind',
      'decidedElsewhereAt',
      'tenders.status as tenderStatus',
    ])
    .where('supplierId', '=', supplier.id);
  if (filter.status) query = query.where('bids.status', '=', filter.status);
  return readPage(query, newestFirst, filter, (row) =>
    tenderBidView(row, { ...row, status: statusAt({ status: row.tenderStatus, deadline: row.deadline }, now) }),
  );
}
