import type { BrowsedTender, Need, OwnTenderPage, Page, TenderFilter } from '@tender/models';
import { expressionBuilder, type Expression, type SqlBool } from 'kysely';

import { ownColumns, ownTenderView, sharedColumns, sharedTenderView } from './views';
import type { Context } from '../core/context';
import { afterCursor, inOrder, pageFrom, type ListOrder } from '../core/paging';
import { prepared } from '../database/prepared';
import { needlesOf } from '../database/searchText';
import type { Db, Tables } from '../database/tables';
import { WITHDRAWN } from '../tenderChange/audience';
import { openDueTenders } from '../tenderChange/opening';

const byStatus: ListOrder = { direction: 'asc', columns: { 'tenders.listOrder': 'number', 'tenders.id': 'text' } };
const soonestFirst: ListOrder = { direction: 'asc', columns: { 'tenders.deadline': 'number', 'tenders.id': 'text' } };
const latestInvitation: ListOrder = {
  direction: 'desc',
  columns: { 'invitations.sentAt': 'number', 'invitations.tenderId': 'text' },
};

interface Listing {
  userId: string;
  take: number;
  /** The filters and the cursor, if there are any. */
  narrowing: Expression<SqlBool> | undefined;
}

async function listingFor(context: Context, userId: string, filter: TenderFilter, order: ListOrder): Promise<Listing> {
  const { q, status, category, deadlineBefore, need, cursor, limit } = filter;
  const eb = expressionBuilder<Tables, 'tenders'>();
  const needles = q ? needlesOf(q) : [];
  const conditions: Expression<SqlBool>[] = [];
  if (needles.length > 0) conditions.push(await context.database.containing('tenders', needles));
  if (status) conditions.push(eb('tenders.status', '=', status));
  if (category) conditions.push(eb('tenders.category', '=', category));
  if (deadlineBefore) conditions.push(eb('tenders.deadline', '<', Date.parse(deadlineBefore)));
  // What a tender waits for tells whether it has bids, so only its buyer can ask.
  if (need) conditions.push(eb('tenders.need', '=', need), eb('tenders.buyerId', '=', userId));
  if (cursor) conditions.push(afterCursor(order, cursor));
  return { userId, take: limit + 1, narrowing: conditions.length > 0 ? eb.and(conditions) : undefined };
}

const needCounts = prepared((db, { buyerId }: { buyerId: string }) =>
  db
    .selectFrom('tenders')
    .select(({ fn }) => ['need', fn.countAll<number>().as('count')])
    .where('buyerId', '=', buyerId)
    .where('need', 'is not', null)
    .$narrowType<{ need: Need }>()
    .groupBy('need'),
);

const ownTenders = prepared((db, { userId, narrowing, take }: Listing) => {
  const own = db
    .selectFrom('tenders')
    .select([...ownColumns, 'listOrder'])
    .where('buyerId', '=', userId);
  return inOrder(narrowing ? own.where(narrowing) : own, byStatus).limit(take);
});

export async function listOwnTenders(context: Context, buyerId: string, filter: TenderFilter): Promise<OwnTenderPage> {
  await openDueTenders(context);
  const rows = await ownTenders(context.db, await listingFor(context, buyerId, filter, byStatus));
  const page = pageFrom(rows, byStatus, filter.limit, ownTenderView);
  if (filter.cursor) return page;
  const needs = { award: 0, complete: 0, review: 0 };
  for (const { need, count } of await needCounts(context.db, { buyerId })) needs[need] = count;
  return { needs, ...page };
}

/** Tenders with the supplier's own invitation and bid. Its two users below say which of them the supplier may see. */
function asSupplierSees(db: Db, { userId, narrowing, take }: Listing) {
  const tenders = db
    .selectFrom('tenders')
    .innerJoin('users', 'users.id', 'tenders.buyerId')
    .leftJoin('invitations', (join) =>
      join.onRef('invitations.tenderId', '=', 'tenders.id').on('invitations.supplierId', '=', userId),
    )
    .leftJoin('bids', (join) =>
      join
        .onRef('bids.tenderId', '=', 'tenders.id')
        .on('bids.supplierId', '=', userId)
        .on('bids.status', '<>', WITHDRAWN),
    )
    .select([
      ...sharedColumns,
      'users.orgName',
      'users.city',
      'bids.status as bidStatus',
      'invitations.status as invitationStatus',
    ])
    .limit(take);
  return narrowing ? tenders.where(narrowing) : tenders;
}

const biddableTenders = prepared((db, listing: Listing) =>
  inOrder(asSupplierSees(db, listing), soonestFirst)
    .where('tenders.status', '=', 'published')
    .where((eb) => eb.or([eb('tenders.visibility', '=', 'open'), eb('invitations.status', 'is not', null)])),
);

const invitedTenders = prepared((db, listing: Listing) =>
  inOrder(asSupplierSees(db, listing), latestInvitation)
    .select(['invitations.sentAt', 'invitations.tenderId'])
    .where('invitations.supplierId', '=', listing.userId),
);

export async function browseTenders(
  context: Context,
  supplierId: string,
  filter: TenderFilter,
): Promise<Page<BrowsedTender>> {
  await openDueTenders(context);
  const [tenders, order] = filter.invited ? [invitedTenders, latestInvitation] : [biddableTenders, soonestFirst];
  return pageFrom(
    await tenders(context.db, await listingFor(context, supplierId, filter, order)),
    order,
    filter.limit,
    (row) =>
      Object.assign(sharedTenderView(row), {
        viewer: 'supplier' as const,
        buyer: { orgName: row.orgName, city: row.city },
        myBidStatus: row.bidStatus,
        myInvitationStatus: row.invitationStatus,
      }),
  );
}
