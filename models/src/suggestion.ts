import * as z from 'zod';

import type { Category } from './category';
import { foldText } from './folding';
import { byRating, ratingTenths } from './rating';
import { supplierSchema, type Supplier } from './supplier';

export const MAX_SUGGESTIONS = 8;
/** A supplier whose latest review from a buyer gives fewer stars is never suggested to that buyer. */
export const FEWEST_STARS_TO_SUGGEST = 3;

const reasonSchema = z.enum(['same_category', 'worked_with', 'well_rated', 'same_city']);
export type SuggestionReason = z.infer<typeof reasonSchema>;

/** Each weight outweighs all the lighter ones together. */
export const suggestionReasons: Record<SuggestionReason, { weight: number; label: string }> = {
  same_category: { weight: 8, label: 'Same category' },
  worked_with: { weight: 4, label: 'Worked with you before' },
  well_rated: { weight: 2, label: 'Well rated' },
  same_city: { weight: 1, label: 'Same city' },
};

export const suggestionSchema = supplierSchema.extend({ reasons: z.array(reasonSchema) });
export type Suggestion = z.infer<typeof suggestionSchema>;

interface Occasion {
  category: Category;
  buyerCity: string;
  /** Suppliers that have won one of this buyer's tenders. */
  pastWinners: ReadonlySet<string>;
}

function reasonsFor(supplier: Supplier, occasion: Occasion): SuggestionReason[] {
  const holds: Record<SuggestionReason, boolean> = {
    same_category: supplier.categories.includes(occasion.category),
    worked_with: occasion.pastWinners.has(supplier.id),
    well_rated: ratingTenths(supplier) >= 40,
    same_city: foldText(supplier.city) === foldText(occasion.buyerCity),
  };
  // A good rating or a short drive does not make a caterer suitable for steel.
  return holds.same_category || holds.worked_with ? reasonSchema.options.filter((reason) => holds[reason]) : [];
}

const scoreOf = ({ reasons }: Suggestion): number =>
  reasons.reduce((sum, reason) => sum + suggestionReasons[reason].weight, 0);

/** The most suitable suppliers for a tender, each with its reasons. */
export function rankSuggestions(candidates: Supplier[], occasion: Occasion): Suggestion[] {
  return candidates
    .map((supplier) => ({ ...supplier, reasons: reasonsFor(supplier, occasion) }))
    .filter(({ reasons }) => reasons.length > 0)
    .sort(
      (a, b) =>
        scoreOf(b) - scoreOf(a) ||
        byRating(a, b) ||
        b.ratingCount - a.ratingCount ||
        a.orgName.localeCompare(b.orgName),
    )
    .slice(0, MAX_SUGGESTIONS);
}
