import { dequal } from 'dequal/lite';
import * as z from 'zod';

import { attachmentSchema } from './attachment';
import { moneyAmount, wholeNumber } from './numbers';
import { tenderStatuses } from './tenderRules';
import { boundedText, textLimits } from './text';
import { pageRequest, timestamp } from './wire';

export const DEFAULT_VALIDITY_DAYS = 30;

export const bidStatusSchema = z.enum(['submitted', 'withdrawn', 'awarded', 'lost']);
export type BidStatus = z.infer<typeof bidStatusSchema>;

export const offerSchema = z.object({
  price: moneyAmount('Price'),
  deliveryDays: wholeNumber('Delivery days', 1, 365),
  validityDays: wholeNumber('Validity days', 1, 365),
  note: boundedText('Note', { max: textLimits.prose }),
});
export type Offer = z.infer<typeof offerSchema>;

export function isSameOffer(a: Offer, b: Offer): boolean {
  return offerSchema.keyof().options.every((field) => dequal(a[field], b[field]));
}

export const bidInput = offerSchema.partial({ note: true }).extend({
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
    .describe(
      "Present if the supplier's password was reset by the operator's link between publication and this receipt.",
    ),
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
  supplierId: z.string(),
  price: z.number(),
  deliveryDays: z.number(),
  validityDays: z.number(),
  note: z.string(),
  status: bidStatusSchema,
  termsVersion: z.number().describe('The version of the terms that it answers.'),
  submittedAt: timestamp,
  updatedAt: timestamp,
  receipt: receiptStamp,
});
export type Bid = z.infer<typeof bidSchema>;

/** A bid with what its reader needs to know about its tender. */
export const tenderBidSchema = bidSchema.extend({
  tender: z.object({
    title: z.string(),
    status: z.enum(tenderStatuses),
    currency: z.string(),
    deadline: timestamp,
  }),
  withdrawnAt: timestamp.optional(),
  message: z.string().optional().describe('On a losing bid, if the buyer wrote one.'),
  rank: z.number().optional().describe('On a losing bid, if the buyer shared it: 1 is the lowest price.'),
});
export type TenderBid = z.infer<typeof tenderBidSchema>;

export const bidDetailSchema = tenderBidSchema.extend({
  attachments: z.array(attachmentSchema),
  version: z.number().optional().describe('For its supplier: what to name as Replaces-Version.'),
});
export type BidDetail = z.infer<typeof bidDetailSchema>;
