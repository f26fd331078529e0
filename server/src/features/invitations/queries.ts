import { type InvitationPage, type InviteLink, type Page, type PageRequest, type SentInvitation } from '@tender/models';
import type { SelectQueryBuilder } from 'kysely';

import { linkView, sentInvitationView, type InvitationRow, type SentInvitationRow } from './views';
import type { Db, Tables } from '../../platform/database/tables';
import { readPage, type ListOrder } from '../../platform/paging';
import { found } from '../../platform/refusal';
import { visibleTender } from '../../purchase/access';
import type { TenderRow } from '../../purchase/change';
import type { BuyerActor, Context, SupplierActor } from '../../purchase/context';
import { asAtOpening, partyColumns } from '../../purchase/parties';
import { openedBids } from '../../purchase/seal';

const byName: ListOrder = { direction: 'asc', columns: { 'sent.sortName': 'text', 'sent.id': 'text' } };
const newestLink: ListOrder = {
  direction: 'desc',
  columns: { 'inviteLinks.createdAt': 'number', 'inviteLinks.id': 'text' },
};

export function invitationOf(db: Db, tenderId: string, supplierId: string): Promise<InvitationRow | undefined> {
  return db
    .selectFrom('invitations')
    .selectAll()
    .where('tenderId', '=', tenderId)
    .where('supplierId', '=', supplierId)
    .executeTakeFirst();
}

export async function ownInvitation(db: Db, supplier: SupplierActor, id: string): Promise<InvitationRow> {
  const query = db.selectFrom('invitations').selectAll().where('id', '=', id).where('supplierId', '=', supplier.id);
  return found(await query.executeTakeFirst(), 'invitation');
}

type SortedRow = SentInvitationRow & { sortName: string };

/** The invited accounts. It says who has bid only once the bids are opened. */
export function sentInvitations(
  db: Db,
  tender: TenderRow,
): SelectQueryBuilder<Tables & { sent: SortedRow }, 'sent', SortedRow> {
  const bidders = openedBids(db, tender.buyerId).select('bids.supplierId').where('tenders.id', '=', tender.id);
  const sent = db
    .selectFrom('invitations')
    .innerJoin('tenders', 'tenders.id', 'invitations.tenderId')
    .innerJoin('users', 'users.id', 'invitations.supplierId')
    .selectAll('invitations')
    .select([...partyColumns, asAtOpening('sortName')])
    .$if(tender.openedAt !== null, (opened) => opened.select((eb) => eb('users.id', 'in', bidders).as('hasBid')))
    .where('tenderId', '=', tender.id);
  return db.selectFrom(sent.as('sent')).selectAll();
}

export async function invitationsTo(db: Db, tender: TenderRow, supplierIds: string[]): Promise<Page<SentInvitation>> {
  const rows = await sentInvitations(db, tender).where('supplierId', 'in', supplierIds).orderBy('sortName').execute();
  return { items: rows.map(sentInvitationView), nextCursor: null };
}

export async function listInvitations(
  context: Context,
  buyer: BuyerActor,
  tenderId: string,
  request: PageRequest,
): Promise<InvitationPage> {
  const tender = await visibleTender(context, buyer, tenderId);
  const counts = await context.db
    .selectFrom('invitations')
    .select(({ fn }) => ['status', fn.countAll<number>().as('count')])
    .where('tenderId', '=', tenderId)
    .groupBy('status')
    .execute();
  const totals = { sent: 0, viewed: 0, declined: 0 };
  for (const { status, count } of counts) totals[status] = count;
  return { ...(await readPage(sentInvitations(context.db, tender), byName, request, sentInvitationView)), totals };
}

export const linksWithClaimers = (db: Db) =>
  db
    .selectFrom('inviteLinks')
    .leftJoin('users', 'users.id', 'inviteLinks.claimedBy')
    .selectAll('inviteLinks')
    .select('users.orgName');

export async function listLinks(
  context: Context,
  buyer: BuyerActor,
  tenderId: string,
  request: PageRequest,
): Promise<Page<InviteLink>> {
  const tender = await visibleTender(context, buyer, tenderId);
  const links = linksWithClaimers(context.db).where('tenderId', '=', tenderId);
  return readPage(links, newestLink, request, (link) => linkView(link, tender, link.orgName));
}
