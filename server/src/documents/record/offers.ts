import { bidderName, type ComparedBid } from '@tender/models';

/** Each standing offer, followed by the first offer that it outdid. */
export const everyOffer = (bids: ComparedBid[]): ComparedBid[] =>
  bids.flatMap((bid) => (bid.firstOffer ? [bid, bid.firstOffer] : [bid]));

/** Which of its supplier's two offers a bid is. Empty where there is only one. */
export function offerName(bids: ComparedBid[], bidId: string): string {
  const both = bids.find(({ id, firstBidId }) => firstBidId && (id === bidId || firstBidId === bidId));
  if (!both) return '';
  return both.id === bidId ? 'Final offer' : 'First offer';
}

/** The columns of the grid, with their headings: the standing offers, and any first offer that won in place of one. */
export function gridColumns(bids: ComparedBid[]): { id: string; heading: string }[] {
  return bids.flatMap((bid) => [
    { id: bid.id, heading: bidderName(bid) },
    ...(bid.firstOffer?.outcome === 'awarded'
      ? [{ id: bid.firstOffer.id, heading: `${bidderName(bid)}, first offer` }]
      : []),
  ]);
}
