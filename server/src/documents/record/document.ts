import { cleanText, LINE_DECIMALS } from '@tender/models';

/** The fewest and the most decimals that a number shows. */
export type Decimals = readonly [number, number];

/** A value that each format writes in its own way. A string is always plain text. */
export type Cell = string | { number: number; decimals: Decimals; strong?: boolean } | { time: number };

export interface Section {
  title: string;
  /** Without one, each row is a label and its value. */
  header?: string[];
  /** A line that explains the table, on paper. */
  caption?: string;
  /** The rows, some at a time, so that a long section is never in memory whole. */
  slices: Iterable<Cell[][]> | AsyncIterable<Cell[][]>;
}

/** All that a workbook needs. */
export interface Sheets {
  sections: Section[];
  writeTime: (time: number) => string;
}

export interface RecordDocument extends Sheets {
  kind: 'Tender record' | 'Order';
  reference: string;
  title: string;
}

const written = (value: number | null, decimals: Decimals, strong?: boolean): Cell =>
  value === null ? '' : { number: value, decimals, strong };

export const cells = {
  number: written,
  whole: (value: number | null): Cell => written(value, [0, 0]),
  money: (value: number | null, strong?: boolean): Cell => written(value, [2, 2], strong),
  quantity: (value: number): Cell => written(value, [0, LINE_DECIMALS]),
  unitPrice: (value: number | null): Cell => written(value, [2, LINE_DECIMALS]),
  time: (timestamp: string | undefined): Cell => (timestamp ? { time: Date.parse(timestamp) } : ''),
};

/** A section of labels and their values, without those that are empty. */
export const labelled = (title: string, rows: [string, Cell][]): Section => ({
  title,
  slices: [rows.filter(([, value]) => value !== '')],
});

const SLICE_CELLS = 20_000;

/** Gathers rows that are made one at a time. There is always a slice, if only an empty one. */
export function* slicesOf(rows: Iterable<Cell[]>): Iterable<Cell[][]> {
  let slice: Cell[][] = [];
  for (const row of rows) {
    if (slice.push(row) * row.length < SLICE_CELLS) continue;
    yield slice;
    slice = [];
  }
  yield slice;
}

/** Text that an earlier release stored was not cleaned on its way in. */
async function* cleaned(slices: Section['slices']): AsyncIterable<Cell[][]> {
  for await (const rows of slices)
    yield rows.map((row) => row.map((cell) => (typeof cell === 'string' ? cleanText(cell) : cell)));
}

export function sheetsOf(timeZone: string, sections: Section[]): Sheets {
  const times = new Intl.DateTimeFormat('en-GB', { dateStyle: 'medium', timeStyle: 'long', timeZone });
  return {
    writeTime: (time) => times.format(time),
    sections: sections.map((section) => ({ ...section, slices: cleaned(section.slices) })),
  };
}

export function documentOf(
  kind: RecordDocument['kind'],
  { purchaseReference: reference, title }: { purchaseReference: string; title: string },
  timeZone: string,
  sections: Section[],
): RecordDocument {
  return { kind, reference, title: cleanText(title), ...sheetsOf(timeZone, sections) };
}
