import {
  asOffered,
  editRefusal,
  fromHundredths,
  fromThousandths,
  toHundredths,
  toThousandths,
  toTimestamp,
  type Requirement,
  type Terms,
} from '@tender/models';

import { requirementsOf, storedRequirements } from './requirements';
import { tenderSearchText } from './search';
import { conflict } from '../../platform/refusal';
import { tellAudience } from '../../purchase/audience';
import { wayOn, type TenderChange, type TenderRow } from '../../purchase/change';

type StoredTerms = Pick<TenderRow, keyof Terms>;

export function termsOf(tender: StoredTerms): Terms & { requirements: Requirement[] } {
  return {
    title: tender.title,
    description: tender.description,
    category: tender.category,
    visibility: tender.visibility,
    currency: tender.currency,
    budget: tender.budget === null ? null : fromHundredths(tender.budget),
    privateBudget: tender.privateBudget === 1,
    quantity: tender.quantity === null ? null : fromThousandths(tender.quantity),
    unit: tender.unit,
    partialBids: tender.partialBids === 1,
    deliveryPlace: tender.deliveryPlace,
    requirements: requirementsOf(tender),
    deadline: toTimestamp(tender.deadline),
  };
}

/** The terms as suppliers read them. */
export function offeredTermsOf(tender: StoredTerms): ReturnType<typeof termsOf> {
  return asOffered(termsOf(tender));
}

export function storedTerms(
  terms: Terms,
  tender: Pick<TenderRow, 'id' | 'reference'>,
): StoredTerms & Pick<TenderRow, 'searchText'> {
  return {
    ...terms,
    budget: terms.budget === null ? null : toHundredths(terms.budget),
    quantity: terms.quantity === null ? null : toThousandths(terms.quantity),
    privateBudget: terms.privateBudget ? 1 : 0,
    requirements: storedRequirements(tender.id, terms.requirements),
    partialBids: terms.partialBids ? 1 : 0,
    deadline: terms.deadline === null ? null : Date.parse(terms.deadline),
    searchText: tenderSearchText(terms, tender),
  };
}

export function requireEditable(tender: TenderRow): void {
  const { status, lockedAt, followUpKind } = tender;
  if (followUpKind === 'final_round')
    throw conflict(
      'terms_locked',
      'A final round keeps the terms of the first. Only its deadline and message can be set.',
    );
  const refusal = editRefusal({ status, termsLocked: lockedAt !== null });
  if (refusal) throw conflict('terms_locked', status === 'published' ? refusal : `${refusal} ${wayOn(tender)}`);
}

/** Follows any change to the terms or files. Once published, a bid written for the old version is refused. */
export async function termsChanged(change: TenderChange): Promise<void> {
  const { tender, now, sending } = change;
  if (tender.status === 'draft') return change.update({ updatedAt: now });
  await change.update({ updatedAt: now, termsVersion: tender.termsVersion + 1, lastSaveId: sending?.saveId ?? null });
  // A save of the terms and two files is three writes, and one piece of news.
  if (sending?.saveId === tender.lastSaveId) return;
  await change.record('edited');
  await tellAudience(change, 'edited');
}
