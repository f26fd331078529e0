import { excerpt, LINE_DECIMALS, quoted, type DecimalMark } from '@tender/models';

import { isUnit } from './words';
import { NO_RESULT, type Cell } from '../sheets/cells';
import { ambiguityOf, isAmbiguous, roundedForLine, valueOf } from '../sheets/numbers';

const WITH_TAIL = /^([\d.,'’\s]{0,30}\d)\s*([\p{L}×].{0,15})$/u;

/** Parts `70 m` into its number and its unit. The x of `2x` is no unit. */
export function splitQuantity(cell: Cell): { amount: Cell; unit: string } {
  const [, digits = '', tail = ''] = WITH_TAIL.exec(cell.text) ?? [];
  if (/^[x×]$/i.test(tail)) return { amount: { text: digits }, unit: '' };
  return tail && isUnit(tail) ? { amount: { text: digits }, unit: tail } : { amount: cell, unit: '' };
}

export const looksLikeQuantity = (cell: Cell): boolean => valueOf(splitQuantity(cell).amount, '.') !== null;

/** `mark` is null while nothing has settled it. */
export function readQuantity(amount: Cell, mark: DecimalMark | null): { quantity: number | null; problem?: string } {
  if (!amount.text) return { quantity: null, problem: 'The quantity is blank.' };
  if (amount.text === NO_RESULT) return { quantity: null, problem: 'The quantity is a formula that gives no number.' };
  if (!mark && isAmbiguous(amount)) return { quantity: null, problem: `The quantity ${ambiguityOf(amount)}` };
  const value = valueOf(amount, mark ?? '.');
  if (value === null || value < 0)
    return { quantity: null, problem: `The quantity ${quoted(excerpt(amount.text))} is not a number above 0.` };

  const quantity = roundedForLine(value);
  if (quantity === value) return { quantity };
  return {
    quantity,
    problem: `The quantity ${amount.text} was rounded to ${quantity}, as ${LINE_DECIMALS} decimals are the most.`,
  };
}
