import { REMINDER_PAUSE } from '@tender/models';

import { placeOfInvitee } from './invitees';
import { changeOwnLink, requireUnclaimed, sendAgain, updateLink } from './links';
import { tellInvited } from './mailing';
import { invitationOf } from './queries';
import { conflict, found } from '../../platform/refusal';
import { requireRunning } from '../../purchase/access';
import type { TenderChange } from '../../purchase/change';
import { changeTender } from '../../purchase/changeTender';
import type { BuyerActor, Context } from '../../purchase/context';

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
