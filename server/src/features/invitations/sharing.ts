// "Send it yourself", for any invitee.
import type { ReachedInvitee } from '@tender/models';

import { placeOfInvitee, reachedInvitee } from './invitees';
import { shareLink } from './links';
import { requireRunning } from '../../purchase/access';
import { changeTender } from '../../purchase/changeTender';
import type { BuyerActor, Context } from '../../purchase/context';
import { tenderUrl } from '../../purchase/urls';

export async function shareInvitee(context: Context, buyer: BuyerActor, id: string, key: string): Promise<void> {
  const { tenderId, supplierId } = await placeOfInvitee(context.db, buyer, id);
  if (supplierId === null) return shareLink(context, buyer, id, key);
  return changeTender(context, tenderId, ({ tender }) => Promise.resolve(requireRunning(tender)));
}

/** An account needs no token: it is sent to the tender's page. */
export async function sharedInvitee(
  context: Context,
  buyer: BuyerActor,
  id: string,
  key: string,
): Promise<ReachedInvitee> {
  const invitee = await reachedInvitee(context, buyer, id, key);
  if (invitee.supplierId === null) return invitee;
  return { ...invitee, url: tenderUrl(context, (await placeOfInvitee(context.db, buyer, id)).tenderId) };
}
