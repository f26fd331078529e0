// The invite list: accounts, links that are still out, and a draft's picks, as rows of one kind.
import {
  isHeldBack,
  toTimestamp,
  type InvitingKind,
  type Invitee,
  type InviteePage,
  type InviteeStatus,
  type PageRequest,
  type ReachedInvitee,
} from '@tender/models';
import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';

import { sentInvitations } from './queries';
import { buyersUrls } from './tokens';
import type { Db, Tables } from '../../platform/database/tables';
import { readPage, type ListOrder } from '../../platform/paging';
import { found } from '../../platform/refusal';
import { visibleTender } from '../../purchase/access';
import type { TenderRow } from '../../purchase/change';
import type { BuyerActor, Context } from '../../purchase/context';

type InviteeRow = Omit<Invitee, 'sentAt' | 'remindedAt' | 'hasBid' | 'heldMail'> & {
  owedMail: InvitingKind | null;
  isNewsHeld: number;
  sortName: string;
  sentAt: number;
  remindedAt: number | null;
  hasBid: SqlBool;
};

const byName: ListOrder = {
  direction: 'asc',
  columns: { 'invitee.sortName': 'text', 'invitee.sentAt': 'number', 'invitee.id': 'text' },
};

function inviteeRows(
  db: Db,
  tender: TenderRow,
): SelectQueryBuilder<Tables & { invitee: InviteeRow }, 'invitee', InviteeRow> {
  const rows = sql<InviteeRow>`(
    select sent.id, sent."orgName" as name, sent."sortName", link.label as "invitedAs",
      case when contacts.id is null then link.email when contacts."supplierId" = sent."supplierId" then contacts.email end as email,
      contacts.id as "contactId", sent."owedMail", 0 as "isNewsHeld",
      sent."supplierId", sent.city, sent.status, sent.reason, coalesce(sent.mail, case when link."owedMail" is null then link.mail end) as mail, sent."remindedAt",
      sent."sentAt", ${tender.openedAt === null ? sql`false` : sql.ref('sent.hasBid')} as "hasBid"
    from ${sentInvitations(db, tender)} as sent
    left join "inviteLinks" link on link.id = (
      select min(id) from "inviteLinks" where "tenderId" = sent."tenderId" and "claimedBy" = sent."supplierId")
    left join contacts on contacts.id = coalesce(link."contactId", sent."contactId")

    union all select link.id, label, coalesce(contacts."sortName", lower(label)), null, link.email, "contactId",
      "owedMail", "isNewsHeld", null, null,
      case
        when "revokedAt" is not null then 'revoked'
        when "declinedAt" is not null then 'declined'
        when "viewedAt" is not null then 'viewed'
        when "sharedAt" is not null or mail in ('queued', 'sent') or "owedMail" = 'reminded' then 'sent'
        else 'unsent'
      end, reason, mail, "remindedAt", "createdAt", false
    from "inviteLinks" link left join contacts on contacts.id = link."contactId"
    where "tenderId" = ${tender.id} and "claimedBy" is null

    union all select pick.id, coalesce(contacts.name, users."orgName"), coalesce(contacts."sortName", users."sortName"), null,
      contacts.email, "contactId", null, 0, pick."supplierId", users.city, 'waiting', null, null, null, 0, false
    from "waitingInvitees" pick
    left join contacts on contacts.id = pick."contactId" left join users on users.id = pick."supplierId"
    where "tenderId" = ${tender.id}
  )`;
  return db.selectFrom(rows.as('invitee')).selectAll();
}

function heldMailOf({ status, mail, owedMail, isNewsHeld }: InviteeRow, tender: TenderRow): Invitee['heldMail'] {
  if (status === 'declined' || status === 'revoked') return undefined;
  const isRunning = tender.status === 'published';
  if (isRunning && owedMail !== null && isHeldBack(mail)) return owedMail === 'reminded' ? 'reminder' : 'invitation';
  return isNewsHeld && (isRunning || tender.status === 'cancelled') ? 'news' : undefined;
}

function inviteeView(row: InviteeRow, tender: TenderRow): Invitee {
  return {
    id: row.id,
    name: row.name,
    invitedAs: row.invitedAs,
    email: row.email,
    contactId: row.contactId,
    supplierId: row.supplierId,
    city: row.city,
    status: row.status,
    reason: row.reason,
    mail: row.mail,
    heldMail: heldMailOf(row, tender),
    sentAt: row.status === 'waiting' ? null : toTimestamp(row.sentAt),
    remindedAt: toTimestamp(row.remindedAt),
    hasBid: tender.openedAt === null ? undefined : Boolean(row.hasBid),
  };
}

export async function listInvitees(
  context: Context,
  buyer: BuyerActor,
  tenderId: string,
  request: PageRequest,
): Promise<InviteePage> {
  const tender = await visibleTender(context, buyer, tenderId);
  const rows = inviteeRows(context.db, tender);
  const counts = rows
    .clearSelect()
    .select(({ fn }) => ['status', fn.countAll<number>().as('count')])
    .groupBy('status');
  const totals: Record<InviteeStatus, number> = { waiting: 0, unsent: 0, sent: 0, viewed: 0, declined: 0, revoked: 0 };
  for (const { status, count } of await counts.execute()) totals[status] = count;
  return { ...(await readPage(rows, byName, request, (row) => inviteeView(row, tender))), totals };
}

/** In the order of the screen's list. */
export async function allInvitees(db: Db, tender: TenderRow): Promise<Invitee[]> {
  return (await inviteeRows(db, tender).orderBy('sortName').orderBy('id').execute()).map((row) =>
    inviteeView(row, tender),
  );
}

/** Of one of the buyer's own invitations or links. */
export async function placeOfInvitee(
  db: Db,
  buyer: BuyerActor,
  id: string,
): Promise<{ tenderId: string; supplierId: string | null }> {
  const invitee = db
    .selectFrom('inviteLinks')
    .select(['tenderId', 'claimedBy as supplierId'])
    .where('id', '=', id)
    .unionAll(db.selectFrom('invitations').select(['tenderId', 'supplierId']).where('id', '=', id));
  const own = db
    .selectFrom(invitee.as('invitee'))
    .innerJoin('tenders', 'tenders.id', 'invitee.tenderId')
    .selectAll('invitee')
    .where('buyerId', '=', buyer.id);
  return found(await own.executeTakeFirst(), 'invitee');
}

/** The answer to a call that reached out to one invitee, and to its retry. A link claimed since then is its account's row. */
export async function reachedInvitee(
  context: Context,
  buyer: BuyerActor,
  id: string,
  key: string,
): Promise<ReachedInvitee> {
  const { tenderId, supplierId } = await placeOfInvitee(context.db, buyer, id);
  const tender = await visibleTender(context, buyer, tenderId);
  const row = inviteeRows(context.db, tender).where((eb) => eb.and(supplierId === null ? { id } : { supplierId }));
  const urls = await buyersUrls(context, [id], key);
  return { ...inviteeView(found(await row.executeTakeFirst(), 'invitee'), tender), url: urls.get(id) };
}
