import type { FollowUpInput, OwnTenderDetail, Terms } from '@tender/models';
import type { Insertable } from 'kysely';

import { ownTenderDetail } from './detail';
import { insertDraft } from './drafting';
import { followUpValues } from './followUps';
import { itemsOf, storeItems, withIds } from './items/rows';
import { termsOf } from './terms';
import { reindexWords } from './words';
import type { Tables } from '../../platform/database/tables';
import { conflict } from '../../platform/refusal';
import { visibleTender } from '../../purchase/access';
import { changePurchase } from '../../purchase/changeTender';
import type { BuyerActor, Context } from '../../purchase/context';
import { purchaseAround } from '../../purchase/parts';
import type { PurchaseChange } from '../../purchase/purchaseChange';
import { withCopies } from '../attachments/copies';
import { attachmentRowsOf } from '../attachments/queries';
import { insertAttachment } from '../attachments/rows';

/** How a copy differs from its original. */
interface Differences {
  terms: Partial<Terms>;
  values: Partial<Insertable<Tables['tenders']>>;
}

/** A new draft with the same terms and items, and its own copies of the files. */
async function copyTender(
  context: Context,
  buyer: BuyerActor,
  id: string,
  differencesFrom: (change: PurchaseChange) => Promise<Differences>,
): Promise<OwnTenderDetail> {
  const { termsVersion } = await visibleTender(context, buyer, id);
  const files = {
    uploaderId: buyer.id,
    ownerType: 'tender',
    originals: await attachmentRowsOf(context.db, id),
  } as const;
  return withCopies(context, files, (copies) =>
    changePurchase(context, id, async (change) => {
      const original = change.asked;
      const { db, tender, now } = original;
      if (tender.termsVersion !== termsVersion)
        throw conflict('terms_changed', 'The tender was changed while it was being copied. Try again.');
      const { terms, values } = await differencesFrom(change);
      const draft = await insertDraft(
        db,
        buyer,
        { ...termsOf(tender), ...terms },
        { ...values, itemCount: tender.itemCount, createdAt: now },
        values.follows ? tender : undefined,
      );
      const items = await itemsOf(db, id);
      // Within a purchase, an item keeps its id for as long as it is the same goods.
      await storeItems(db, draft.id, values.follows ? items : withIds(items));
      await reindexWords(db, draft.id);
      const placement = {
        ownerType: 'tender',
        ownerId: draft.id,
        tenderId: draft.id,
        uploaderId: buyer.id,
        uploadedAt: now,
      } as const;
      for (const file of copies) await insertAttachment(db, file, placement);
      if (draft.follows !== null) await original.update({ followedBy: draft.id });
      return ownTenderDetail(db, draft, await purchaseAround(db, draft));
    }),
  );
}

export function duplicateTender(context: Context, buyer: BuyerActor, id: string): Promise<OwnTenderDetail> {
  return copyTender(context, buyer, id, () =>
    Promise.resolve({ terms: { deadline: null }, values: { duplicatedFrom: id } }),
  );
}

/** A correction keeps the deadline until the buyer moves it. A final round is closed, and has a deadline of its own. */
export function draftFollowUp(
  context: Context,
  buyer: BuyerActor,
  id: string,
  input: FollowUpInput,
): Promise<OwnTenderDetail> {
  return copyTender(context, buyer, id, async (change) => ({
    terms: input.kind === 'final_round' ? { visibility: 'closed', deadline: input.deadline ?? null } : {},
    values: await followUpValues(change, input),
  }));
}
