import {
  validityLabels,
  validityState,
  validUntil,
  type BidMark,
  type ComparedBid,
  type PublishedTender,
  type ValidityState,
} from '@tender/models';

import type { PillProps } from '@/components/ui/Pill';
import { useClock } from '@/hooks/core/useClock';
import type { Tone } from '@/styles/tokens';

export const markTones: Record<BidMark, Tone> = {
  isLowest: 'green',
  isFastest: 'blue',
  isBestRated: 'blue',
  overBudget: 'amber',
  unusuallyLow: 'amber',
};

export const validityPills: Record<ValidityState, PillProps | null> = {
  valid: null,
  expiring: { label: validityLabels.expiring, tone: 'amber' },
  expired: { label: validityLabels.expired, tone: 'red' },
};

export const lastValid = (bid: ComparedBid, tender: PublishedTender): number =>
  validUntil(Date.parse(tender.deadline), bid.validityDays);

export function useValidity(bid: ComparedBid, tender: PublishedTender): { until: number; state: ValidityState } {
  const until = lastValid(bid, tender);
  return { until, state: useClock((now) => validityState(until, now)) };
}
