/** The fewest and the most decimals that a number shows. */
export type Decimals = readonly [number, number];

/** A value that each format writes in its own way. A string is always plain text. */
export type Cell = string | { number: number; decimals: Decimals } | { time: number };

export interface Section {
  title: string;
  /** Without one, each row is a label and its value. */
  header?: string[];
  rows: Cell[][];
}

export interface RecordDocument {
  title: string;
  sections: Section[];
  writeTime: (time: number) => string;
}
