import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import {
  blankTerms,
  fieldMessages,
  publishedTerms,
  wholeLot,
  type Item,
  type OwnTenderDetail,
  type Terms,
} from '@tender/models';

import { changeOwnTender } from './actions';
import { requireKnownCurrency } from './currencies';
import { ownTenderDetail } from './detail';
import { offeredTermsOf, requireEditable, storedTerms, termsChanged, termsOf } from './terms';
import type { BuyerActor, Context } from '../core/context';
import { invalid, requireValid } from '../core/refusal';
import { write } from '../core/write';
import { withNewFiles } from '../files/looseFiles';
import { attachmentRowsOf } from '../files/queries';
import { requireQuota, requireRoom } from '../files/quota';
import { insertAttachment, type StoredFile } from '../files/rows';
import { itemsOf, storeItems, withIds } from '../items/rows';
import { visibleTender } from '../tenderChange/access';

interface Original {
  id: string;
  files: StoredFile[];
  items: Item[];
}

function insertDraft(context: Context, buyer: BuyerActor, terms: Terms, original?: Original): Promise<OwnTenderDetail> {
  return write(context, async ({ db }) => {
    const { tenderCount: reference } = await db
      .updateTable('users')
      .set((eb) => ({ tenderCount: eb('tenderCount', '+', 1) }))
      .where('id', '=', buyer.id)
      .returning('tenderCount')
      .executeTakeFirstOrThrow();
    const [id, now] = [randomUUID(), context.now()];
    const draft = await db
      .insertInto('tenders')
      .values({
        ...storedTerms(terms, { id, reference }),
        id,
        buyerId: buyer.id,
        reference,
        status: 'draft',
        duplicatedFrom: original?.id,
        itemCount: original?.items.length,
        createdAt: now,
        updatedAt: now,
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    if (original) await storeItems(db, draft.id, withIds(original.items));
    for (const file of original?.files ?? []) {
      await insertAttachment(db, file, {
        ownerType: 'tender',
        ownerId: draft.id,
        tenderId: draft.id,
        uploaderId: buyer.id,
        uploadedAt: now,
      });
    }
    return ownTenderDetail(db, draft);
  });
}

export async function createTender(
  context: Context,
  buyer: BuyerActor,
  terms: Partial<Terms>,
): Promise<OwnTenderDetail> {
  requireKnownCurrency(terms.currency);
  return insertDraft(context, buyer, { ...blankTerms, ...terms });
}

/** A new draft with the same terms and items, its own copies of the files, and no deadline. */
export async function duplicateTender(context: Context, buyer: BuyerActor, id: string): Promise<OwnTenderDetail> {
  const original = await visibleTender(context, buyer, id);
  const originals = await attachmentRowsOf(context.db, id);
  const bytes = originals.reduce((sum, file) => sum + file.sizeBytes, 0);

  async function copy(newKey: () => Promise<string>): Promise<OwnTenderDetail> {
    await requireQuota(context, context.db, buyer.id, bytes);
    const files: StoredFile[] = [];
    for (const file of originals) {
      await requireRoom(context, 'tender', file.sizeBytes);
      const storageKey = await newKey();
      await context.files.copy(file.storageKey, storageKey);
      files.push({ ...file, storageKey });
    }
    return insertDraft(
      context,
      buyer,
      { ...termsOf(original), deadline: null },
      { id, files, items: await itemsOf(context.db, id) },
    );
  }
  // One at a time, or many could each find room for themselves and together overrun it.
  return context.writers.run(`copies of ${buyer.id}`, () => withNewFiles(context, copy));
}

export async function editTender(
  context: Context,
  buyer: BuyerActor,
  id: string,
  edits: Partial<Terms>,
): Promise<OwnTenderDetail> {
  requireKnownCurrency(edits.currency);
  return changeOwnTender(context, buyer, id, async (change) => {
    const { tender } = change;
    requireEditable(tender);
    const terms = { ...termsOf(tender), ...edits, ...(tender.itemCount > 0 && wholeLot) };
    const values = storedTerms(terms, tender);
    if (tender.status === 'published') {
      if (values.deadline !== tender.deadline)
        throw invalid({ deadline: 'The deadline of a published tender changes only by extension.' });
      requireValid(fieldMessages(publishedTerms.safeParse(terms).error?.issues));
    }
    await change.update(values);
    // A change to a private budget is no news to suppliers.
    const readTerms = tender.status === 'draft' ? termsOf : offeredTermsOf;
    if (!isDeepStrictEqual(readTerms(values), readTerms(tender))) await termsChanged(change);
  });
}
