import { fromHundredths, keepsSinglePrice, pairedItems, totalOfLines, type PreviousBid } from '@tender/models';

import { itemsOf } from './items/rows';
import type { Db } from '../../platform/database/tables';
import { tenderById } from '../../purchase/access';
import type { TenderRow } from '../../purchase/change';
import type { SupplierActor } from '../../purchase/context';
import { attachmentsOf } from '../attachments/queries';
import { carriedAnswers, linePricesOf } from '../bids/offers';
import { liveBidOf } from '../bids/queries';
import type { BidRow } from '../bids/views';

/** A price carries over only where the currency and what it prices are unchanged. */
async function carriedPrices(
  db: Db,
  bid: BidRow,
  earlier: TenderRow,
  tender: TenderRow,
): Promise<Pick<PreviousBid, 'price' | 'prices'>> {
  if (tender.itemCount === 0) return { price: keepsSinglePrice(tender, earlier) ? fromHundredths(bid.price) : null };
  const isSameCurrency = earlier.currency === tender.currency;
  const given = new Map(((isSameCurrency && (await linePricesOf(db, bid))) || []).map((line) => [line.itemId, line]));
  const items = await itemsOf(db, tender.id);
  const prices = pairedItems(items, await itemsOf(db, earlier.id)).flatMap(([item, same]) => {
    const line = same && given.get(same.id);
    return line ? [{ ...line, itemId: item.id }] : [];
  });
  return { price: prices.length > 0 ? totalOfLines(items, prices) : null, prices };
}

/** The supplier's own latest bid on the tenders that this one follows, fitted to this one. */
export async function previousBidOf(db: Db, supplier: SupplierActor, tender: TenderRow): Promise<PreviousBid | null> {
  for (let earlier = tender; earlier.follows !== null;) {
    earlier = await tenderById(db, earlier.follows);
    const bid = await liveBidOf(db, supplier, earlier.id);
    if (!bid) continue;
    return {
      id: bid.id,
      tenderId: earlier.id,
      ...(await carriedPrices(db, bid, earlier, tender)),
      deliveryDays: bid.deliveryDays,
      validityDays: bid.validityDays,
      note: bid.note,
      answers: carriedAnswers(bid, earlier, tender),
      attachments: await attachmentsOf(db, bid.id),
    };
  }
  return null;
}
