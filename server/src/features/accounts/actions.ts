import { randomUUID } from 'node:crypto';

import type { AccountEdits, Session, SignInInput, SignUpInput, User } from '@tender/models';
import { sql, type UpdateObject } from 'kysely';

import { emailKeyOf, usersByEmail } from './emails';
import { relist } from './listing';
import { hashPassword, isPasswordOf, WRONG_CREDENTIALS } from './passwords';
import { userById } from './queries';
import { endMessages, startCheckedSession, startSession } from './sessions';
import { userView } from './views';
import type { Db, Row, Tables } from '../../platform/database/tables';
import { conflict, forbidden, found, Refusal } from '../../platform/refusal';
import type { Actor, Context } from '../../purchase/context';
import { write } from '../../purchase/write';

const EMAIL_TAKEN = 'This email is already used. Sign in instead.';
const emailTaken = (): Refusal => conflict('email_taken', EMAIL_TAKEN, { email: EMAIL_TAKEN });

const asBit = (flag: boolean | undefined): 0 | 1 | undefined => (flag === undefined ? undefined : flag ? 1 : 0);

/** Runs in the transaction that creates the account, as to use up its link. */
export type Admit = (db: Db, user: Row<'users'>) => Promise<void>;

export async function signUp(
  context: Context,
  { password, ...account }: Omit<SignUpInput, 'token'>,
  admit?: Admit,
): Promise<Session> {
  return createAccount(context, account, await hashPassword(password), admit);
}

type NewAccount = Omit<SignUpInput, 'password' | 'token'>;

export async function addAccount(
  db: Db,
  account: NewAccount,
  passwordHash: string | null,
  now: number,
): Promise<Row<'users'>> {
  if ((await usersByEmail(db, account.email)).length > 0) throw emailTaken();
  const user = await db
    .insertInto('users')
    .values({
      ...account,
      id: randomUUID(),
      email: emailKeyOf(account.email),
      passwordHash,
      categories: JSON.stringify(account.categories),
      wantsNewTenders: asBit(account.wantsNewTenders),
      description: '',
      createdAt: now,
    })
    .onConflict((clash) => clash.column('email').doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!user) throw emailTaken();
  await db.insertInto('inboxes').values({ userId: user.id, lastSeq: 0 }).execute();
  await relist(db, user);
  return user;
}

export function createAccount(
  context: Context,
  account: NewAccount,
  passwordHash: string,
  admit?: Admit,
): Promise<Session> {
  return write(context, async ({ db }) => {
    const user = await addAccount(db, account, passwordHash, context.now());
    await admit?.(db, user);
    return { token: await startSession(db, user.id, context.now()), user: userView(user) };
  });
}

async function ownerOf(db: Db, { email, password }: SignInInput): Promise<Row<'users'> | null> {
  for (const user of await usersByEmail(db, email)) if (await isPasswordOf(user, password)) return user;
  return null;
}

export async function signIn(context: Context, credentials: SignInInput): Promise<Session> {
  const wrong = (): Refusal => new Refusal(400, WRONG_CREDENTIALS, 'Wrong email or password.');
  const user = await ownerOf(context.db, credentials);
  if (!user) throw wrong();
  if (user.suspendedAt !== null) throw forbidden('suspended', endMessages.suspension);
  const token = await startCheckedSession(context, user);
  if (!token) throw wrong();
  return { token, user: userView(user) };
}

function updateAccount(context: Context, actor: Actor, values: UpdateObject<Tables, 'users'>): Promise<User> {
  return write(context, async ({ db }) => {
    const update = db
      .updateTable('users')
      .set(values)
      .where('id', '=', actor.id)
      .where('deletedAt', 'is', null)
      .returningAll();
    const user = found(await update.executeTakeFirst(), 'account');
    await relist(db, user);
    if (values.wantsMail === 1) await db.deleteFrom('stoppedMailboxes').where('mailbox', '=', user.mailbox).execute();
    return userView(user);
  });
}

export async function editProfile(
  context: Context,
  actor: Actor,
  { categories, wantsMail, wantsNewTenders, ...texts }: AccountEdits,
): Promise<User> {
  const values = {
    ...texts,
    categories: categories && JSON.stringify(categories),
    wantsMail: asBit(wantsMail),
    wantsNewTenders: asBit(wantsNewTenders),
  };
  return Object.values(values).some((value) => value !== undefined)
    ? updateAccount(context, actor, values)
    : userView(await userById(context.db, actor.id));
}

/** Asking again does not put the purge off. */
export function requestDeletion(context: Context, actor: Actor): Promise<User> {
  return updateAccount(context, actor, {
    deletionRequestedAt: sql`coalesce(${sql.ref('deletionRequestedAt')}, ${context.now()})`,
  });
}

export function withdrawDeletion(context: Context, actor: Actor): Promise<User> {
  return updateAccount(context, actor, { deletionRequestedAt: null });
}
