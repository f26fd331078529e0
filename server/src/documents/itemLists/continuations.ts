import type { Line } from './lines';
import type { RowKind } from './rowKinds';

/** Of 3.1.2, it is "3.1.". */
const parentOf = ({ position }: Line): string => position.replace(/[^.]*\.?$/, '');

/**
 * A description often runs on in the rows below its item. Such rows start in lower case, or stand within one numbered
 * group, where no heading would.
 */
function continuationOf(lines: Line[], kinds: RowKind[], index: number): Line[] {
  const item = lines[index]!;
  let end = index + 1;
  while (kinds[end] === 'text' && lines[end]!.row.number === item.row.number + end - index) end += 1;
  const [run, next] = [lines.slice(index + 1, end), lines[end]];
  const staysInGroup = parentOf(item) !== '' && (kinds[end] === 'total' || (next && parentOf(next) === parentOf(item)));
  return staysInGroup || /^\p{Ll}/u.test(run[0]?.description ?? '') ? run : [];
}

export function withContinuations(lines: Line[], kinds: RowKind[]): { lines: Line[]; kinds: RowKind[] } {
  const kept: { lines: Line[]; kinds: RowKind[] } = { lines: [], kinds: [] };
  for (let index = 0; index < lines.length; index += 1) {
    const [line, kind] = [lines[index]!, kinds[index]!];
    const run = kind === 'item' ? continuationOf(lines, kinds, index) : [];
    kept.lines.push({ ...line, description: [line, ...run].map(({ description }) => description).join('\n') });
    kept.kinds.push(kind);
    index += run.length;
  }
  return kept;
}
