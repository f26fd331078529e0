import { blankTerms, deadlineRefusal, draftTerms, publishedTerms, writeTypedNumber, type Terms } from '@tender/models';
import * as z from 'zod';

import { serverNow } from '@/services/core/serverClock';
import { deviceCurrency } from '@/services/device/locale';
import { decimalMark } from '@/utils/numberText';
import { typedNumber } from '@/utils/typedNumbers';

/** What the pressed button is for, which decides how strictly the terms are checked. */
export type Intent = 'draft' | 'publish' | 'edit';

export type TenderFormValues = Omit<Terms, 'budget' | 'quantity'> & {
  budget: string;
  quantity: string;
  intent: Intent;
};

const timelyDeadline = publishedTerms.shape.deadline.superRefine((deadline, context) => {
  const refusal = deadlineRefusal(Date.parse(deadline), serverNow());
  if (refusal) context.addIssue(refusal);
});

const budget = typedNumber(2, draftTerms.shape.budget);
const complete = publishedTerms.extend({ budget, quantity: typedNumber(3, publishedTerms.shape.quantity) });

// A form holds nulls that the stricter schemas are there to refuse, so their input type is widened to the form's.
export const tenderFormSchema = z.discriminatedUnion('intent', [
  draftTerms.extend({ intent: z.literal('draft'), budget, quantity: typedNumber(3, draftTerms.shape.quantity) }),
  complete.extend({ intent: z.literal('publish'), deadline: timelyDeadline }),
  complete.extend({ intent: z.literal('edit') }),
]) as z.ZodType<Terms & { intent: Intent }, TenderFormValues>;

export function tenderFormValues(
  terms: Terms = { ...blankTerms, visibility: 'open', currency: deviceCurrency() },
): TenderFormValues {
  const { title, description, category, visibility, currency, unit, deliveryPlace, deadline } = terms;
  const numbers = {
    budget: writeTypedNumber(terms.budget, decimalMark, 2),
    quantity: writeTypedNumber(terms.quantity, decimalMark),
  };
  return {
    title,
    description,
    category,
    visibility,
    currency,
    unit,
    deliveryPlace,
    deadline,
    ...numbers,
    intent: 'draft',
  };
}
