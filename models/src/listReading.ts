import * as z from 'zod';

import { MAX_FILE_BYTES } from './attachment';

export const MAX_SHEET_BYTES = MAX_FILE_BYTES;
export const MAX_SHEET_ROWS = 10_000;

/** What a column can hold. Several columns may be the description, and are joined; every other part has one. */
export const columnParts = ['description', 'quantity', 'unit', 'code', 'section'] as const;
export type ColumnPart = (typeof columnParts)[number];

const columnLetter = z.string().regex(/^[A-Z]{1,3}$/, 'Name a column by its letter, such as B.');
const decimalMark = z.enum(['.', ','], { error: 'The decimal mark is a point or a comma.' });

/** By letter. A column that is not named is not read. */
export const columnChoiceSchema = z
  .record(columnLetter, z.enum(columnParts), { error: 'Send columns as JSON, such as {"B":"description"}.' })
  .refine((choice) => {
    const single = Object.values(choice).filter((part) => part !== 'description');
    return new Set(single).size === single.length;
  }, 'Only the description can come from several columns.');
export type ColumnChoice = z.infer<typeof columnChoiceSchema>;

/** What the reader of a file may decide. Whatever is left out is worked out from the file. */
export const listChoicesSchema = z.object({
  sheet: z.string().optional().describe("The sheet's name."),
  columns: columnChoiceSchema.optional().describe('JSON, such as {"B":"description","D":"quantity"}.'),
  decimalMark: decimalMark.optional().describe('The answer to `question`.'),
});
export type ListChoices = z.infer<typeof listChoicesSchema>;

const rowRemarkSchema = z.object({ row: z.number().describe('From 1, as a spreadsheet counts.'), message: z.string() });
export type RowRemark = z.infer<typeof rowRemarkSchema>;

/** Asked when nothing in a column tells whether `6,000` is six. Until it is answered, such numbers are not read. */
const markQuestionSchema = z.object({
  text: z.string(),
  answers: z.array(z.object({ label: z.string(), decimalMark })),
});
export type MarkQuestion = z.infer<typeof markQuestionSchema>;

const readItemSchema = z.object({
  row: z.number(),
  description: z.string(),
  quantity: z.number().nullable().describe('Null if none could be read.'),
  unit: z.string(),
  code: z.string(),
  section: z.string(),
});
export type ReadItem = z.infer<typeof readItemSchema>;

const readColumnSchema = z.object({
  letter: z.string(),
  heading: z.string(),
  sample: z.array(z.string()).describe('Its first few values.'),
  part: z.enum(columnParts).nullable(),
});
export type ReadColumn = z.infer<typeof readColumnSchema>;

export const listReadingSchema = z.object({
  items: z.array(readItemSchema),
  problems: z
    .array(rowRemarkSchema)
    .describe('Rows that need a look. Every item that cannot be saved as it is has one.'),
  leftOut: z
    .array(rowRemarkSchema.extend({ text: z.string() }))
    .describe('Each row that holds something but gave no item, header or section heading: why, and how it starts.'),
  sheets: z.array(z.string()).describe('The visible sheets that hold anything. Empty for a CSV or TSV file.'),
  sheet: z.string().nullable(),
  headerRow: z.number().nullable(),
  columns: z.array(readColumnSchema),
  question: markQuestionSchema.nullable(),
});
export type ListReading = z.infer<typeof listReadingSchema>;

export const priceSheetChoicesSchema = listChoicesSchema.pick({ decimalMark: true });
export type PriceSheetChoices = z.infer<typeof priceSheetChoicesSchema>;

export const priceSheetReadingSchema = z.object({
  prices: z
    .array(z.object({ itemId: z.string(), unitPrice: z.number().nullable(), note: z.string() }))
    .describe("Each item that has a unit price or a note, in the list's order."),
  problems: z.array(rowRemarkSchema.extend({ itemId: z.string().nullable() })),
  question: markQuestionSchema.nullable(),
});
export type PriceSheetReading = z.infer<typeof priceSheetReadingSchema>;
