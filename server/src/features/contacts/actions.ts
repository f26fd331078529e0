import { randomUUID } from 'node:crypto';

import { MAX_CONTACTS, type Contact, type ContactEdits, type ContactInput, type Page } from '@tender/models';

import { contactsAt, ownContact } from './queries';
import { searchTextOf } from '../../platform/database/searchText';
import type { Db, Row } from '../../platform/database/tables';
import { conflict } from '../../platform/refusal';
import type { BuyerActor, Context } from '../../purchase/context';
import { write } from '../../purchase/write';
import { emailKeyOf } from '../accounts/emails';
import { indexKeyOf } from '../accounts/listing';
import { lockTendersOfContact, readdressLinks } from '../invitations/readdressing';

type Texts = Pick<Row<'contacts'>, 'name' | 'email' | 'note'>;

const TAKEN = 'Another of your contacts has this address.';

export function contactKeys({ name, email, note }: Texts): Pick<Row<'contacts'>, 'sortName' | 'searchText'> {
  // Of a note, the start is searched: folding 500 long ones whole would hold others up.
  return { sortName: indexKeyOf(name), searchText: searchTextOf([name, email, note.slice(0, 120)]) };
}

/** Writes to one book take turns, also across servers. */
async function lockBook({ database }: Context, db: Db, buyer: BuyerActor): Promise<void> {
  await database.locking(db.selectFrom('users').select('id').where('id', '=', buyer.id)).execute();
}

function changeBook<Result>(context: Context, buyer: BuyerActor, work: (db: Db) => Promise<Result>): Promise<Result> {
  return write(context, async ({ db }) => {
    await lockBook(context, db, buyer);
    return work(db);
  });
}

/** A known address takes the new name, and keeps its note unless another is given. */
export function saveContacts(context: Context, buyer: BuyerActor, inputs: ContactInput[]): Promise<Page<Contact>> {
  return changeBook(context, buyer, async (db) => {
    const known = await contactsAt(db, buyer, inputs);
    const entries = new Map<string, Texts>(known.items.map((contact) => [contact.email, contact]));
    for (const { name, note, ...input } of inputs) {
      const email = emailKeyOf(input.email);
      entries.set(email, { name, email, note: note ?? entries.get(email)?.note ?? '' });
    }
    if (entries.size === 0) return known;

    const { count } = await db
      .selectFrom('contacts')
      .select(({ fn }) => fn.countAll<number>().as('count'))
      .where('buyerId', '=', buyer.id)
      .executeTakeFirstOrThrow();
    if (count + entries.size - known.items.length > MAX_CONTACTS)
      throw conflict('too_many_contacts', `You can keep at most ${MAX_CONTACTS} contacts, and have ${count}.`);

    await db
      .insertInto('contacts')
      .values(
        [...entries.values()].map((texts) => ({
          ...texts,
          ...contactKeys(texts),
          id: randomUUID(),
          buyerId: buyer.id,
        })),
      )
      .onConflict((clash) =>
        clash.columns(['buyerId', 'email']).doUpdateSet(({ ref }) => ({
          name: ref('excluded.name'),
          note: ref('excluded.note'),
          sortName: ref('excluded.sortName'),
          searchText: ref('excluded.searchText'),
        })),
      )
      .execute();
    return contactsAt(db, buyer, inputs);
  });
}

/** With another address, a contact no longer stands for the account that claimed the old one's link, and its other links end. */
export function editContact(context: Context, buyer: BuyerActor, id: string, edits: ContactEdits): Promise<Contact> {
  return write(context, async ({ db }) => {
    await lockTendersOfContact(context, db, buyer.id, id);
    await lockBook(context, db, buyer);
    const before = await ownContact(db, buyer, id);
    const texts = {
      name: edits.name ?? before.name,
      email: emailKeyOf(edits.email ?? before.email),
      note: edits.note ?? before.note,
    };
    const hasMoved = texts.email !== before.email;
    if (hasMoved && (await contactsAt(db, buyer, [texts])).items.length > 0)
      throw conflict('email_taken', TAKEN, { email: TAKEN });
    await db
      .updateTable('contacts')
      .set({ ...texts, ...contactKeys(texts), supplierId: hasMoved ? null : edits.supplierId })
      .where('id', '=', id)
      .execute();
    if (hasMoved) await readdressLinks(db, { id, ...texts }, context.now());
    return ownContact(db, buyer, id);
  });
}

/** Invitations that have gone out stay. */
export function deleteContact(context: Context, buyer: BuyerActor, id: string): Promise<void> {
  return changeBook(context, buyer, async (db) => {
    await ownContact(db, buyer, id);
    await db.deleteFrom('contacts').where('id', '=', id).execute();
  });
}
