import escapeHtml from 'escape-html';

import type { Mail } from '../../platform/smtp/connection';

export interface Section {
  /** Our own words, never a user's: theirs can hold addresses, and the first link of a mail must be `url`. */
  action: string;
  url: string;
  lines: string[];
}

export interface Letter {
  subject: string;
  /** Our own words too. */
  heading: string;
  sections: Section[];
  /** The link that was made for this letter alone, and the table that knows it. */
  minted?: { url: string; table: 'linkTokens' | 'confirmationLinks' | 'resetLinks' };
  /** The buyer's address, in a letter to one of her own contacts. */
  replyTo?: string;
  stop?: { pageUrl: string; oneClickUrl: string };
}

const signatureOf = ({ replyTo }: Letter): string =>
  replyTo
    ? 'Sent by Tender Management. A reply to this mail goes to the buyer. A price sent by reply is not sealed.'
    : 'Sent by Tender Management. A reply to this mail reaches no buyer or supplier.';
const STOP = 'Stop all mail to this address';

const styles = {
  body: 'max-width:560px;margin:0 auto;padding:16px;font:16px/1.5 system-ui,Arial,sans-serif;color:#11181C;background:#fff;overflow-wrap:anywhere',
  heading: 'font-size:20px;color:#11181C;text-decoration:none',
  section: 'margin-top:20px;border-top:1px solid #E1E3E5',
  button:
    'display:inline-block;padding:12px 20px;border-radius:8px;background:#0a7ea4;color:#fff;font-weight:600;text-decoration:none',
  foot: 'margin-top:32px;padding-top:12px;border-top:1px solid #E1E3E5;font-size:14px;color:#687076',
  link: 'color:#065d7a',
};

/** So that a name with line breaks cannot pass for lines of ours. */
const oneLine = (text: string): string => text.replace(/\s+/g, ' ');

function textOf(letter: Letter): string {
  const { heading, sections, stop } = letter;
  const blocks = sections.map(({ action, url, lines }) => [`${action}:`, url, '', ...lines.map(oneLine)].join('\n'));
  const foot = ['-- ', signatureOf(letter), ...(stop ? [`${STOP}:`, stop.pageUrl] : [])].join('\n');
  return `${heading}\n\n${blocks.join('\n\n\n')}\n\n${foot}\n`;
}

function htmlOf(letter: Letter): string {
  const { heading, sections, stop } = letter;
  const link = (url: string, text: string, style: string): string =>
    `<a href="${escapeHtml(url)}" style="${style}">${escapeHtml(text)}</a>`;
  return [
    '<!doctype html>',
    '<html lang="en"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width"></head>',
    `<body><div style="${styles.body}">`,
    // As the heading holds the first link, a button can follow the text that explains it.
    ...sections.slice(0, 1).map(({ url }) => `<h1>${link(url, heading, styles.heading)}</h1>`),
    ...sections.flatMap(({ action, url, lines }) => [
      `<div style="${styles.section}">`,
      ...lines.map((line) => `<p>${escapeHtml(line)}</p>`),
      `<p>${link(url, action, styles.button)}</p></div>`,
    ]),
    `<p style="${styles.foot}">${signatureOf(letter)}<br>${stop ? link(stop.pageUrl, STOP, styles.link) : ''}</p>`,
    '</div></body></html>',
  ].join('\n');
}

export function mailOf(letter: Letter): Mail {
  const stopUrl = letter.stop?.oneClickUrl;
  return {
    subject: oneLine(letter.subject),
    text: textOf(letter),
    html: htmlOf(letter),
    stopUrl,
    replyTo: letter.replyTo,
  };
}
