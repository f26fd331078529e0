import type { OfferedTender } from '@tender/models';

import { carriedBid } from '@/hooks/bids/bidFormValues';
import type { FormLine } from '@/utils/typedLines';

import { useCorrected } from './useCorrection';

/** Tells the lines that an earlier bid could not fill in. One that a part bid had left out is not among them. */
export function useNeedsNewPrice(tender: OfferedTender): (line: FormLine) => boolean {
  const corrected = useCorrected(tender).data;
  if (!carriedBid(tender)) return () => false;
  const isEveryLine = !tender.partialBids || (corrected && corrected.earlier.currency !== tender.currency);
  const addedIds = new Set(corrected?.changes.items.added.map(({ id }) => id));
  return ({ item, offered }) => !offered && (isEveryLine || addedIds.has(item.id));
}
