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
import type { TenderChange, TenderRow } from '../../purchase/change';
import type { Linked } from '../../purchase/changeTender';
import type { BuyerActor, Context } from '../../purchase/context';
import { freeUsage } from '../../purchase/usage';
import { write } from '../../purchase/write';
import { removeLooseFiles } from '../attachments/looseFiles';
import { deleteAttachments } from '../attachments/rows';

export async function insertDraft(
  db: Db,
  buyer: BuyerActor,
  terms: Terms,
  values: Partial<Insertable<Tables['tenders']>> & { createdAt: number },
): Promise<TenderRow> {
  const { tenderCount: reference } = await db
    .updateTable('users')
    .set((eb) => ({ tenderCount: eb('tenderCount', '+', 1) }))
    .where('id', '=', buyer.id)
    .returning('tenderCount')
    .executeTakeFirstOrThrow();
  const identity = { id: randomUUID(), reference };
  return db
    .insertInto('tenders')
    .values({
      ...storedTerms(terms, identity),
      ...identity,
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
    return ownTenderDetail(db, draft);
  });
}

export async function editTender(
  context: Context,
  buyer: BuyerActor,
  id: string,
  { message, ...edits }: TenderEdits,
): Promise<OwnTenderDetail> {
  requireKnownCurrency(edits.currency);
  return changeOwnTender(context, buyer, id, async (change) => {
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

/** For a tender that was never published, and so has nothing under it but its items, files and history. */
export async function removeDraft({ db, tender }: TenderChange, { earlier }: Linked): Promise<void> {
  if (earlier) await unlink(earlier, tender);
  await deleteAttachments(db, { ownerId: tender.id });
  await db.deleteFrom('tenders').where('id', '=', tender.id).execute();
  await reindexWords(db, tender.id);
  await freeUsage(db, tender.buyerId, tender.id);
}

export async function deleteDraft(context: Context, buyer: BuyerActor, id: string): Promise<void> {
  await context.room.freeing(() =>
    changeTenderStep(context, buyer, id, (change, linked) => {
      const { status } = change.tender;
      if (status !== 'draft')
        throw conflict('wrong_status', `Only a draft can be deleted, and this tender is ${status}.`);
      return removeDraft(change, linked);
    }),
  );
  // The draft is gone either way; the sweep retries a file that would not go.
  await removeLooseFiles(context).catch(context.reportError);
}
