import {
  DAY,
  sessionSchema,
  signUpInput,
  type Joined,
  type JoinInput,
  type Role,
  type Session,
  type SignUpInput,
} from '@tender/models';

import { liveLink, redeem } from './joining';
import { changeLink, requireUnclaimed } from './links';
import { linkByToken, provenAddress } from './tokens';
import type { Db } from '../../platform/database/tables';
import { conflict, forbidden, Refusal } from '../../platform/refusal';
import { newSecret, sha256 } from '../../platform/secrets';
import type { Context } from '../../purchase/context';
import { endpoint, type Endpoint } from '../../purchase/endpoint';
import { queueAccountMail } from '../../purchase/outbox';
import { addAccount, signUp, type Admit } from '../accounts/actions';
import { emailKeyOf } from '../accounts/emails';
import { deadLink } from '../accounts/passwords';
import { userById } from '../accounts/queries';
import { startSession } from '../accounts/sessions';
import { userView } from '../accounts/views';

export const BUYER_LINK_DAYS = 7;

export async function createBuyerLink(context: Context): Promise<string> {
  const { token, tokenHash } = newSecret();
  const expiresAt = context.now() + BUYER_LINK_DAYS * DAY;
  await context.db.insertInto('buyerLinks').values({ tokenHash, expiresAt }).execute();
  return `${context.publicUrl()}/app/sign-up?role=buyer#${token}`;
}

async function admitBuyer(db: Db, token: string, now: number): Promise<void> {
  const { numDeletedRows } = await db
    .deleteFrom('buyerLinks')
    .where('tokenHash', '=', sha256(token))
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  if (numDeletedRows === 0n) throw deadLink();
}

/** An invite link makes one account, which then claims it as any supplier does. */
async function admitSupplier(db: Db, linkId: string, now: number): Promise<void> {
  const { numUpdatedRows } = await db
    .updateTable('inviteLinks')
    .set({ signedUpAt: now })
    .where('id', '=', linkId)
    .where('signedUpAt', 'is', null)
    .executeTakeFirst();
  if (numUpdatedRows === 0n)
    throw conflict('link_used', 'An account was already made with this link. Sign in, or ask the buyer for a new one.');
}

/** Under SIGNUP=invited, a supplier needs a live invite link, and a buyer a link from the operator. */
async function admissionFor(context: Context, role: Role, token: string | undefined): Promise<Admit | undefined> {
  if (context.signUp === 'open') return undefined;
  if (!token) {
    throw forbidden(
      'invitation_required',
      `Accounts here are by invitation. Ask ${role === 'buyer' ? 'whoever runs the server' : 'the buyer'} for a link.`,
    );
  }
  if (role === 'buyer') return (db) => admitBuyer(db, token, context.now());
  const { link } = await liveLink(context, token);
  return (db) => admitSupplier(db, link.id, context.now());
}

/** Whether the account is made with a link that only its address was sent. */
async function claimWillConfirm(context: Context, { role, email, token }: SignUpInput): Promise<boolean> {
  if (role !== 'supplier' || !token) return false;
  try {
    const { mailedTo } = (await liveLink(context, token)).link;
    return mailedTo !== null && emailKeyOf(mailedTo) === emailKeyOf(email);
  } catch (error) {
    if (error instanceof Refusal) return false;
    throw error;
  }
}

async function register(context: Context, input: SignUpInput): Promise<Session> {
  const { token, ...account } = input;
  const admit = await admissionFor(context, account.role, token);
  const needsMail = context.sendsMail && !(await claimWillConfirm(context, input));
  return signUp(context, account, async (db, user) => {
    await admit?.(db, user);
    if (needsMail) await queueAccountMail(db, 'confirmation', user, context.now());
  });
}

/**
 * A reply may quote the link to the buyer. So it gives one sign-in, to an account that is new, and the only other way
 * in is the mailbox's, which ends that sign-in. Whoever came by the link therefore never shares the account.
 */
export function joinByLink(context: Context, { token, ...profile }: JoinInput): Promise<Joined> {
  return changeLink(
    context,
    (db) => linkByToken(db, token),
    async (change, link) => {
      const { db, tender, now } = change;
      requireUnclaimed(link, tender);
      const email = provenAddress(context, link);
      if (email === null) throw conflict('password_needed', 'With this link, sign up with a password, or sign in.');

      const user = await addAccount(db, { ...profile, email, role: 'supplier', city: '', categories: [] }, null, now);
      if (context.signUp === 'invited') await admitSupplier(db, link.id, now);
      await redeem(change, link, user.id);
      await queueAccountMail(db, 'reset', user, now);
      const confirmed = await userById(db, user.id);
      return { token: await startSession(db, user.id, now), user: userView(confirmed), tenderId: tender.id };
    },
  );
}

export const signUpRoute: Endpoint = endpoint({
  route: 'POST /auth/signup',
  summary: 'Create an account and sign in',
  access: 'anyone',
  limit: 'signUps',
  body: signUpInput,
  gives: sessionSchema,
  handle: ({ context, body }) => register(context, body),
});
