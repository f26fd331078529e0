// How much one buyer can have the server send to others, in any 24 hours and across all servers.
import { randomUUID } from 'node:crypto';

import { DAY } from '@tender/models';

import type { TenderChange } from './change';
import type { Context } from './context';
import { deleteInSlices } from '../platform/database/slices';
import type { Db } from '../platform/database/tables';

/**
 * Each is counted by itself. Were contacts and accounts counted together, a buyer could learn from a cap which account
 * has an address. None is shared between buyers, so that none can use up another's.
 */
const allowances = {
  contactMails: { inAll: 1000, toEach: 10 },
  accountMails: { inAll: 2000, toEach: 30 },
  announcements: { inAll: 30, toEach: 1 },
} as const;
type Allowance = keyof typeof allowances;

export interface Spender {
  db: Db;
  senderId: string;
  now: number;
}

const NEW_ADDRESSES_A_DAY = 200;

/** Anyone can be invited, and then told of each edit. A bidder has asked for its news, and is not counted. */
const DIGESTS_TO_A_NON_BIDDER = 30;

/** As many of `wanted` as the buyer may still send. It counts none of them. */
export async function affordable<Wanted>(
  { db, senderId, now }: Spender,
  allowance: Allowance,
  wanted: Wanted[],
  targetOf: (one: Wanted) => string,
): Promise<Wanted[]> {
  const { inAll, toEach } = allowances[allowance];
  const recent = await db
    .selectFrom('sendings')
    .select(({ fn }) => ['target', fn.countAll<number>().as('count')])
    .where((eb) => eb.and({ senderId, allowance }))
    .where('sentAt', '>', now - DAY)
    .groupBy('target')
    .execute();
  const counts = new Map(recent.map(({ target, count }) => [target, count]));
  const left = inAll - recent.reduce((sum, { count }) => sum + count, 0);

  const allowed: Wanted[] = [];
  for (const one of wanted) {
    const target = targetOf(one);
    const count = counts.get(target) ?? 0;
    if (allowed.length >= left || count >= toEach) continue;
    counts.set(target, count + 1);
    allowed.push(one);
  }
  return allowed;
}

/** Takes as many of `wanted` as the buyer may still send, counts them as sent, and gives them. */
export async function spend<Wanted>(
  change: TenderChange,
  allowance: Allowance,
  wanted: Wanted[],
  targetOf: (one: Wanted) => string,
): Promise<Wanted[]> {
  if (wanted.length === 0) return [];
  const { db, now } = change;
  const { id: senderId } = await change.lockBuyer();
  const allowed = await affordable({ db, senderId, now }, allowance, wanted, targetOf);
  const rows = allowed.map((one) => ({ id: randomUUID(), senderId, allowance, target: targetOf(one), sentAt: now }));
  if (rows.length > 0) await db.insertInto('sendings').values(rows).execute();
  return allowed;
}

/** Beside her allowance of mails, a buyer reaches only so many addresses a day that she has never mailed. */
export async function reachable<Wanted extends { mailbox: string }>(
  { db, senderId, now }: Spender,
  wanted: Wanted[],
): Promise<Wanted[]> {
  if (wanted.length === 0) return [];
  const mailboxes = [...new Set(wanted.map(({ mailbox }) => mailbox))];
  const hers = db.selectFrom('knownMailboxes').select('mailbox').where('senderId', '=', senderId);
  const known = new Set((await hers.where('mailbox', 'in', mailboxes).execute()).map(({ mailbox }) => mailbox));
  const left = NEW_ADDRESSES_A_DAY - (await hers.where('firstMailedAt', '>', now - DAY).execute()).length;
  const tooMany = new Set(mailboxes.filter((mailbox) => !known.has(mailbox)).slice(Math.max(0, left)));
  return wanted.filter(({ mailbox }) => !tooMany.has(mailbox));
}

/** `spend`, for any mail to contacts that have claimed no link. */
export async function spendOnContacts<Wanted extends { mailbox: string }>(
  change: TenderChange,
  wanted: Wanted[],
): Promise<Wanted[]> {
  const { db, now } = change;
  const { id: senderId } = await change.lockBuyer();
  const admitted = await reachable({ db, senderId, now }, wanted);
  const allowed = await spend(change, 'contactMails', admitted, ({ mailbox }) => mailbox);
  if (allowed.length === 0) return [];
  await db
    .insertInto('knownMailboxes')
    .values(allowed.map(({ mailbox }) => ({ senderId, mailbox, firstMailedAt: now })))
    .onConflict((clash) => clash.doNothing())
    .execute();
  return allowed;
}

/** Whether a digest may hold this buyer's news for a supplier that has not bid. Its tries count as one. */
export async function spendDigest(
  context: Context,
  senderId: string,
  readerId: string,
  mailId: string,
): Promise<boolean> {
  const sending = { senderId, allowance: 'digests', target: readerId };
  const id = `${mailId} ${senderId}`;
  const sentAt = context.now();
  const others = await context.db
    .selectFrom('sendings')
    .select('id')
    .where((eb) => eb.and(sending))
    .where('sentAt', '>', sentAt - DAY)
    .where('id', '<>', id)
    .execute();
  if (others.length >= DIGESTS_TO_A_NON_BIDDER) return false;
  await context.database.transact((db) =>
    db
      .insertInto('sendings')
      .values({ ...sending, id, sentAt })
      .onConflict((clash) => clash.doNothing())
      .execute(),
  );
  return true;
}

export const forgetOldSendings = ({ db, now }: Context): Promise<void> =>
  deleteInSlices(db, 'sendings', 'sentAt', '<=', now() - DAY);
