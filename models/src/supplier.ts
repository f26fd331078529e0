import * as z from 'zod';

import { categorySchema } from './category';
import { identifier, pageRequest, searchWords, timestamp } from './wire';

export const supplierFilter = pageRequest.extend({
  q: searchWords.optional(),
  category: categorySchema.optional(),
  minRating: z.coerce.number().min(0).max(5).optional(),
  tenderId: identifier.optional().describe('One of your tenders: marks the suppliers already invited to it.'),
  invitedTo: identifier.optional().describe('One of your tenders: only the suppliers invited to it.'),
});
export type SupplierFilter = z.output<typeof supplierFilter>;

export const supplierSchema = z.object({
  id: z.string(),
  orgName: z.string(),
  city: z.string(),
  categories: z.array(categorySchema),
  description: z.string(),
  ratingAvg: z.number(),
  ratingCount: z.number(),
  createdAt: timestamp,
});
export type Supplier = z.infer<typeof supplierSchema>;

export const listedSupplierSchema = supplierSchema.extend({ invited: z.boolean().optional() });
export type ListedSupplier = z.infer<typeof listedSupplierSchema>;

const dealingSchema = z.object({
  tenderId: z.string(),
  title: z.string(),
  currency: z.string(),
  price: z.number().describe('Of a winning bid, the total of what it won.'),
  pricedItems: z.number().optional().describe('How many of the `itemCount` items that price is for.'),
  itemCount: z.number().optional(),
  won: z.boolean(),
  fellThrough: z.object({ reason: z.string(), backedOut: z.boolean() }).optional(),
  openedAt: timestamp,
});

export const supplierProfileSchema = supplierSchema.extend({
  starCounts: z.array(z.number()).describe('How many reviews gave 1, 2, 3, 4 and 5 stars.'),
  reviewerCount: z.number().describe('How many different buyers the reviews come from.'),
  completedCount: z.number(),
  backedOutCount: z
    .number()
    .optional()
    .describe('For buyers and for the supplier itself: how often it backed out of an award.'),
  onTimeShare: z.number().nullable().describe('From 0 to 1, of the deliveries whose buyer answered.'),
  dealings: z
    .object({ bidCount: z.number(), wonCount: z.number(), backedOutCount: z.number(), latest: z.array(dealingSchema) })
    .optional()
    .describe("For a buyer: this supplier's bids on the buyer's own opened tenders."),
});
export type SupplierProfile = z.infer<typeof supplierProfileSchema>;
export type Dealings = NonNullable<SupplierProfile['dealings']>;
