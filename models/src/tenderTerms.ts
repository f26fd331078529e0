import * as z from 'zod';

import { categorySchema } from './category';
import { decimalNumber, MAX_QUANTITY, moneyAmount } from './numbers';
import { requirementsInput } from './requirement';
import { deadlineRefusal } from './tenderRules';
import { boundedText, textLimits } from './text';
import { fieldMessages, storableTimestamp, type FieldMessages } from './wire';

const MAX_TITLE = 120;
export const MAX_DESCRIPTION = 5000;

export const visibilitySchema = z.enum(['open', 'closed'], { error: 'Choose open or closed.' });
export type Visibility = z.infer<typeof visibilitySchema>;

export const NO_CURRENCY = 'Choose a currency by its ISO 4217 code, such as EUR.';
const currencyCode = z
  .string({ error: NO_CURRENCY })
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, NO_CURRENCY);
const yesOrNo = z.boolean({ error: 'Say true or false.' });
const quantity = decimalNumber('Quantity', 3, MAX_QUANTITY);

/** What a draft may hold: anything can be missing, but nothing can be malformed. */
export const draftTerms = z.object({
  title: boundedText('Title', { max: MAX_TITLE }),
  description: boundedText('Description', { max: MAX_DESCRIPTION }),
  category: categorySchema.nullable(),
  visibility: visibilitySchema,
  currency: currencyCode.nullable(),
  budget: moneyAmount('Budget').nullable(),
  privateBudget: yesOrNo.describe('Keeps the budget from suppliers.'),
  quantity: quantity.nonnegative('Quantity must be above 0.').nullable(),
  unit: boundedText('Unit', { max: textLimits.name }),
  partialBids: yesOrNo.describe('Suppliers may leave items out, and the award may be split.'),
  deliveryPlace: boundedText('Delivery place', { max: textLimits.place }),
  requirements: requirementsInput,
  deadline: storableTimestamp.nullable(),
});
export type Terms = z.infer<typeof draftTerms>;

export const blankTerms: Terms = {
  title: '',
  description: '',
  category: null,
  visibility: 'closed',
  currency: null,
  budget: null,
  privateBudget: false,
  quantity: null,
  unit: '',
  partialBids: false,
  deliveryPlace: '',
  requirements: [],
  deadline: null,
};

/** What suppliers must be able to read in a published tender. */
export const publishedTerms = draftTerms.extend({
  title: boundedText('Title', { min: 5, max: MAX_TITLE }),
  description: boundedText('Description', { min: 20, max: MAX_DESCRIPTION }),
  category: categorySchema,
  currency: currencyCode,
  quantity: quantity.positive('Quantity must be above 0.'),
  unit: boundedText('Unit', { min: 1, max: textLimits.name }),
  deliveryPlace: boundedText('Delivery place', { min: 1, max: textLimits.place }),
  deadline: z.string({ error: 'Choose a deadline.' }),
});

const requiredTerms = ['category', 'currency', 'quantity', 'deadline'] as const;

/** The terms that a draft may leave null, and a published tender cannot. */
export type RequiredTerms = Record<(typeof requiredTerms)[number], unknown>;
export type Published<Tender extends RequiredTerms> = Tender & {
  [Term in keyof RequiredTerms]: NonNullable<Tender[Term]>;
};

/** True of every tender that has been published, whatever became of it. */
export function hasPublishedTerms<Tender extends RequiredTerms>(tender: Tender): tender is Published<Tender> {
  return requiredTerms.every((term) => tender[term] !== null);
}

/** Everything that stands between these terms and Publish, by field. */
export function publishingProblems(terms: Terms, now: number): FieldMessages {
  const problems = fieldMessages(publishedTerms.safeParse(terms).error?.issues);
  const deadline = terms.deadline && deadlineRefusal(Date.parse(terms.deadline), now);
  return deadline ? { ...problems, deadline } : problems;
}

export const currencySchema = z.object({ code: z.string(), name: z.string() });
export type Currency = z.infer<typeof currencySchema>;

/** The terms as suppliers read them: without a private budget. */
export function asOffered<Own extends Pick<Terms, 'budget' | 'privateBudget'>>(terms: Own): Own {
  return terms.privateBudget ? { ...terms, budget: null } : terms;
}
