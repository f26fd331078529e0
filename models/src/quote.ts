// An offer that reached the buyer outside the app, which she enters for her own comparison.
import * as z from 'zod';

import { attachmentSchema } from './attachment';
import { bidInput, bidSchema } from './bid';
import { isChoiceOpen, type Decision } from './decision';
import { linePriceSchema } from './item';
import { boundedText, textLimits } from './text';
import { identifier, timestamp } from './wire';

export const MAX_QUOTES = 50;

export const ENTERED_BY_YOU = 'Entered by you';
export const WENT_OUTSIDE = 'The order went, in whole or part, to an offer received outside the app.';

export const quoteName = boundedText('Supplier', { min: 1, max: textLimits.name });

export const quoteInput = bidInput.extend({
  contactId: identifier.optional().describe('Whose it is, in place of `supplierName`.'),
  supplierName: quoteName.optional(),
});
export type QuoteInput = z.infer<typeof quoteInput>;

export const quoteEdits = quoteInput.omit({ contactId: true }).partial();
export type QuoteEdits = z.infer<typeof quoteEdits>;

export const quoteSchema = bidSchema
  .pick({
    id: true,
    tenderId: true,
    pricedItems: true,
    itemCount: true,
    deliveryDays: true,
    validityDays: true,
    note: true,
    answers: true,
    updatedAt: true,
  })
  .extend({
    contactId: z.string().nullable(),
    supplierName: z.string(),
    price: z.number().nullable().describe('Null if the terms have changed so that it cannot carry over.'),
    prices: z.array(linePriceSchema).optional().describe('On a tender with items.'),
    attachments: z.array(attachmentSchema),
    version: z.number().describe('What to name as Replaces-Version.'),
    termsVersion: z.number().describe('The version of the terms that it is fitted to.'),
    enteredAt: timestamp,
    needsConfirming: z.boolean().describe('The terms have changed. It is in no comparison until it is saved again.'),
    isFixed: z.boolean().describe('It can no longer be changed or removed.'),
    alsoBidId: z.string().optional().describe('After the opening: a bid that its contact sent too.'),
  });
export type Quote = z.infer<typeof quoteSchema>;

export function takesQuotes(tender: Pick<Decision, 'status' | 'freedItemIds'>): boolean {
  return tender.status === 'published' || isChoiceOpen(tender);
}

/** All that there is to compare. */
export const offerCount = ({ bidCount, quoteCount }: Record<'bidCount' | 'quoteCount', number>): number =>
  bidCount + quoteCount;

/** A quote is fixed by an award that was made beside it, for as long as any stands, and for good by one of its own. */
export function isQuoteFixed(decision: Decision, quote: { id: string; awardsBefore: number }): boolean {
  const { standing, struck, awardsOf } = decision;
  const wasWeighed = standing.length > 0 && standing.length + struck.length > quote.awardsBefore;
  return !takesQuotes(decision) || wasWeighed || awardsOf(quote.id).length > 0;
}
