import { fromHundredths, standingOffers, toTimestamp, type Dealings } from '@tender/models';

import type { Db } from '../../platform/database/tables';
import { openedAwards, openedBids } from '../../purchase/seal';
import { itemIdsOf } from '../decision/awards/queries';

const LATEST_DEALINGS = 5;

/** One for each of the buyer's opened purchases in which the supplier has bid. */
export async function dealingsBetween(db: Db, buyerId: string, supplierId: string): Promise<Dealings> {
  const offers = await openedBids(db, buyerId)
    .where('bids.supplierId', '=', supplierId)
    .select([
      'bids.id',
      'bidderId',
      'price',
      'pricedItems',
      'bids.itemCount',
      'tenderId',
      'title',
      'currency',
      'openedAt',
    ])
    .$narrowType<{ currency: string; openedAt: number }>()
    .orderBy('tenders.openedAt', 'desc')
    .execute();
  const awards = await openedAwards(db, buyerId)
    .where('bids.supplierId', '=', supplierId)
    .select(['bidderId', 'amount', 'itemIds', 'struckReason', 'backedOut'])
    .execute();
  const standing = awards.filter(({ struckReason }) => struckReason === null);
  const struck = awards.filter(({ struckReason }) => struckReason !== null);
  const struckIds = new Set(struck.map(({ bidderId }) => bidderId));
  const bids = standingOffers(offers);

  function dealingOf(bid: (typeof bids)[number]): Dealings['latest'][number] {
    const isOwn = ({ bidderId }: { bidderId: string }): boolean => bidderId === bid.bidderId;
    const [won, lost] = [standing.filter(isOwn), struck.filter(isOwn)];
    const shown = won.length > 0 ? won : lost;
    return {
      tenderId: bid.tenderId,
      title: bid.title,
      currency: bid.currency,
      price: fromHundredths(shown.length > 0 ? shown.reduce((sum, { amount }) => sum + amount, 0) : bid.price),
      ...(bid.itemCount !== null && {
        pricedItems: shown.length > 0 ? shown.flatMap(itemIdsOf).length : (bid.pricedItems ?? 0),
        itemCount: bid.itemCount,
      }),
      won: won.length > 0,
      fellThrough: lost[0] && { reason: lost[0].struckReason!, backedOut: lost[0].backedOut === 1 },
      openedAt: toTimestamp(bid.openedAt),
    };
  }
  return {
    bidCount: bids.length,
    wonCount: new Set(standing.map(({ bidderId }) => bidderId)).size,
    backedOutCount: struck.filter(({ backedOut }) => backedOut === 1).length,
    // An award that fell through is listed however old it is.
    latest: bids.filter(({ bidderId }, index) => index < LATEST_DEALINGS || struckIds.has(bidderId)).map(dealingOf),
  };
}
