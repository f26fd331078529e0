import type { BidStatus, TenderBid } from '@tender/models';

import type { PillProps } from '@/components/ui/Pill';

export const bidPills: Record<BidStatus, PillProps> = {
  submitted: { label: 'Submitted', tone: 'blue' },
  awarded: { label: 'Awarded', tone: 'green' },
  lost: { label: 'Lost', tone: 'red' },
  withdrawn: { label: 'Withdrawn', tone: 'grey' },
};

export function bidPillOf({ status, tender }: TenderBid): PillProps {
  return status === 'submitted' && tender.status === 'cancelled'
    ? { label: 'Tender cancelled', tone: 'grey' }
    : bidPills[status];
}
