import * as z from 'zod';

import { categorySchema } from './category';
import { timestamp, timeZoneName } from './wire';

export const periodSchema = z.object({
  from: timestamp.optional().describe('Only tenders awarded at this time or later.'),
  before: timestamp.optional().describe('Only tenders awarded before this time.'),
});
export type Period = z.infer<typeof periodSchema>;

export const overviewExportRequest = periodSchema.extend({ timeZone: timeZoneName.default('UTC') });
export type OverviewExportRequest = z.output<typeof overviewExportRequest>;

const sumSchema = z.string().describe('Money as text, such as "-1250.50": a sum can outgrow an exact JSON number.');
export type Sum = z.infer<typeof sumSchema>;

export function sumOfHundredths(hundredths: bigint): Sum {
  const digits = String(hundredths < 0n ? -hundredths : hundredths).padStart(3, '0');
  return `${hundredths < 0n ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** Null past the 15 digits that a double, or a spreadsheet, is sure to keep. */
export const sumAsNumber = (sum: Sum): number | null => (Math.abs(Number(sum)) < 1e13 ? Number(sum) : null);

const tally = { tenderCount: z.number(), total: sumSchema };

const savingSchema = z
  .object({
    tenderCount: z.number().describe('How many tenders could be compared.'),
    total: sumSchema.describe('What was awarded on those.'),
    against: sumSchema.describe('Their budgets, or their median bids.'),
    saved: sumSchema.describe('Negative if the awards cost more.'),
  })
  .nullable();
export type Saving = z.infer<typeof savingSchema>;

const currencyTotalsSchema = z.object({
  currency: z.string(),
  ...tally,
  budget: savingSchema,
  median: savingSchema,
  suppliers: z
    .array(
      z.object({
        id: z.string().nullable().describe('Null for quotes.'),
        orgName: z.string(),
        city: z.string(),
        ...tally,
      }),
    )
    .describe('The largest first, each named as at the opening of its latest tender.'),
  categories: z.array(z.object({ category: categorySchema, ...tally })).describe('The largest first.'),
});
export type CurrencyTotals = z.infer<typeof currencyTotalsSchema>;

export const awardOverviewSchema = z.object({
  currencies: z.array(currencyTotalsSchema).describe('The one with the most tenders first.'),
});
export type AwardOverview = z.infer<typeof awardOverviewSchema>;

/** What each saving covers, the same on screen and in the export. */
export const savingRules = {
  budget: 'The budget counts where a tender has one and all of it was bought.',
  median:
    'The median counts where two or more bids priced all that a winner was awarded. Bids set aside are left out, and a final round is held against the first round’s bids.',
} as const;
