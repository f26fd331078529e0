import * as z from 'zod';

export const textLimits = { name: 120, place: 300, prose: 2000 } as const;

/** With Word's soft line break (U+000B) and page break. */
const LINE_BREAK = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
/**
 * Controls, the soft hyphen, zero-width spaces, and the marks that turn all text after them round. The joiners that
 * Persian and emoji need are not among them, nor the two plain direction marks. NUL stays, to be refused.
 */
const STRAY = /[\x01-\x08\x0e-\x1f\x7f-\x9f\u00ad\u200b\u202a-\u202e\u2060-\u206f\ufeff\ufff9-\ufffb\ufffe\uffff]/g;
const HALF_A_CHARACTER = /[\ud800-\udfff]/gu;
/** No script piles up more, and the time to normalise a pile grows with its square. */
const PILED_ACCENTS = /(\p{M}{30})\p{M}+/gu;
/** Normalising would swap the variant ideographs that Japanese and Korean names are spelt with. */
const NORMALISABLE = /[^\uf900-\ufaff]+/g;
const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;
const VISIBLE = /[^\s\p{Default_Ignorable_Code_Point}]/u;

/** Text as it is kept, whatever it was pasted from. What shows nothing is empty. */
export function cleanText(text: string): string {
  const clean = text
    .replace(LINE_BREAK, '\n')
    .replace(STRAY, '')
    .replace(HALF_A_CHARACTER, '\ufffd')
    .replace(PILED_ACCENTS, '$1')
    .replace(NORMALISABLE, (run) => run.normalize())
    .trim();
  return VISIBLE.test(clean) ? clean : '';
}

/** For text that is matched or read as a number, where even a joiner means nothing. */
export const withoutInvisibles = (text: string): string => text.replace(INVISIBLE, '');

const codePointsIn = (clean: string): number => clean.replace(/[\udc00-\udfff]/g, '').length;

/** Length as people count it: in code points, after cleaning. */
export const countCharacters = (text: string): number => codePointsIn(cleanText(text));

/** Cleaned text of `min` to `max` characters, with messages that call it `label`. */
export function boundedText(label: string, { min = 0, max }: { min?: number; max: number }): z.ZodString {
  return z
    .string({ error: `${label} is required.` })
    .overwrite(cleanText)
    .refine((text) => !text.includes('\0'), `${label} contains a NUL character.`)
    .refine(
      (text) => codePointsIn(text) >= min,
      min === 1 ? `${label} is required.` : `${label} needs at least ${min} characters.`,
    )
    .refine((text) => codePointsIn(text) <= max, `${label} can have at most ${max} characters.`)
    .meta({ minLength: min, maxLength: max });
}

/** The blocks of the scripts that run right to left, and the marks that say so. */
const RIGHT_TO_LEFT =
  /[\u0590-\u08ff\u200f\u202b\u202e\u2067\ufb1d-\ufdff\ufe70-\ufefc\u{10800}-\u{10fff}\u{1e800}-\u{1efff}]/u;

/** A user's text, fit to stand in a sentence: if it runs right to left, neither reorders the other's words. */
export function isolated(text: string): string {
  // An isolate ends with its line.
  return RIGHT_TO_LEFT.test(text) ? cleanText(text).replace(/.+/g, '\u2068$&\u2069') : text;
}

export const quoted = (text: string): string => `“${isolated(text)}”`;

/** "1 bid", "2 bids". */
export function counted(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** The start of a text, on one line, to name it by. */
export function excerpt(text: string): string {
  const characters = [...text.slice(0, 400).replace(/\s+/g, ' ')];
  return characters.length > 80 ? `${characters.slice(0, 79).join('')}…` : characters.join('');
}
