import { isUtf8 } from 'node:buffer';

import { cleanText } from '@tender/models';
import { analyse } from 'chardet';
import iconv from 'iconv-lite';
import papa from 'papaparse';

import { requireWithinLimits, textsOf, UnreadableFile, type Row } from './cells';

/** From the least likely to stand inside a text. */
const DELIMITERS = ['\t', ';', '|', ','];
const SAMPLE_SIZE = 50_000;
/** In points of confidence, out of 100. In a few bytes, one word can give a large lead by chance. */
const clearLeadFor = (bytes: Buffer): number => 10 + 1000 / bytes.length;
/** How programs keep a spreadsheet from dropping a code's zeros. */
const TEXT_FORMULA = /^="(.*)"$/;

/** A list has too little prose for a close guess to be trusted, so the two usual encodings lose only to a clear one. */
function encodingOf(bytes: Buffer): string {
  if (isUtf8(bytes)) return 'utf-8';
  const guesses = analyse(bytes.subarray(0, SAMPLE_SIZE));
  const western = guesses.find(({ name }) => name === 'windows-1252' || name === 'ISO-8859-1')?.confidence ?? 0;
  return guesses.find(({ confidence }) => confidence > western + clearLeadFor(bytes))?.name ?? 'windows-1252';
}

function decode(bytes: Buffer): string {
  const encoding = encodingOf(bytes);
  const text = iconv.encodingExists(encoding) ? iconv.decode(bytes, encoding) : '\0';
  if (/\0|^\s*(%PDF-|<[?!a-z]|\{\\rtf)/i.test(text))
    throw new UnreadableFile('This is not an XLSX, CSV or TSV file. Open it in a spreadsheet and save it as XLSX.');
  return text.replace(/\r\n?/g, '\n');
}

/** A spreadsheet may save a million empty rows under a list. */
function withoutEmptyEnd(text: string): string {
  let end = text.length;
  while (end > 0 && '\n\t ;|,"'.includes(text[end - 1]!)) end -= 1;
  const lineEnd = end === 0 ? 0 : text.indexOf('\n', end);
  // A quote on a line of its own may close the last cell.
  return lineEnd < 0 || /^\s*"(?!")/.test(text.slice(lineEnd, lineEnd + 100)) ? text : text.slice(0, lineEnd);
}

const rowOf = (fields: string[], number: number): Row => ({
  number,
  cells: fields.map((field) => ({ text: cleanText(field).replace(TEXT_FORMULA, '$1') })),
});

/** Papa Parse's own guess is misled by titles and by decimal commas. */
function delimiterOf(text: string, hasHeader: (rows: Row[]) => boolean): string {
  const trials = DELIMITERS.map((delimiter) => {
    const { data } = papa.parse<string[]>(text.slice(0, SAMPLE_SIZE), { delimiter, newline: '\n', preview: 200 });
    const splitRows = data.map(rowOf).filter((row) => row.cells.length > 1);
    // Without a header, a comma parts cells only if it sets a number apart: "Bolt, M8" is one description.
    const telling = splitRows.filter(
      (row) => delimiter === '\t' || textsOf(row).some((cell) => /^[\d.,]+$/.test(cell)),
    );
    return { delimiter, splitRows: telling.length, hasHeader: hasHeader(splitRows) };
  });
  const most = Math.max(...trials.map(({ splitRows }) => splitRows));
  return (trials.find((trial) => trial.hasHeader) ?? trials.find(({ splitRows }) => splitRows >= most * 0.6)!)
    .delimiter;
}

/** The rows of a CSV or TSV file. */
export function readDelimited(bytes: Buffer, hasHeader: (rows: Row[]) => boolean): Row[] {
  const text = withoutEmptyEnd(decode(bytes));
  const rows: Row[] = [];
  let number = 0;
  papa.parse<string[]>(text, {
    delimiter: delimiterOf(text, hasHeader),
    newline: '\n',
    step({ data, errors }) {
      number += 1;
      // An open quote swallows the cells after it.
      if (errors.length > 0)
        throw new UnreadableFile(
          `A cell in row ${number} starts with a quotation mark but does not end with one. Remove the mark, or send the list as XLSX.`,
        );
      const width = data.findLastIndex((field) => field.trim() !== '') + 1;

      requireWithinLimits(number, width, null);
      const row = rowOf(data, number);
      if (textsOf(row).length > 0) rows.push(row);
    },
  });
  return rows;
}
