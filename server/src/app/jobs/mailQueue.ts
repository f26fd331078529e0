// Servers share the outbox by leases. Taking one moves the row's `dueAt` ahead, and its `attempts` then names the holder.
import { DAY, MINUTE, SECOND, type MailFate } from '@tender/models';

import { inSlices } from '../../platform/database/slices';
import type { QueuedMail } from '../../platform/database/tables';
import type { Context } from '../../purchase/context';

const LEASE = 45 * SECOND;
const TRIED_FOR = DAY;
const LONGEST_PAUSE = 5 * MINUTE;

/** False if the mail has been settled, withdrawn or taken by another since it was read. */
function updateIfUntouched({ database }: Context, mail: QueuedMail, values: Partial<QueuedMail>): Promise<boolean> {
  return database.transact(async (db) => {
    const update = db.updateTable('outbox').set(values).where('id', '=', mail.id).where('attempts', '=', mail.attempts);
    return (await update.executeTakeFirst()).numUpdatedRows > 0n;
  });
}

/**
 * Someone sits waiting for a reset or a confirmation, so those go first. Invitations follow, one for each buyer in
 * turn, then digests, and last the news of open tenders.
 */
export async function nextMail(
  { db, now }: Context,
  { lastSenderId, underWay }: { lastSenderId: string; underWay: string[] },
): Promise<QueuedMail | undefined> {
  const due = db
    .selectFrom('outbox')
    .selectAll()
    .where('dueAt', '<=', now())
    .$if(underWay.length > 0, (mails) => mails.where('id', 'not in', underWay));
  const ofKind = (kind: QueuedMail['kind']) => due.where('kind', '=', kind);
  const ofBuyerAfter = (senderId: string) => due.where('senderId', '>', senderId).orderBy('senderId');
  const queues = [
    ofKind('reset'),
    ofKind('confirmation'),
    ofBuyerAfter(lastSenderId),
    ofBuyerAfter(''),
    ofKind('digest'),
    ofKind('new_tenders'),
  ];
  for (const queue of queues) {
    const mail = await queue.orderBy('dueAt').limit(1).executeTakeFirst();
    if (mail) return mail;
  }
  return undefined;
}

export async function takeLease(context: Context, mail: QueuedMail): Promise<QueuedMail | null> {
  const lease = { attempts: mail.attempts + 1, dueAt: context.now() + LEASE };
  return (await updateIfUntouched(context, mail, lease)) ? { ...mail, ...lease } : null;
}

export const renewLease = (context: Context, mail: QueuedMail): Promise<boolean> =>
  updateIfUntouched(context, mail, { dueAt: context.now() + LEASE });

/** Takes the mail out of the outbox and, if it is an invitee's latest, shows the buyer its fate. */
export function settle({ database }: Context, mail: QueuedMail, fate: MailFate | null): Promise<void> {
  const { id, inviteeId, recipientId, createdAt } = mail;
  const table = recipientId === null ? 'inviteLinks' : 'invitations';
  return database.transact(async (db) => {
    // The invitee is locked before its mail, as by the buyer's own writes.
    if (inviteeId) await database.locking(db.selectFrom(table).select('id').where('id', '=', inviteeId)).execute();
    const { numDeletedRows } = await db.deleteFrom('outbox').where('id', '=', id).executeTakeFirst();
    if (!inviteeId || numDeletedRows === 0n) return;
    const later = db
      .selectFrom('outbox')
      .select('id')
      .where('inviteeId', '=', inviteeId)
      .where('createdAt', '>', createdAt);
    if (await later.executeTakeFirst()) return;
    await db.updateTable(table).set({ mail: fate }).where('id', '=', inviteeId).execute();
  });
}

/** Only a try that fails ends a mail's day, so one that waited for our own server still goes. */
export async function retryOrGiveUp(context: Context, mail: QueuedMail): Promise<void> {
  const now = context.now();
  if (now - mail.createdAt >= TRIED_FOR) return settle(context, mail, 'unreachable');
  await updateIfUntouched(context, mail, { dueAt: now + Math.min(2 ** mail.attempts * SECOND, LONGEST_PAUSE) });
}

/** What was queued before the operator turned mail off. */
export async function abandonStrandedMail(context: Context): Promise<void> {
  if (context.sendsMail) return;
  const stranded = context.db
    .selectFrom('outbox')
    .selectAll()
    .where('dueAt', '<=', context.now() - TRIED_FOR);
  await inSlices(async (limit) => {
    const mails = await stranded.limit(limit).execute();
    for (const mail of mails) await settle(context, mail, 'unreachable');
    return mails.length;
  });
}
