/** The fewest and the most decimals that a number shows. */
export type Decimals = readonly [number, number];

/** A value that each format writes in its own way. A string is always plain text. */
export type Cell = string | { number: number; decimals: Decimals } | { time: number };

export interface Section {
  title: string;
  /** Without one, each row is a label and its value. */
  header?: string[];
  /** The rows, some at a time, so that a long section is never in memory whole. */
  slices: Iterable<Cell[][]> | AsyncIterable<Cell[][]>;
}

export interface RecordDocument {
  reference: string;
  title: string;
  sections: Section[];
  writeTime: (time: number) => string;
}

const written = (value: number | null, decimals: Decimals): Cell => (value === null ? '' : { number: value, decimals });

export const cells = {
  number: written,
  whole: (value: number | null): Cell => written(value, [0, 0]),
  money: (value: number | null): Cell => written(value, [2, 2]),
  time: (timestamp: string | undefined): Cell => (timestamp ? { time: Date.parse(timestamp) } : ''),
};
