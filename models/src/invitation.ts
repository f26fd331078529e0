import * as z from 'zod';

import { boundedText, textLimits } from './text';
import { identifier, linkToken, pageOf, timestamp } from './wire';

export const MAX_INVITATIONS_PER_CALL = 200;
export const MAX_INVITATIONS_PER_TENDER = 1000;

export const invitationStatusSchema = z.enum(['sent', 'viewed', 'declined']);
export type InvitationStatus = z.infer<typeof invitationStatusSchema>;

export const invitationsInput = z.object({
  supplierIds: z
    .array(identifier, { error: 'Choose at least one supplier.' })
    .min(1, 'Choose at least one supplier.')
    .max(MAX_INVITATIONS_PER_CALL, `At most ${MAX_INVITATIONS_PER_CALL} suppliers can be invited at a time.`),
});

export const declineInput = z.object({ reason: boundedText('Reason', { max: textLimits.prose }).optional() });
export type DeclineInput = z.infer<typeof declineInput>;

export const linkDeclineInput = linkToken.extend(declineInput.shape);
export type LinkDeclineInput = z.infer<typeof linkDeclineInput>;

export const linkFileInput = linkToken.extend({ attachmentId: identifier });

export const invitationSchema = z.object({
  id: z.string(),
  tenderId: z.string(),
  supplierId: z.string(),
  status: invitationStatusSchema,
  reason: z.string().nullable(),
  sentAt: timestamp,
});
export type Invitation = z.infer<typeof invitationSchema>;

export const sentInvitationSchema = invitationSchema.extend({
  supplier: z.object({ orgName: z.string(), city: z.string() }),
  hasBid: z.boolean().optional().describe('Absent until the bids are opened.'),
});
export type SentInvitation = z.infer<typeof sentInvitationSchema>;

export const invitationPageSchema = pageOf(sentInvitationSchema).extend({
  totals: z.record(invitationStatusSchema, z.number()),
});
export type InvitationPage = z.infer<typeof invitationPageSchema>;

export const inviteLinkInput = z.object({ label: boundedText('Label', { min: 1, max: textLimits.name }) });
export type InviteLinkInput = z.infer<typeof inviteLinkInput>;

export const inviteLinkSchema = z.object({
  id: z.string(),
  label: z.string(),
  status: z.enum(['unclaimed', 'claimed', 'revoked', 'expired']),
  claimedBy: z.object({ id: z.string(), orgName: z.string() }).nullable(),
  createdAt: timestamp,
});
export type InviteLink = z.infer<typeof inviteLinkSchema>;

export const newInviteLinkSchema = inviteLinkSchema.extend({
  token: z.string(),
  url: z.string(),
  reachable: z.boolean().describe("False when PUBLIC_URL only works on the server's own machine."),
});
export type NewInviteLink = z.infer<typeof newInviteLinkSchema>;
