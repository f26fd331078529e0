import type { ColumnChoice, ColumnPart } from '@tender/models';

import type { Header } from './header';
import { looksLikeQuantity } from './quantities';
import { isUnit, type HeadingKind, type Meaning } from './words';
import { cellAt, columnOf, textsOf, type Cell, type Row } from '../sheets/cells';

const ROWS_SAMPLED = 200;

/** Which columns, from 0, play each part. */
export interface Parts extends Partial<Record<Exclude<ColumnPart, 'description'>, number>> {
  description: number[];
}

export interface ListColumn {
  index: number;
  meaning?: Meaning;
  /** Its first cells that hold something. */
  cells: Cell[];
}

export function columnsOf(header: Header, body: Row[]): ListColumn[] {
  const width = Math.max(header.headings.length, ...body.map(({ cells }) => cells.length));
  // A title or a section heading stands alone in its row, and says nothing of its column.
  const wide = body.filter((row) => textsOf(row).length > 1);
  const rows = (wide.length * 4 > body.length ? wide : body).slice(0, ROWS_SAMPLED);
  return Array.from({ length: width }, (_, index) => ({
    index,
    meaning: header.meanings[index],
    cells: rows.map((row) => cellAt(row, index)).filter(({ text }) => text),
  })).filter(({ index }) => header.headings[index] || body.some((row) => cellAt(row, index).text));
}

const mostly = ({ cells }: ListColumn, fits: (cell: Cell) => boolean): boolean =>
  cells.filter(fits).length > cells.length * 0.6;

const holdsNumbers = (column: ListColumn): boolean => mostly(column, looksLikeQuantity);
const holdsUnits = (column: ListColumn): boolean => mostly(column, ({ text }) => isUnit(text));
const holdsCodes = (column: ListColumn): boolean => mostly(column, ({ text }) => /^(\S*\d\S*|\p{L}[.)]?)$/u.test(text));
const holdsMoney = (column: ListColumn): boolean =>
  mostly(column, ({ text }) => /\p{Sc}|^[\d\s.,]+([A-Z]{3})?$/u.test(text));
const wordiness = ({ cells }: ListColumn): number =>
  [...new Set(cells.map(({ text }) => text))]
    .filter((text) => !/^(https?:|www\.)/.test(text))
    .reduce((sum, text) => sum + (text.slice(0, 200).match(/\p{L}/gu)?.length ?? 0), 0);

/** 1, 2, 3, or 10, 20, 30, or 1.1, 1.2, or 001, or article numbers such as 40211. */
function namesRows({ cells }: ListColumn): boolean {
  const texts = cells.map(({ text }) => text);
  const step = Number(texts[0]);
  return (
    ([1, 10].includes(step) && texts.every((text, index) => Number(text) === step * (index + 1))) ||
    texts.some((text) => /^0\d/.test(text)) ||
    texts.every((text) => /^\d{5,}$/.test(text)) ||
    (texts.includes('1.1') && texts.includes('1.2'))
  );
}

/** With no heading to go by: the numbers next to the units, or else the first that do not number or code the rows. */
function guessQuantity(numeric: ListColumn[], unit: number | undefined): ListColumn | undefined {
  const amounts = numeric.filter((column) => !namesRows(column));
  return (
    amounts.find(({ index }) => unit !== undefined && Math.abs(index - unit) === 1) ?? amounts[0] ?? numeric.at(-1)
  );
}

/** By the headings first, then by what the columns hold. `isGuess` if another column might as well be the quantity. */
export function findParts(columns: ListColumn[]): { parts: Parts; isGuess: boolean } {
  const free = new Set(columns);
  function take(column: ListColumn | undefined): number | undefined {
    if (column) free.delete(column);
    return column?.index;
  }
  const named = (...kinds: HeadingKind[]): ListColumn[] =>
    [...free]
      .filter(({ meaning }) => meaning && kinds.includes(meaning.kind))
      .sort(
        (a, b) =>
          Number(b.cells.length > 0) - Number(a.cells.length > 0) ||
          Number(b.meaning?.isExact) - Number(a.meaning?.isExact),
      );
  const unnamed = (): ListColumn[] => [...free].filter(({ meaning, cells }) => !meaning && cells.length > 0);
  const hasHeadings = columns.some(({ meaning }) => meaning);

  const unit = take(
    named('unit').find((column) => wordiness(column) > 0 || column.cells.length === 0) ?? unnamed().find(holdsUnits),
  );
  const [namedQuantity, rival] = named('quantity');
  // "Units", "Nombre" and "Amount" are quantities where they hold numbers and nothing else is.
  const numeric = [
    ...named('unit'),
    ...unnamed(),
    ...named('total', 'name', 'position').filter((column) => !namesRows(column)),
  ].filter(holdsNumbers);
  const guessed = guessQuantity(numeric, unit);
  const quantity = take(namedQuantity ?? guessed);
  const isOpen = hasHeadings || numeric.filter((column) => !namesRows(column)).length > 1;
  const isGuess = namedQuantity ? !!rival?.cells.length && !namedQuantity.meaning?.isExact : !!guessed && isOpen;

  const section = take(named('section').find((column) => !holdsNumbers(column)));
  const described = named('description', 'name').filter((column) => wordiness(column) > 0);
  const worded = described.filter((column) => column.meaning?.kind === 'description' || !holdsCodes(column));
  const others = [...unnamed(), ...named('position', 'code')].filter((column) => wordiness(column) > 0);
  const [wordiest] = (described.length > 0 ? described : others).sort((a, b) => wordiness(b) - wordiness(a));
  const main = worded.length > 0 ? worded : [wordiest ?? []].flat();
  // A resistor's "Value" describes it, and an order's is money.
  const values = named('value').filter((column) => wordiness(column) > 0 && !holdsMoney(column));
  const details = [...named('detail').filter(({ cells }) => cells.length > 0), ...values];
  // With no heading to tell, any other column of words may be needed to buy the right thing.
  const isWanted = (column: ListColumn): boolean =>
    column.index < wordiest!.index ? !holdsCodes(column) : !holdsMoney(column);
  const alongside = hasHeadings ? [] : others.filter((column) => column !== wordiest && isWanted(column));
  const description = [...main, ...details, ...alongside].map((column) => take(column)!).sort((a, b) => a - b);

  const unnamedCodes = unnamed().filter((column) => holdsCodes(column) && column.index < (description[0] ?? 0));
  const codes = [...named('code'), ...named('name').filter(holdsCodes), ...named('position'), ...unnamedCodes];
  const code = take(codes.find(({ cells }) => cells.length > 0));
  return { parts: { description, quantity, unit, code, section }, isGuess };
}

export function chosenParts(choice: ColumnChoice): Parts {
  const parts: Parts = { description: [] };
  for (const [letter, part] of Object.entries(choice)) {
    if (part === 'description') parts.description.push(columnOf(letter));
    else parts[part] = columnOf(letter);
  }
  parts.description.sort((a, b) => a - b);
  return parts;
}

export function partOf({ description, ...single }: Parts, column: number): ColumnPart | null {
  if (description.includes(column)) return 'description';
  return (Object.entries(single).find(([, index]) => index === column)?.[0] as ColumnPart | undefined) ?? null;
}
