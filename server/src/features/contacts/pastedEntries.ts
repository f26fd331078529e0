// Finds names and addresses in spreadsheet rows, or in a mail's To line.
import { cleanText, type ContactReading } from '@tender/models';
import addressparser from 'nodemailer/lib/addressparser';
import papa from 'papaparse';

import { guessedName, headedNames, isHeading, textIn, type NameColumns } from './nameColumns';

/** Not yet judged. Either text may be empty. */
export interface PastedEntry {
  name: string;
  address: string;
  note?: string;
  /** The address is given with the text beside it, which may be a part of it. */
  isUnclear?: boolean;
}

interface PastedTable {
  /** Empty if it has none. */
  header: string[];
  rows: string[][];
}

const FIELD_NAME = /^(to|cc|bcc|from|an|à|para):/i;

/** A line, with any line breaks that stand inside a quoted cell. */
const RECORD = /(?:(?<=^|[,;])"[^"]*"(?=$|[,;])|.)+/gm;
const BARE_ADDRESS = /(?<=^|[\s,;:])[(["]?([^\s,;:()[\]"@]+@[^\s,;()[\]"]+)[)\]"]?/;
const ENCLOSED_ADDRESS = /(?<=[(["])[^\s,;:()[\]"@]+@[^\s,;()[\]"]+/g;
const AROUND_A_NAME = /^[ ,;:"/–-]{1,5}|[ ,;:"/–-]{1,5}$/g;
const CONJUNCTION = /^ (and|or|und|oder|et|ou|y|o) $/;
const IN_BRACKETS = /<[^<>@]*@[^<>]*>/g;
const MAX_NAME_CHOICES = 12;
/** Where a header is looked for, so that a paste of nothing but headings holds nobody up. */
const HEADER_AREA = { rows: 20, columns: 100 };

const hasAddress = (text: string): boolean => /\S@\S/.test(text);
const hasGap = (bracketed: string): boolean => bracketed.slice(1, -1).trim().includes(' ');

/**
 * Whether the text before an address may be its beginning, as in "john smith@acme.example". In a table, the name has
 * a cell of its own. On a typed line, only several words that end in a capitalised one pass for a name.
 */
function mayBeginAddress(before: string, isInTable: boolean): boolean {
  if (/[\p{L}\p{N}][,;]$/u.test(before)) return isInTable;
  const words = /[\p{L}\p{N}._] $/u.test(before) ? before.trim().split(' ') : [];
  return words.length > 0 && (isInTable || words.length === 1 || /^[\p{Ll}\p{N}]/u.test(words.at(-1) ?? ''));
}

/** As in "sales@acme.co .uk". */
const mayEndAddress = (address: string, after: string): boolean =>
  /^ \.\p{L}/u.test(after) || (address.endsWith('.') && /^ \p{Ll}+$/u.test(after));

/** Typed text is no mail header: an address stands bare, and its name is whatever is beside it. */
function typedAddresses(text: string, isInTable: boolean): PastedEntry[] {
  const parts = text.split(BARE_ADDRESS);
  if (parts.length === 1) return [{ name: '', address: text }];
  const enclosed = new Set(text.match(ENCLOSED_ADDRESS));
  const nameIn = (part: string): string => part.replace(AROUND_A_NAME, '');
  return parts.flatMap((address, at): PastedEntry | [] => {
    if (at % 2 === 0) return [];
    const [before = '', after = ''] = [parts[at - 1], parts[at + 1]];
    const isEnclosed = enclosed.has(address);
    const isJoined = at > 1 && CONJUNCTION.test(before);
    if (!isEnclosed && !isJoined && mayBeginAddress(before, isInTable))
      return { name: '', address: nameIn(before + address), isUnclear: true };
    if (!isEnclosed && mayEndAddress(address, after)) return { name: '', address: address + after, isUnclear: true };
    return { address, name: isJoined ? '' : nameIn(before) || (parts.length === 3 ? nameIn(after) : '') };
  });
}

function addressesIn(cell: string, isInTable: boolean): PastedEntry[] {
  const text = cell
    .replace(FIELD_NAME, '')
    .replace(/mailto:/gi, '')
    .replace(/[“”]/g, '"');
  if (!text.includes('<')) return typedAddresses(text, isInTable);
  // The parser would keep what follows a gap, and drop the rest.
  const broken = (text.match(IN_BRACKETS) ?? []).filter(hasGap);
  const whole = text.replace(IN_BRACKETS, (address) => (hasGap(address) ? '<>' : address));
  // Unless it is quoted, the parser takes the "(UK)" in a company's name for a comment.
  const header = whole.replace(/"[^"]*"|\([^()<>"]*\)/g, (part) => (part.startsWith('(') ? `"${part}"` : part));
  const parsed = addressparser(header, { flatten: true }).filter(({ address }) => address || broken.length === 0);
  return [...parsed, ...broken.map((address) => ({ name: '', address, isUnclear: true }))];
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

function pastedRows(pasted: string): string[][] {
  const text = pasted.replace(/\r\n?/g, '\n').replaceAll('＠', '@');
  const rows = text.includes('\t') ? split(text, '\t') : (text.match(RECORD) ?? []).map(cellsOf);
  return rows
    .map((cells) => cells.map((cell) => cleanText(cell).replace(/\s+/g, ' ')))
    .filter((cells) => cells.some(Boolean));
}

/** The header stands above the first address, under any title, and may be repeated further down. */
export function pastedTable(pasted: string): PastedTable {
  const rows = pastedRows(pasted);
  const firstAddress = rows.findIndex((cells) => cells.some(hasAddress));
  const headingsIn = (cells: string[]): number => cells.filter(isHeading).length;
  const header = rows
    .slice(0, Math.max(0, firstAddress))
    .slice(0, HEADER_AREA.rows)
    .map((cells) => cells.slice(0, HEADER_AREA.columns))
    .reduce((best, cells) => (headingsIn(cells) > headingsIn(best) ? cells : best), []);
  const headerText = header.join();
  return { header, rows: rows.filter((cells) => cells.slice(0, HEADER_AREA.columns).join() !== headerText) };
}

const textsOf = (cells: string[]): string[] => cells.map((cell) => (hasAddress(cell) ? '' : cell));

/** Every way to name the rows, if there are several. */
export function nameChoicesOf({ header, rows }: PastedTable, picked?: NameColumns): ContactReading['nameChoices'] {
  const texts = rows.filter((cells) => cells.some(hasAddress)).map(textsOf);
  const samples: string[] = [];
  for (const cells of texts) cells.forEach((text, at) => (samples[at] ||= text));
  const headed = headedNames(header).filter((columns) => textIn(samples, columns));
  const chosen = (picked ?? headed[0] ?? guessedName(samples)).join();
  const choices = [...headed.filter(({ length }) => length > 1), ...samples.flatMap((text, at) => (text ? [[at]] : []))]
    .map((columns) => ({
      columns,
      label: columns.map((at) => header[at] || samples[at]).join(' + '),
      chosen: columns.join() === chosen,
    }))
    .filter(({ chosen }, at) => chosen || at < MAX_NAME_CHOICES);
  return choices.length > 1 ? choices : undefined;
}

/** Where the name's cell is empty, only another column that is headed as a name stands in for it. */
export function entriesOf({ header, rows }: PastedTable, picked?: NameColumns): PastedEntry[] {
  const candidates = [...(picked ? [picked] : []), ...headedNames(header)];
  return rows.flatMap((cells) => {
    const texts = textsOf(cells);
    if (!cells.some(hasAddress)) return { name: texts.filter(Boolean).join(', '), address: '' };
    const columns = candidates.length > 0 ? (candidates.find((each) => textIn(texts, each)) ?? []) : guessedName(texts);
    const name = textIn(texts, columns);
    const note = texts.filter((text, at) => text && text !== name && !columns.includes(at)).join(' · ') || undefined;
    const isInTable = header.length > 0 || texts.some(Boolean);
    return cells
      .filter(hasAddress)
      .flatMap((cell) => addressesIn(cell, isInTable))
      .map((entry) => (entry.address ? { ...entry, name: name || entry.name, note } : entry));
  });
}
