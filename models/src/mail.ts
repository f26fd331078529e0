import * as z from 'zod';

export const serverInfoSchema = z.object({
  mail: z.boolean().describe('Whether the operator has named a mail server.'),
  reachable: z.boolean().describe("False when PUBLIC_URL only works on the server's own machine."),
});
export type ServerInfo = z.infer<typeof serverInfoSchema>;

/** What became of an invitation's mail. A mail server's own words are never shown, as they quote addresses. */
export const mailFates = {
  queued: 'Being mailed',
  sent: 'Mailed',
  sender_unconfirmed: 'Not mailed: your own address was not confirmed',
  daily_limit: 'Not mailed: you had reached a day’s limit of mails',
  unconfirmed: 'Not mailed: they have not confirmed their address',
  stopped: 'Not mailed: they asked for no mail',
  refused: 'Could not be mailed: the mail server refused it',
  unreachable: 'Could not be mailed: the mail server did not take it within a day',
} as const;
export type MailFate = keyof typeof mailFates;
export const mailFateSchema = z.enum(Object.keys(mailFates) as MailFate[]);

export const isMailed = (fate: MailFate | null): boolean => fate === 'queued' || fate === 'sent';

/** A mail with one of these fates goes by itself once it can. */
export const isHeldBack = (fate: MailFate | null | undefined): boolean =>
  fate === 'sender_unconfirmed' || fate === 'daily_limit';
