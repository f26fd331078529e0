import type { BidOrder, OwnTenderDetail } from '@tender/models';

import { useExports, type Exports } from '@/hooks/core/useExports';
import { tenderCalls } from '@/services/entities/tenders';

/** The record lists the bids in the order of the screen. */
export function useRecord(tender: OwnTenderDetail, order: BidOrder): Exports {
  return useExports(`${tender.purchaseReference} record`, (request) =>
    tenderCalls.record(tender.id, { ...order, ...request }),
  );
}
