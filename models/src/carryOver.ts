// What of an offer still holds on the tender that follows its own.
import { pairedWithEarlier } from './followUp';
import type { Requirement } from './requirement';
import type { SharedTender } from './tender';

type Priced = Pick<SharedTender, 'currency' | 'itemCount' | 'quantity' | 'unit'>;

/** A single price carries over only where the currency and what it prices are unchanged. */
export function keepsSinglePrice(later: Priced, earlier: Priced): boolean {
  const isSameGoods = later.quantity === earlier.quantity && later.unit === earlier.unit;
  return later.itemCount === 0 && earlier.itemCount === 0 && later.currency === earlier.currency && isSameGoods;
}

/** Each requirement with the earlier one that asks the same, if there is one. */
export function pairedRequirements(
  later: readonly Requirement[],
  earlier: readonly Requirement[],
): [Requirement, Requirement | undefined][] {
  return pairedWithEarlier(later, earlier, ({ kind, text }) => `${kind} ${text}`);
}
