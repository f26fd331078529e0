import * as z from 'zod';

import { decimalNumber } from './numbers';
import { boundedText, textLimits } from './text';
import { identifier, longList } from './wire';

export const MAX_ITEMS = 1000;
export const MAX_ITEM_DESCRIPTION = 3000;
export const MAX_LINE_NOTE = 200;
/** Of a request that carries a whole list, or a price for each of its lines. */
export const MAX_LIST_BYTES = 4_194_304;
/** An item's quantity and its unit price both have this many decimals. */
export const LINE_DECIMALS = 4;
/** Bounded so that its ten-thousandths are exact in a double. */
const MAX_LINE_NUMBER = 99_999_999_999.9999;

/** What a tender with items gives as its own quantity and unit. */
export const wholeLot = { quantity: 1, unit: 'lot' } as const;

export const itemInput = z.object({
  description: boundedText('Description', { min: 1, max: MAX_ITEM_DESCRIPTION }),
  quantity: decimalNumber('Quantity', LINE_DECIMALS, MAX_LINE_NUMBER).positive('Quantity must be above 0.'),
  unit: boundedText('Unit', { max: textLimits.name }).optional(),
  code: boundedText('Code', { max: textLimits.name }).optional(),
  section: boundedText('Section', { max: textLimits.place }).optional(),
});
export type ItemInput = z.infer<typeof itemInput>;

export const TOO_MANY_ITEMS = `A list can have at most ${MAX_ITEMS} items.`;

export const itemListInput = z.object({
  items: longList(itemInput, MAX_ITEMS, { type: 'Send the list as items.', length: TOO_MANY_ITEMS }),
});

export const itemSchema = z.object({
  id: z.string(),
  description: z.string(),
  quantity: z.number(),
  unit: z.string(),
  code: z.string(),
  section: z.string(),
});
export type Item = z.infer<typeof itemSchema>;

export const itemListSchema = z.object({
  items: z.array(itemSchema),
  termsVersion: z.number().describe('The version of the terms that this list belongs to.'),
});
export type ItemList = z.infer<typeof itemListSchema>;

export const savedItemListSchema = itemListSchema.extend({ version: z.number().describe("The tender's.") });
export type SavedItemList = z.infer<typeof savedItemListSchema>;

/** Two items with the same key are the same goods, so a unit price for one holds for the other. No text has a NUL. */
export const goodsKeyOf = ({ code = '', description, unit = '' }: Omit<ItemInput, 'quantity'>): string =>
  [code, description, unit].join('\0');

export const unitPriceSchema = decimalNumber('Unit price', LINE_DECIMALS, MAX_LINE_NUMBER).nonnegative(
  'Unit price must be 0 or more.',
);

export const linePriceInput = z.object({
  itemId: identifier,
  unitPrice: unitPriceSchema,
  note: boundedText('Note', { max: MAX_LINE_NOTE }).optional(),
});
export type LinePrice = z.infer<typeof linePriceInput>;

export const linePricesInput = longList(linePriceInput, MAX_ITEMS, {
  type: 'Send prices as a list.',
  length: TOO_MANY_ITEMS,
});
export const linePriceSchema = z.object({ itemId: z.string(), unitPrice: z.number(), note: z.string().optional() });

export const lineChoicesInput = z
  .array(z.object({ itemId: identifier, bidId: identifier }), { error: 'Send items as a list.' })
  .min(1, 'Choose a bid for at least one item.')
  .max(MAX_ITEMS, TOO_MANY_ITEMS);
/** Which bid an item is bought from. */
export type LineChoice = z.infer<typeof lineChoicesInput>[number];

export interface ItemSection<Line> {
  /** Empty for items under no heading. */
  heading: string;
  items: Line[];
}

/** The list in its own order, cut wherever the heading changes. */
export function sectionsOf<Line extends { section?: string }>(items: readonly Line[]): ItemSection<Line>[] {
  const sections: ItemSection<Line>[] = [];
  for (const item of items) {
    const [heading, last] = [item.section ?? '', sections.at(-1)];
    if (last?.heading === heading) last.items.push(item);
    else sections.push({ heading, items: [item] });
  }
  return sections;
}
