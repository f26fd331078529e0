import * as z from 'zod';

import { attachmentSchema } from './attachment';
import { bidDetailSchema, bidStatusSchema } from './bid';
import { categorySchema } from './category';
import {
  finalistSchema,
  followUpKindSchema,
  followUpMessage,
  partSchema,
  previousBidSchema,
  tenderLinks,
} from './followUp';
import { invitationSchema, invitationStatusSchema } from './invitation';
import { itemSchema, lineChoicesInput } from './item';
import { noticeSchema } from './notice';
import { requirementSchema } from './requirement';
import { awardChoice, orderChoice, reviewSchema } from './review';
import { tenderStatuses } from './tenderRules';
import { draftTerms, visibilitySchema, type Published } from './tenderTerms';
import { boundedText, textLimits } from './text';
import { identifier, pageOf, pageRequest, searchWords, timestamp, type Page } from './wire';

const statusSchema = z.enum(tenderStatuses);

/** What a tender is waiting for its buyer to do. */
export const needSchema = z.enum(['award', 'complete', 'review']);
export type Need = z.infer<typeof needSchema>;

export const tenderFilter = pageRequest.extend({
  q: searchWords.optional(),
  status: statusSchema.optional(),
  category: categorySchema.optional(),
  deadlineBefore: timestamp.optional(),
  need: needSchema.optional().describe('For a buyer: only tenders waiting for this step.'),
  invited: z.stringbool().optional().describe('For a supplier: its invitations, ended ones too, newest first.'),
});
export type TenderFilter = z.output<typeof tenderFilter>;

export const tenderEdits = draftTerms
  .partial()
  .extend({ message: followUpMessage.optional().describe("A follow-up's.") });
export type TenderEdits = z.infer<typeof tenderEdits>;

export const cancellationInput = z.object({
  reason: boundedText('Reason', { max: textLimits.prose }).optional().describe('Its suppliers read this.'),
});
export type CancellationInput = z.infer<typeof cancellationInput>;

export const SAY_IF_BACKED_OUT = 'Say whether the supplier backed out.';

export const fallThroughInput = orderChoice.extend({
  reason: boundedText('Reason', { min: 1, max: textLimits.prose }).describe("For the buyer's own record."),
  backedOut: z.boolean({ error: SAY_IF_BACKED_OUT }).describe("Counts on the supplier's profile."),
});
export type FallThroughInput = z.infer<typeof fallThroughInput>;

/** A quote has no profile to count that on, so it needs no `backedOut`. */
export const fallThroughRequest = fallThroughInput.partial({ backedOut: true });
export type FallThroughRequest = z.infer<typeof fallThroughRequest>;

export const extensionInput = z.object({ deadline: timestamp });
export const completionInput = awardChoice.extend({ ...orderChoice.shape, onTime: z.boolean().optional() });
export type CompletionInput = z.infer<typeof completionInput>;

export const awardInput = z.object({
  bidId: identifier.optional(),
  items: lineChoicesInput
    .optional()
    .describe('On a tender with items, in place of `bidId`. An item may stay unbought.'),
  reason: boundedText('Reason', { max: textLimits.prose }).optional(),
  acceptExpired: z.boolean().optional(),
  shareRank: z.boolean().optional(),
  messageToOthers: boundedText('Message', { max: textLimits.prose }).optional(),
});
export type AwardInput = z.infer<typeof awardInput>;

/** The part of a tender that everyone entitled to it reads. */
const sharedTender = z.object({
  id: z.string(),
  buyerId: z.string(),
  reference: z.string(),
  purchaseReference: z
    .string()
    .describe('That of its purchase, which a part that release 0.3.0 stored does not share.'),
  title: z.string(),
  description: z.string(),
  category: categorySchema.nullable(),
  visibility: visibilitySchema,
  currency: z.string().nullable(),
  budget: z.number().nullable().describe('For a supplier, null if it is private.'),
  privateBudget: z.boolean(),
  quantity: z.number().nullable(),
  unit: z.string(),
  itemCount: z.number().describe('0 for a tender with one price.'),
  partialBids: z.boolean(),
  deliveryPlace: z.string(),
  requirements: z.array(requirementSchema),
  deadline: timestamp.nullable(),
  status: statusSchema,
  replaced: z.boolean().describe('It was cancelled by the publishing of its correction.'),
  termsVersion: z.number(),
  createdAt: timestamp,
  updatedAt: timestamp,
});
export type SharedTender = z.infer<typeof sharedTender>;

/** A supplier only ever sees a tender that has been published. */
const publishedTender = sharedTender.extend({
  category: categorySchema,
  currency: z.string(),
  quantity: z.number(),
  deadline: timestamp,
});
export type PublishedTender = z.infer<typeof publishedTender>;

const buyerName = z.object({ orgName: z.string(), city: z.string() });
const betweenParties = {
  contactEmail: z.string().optional().describe("For the two parties to an award: the other's address."),
  expectedDelivery: timestamp.optional().describe('For the two parties to an award.'),
  deliveredAt: timestamp.optional().describe('For the two parties to an award, once the buyer has confirmed it.'),
  review: reviewSchema.optional().describe('For the two parties to a review.'),
};
const details = {
  buyer: buyerName.extend({ deleted: z.boolean() }).describe('Once the bids are opened, named as it was then.'),
  attachments: z.array(attachmentSchema),
  ...betweenParties,
  ...tenderLinks,
  followedByKind: followUpKindSchema.nullable(),
  parts: z.array(partSchema).describe('The parts of its purchase that the reader can see, oldest first.'),
  leadId: z.string().describe('The part in which the purchase goes on for this reader.'),
  message: z.string().nullable().describe("On a follow-up: the buyer's word to its suppliers."),
  cancelReason: z.string().nullable(),
};

const decidedElsewhere = z.boolean().describe('A final round that never opened, of a tender that has been awarded.');

const ownTenderSchema = sharedTender.extend({
  ...tenderLinks,
  viewer: z.literal('buyer'),
  inFinalRound: z.boolean().describe('Its final round has been published, and has not been called off.'),
  decidedElsewhere,
  bidCount: z.number(),
  quoteCount: z.number(),
  awardedBidId: z.string().nullable(),
  termsLocked: z.boolean(),
  openedAt: timestamp.nullable(),
  need: needSchema.nullable(),
});

const winnerSchema = z.object({
  supplierName: z.string().describe('Of the largest award, as at the opening.'),
  enteredByBuyer: z.boolean().optional().describe('That award went to a quote.'),
  moreCount: z.number().describe('How many other suppliers hold an award.'),
  total: z.number().describe('Of all the awards that stand.'),
});

const listedTenderSchema = ownTenderSchema.extend({
  winner: winnerSchema.optional().describe('On an awarded or completed tender.'),
});
export type OwnTender = z.infer<typeof listedTenderSchema>;

/** What both parties know of an award. It never changes. */
const whatWasAwarded = z.object({
  id: z.string(),
  number: z.string().describe("In one sequence for all of the buyer's awards."),
  bidId: z.string(),
  itemIds: z.array(z.string()),
  price: z.number(),
  awardedAt: timestamp,
});
export type WhatWasAwarded = z.infer<typeof whatWasAwarded>;

const awardedSupplier = {
  supplierId: z.string().nullable().describe('Null for a quote.'),
  enteredByBuyer: z.boolean().optional(),
  supplierName: z.string().describe('As at the opening, as is the city.'),
  supplierCity: z.string(),
};

const awardSchema = whatWasAwarded.extend({
  ...betweenParties,
  ...awardedSupplier,
  supplierDeleted: z.boolean(),
  acceptedExpired: z.boolean().describe("The bid's validity had run out when it was awarded."),
  reason: z.string().nullable(),
  messageToOthers: z.string().nullable(),
  onTime: z.boolean().nullable(),
});
export type Award = z.infer<typeof awardSchema>;

const struckAwardSchema = whatWasAwarded.extend({
  ...awardedSupplier,
  struckAt: timestamp,
  reason: z.string(),
  backedOut: z.boolean(),
});
export type StruckAward = z.infer<typeof struckAwardSchema>;

const wonAwardSchema = whatWasAwarded.extend({
  expectedDelivery: timestamp,
  deliveredAt: betweenParties.deliveredAt,
  fellThrough: z.boolean(),
});
export type WonAward = z.infer<typeof wonAwardSchema>;

export const ownTenderDetailSchema = ownTenderSchema.extend({
  ...details,
  version: z.number().describe('What to name as Replaces-Version.'),
  duplicatedFrom: z.string().nullable(),
  award: awardSchema.nullable().describe('The largest.'),
  awards: z.array(awardSchema).describe('The largest first.'),
  struckAwards: z.array(struckAwardSchema).describe('Those that fell through.'),
  freedItemIds: z
    .array(z.string())
    .describe('While it is awarded: the items of struck awards that can go to another bid.'),
  finalists: z.array(finalistSchema).describe('On either round: who is asked for a final offer, with their first.'),
});
export type OwnTenderDetail = z.infer<typeof ownTenderDetailSchema>;
export type PublishedTenderDetail = Published<OwnTenderDetail>;

const browsedTenderSchema = publishedTender.extend({
  viewer: z.literal('supplier'),
  buyer: buyerName,
  isFinalRound: z.boolean(),
  decidedElsewhere,
  myBidStatus: bidStatusSchema.nullable(),
  myInvitationStatus: invitationStatusSchema.nullable(),
});
export type BrowsedTender = z.infer<typeof browsedTenderSchema>;

const offeredTenderSchema = publishedTender.extend({
  ...details,
  viewer: z.literal('supplier'),
  myBid: bidDetailSchema.nullable().describe('The live bid; null after a withdrawal.'),
  bidVersion: z.number().describe('What a bid, edit or withdrawal names as Replaces-Version; 0 before any bid.'),
  myAwards: z.array(wonAwardSchema).describe('Those of either round, earliest first.'),
  previousBid: previousBidSchema.nullable(),
  myInvitation: invitationSchema.nullable(),
});
export type OfferedTender = z.infer<typeof offeredTenderSchema>;

export const invitePreviewSchema = publishedTender.extend({
  buyerName: z.string(),
  buyer: buyerName,
  message: details.message,
  items: z.array(itemSchema),
  attachments: details.attachments,
  notices: z.array(noticeSchema),
  contact: z.object({ name: z.string(), email: z.string() }).nullable().describe('Whom the link was made for.'),
  provesAddress: z.boolean().describe('It was mailed and never shown to the buyer, so joining needs no password.'),
  declined: z.boolean(),
});
export type InvitePreview = z.infer<typeof invitePreviewSchema>;

export const tenderDetailSchema = z.discriminatedUnion('viewer', [ownTenderDetailSchema, offeredTenderSchema]);
export type TenderDetail = z.infer<typeof tenderDetailSchema>;

export const tenderPageSchema = pageOf(
  z.discriminatedUnion('viewer', [listedTenderSchema, browsedTenderSchema]),
).extend({
  needs: z
    .record(needSchema, z.number())
    .optional()
    .describe("On a buyer's first page: how many tenders wait for each step."),
});
export type OwnTenderPage = Page<OwnTender> & Pick<z.infer<typeof tenderPageSchema>, 'needs'>;
