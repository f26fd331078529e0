import { quoted } from '@tender/models';

import { itemAmountText } from '@/components/items/wording';
import { size, space, typeSize, type Tone } from '@/styles/tokens';
import { isRequantified, type FormLine } from '@/utils/typedLines';

// A row's height follows from its line alone, so the list can jump to a row that has never been drawn.

const TEXT_LINE = typeSize.sm + space.xs + size.line;
/** Holds a box with the total under it. */
const NARROW_ROW = size.control + TEXT_LINE + space.lg;
/** Holds an item's three lines of text. */
const WIDE_ROW = 3 * TEXT_LINE + space.sm;
export const FIGURE_WIDTH = 7 * typeSize.md;

/** What decides the sizes, besides the line. */
export interface RowRoom {
  /** At a desk, the total stands beside the price and not under it. */
  isWide: boolean;
  fontScale: number;
}

export interface Remark {
  text: string;
  tone: Tone;
  /** How many lines of text it is given. */
  lines: number;
}

export function remarksOn(line: FormLine, { isWide }: RowRoom): Remark[] {
  const { item, note, problem, quantity = item.quantity } = line;
  const remarks: Remark[] = [];
  if (problem) remarks.push({ text: problem, tone: 'red', lines: isWide ? 1 : 2 });
  if (isRequantified(line))
    remarks.push({ text: `The quantity was ${itemAmountText({ ...item, quantity })}.`, tone: 'amber', lines: 1 });
  if (note) remarks.push({ text: quoted(note), tone: 'grey', lines: 1 });
  return remarks;
}

export const headingHeight = ({ fontScale }: RowRoom): number => Math.ceil(size.chip * fontScale);

/** Without its heading. */
export function rowHeight(remarks: Remark[], { isWide, fontScale }: RowRoom): number {
  const remarkLines = remarks.reduce((sum, { lines }) => sum + lines, 0);
  return Math.ceil(((isWide ? WIDE_ROW : NARROW_ROW) + remarkLines * TEXT_LINE) * fontScale);
}
