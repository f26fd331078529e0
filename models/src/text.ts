import * as z from 'zod';

export const textLimits = { name: 120, place: 300, prose: 2000 } as const;

/** Length as people count it: in code points, after trimming. */
export function countCharacters(text: string): number {
  return Array.from(text.trim()).length;
}

/** Trimmed text of `min` to `max` characters, with messages that call it `label`. */
export function boundedText(label: string, { min = 0, max }: { min?: number; max: number }): z.ZodString {
  return z
    .string({ error: `${label} is required.` })
    .trim()
    .refine((text) => !text.includes('\0'), `${label} contains a NUL character.`)
    .refine(
      (text) => countCharacters(text) >= min,
      min === 1 ? `${label} is required.` : `${label} needs at least ${min} characters.`,
    )
    .refine((text) => countCharacters(text) <= max, `${label} can have at most ${max} characters.`)
    .meta({ minLength: min, maxLength: max });
}

/** Letters that Unicode does not split into a base letter and an accent. */
const plainLetters: Record<string, string> = {
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ŧ: 't',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ß: 'ss',
  ς: 'σ',
  '’': "'",
};
const unsplitLetter = new RegExp(`[${Object.keys(plainLetters).join('')}]`, 'g');

/** The form in which text is searched and sorted: no case, no accents, single spaces. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(unsplitLetter, (letter) => plainLetters[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .trim();
}

/** "1 bid", "2 bids". */
export function counted(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
