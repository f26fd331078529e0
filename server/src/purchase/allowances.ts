// How much one buyer can have the server send to others, in any 24 hours and across all servers.
import { randomUUID } from 'node:crypto';

import { DAY } from '@tender/models';

import type { TenderChange } from './change';
import type { Context } from './context';
import { deleteInSlices } from '../platform/database/slices';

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

/** Anyone can be invited, and then told of each edit. A bidder has asked for its news, and is not counted. */
const DIGESTS_TO_A_NON_BIDDER = 30;

/** Takes as many of `wanted` as the buyer may still send, counts them as sent, and gives them. */
export async function spend<Wanted>(
  change: TenderChange,
  allowance: Allowance,
  wanted: Wanted[],
  targetOf: (one: Wanted) => string,
): Promise<Wanted[]> {
  if (wanted.length === 0) return [];
  const { db, now } = change;
  const { inAll, toEach } = allowances[allowance];
  const { id: senderId } = await change.lockBuyer();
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
  const rows = allowed.map((one) => ({ id: randomUUID(), senderId, allowance, target: targetOf(one), sentAt: now }));
  if (rows.length > 0) await db.insertInto('sendings').values(rows).execute();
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
