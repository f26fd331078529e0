// A link is for an address. When a contact's address is corrected, whoever reads the old one keeps nothing.
import { startAfresh } from './links';
import { NO_NEWS } from './owedMail';
import type { Db, Row } from '../../platform/database/tables';
import type { Context } from '../../purchase/context';

const unclaimedLinks = (db: Db, contactId: string) =>
  db.selectFrom('inviteLinks').where((eb) => eb.and({ contactId, claimedBy: null }));

/** Comes before the buyer is locked, as in any write on a tender. No token is made for a link while its tender is locked. */
export async function lockTendersOfContact(
  { database }: Context,
  db: Db,
  buyerId: string,
  contactId: string,
): Promise<void> {
  const tenders = db
    .selectFrom('tenders')
    .select('id')
    .where((eb) => eb.and({ buyerId, status: 'published' }))
    .where('id', 'in', unclaimedLinks(db, contactId).select('tenderId'));
  await database.locking(tenders.orderBy('num')).execute();
}

/** Where bidding is open, the contact's row waits for the buyer to send a new link. Elsewhere it only loses its address. */
export async function readdressLinks(
  db: Db,
  contact: Pick<Row<'contacts'>, 'id' | 'name' | 'email'>,
  now: number,
): Promise<void> {
  const links = await unclaimedLinks(db, contact.id)
    .innerJoin('tenders', 'tenders.id', 'inviteLinks.tenderId')
    .select(['inviteLinks.id', 'status'])
    .execute();
  const running = links.filter(({ status }) => status === 'published').map(({ id }) => id);
  const ended = links.filter(({ status }) => status !== 'published').map(({ id }) => id);
  if (running.length > 0)
    await startAfresh(db, running, { label: contact.name, email: contact.email, remindedAt: null }, now);
  if (ended.length === 0) return;
  await db
    .updateTable('inviteLinks')
    .set({ email: null, owedMail: null, ...NO_NEWS })
    .where('id', 'in', ended)
    .execute();
  await db.deleteFrom('outbox').where('inviteeId', 'in', ended).execute();
}
