import type { Layout } from './layout';
import { looksLikeQuantity, splitQuantity } from './quantities';
import { cellAt, NO_RESULT, textsOf, type Cell, type Row } from '../sheets/cells';

/** A row, read by its columns' parts. */
export interface Line {
  row: Row;
  description: string;
  amount: Cell;
  unit: string;
  /** A unit that was typed with the quantity, and is not the unit column's. */
  otherUnit: string;
  code: string;
  section: string;
  /** Its place in the list's numbering, such as 3.1. */
  position: string;
  /** Has a quantity or a unit, which headings and notes lack. */
  isMeasured: boolean;
}

/** As in "10 x Bolt M8", but not "2 x 4 timber". */
const COUNT_FIRST = /^(\d+) ?[x×] (\p{L}.*)$/su;

/** A text that another already holds adds nothing. */
function joined(texts: string[]): string {
  const distinct = [...new Set(texts.filter(Boolean))];
  return distinct.filter((text) => !distinct.some((other) => other.startsWith(`${text} `))).join(' – ');
}

export function linesOf({ header, body, parts, columns }: Layout): Line[] {
  const position = columns.find(({ meaning }) => meaning?.kind === 'position')?.index ?? parts.code;
  const isDetail = (column: number): boolean => ['detail', 'value'].includes(header.meanings[column]?.kind ?? '');
  const described = parts.description.toSorted((a, b) => Number(isDetail(a)) - Number(isDetail(b)));
  return body.map((row) => {
    const text = (column: number | undefined): string => cellAt(row, column).text;
    const words = joined(described.map(text));
    const [, times, description = words] = (parts.quantity === undefined && COUNT_FIRST.exec(words)) || [];
    const { amount, unit: typedUnit } = splitQuantity(times ? { text: times } : cellAt(row, parts.quantity));
    const unit = text(parts.unit) || typedUnit;

    const hasWords = (description || text(parts.code)) !== '';
    return {
      row,
      description,
      amount,
      unit,
      otherUnit: typedUnit.toLowerCase() === unit.toLowerCase() ? '' : typedUnit,
      code: text(parts.code),
      section: text(parts.section),
      position: text(position),
      isMeasured: looksLikeQuantity(amount) || (hasWords && (unit !== '' || /[^-–—]/.test(amount.text))),
    };
  });
}

/** A heading may stand in any column. */
export const headingOf = ({ description, row }: Line): string =>
  description || (textsOf(row).find((text) => /\p{L}{3}|\p{Lo}/u.test(text) && text !== NO_RESULT) ?? '');
