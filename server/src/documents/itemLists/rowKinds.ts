import { headerOf, strengthOf } from './header';
import type { Layout } from './layout';
import { headingOf, type Line } from './lines';
import { looksLikeQuantity } from './quantities';
import { isOnlyTotal, speaksOfTotal, startsAsNote } from './words';
import { NO_RESULT, textsOf } from '../sheets/cells';
import { valueOf } from '../sheets/numbers';

/** A `text` is a heading with nothing to set it apart, so it may also be the rest of a description. */
export type RowKind = 'item' | 'heading' | 'text' | 'note' | 'total' | 'header' | 'otherHeader' | 'bare' | 'unmeasured';

const isBold = ({ row }: Line): boolean => row.cells.some((cell) => cell.isBold && /\p{L}/u.test(cell.text));
const isCapitals = ({ description }: Line): boolean => /\p{Lu}{3}/u.test(description) && !/\p{Ll}/u.test(description);
const shapeOf = (position: string): string =>
  position
    .replace(/\.0*$/, '')
    .replace(/\d+/g, '1')
    .replace(/\p{Lu}+/gu, 'A')
    .replace(/\p{Ll}+/gu, 'a');

/** What the list's plain items are like, to hold the other rows against. */
interface Habits {
  layout: Layout;
  hasQuantities: boolean;
  hasUnits: boolean;
  /** Some heading has an empty row above it. */
  hasSpacedHeadings: boolean;
  isPlain: (line: Line) => boolean;
}

const isSpaced = ({ row }: Line, before?: Line): boolean => row.number > (before?.row.number ?? Infinity) + 1;

function habitsOf(layout: Layout, lines: Line[]): Habits {
  const measured = lines.filter(({ isMeasured }) => isMeasured);
  const isUsual = (has: (line: Line) => boolean): boolean => measured.filter(has).length * 2 > measured.length;
  const emphases = [isBold, isCapitals].filter((emphasis) => !isUsual(emphasis));
  return {
    layout,
    hasQuantities: measured.some(({ amount }) => looksLikeQuantity(amount)),
    hasUnits: isUsual(({ unit }) => unit !== ''),
    hasSpacedHeadings: lines.some(
      (line, index) => !line.isMeasured && isSpaced(line, lines[index - 1]) && lines[index + 1]?.amount.text,
    ),
    isPlain: (line) => measured.length === 0 || !(line.description.endsWith(':') || emphases.some((has) => has(line))),
  };
}

/** A header that is repeated, or the row of column numbers under one. */
function headerKindOf({ row, amount, description }: Line, { header, parts }: Layout): RowKind | undefined {
  const numbers = textsOf(row).map((text) => Number(text.replace(/[()]/g, '')));
  const isNumbering = numbers.length > 2 && numbers.slice(0, 3).every((number, index) => number === index + 1);
  if (isNumbering && !/\p{L}/u.test(description)) return 'header';
  if (looksLikeQuantity(amount) || numbers.length < 2 || (!amount.text && numbers.length < 3)) return undefined;
  const again = headerOf([row]);
  const standsAsBefore = [parts.quantity, ...parts.description].every(
    (column = -1) => again.meanings[column]?.kind === header.meanings[column]?.kind,
  );
  if (strengthOf(again) < 2) return undefined;
  return standsAsBefore ? 'header' : 'otherHeader';
}

function isTotal(line: Line, { hasUnits }: Habits): boolean {
  if (line.unit && line.description) return false;
  const labels = line.description ? [line.description] : textsOf(line.row);
  if (labels.some(isOnlyTotal) || isOnlyTotal(line.code)) return true;
  return labels.some(speaksOfTotal) && (!line.isMeasured || !line.description || (hasUnits && !line.code));
}

/** Numbered like its neighbour, as 7 is like 8, unless the count starts again there. */
function isNumberedAsItem({ position }: Line, before?: Line, after?: Line): boolean {
  const neighbour = after?.isMeasured ? after : before;
  if (!position || !neighbour?.isMeasured || shapeOf(neighbour.position) !== shapeOf(position)) return false;
  return neighbour === after ? !/^(0*1|a)[.)]?$/i.test(after.position) : !after?.position.startsWith(position);
}

/** A row with neither quantity nor unit is a heading, a note, or an item that still lacks them. */
function unmeasuredKindOf(line: Line, habits: Habits, before?: Line, after?: Line): RowKind {
  const { row, description, code, position } = line;
  const heading = headingOf(line);
  if (!heading) return 'bare';
  if (!position && startsAsNote(heading)) return 'note';
  if (!description || !habits.isPlain(line)) return 'heading';

  const { parts, header } = habits.layout;
  const lacking = habits.hasUnits && !habits.hasQuantities ? 'unmeasured' : 'item';
  if (isNumberedAsItem(line, before, after)) return lacking;
  if (before && isTotal(before, habits) && !after?.isMeasured) return 'heading';
  const holdsMore = row.cells.some(
    ({ text }, column) =>
      ![code, position, line.section, '', '0', '-', NO_RESULT].includes(text) &&
      !parts.description.includes(column) &&
      header.meanings[column]?.kind !== 'total',
  );
  if (holdsMore) return lacking;
  if (habits.hasUnits && !position) return 'text';
  if (habits.hasUnits || (position && after?.position.startsWith(`${position}.`))) return 'heading';
  // Without units, only an empty row above sets a heading apart from an item whose quantity is blank.
  const standsApart = habits.hasQuantities && (before ? isSpaced(line, before) : habits.hasSpacedHeadings);
  return standsApart ? 'heading' : 'item';
}

export function kindsOf(lines: Line[], layout: Layout): RowKind[] {
  const habits = habitsOf(layout, lines);
  function kindOf(line: Line, index: number): RowKind {
    const headerKind = headerKindOf(line, layout);
    if (headerKind) return headerKind;
    if (isTotal(line, habits)) return 'total';

    if (!line.isMeasured) return unmeasuredKindOf(line, habits, lines[index - 1], lines[index + 1]);
    return line.code || headingOf(line) ? 'item' : 'bare';
  }

  // "Total fasteners" is a total, and "Total station" is not: only the sum tells.
  let sum = 0;
  return lines.map((line, index) => {
    const [kind, quantity] = [kindOf(line, index), valueOf(line.amount, '.')];
    if (kind !== 'item') return kind;
    if (quantity === sum && index > 1 && speaksOfTotal(line.description)) return 'total';
    sum += quantity ?? 0;
    return kind;
  });
}
