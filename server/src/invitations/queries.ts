import type { InvitationPage, InviteLink, Page, PageRequest, SentInvitation } from '@tender/models';
import type { SelectQueryBuilder } from 'kysely';

import { linkView, sentInvitationView, type InvitationRow, type SentInvitationRow } from './views';
import type { BuyerActor, Context, SupplierActor } from '../core/context';
import { readPage, type ListOrder } from '../core/paging';
import { found } from '../core/refusal';
import type { Db, Tables } from '../database/tables';
import { visibleTender } from '../tenderChange/access';

const byName: ListOrder = { direction: 'asc', columns: { 'users.orgName': 'text', 'invitations.id': 'text' } };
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

/** The invite list. It never joins bids, so it cannot tell who has bid. */
export function sentInvitations(
  db: Db,
  tenderId: string,
): SelectQueryBuilder<Tables, 'invitations' | 'users', SentInvitationRow> {
  return db
    .selectFrom('invitations')
    .innerJoin('users', 'users.id', 'invitations.supplierId')
    .selectAll('invitations')
    .select(['users.orgName', 'users.city'])
    .where('tenderId', '=', tenderId);
}

export async function invitationsTo(db: Db, tenderId: string, supplierIds: string[]): Promise<Page<SentInvitation>> {
  const rows = await sentInvitations(db, tenderId).where('supplierId', 'in', supplierIds).orderBy('orgName').execute();
  return { items: rows.map(sentInvitationView), nextCursor: null };
}

export async function listInvitations(
  context: Context,
  buyer: BuyerActor,
  tenderId: string,
  request: PageRequest,
): Promise<InvitationPage> {
  await visibleTender(context, buyer, tenderId);
  const counts = await context.db
    .selectFrom('invitations')
    .select(({ fn }) => ['status', fn.countAll<number>().as('count')])
    .where('tenderId', '=', tenderId)
    .groupBy('status')
    .execute();
  const totals = { sent: 0, viewed: 0, declined: 0 };
  for (const { status, count } of counts) totals[status] = count;
  return { ...(await readPage(sentInvitations(context.db, tenderId), byName, request, sentInvitationView)), totals };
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
