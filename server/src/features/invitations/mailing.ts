import { isHeldBack, type InvitingKind, type MailFate } from '@tender/models';

import type { Db } from '../../platform/database/tables';
import { spend, spendOnContacts } from '../../purchase/allowances';
import type { TenderChange } from '../../purchase/change';
import { MAIL_RUN_PAUSE, planMailRun } from '../../purchase/linkNews';
import { queueMail } from '../../purchase/outbox';
import { mailboxOf } from '../accounts/emails';

export type InviteeTable = 'invitations' | 'inviteLinks';

export interface Addressee {
  /** Of the invitation or the link. */
  id: string;
  address: string;
  mailbox: string;
  recipientId?: string;
  /** Why this address takes no mail. */
  bar?: MailFate;
}

/** Looks at no account, so that the buyer cannot learn whether an address has one. */
export async function linkAddressees(db: Db, links: { id: string; email: string | null }[]): Promise<Addressee[]> {
  const addressees = links.flatMap(({ id, email }) =>
    email === null ? [] : { id, address: email, mailbox: mailboxOf(email) },
  );
  if (addressees.length === 0) return [];
  const mailboxes = addressees.map(({ mailbox }) => mailbox);
  const stops = await db.selectFrom('stoppedMailboxes').selectAll().where('mailbox', 'in', mailboxes).execute();
  const stopped = new Set(stops.map(({ mailbox }) => mailbox));
  return addressees.map((one) => (stopped.has(one.mailbox) ? { ...one, bar: 'stopped' } : one));
}

export async function accountAddressees(
  db: Db,
  invitations: { id: string; supplierId: string }[],
): Promise<Addressee[]> {
  if (invitations.length === 0) return [];
  const ids = invitations.map(({ supplierId }) => supplierId);
  const users = await db
    .selectFrom('users')
    .select(['id', 'email', 'mailbox', 'wantsMail'])
    .where('id', 'in', ids)
    .execute();
  const byId = new Map(users.map((user) => [user.id, user]));
  return invitations.flatMap(({ id, supplierId }): Addressee | [] => {
    const user = byId.get(supplierId);
    if (!user?.email) return [];
    const addressee = {
      id,
      address: user.email,
      mailbox: user.mailbox ?? mailboxOf(user.email),
      recipientId: supplierId,
    };
    if (user.mailbox === null) return { ...addressee, bar: 'unconfirmed' };
    return user.wantsMail ? addressee : { ...addressee, bar: 'stopped' };
  });
}

/** Bars those whom the buyer may not mail now, and counts the rest against her allowance. */
export async function judge(change: TenderChange, table: InviteeTable, addressees: Addressee[]): Promise<Addressee[]> {
  if ((await change.lockBuyer()).mailbox === null)
    return addressees.map((one) => ({ ...one, bar: 'sender_unconfirmed' }));
  const wanted = addressees.filter(({ bar }) => !bar);
  const allowed = new Set(
    table === 'inviteLinks'
      ? await spendOnContacts(change, wanted)
      : await spend(change, 'accountMails', wanted, ({ mailbox }) => mailbox),
  );
  return addressees.map((one) => (one.bar || allowed.has(one) ? one : { ...one, bar: 'daily_limit' }));
}

/** Queues the mail that may go, and notes on every row what became of its own. What is held back stays owed. */
export async function mailInvitees(
  change: TenderChange,
  table: InviteeTable,
  kind: InvitingKind,
  addressees: Addressee[],
): Promise<void> {
  if (addressees.length === 0) return;
  const { db, tender, now } = change;
  const judged = await judge(change, table, addressees);
  const mails = judged
    .filter(({ bar }) => !bar)
    .map(({ id, address, recipientId }) => ({ kind, address, recipientId, senderId: tender.buyerId, inviteeId: id }));
  await queueMail(db, mails, now);
  for (const bar of new Set(judged.map((one) => one.bar))) {
    const ids = judged.filter((one) => one.bar === bar).map(({ id }) => id);
    await db
      .updateTable(table)
      // A reminder does not take the place of an invitation that has yet to go.
      .set(({ fn, val }) => ({
        mail: bar ?? 'queued',
        owedMail: isHeldBack(bar) ? fn.coalesce('owedMail', val(kind)) : null,
      }))
      .where('id', 'in', ids)
      .execute();
  }
  const held = judged.find(({ bar }) => isHeldBack(bar))?.bar;
  if (held) await planMailRun(db, tender.id, held === 'daily_limit' ? now + MAIL_RUN_PAUSE : now);
}

/** Tells invited accounts in the app and, at once, by mail. */
export async function tellInvited(change: TenderChange, supplierIds: string[], kind: InvitingKind): Promise<void> {
  const { db, tender } = change;
  change.notify(supplierIds, kind);
  if (!change.sendsMail || supplierIds.length === 0) return;
  const invitations = await db
    .selectFrom('invitations')
    .select(['id', 'supplierId'])
    .where('tenderId', '=', tender.id)
    .where('supplierId', 'in', supplierIds)
    .execute();
  await mailInvitees(change, 'invitations', kind, await accountAddressees(db, invitations));
}

export async function mailLinks(
  change: TenderChange,
  links: { id: string; email: string | null }[],
  kind: InvitingKind,
): Promise<void> {
  if (change.sendsMail) await mailInvitees(change, 'inviteLinks', kind, await linkAddressees(change.db, links));
}
