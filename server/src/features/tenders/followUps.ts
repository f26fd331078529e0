// What a follow-up does to the tender that it follows. It is made in copies.ts.
import type { FollowUpInput } from '@tender/models';
import type { Insertable } from 'kysely';

import type { Tables } from '../../platform/database/tables';
import { conflict, invalid, notFound } from '../../platform/refusal';
import { tenderById } from '../../purchase/access';
import { bidders, followers, invitees } from '../../purchase/audience';
import type { TenderChange, TenderRow } from '../../purchase/change';
import { openedBids } from '../../purchase/seal';
import { addInvitations } from '../invitations/actions';
import { takeOverLinks } from '../invitations/links';
import { tellInvited } from '../invitations/mailing';

export const finalistBidIdsOf = ({ finalistBidIds }: TenderRow): string[] =>
  JSON.parse(finalistBidIds ?? '[]') as string[];

function requireFollowable({ status, followUpKind }: TenderRow, kind: FollowUpInput['kind'] | null): void {
  if (followUpKind === 'final_round') throw conflict('final_round', 'A final round takes no follow-up of its own.');
  if (kind === 'correction' && status !== 'published')
    throw conflict('wrong_status', `Only a published tender can be corrected, and the original is ${status}.`);
  if (kind === 'final_round' && status !== 'evaluating')
    throw conflict(
      'wrong_status',
      `Final offers can be asked for only between the opening and the award, and the first tender is ${status}.`,
    );
}

/** The suppliers of these bids, each of which must still be in the running. */
async function finalistsAmong({ db, tender }: TenderChange, bidIds: string[]): Promise<string[]> {
  const bids = await openedBids(db, tender.buyerId)
    .innerJoin('users', 'users.id', 'bids.supplierId')
    .select(['supplierId', 'setAside', 'deletedAt'])
    .where('tenders.id', '=', tender.id)
    .where('bids.id', 'in', bidIds)
    .execute();
  if (bids.length < bidIds.length) throw notFound('bid');
  if (bids.some(({ setAside }) => setAside !== null))
    throw conflict('bid_set_aside', 'A bid that is set aside cannot be in a final round.');
  if (bids.some(({ deletedAt }) => deletedAt !== null))
    throw conflict('supplier_deleted', 'One of these suppliers has deleted its account.');
  return bids.map(({ supplierId }) => supplierId);
}

/** The columns that make a new draft this follow-up, if the tender can take it. */
export async function followUpValues(
  earlier: TenderChange,
  input: FollowUpInput,
): Promise<Partial<Insertable<Tables['tenders']>>> {
  const { tender } = earlier;
  requireFollowable(tender, input.kind);
  if (tender.followedBy !== null && (await tenderById(earlier.db, tender.followedBy)).status !== 'cancelled')
    throw conflict('already_followed', 'This tender already has a follow-up. Finish that one, or cancel or delete it.');
  const link = { follows: tender.id, followUpKind: input.kind, followUpMessage: input.message || null };
  if (input.kind === 'correction') return link;

  const bidIds = [...new Set(input.bidIds)];
  await finalistsAmong(earlier, bidIds);
  return { ...link, finalistBidIds: JSON.stringify(bidIds), lockedAt: earlier.now };
}

/** The buyer never learns who had bid on the original, so a correction must stay open to all who could see that. */
export function requireSameVisibility({ followUpKind, visibility }: TenderRow, wanted = visibility): void {
  if (followUpKind === 'correction' && wanted !== visibility)
    throw invalid({ visibility: "A correction keeps the original's visibility." });
}

async function replaceOriginal(correction: TenderChange, original: TenderChange): Promise<void> {
  await correction.update({ visibility: original.tender.visibility });
  await original.move('cancel', { cancelReason: 'Corrected and reissued' });
  await takeOverLinks(correction, original.tender.id);
  correction.notify(await followers(original), 'corrected');
  await tellInvited(correction, await addInvitations(correction, await invitees(original)), 'reinvited');
}

async function askFinalists(round: TenderChange, first: TenderChange): Promise<void> {
  const finalists = await finalistsAmong(first, finalistBidIdsOf(round.tender));
  // Nothing that the other bidders can read of the first tender changes.
  await first.update({ finalRoundAt: round.now });
  await first.record('final_round_asked');
  await tellInvited(round, await addInvitations(round, finalists), 'final_round');
}

/** Part of publishing a follow-up. */
export async function issueFollowUp(followUp: TenderChange, earlier: TenderChange): Promise<void> {
  const kind = followUp.tender.followUpKind;
  requireFollowable(earlier.tender, kind);
  await (kind === 'correction' ? replaceOriginal : askFinalists)(followUp, earlier);
}

/** Frees a tender of a follow-up that is called off. */
export async function unlink(earlier: TenderChange, { id }: TenderRow): Promise<void> {
  if (earlier.tender.followedBy === id) await earlier.update({ followedBy: null, finalRoundAt: null });
}

/** The round that was not awarded is cancelled for good. One that was still running stays sealed. */
export async function endOtherRound(awarded: TenderChange, other: TenderChange | undefined): Promise<void> {
  const isFinal = awarded.tender.followUpKind === 'final_round';
  if (!other || other.tender.status === 'cancelled' || !(isFinal || other.tender.followUpKind === 'final_round'))
    return;
  await other.move('cancel', { decidedElsewhereAt: awarded.now, messageToOthers: awarded.tender.messageToOthers });
  if (!isFinal) return awarded.update({ finalRoundAt: null });

  // Those who were not asked know of no other round: for them, the first tender's result is that they lost.
  const asked = awarded.db.selectFrom('invitations').select('supplierId').where('tenderId', '=', awarded.tender.id);
  await other.db
    .updateTable('bids')
    .set({ status: 'lost' })
    .where('tenderId', '=', other.tender.id)
    .where('status', '=', 'submitted')
    .where('supplierId', 'not in', asked)
    .execute();
  other.notify(await bidders(other, { unlessStruck: true }), 'lost');
}
