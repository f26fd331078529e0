import { hash, verify } from '@node-rs/argon2';
import {
  DAY,
  HOUR,
  type PasswordChangeInput,
  type PasswordResetInput,
  type ResetPreview,
  type Session,
} from '@tender/models';
import pLimit from 'p-limit';

import { usersByEmail } from './emails';
import { userById } from './queries';
import { endAccess, startSession } from './sessions';
import { userView } from './views';
import type { Row } from '../../platform/database/tables';
import { conflict, invalid, type Refusal } from '../../platform/refusal';
import { newSecret, sha256 } from '../../platform/secrets';
import type { Actor, Context } from '../../purchase/context';
import { queueAccountMail, requireMail } from '../../purchase/outbox';
import { write } from '../../purchase/write';

export const RESET_LINK_HOURS = 24;
/** Its mail comes unasked, and may be wanted only when the supplier turns to another device. */
export const FIRST_PASSWORD_LINK_DAYS = 7;
export const WRONG_CREDENTIALS = 'wrong_credentials';

const linkLifetimes = {
  reset: RESET_LINK_HOURS * HOUR,
  operator: RESET_LINK_HOURS * HOUR,
  first: FIRST_PASSWORD_LINK_DAYS * DAY,
};

/** Hashing shares Node's four worker threads with every file read and write, so it may take only half. */
const fewAtOnce = pLimit(2);

export const deadLink = (): Refusal =>
  conflict('link_dead', 'This link was already used or has expired. Ask for a new one.');

/** argon2id, the library's default. Keyboards differ in how they compose accents, so the text is normalised. */
export const hashPassword = (password: string): Promise<string> => fewAtOnce(() => hash(password.normalize()));

export async function isPasswordOf({ passwordHash }: Row<'users'>, password: string): Promise<boolean> {
  return passwordHash !== null && fewAtOnce(() => verify(passwordHash, password.normalize()));
}

export async function changePassword(
  context: Context,
  actor: Actor,
  tokenHash: string,
  input: PasswordChangeInput,
): Promise<void> {
  const user = await userById(context.db, actor.id);
  if (user.passwordHash === null)
    throw invalid({ currentPassword: 'You have no password yet. Choose one with the link that we mail you.' });
  if (!(await isPasswordOf(user, input.currentPassword))) {
    throw invalid({ currentPassword: 'This is not your current password.' }, WRONG_CREDENTIALS);
  }
  const passwordHash = await hashPassword(input.newPassword);
  await write(context, async ({ db }) => {
    await db.updateTable('users').set({ passwordHash }).where('id', '=', actor.id).execute();
    await endAccess(db, actor.id, 'password_change', tokenHash);
  });
}

/**
 * Earlier links keep working until one is used, so a stranger who asks for mail cannot spoil the owner's.
 * The token is in the fragment, which no server or proxy logs.
 */
export async function addResetLink(
  { db, now, publicUrl }: Context,
  userId: string,
  kind: keyof typeof linkLifetimes,
): Promise<string> {
  const { token, tokenHash } = newSecret();
  await db.deleteFrom('resetLinks').where('userId', '=', userId).where('expiresAt', '<=', now()).execute();
  await db
    .insertInto('resetLinks')
    .values({ userId, tokenHash, expiresAt: now() + linkLifetimes[kind], byOperator: kind === 'operator' ? 1 : 0 })
    .execute();
  return `${publicUrl()}/app/reset#${token}`;
}

/** The operator's link replaces the account's earlier ones. */
export async function createResetLink(context: Context, userId: string): Promise<string> {
  await context.db.deleteFrom('resetLinks').where('userId', '=', userId).execute();
  return addResetLink(context, userId, 'operator');
}

/** Says nothing of whether the address has an account. */
export function mailResetLink(context: Context, email: string): Promise<void> {
  return write(context, async ({ db }) => {
    requireMail(context);
    for (const user of await usersByEmail(db, email)) await queueAccountMail(db, 'reset', user, context.now());
  });
}

/** Looking does not use the link up. */
export async function previewReset({ db, now }: Context, token: string): Promise<ResetPreview> {
  const owner = await db
    .selectFrom('resetLinks')
    .innerJoin('users', 'users.id', 'resetLinks.userId')
    .select(['userId', 'email', 'passwordHash'])
    .where('tokenHash', '=', sha256(token))
    .where('expiresAt', '>', now())
    .executeTakeFirst();
  if (!owner?.email) throw deadLink();
  if (owner.passwordHash !== null) return { email: owner.email };
  const invitations = db.selectFrom('invitations').select('tenderId').where('supplierId', '=', owner.userId);
  const latest = await invitations.orderBy('sentAt', 'desc').limit(1).executeTakeFirst();
  return { email: owner.email, needsPassword: true, tenderId: latest?.tenderId };
}

export async function resetPassword(context: Context, { token, newPassword }: PasswordResetInput): Promise<Session> {
  const passwordHash = await hashPassword(newPassword);
  return write(context, async ({ db }) => {
    const link = await db
      .deleteFrom('resetLinks')
      .where('tokenHash', '=', sha256(token))
      .where('expiresAt', '>', context.now())
      .returning(['userId', 'byOperator'])
      .executeTakeFirst();
    if (!link) throw deadLink();
    // Receipts tell of a reset because someone else may have got in by it, which an operator's link always allows.
    const isFirst = !link.byOperator && (await userById(db, link.userId)).passwordHash === null;
    const user = await db
      .updateTable('users')
      .set({ passwordHash, passwordResetAt: isFirst ? undefined : context.now() })
      .where('id', '=', link.userId)
      .returningAll()
      .executeTakeFirstOrThrow();
    await endAccess(db, user.id, isFirst ? 'first_password' : 'password_reset');
    return { token: await startSession(db, user.id, context.now()), user: userView(user) };
  });
}
