import { hash, verify } from '@node-rs/argon2';
import { HOUR, type PasswordChangeInput, type PasswordResetInput, type Session } from '@tender/models';

import { userById } from './queries';
import { startSession } from './sessions';
import { userView } from './views';
import type { Actor, Context } from '../core/context';
import { conflict, invalid } from '../core/refusal';
import { newSecret, sha256 } from '../core/secrets';
import { write } from '../core/write';
import type { Db, Row } from '../database/tables';

export const RESET_LINK_HOURS = 24;
export const WRONG_CREDENTIALS = 'wrong_credentials';

/** argon2id, the library's default. Keyboards differ in how they compose accents, so the text is normalised. */
export const hashPassword = (password: string): Promise<string> => hash(password.normalize());

export async function isPasswordOf({ passwordHash }: Row<'users'>, password: string): Promise<boolean> {
  return passwordHash !== null && verify(passwordHash, password.normalize());
}

/** Stores a new password, and ends every other way in. */
async function replacePassword(db: Db, userId: string, passwordHash: string, keptTokenHash = ''): Promise<void> {
  await db.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
  await db.deleteFrom('sessions').where('userId', '=', userId).where('tokenHash', '<>', keptTokenHash).execute();
  await db.deleteFrom('resetLinks').where('userId', '=', userId).execute();
}

export async function changePassword(
  context: Context,
  actor: Actor,
  tokenHash: string,
  input: PasswordChangeInput,
): Promise<void> {
  if (!(await isPasswordOf(await userById(context.db, actor.id), input.currentPassword))) {
    throw invalid({ currentPassword: 'This is not your current password.' }, WRONG_CREDENTIALS);
  }
  const passwordHash = await hashPassword(input.newPassword);
  await write(context, ({ db }) => replacePassword(db, actor.id, passwordHash, tokenHash));
}

/** A new link replaces the account's earlier one. The token is in the fragment, which no server or proxy logs. */
export async function createResetLink(context: Context, userId: string): Promise<string> {
  const { token, tokenHash } = newSecret();
  const link = { tokenHash, expiresAt: context.now() + RESET_LINK_HOURS * HOUR };
  await context.db
    .insertInto('resetLinks')
    .values({ userId, ...link })
    .onConflict((clash) => clash.column('userId').doUpdateSet(link))
    .execute();
  return `${context.publicUrl()}/app/reset#${token}`;
}

export async function resetPassword(context: Context, { token, newPassword }: PasswordResetInput): Promise<Session> {
  const passwordHash = await hashPassword(newPassword);
  return write(context, async ({ db }) => {
    const link = await db
      .deleteFrom('resetLinks')
      .where('tokenHash', '=', sha256(token))
      .where('expiresAt', '>', context.now())
      .returning('userId')
      .executeTakeFirst();
    if (!link)
      throw conflict(
        'link_dead',
        'This link was already used or has expired. Ask whoever runs the server for a new one.',
      );
    await replacePassword(db, link.userId, passwordHash);
    return {
      token: await startSession(db, link.userId, context.now()),
      user: userView(await userById(db, link.userId)),
    };
  });
}
