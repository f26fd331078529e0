import * as z from 'zod';

import { boundedText, textLimits } from './text';

export const MAX_PAGE = 100;
export const DEFAULT_PAGE = 20;
export const MAX_JSON_BYTES = 262_144;

export const identifier = boundedText('The id', { min: 1, max: 64 });
export const timestamp = z.iso.datetime({ offset: true, error: 'Give a date and time, such as 2027-03-08T12:00:00Z.' });
/** A timestamp that is to be stored. With its offset, one at the calendar's edge could not be written in UTC again. */
export const storableTimestamp = timestamp.refine(
  (text) => !/^(0000|9999)/.test(text),
  'Give a year from 0001 to 9998.',
);
export const searchWords = boundedText('The search', { max: textLimits.name });
/** The secret part of a link. */
export const linkToken = z.object({ token: boundedText('The token', { min: 1, max: 200 }) });

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch (error) {
    if (error instanceof RangeError) return false;
    throw error;
  }
}

export const timeZoneName = z
  .string()
  .max(64)
  .refine(isTimeZone, 'Name a time zone such as Europe/Berlin.')
  .describe('An IANA name, such as Europe/Berlin.');

const pageSize = `A page holds 1 to ${MAX_PAGE} items.`;
export const pageRequest = z.object({
  cursor: boundedText('The cursor', { max: 4000 }).optional(),
  limit: z.coerce
    .number({ error: pageSize })
    .int(pageSize)
    .min(1, pageSize)
    .max(MAX_PAGE, pageSize)
    .default(DEFAULT_PAGE),
});
export type PageRequest = z.output<typeof pageRequest>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

const NO_VERSION = 'Replaces-Version must be the version that an earlier answer gave.';

export const writeHeaders = z.object({
  'Idempotency-Key': z.string().optional().describe('Makes the call safe to repeat: a retry gives the same entity.'),
  'Replaces-Version': z.coerce
    .number({ error: NO_VERSION })
    .int(NO_VERSION)
    .optional()
    .describe('On a write to a bid, a tender or their files: refused if that is no longer its version.'),
  'Save-Id': boundedText('Save-Id', { max: 64 })
    .optional()
    .describe('The same on all the calls of one save, which is then told to invitees once.'),
});

export const writeOutcomeSchema = z.object({ taken: z.boolean() });

/** For a large body: a list that is too long is refused for that, without every entry being checked first. */
export function longList<Entry extends z.ZodType>(entry: Entry, max: number, errors: { type: string; length: string }) {
  const list = z.array(entry, { error: errors.type }).max(max, errors.length);
  return z.preprocess((value: z.input<typeof list>) => (Array.isArray(value) ? value.slice(0, max + 1) : value), list);
}

export type FieldMessages = Record<string, string>;

export const problemSchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});
export type Problem = z.infer<typeof problemSchema>;

/** A field's name is its whole path, as in `prices.3.unitPrice`. A list of plain values is one field. */
function fieldName(path: readonly PropertyKey[]): string {
  return path.join('.').replace(/\.\d+$/, '') || 'body';
}

/** The first message for each field that a schema refused. */
export function fieldMessages(
  issues: readonly { path: readonly PropertyKey[]; message: string }[] = [],
): FieldMessages {
  const fields: FieldMessages = {};
  for (const { path, message } of issues) fields[fieldName(path)] ??= message;
  return fields;
}

/** Whether traffic to this host stays on the machine, and so may be plain HTTP. */
export function isLoopback(host: string): boolean {
  return /^(localhost|127(\.\d{1,3}){3}|::1|\[::1\])$/i.test(host);
}
