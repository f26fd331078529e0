import {
  fromHundredths,
  PriceTable,
  sharesOf,
  validityState,
  validUntil,
  type AwardInput,
  type LineChoice,
  type Share,
} from '@tender/models';

import type { Row } from '../../../platform/database/tables';
import { conflict, found, invalid } from '../../../platform/refusal';
import type { TenderChange } from '../../../purchase/change';
import { published } from '../../../purchase/published';
import { openedBids } from '../../../purchase/seal';
import { linePricesOf } from '../../bids/offers';
import { quantitiesOf } from '../../tenders/items/rows';

type Candidate = Pick<Row<'bids'>, 'id' | 'supplierId' | 'price' | 'pricedItems'>;
export type WinningShare = Share & { supplierId: string };

async function awardableBid(
  { db, tender, now }: TenderChange,
  bidId: string,
  acceptExpired = false,
): Promise<Candidate> {
  const chosen = openedBids(db, tender.buyerId)
    .innerJoin('users', 'users.id', 'bids.supplierId')
    .select(['bids.id', 'supplierId', 'price', 'pricedItems', 'validityDays', 'setAside', 'deletedAt'])
    .where('tenders.id', '=', tender.id)
    .where('bids.id', '=', bidId);
  const bid = found(await chosen.executeTakeFirst(), 'bid');
  if (bid.setAside !== null) throw conflict('bid_set_aside', 'This bid is set aside, so it cannot be awarded.');
  if (bid.deletedAt !== null)
    throw conflict('supplier_deleted', 'This supplier has deleted its account, so its bid cannot be awarded.');
  if (!acceptExpired && validityState(validUntil(published(tender).deadline, bid.validityDays), now) === 'expired') {
    throw conflict(
      'bid_expired',
      'This bid is no longer valid. Confirm with the supplier that it stands, then accept it as expired.',
    );
  }
  return bid;
}

async function wholeShare(change: TenderChange, bidId: string, acceptExpired?: boolean): Promise<WinningShare> {
  const bid = await awardableBid(change, bidId, acceptExpired);
  const prices = (await linePricesOf(change.db, bid)) ?? [];
  return {
    bidId,
    supplierId: bid.supplierId,
    price: fromHundredths(bid.price),
    itemIds: prices.map(({ itemId }) => itemId),
  };
}

async function splitShares(
  change: TenderChange,
  choices: LineChoice[],
  acceptExpired?: boolean,
): Promise<WinningShare[]> {
  const { db, tender } = change;
  const chosen = new Map(choices.map(({ itemId, bidId }) => [itemId, bidId]));
  const bidIds = new Set(chosen.values());
  if (chosen.size < choices.length) throw invalid({ items: 'An item can be awarded only once.' });
  // Its suppliers priced the list as a whole, and have not agreed to sell a part of it.
  if (tender.partialBids === 0 && (bidIds.size > 1 || chosen.size < tender.itemCount))
    throw invalid({ items: 'This tender allows no part bids, so the whole list goes to one bid.' });

  const winners = [];
  for (const bidId of bidIds) {
    const bid = await awardableBid(change, bidId, acceptExpired);
    const prices = ((await linePricesOf(db, bid)) ?? []).filter(({ itemId }) => chosen.get(itemId) === bidId);
    winners.push({ id: bidId, supplierId: bid.supplierId, prices });
  }
  const priced = new Set(winners.flatMap(({ prices }) => prices.map(({ itemId }) => itemId)));
  const unpriced = choices.findIndex(({ itemId }) => !priced.has(itemId));
  if (unpriced >= 0) throw invalid({ [`items.${unpriced}.bidId`]: 'This bid gives no price for this item.' });

  const supplierIds = new Map(winners.map(({ id, supplierId }) => [id, supplierId]));
  const shares = sharesOf(new PriceTable(await quantitiesOf(db, tender.id), winners).lines(), choices);
  return shares.map((share) => ({ ...share, supplierId: supplierIds.get(share.bidId)! }));
}

/** What each winner gets under this award, the largest share first. */
export async function winningShares(
  change: TenderChange,
  { bidId, items, acceptExpired }: AwardInput,
): Promise<WinningShare[]> {
  if (items && bidId === undefined) return splitShares(change, items, acceptExpired);
  if (bidId !== undefined && !items) return [await wholeShare(change, bidId, acceptExpired)];
  throw invalid({ bidId: 'Name the winning bid as bidId, or a bid for each item as items.' });
}

/** The choices of an award of freed items. A bid that is named alone takes all of them that it priced. */
export async function freedChoices(
  change: TenderChange,
  input: AwardInput,
  freed: ReadonlySet<string>,
): Promise<LineChoice[]> {
  const shares = await winningShares(change, input);
  const asked = shares.flatMap(({ bidId, itemIds }) => itemIds.map((itemId) => ({ itemId, bidId })));
  const choices = asked.filter(({ itemId }) => freed.has(itemId));
  if (choices.length === 0 || (input.items && choices.length < asked.length))
    throw conflict('not_freed', 'Only the items of an award that fell through can be awarded now.');
  return choices;
}
