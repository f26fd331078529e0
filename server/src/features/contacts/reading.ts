import {
  contactInput,
  MAX_CONTACTS_PER_CALL,
  newEmail,
  textLimits,
  type ContactPaste,
  type ContactReading,
} from '@tender/models';

import { entriesOf, nameChoicesOf, pastedTable, type PastedEntry } from './pastedEntries';
import { contactsAt } from './queries';
import type { Db } from '../../platform/database/tables';
import { invalid } from '../../platform/refusal';
import type { BuyerActor } from '../../purchase/context';
import { emailKeyOf } from '../accounts/emails';

const UNCLEAR = 'It is unclear where this address begins or ends. Take out the gap, or write it as Name <address>.';

function requireFew(count: number, limit: number, what: string): void {
  if (count > limit) throw invalid({ text: `At most ${limit} ${what} can be read at a time. Paste them in parts.` });
}

/** What a paste would add to the book. A bare address keeps the name that the book has for it. */
export async function readPaste(
  db: Db,
  buyer: BuyerActor,
  { text, nameColumns }: ContactPaste,
): Promise<ContactReading> {
  requireFew(text.trim().split('\n').length, 4 * MAX_CONTACTS_PER_CALL, 'lines');
  // Repeats are allowed for.
  requireFew(text.split('@').length / 4, MAX_CONTACTS_PER_CALL, 'addresses');
  const table = pastedTable(text);
  const reading: ContactReading = { contacts: [], skipped: [], nameChoices: nameChoicesOf(table, nameColumns) };
  const skip = ({ name, address }: PastedEntry, reason: string): void =>
    void reading.skipped.push({ text: `${name} ${address}`.trim(), reason });

  const byEmail = new Map<string, PastedEntry>();
  for (const entry of entriesOf(table, nameColumns)) {
    const email = emailKeyOf(entry.address);
    if (!entry.address) skip(entry, 'It has no email address.');
    else if (entry.isUnclear) skip(entry, UNCLEAR);
    else if (!newEmail.safeParse(email).success) skip(entry, 'This is not a whole email address.');
    else if (!byEmail.get(email)?.name) byEmail.set(email, entry);
    requireFew(Math.max(byEmail.size, reading.skipped.length), MAX_CONTACTS_PER_CALL, 'addresses');
  }

  const { items } = await contactsAt(
    db,
    buyer,
    [...byEmail.keys()].map((email) => ({ email })),
  );
  const knownNames = new Map(items.map(({ email, name }) => [email, name]));
  for (const [email, entry] of byEmail) {
    const knownName = knownNames.get(email);
    const name = entry.name || (knownName ?? email.slice(0, textLimits.name));
    const contact = contactInput.safeParse({ name, email, note: entry.note });
    const knownAs = knownName === name ? undefined : knownName;
    if (contact.success) reading.contacts.push({ ...contact.data, known: knownName !== undefined, knownAs });
    else skip(entry, contact.error.issues.map(({ message }) => message).join(' '));
  }
  return reading;
}
