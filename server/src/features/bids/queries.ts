import type { BidDetail, BidFilter, Page, TenderBid } from '@tender/models';
import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';

import { linePricesOf } from './offers';
import { bidColumns, bidderColumns, tenderBidView, type BidderFacts, type BidRow } from './views';
import { prepared, type Slots } from '../../platform/database/prepared';
import type { Db, Tables } from '../../platform/database/tables';
import { readPage, type ListOrder } from '../../platform/paging';
import { found } from '../../platform/refusal';
import { currentTender } from '../../purchase/access';
import { WITHDRAWN } from '../../purchase/audience';
import type { TenderRow } from '../../purchase/change';
import type { Actor, Context, SupplierActor } from '../../purchase/context';
import { openDueTenders, statusAt } from '../../purchase/opening';
import { itemAliases, type Purchase } from '../../purchase/parts';
import { openedBids } from '../../purchase/seal';
import { attachmentsOf } from '../attachments/queries';
import { itemIdsOf } from '../decision/awards/queries';

const newestFirst: ListOrder = { direction: 'desc', columns: { 'bids.submittedAt': 'number', 'bids.id': 'text' } };

export type BidWithBidder = BidRow & BidderFacts;

const withBidders = <From extends keyof Tables>(bids: SelectQueryBuilder<Tables, From | 'bids', object>) =>
  (bids as SelectQueryBuilder<Tables, 'bids', object>)
    .leftJoin('bidders', 'bidders.id', 'bids.bidderId')
    .selectAll('bids')
    .select(bidderColumns);

export function liveBidOf(db: Db, supplier: SupplierActor, tenderId: string): Promise<BidWithBidder | undefined> {
  return withBidders(db.selectFrom('bids'))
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
export function findVisibleBid(db: Db, actor: Actor, id: string): Promise<BidWithBidder | undefined> {
  const visible =
    actor.role === 'buyer' ? openedBids(db, actor.id) : db.selectFrom('bids').where('supplierId', '=', actor.id);
  return withBidders(visible).where('bids.id', '=', id).executeTakeFirst();
}

export async function visibleBid(db: Db, actor: Actor, id: string): Promise<BidWithBidder> {
  return found(await findVisibleBid(db, actor, id), 'bid');
}

/** The awards of the bidders that `first.id` is narrowed to, on either of their offers. */
const awardsOfBidders = (db: Db) =>
  db
    .selectFrom('bids as first')
    .innerJoin('awards', 'awards.tenderId', 'first.tenderId')
    .innerJoin('bids', (join) => join.onRef('bids.id', '=', 'awards.bidId').onRef('bids.bidderId', '=', 'first.id'))
    .select(['bids.bidderId', 'awards.tenderId', 'bidId', 'amount', 'itemIds', 'struckAt'])
    .orderBy('number');

const awardsOfPage = prepared((database, slot: Slots<{ bidderIds: string }>) =>
  awardsOfBidders(database.db).where(database.oneOf('first.id', slot('bidderIds'))),
);

async function bidDetail(db: Db, bid: BidWithBidder, tender: TenderRow): Promise<BidDetail> {
  // Until its first offer is opened, there is no bidder, and so no award.
  const awards =
    bid.messageCount === null ? [] : await awardsOfBidders(db).where('first.id', '=', bid.bidderId).execute();
  const won = awards.filter(({ bidId, struckAt }) => bidId === bid.id && struckAt === null);
  const aliases = await itemAliases(db, tender.id, won[0]?.tenderId);
  return Object.assign(tenderBidView(bid, tender, awards), {
    attachments: bid.documentCount > 0 ? await attachmentsOf(db, bid.id) : [],
    prices: await linePricesOf(db, bid),
    awardedItemIds: won.length > 0 ? won.flatMap(itemIdsOf).map((id) => aliases.get(id) ?? id) : undefined,
  });
}

/** Its version tells how often a bid was edited, which is for its supplier alone to know. */
export async function ownBidDetail(db: Db, bid: BidWithBidder, tender: TenderRow): Promise<BidDetail> {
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

/** How much a bid says of its supplier's place in a purchase: a result most, then a bid that waits for one, then one that was opened. */
const weightOf = (bid: string, part: string): string => `case
  when ${bid}.status = 'awarded' then 4
  when ${bid}.status = 'lost' then 3
  when ${bid}.status = 'submitted' and ${part}.status <> 'cancelled' then 2
  when ${bid}.status = 'submitted' and ${part}."openedAt" is not null then 1
  else 0 end`;

const isLastWord = sql.raw<SqlBool>(`not exists (
  select 1 from tenders part join bids other on other."tenderId" = part.id and other."supplierId" = bids."supplierId"
  where part."purchaseId" = tenders."purchaseId" and part.id <> tenders.id
    and (${weightOf('other', 'part')}, part.num) > (${weightOf('bids', 'tenders')}, tenders.num))`);

/** A supplier's bids, without those for which its bid on another part of the same purchase speaks: the weightier, or the later. */
const lastWordsOf = (db: Db, supplier: SupplierActor) =>
  db
    .selectFrom('bids')
    .innerJoin('tenders', 'tenders.id', 'bids.tenderId')
    .where('bids.supplierId', '=', supplier.id)
    .where(isLastWord);

/** The round whose page shows a supplier's result, once both have opened. */
export async function roundOfLastWord(
  db: Db,
  supplier: SupplierActor,
  { rounds }: Purchase,
): Promise<string | undefined> {
  const ids = rounds.map(({ id }) => id);
  const bid = await lastWordsOf(db, supplier).select('tenderId').where('tenderId', 'in', ids).executeTakeFirst();
  return bid?.tenderId;
}

export async function listOwnBids(
  context: Context,
  supplier: SupplierActor,
  filter: BidFilter,
): Promise<Page<TenderBid>> {
  const { db } = context;
  const now = context.now();
  const bidOn = db.selectFrom('bids').select('tenderId').where('supplierId', '=', supplier.id);
  await openDueTenders(context, (eb) => eb('id', 'in', bidOn));
  let query = lastWordsOf(db, supplier)
    .leftJoin('bidders', 'bidders.id', 'bids.bidderId')
    .select(['bids.id', 'bids.bidderId', ...bidColumns, 'withdrawnAt', 'tenders.status as tenderStatus'])
    .select(['title', 'category', 'currency', 'quantity', 'deadline', 'messageToOthers'])
    .select(['followUpKind', 'publishedAt', 'isLead', 'wentOutside']);
  if (filter.status) query = query.where('bids.status', '=', filter.status);
  const { items: rows, nextCursor } = await readPage(query, newestFirst, filter, (row) => row);
  const awards = await awardsOfPage(context.database, {
    bidderIds: JSON.stringify(rows.map(({ bidderId }) => bidderId)),
  });
  const items = rows.map((row) =>
    tenderBidView(
      row,
      { ...row, status: statusAt({ status: row.tenderStatus, deadline: row.deadline }, now) },
      awards.filter(({ bidderId }) => bidderId === row.bidderId),
    ),
  );
  return { items, nextCursor };
}
