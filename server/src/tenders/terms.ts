import {
  editRefusal,
  fromHundredths,
  fromThousandths,
  toHundredths,
  toThousandths,
  toTimestamp,
  type Terms,
} from '@tender/models';

import { tenderSearchText } from './search';
import { conflict } from '../core/refusal';
import { followers } from '../tenderChange/audience';
import type { TenderChange, TenderRow } from '../tenderChange/change';

type StoredTerms = Pick<TenderRow, keyof Terms>;

export function termsOf(tender: StoredTerms): Terms {
  return {
    title: tender.title,
    description: tender.description,
    category: tender.category,
    visibility: tender.visibility,
    currency: tender.currency,
    budget: tender.budget === null ? null : fromHundredths(tender.budget),
    quantity: tender.quantity === null ? null : fromThousandths(tender.quantity),
    unit: tender.unit,
    partialBids: tender.partialBids === 1,
    deliveryPlace: tender.deliveryPlace,
    deadline: toTimestamp(tender.deadline),
  };
}

export function storedTerms(terms: Terms, reference: number): StoredTerms & Pick<TenderRow, 'searchText'> {
  return {
    ...terms,
    budget: terms.budget === null ? null : toHundredths(terms.budget),
    quantity: terms.quantity === null ? null : toThousandths(terms.quantity),
    partialBids: terms.partialBids ? 1 : 0,
    deadline: terms.deadline === null ? null : Date.parse(terms.deadline),
    searchText: tenderSearchText(terms, reference),
  };
}

export function requireEditable({ status, lockedAt }: TenderRow): void {
  const refusal = editRefusal({ status, termsLocked: lockedAt !== null });
  if (refusal) throw conflict('terms_locked', refusal);
}

/** Follows any change to the terms or files. Once published, a bid written for the old version is refused. */
export async function termsChanged(change: TenderChange): Promise<void> {
  const { tender, now, sending } = change;
  if (tender.status === 'draft') return change.update({ updatedAt: now });
  await change.update({ updatedAt: now, termsVersion: tender.termsVersion + 1, lastSaveId: sending?.saveId ?? null });
  // A save of the terms and two files is three writes, and one piece of news.
  if (sending?.saveId === tender.lastSaveId) return;
  await change.record('edited');
  change.notify(await followers(change), 'edited');
}
