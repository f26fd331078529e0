// A bid's adjustments as they are typed.
import { adjustmentInput, cleanText, isolated, type Adjustment } from '@tender/models';
import * as z from 'zod';

import type { FieldRules } from '@/utils/fieldRules';
import { amountText } from '@/utils/numberText';
import { typedNumber } from '@/utils/typedNumbers';

/** A phone's decimal pad has no minus key, so the sign is a field of its own. */
export interface TypedAdjustment {
  label: string;
  sign: 'plus' | 'minus';
  amount: string;
}

export const NEW_ADJUSTMENT: TypedAdjustment = { label: '', sign: 'plus', amount: '' };

const isBlank = ({ label, amount }: TypedAdjustment): boolean => cleanText(label + amount) === '';

export function typedAdjustments(saved: Adjustment[]): TypedAdjustment[] {
  if (saved.length === 0) return [NEW_ADJUSTMENT];
  return saved.map(({ label, amount }) => ({
    label,
    sign: amount < 0 ? 'minus' : 'plus',
    amount: amountText(Math.abs(amount)),
  }));
}

/** A line that was left empty is no adjustment. */
export function adjustmentLines(currency: string | null): z.ZodType<Adjustment[], TypedAdjustment[]> {
  const filled = z.object({
    label: adjustmentInput.shape.label,
    amount: typedNumber(2, adjustmentInput.shape.amount, currency),
  });
  const line = z
    .object({ label: z.string(), sign: z.enum(['plus', 'minus']), amount: z.string() })
    .transform((typed, context): Adjustment[] => {
      if (isBlank(typed)) return [];
      const { data, error } = filled.safeParse(typed);
      for (const { path, message } of error?.issues ?? []) context.addIssue({ code: 'custom', path, message });
      return data ? [{ label: data.label, amount: typed.sign === 'minus' ? -data.amount : data.amount }] : [];
    });
  return z.array(line).transform((lines) => lines.flat());
}

const lineText = ({ label, sign, amount }: TypedAdjustment): string =>
  `${isolated(label)} ${sign === 'minus' ? '−' : '+'}${amount}`;

/** The lines have no ids to be matched by, so they are one field, which clashes as a whole. */
export const adjustmentFields = (currency: string | null): FieldRules => ({
  isEdit: true,
  meaningOf: (_name, lines) => adjustmentLines(currency).safeParse(lines).data ?? lines,
  textOf: (_name, lines) =>
    (lines as TypedAdjustment[])
      .filter((line) => !isBlank(line))
      .map(lineText)
      .join('\n'),
});
