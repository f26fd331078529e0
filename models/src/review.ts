import * as z from 'zod';

import { wholeNumber } from './numbers';
import { boundedText } from './text';
import { identifier, pageRequest, timestamp } from './wire';

export const MAX_COMMENT = 1000;

const stars = wholeNumber('Stars', 1, 5);

export const awardChoice = z.object({
  bidId: identifier.optional().describe('Whose award is meant; needed only if several suppliers hold one.'),
});

export const orderChoice = z.object({
  awardId: identifier.optional().describe('Which award is meant; needed only if the bid holds several.'),
});

export const reviewInput = awardChoice.extend({
  stars,
  comment: boundedText('Comment', { max: MAX_COMMENT }).optional(),
});
export type ReviewInput = z.infer<typeof reviewInput>;

export const replyInput = z.object({ text: boundedText('Reply', { min: 1, max: MAX_COMMENT }) });
export type ReplyInput = z.infer<typeof replyInput>;

export const reviewFilter = pageRequest.extend({ stars: z.coerce.number().pipe(stars).optional() });
export type ReviewFilter = z.output<typeof reviewFilter>;

export const reviewSchema = z.object({
  id: z.string(),
  supplierId: z.string(),
  stars: z.number(),
  comment: z.string(),
  reply: z.string().nullable(),
  createdAt: timestamp.describe('For anyone but its two parties, the first of its month.'),
  tenderId: z.string().optional().describe('For its two parties only.'),
  buyerId: z.string().optional().describe('For its two parties only.'),
  tender: z.object({ title: z.string(), buyerName: z.string() }).optional().describe('For its two parties only.'),
});
export type Review = z.infer<typeof reviewSchema>;
