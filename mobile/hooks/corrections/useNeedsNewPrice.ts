import type { Sender } from '@/hooks/bids/sender';
import type { FormLine } from '@/utils/typedLines';

import { useCorrected } from './useCorrection';

/** Tells the lines that an earlier offer could not fill in. One that a part bid had left out is not among them. */
export function useNeedsNewPrice({ tender, carried }: Sender): (line: FormLine) => boolean {
  const corrected = useCorrected(tender.viewer === 'supplier' ? tender : undefined).data;
  if (!carried) return () => false;
  const isEveryLine = !tender.partialBids || (corrected && corrected.earlier.currency !== tender.currency);
  const addedIds = new Set(corrected?.changes.items.added.map(({ id }) => id));
  return ({ item, offered }) => !offered && (isEveryLine || addedIds.has(item.id));
}
