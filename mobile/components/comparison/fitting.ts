import { lineHeightOf, typeSize } from '@/styles/tokens';

// A table's widths are worked out before it is drawn, from the length of its texts.

/** Of a bold digit or an average letter, as a share of the type size. It errs on the wide side. */
const CHARACTER_WIDTH = 0.6;
const SOFT_HYPHEN = '\u00AD';
const UNSPACED_SCRIPT = /[\u0E00-\u0E7F\u2E80-\uD7FF]/;

export function widthOf(text: string, fontScale: number): number {
  const narrow = text.replace(/[^.,'’\s]/g, '').length;
  return Math.ceil((text.length - narrow / 2) * CHARACTER_WIDTH * typeSize.sm * fontScale);
}

/** Of some lines of small text over some of tiny text. */
export function heightOf(smallLines: number, tinyLines: number, fontScale: number): number {
  return Math.ceil((smallLines * lineHeightOf(typeSize.sm) + tinyLines * lineHeightOf(typeSize.xs)) * fontScale);
}

/** For drawn text, which gets no ellipsis by itself. */
export function shortened(text: string, width: number): string {
  const letters = [...text];
  const room = Math.floor(width / (typeSize.xs * (UNSPACED_SCRIPT.test(text) ? 1 : CHARACTER_WIDTH)));
  return letters.length > room
    ? `${letters
        .slice(0, room - 1)
        .join('')
        .trimEnd()}…`
    : text;
}

/** Gives a word that would not fit on a line places to break with a hyphen, so that a name is always shown whole. */
export function fitWords(text: string, width: number, fontScale: number): string {
  const room = Math.floor((width / widthOf('0'.repeat(100), fontScale)) * 100);
  return text.replace(/[^\s-]+/g, (word) => {
    const letters = word.match(/\P{M}\p{M}*/gu) ?? [];
    if (letters.length <= room || UNSPACED_SCRIPT.test(word)) return word;
    const partLength = Math.ceil(letters.length / Math.ceil(letters.length / (room - 1)));
    return letters.map((letter, index) => (index > 0 && index % partLength === 0 ? SOFT_HYPHEN : '') + letter).join('');
  });
}
