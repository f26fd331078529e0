import { priceGridOf, priceGridSchema, type LinePrice, type PriceGrid, type Quantity } from '@tender/models';

/** What a grid is made from. Each bid's prices are still JSON, so that reading them is part of the work that moves to a thread. */
export interface GridFacts {
  items: Quantity[];
  /** Earliest first. */
  bids: { id: string; setAside: string | null; prices: string }[];
}

export function gridOf({ items, bids }: GridFacts): PriceGrid {
  return priceGridOf(
    items,
    bids.map(({ id, setAside, prices }) => ({
      id,
      isSetAside: setAside !== null,
      prices: JSON.parse(prices) as LinePrice[],
    })),
  );
}

/** Runs in a worker thread. The answer passes through its schema here, as every answer must. */
export async function writeGrid(facts: GridFacts): Promise<Uint8Array> {
  return new TextEncoder().encode(JSON.stringify(priceGridSchema.parse(gridOf(facts))));
}
