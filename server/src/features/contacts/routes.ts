import {
  contactEdits,
  contactFilter,
  contactPageSchema,
  contactPaste,
  contactReadingSchema,
  contactSchema,
  contactsInput,
} from '@tender/models';

import { deleteContact, editContact, saveContacts } from './actions';
import { contactsAt, listContacts, ownContact } from './queries';
import { readPaste } from './reading';
import { MB } from '../../platform/storage/room';
import { alreadyDone, endpoint, type Endpoint } from '../../purchase/endpoint';

export const contactRoutes: Endpoint[] = [
  endpoint({
    route: 'GET /contacts',
    summary: 'List or search your address book',
    access: 'buyer',
    query: contactFilter,
    gives: contactPageSchema,
    handle: ({ context, actor, query }) => listContacts(context, actor, query),
  }),
  endpoint({
    route: 'POST /contacts',
    summary: 'Save contacts; a known address is updated',
    access: 'buyer',
    body: contactsInput,
    bodyLimit: 2 * MB,
    gives: contactPageSchema,
    handle: ({ context, actor, body }) => saveContacts(context, actor, body.contacts),
    replay: ({ context, actor, body }) => contactsAt(context.db, actor, body.contacts),
  }),
  endpoint({
    route: 'POST /contacts/read',
    summary: "Read the contacts in spreadsheet rows or a mail's To line; nothing is stored",
    access: 'buyer',
    limit: 'spreadsheets',
    onlyReads: true,
    body: contactPaste,
    gives: contactReadingSchema,
    handle: ({ context, actor, body }) => readPaste(context.db, actor, body),
  }),
  endpoint({
    route: 'PATCH /contacts/:id',
    summary: 'Edit a contact, or unlink its account',
    access: 'buyer',
    body: contactEdits,
    gives: contactSchema,
    handle: ({ context, actor, id, body }) => editContact(context, actor, id, body),
    replay: ({ context, actor, id }) => ownContact(context.db, actor, id),
  }),
  endpoint({
    route: 'DELETE /contacts/:id',
    summary: 'Delete a contact; invitations that have gone out stay',
    access: 'buyer',
    handle: ({ context, actor, id }) => deleteContact(context, actor, id),
    replay: alreadyDone,
  }),
];
