import type { BrowsedTender, Need, OwnTenderPage, Page, TenderFilter } from '@tender/models';
import { expressionBuilder, type Expression, type SqlBool } from 'kysely';

import { foundByBuyer, foundBySupplier } from './search';
import { ownColumns, ownTenderView, sharedColumns, sharedTenderView, winnerView } from './views';
import { prepared, type Slots } from '../../platform/database/prepared';
import type { Tables } from '../../platform/database/tables';
import { readPage, type ListOrder } from '../../platform/paging';
import { WITHDRAWN } from '../../purchase/audience';
import type { Context } from '../../purchase/context';
import { openDueTenders, statusAt } from '../../purchase/opening';
import { decidedElsewhere, inFinalRound, isFinalRound } from '../../purchase/parts';
import { published } from '../../purchase/published';
import { visibleTo } from '../../purchase/visibility';

const byStatus: ListOrder = { direction: 'asc', columns: { 'tenders.listOrder': 'number', 'tenders.id': 'text' } };
const soonestFirst: ListOrder = { direction: 'asc', columns: { 'tenders.deadline': 'number', 'tenders.id': 'text' } };
const latestInvitation: ListOrder = {
  direction: 'desc',
  columns: { 'invitations.sentAt': 'number', 'invitations.tenderId': 'text' },
};

function matching(readerId: string, filter: TenderFilter): Expression<SqlBool> {
  const { status, category, deadlineBefore, need } = filter;
  const eb = expressionBuilder<Tables, 'tenders'>();
  const conditions: Expression<SqlBool>[] = [];
  if (status) conditions.push(eb('tenders.status', '=', status));
  if (category) conditions.push(eb('tenders.category', '=', category));
  if (deadlineBefore) conditions.push(eb('tenders.deadline', '<', Date.parse(deadlineBefore)));
  // What a tender waits for tells whether it has bids, so only its buyer can ask.
  if (need) conditions.push(eb('tenders.need', '=', need), eb('tenders.buyerId', '=', readerId));
  return eb.and(conditions);
}

const needCounts = prepared(({ db }, slot: Slots<{ buyerId: string }>) =>
  db
    .selectFrom('tenders')
    .select(({ fn }) => ['need', fn.countAll<number>().as('count')])
    .where('buyerId', '=', slot('buyerId'))
    .where('need', 'is not', null)
    .$narrowType<{ need: Need }>()
    .groupBy('need'),
);

async function countNeeds({ database }: Context, buyerId: string): Promise<Record<Need, number>> {
  const needs = { award: 0, complete: 0, review: 0 };
  for (const { need, count } of await needCounts(database, { buyerId })) needs[need] = count;
  return needs;
}

export async function listOwnTenders(context: Context, buyerId: string, filter: TenderFilter): Promise<OwnTenderPage> {
  await openDueTenders(context, (eb) => eb('buyerId', '=', buyerId));
  const now = context.now();
  const own = context.db
    .selectFrom('tenders')
    .leftJoin('winners', 'winners.tenderId', 'tenders.id')
    .select([
      ...ownColumns,
      'listOrder',
      'winners.supplierName',
      'winners.isQuote',
      'winners.moreCount',
      'winners.total',
    ])
    .select(inFinalRound)
    .where('tenders.buyerId', '=', buyerId)
    .where('isLead', '=', 1)
    .where(await foundByBuyer(context.database, buyerId, filter.q))
    .where(matching(buyerId, filter));
  const page = await readPage(own, byStatus, filter, (row) =>
    Object.assign(ownTenderView(row), {
      status: statusAt(row, now),
      winner: winnerView(row),
      inFinalRound: Boolean(row.inFinalRound),
      decidedElsewhere: false,
    }),
  );
  return filter.cursor ? page : { ...page, needs: await countNeeds(context, buyerId) };
}

export async function browseTenders(
  context: Context,
  supplierId: string,
  filter: TenderFilter,
): Promise<Page<BrowsedTender>> {
  const now = context.now();
  const invitedTo = context.db.selectFrom('invitations').select('tenderId').where('supplierId', '=', supplierId);
  if (filter.invited) await openDueTenders(context, (eb) => eb('id', 'in', invitedTo));
  const tenders = context.db
    .selectFrom('tenders')
    .innerJoin('users', 'users.id', 'tenders.buyerId')
    .leftJoin('invitations', (join) =>
      join.onRef('invitations.tenderId', '=', 'tenders.id').on('invitations.supplierId', '=', supplierId),
    )
    .leftJoin('bids', (join) =>
      join
        .onRef('bids.tenderId', '=', 'tenders.id')
        .on('bids.supplierId', '=', supplierId)
        .on('bids.status', '<>', WITHDRAWN),
    )
    .select([
      ...sharedColumns,
      'users.orgName',
      'users.city',
      decidedElsewhere,
      'bids.status as bidStatus',
      'invitations.status as invitationStatus',
      'invitations.sentAt',
      'invitations.tenderId',
    ])
    .where(await foundBySupplier(context.database, filter.q))
    .where(visibleTo({ id: supplierId, role: 'supplier' }))
    .where(matching(supplierId, filter));
  const listed = filter.invited
    ? tenders.where('invitations.supplierId', '=', supplierId)
    : tenders.where('tenders.status', '=', 'published').where('tenders.deadline', '>', now);

  return readPage(listed, filter.invited ? latestInvitation : soonestFirst, filter, (row) =>
    Object.assign(published(sharedTenderView(row)), {
      status: statusAt(row, now),
      viewer: 'supplier' as const,
      buyer: { orgName: row.orgName, city: row.city },
      isFinalRound: isFinalRound(row),
      decidedElsewhere: Boolean(row.decidedElsewhere),
      myBidStatus: row.bidStatus,
      myInvitationStatus: row.invitationStatus,
    }),
  );
}
