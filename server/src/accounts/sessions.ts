import { DAY, HOUR } from '@tender/models';

import type { Actor, Context } from '../core/context';
import { Refusal } from '../core/refusal';
import { newSecret, sha256 } from '../core/secrets';
import { deleteInSlices } from '../database/slices';
import type { Db } from '../database/tables';

const IDLE_LIMIT = 30 * DAY;
/** A session's last use is stored this coarsely, so that reading does not mean writing. */
const USE_PRECISION = HOUR;

export function tokenHashOf(authorization: string | undefined): string {
  return sha256(authorization?.replace(/^Bearer +/i, '') ?? '');
}

export async function startSession(db: Db, userId: string, now: number): Promise<string> {
  const { token, tokenHash } = newSecret();
  await db.insertInto('sessions').values({ tokenHash, userId, usedAt: now }).execute();
  return token;
}

export async function authenticate(context: Context, tokenHash: string): Promise<Actor> {
  const now = context.now();
  const session = await context.db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['users.id', 'users.role', 'users.deletionRequestedAt', 'sessions.usedAt'])
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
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

export async function endSession({ db }: Context, tokenHash: string): Promise<void> {
  await db.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
}

export function endIdleSessions({ db, now }: Context): Promise<void> {
  return deleteInSlices(db, 'sessions', 'usedAt', '<=', now() - IDLE_LIMIT);
}
