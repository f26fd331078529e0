import {
  blankTerms,
  deadlineRefusal,
  draftTerms,
  followUpMessage,
  publishedTerms,
  wholeLot,
  writeTypedNumber,
  type OwnTenderDetail,
  type Terms,
} from '@tender/models';
import * as z from 'zod';

import { serverNow } from '@/services/core/serverClock';
import { deviceCurrency } from '@/services/device/locale';
import { decimalMark } from '@/utils/numberText';
import { typedNumber } from '@/utils/typedNumbers';

/** What the pressed button is for, which decides how strictly the terms are checked. */
export type Intent = 'draft' | 'publish' | 'edit';

export type TenderFormOutput = Terms & { intent: Intent; message?: string };

export type TenderFormValues = Omit<Terms, 'budget' | 'quantity'> & {
  budget: string;
  quantity: string;
  /** Only a correction has one. */
  message?: string;
  intent: Intent;
};

export const timelyDeadline = publishedTerms.shape.deadline.superRefine((deadline, context) => {
  const refusal = deadlineRefusal(Date.parse(deadline), serverNow());
  if (refusal) context.addIssue(refusal);
});

function termsIn(currency: string | null): z.ZodType<TenderFormOutput> {
  const budget = typedNumber(2, draftTerms.shape.budget, currency);
  const message = followUpMessage.optional();
  const complete = publishedTerms.extend({ budget, message, quantity: typedNumber(3, publishedTerms.shape.quantity) });
  return z.discriminatedUnion('intent', [
    draftTerms.extend({
      intent: z.literal('draft'),
      budget,
      message,
      quantity: typedNumber(3, draftTerms.shape.quantity),
    }),
    complete.extend({ intent: z.literal('publish'), deadline: timelyDeadline }),
    complete.extend({ intent: z.literal('edit') }),
  ]);
}

/**
 * A typed amount may carry the sign of the currency that is chosen in the same form. The fields that are hidden, with
 * a list or without one, count for nothing.
 */
export const tenderFormSchema = (hasItems: boolean): z.ZodType<TenderFormOutput, TenderFormValues> =>
  z.custom<TenderFormValues>().transform((values, context) => {
    const hidden = hasItems ? { ...wholeLot, quantity: String(wholeLot.quantity) } : { partialBids: false };
    const { data, error } = termsIn(values.currency).safeParse({ ...values, ...hidden });
    for (const { path, message } of error?.issues ?? []) context.addIssue({ code: 'custom', path, message });
    return data ?? z.NEVER;
  });

export function tenderFormValues(
  terms: Terms & Partial<Pick<OwnTenderDetail, 'itemCount' | 'message'>> = {
    ...blankTerms,
    visibility: 'open',
    currency: deviceCurrency(),
  },
): TenderFormValues {
  const { title, description, category, visibility, currency, partialBids, deliveryPlace, deadline } = terms;
  const { privateBudget, requirements } = terms;
  // A list reads as one lot, which nobody typed.
  const { quantity, unit } = terms.itemCount ? blankTerms : terms;
  const numbers = {
    budget: writeTypedNumber(terms.budget, decimalMark, 2),
    quantity: writeTypedNumber(quantity, decimalMark),
  };
  return {
    title,
    description,
    category,
    visibility,
    currency,
    unit,
    partialBids,
    privateBudget,
    requirements,
    deliveryPlace,
    deadline,
    ...numbers,
    message: terms.message ?? undefined,
    intent: 'draft',
  };
}
