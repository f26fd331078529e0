import { DAY, type InvitingKind, type MailFate } from '@tender/models';

import { mailboxOf } from '../accounts/emails';
import { queueMail } from '../mail/outbox';
import type { TenderChange } from '../tenderChange/change';

const NEW_ADDRESSES_A_DAY = 200;

interface Addressee {
  /** Of the invitation or the link. */
  id: string;
  address: string;
  recipientId?: string;
  /** Why this address takes no mail. */
  bar?: MailFate;
}

/** Counts the addresses that the buyer has never mailed against her day's allowance, and bars those beyond it. */
async function withinAllowance({ db, tender, now }: TenderChange, addressees: Addressee[]): Promise<Addressee[]> {
  const senderId = tender.buyerId;
  const hers = db.selectFrom('knownMailboxes').select('mailbox').where('senderId', '=', senderId);
  const wanted = addressees.filter(({ bar }) => !bar).map(({ address }) => mailboxOf(address));
  if (wanted.length === 0) return addressees;

  const allowed = new Set((await hers.where('mailbox', 'in', wanted).execute()).map(({ mailbox }) => mailbox));
  const left = NEW_ADDRESSES_A_DAY - (await hers.where('firstMailedAt', '>', now - DAY).execute()).length;
  const admitted = [...new Set(wanted)].filter((mailbox) => !allowed.has(mailbox)).slice(0, Math.max(0, left));
  for (const mailbox of admitted) allowed.add(mailbox);
  const rows = admitted.map((mailbox) => ({ senderId, mailbox, firstMailedAt: now }));
  if (rows.length > 0) await db.insertInto('knownMailboxes').values(rows).execute();
  return addressees.map((one) =>
    one.bar || allowed.has(mailboxOf(one.address)) ? one : { ...one, bar: 'daily_limit' },
  );
}

/** Queues the mail that may go, and notes on every row what became of its own. */
async function mailInvitees(
  change: TenderChange,
  table: 'invitations' | 'inviteLinks',
  kind: InvitingKind,
  addressees: Addressee[],
): Promise<void> {
  const { db, tender, now } = change;
  const { mailbox } = await change.lockBuyer();
  const judged =
    mailbox === null
      ? addressees.map((one): Addressee => ({ ...one, bar: 'sender_unconfirmed' }))
      : await withinAllowance(change, addressees);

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
