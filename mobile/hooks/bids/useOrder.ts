import type { WhatWasAwarded } from '@tender/models';

import { useExports, type Exports } from '@/hooks/core/useExports';
import { bidCalls } from '@/services/entities/bids';

/** The lines of one award. */
export function useOrder({ id: awardId, bidId, number }: WhatWasAwarded): Exports {
  return useExports(`${number} order`, (options) => bidCalls.order(bidId, { ...options, awardId }));
}
