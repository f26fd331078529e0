import * as z from 'zod';

import { categorySchema } from './category';
import { knownEmail, newEmail } from './email';
import { boundedText, textLimits } from './text';
import { linkToken, timestamp, timeZoneName } from './wire';

export const DELETION_GRACE_DAYS = 14;

const roleSchema = z.enum(['buyer', 'supplier'], { error: 'Choose Buyer or Supplier.' });
export type Role = z.infer<typeof roleSchema>;

/** Spaces count in a password, so it is never trimmed. */
const newPassword = z
  .string({ error: 'Password is required.' })
  .refine((password) => Array.from(password).length >= 8, 'Password needs at least 8 characters.')
  .refine((password) => Array.from(password).length <= 128, 'Password can have at most 128 characters.');
const knownPassword = z
  .string({ error: 'Password is required.' })
  .min(1, 'Password is required.')
  .max(256, 'Password can have at most 128 characters.');

export const profileInput = z.object({
  orgName: boundedText('Organisation name', { min: 1, max: textLimits.name }),
  categories: z
    .array(categorySchema, { error: 'Choose at least one category.' })
    .min(1, 'Choose at least one category.')
    .overwrite((chosen) => [...new Set(chosen)]),
  city: boundedText('City', { min: 1, max: textLimits.name }),
  description: boundedText('Description', { max: textLimits.prose }),
});
export type ProfileInput = z.infer<typeof profileInput>;

/** An account that an invite link made has neither at first. Until it has both, it is in no directory. */
export const canBeListed = ({ city, categories }: Pick<ProfileInput, 'city' | 'categories'>): boolean =>
  city !== '' && categories.length > 0;

export const unlistedProfileInput = profileInput.extend({
  categories: z.array(categorySchema),
  city: boundedText('City', { max: textLimits.name }),
});

/** A device may name a zone that is newer than the server's list, which is no reason to refuse it. */
const deviceZone = timeZoneName
  .optional()
  .catch(undefined)
  .describe('In which deadlines are given in mail and notifications.');

export const accountEdits = profileInput
  .extend({ wantsMail: z.boolean(), wantsNewTenders: z.boolean(), timeZone: deviceZone })
  .partial();
export type AccountEdits = z.infer<typeof accountEdits>;

export const confirmationInput = linkToken.extend({ timeZone: deviceZone });
export type ConfirmationInput = z.infer<typeof confirmationInput>;

export const forgottenPasswordInput = z.object({ email: knownEmail });
export type ForgottenPasswordInput = z.infer<typeof forgottenPasswordInput>;

export const signUpInput = profileInput.omit({ description: true }).extend({
  email: newEmail,
  password: newPassword,
  role: roleSchema,
  wantsNewTenders: z.boolean().optional(),
  timeZone: deviceZone,
  token: linkToken.shape.token
    .optional()
    .describe("Of an invite link, or of the operator's link for a buyer; needed under SIGNUP=invited."),
});
export type SignUpInput = z.infer<typeof signUpInput>;

export const joinInput = linkToken.extend({ orgName: profileInput.shape.orgName, timeZone: deviceZone });
export type JoinInput = z.infer<typeof joinInput>;

export const signInInput = z.object({ email: knownEmail, password: knownPassword });
export type SignInInput = z.infer<typeof signInInput>;

export const passwordChangeInput = z.object({ currentPassword: knownPassword, newPassword });
export type PasswordChangeInput = z.infer<typeof passwordChangeInput>;

export const passwordResetInput = linkToken.extend({ newPassword });
export type PasswordResetInput = z.infer<typeof passwordResetInput>;

export const resetPreviewSchema = z.object({
  email: z.string(),
  needsPassword: z.literal(true).optional().describe('The account has had no password so far.'),
  tenderId: z.string().optional().describe('For such an account: the tender that it was last invited to.'),
});
export type ResetPreview = z.infer<typeof resetPreviewSchema>;

export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  role: roleSchema,
  orgName: z.string(),
  categories: z.array(categorySchema),
  city: z.string(),
  description: z.string(),
  emailConfirmed: z.boolean(),
  needsPassword: z.literal(true).optional().describe('An invite link made the account, and it has no password yet.'),
  wantsMail: z.boolean(),
  wantsNewTenders: z.boolean().describe('For a supplier: to be told of new open tenders in its categories.'),
  pushToken: z.string().nullable(),
  ratingAvg: z.number(),
  ratingCount: z.number(),
  deletionRequestedAt: timestamp.nullable(),
  passwordResetAt: timestamp.nullable().describe('When a reset link was last used.'),
  createdAt: timestamp,
});
export type User = z.infer<typeof userSchema>;

export const revocationInput = z.object({
  tokenHash: z.hash('sha256', { error: 'Give the SHA-256 of the token, in hexadecimal.' }).toLowerCase(),
});

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

export const joinedSchema = sessionSchema.extend({ tenderId: z.string().describe('Where the link has led.') });
export type Joined = z.infer<typeof joinedSchema>;
