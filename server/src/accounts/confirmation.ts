import { emailKeyOf, mailboxOf } from './emails';
import type { Db } from '../database/tables';

/** Notes that the account reads mail sent to this address, if it is the account's own. A stop made earlier still holds. */
export async function confirmAddress(db: Db, userId: string, address: string): Promise<void> {
  const mailbox = mailboxOf(address);
  const stop = await db.selectFrom('stoppedMailboxes').selectAll().where('mailbox', '=', mailbox).executeTakeFirst();
  await db
    .updateTable('users')
    .set({ mailbox, ...(stop && { wantsMail: 0 }) })
    .where((eb) => eb.and({ id: userId, emailKey: emailKeyOf(address), mailbox: null }))
    .execute();
}
