import { subtotalsOf, type ComparedBid, type OwnTenderDetail } from '@tender/models';

import { canWin } from './bidRemarks';
import type { ItemRow } from './gridRows';

/** What one bid asks for the freed items that it priced. */
export interface FreedOffer {
  bid: ComparedBid;
  rows: ItemRow[];
  price: number;
}

/** The bids that can take some of the `freed` rows: the fullest first, and of those the cheapest. */
export function freedOffers({ awards }: OwnTenderDetail, bids: ComparedBid[], freed: ItemRow[]): FreedOffer[] {
  const delivered = new Set(awards.filter(({ deliveredAt }) => deliveredAt).map(({ bidId }) => bidId));
  const subtotals = subtotalsOf(freed);
  return bids
    .filter((bid) => canWin(bid) && !delivered.has(bid.id))
    .flatMap((bid) => {
      const subtotal = subtotals.get(bid.id);
      const rows = freed.filter(({ prices }) => prices.some(({ bidId }) => bidId === bid.id));
      return subtotal ? [{ bid, rows, price: subtotal.total }] : [];
    })
    .sort((a, b) => b.rows.length - a.rows.length || a.price - b.price);
}
