import { DAY, type ConfirmationInput } from '@tender/models';

import { emailKeyOf, mailboxOf } from './emails';
import { userById } from './queries';
import type { Db } from '../../platform/database/tables';
import { conflict } from '../../platform/refusal';
import { newSecret, sha256 } from '../../platform/secrets';
import type { Actor, Context } from '../../purchase/context';
import { queueAccountMail, requireMail } from '../../purchase/outbox';
import { write, writeAs } from '../../purchase/write';
import { isStopped } from '../notifications/stopping';

export const CONFIRMATION_LINK_DAYS = 7;

/** Notes that the account reads mail sent to this address, if it is the account's own. A stop made earlier still holds. */
export async function confirmAddress(db: Db, userId: string, address: string): Promise<void> {
  const mailbox = mailboxOf(address);
  await db
    .updateTable('users')
    .set({ mailbox, ...((await isStopped(db, mailbox)) && { wantsMail: 0 }) })
    .where((eb) => eb.and({ id: userId, emailKey: emailKeyOf(address), mailbox: null }))
    .execute();
}

/** Earlier links keep working, as their mails may arrive in any order. */
export async function createConfirmationLink(context: Context, userId: string): Promise<string> {
  const { token, tokenHash } = newSecret();
  const expiresAt = context.now() + CONFIRMATION_LINK_DAYS * DAY;
  await context.db
    .deleteFrom('confirmationLinks')
    .where('userId', '=', userId)
    .where('expiresAt', '<=', context.now())
    .execute();
  await context.db.insertInto('confirmationLinks').values({ tokenHash, userId, expiresAt }).execute();
  return `${context.publicUrl()}/app/confirm#${token}`;
}

/** The link signs nobody in, so it is not used up: opening it again changes nothing. */
export async function confirmByLink(context: Context, { token, timeZone }: ConfirmationInput): Promise<void> {
  const link = await context.db
    .selectFrom('confirmationLinks')
    .innerJoin('users', 'users.id', 'confirmationLinks.userId')
    .select(['userId', 'email', 'mailbox', 'expiresAt'])
    .where('tokenHash', '=', sha256(token))
    .executeTakeFirst();
  if (link?.mailbox) return;
  if (!link?.email || link.expiresAt <= context.now())
    throw conflict('link_dead', 'This link is incomplete or has expired. Sign in, and ask for a new one.');
  const { userId, email } = link;
  await writeAs(context, userId, async ({ db }) => {
    await confirmAddress(db, userId, email);
    if (timeZone) await db.updateTable('users').set({ timeZone }).where('id', '=', userId).execute();
  });
}

export function sendConfirmationAgain(context: Context, actor: Actor): Promise<void> {
  return write(context, async ({ db }) => {
    requireMail(context);
    const user = await userById(db, actor.id);
    if (user.mailbox === null) await queueAccountMail(db, 'confirmation', user, context.now());
  });
}
