import { setImmediate as nextTurn } from 'node:timers/promises';

import {
  fromHundredths,
  PriceTable,
  sharesOf,
  validityState,
  validUntil,
  type AwardInput,
  type Bar,
  type Decision,
  type LineChoice,
  type LinePrice,
  type Share,
} from '@tender/models';

import { conflict, found, invalid, type Refusal } from '../../../platform/refusal';
import { aliasesOn } from '../../../purchase/parts';
import type { PurchaseChange } from '../../../purchase/purchaseChange';
import { linePricesOf } from '../../bids/offers';
import { quantitiesOf } from '../../tenders/items/rows';
import type { JudgedOffer } from '../offers';

export const barred: Record<Bar, () => Refusal> = {
  fell_through: () => conflict('bid_set_aside', "This supplier's award fell through. Choose another supplier's bid."),
  unconfirmed: () =>
    conflict('needs_confirming', 'The terms have changed since this quote was entered. Confirm it first.'),
  set_aside: () => conflict('bid_set_aside', 'This bid is set aside. Bring it back, or choose another.'),
  deleted: () => conflict('supplier_deleted', "This supplier has deleted its account. Choose another supplier's bid."),
};

function requireAwardable(offer: JudgedOffer, now: number, acceptExpired = false): void {
  if (offer.bar) throw barred[offer.bar]();
  if (acceptExpired || validityState(validUntil(offer.validFrom, offer.validityDays), now) !== 'expired') return;
  throw conflict(
    'bid_expired',
    'This bid is no longer valid. Confirm with the supplier that it stands, then accept it as expired.',
  );
}

function namedBidIds({ bidId, items }: AwardInput): string[] {
  if (items && bidId === undefined) return [...new Set(items.map((choice) => choice.bidId))];
  if (bidId !== undefined && !items) return [bidId];
  throw invalid({ bidId: 'Name the winning bid as bidId, or a bid for each item as items.' });
}

function requireSplit({ purchase: { contest } }: PurchaseChange, choices: LineChoice[], winners: JudgedOffer[]): void {
  if (new Set(choices.map(({ itemId }) => itemId)).size < choices.length)
    throw invalid({ items: 'An item can be awarded only once.' });
  // Its suppliers priced the list as a whole, and have not agreed to sell a part of it.
  if (contest.partialBids === 0 && (winners.length > 1 || choices.length < contest.itemCount))
    throw invalid({ items: 'This tender allows no part bids, so the whole list goes to one bid.' });
  if (new Set(winners.map(({ bidderId }) => bidderId)).size < winners.length)
    throw conflict('two_offers', 'An award takes one offer from each supplier. Choose its first or its final one.');
}

const notFreed = (): Refusal =>
  conflict('not_freed', 'An award never changes. You can award the items that no standing award holds.');

/** A bid that is named alone takes all that it priced or, once others hold awards, all the freed items among those. */
function wholeChoices({ standing, freedItemIds }: Decision, bidId: string, prices: LinePrice[]): LineChoice[] {
  const freed = new Set(freedItemIds);
  const taken = prices.filter(({ itemId }) => standing.length === 0 || freed.has(itemId));
  if (taken.length === 0) throw notFreed();
  return taken.map(({ itemId }) => ({ itemId, bidId }));
}

/** What each winner gets under this award, the largest share first, under the contest's item ids. */
export async function winningShares(
  change: PurchaseChange,
  decision: Decision,
  offers: JudgedOffer[],
  input: AwardInput,
): Promise<Share[]> {
  const { db, purchase } = change;
  const { contest } = purchase;
  const byId = new Map(offers.map((offer) => [offer.id, offer]));
  const winners = namedBidIds(input).map((id) => found(byId.get(id), 'bid'));
  const aliases = await aliasesOn(db, purchase, contest);
  const onContest = <Line extends { itemId: string }>(line: Line): Line => ({
    ...line,
    itemId: aliases.get(line.itemId) ?? line.itemId,
  });
  const split = input.items?.map(onContest);
  if (split) requireSplit(change, split, winners);
  for (const winner of winners) requireAwardable(winner, change.contest.now, input.acceptExpired);
  if (!split && contest.itemCount === 0)
    return winners.map(({ id, price }) => ({ bidId: id, price: fromHundredths(price), itemIds: [] }));

  const table = new PriceTable(await quantitiesOf(db, contest.id));
  const choices = split ?? [];
  for (const winner of winners) {
    const prices = (await linePricesOf(db, winner))?.map(onContest) ?? [];
    if (!split) choices.push(...wholeChoices(decision, winner.id, prices));
    const chosen = new Set(choices.filter(({ bidId }) => bidId === winner.id).map(({ itemId }) => itemId));
    table.add({ id: winner.id, prices: prices.filter(({ itemId }) => chosen.has(itemId)) });
    // The long lists of many winners would hold everyone else up.
    await nextTurn();
  }
  if (choices.some(({ itemId }) => decision.boughtItemIds.has(itemId))) throw notFreed();
  const shares = sharesOf(table.lines(), choices);
  const priced = new Set(shares.flatMap(({ itemIds }) => itemIds));
  const unpriced = choices.findIndex(({ itemId }) => !priced.has(itemId));
  if (unpriced >= 0) throw invalid({ [`items.${unpriced}.bidId`]: 'This bid gives no price for this item.' });
  return shares;
}
