import { readTypedNumber } from '@tender/models';
import * as z from 'zod';

import { decimalMark } from './numberText';

/** A text field that is read as a number and then held to `rule`. An empty field is null. */
export function typedNumber<Value extends number | null>(
  places: number,
  rule: z.ZodType<Value>,
): z.ZodType<Value, string> {
  return z
    .string()
    .transform((typed, context): unknown => {
      if (typed.trim() === '') return null;
      const reading = readTypedNumber(typed, { decimalMark, places });
      if ('value' in reading) return reading.value;
      context.addIssue(reading.problem);
      return z.NEVER;
    })
    .pipe(rule);
}

/** The number that a field holds so far, for echoing it back. */
export function numberIn(typed: string, places: number): number | null {
  const reading = readTypedNumber(typed, { decimalMark, places });
  return 'value' in reading ? reading.value : null;
}
