import { cleanText, readTypedNumber } from '@tender/models';
import * as z from 'zod';

import { decimalMark, groupMark } from './numberText';

/** A text field that is read as a number and then held to `rule`. An empty field is null. Money names its `currency`. */
export function typedNumber<Value extends number | null>(
  places: number,
  rule: z.ZodType<Value>,
  currency?: string | null,
): z.ZodType<Value, string> {
  return z
    .string()
    .transform((typed, context): unknown => {
      if (cleanText(typed) === '') return null;
      const reading = readTypedNumber(typed, { decimalMark, groupMark, places, currency });
      if ('value' in reading) return reading.value;
      context.addIssue(reading.problem);
      return z.NEVER;
    })
    .pipe(rule);
}

/** The number that a field holds so far, for echoing it back. */
export function numberIn(typed: string, places: number, currency?: string | null): number | null {
  const reading = readTypedNumber(typed, { decimalMark, groupMark, places, currency });
  return 'value' in reading ? reading.value : null;
}
