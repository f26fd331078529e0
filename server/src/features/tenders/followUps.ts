// What a follow-up does to the tender that it follows. It is made in copies.ts.
import type { FollowUpInput, FollowUpKind } from '@tender/models';
import type { Insertable } from 'kysely';

import type { Tables } from '../../platform/database/tables';
import { conflict, found, invalid } from '../../platform/refusal';
import { tellOfCorrection } from '../../purchase/audience';
import { wayOn, type TenderChange, type TenderRow } from '../../purchase/change';
import { isFinalRound } from '../../purchase/parts';
import type { PurchaseChange } from '../../purchase/purchaseChange';
import { takeOverQuotes } from '../bids/quotes/takeOver';
import { readDecision } from '../decision/awards/queries';
import { barred } from '../decision/awards/shares';
import { finalistBidIdsOf } from '../decision/finalists';
import { judgedOffers } from '../decision/offers';
import { addInvitations, contactIdsOn } from '../invitations/actions';
import { takeOverLinks } from '../invitations/links';
import { tellInvited } from '../invitations/mailing';

const MAX_PARTS = 100;

function requireFollowable(tender: TenderRow, kind: FollowUpKind | null): void {
  const { status } = tender;
  if (isFinalRound(tender))
    throw conflict(
      'final_round',
      'A final round takes no follow-up of its own. You can award an offer of either round.',
    );
  if (kind === 'correction' && status !== 'published')
    throw conflict(
      'wrong_status',
      `Only a published tender can be corrected, and the original is ${status}. You can make a new tender in its place.`,
    );
  if (kind === 'final_round' && status !== 'evaluating')
    throw conflict(
      'wrong_status',
      `Final offers can be asked for only between the opening and the award, and this tender is ${status}. ${wayOn(tender)}`,
    );
}

/** The suppliers of these bids, each of which must still be in the running. */
async function finalistsAmong({ db, purchase }: PurchaseChange, bidIds: string[]): Promise<string[]> {
  const offers = await judgedOffers(db, purchase, await readDecision(db, purchase));
  const byId = new Map(offers.map((offer) => [offer.id, offer]));
  const chosen = bidIds.map((id) => found(byId.get(id), 'bid'));
  for (const { bar } of chosen) if (bar) throw barred[bar]();
  const supplierIds = chosen.flatMap(({ supplierId }) => supplierId ?? []);
  if (supplierIds.length < chosen.length)
    throw conflict('is_quote', 'A quote is no finalist, and stands through the round. You can change it yourself.');
  return supplierIds;
}

/** The columns that make a new draft this follow-up of the named tender, if that can take it. */
export async function followUpValues(
  change: PurchaseChange,
  input: FollowUpInput,
): Promise<Partial<Insertable<Tables['tenders']>>> {
  const { tender, now } = change.asked;
  const { finalRound, parts } = change.purchase;
  requireFollowable(tender, input.kind);
  if (finalRound && finalRound.openedAt !== null)
    throw conflict('already_followed', 'This tender has had its final round. You can award an offer of either round.');
  if (input.kind === 'correction' ? tender.followedBy !== null : finalRound)
    throw conflict('already_followed', 'This tender already has a follow-up. Finish that one, or cancel or delete it.');
  if (parts.length >= MAX_PARTS)
    throw conflict('too_many_parts', `A purchase can have at most ${MAX_PARTS} parts. Duplicate it to start afresh.`);
  const link = { follows: tender.id, followUpKind: input.kind, followUpMessage: input.message || null };
  if (input.kind === 'correction') return link;

  const bidIds = [...new Set(input.bidIds)];
  await finalistsAmong(change, bidIds);
  return { ...link, finalistBidIds: JSON.stringify(bidIds), lockedAt: now };
}

/** The buyer never learns who had bid on the original, so a correction must stay open to all who could see that. */
export function requireSameVisibility({ followUpKind, visibility }: TenderRow, wanted = visibility): void {
  if (followUpKind === 'correction' && wanted !== visibility)
    throw invalid({ visibility: "A correction keeps the original's visibility." });
}

async function replaceOriginal({ asked: correction }: PurchaseChange, original: TenderChange): Promise<void> {
  await correction.update({ visibility: original.tender.visibility });
  await original.move('cancel', { cancelReason: 'Corrected and reissued' });
  await takeOverQuotes(correction, original);
  await takeOverLinks(correction, original.tender.id);
  await tellOfCorrection(correction, original);
  const contactIds = await contactIdsOn(original);
  await tellInvited(correction, await addInvitations(correction, [...contactIds.keys()], {}, contactIds), 'reinvited');
}

/** Nothing that the other bidders can read of the first round changes. */
async function askFinalists(change: PurchaseChange, first: TenderChange): Promise<void> {
  const round = change.asked;
  const finalists = await finalistsAmong(change, finalistBidIdsOf(round.tender));
  await first.record('final_round_asked');
  await tellInvited(round, await addInvitations(round, finalists, {}, await contactIdsOn(first)), 'final_round');
}

/** Part of publishing a follow-up. */
export async function issueFollowUp(change: PurchaseChange, earlier: TenderChange): Promise<void> {
  const kind = change.asked.tender.followUpKind;
  requireFollowable(earlier.tender, kind);
  await (kind === 'correction' ? replaceOriginal : askFinalists)(change, earlier);
}

/** Frees the tender that a follow-up follows. */
export async function unlink(change: PurchaseChange, { id, follows }: TenderRow): Promise<void> {
  const earlier = follows === null ? undefined : change.on(follows);
  if (earlier?.tender.followedBy === id) await earlier.update({ followedBy: null });
}

export async function end(part: TenderChange, reason: string): Promise<void> {
  await part.move('cancel', { cancelReason: reason || null });
  await part.db.deleteFrom('waitingInvitees').where('tenderId', '=', part.tender.id).execute();
}

export async function callOff(change: PurchaseChange, followUp: TenderChange, reason: string): Promise<void> {
  await end(followUp, reason);
  await unlink(change, followUp.tender);
}

/** Ends a final round that has not opened, if there is one. Its offers stay sealed for good. */
export async function callOffRound(change: PurchaseChange, reason = ''): Promise<void> {
  const { finalRound } = change.purchase;
  if (finalRound?.openedAt === null) await callOff(change, change.on(finalRound.id), reason);
}
