import type { Contact, ContactFilter, Page } from '@tender/models';
import type { InferResult } from 'kysely';

import { holding, needlesOf } from '../../platform/database/searchText';
import type { Db } from '../../platform/database/tables';
import { readPage, type ListOrder } from '../../platform/paging';
import { found } from '../../platform/refusal';
import { visibleTender } from '../../purchase/access';
import { askedContacts, askedSuppliers } from '../../purchase/asked';
import type { BuyerActor, Context } from '../../purchase/context';
import { emailKeyOf } from '../accounts/emails';

const byName: ListOrder = { direction: 'asc', columns: { 'contacts.sortName': 'text', 'contacts.id': 'text' } };

const bookOf = (db: Db, buyer: BuyerActor) =>
  db
    .selectFrom('contacts')
    .leftJoin('users', 'users.id', 'contacts.supplierId')
    .select(['contacts.id', 'name', 'contacts.email', 'note', 'supplierId', 'orgName', 'contacts.sortName'])
    .where('buyerId', '=', buyer.id);

/** A contact stands for its account, here `users`, while that can bid, also if it is in no directory. */
export const contactsWithAccounts = (db: Db) =>
  db
    .selectFrom('contacts')
    .leftJoin('users', (join) =>
      join
        .onRef('users.id', '=', 'contacts.supplierId')
        .on((eb) => eb.and({ deletionRequestedAt: null, deletedAt: null, suspendedAt: null })),
    );

function contactView({
  id,
  name,
  email,
  note,
  supplierId,
  orgName,
}: InferResult<ReturnType<typeof bookOf>>[0]): Contact {
  return { id, name, email, note, supplier: supplierId === null ? null : { id: supplierId, orgName: orgName ?? '' } };
}

export async function ownContact(db: Db, buyer: BuyerActor, id: string): Promise<Contact> {
  return contactView(found(await bookOf(db, buyer).where('contacts.id', '=', id).executeTakeFirst(), 'contact'));
}

/** In the order of the addresses. */
export async function contactsAt(db: Db, buyer: BuyerActor, wanted: { email: string }[]): Promise<Page<Contact>> {
  const emails = [...new Set(wanted.map(({ email }) => emailKeyOf(email)))];
  const rows = emails.length === 0 ? [] : await bookOf(db, buyer).where('contacts.email', 'in', emails).execute();
  const byEmail = new Map(rows.map((row) => [row.email, contactView(row)]));
  return { items: emails.flatMap((email) => byEmail.get(email) ?? []), nextCursor: null };
}

export async function listContacts(context: Context, buyer: BuyerActor, filter: ContactFilter): Promise<Page<Contact>> {
  const { db } = context;
  let query = bookOf(db, buyer);
  if (filter.email) query = query.where('contacts.email', '=', emailKeyOf(filter.email));
  // One book is small enough to be read through, so it has no search index.
  for (const needle of needlesOf(filter.q ?? '')) query = query.where(holding('contacts', needle));
  if (!filter.tenderId) return readPage(query, byName, filter, contactView);

  const { id } = await visibleTender(context, buyer, filter.tenderId);
  const contacts = new Set((await askedContacts(db, id).execute()).map(({ contactId }) => contactId));
  const suppliers = new Set((await askedSuppliers(db, id).execute()).map(({ supplierId }) => supplierId));
  return readPage(query, byName, filter, (row) => ({
    ...contactView(row),
    invited: contacts.has(row.id) || suppliers.has(row.supplierId ?? ''),
  }));
}
