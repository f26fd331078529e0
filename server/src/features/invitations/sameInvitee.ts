import type { Db } from '../../platform/database/tables';
import type { TenderRow } from '../../purchase/change';
import { changeTender } from '../../purchase/changeTender';
import type { Context, SupplierActor } from '../../purchase/context';

/** The unclaimed links that were mailed to the address that this account has confirmed. */
const linksHeldBy = (db: Db, supplierId: string, tenderId: string) =>
  db
    .selectFrom('users')
    .innerJoin('inviteLinks', 'inviteLinks.email', 'users.emailKey')
    .innerJoin('linkTokens', (join) =>
      join.onRef('linkId', '=', 'inviteLinks.id').onRef('mailedTo', '=', 'inviteLinks.email'),
    )
    .select(['inviteLinks.id', 'contactId'])
    .distinct()
    .where('users.id', '=', supplierId)
    .where('mailbox', 'is not', null)
    .where((eb) => eb.and({ tenderId, claimedBy: null, revokedAt: null, replacedAt: null }));

/**
 * A supplier that was picked both as a contact and from the directory becomes one invitee when it opens the tender.
 * The tender is shown even if this cannot be stored just now; the next visit tries again.
 */
export async function mergeOwnLinks(
  context: Context,
  { id: supplierId }: SupplierActor,
  tender: TenderRow,
): Promise<void> {
  if (tender.status !== 'published' || !(await linksHeldBy(context.db, supplierId, tender.id).executeTakeFirst()))
    return;
  await changeTender(context, tender.id, async ({ db }) => {
    for (const { id, contactId } of await linksHeldBy(db, supplierId, tender.id).execute()) {
      await db.updateTable('inviteLinks').set({ claimedBy: supplierId, reason: null }).where('id', '=', id).execute();
      await db
        .updateTable('contacts')
        .set({ supplierId })
        .where('id', '=', contactId)
        .where('supplierId', 'is', null)
        .execute();
    }
  }).catch(context.reportError);
}
