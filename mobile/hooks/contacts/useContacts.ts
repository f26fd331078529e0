import { contactInput, type Contact, type ContactInput } from '@tender/models';
import { useState } from 'react';

import { useEntry, type Entry } from '@/hooks/core/useEntry';
import { useFeed } from '@/hooks/core/useFeed';
import { useTask } from '@/hooks/core/useTask';
import { read } from '@/services/core/calls';
import { contactCalls } from '@/services/entities/contacts';
import { editedFields, only } from '@/utils/fieldRules';
import type { Feed, FormTask, Task } from '@/utils/viewState';

/** With a tender, those already invited to it are marked. */
export const useContacts = (q: string, tenderId?: string): Feed<Contact> =>
  useFeed(contactCalls.search({ q, tenderId }));

interface NewContact {
  entry: Entry<ContactInput>;
  /** Saves, unless that would change a contact who has this address. */
  save: FormTask;
  /** That contact, while she is asked. `entry` then saves over it. */
  known: Contact | undefined;
  keepKnown: () => void;
}

async function contactChangedBy(typed: ContactInput): Promise<Contact | undefined> {
  const input = contactInput.safeParse(typed).data;
  if (!input) return undefined;
  const { items } = await read(contactCalls.search({ email: input.email }));
  return items.find(({ name, note }) => name !== input.name || note !== (input.note || note));
}

export function useNewContact(onSaved: (contacts: Contact[]) => void): NewContact {
  const [known, setKnown] = useState<Contact>();
  const entry = useEntry({
    schema: contactInput,
    initial: { name: '', email: '', note: '' },
    keepAs: 'new contact',
    // An empty note would wipe that of a contact who already has this address.
    send: (input, options) => contactCalls.save([{ ...input, note: input.note || undefined }], options),
    done: 'Supplier saved',
    onDone: ({ items }) => onSaved(items),
  });
  const check = useTask(() => contactChangedBy(entry.form.getValues()), {
    onDone: (contact) => (contact ? setKnown(contact) : void entry.run()),
  });
  return {
    entry,
    save: { ...entry, run: check.run, busy: check.busy || entry.busy, failure: check.failure ?? entry.failure },
    known,
    keepKnown: () => setKnown(undefined),
  };
}

const contactFields = editedFields({ name: 'Name', email: 'Email', note: 'Note' });

export function useContactEdits(
  { id, name, email, note }: Contact,
  onDone: (contact: Contact) => void,
): Entry<ContactInput> {
  return useEntry({
    schema: contactInput,
    initial: { name, email, note },
    keepAs: `contact ${id}`,
    fields: contactFields,
    send: (input, options, changed) => contactCalls.edit(id, only(input, changed), options),
    done: 'Supplier saved',
    onDone,
  });
}

export const useUnlinking = (id: string, onDone: (contact: Contact) => void): Task =>
  useTask(() => contactCalls.edit(id, { supplierId: null }), { done: 'Account unlinked', onDone });

export const useContactDeletion = (id: string, onDone: () => void): Task =>
  useTask(() => contactCalls.remove(id), { done: 'Supplier deleted', onDone });
