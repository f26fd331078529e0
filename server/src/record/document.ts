/** A value that each format writes in its own way. A string is always plain text. */
export type Cell = string | { number: number; format: NumberFormat } | { time: number };

export type NumberFormat = 'whole' | 'money' | 'unitPrice' | 'quantity' | 'rating';

/** The fewest and most decimals that each kind of number shows. */
export const decimalsOf: Record<NumberFormat, [number, number]> = {
  whole: [0, 0],
  money: [2, 2],
  unitPrice: [2, 4],
  quantity: [0, 3],
  rating: [1, 1],
};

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
