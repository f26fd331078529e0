import * as z from 'zod';

import { attachmentSchema } from './attachment';
import { MAX_INVITATIONS_PER_TENDER } from './invitation';
import { goodsKeyOf, linePriceSchema, type Item, type ItemInput } from './item';
import { requirementAnswerSchema } from './requirement';
import { tenderStatuses } from './tenderRules';
import { boundedText, textLimits } from './text';
import { identifier, timestamp } from './wire';

export const followUpKindSchema = z.enum(['correction', 'final_round']);
export type FollowUpKind = z.infer<typeof followUpKindSchema>;

export const followUpMessage = boundedText('Message', { max: textLimits.prose });
const NO_FINALIST = 'Choose at least one bid.';

export const shortlistInput = z
  .array(identifier, { error: NO_FINALIST })
  .min(1, NO_FINALIST)
  .max(MAX_INVITATIONS_PER_TENDER, `A tender can have at most ${MAX_INVITATIONS_PER_TENDER} invitations.`);

export const followUpInput = z.discriminatedUnion(
  'kind',
  [
    z.object({ kind: z.literal('correction'), message: followUpMessage.optional() }),
    z.object({
      kind: z.literal('final_round'),
      bidIds: shortlistInput,
      message: followUpMessage.optional(),
      deadline: timestamp.optional(),
    }),
  ],
  { error: 'The kind is correction or final_round.' },
);
export type FollowUpInput = z.infer<typeof followUpInput>;

/** A tender's links to the one before it and the one after it. Each shows only to a reader who can see that tender. */
export const tenderLinks = {
  follows: z.string().nullable().describe('The id of the tender that this one corrects, or is the final round of.'),
  followUpKind: followUpKindSchema.nullable().describe('What this tender is to the one that it follows.'),
  followedBy: z.string().nullable().describe("The id of this tender's follow-up."),
};

export const partSchema = z.object({
  id: z.string(),
  kind: followUpKindSchema.nullable().describe('Null for the first part that its reader can see.'),
  status: z.enum(tenderStatuses),
  deadline: timestamp.nullable(),
  message: z.string().nullable(),
});
export type Part = z.infer<typeof partSchema>;

export const finalistSchema = z.object({
  bidId: z.string().describe('Of its first offer, which the other fields describe.'),
  supplierId: z.string(),
  orgName: z.string(),
  city: z.string(),
  price: z.number(),
  pricedItems: z.number().optional(),
  itemCount: z.number().optional(),
});
export type Finalist = z.infer<typeof finalistSchema>;

export const previousBidSchema = z
  .object({
    id: z.string(),
    tenderId: z.string(),
    price: z.number().nullable().describe('Null if it cannot carry over. For a list, the total of `prices`.'),
    prices: z.array(linePriceSchema).optional().describe("Those that carry over, under this tender's item ids."),
    deliveryDays: z.number(),
    validityDays: z.number(),
    note: z.string(),
    answers: z.array(requirementAnswerSchema).describe("Those that carry over, under this tender's requirement ids."),
    attachments: z.array(attachmentSchema),
  })
  .describe("On a follow-up: the supplier's own earlier bid, to start its form from. Nothing has been sent for it.");
export type PreviousBid = z.infer<typeof previousBidSchema>;

/** Pairs each entry of a later list with the entry of an earlier one that has the same key, repeats in their order. */
export function pairedWithEarlier<Later, Earlier>(
  later: readonly Later[],
  earlier: readonly Earlier[],
  keyOf: (entry: Later | Earlier) => string,
): [Later, Earlier | undefined][] {
  const unpaired = new Map<string, Earlier[]>();
  for (const entry of earlier) {
    const key = keyOf(entry);
    if (!unpaired.get(key)?.push(entry)) unpaired.set(key, [entry]);
  }
  return later.map((entry) => [entry, unpaired.get(keyOf(entry))?.shift()]);
}

/** Each item with the earlier one that is the same goods, if there is one. */
export function pairedItems<Later extends ItemInput>(
  later: readonly Later[],
  earlier: readonly Item[],
): [Later, Item | undefined][] {
  return pairedWithEarlier(later, earlier, goodsKeyOf);
}
