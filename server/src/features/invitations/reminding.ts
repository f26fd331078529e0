import { REMINDER_PAUSE } from '@tender/models';
import { expressionBuilder, type Expression, type SqlBool } from 'kysely';

import { placeOfInvitee } from './invitees';
import { changeOwnLink, requireUnclaimed, sendAgain, updateLink } from './links';
import { tellInvited, type InviteeTable } from './mailing';
import { sendOwedMail } from './owedMail';
import { invitationOf } from './queries';
import type { Tables } from '../../platform/database/tables';
import { conflict, found } from '../../platform/refusal';
import { requireRunning } from '../../purchase/access';
import type { TenderChange } from '../../purchase/change';
import { changeTender, changeTenderAs } from '../../purchase/changeTender';
import type { BuyerActor, Context } from '../../purchase/context';
import { isListening, MAIL_RUN_PAUSE, planMailRun, takesMail } from '../../purchase/linkNews';

/** Whether the invitee has bid plays no part, or the answer would tell. */
function requireRemindable({ tender, now }: TenderChange, remindedAt: number | null, hasDeclined: boolean): void {
  requireRunning(tender);
  if (hasDeclined) throw conflict('declined', 'This supplier has declined, and so gets no reminders.');
  if (remindedAt !== null && now - remindedAt < REMINDER_PAUSE)
    throw conflict('reminded_today', 'An invitee can be reminded once a day.');
}

export async function remindInvitee(context: Context, buyer: BuyerActor, id: string, key: string): Promise<void> {
  const { tenderId, supplierId } = await placeOfInvitee(context.db, buyer, id);
  if (supplierId === null) {
    return changeOwnLink(context, buyer, id, async (change, link) => {
      requireRemindable(change, link.remindedAt, link.declinedAt !== null);
      requireUnclaimed(link, change.tender);
      await updateLink(change, id, { remindedAt: change.now });
      await sendAgain(change, link, 'reminded', key);
    });
  }
  return changeTender(context, tenderId, async (change) => {
    const { db, now } = change;
    const invitation = found(await invitationOf(db, tenderId, supplierId), 'invitee');
    requireRemindable(change, invitation.remindedAt, invitation.status === 'declined');
    await db.updateTable('invitations').set({ remindedAt: now }).where('id', '=', invitation.id).execute();
    await tellInvited(change, [supplierId], 'reminded');
  });
}

function isDue({ tender, now }: TenderChange): Expression<SqlBool> {
  const eb = expressionBuilder<Tables, InviteeTable>();
  return eb('tenderId', '=', tender.id).and(eb('remindedAt', 'is', null).or('remindedAt', '<=', now - REMINDER_PAUSE));
}

/** Reminds all who are due a reminder and whom the server can reach. One that still waits for a mail gets that one. */
export async function remindAll(context: Context, buyer: BuyerActor, tenderId: string): Promise<void> {
  await changeTenderAs(context, buyer, tenderId, async (change) => {
    const { db, tender, now } = change;
    requireRunning(tender);
    const accounts = db.updateTable('invitations').where(isDue(change)).where('status', '<>', 'declined');
    if (change.sendsMail) {
      const mail = (await change.lockBuyer()).mailbox === null ? 'sender_unconfirmed' : 'queued';
      const owed = { mail, owedMail: 'reminded' } as const;
      await accounts
        .set(owed)
        .where('owedMail', 'is', null)
        .where(({ exists, selectFrom }) =>
          exists(
            selectFrom('users')
              .select('users.id')
              .whereRef('users.id', '=', 'supplierId')
              .where('email', 'is not', null),
          ),
        )
        .execute();
      await db
        .updateTable('inviteLinks')
        .set({ ...owed, remindedAt: now })
        .where((eb) => eb.and([isDue(change), isListening, takesMail, eb('owedMail', 'is', null)]))
        .where((eb) =>
          eb('mail', 'in', ['queued', 'sent']).or('sharedAt', 'is not', null).or('viewedAt', 'is not', null),
        )
        .execute();
      await planMailRun(db, tenderId, now + MAIL_RUN_PAUSE);
    }
    const reminded = await accounts.set({ remindedAt: now }).returning('supplierId').execute();
    change.notify(
      reminded.map(({ supplierId }) => supplierId),
      'reminded',
    );
  });
  // The reminders stand either way, and the planned run sends what is left.
  if (context.sendsMail) await sendOwedMail(context, tenderId).catch(context.reportError);
}
