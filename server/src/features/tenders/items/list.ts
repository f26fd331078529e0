import { isDeepStrictEqual } from 'node:util';

import { wholeLot, type ItemInput, type ItemList, type SavedItemList } from '@tender/models';

import type { Actor, BuyerActor, Context } from '../../../purchase/context';
import { changeTenderStep } from '../steps';
import { requireEditable, storedTerms, termsChanged, termsOf } from '../terms';
import { reindexWords } from '../words';
import { itemsOf, storeItems, withIds } from './rows';
import { visibleTender } from '../../../purchase/access';

export async function readItems(context: Context, actor: Actor, id: string): Promise<ItemList> {
  const { termsVersion } = await visibleTender(context, actor, id);
  return { items: await itemsOf(context.db, id), termsVersion };
}

/** Items are terms: they lock with the first bid, and a change to them is a new version of the terms. */
export function replaceItems(
  context: Context,
  buyer: BuyerActor,
  id: string,
  inputs: ItemInput[],
): Promise<SavedItemList> {
  return changeTenderStep(context, buyer, id, async ({ asked: change }) => {
    const { db, tender } = change;
    requireEditable(tender);
    const earlier = await itemsOf(db, id);
    const items = withIds(inputs, earlier);
    if (!isDeepStrictEqual(items, earlier)) {
      await storeItems(db, id, items);
      // A draft that loses its list asks for a quantity again.
      const amount = items.length === 0 && tender.status === 'draft' ? { quantity: null, unit: '' } : wholeLot;
      await change.update({
        ...storedTerms({ ...termsOf(tender), ...amount }, tender),
        itemCount: items.length,
      });
      await reindexWords(db, id);
      await termsChanged(change);
    }
    return { items, termsVersion: change.tender.termsVersion, version: change.tender.version };
  });
}

/** For the answer to a retry. */
export async function savedItems(context: Context, buyer: BuyerActor, id: string): Promise<SavedItemList> {
  const { version } = await visibleTender(context, buyer, id);
  return { ...(await readItems(context, buyer, id)), version };
}
