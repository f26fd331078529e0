import { outcomeLabels, type BidOutcome, type TenderBid } from '@tender/models';

import { replacedPill } from '@/components/tenders/wording';
import type { PillProps } from '@/components/ui/Pill';
import type { Tone } from '@/styles/tokens';

const outcomeTones: Record<BidOutcome, Tone> = {
  submitted: 'blue',
  withdrawn: 'grey',
  cancelled: 'grey',
  awarded: 'green',
  other_offer_won: 'grey',
  fell_through: 'red',
  lost: 'red',
};

export const outcomePill = (outcome: BidOutcome): PillProps => ({
  label: outcomeLabels[outcome],
  tone: outcomeTones[outcome],
});

export const bidPillOf = ({ outcome, tender }: TenderBid): PillProps =>
  outcome === 'cancelled' && tender.replaced ? replacedPill : outcomePill(outcome);
