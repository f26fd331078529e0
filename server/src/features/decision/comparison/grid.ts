import { buffer } from 'node:stream/consumers';

import { gridLineSchema, priceGridSchema, PriceTable, type LinePrice, type Quantity } from '@tender/models';

/** A bid's prices are still JSON, so that reading them is part of the work that moves to a thread. */
export interface StoredPrices {
  id: string;
  counts: boolean;
  prices: string;
}

/** What a grid is made from. */
export interface GridFacts {
  quantities: Quantity[];
  /** The items' ids on the other round, where those differ. */
  aliases: Map<string, string>;
  /** A few bids at a time, earliest first. */
  prices: ReadableStream<StoredPrices[]>;
}

export async function priceTableOf({ quantities, aliases, prices }: GridFacts): Promise<PriceTable> {
  const table = new PriceTable(quantities);
  for await (const bids of prices) {
    for (const bid of bids) {
      const lines = JSON.parse(bid.prices) as LinePrice[];
      for (const line of lines) line.itemId = aliases.get(line.itemId) ?? line.itemId;
      table.add({ ...bid, prices: lines });
    }
  }
  return table;
}

/** The answer passes through its schema, as every answer must, but a line at a time. */
async function* gridAsJson(table: PriceTable): AsyncIterable<Buffer> {
  let comma = '';
  yield Buffer.from('{"items":[');
  for (const line of table.lines()) {
    yield Buffer.from(comma + JSON.stringify(gridLineSchema.parse(line)));
    comma = ',';
  }
  yield Buffer.from(`],"baskets":${JSON.stringify(priceGridSchema.shape.baskets.parse(table.baskets()))}}`);
}

/** Runs in a worker thread. */
export const writeGrid = async (facts: GridFacts): Promise<Uint8Array> => buffer(gridAsJson(await priceTableOf(facts)));
