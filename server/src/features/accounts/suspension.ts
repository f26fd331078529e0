import { relist } from './listing';
import { endAccess } from './sessions';
import type { Context } from '../../purchase/context';
import { write } from '../../purchase/write';

/** A suspended account is signed out, cannot sign in and is not in the directory. Nothing of it is lost. */
export function setSuspended(context: Context, userId: string, isSuspended: boolean): Promise<void> {
  return write(context, async ({ db }) => {
    const user = await db
      .updateTable('users')
      .set({ suspendedAt: isSuspended ? context.now() : null })
      .where('id', '=', userId)
      .returningAll()
      .executeTakeFirstOrThrow();
    await relist(db, user);
    if (isSuspended) await endAccess(db, userId, 'suspension');
  });
}
