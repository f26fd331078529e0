import {
  LINE_DECIMALS,
  linePriceInput,
  lineTotal,
  moneySum,
  unitPriceSchema,
  writeTypedNumber,
  type Item,
  type LinePrice,
} from '@tender/models';

import { decimalMark } from './numberText';
import { typedNumber } from './typedNumbers';

/** What the bid form holds for one item. */
export interface TypedLine {
  price: string;
  note: string;
  /** The item's quantity when the price was typed. */
  quantity?: number;
}

/** By item id. A line with nothing in it is absent. */
export type TypedLines = Record<string, TypedLine>;

/** An item with what was typed for it, and what that comes to. */
export interface FormLine extends TypedLine {
  item: Item;
  /** Present if the line can go into the bid as it is. */
  offered?: LinePrice;
  total?: number;
  problem?: string;
}

export const EMPTY_LINE: TypedLine = { price: '', note: '' };

export const isRequantified = ({ item, offered, quantity = item.quantity }: FormLine): boolean =>
  offered !== undefined && quantity !== item.quantity;

export const totalOf = (lines: FormLine[]): number => moneySum(lines.map(({ total = 0 }) => total));

export function typedUnitPrice(unitPrice: number | null): string {
  const isInCents = unitPrice !== null && Number(unitPrice.toFixed(2)) === unitPrice;
  return writeTypedNumber(unitPrice, decimalMark, isInCents ? 2 : undefined);
}

export function typedLinesOf(prices: LinePrice[]): TypedLines {
  return Object.fromEntries(
    prices.map(({ itemId, unitPrice, note = '' }) => [itemId, { price: typedUnitPrice(unitPrice), note }]),
  );
}

export function withLines(typed: TypedLines, changed: TypedLines): TypedLines {
  return Object.fromEntries(Object.entries({ ...typed, ...changed }).filter(([, { price, note }]) => price || note));
}

/**
 * Reads the form's lines. A line that has not changed since the last reading is given back as the same object, so a key
 * has one line read and one row drawn.
 */
export function linesReader(items: Item[], currency: string): (typed?: TypedLines) => FormLine[] {
  const priceField = typedNumber(LINE_DECIMALS, unitPriceSchema.nullable(), currency);

  function readLine(item: Item, typed: TypedLine): FormLine {
    const line = { ...typed, item };
    const [price, note] = [priceField.safeParse(typed.price), linePriceInput.shape.note.safeParse(typed.note)];
    if (!price.success || !note.success) return { ...line, problem: (price.error ?? note.error)?.issues[0]?.message };
    if (price.data === null)
      return note.data ? { ...line, problem: 'A note is sent only with a price. Give one, or clear the note.' } : line;
    return {
      ...line,
      offered: { itemId: item.id, unitPrice: price.data, ...(note.data && { note: note.data }) },
      total: lineTotal(item.quantity, price.data),
    };
  }

  let lines: FormLine[] = items.map((item) => ({ ...EMPTY_LINE, item }));
  return (typedLines = {}) =>
    (lines = lines.map((line) => {
      const typed = typedLines[line.item.id] ?? EMPTY_LINE;
      const isSame = typed.price === line.price && typed.note === line.note && typed.quantity === line.quantity;
      return isSame ? line : readLine(line.item, typed);
    }));
}
