import { foldText } from '@tender/models';
import { sql, type Expression, type SqlBool } from 'kysely';

import type { Tables } from './tables';

/** A word; or one character, where a script has no spaces or the character is a sign. */
const TOKEN =
  /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}]|(?:(?![\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}])[\p{L}\p{N}])+|\S/gu;

/**
 * A trigram index needs three characters. Two spaces before every token give even its first letter a trigram,
 * so a search is indexed from the first key.
 */
const PAD = '  ';

/** Dotted initials, and an apostrophe inside a word. */
const INITIALS = /(?<![\p{L}\p{N}])\p{L}(\.\p{L})+(?![\p{L}\p{N}])\.?/gu;
const APOSTROPHE = /(?<=\p{L})'(?=\p{L})/gu;

/** People type A.B.C. and O’Brien with and without their marks. */
const joined = (word: string): string =>
  word.replace(INITIALS, (initials) => initials.replaceAll('.', '')).replace(APOSTROPHE, '');

const tokensOf = (folded: string): string[] => folded.match(TOKEN) ?? [];

/** What is stored for a row that can be found by these texts. */
export function searchTextOf(texts: readonly string[]): string {
  const words = foldText(texts.join(' ')).split(' ');
  const spellings = words.flatMap((word) => [...new Set([word, joined(word)])]);
  return PAD + tokensOf(spellings.join(' ')).join(PAD);
}

/** One needle for each typed word. One or two letters match the start of a word; more match anywhere in it. */
export function needlesOf(query: string): string[] {
  return [...new Set(foldText(query).split(' '))]
    .map((word) => tokensOf(joined(word)).join(PAD))
    .filter((needle) => needle !== '')
    .map((needle) => (Array.from(needle).length < 3 ? PAD + needle : needle));
}

const likePattern = (needle: string): string => `%${needle.replace(/[\\%_]/g, '\\$&')}%`;

/** A condition that holds where the table's `searchText` contains the needle. */
export const holding = (table: keyof Tables, needle: string): Expression<SqlBool> =>
  sql`${sql.ref(`${table}.searchText`)} like ${likePattern(needle)} escape '\\'`;
