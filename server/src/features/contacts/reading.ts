import { contactInput, MAX_CONTACTS_PER_CALL, newEmail, textLimits, type ContactReading } from '@tender/models';

import { entriesOf, pastedRows, type PastedEntry } from './pastedEntries';
import { contactsAt } from './queries';
import type { Db } from '../../platform/database/tables';
import { invalid } from '../../platform/refusal';
import type { BuyerActor } from '../../purchase/context';
import { emailKeyOf } from '../accounts/emails';

function requireFew(count: number, limit: number, what: string): void {
  if (count > limit) throw invalid({ text: `At most ${limit} ${what} can be read at a time. Paste them in parts.` });
}

/** What a paste would add to the book. A bare address keeps the name that the book has for it. */
export async function readPaste(db: Db, buyer: BuyerActor, text: string): Promise<ContactReading> {
  requireFew(text.trim().split('\n').length, 4 * MAX_CONTACTS_PER_CALL, 'lines');
  // Repeats are allowed for.
  requireFew(text.split('@').length / 4, MAX_CONTACTS_PER_CALL, 'addresses');
  const reading: ContactReading = { contacts: [], skipped: [] };
  const skip = ({ name, address }: PastedEntry, reason: string): void =>
    void reading.skipped.push({ text: `${name} ${address}`.trim(), reason });

  const byEmail = new Map<string, PastedEntry>();
  for (const entry of entriesOf(pastedRows(text))) {
    const email = emailKeyOf(entry.address);
    if (!entry.address) skip(entry, 'It has no email address.');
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
    const name = entry.name || (knownNames.get(email) ?? email.slice(0, textLimits.name));
    const contact = contactInput.safeParse({ name, email, note: entry.note });
    if (contact.success) reading.contacts.push({ ...contact.data, known: knownNames.has(email) });
    else skip(entry, contact.error.issues.map(({ message }) => message).join(' '));
  }
  return reading;
}
