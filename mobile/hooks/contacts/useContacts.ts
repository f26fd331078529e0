import { contactInput, type Contact, type ContactInput } from '@tender/models';

import { useEntry, type Entry } from '@/hooks/core/useEntry';
import { useFeed } from '@/hooks/core/useFeed';
import { useTask } from '@/hooks/core/useTask';
import { contactCalls } from '@/services/entities/contacts';
import { editedFields, only } from '@/utils/fieldRules';
import type { Feed, Task } from '@/utils/viewState';

/** With a tender, those already invited to it are marked. */
export const useContacts = (q: string, tenderId?: string): Feed<Contact> =>
  useFeed(contactCalls.search({ q, tenderId }));

export function useNewContact(onSaved: (contacts: Contact[]) => void): Entry<ContactInput> {
  return useEntry({
    schema: contactInput,
    initial: { name: '', email: '', note: '' },
    keepAs: 'new contact',
    // An empty note would wipe that of a contact who already has this address.
    send: (input, options) => contactCalls.save([{ ...input, note: input.note || undefined }], options),
    done: 'Supplier saved',
    onDone: ({ items }) => onSaved(items),
  });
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
