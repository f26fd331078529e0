// Inviting contacts and directory suppliers in one step, now or at Publish.
import { randomUUID } from 'node:crypto';

import type { InvitedContacts, InviteesInput } from '@tender/models';

import { addInvitations, requireInvitable, requireListed, requireNoFinalRound, requireRoomFor } from './actions';
import { addLinks, sendLinks } from './links';
import { tellInvited } from './mailing';
import { addBuyersTokens, buyersUrls } from './tokens';
import type { Db, Row } from '../../platform/database/tables';
import { notFound } from '../../platform/refusal';
import { liveLinks } from '../../purchase/asked';
import type { TenderChange } from '../../purchase/change';
import { changeTenderAs } from '../../purchase/changeTender';
import type { BuyerActor, Context } from '../../purchase/context';
import { contactsWithAccounts } from '../contacts/queries';

type PickedContact = Pick<Row<'contacts'>, 'id' | 'name' | 'email' | 'supplierId'>;

async function pickedContacts({ db, tender }: TenderChange, ids: string[]): Promise<PickedContact[]> {
  if (ids.length === 0) return [];
  const contacts = await contactsWithAccounts(db)
    .select(['contacts.id', 'name', 'contacts.email', 'users.id as supplierId'])
    .where('buyerId', '=', tender.buyerId)
    .where('contacts.id', 'in', ids)
    .orderBy('contacts.sortName')
    .execute();
  if (contacts.length < new Set(ids).size) throw notFound('contact');
  return contacts;
}

/** Gives a link to each contact that has none out, and names those that could not be mailed. */
async function linkContacts(change: TenderChange, contacts: PickedContact[]): Promise<string[]> {
  const { db, tender } = change;
  if (contacts.length === 0) return [];
  const ids = contacts.map(({ id }) => id);
  // The new link takes a revoked one's row in the invite list.
  await db
    .deleteFrom('inviteLinks')
    .where('tenderId', '=', tender.id)
    .where('contactId', 'in', ids)
    .where('revokedAt', 'is not', null)
    .execute();
  const links = contacts.map(({ id, name, email }) => ({ label: name, contactId: id, email }));
  return sendLinks(change, await addLinks(change, links), 'invited');
}

/** Names the new links that the buyer must send herself. */
async function inviteNow(change: TenderChange, picked: PickedContact[], supplierIds: string[]): Promise<string[]> {
  const linked = new Set((await liveLinks(change.db, change.tender.id).execute()).map(({ contactId }) => contactId));
  const contacts = picked.filter(({ id }) => !linked.has(id));
  const accounts = [...supplierIds, ...contacts.flatMap(({ supplierId }) => supplierId ?? [])];
  const contactIds = new Map(contacts.map(({ supplierId, id }) => [supplierId, id]));
  await tellInvited(change, await addInvitations(change, accounts, {}, contactIds), 'invited');
  return linkContacts(
    change,
    contacts.filter(({ supplierId }) => supplierId === null),
  );
}

const waitingFor = (db: Db, tenderId: string) =>
  db.selectFrom('waitingInvitees').where('waitingInvitees.tenderId', '=', tenderId);

async function waitForPublish({ db, tender }: TenderChange, { contactIds, supplierIds }: InviteesInput): Promise<void> {
  requireNoFinalRound(tender);
  const picks = [
    ...contactIds.map((contactId) => ({ contactId })),
    ...supplierIds.map((supplierId) => ({ supplierId })),
  ];
  await db
    .insertInto('waitingInvitees')
    .values(
      picks.map((pick) => ({ contactId: null, supplierId: null, ...pick, id: randomUUID(), tenderId: tender.id })),
    )
    .onConflict((clash) => clash.doNothing())
    .execute();
  requireRoomFor((await waitingFor(db, tender.id).select('id').execute()).length);
}

export function invitePicks(
  context: Context,
  buyer: BuyerActor,
  tenderId: string,
  picks: InviteesInput,
  key: string,
): Promise<void> {
  return changeTenderAs(context, buyer, tenderId, async (change) => {
    const contacts = await pickedContacts(change, picks.contactIds);
    await requireListed(change.db, picks.supplierIds);
    if (change.tender.status === 'draft') return waitForPublish(change, picks);
    requireInvitable(change.tender);
    await addBuyersTokens(change.db, await inviteNow(change, contacts, picks.supplierIds), key);
  });
}

/** The answer to `invitePicks`, and to its retry. */
export async function invitedContacts(
  context: Context,
  tenderId: string,
  contactIds: string[],
  key: string,
): Promise<InvitedContacts> {
  const links = await liveLinks(context.db, tenderId).execute();
  const linkIds = new Map(links.map(({ id, contactId }) => [contactId, id]));
  const urls = await buyersUrls(
    context,
    contactIds.flatMap((id) => linkIds.get(id) ?? []),
    key,
  );
  return { items: [...new Set(contactIds)].map((id) => ({ contactId: id, url: urls.get(linkIds.get(id) ?? '') })) };
}

/** Part of publishing. A supplier that has left the directory since it was picked is passed over. */
export async function inviteWaiting(change: TenderChange): Promise<void> {
  const { db, tender } = change;
  const waiting = await waitingFor(db, tender.id)
    .leftJoin('directory', 'directory.supplierId', 'waitingInvitees.supplierId')
    .select(['contactId', 'directory.supplierId'])
    .execute();
  if (waiting.length === 0) return;
  await db.deleteFrom('waitingInvitees').where('tenderId', '=', tender.id).execute();
  const contactIds = waiting.flatMap(({ contactId }) => contactId ?? []);
  const supplierIds = waiting.flatMap(({ supplierId }) => supplierId ?? []);
  await inviteNow(change, await pickedContacts(change, contactIds), supplierIds);
}
