import { bidResults, resultOf, type BidResult, type TenderBid } from '@tender/models';

import type { PillProps } from '@/components/ui/Pill';

export const bidPills: Record<BidResult, PillProps> = {
  submitted: { label: bidResults.submitted, tone: 'blue' },
  awarded: { label: bidResults.awarded, tone: 'green' },
  lost: { label: bidResults.lost, tone: 'red' },
  withdrawn: { label: bidResults.withdrawn, tone: 'grey' },
  cancelled: { label: bidResults.cancelled, tone: 'grey' },
};

export function bidPillOf({ status, tender }: TenderBid): PillProps {
  return bidPills[resultOf(status, tender.status)];
}
