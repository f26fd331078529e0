import { useExports, type Exports } from '@/hooks/core/useExports';
import { bidCalls } from '@/services/entities/bids';

/** The lines that a bid won. */
export function useOrder(reference: string, bidId: string): Exports {
  return useExports(`${reference} order`, (options) => bidCalls.order(bidId, options));
}
