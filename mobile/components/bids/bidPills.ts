import { bidResults, FELL_THROUGH, resultOf, type BidResult, type TenderBid } from '@tender/models';

import { decidedPill } from '@/components/tenders/wording';
import type { PillProps } from '@/components/ui/Pill';

export const bidPills: Record<BidResult, PillProps> = {
  submitted: { label: bidResults.submitted, tone: 'blue' },
  awarded: { label: bidResults.awarded, tone: 'green' },
  lost: { label: bidResults.lost, tone: 'red' },
  withdrawn: { label: bidResults.withdrawn, tone: 'grey' },
  cancelled: { label: bidResults.cancelled, tone: 'grey' },
};

export const fellThroughPill: PillProps = { label: FELL_THROUGH, tone: 'red' };

export function bidPillOf({ status, tender, fellThrough }: TenderBid): PillProps {
  if (tender.decidedElsewhere) return decidedPill;
  return fellThrough ? fellThroughPill : bidPills[resultOf(status, tender.status)];
}
