export interface TextPart {
  text: string;
  isLink: boolean;
}

/** Brackets count only in pairs, and the punctuation after an address belongs to the sentence. */
const LETTER = '[\\p{L}\\p{M}\\p{N}/#=&%+~_$@-]';
const STEP = `[.,;:!?'*]{0,3}(?:${LETTER}|\\(${LETTER}{1,200}\\))`;
const WEB_ADDRESS = new RegExp(`(\\bhttps?://(?:${STEP})+)`, 'iu');

/** Splits a text at its web addresses. Only http and https count, so a link cannot run anything. */
export function splitAtLinks(text: string): TextPart[] {
  return text
    .split(WEB_ADDRESS)
    .map((part, index) => ({ text: part, isLink: index % 2 === 1 }))
    .filter((part) => part.text !== '');
}
