import * as z from 'zod';

import { decimalNumber, MAX_MONEY } from './numbers';
import { boundedText, textLimits } from './text';

export const MAX_ADJUSTMENTS = 10;

export const adjustmentInput = z.object({
  label: boundedText('Label', { min: 1, max: textLimits.name }),
  amount: decimalNumber('Amount', 2, MAX_MONEY)
    .min(-MAX_MONEY, `Amount can be at least -${MAX_MONEY}.`)
    .describe('Added to the price for Best value; below 0 for something that the bid is worth more for.'),
});
export type Adjustment = z.infer<typeof adjustmentInput>;

export const setAsideReason = boundedText('Reason', { min: 1, max: textLimits.prose });

/** The buyer's own view of a bid, which no supplier ever gets. */
export const assessmentSchema = z.object({
  setAside: z.string().nullable().describe('The reason, if it is set aside.'),
  adjustments: z.array(z.object({ label: z.string(), amount: z.number() })),
});
export type Assessment = z.infer<typeof assessmentSchema>;

/** A field that is left out stays as it is. */
export const assessmentInput = z.object({
  setAside: setAsideReason.nullable().optional().describe('Why the bid is set aside; null brings it back.'),
  adjustments: z
    .array(adjustmentInput, { error: 'Send adjustments as a list.' })
    .max(MAX_ADJUSTMENTS, `A bid can have at most ${MAX_ADJUSTMENTS} adjustments.`)
    .optional(),
  replaces: assessmentSchema
    .partial()
    .optional()
    .describe('These fields as they were last read. If one has been changed since, the answer is 409.'),
});
export type AssessmentInput = z.infer<typeof assessmentInput>;

const contentOf = (part: Assessment[keyof Assessment]): string =>
  JSON.stringify(Array.isArray(part) ? part.map(({ label, amount }) => [label, amount]) : part);

/** Whether `input` would overwrite something that its sender has not seen. Two who make the same change do not clash. */
export function clashesWith(held: Assessment, input: AssessmentInput): boolean {
  return assessmentSchema.keyof().options.some((part) => {
    const [seen, wanted] = [input.replaces?.[part], input[part]];
    if (seen === undefined || wanted === undefined) return false;
    return ![seen, wanted].map(contentOf).includes(contentOf(held[part]));
  });
}
