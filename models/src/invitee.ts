import * as z from 'zod';

import { MAX_CONTACTS_PER_CALL } from './contact';
import { invitationStatusSchema, MAX_INVITATIONS_PER_CALL } from './invitation';
import { mailFateSchema } from './mail';
import { DAY } from './time';
import { identifier, pageOf, timestamp } from './wire';

export const REMINDER_PAUSE = DAY;

export const isReminderDue = ({ remindedAt }: Pick<Invitee, 'remindedAt'>, now: number): boolean =>
  remindedAt === null || now - Date.parse(remindedAt) >= REMINDER_PAUSE;

const picks = (max: number, what: string): z.ZodDefault<z.ZodArray<typeof identifier>> =>
  z
    .array(identifier, { error: `Give a list of ${what}.` })
    .max(max, `At most ${max} ${what} can be invited at a time.`)
    .default([]);

export const inviteesInput = z
  .object({
    contactIds: picks(MAX_CONTACTS_PER_CALL, 'contacts'),
    supplierIds: picks(MAX_INVITATIONS_PER_CALL, 'suppliers').describe('Of the directory, to invite in the same step.'),
  })
  .refine(({ contactIds, supplierIds }) => contactIds.length + supplierIds.length > 0, {
    path: ['contactIds'],
    error: 'Choose at least one supplier.',
  });
export type InviteesInput = z.infer<typeof inviteesInput>;

const linkToSend = z.string().optional().describe('When the server does not mail the link: send it yourself.');

export const invitedContactsSchema = z.object({
  items: z.array(z.object({ contactId: z.string(), url: linkToSend })),
});
export type InvitedContacts = z.infer<typeof invitedContactsSchema>;

const inviteeStatusSchema = z
  .enum(['waiting', 'unsent', ...invitationStatusSchema.options, 'revoked'])
  .describe('`waiting` for Publish; `unsent` is a link that was neither mailed nor fetched to be shared.');
export type InviteeStatus = z.infer<typeof inviteeStatusSchema>;

/** One row of a tender's invite list, however it was invited. */
const inviteeSchema = z.object({
  id: z.string().describe('Of its invitation, its link, or its place on a draft.'),
  name: z.string(),
  invitedAs: z.string().nullable().describe('Once a link is claimed: the name that you gave it.'),
  email: z.string().nullable().describe("The contact's address in your book, never an account's."),
  contactId: z.string().nullable(),
  supplierId: z.string().nullable().describe('Null until there is an account.'),
  city: z.string().nullable(),
  status: inviteeStatusSchema,
  reason: z.string().nullable(),
  mail: mailFateSchema.nullable().describe('Of the latest invitation or reminder; null if none was meant for mail.'),
  heldMail: z
    .enum(['invitation', 'reminder', 'news'])
    .optional()
    .describe('A mail that goes by itself once it can. `mail` says why it waits; news waits for the daily limit.'),
  sentAt: timestamp.nullable().describe('Null while it waits for Publish.'),
  remindedAt: timestamp.nullable(),
  hasBid: z.boolean().optional().describe('Absent until the bids are opened.'),
});
export type Invitee = z.infer<typeof inviteeSchema>;

export const inviteePageSchema = pageOf(inviteeSchema).extend({ totals: z.record(inviteeStatusSchema, z.number()) });
export type InviteePage = z.infer<typeof inviteePageSchema>;

export const reachedInviteeSchema = inviteeSchema.extend({ url: linkToSend });
export type ReachedInvitee = z.infer<typeof reachedInviteeSchema>;

export const reachSchema = z.object({
  unreached: z
    .array(inviteeSchema.pick({ id: true, name: true, email: true }))
    .describe('The invitees without an account to whom the server cannot mail news now, but for those who declined.'),
  overLimit: z
    .number()
    .describe("Of a draft: how many of the mails that Publish sends would wait for the day's limits."),
});
export type Reach = z.infer<typeof reachSchema>;
