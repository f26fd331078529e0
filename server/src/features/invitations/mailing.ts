import { DAY, type InvitingKind, type MailFate } from '@tender/models';

import { spend } from '../../purchase/allowances';
import type { TenderChange } from '../../purchase/change';
import { queueMail } from '../../purchase/outbox';
import { mailboxOf } from '../accounts/emails';

const NEW_ADDRESSES_A_DAY = 200;

type InviteeTable = 'invitations' | 'inviteLinks';

interface Addressee {
  /** Of the invitation or the link. */
  id: string;
  address: string;
  recipientId?: string;
  /** Why this address takes no mail. */
  bar?: MailFate;
}

const mailboxOfAddressee = ({ address }: Addressee): string => mailboxOf(address);

/** Beside her allowance of mails, a buyer reaches only so many addresses a day that she has never mailed. */
async function allowedContacts(change: TenderChange, contacts: Addressee[]): Promise<Addressee[]> {
  const { db, tender, now } = change;
  const senderId = tender.buyerId;
  const hers = db.selectFrom('knownMailboxes').select('mailbox').where('senderId', '=', senderId);
  const wanted = contacts.map(mailboxOfAddressee);
  const known = new Set((await hers.where('mailbox', 'in', wanted).execute()).map(({ mailbox }) => mailbox));
  const left = NEW_ADDRESSES_A_DAY - (await hers.where('firstMailedAt', '>', now - DAY).execute()).length;
  const unknown = [...new Set(wanted)].filter((mailbox) => !known.has(mailbox));
  const tooMany = new Set(unknown.slice(Math.max(0, left)));

  const admitted = contacts.filter((one) => !tooMany.has(mailboxOfAddressee(one)));
  const allowed = await spend(change, 'contactMails', admitted, mailboxOfAddressee);
  const rows = [...new Set(allowed.map(mailboxOfAddressee))]
    .filter((mailbox) => !known.has(mailbox))
    .map((mailbox) => ({ senderId, mailbox, firstMailedAt: now }));
  if (rows.length > 0) await db.insertInto('knownMailboxes').values(rows).execute();
  return allowed;
}

/** Bars those beyond the buyer's allowance for the day. */
async function withinAllowance(
  change: TenderChange,
  table: InviteeTable,
  addressees: Addressee[],
): Promise<Addressee[]> {
  const wanted = addressees.filter(({ bar }) => !bar);
  if (wanted.length === 0) return addressees;
  const allowed = new Set(
    table === 'inviteLinks'
      ? await allowedContacts(change, wanted)
      : await spend(change, 'accountMails', wanted, mailboxOfAddressee),
  );
  return addressees.map((one) => (one.bar || allowed.has(one) ? one : { ...one, bar: 'daily_limit' }));
}

/** Queues the mail that may go, and notes on every row what became of its own. */
async function mailInvitees(
  change: TenderChange,
  table: InviteeTable,
  kind: InvitingKind,
  addressees: Addressee[],
): Promise<void> {
  const { db, tender, now } = change;
  const { mailbox } = await change.lockBuyer();
  const judged =
    mailbox === null
      ? addressees.map((one): Addressee => ({ ...one, bar: 'sender_unconfirmed' }))
      : await withinAllowance(change, table, addressees);

  const mails = judged
    .filter(({ bar }) => !bar)
    .map(({ id, address, recipientId }) => ({ kind, address, recipientId, senderId: tender.buyerId, inviteeId: id }));
  await queueMail(db, mails, now);
  for (const bar of new Set(judged.map((one) => one.bar))) {
    const ids = judged.filter((one) => one.bar === bar).map(({ id }) => id);
    await db
      .updateTable(table)
      .set({ mail: bar ?? 'queued' })
      .where('id', 'in', ids)
      .execute();
  }
}

/** Tells invited accounts in the app and, at once, by mail. */
export async function tellInvited(change: TenderChange, supplierIds: string[], kind: InvitingKind): Promise<void> {
  change.notify(supplierIds, kind);
  if (!change.sendsMail || supplierIds.length === 0) return;
  const rows = await change.db
    .selectFrom('invitations')
    .innerJoin('users', 'users.id', 'invitations.supplierId')
    .select(['invitations.id', 'supplierId as recipientId', 'email as address', 'mailbox', 'wantsMail'])
    .where('tenderId', '=', change.tender.id)
    .where('supplierId', 'in', supplierIds)
    .where('email', 'is not', null)
    .$narrowType<{ address: string }>()
    .execute();
  const addressees = rows.map(({ mailbox, wantsMail, ...addressee }): Addressee => {
    if (mailbox === null) return { ...addressee, bar: 'unconfirmed' };
    return wantsMail ? addressee : { ...addressee, bar: 'stopped' };
  });
  await mailInvitees(change, 'invitations', kind, addressees);
}

/** Looks at no account, so that the buyer cannot learn whether an address has one. */
export async function mailLinks(
  change: TenderChange,
  links: { id: string; email: string }[],
  kind: 'invited' | 'reminded',
): Promise<void> {
  if (!change.sendsMail || links.length === 0) return;
  const mailboxes = links.map(({ email }) => mailboxOf(email));
  const stops = await change.db.selectFrom('stoppedMailboxes').selectAll().where('mailbox', 'in', mailboxes).execute();
  const stopped = new Set(stops.map(({ mailbox }) => mailbox));
  const addressees = links.map(({ id, email }): Addressee => ({
    id,
    address: email,
    bar: stopped.has(mailboxOf(email)) ? 'stopped' : undefined,
  }));
  await mailInvitees(change, 'inviteLinks', kind, addressees);
}
