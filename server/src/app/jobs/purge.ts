import { DAY, DELETION_GRACE_DAYS, type Role } from '@tender/models';

import { buyerErasure, supplierErasure, type Erasure } from './erasure';
import { relist } from '../../features/accounts/listing';
import { indexStaleWords } from '../../features/tenders/words';
import { deleteInSlices } from '../../platform/database/slices';
import { Refusal } from '../../platform/refusal';
import { changePurchase } from '../../purchase/changeTender';
import type { Context } from '../../purchase/context';
import { write } from '../../purchase/write';

const erasures: Record<Role, Erasure> = { buyer: buyerErasure, supplier: supplierErasure };

/** The point of no return: the profile and every way in are gone. False if the request was withdrawn just before. */
function closeAccount(context: Context, id: string, role: string, requestedBy: number): Promise<boolean> {
  return write(context, async ({ db }) => {
    const closed = await db
      .updateTable('users')
      .set({
        email: null,
        mailbox: null,
        timeZone: null,
        passwordHash: null,
        orgName: `Deleted ${role}`,
        city: '',
        description: '',
        categories: '[]',
        deletedAt: context.now(),
      })
      .where('id', '=', id)
      .where('deletionRequestedAt', '<=', requestedBy)
      .returningAll()
      .executeTakeFirst();
    if (!closed) return false;
    await relist(db, closed);
    for (const table of ['sessions', 'resetLinks', 'confirmationLinks'] as const)
      await db.deleteFrom(table).where('userId', '=', id).execute();
    return true;
  });
}

/** Each tender is a transaction of its own, under its lock. */
async function eraseFromTenders(context: Context, userId: string, erasure: Erasure): Promise<void> {
  for (const { tenderId } of await erasure.tendersOf(context.db, userId)) {
    await changePurchase(context, tenderId, (change) => erasure.erase(change, userId)).catch((error: unknown) => {
      // Another server's sweep has just removed this draft.
      if (!(error instanceof Refusal && error.status === 404)) throw error;
    });
  }
}

async function forgetMail({ db }: Context, userId: string): Promise<void> {
  for (const party of ['senderId', 'recipientId'] as const) await deleteInSlices(db, 'outbox', party, '=', userId);
  const waiting = db.updateTable('invitations').set({ mail: null }).where('mail', '=', 'queued');
  await waiting.where('supplierId', '=', userId).execute();
  await waiting.where('tenderId', 'in', db.selectFrom('tenders').select('id').where('buyerId', '=', userId)).execute();
}

/** Every step can be repeated, and the request is cleared last, so the next sweep finishes a purge that was cut short. */
export async function purgeAccounts(context: Context): Promise<void> {
  const requestedBy = context.now() - DELETION_GRACE_DAYS * DAY;
  const leaving = await context.db
    .selectFrom('users')
    .select(['id', 'role'])
    .where('deletionRequestedAt', '<=', requestedBy)
    .execute();
  for (const { id, role } of leaving) {
    if (!(await closeAccount(context, id, role, requestedBy))) continue;
    await eraseFromTenders(context, id, erasures[role]);
    await indexStaleWords(context.database);
    await erasures[role].forget(context.db, id);
    await forgetMail(context, id);
    for (const table of ['retryKeys', 'notifications', 'storedBytes'] as const)
      await deleteInSlices(context.db, table, 'userId', '=', id);
    await context.db.deleteFrom('inboxes').where('userId', '=', id).execute();
    await context.db.updateTable('users').set({ deletionRequestedAt: null }).where('id', '=', id).execute();
  }
  if (leaving.length > 0) await context.database.scrub();
}
