import * as z from 'zod';

import { withPlainApostrophes } from './folding';
import { boundedText, cleanText, withoutInvisibles } from './text';

const MAX_EMAIL = 254;
const NOT_AN_ADDRESS = 'Enter an email address, such as name@company.com.';
const WORD = "[\\p{L}\\p{M}\\p{N}!#$%&'*+/=?^_{|}~-]+";
const LABEL = '[\\p{L}\\p{M}\\p{N}_-]+';
// Some carriers' addresses have two dots in a row, or one before the @.
const ADDRESS = new RegExp(`^${WORD}(\\.+${WORD})*\\.*@${LABEL}(\\.${LABEL})+$`, 'u');

/** The bare address, out of what a link, a mail program or a sentence puts around it. */
export function cleanEmail(pasted: string): string {
  return withoutInvisibles(withPlainApostrophes(cleanText(pasted)))
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s.,;]+$/, '')
    .replace(/^[^<>@]*<([^<>]*)>$/, '$1')
    .replace(/^["“'](.*)["”']$/, '$1')
    .replace(/^\s*mailto:([^?]*).*/, '$1')
    .trim();
}

export const newEmail = boundedText('Email', { min: 1, max: MAX_EMAIL })
  // What is too long has been refused, and is not worth cleaning.
  .overwrite((text) => (text.length > 2 * MAX_EMAIL ? '' : cleanEmail(text)))
  .max(MAX_EMAIL, NOT_AN_ADDRESS)
  .regex(ADDRESS, NOT_AN_ADDRESS);

/** Left as typed and hardly judged: an account may hold an address that a sign-up would clean or refuse. */
export const knownEmail = z
  .string({ error: 'Email is required.' })
  .trim()
  .toLowerCase()
  .min(1, 'Email is required.')
  .max(2 * MAX_EMAIL, `Email can have at most ${MAX_EMAIL} characters.`)
  .regex(/^[^\0@＠]+[@＠][^\0]+$/, NOT_AN_ADDRESS);
