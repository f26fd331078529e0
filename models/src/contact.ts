import * as z from 'zod';

import { newEmail } from './email';
import { boundedText, textLimits } from './text';
import { identifier, longList, pageOf, pageRequest, searchWords } from './wire';

export const MAX_CONTACTS = 5000;
export const MAX_CONTACTS_PER_CALL = 500;

export const contactInput = z.object({
  name: boundedText('Name', { min: 1, max: textLimits.name }),
  email: newEmail,
  note: boundedText('Note', { max: textLimits.prose }).optional(),
});
export type ContactInput = z.infer<typeof contactInput>;

export const contactsInput = z.object({
  contacts: longList(contactInput, MAX_CONTACTS_PER_CALL, {
    type: 'Give a list of contacts.',
    length: `At most ${MAX_CONTACTS_PER_CALL} contacts can be saved at a time.`,
  }),
});

export const contactEdits = contactInput
  .partial()
  .extend({ supplierId: z.null().optional().describe('Null unlinks the account that the contact stands for.') });
export type ContactEdits = z.infer<typeof contactEdits>;

export const contactFilter = pageRequest.extend({
  q: searchWords.optional(),
  email: newEmail.optional().describe('Gives only the contact with this address.'),
  tenderId: identifier.optional().describe('One of your tenders: marks the contacts already invited to it.'),
});
export type ContactFilter = z.output<typeof contactFilter>;

export const contactSchema = z.object({
  id: z.string(),
  name: z.string(),
  email: z.string(),
  note: z.string(),
  supplier: z
    .object({ id: z.string(), orgName: z.string() })
    .nullable()
    .describe('The account that claimed its link. Invitations go straight there.'),
  invited: z.boolean().optional(),
});
export type Contact = z.infer<typeof contactSchema>;

export const contactPageSchema = pageOf(contactSchema);

const MAX_PASTE = 100_000;
const nameColumns = z.array(z.int().min(0)).min(1).max(2);

export const contactPaste = z.object({
  text: z.string({ error: 'Paste some addresses.' }).max(MAX_PASTE, 'This is too much at once. Paste it in parts.'),
  nameColumns: nameColumns.optional().describe('The columns, from 0, that hold the name, in place of our guess.'),
});
export type ContactPaste = z.infer<typeof contactPaste>;

export const contactReadingSchema = z.object({
  contacts: z.array(
    z.object({
      name: z.string(),
      email: z.string(),
      note: z.string().optional(),
      known: z.boolean().describe('Your book has this address already.'),
      knownAs: z.string().optional().describe('The name in your book, which saving would replace.'),
    }),
  ),
  skipped: z.array(z.object({ text: z.string(), reason: z.string() })),
  nameChoices: z
    .array(z.object({ columns: nameColumns, label: z.string(), chosen: z.boolean() }))
    .optional()
    .describe('Where several columns could hold the name. Each is labelled by its heading, or else its first cell.'),
});
export type ContactReading = z.infer<typeof contactReadingSchema>;
