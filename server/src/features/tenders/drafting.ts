import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import {
  blankTerms,
  fieldMessages,
  publishedTerms,
  wholeLot,
  type OwnTenderDetail,
  type TenderEdits,
  type Terms,
} from '@tender/models';
import type { Insertable } from 'kysely';

import { requireKnownCurrency } from './currencies';
import { ownTenderDetail } from './detail';
import { requireSameVisibility, unlink } from './followUps';
import { changeOwnTender, changeTenderStep } from './steps';
import { offeredTermsOf, requireEditable, storedTerms, termsChanged, termsOf } from './terms';
import { reindexWords } from './words';
import type { Db, Tables } from '../../platform/database/tables';
import { conflict, invalid, requireValid } from '../../platform/refusal';
import { wayOn, type TenderRow } from '../../purchase/change';
import type { BuyerActor, Context } from '../../purchase/context';
import { purchaseOf } from '../../purchase/parts';
import type { PurchaseChange } from '../../purchase/purchaseChange';
import { freeUsage } from '../../purchase/usage';
import { write } from '../../purchase/write';
import { removeLooseFiles } from '../attachments/looseFiles';
import { deleteAttachments } from '../attachments/rows';

async function nextReference(db: Db, buyerId: string): Promise<number> {
  const { tenderCount } = await db
    .updateTable('users')
    .set((eb) => ({ tenderCount: eb('tenderCount', '+', 1) }))
    .where('id', '=', buyerId)
    .returning('tenderCount')
    .executeTakeFirstOrThrow();
  return tenderCount;
}

/** It begins a purchase, unless it joins that of `earlier`. */
export async function insertDraft(
  db: Db,
  buyer: BuyerActor,
  terms: Terms,
  values: Partial<Insertable<Tables['tenders']>> & { createdAt: number },
  earlier?: TenderRow,
): Promise<TenderRow> {
  const identity = { id: randomUUID(), reference: earlier?.reference ?? (await nextReference(db, buyer.id)) };
  return db
    .insertInto('tenders')
    .values({
      ...storedTerms(terms, identity),
      ...identity,
      purchaseId: earlier?.purchaseId ?? identity.id,
      isLead: earlier ? 0 : 1,
      buyerId: buyer.id,
      status: 'draft',
      updatedAt: values.createdAt,
      ...values,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function createTender(
  context: Context,
  buyer: BuyerActor,
  terms: Partial<Terms>,
): Promise<OwnTenderDetail> {
  requireKnownCurrency(terms.currency);
  return write(context, async ({ db }) => {
    const draft = await insertDraft(db, buyer, { ...blankTerms, ...terms }, { createdAt: context.now() });
    await reindexWords(db, draft.id);
    return ownTenderDetail(db, draft, purchaseOf([draft]));
  });
}

export async function editTender(
  context: Context,
  buyer: BuyerActor,
  id: string,
  { message, ...edits }: TenderEdits,
): Promise<OwnTenderDetail> {
  requireKnownCurrency(edits.currency);
  return changeOwnTender(context, buyer, id, async ({ asked: change }) => {
    const { tender } = change;
    const terms = { ...termsOf(tender), ...edits, ...(tender.itemCount > 0 && wholeLot) };
    const values = storedTerms(terms, tender);
    // A final round is locked from the start, but its draft still needs a deadline.
    const keepsAllButDeadline = isDeepStrictEqual(termsOf({ ...values, deadline: tender.deadline }), termsOf(tender));
    if (!(tender.status === 'draft' && keepsAllButDeadline)) requireEditable(tender);
    requireSameVisibility(tender, edits.visibility);
    if (tender.status === 'published') {
      if (values.deadline !== tender.deadline)
        throw invalid({ deadline: 'The deadline of a published tender changes only by extension.' });
      requireValid(fieldMessages(publishedTerms.safeParse(terms).error?.issues));
    }
    if (message && tender.follows === null)
      throw invalid({ message: 'Only a correction or a final round has a message.' });
    await change.update({ ...values, followUpMessage: message === undefined ? undefined : message || null });
    if (values.description !== tender.description) await reindexWords(change.db, id);
    // A change to a private budget is no news to suppliers.
    const readTerms = tender.status === 'draft' ? termsOf : offeredTermsOf;
    if (!isDeepStrictEqual(readTerms(values), readTerms(tender))) await termsChanged(change);
  });
}

/** Makes the draft of a correction a tender of its own, as when the original has ended before it was ready. */
export function detachDraft(context: Context, buyer: BuyerActor, id: string): Promise<OwnTenderDetail> {
  return changeOwnTender(context, buyer, id, async (change) => {
    const { db, asked, earlier } = change;
    const { tender, now } = asked;
    if (tender.status !== 'draft' || tender.followUpKind !== 'correction')
      throw conflict('wrong_status', 'Only the draft of a correction can be made a new tender. Duplicate any other.');
    await unlink(change, tender);
    const reference = await nextReference(db, buyer.id);
    await asked.update({
      ...storedTerms(termsOf(tender), { id, reference }),
      purchaseId: id,
      reference,
      formerReference: null,
      follows: null,
      followUpKind: null,
      followUpMessage: null,
      duplicatedFrom: tender.follows,
      deadline: tender.deadline === earlier?.tender.deadline ? null : tender.deadline,
      updatedAt: now,
    });
  });
}

/** For a tender that was never published, and so has nothing under it but its items, files and history. */
export async function removeDraft(change: PurchaseChange): Promise<void> {
  const { db, tender } = change.asked;
  await unlink(change, tender);
  await deleteAttachments(db, { ownerId: tender.id });
  await db.deleteFrom('tenders').where('id', '=', tender.id).execute();
  await reindexWords(db, tender.id);
  await freeUsage(db, tender.buyerId, tender.id);
}

export async function deleteDraft(context: Context, buyer: BuyerActor, id: string): Promise<void> {
  await context.room.freeing(() =>
    changeTenderStep(context, buyer, id, (change) => {
      const { tender } = change.asked;
      if (tender.status !== 'draft')
        throw conflict(
          'wrong_status',
          `Only a draft can be deleted, and this tender is ${tender.status}. ${wayOn(tender)}`,
        );
      return removeDraft(change);
    }),
  );
  // The draft is gone either way; the sweep retries a file that would not go.
  await removeLooseFiles(context).catch(context.reportError);
}
