// What the holder of an invite link can do.
import type { Invitation, LinkDeclineInput } from '@tender/models';

import { addInvitations } from './actions';
import { changeLink, requireUnclaimed, updateLink } from './links';
import { invitationOf } from './queries';
import { linkByToken, type HeldLink } from './tokens';
import { invitationView } from './views';
import { forbidden, found } from '../../platform/refusal';
import { currentTender } from '../../purchase/access';
import type { TenderChange, TenderRow } from '../../purchase/change';
import type { Actor, Context } from '../../purchase/context';
import { confirmAddress } from '../accounts/confirmation';
import { requireStaying } from '../accounts/queries';

/** Looking does not use the link up. */
export async function liveLink(context: Context, token: string): Promise<{ link: HeldLink; tender: TenderRow }> {
  const link = await linkByToken(context.db, token);
  const tender = await currentTender(context, link.tenderId);
  requireUnclaimed(link, tender);
  return { link, tender };
}

/** Apart from the preview, which a mail scanner reads too. */
export async function markLinkViewed(context: Context, token: string, visitorId: string | undefined): Promise<void> {
  const { link, tender } = await liveLink(context, token);
  if (link.viewedAt !== null || visitorId === tender.buyerId) return;
  await context.db.updateTable('inviteLinks').set({ viewedAt: context.now() }).where('id', '=', link.id).execute();
}

export function declineLink(context: Context, { token, reason }: LinkDeclineInput): Promise<void> {
  return changeLink(
    context,
    (db) => linkByToken(db, token),
    async (change, link) => {
      requireUnclaimed(link, change.tender);
      if (link.declinedAt !== null) return;
      await updateLink(change, link.id, { declinedAt: change.now, reason: reason || null });
      change.notify([change.tender.buyerId], 'declined');
    },
  );
}

export async function redeem(change: TenderChange, link: HeldLink, supplierId: string): Promise<void> {
  const { db, tender } = change;
  await updateLink(change, link.id, { claimedBy: supplierId, reason: null });
  await addInvitations(change, [supplierId], { remindedAt: link.remindedAt });
  // A contact that has since been given another address is someone else.
  await db
    .updateTable('contacts')
    .set({ supplierId })
    .where('id', '=', link.contactId)
    .where('email', '=', link.email)
    .where('supplierId', 'is', null)
    .execute();
  if (link.mailedTo !== null) await confirmAddress(db, supplierId, link.mailedTo);
  change.notify([tender.buyerId], 'link_claimed');
}

/** The supplier that used a link may use it again, and gets the same invitation. */
export async function claimLink(context: Context, actor: Actor, token: string): Promise<Invitation> {
  if (actor.role === 'buyer')
    throw forbidden('wrong_role', 'This link invites a supplier, and you are signed in with a buyer account.');
  return changeLink(
    context,
    (db) => linkByToken(db, token),
    async (change, link) => {
      if (link.claimedBy !== actor.id) {
        requireUnclaimed(link, change.tender);
        requireStaying(actor);
        await redeem(change, link, actor.id);
      }
      return invitationView(found(await invitationOf(change.db, link.tenderId, actor.id), 'invitation'));
    },
  );
}
