import { DAY, HOUR } from '@tender/models';

import { prepared, type Slots } from '../../platform/database/prepared';
import { deleteInSlices } from '../../platform/database/slices';
import type { Db, Row, SessionEnd } from '../../platform/database/tables';
import { Refusal } from '../../platform/refusal';
import { newSecret, sha256 } from '../../platform/secrets';
import { isFullDisk } from '../../platform/storage/room';
import type { Actor, Context } from '../../purchase/context';

const IDLE_LIMIT = 30 * DAY;
/** Of one account, which is a whole company. */
const MAX_SESSIONS = 1000;
/** A session's last use is stored this coarsely, so that reading does not mean writing. */
const USE_PRECISION = HOUR;

export const endMessages: Record<SessionEnd, string> = {
  password_change: 'You were signed out because your password was changed on another device. Sign in with the new one.',
  password_reset: 'You were signed out because your password was reset with a link. Sign in with the new one.',
  first_password: 'You were signed out because a password was chosen for this account. Sign in with it.',
  suspension: 'This account was suspended. Ask whoever runs the server.',
};

type Credentials = Pick<Row<'users'>, 'id' | 'passwordHash'>;
const actorColumns = ['users.id', 'users.role', 'users.deletionRequestedAt', 'users.passwordResetAt'] as const;

export function tokenHashOf(authorization: string | undefined): string {
  return sha256(authorization?.replace(/^Bearer +/i, '') ?? '');
}

async function insertSession(db: Db, tokenHash: string, userId: string, usedAt: number): Promise<void> {
  await db.insertInto('sessions').values({ tokenHash, userId, usedAt }).execute();
}

export async function startSession(db: Db, userId: string, now: number): Promise<string> {
  const { token, tokenHash } = newSecret();
  await insertSession(db, tokenHash, userId, now);
  return token;
}

/** The account, unless its password was changed or it was suspended since these credentials were checked. */
function actorWith({ database }: Context, db: Db, { id, passwordHash }: Credentials): Promise<Actor | undefined> {
  const unchanged = db
    .selectFrom('users')
    .select(actorColumns)
    .where('id', '=', id)
    .where('passwordHash', '=', passwordHash)
    .where('suspendedAt', 'is', null);
  return database.locking(unchanged).executeTakeFirst();
}

/** Ends the sign-ins that were used longest ago, so that the new one is never refused. */
async function makeRoomForSession(db: Db, userId: string): Promise<void> {
  const own = db.selectFrom('sessions').select('tokenHash').where('userId', '=', userId);
  const kept = own.orderBy('usedAt', 'desc').limit(MAX_SESSIONS - 1);
  await db.deleteFrom('sessions').where('userId', '=', userId).where('tokenHash', 'not in', kept).execute();
}

function storeSession(context: Context, tokenHash: string, credentials: Credentials): Promise<boolean> {
  return context.database.transact(async (db) => {
    const actor = await actorWith(context, db, credentials);
    if (!actor) return false;
    await makeRoomForSession(db, actor.id);
    await insertSession(db, tokenHash, actor.id, context.now());
    return true;
  });
}

/**
 * Gives no token if the account changed while its password was being checked: that session would outlive the others
 * that ended. A full disk must not stop people from reading, so the session then waits in memory.
 */
export async function startCheckedSession(context: Context, { id, passwordHash }: Credentials): Promise<string | null> {
  const { token, tokenHash } = newSecret();
  try {
    return (await storeSession(context, tokenHash, { id, passwordHash })) ? token : null;
  } catch (error) {
    if (!isFullDisk(error)) throw error;
    context.waitingSessions.set(tokenHash, { id, passwordHash });
    return token;
  }
}

export async function storeWaitingSessions(context: Context): Promise<void> {
  for (const [tokenHash, credentials] of context.waitingSessions) {
    await storeSession(context, tokenHash, credentials);
    // It may have been signed out in the meantime.
    if (!context.waitingSessions.delete(tokenHash)) await endSession(context, tokenHash);
  }
}

const sessionWith = prepared(({ db }, slot: Slots<{ tokenHash: string }>) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select([...actorColumns, 'sessions.usedAt', 'sessions.endedBy'])
    .where('tokenHash', '=', slot('tokenHash')),
);

/** Who is calling a route that needs no sign-in. It allows nothing, so an ended sign-in counts too. */
export async function accountIdOf(context: Context, tokenHash: string): Promise<string | undefined> {
  return (context.waitingSessions.get(tokenHash) ?? (await sessionWith(context.database, { tokenHash }))[0])?.id;
}

export async function authenticate(context: Context, tokenHash: string): Promise<Actor> {
  const credentials = context.waitingSessions.get(tokenHash);
  const waiting = credentials && (await actorWith(context, context.db, credentials));
  if (waiting) return waiting;

  const now = context.now();
  const [session] = await sessionWith(context.database, { tokenHash });
  if (session?.endedBy) throw new Refusal(401, 'signed_out', endMessages[session.endedBy]);
  if (!session || session.usedAt <= now - IDLE_LIMIT)
    throw new Refusal(401, 'signed_out', 'You are signed out. Sign in again.');

  if (session.usedAt < now - USE_PRECISION) {
    // A full disk must not stop people from reading.
    await context.db
      .updateTable('sessions')
      .set({ usedAt: now })
      .where('tokenHash', '=', tokenHash)
      .execute()
      .catch(context.reportError);
  }
  return session;
}

export async function endSession({ db, waitingSessions }: Context, tokenHash: string): Promise<void> {
  waitingSessions.delete(tokenHash);
  await db.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
}

/** Ends every way into an account but the kept one. Its sessions stay until they idle out, to tell why they ended. */
export async function endAccess(db: Db, userId: string, endedBy: SessionEnd, keptTokenHash = ''): Promise<void> {
  await db
    .updateTable('sessions')
    .set({ endedBy })
    .where('userId', '=', userId)
    .where('tokenHash', '<>', keptTokenHash)
    .execute();
  await db.deleteFrom('resetLinks').where('userId', '=', userId).execute();
  await db
    .deleteFrom('outbox')
    .where((eb) => eb.and({ kind: 'reset', recipientId: userId }))
    .execute();
}

export function endIdleSessions({ db, now }: Context): Promise<void> {
  return deleteInSlices(db, 'sessions', 'usedAt', '<=', now() - IDLE_LIMIT);
}
