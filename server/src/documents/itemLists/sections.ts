import { countCharacters, textLimits } from '@tender/models';

import { headingOf, type Line } from './lines';
import type { RowKind } from './rowKinds';

/** A longer text is no heading: it is a note, or the wording that the sizes listed under it share. */
const LONGEST_HEADING = 120;
const MAX_NESTING = 5;

interface Heading {
  line: Line;
  text: string;
  /** Of its number: 2 for 3.1, and 0 without one. */
  depth: number;
  items: Line[];
  hasSubheadings?: boolean;
}

export interface Placing {
  section: string;
  /** The start of its description, which a row above gives. */
  leadIn: string;
}

function depthOf({ position }: Line): number {
  const number = position.replace(/(\.0*)+$/, '');
  return /^(\d+|[A-Z]{1,4})(\.\d+)*$/.test(number) ? number.split('.').length : 0;
}

const isLong = ({ text }: Heading): boolean => text.length > LONGEST_HEADING;
const isSubItem = ({ position, description }: Line): boolean =>
  /^\(?([a-z]|[ivx]+)[.)]?$/.test(position) || /^([-–•]|\(?[a-z]\))/.test(description);

function isEndedBy(open: Heading, next: Heading): boolean {
  if (isLong(open)) return true;
  if (next.depth > 0 && open.depth > 0) return next.depth <= open.depth && (open.items.length > 0 || open.depth > 1);
  // Headings in a row are nested. One without a number ends all others, unless it only words what follows.
  return open.items.length > 0 && (next.depth > 0 ? !open.hasSubheadings : !isLong(next));
}

/** 3.2 ends the heading 3.1, unless the items under that were numbered on the same level. */
function isLeftBy(open: Heading, item: Line): boolean {
  const [first] = open.items;
  if (!first) return false;
  if (!open.hasSubheadings && isSubItem(first) && !isSubItem(item) && (isLong(open) || open.depth > 1)) return true;
  return depthOf(item) > 0 && depthOf(item) <= open.depth && depthOf(first) !== depthOf(item);
}

/** The headings above each item, outermost first. */
function pathsOf(lines: Line[], kinds: RowKind[]): Map<Line, Heading[]> {
  const paths = new Map<Line, Heading[]>();
  let open: Heading[] = [];
  for (const [index, line] of lines.entries()) {
    if (kinds[index] === 'heading' || kinds[index] === 'text') {
      const heading = { line, text: headingOf(line), depth: depthOf(line), items: [] };
      const next = lines[index + 1];
      if (isLong(heading) && !line.position && !(next && isSubItem(next))) continue;
      const outer = open.filter((other) => !isEndedBy(other, heading)).slice(-MAX_NESTING);
      for (const other of outer) other.hasSubheadings = true;
      open = [...outer, heading];
    } else if (kinds[index] === 'item') {
      open = open.filter((heading) => !isLeftBy(heading, line));
      for (const heading of open) heading.items.push(line);
      paths.set(line, open);
    }
  }
  return paths;
}

/** Keeps the innermost headings that fit. */
function sectionOf(texts: string[]): string {
  const section = texts.join(' › ');
  return texts.length > 1 && countCharacters(section) > textLimits.place ? sectionOf(texts.slice(1)) : section;
}

/** Gives each item its section, and tells which heading rows went into one. */
export function placeItems(lines: Line[], kinds: RowKind[]): { placings: Map<Line, Placing>; used: Set<Line> } {
  const paths = pathsOf(lines, kinds);
  const placings = new Map<Line, Placing>();
  const used = new Set<Line>();
  // A section column is often filled in only where the section changes.
  let columnSection = '';
  for (const [line, path] of paths) {
    // A heading over the whole list, with others under it, is a title.
    const headings = path.filter(
      (heading, level) => heading.items.length < paths.size || path.slice(level + 1).every(isLong),
    );
    for (const heading of headings) used.add(heading.line);
    columnSection = line.section || columnSection;
    const texts = headings
      .filter((heading) => !isLong(heading))
      .map(({ text }) => text.replace(/\s+/g, ' ').replace(/ ?:$/, ''));
    placings.set(line, {
      section: sectionOf([...new Set([columnSection, ...texts])].filter(Boolean)),
      leadIn: headings.find(isLong)?.text ?? '',
    });
  }
  return { placings, used };
}
