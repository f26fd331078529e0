// The items of an awarded list that nobody holds, and who can take them.
import type { ComparedBid } from './comparison';
import { subtotalsOf, type GridLine } from './priceGrid';
import type { Award, OwnTenderDetail } from './tender';

type Awarded = Pick<OwnTenderDetail, 'status' | 'itemCount' | 'freedItemIds'> & { awards: Pick<Award, 'itemIds'>[] };

/** How many items no award has ever held, while they can still be awarded. */
export function unboughtCount({ status, itemCount, awards, freedItemIds }: Awarded): number {
  if (status !== 'awarded') return 0;
  return awards.reduce((left, { itemIds }) => left - itemIds.length, itemCount - freedItemIds.length);
}

/** The lines that can still be awarded: those that an award lost, and those that none has held. */
export function openLines<Line extends GridLine>(
  { status, awards, freedItemIds }: Awarded,
  lines: readonly Line[],
): { freed: Line[]; unbought: Line[] } {
  const [bought, freed] = [new Set(awards.flatMap(({ itemIds }) => itemIds)), new Set(freedItemIds)];
  const open = status === 'awarded' ? lines.filter(({ itemId }) => !bought.has(itemId)) : [];
  return {
    freed: open.filter(({ itemId }) => freed.has(itemId)),
    unbought: open.filter(({ itemId }) => !freed.has(itemId)),
  };
}

/** What one bid asks for those of some lines that it priced. */
export interface LinesOffer<Line extends GridLine> {
  bid: ComparedBid;
  lines: Line[];
  price: number;
}

/** The bids that can take some of these lines: the fullest first, and of those the cheapest. */
export function offersFor<Line extends GridLine>(
  lines: readonly Line[],
  bids: readonly ComparedBid[],
): LinesOffer<Line>[] {
  const subtotals = subtotalsOf(lines);
  return bids
    .flatMap((bid) => {
      const subtotal = bid.canWin && subtotals.get(bid.id);
      if (!subtotal) return [];
      const priced = lines.filter(({ prices }) => prices.some(({ bidId }) => bidId === bid.id));
      return [{ bid, lines: priced, price: subtotal.total }];
    })
    .sort((a, b) => b.lines.length - a.lines.length || a.price - b.price);
}
