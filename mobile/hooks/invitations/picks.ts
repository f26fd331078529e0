import type { Contact, ListedSupplier } from '@tender/models';

import { readAll } from '@/services/core/pages';
import { contactCalls } from '@/services/entities/contacts';
import { inviteeCalls } from '@/services/entities/invitees';
import { supplierCalls } from '@/services/entities/suppliers';

/** Someone to invite. */
export interface InvitePick {
  /** The account's where there is one, so that a linked contact and its account are one pick. */
  id: string;
  name: string;
  contactId?: string;
}

export const contactPick = ({ id, name, supplier }: Contact): InvitePick => ({
  id: supplier?.id ?? id,
  name,
  contactId: id,
});
export const supplierPick = ({ id, orgName }: ListedSupplier): InvitePick => ({ id, name: orgName });
export const needsLink = ({ id, contactId }: InvitePick): boolean => id === contactId;

/** Keeps the first of each id. */
export function distinct<Item extends InvitePick>(items: Item[]): Item[] {
  const firsts = new Map<string, Item>();
  for (const item of items) if (!firsts.has(item.id)) firsts.set(item.id, item);
  return [...firsts.values()];
}

/**
 * Those who were invited to an earlier tender, and are not yet invited to this one. A contact is picked as it is now,
 * whichever account it stood for then.
 */
export async function picksFromEarlier(earlierId: string, tenderId: string): Promise<InvitePick[]> {
  const [suppliers, invitees] = await Promise.all([
    readAll(supplierCalls.search({ invitedTo: earlierId, tenderId })),
    readAll(inviteeCalls.list(earlierId)),
  ]);
  const asContacts = invitees.filter(({ contactId, status }) => contactId !== null && status !== 'revoked');
  const contactIds = new Set(asContacts.map(({ contactId }) => contactId));
  const theirAccounts = new Set(asContacts.map(({ supplierId }) => supplierId));
  const book = contactIds.size > 0 ? await readAll(contactCalls.search({ tenderId })) : [];
  return distinct([
    ...book.filter(({ id, invited }) => contactIds.has(id) && !invited).map(contactPick),
    ...suppliers.filter(({ id, invited }) => !invited && !theirAccounts.has(id)).map(supplierPick),
  ]);
}

/** A revoked link leaves its contact free to be invited again. */
export async function invitedAmong(picks: InvitePick[], tenderId: string): Promise<InvitePick[]> {
  const invitees = (await readAll(inviteeCalls.list(tenderId))).filter(({ status }) => status !== 'revoked');
  const invited = new Set(invitees.map(({ supplierId, contactId }) => supplierId ?? contactId));
  return picks.filter(({ id, contactId = id }) => invited.has(id) || invited.has(contactId));
}

/** The picks whose contact has been deleted since, as on another device. */
export async function deletedAmong(picks: InvitePick[]): Promise<InvitePick[]> {
  const kept = new Set((await readAll(contactCalls.search({}))).map(({ id }) => id));
  return picks.filter(({ contactId }) => contactId !== undefined && !kept.has(contactId));
}
