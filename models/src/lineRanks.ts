import type { GridLine, GridPrice } from './priceGrid';

/** Whether a bid that counts priced the line: one of those is always the lowest. */
export const isOnOffer = ({ prices }: GridLine): boolean => prices.some(({ isLowest }) => isLowest);

/** A line's prices, the lowest first. Equal totals share a rank. */
export function rankedPrices(prices: readonly GridPrice[]): (GridPrice & { rank: number })[] {
  const sorted = [...prices].sort((a, b) => a.total - b.total);
  return sorted.map((price) => ({ ...price, rank: sorted.findIndex(({ total }) => total === price.total) + 1 }));
}
