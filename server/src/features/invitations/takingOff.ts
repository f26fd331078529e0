import { requireInvitable } from './actions';
import { placeOfInvitee } from './invitees';
import { revokeLink } from './links';
import { conflict } from '../../platform/refusal';
import { changeTender, changeTenderAs } from '../../purchase/changeTender';
import type { BuyerActor, Context } from '../../purchase/context';

function unpick(context: Context, buyer: BuyerActor, tenderId: string, id: string): Promise<void> {
  return changeTenderAs(context, buyer, tenderId, async ({ db }) => {
    const { numDeletedRows } = await db.deleteFrom('waitingInvitees').where('id', '=', id).executeTakeFirst();
    if (numDeletedRows === 0n) throw conflict('wrong_status', 'This invitation no longer waits for Publish.');
  });
}

/** It asks nothing of bids, so no answer can tell of one. A live bid gives access by itself (`visibleTo`). */
function uninvite(context: Context, tenderId: string, supplierId: string): Promise<void> {
  return changeTender(context, tenderId, async ({ db, tender }) => {
    requireInvitable(tender);
    const removal = db.deleteFrom('invitations').where((eb) => eb.and({ tenderId, supplierId }));
    for (const { id } of await removal.returning('id').execute())
      await db.deleteFrom('outbox').where('inviteeId', '=', id).execute();
  });
}

/** Takes any row of the invite list: a draft's pick, a link or an account. */
export async function takeOff(context: Context, buyer: BuyerActor, id: string): Promise<void> {
  const pick = await context.db
    .selectFrom('waitingInvitees')
    .innerJoin('tenders', 'tenders.id', 'waitingInvitees.tenderId')
    .select('tenderId')
    .where('waitingInvitees.id', '=', id)
    .where('buyerId', '=', buyer.id)
    .executeTakeFirst();
  if (pick) return unpick(context, buyer, pick.tenderId, id);
  const { tenderId, supplierId } = await placeOfInvitee(context.db, buyer, id);
  return supplierId === null ? revokeLink(context, buyer, id) : uninvite(context, tenderId, supplierId);
}
