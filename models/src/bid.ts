import { dequal } from 'dequal/lite';
import * as z from 'zod';

import { attachmentSchema } from './attachment';
import { linePriceSchema, linePricesInput, type LinePrice } from './item';
import { coverageText } from './lineTotals';
import { threadSchema } from './message';
import { moneyAmount, wholeNumber } from './numbers';
import { requirementAnswerSchema, requirementAnswersInput, type RequirementAnswer } from './requirement';
import { tenderStatuses } from './tenderRules';
import { boundedText, textLimits } from './text';
import { pageRequest, timestamp } from './wire';

export const DEFAULT_VALIDITY_DAYS = 30;

export const bidStatusSchema = z.enum(['submitted', 'withdrawn', 'awarded', 'lost']);
export type BidStatus = z.infer<typeof bidStatusSchema>;

export const bidOutcomeSchema = z
  .enum(['submitted', 'withdrawn', 'cancelled', 'awarded', 'other_offer_won', 'fell_through', 'lost'])
  .describe('What became of the bid. With `other_offer_won`, its supplier won with its offer of the other round.');
export type BidOutcome = z.infer<typeof bidOutcomeSchema>;

export const outcomeLabels: Record<BidOutcome, string> = {
  submitted: 'Submitted',
  withdrawn: 'Withdrawn',
  cancelled: 'Tender cancelled',
  awarded: 'Awarded',
  other_offer_won: 'Other offer won',
  fell_through: 'Fell through',
  lost: 'Lost',
};

export const offerSchema = z.object({
  price: moneyAmount('Price'),
  deliveryDays: wholeNumber('Delivery days', 1, 365),
  validityDays: wholeNumber('Validity days', 1, 365),
  note: boundedText('Note', { max: textLimits.prose }),
});
/** On a tender with items it has `prices`, in the list's order, and `price` is their total. On one with requirements it has `answers`. */
export type Offer = z.infer<typeof offerSchema> & { prices?: LinePrice[]; answers?: RequirementAnswer[] };

export function isSameOffer(a: Omit<Offer, 'price'> & { price: number | null }, b: Offer): boolean {
  return [...offerSchema.keyof().options, 'prices' as const, 'answers' as const].every((field) =>
    dequal(a[field], b[field]),
  );
}

export const bidInput = offerSchema.partial({ price: true, note: true }).extend({
  prices: linePricesInput.optional().describe('On a tender with items, in place of `price`; always the whole list.'),
  answers: requirementAnswersInput.optional().describe("One for each of the tender's requirements."),
  termsVersion: z
    .int()
    .optional()
    .describe('The version of the terms that this bid answers; refused if they have changed.'),
});
export type BidInput = z.infer<typeof bidInput>;

export const bidFilter = pageRequest.extend({ status: bidStatusSchema.optional() });
export type BidFilter = z.output<typeof bidFilter>;

const receiptStamp = z.object({
  receivedAt: timestamp,
  fingerprint: z.string(),
  passwordResetAt: timestamp
    .optional()
    .describe("Present if the supplier's password was reset by a link between publication and this receipt."),
});

export const receiptSchema = receiptStamp.extend({
  termsVersion: z.number(),
  saveId: z.string().nullable().describe('The Save-Id of the call that made it.'),
  statement: z.string().describe('The offer, its files and a salt, as JSON. Its SHA-256 is the fingerprint.'),
});
export type Receipt = z.infer<typeof receiptSchema>;

/** What a receipt's statement says. */
export interface ReceiptStatement extends Offer {
  tenderId: string;
  bidId: string;
  receivedAt: string;
  /** Absent from a statement that release 0.1.0 made. */
  termsVersion?: number;
  currency: string;
  files: { fileName: string; sizeBytes: number; sha256: string }[];
  passwordResetAt?: string;
  salt: string;
}

export const bidSchema = z.object({
  id: z.string(),
  tenderId: z.string(),
  supplierId: z.string().nullable().describe('Null for a quote.'),
  enteredByBuyer: z.boolean().optional().describe('It is a quote, which only its buyer ever sees.'),
  price: z.number(),
  pricedItems: z.number().optional().describe('On a tender with items: how many of its `itemCount` the bid prices.'),
  itemCount: z.number().optional(),
  deliveryDays: z.number(),
  validityDays: z.number(),
  note: z.string(),
  answers: z.array(requirementAnswerSchema).optional().describe('On a tender with requirements.'),
  thread: threadSchema.optional(),
  status: bidStatusSchema,
  outcome: bidOutcomeSchema,
  termsVersion: z.number().describe('The version of the terms that it answers.'),
  submittedAt: timestamp,
  updatedAt: timestamp,
  receipt: receiptStamp.optional().describe('A quote has none.'),
});
export type Bid = z.infer<typeof bidSchema>;

export type Coverage = Pick<Bid, 'pricedItems' | 'itemCount'>;

/** A bid that leaves items out. Its total cannot be held against the others'. */
export const isPartBid = ({ pricedItems, itemCount }: Coverage): boolean => pricedItems !== itemCount;

/** "14 of 25", to stand wherever a part bid's total does. Null for any other bid. */
export function partCoverage({ pricedItems = 0, itemCount = 0 }: Coverage): string | null {
  return pricedItems === itemCount ? null : coverageText(pricedItems, itemCount);
}

/** A bid with what its reader needs to know about its tender. */
export const tenderBidSchema = bidSchema.extend({
  tender: z.object({
    title: z.string(),
    status: z.enum(tenderStatuses),
    currency: z.string(),
    deadline: timestamp,
    isFinalRound: z.boolean().optional(),
    replaced: z.boolean().optional().describe('It was cancelled by the publishing of its correction.'),
  }),
  fellThrough: z.boolean().optional().describe("Its supplier's awards have all been struck."),
  awardedPrice: z.number().optional().describe('On a winning bid: the total of what it won.'),
  withdrawnAt: timestamp.optional(),
  message: z.string().optional().describe('On a losing bid, if the buyer wrote one.'),
  lostToOutsideOffer: z
    .boolean()
    .optional()
    .describe('On a losing bid: an offer received outside the app won something.'),
  rank: z.number().optional().describe('On a losing bid, if the buyer shared it: 1 is the lowest price.'),
});
export type TenderBid = z.infer<typeof tenderBidSchema>;

export const bidDetailSchema = tenderBidSchema.extend({
  attachments: z.array(attachmentSchema),
  prices: z.array(linePriceSchema).optional().describe('On a tender with items.'),
  awardedItemIds: z.array(z.string()).optional().describe('On a winning bid.'),
  version: z.number().optional().describe('For its supplier: what to name as Replaces-Version.'),
});
export type BidDetail = z.infer<typeof bidDetailSchema>;
