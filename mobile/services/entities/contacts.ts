import type {
  Contact,
  ContactEdits,
  ContactFilter,
  ContactInput,
  ContactPaste,
  ContactReading,
  Page,
} from '@tender/models';

import { at, source } from '@/services/core/calls';
import { request } from '@/services/core/http';
import { send, type WriteOptions } from '@/services/core/writes';

export const contactCalls = {
  search: (filter: Partial<ContactFilter>) => source<Page<Contact>>('/contacts', filter),
  readPaste: (data: ContactPaste) => request<ContactReading>({ method: 'POST', url: '/contacts/read', data }),
  save: (contacts: ContactInput[], options?: WriteOptions) =>
    send<Page<Contact>>({
      name: 'Saving to My suppliers',
      method: 'POST',
      url: '/contacts',
      data: { contacts },
      adds: true,
      ...options,
    }),
  edit: (id: string, data: ContactEdits, options?: WriteOptions) =>
    send<Contact>({ name: 'The change to your supplier', method: 'PATCH', url: at`/contacts/${id}`, data, ...options }),
  remove: (id: string) => send<void>({ name: 'Deleting the supplier', method: 'DELETE', url: at`/contacts/${id}` }),
};
