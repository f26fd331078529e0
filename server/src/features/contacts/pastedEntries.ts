// Finds names and addresses in spreadsheet rows, or in a mail's To line.
import { cleanText } from '@tender/models';
import addressparser from 'nodemailer/lib/addressparser';
import papa from 'papaparse';

/** Not yet judged. Either text may be empty. */
export interface PastedEntry {
  name: string;
  address: string;
  note?: string;
}

const FIELD_NAME = /^(to|cc|bcc|from|an|à|para):/i;
const ADDRESS_HEADING = /^\P{L}*(\p{L}+ )?e?-? ?mail\b.{0,10}$/iu;
/** Best first. */
const NAME_HEADINGS = [
  /^(company|supplier|vendor|organi[sz]ation|firma?|business)( name)?$/i,
  /^(full |display )?name$/i,
];

/** A line, with any line breaks that stand inside a quoted cell. */
const RECORD = /(?:(?<=^|[,;])"[^"]*"(?=$|[,;])|.)+/gm;
const BARE_ADDRESS = /(?<=^|[\s,;:])[(["]?([^\s,;:()[\]"@]+@[^\s,;()[\]"]+)[)\]"]?/;
const AROUND_A_NAME = /^[ ,;:"/–-]{1,5}|[ ,;:"/–-]{1,5}$/g;

const hasAddress = (text: string): boolean => /\S@\S/.test(text);

/** Typed text is no mail header: an address stands bare, and its name is whatever is beside it. */
function typedAddresses(text: string): PastedEntry[] {
  const parts = text.split(BARE_ADDRESS).map((part, at) => (at % 2 === 0 ? part.replace(AROUND_A_NAME, '') : part));
  if (parts.length === 1) return [{ name: '', address: text }];
  return parts.flatMap((address, at) =>
    at % 2 === 0 ? [] : { address, name: parts[at - 1] || (parts.length === 3 && parts[2]) || '' },
  );
}

function addressesIn(cell: string): PastedEntry[] {
  const text = cell
    .replace(FIELD_NAME, '')
    .replace(/mailto:/gi, '')
    .replace(/[“”]/g, '"');
  if (!text.includes('<')) return typedAddresses(text);
  // Unless it is quoted, the parser takes the "(UK)" in a company's name for a comment.
  const header = text.replace(/"[^"]*"|\([^()<>"]*\)/g, (part) => (part.startsWith('(') ? `"${part}"` : part));
  return addressparser(header, { flatten: true });
}

/** A spreadsheet quotes a cell that has a line break in it. Typed text may leave a quote open, and is then split plainly. */
function split(text: string, delimiter: string): string[][] {
  const { data, errors } = papa.parse<string[]>(text, { delimiter, newline: '\n' });
  return errors.length === 0 ? data : text.split('\n').map((line) => line.split(delimiter));
}

/** A line that lists addresses stays whole, for the address parser. Any other is a row of a CSV file. */
function cellsOf(line: string): string[] {
  const [cells = []] = split(line, [';', '|'].find((mark) => line.replace(/"[^"]*"/g, '').includes(mark)) ?? ',');
  const isList = /<[^<>@]*@/.test(line) || (hasAddress(cells[0] ?? '') && cells.filter(hasAddress).length > 1);
  return isList ? [line] : cells;
}

export function pastedRows(pasted: string): string[][] {
  const text = pasted.replace(/\r\n?/g, '\n').replaceAll('＠', '@');
  const rows = text.includes('\t') ? split(text, '\t') : (text.match(RECORD) ?? []).map(cellsOf);
  return rows
    .map((cells) => cells.map((cell) => cleanText(cell).replace(/\s+/g, ' ')))
    .filter((cells) => cells.some(Boolean));
}

export function entriesOf(rows: string[][]): PastedEntry[] {
  const isHeader = (cells: string[]): boolean =>
    !cells.some(hasAddress) && cells.some((cell) => ADDRESS_HEADING.test(cell));
  const header = rows.find(isHeader) ?? [];
  const nameColumn = NAME_HEADINGS.map((heading) => header.findIndex((cell) => heading.test(cell))).find(
    (at) => at >= 0,
  );

  return rows
    .filter((cells) => !isHeader(cells))
    .flatMap((cells) => {
      const texts = cells.filter((cell) => cell && !hasAddress(cell));
      if (!cells.some(hasAddress)) return { name: texts.join(', '), address: '' };
      const name = texts.find((text) => text === cells[nameColumn ?? -1]) ?? texts.find((text) => /\p{L}/u.test(text));
      const note = texts.filter((text) => text !== name).join(' · ') || undefined;
      return cells
        .filter(hasAddress)
        .flatMap(addressesIn)
        .map((entry) => (entry.address ? { name: name ?? entry.name, address: entry.address, note } : entry));
    });
}
