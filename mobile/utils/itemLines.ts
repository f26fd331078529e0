import { itemInput, LINE_DECIMALS, writeTypedNumber, type ItemInput, type ReadItem } from '@tender/models';

import { decimalMark } from './numberText';
import { typedNumber } from './typedNumbers';

/** An item as the buyer's form holds it. A line is never changed in place, only replaced. */
export type ItemLine = Record<keyof ItemInput, string>;

export const itemLineSchema = itemInput
  .required()
  .extend({ quantity: typedNumber(LINE_DECIMALS, itemInput.shape.quantity) });

export function lineOf({ description, quantity, unit, code, section }: Omit<ReadItem, 'row'>): ItemLine {
  return { description, quantity: writeTypedNumber(quantity, decimalMark), unit, code, section };
}

interface Verdict {
  input?: ItemInput;
  fault?: string;
}

/** So that a keystroke checks one line, and not a thousand. */
const verdicts = new WeakMap<ItemLine, Verdict>();

/** The item that a line stands for, or why it cannot be saved. */
export function verdictOn(line: ItemLine): Verdict {
  const known = verdicts.get(line);
  if (known) return known;
  const { data, error } = itemLineSchema.safeParse(line);
  const verdict = { input: data, fault: error?.issues[0]?.message };
  verdicts.set(line, verdict);
  return verdict;
}

/** Notes the server's reason to refuse a line, which stands until the line is changed. */
export const noteRefusal = (line: ItemLine, fault: string): void => void verdicts.set(line, { fault });

/** The places of the lines that cannot be saved. */
export const faultsIn = (lines: ItemLine[]): number[] =>
  lines.flatMap((line, index) => (verdictOn(line).fault ? [index] : []));

/** A new line goes to the end of its section, or else of the list. */
export function placeFor(lines: ItemLine[], { section }: ItemLine): number {
  return (section && lines.findLastIndex((other) => other.section === section) + 1) || lines.length;
}
