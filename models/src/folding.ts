import { cleanText, withoutInvisibles } from './text';

const DIGIT = /\p{Nd}/u;
const FOREIGN_DIGIT = /(?![0-9])\p{Nd}/gu;

/** Unicode keeps every script's digits in a row, from 0 to 9. */
export function withAsciiDigits(text: string): string {
  return text.replace(FOREIGN_DIGIT, (digit) => {
    const code = digit.codePointAt(0)!;
    let before = 0;
    while (DIGIT.test(String.fromCodePoint(code - before - 1))) before += 1;
    return String(before % 10);
  });
}

/** Keyboards and word processors each have their own apostrophe. */
export const withPlainApostrophes = (text: string): string => text.replace(/[‘’ʼ′´`]/g, "'");

/** Letters that Unicode does not split into a base letter and an accent, and those that keyboards spell differently. */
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
  '\u06a9': '\u0643', // Persian kaf
  '\u06cc': '\u064a', // Persian yeh
  '\u0649': '\u064a', // Yeh without its dots
  '\u0629': '\u0647', // Teh marbuta
  '\u06d5': '\u0647', // The heh under a Persian hamza
  '\u0640': '', // The stroke that stretches a word
};
const unsplitLetter = new RegExp(`[${Object.keys(plainLetters).join('')}]`, 'g');

/**
 * The form in which text is searched and sorted: no case, accents or invisible marks, and single spaces.
 * The server stores it, so a change here needs a new `TEXT_RULES` there.
 */
export function foldText(text: string): string {
  return withAsciiDigits(withoutInvisibles(withPlainApostrophes(cleanText(text))).normalize('NFKD'))
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(unsplitLetter, (letter) => plainLetters[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .trim();
}
