import {
  SET_ASIDE,
  validityLabels,
  validityState,
  type BidMark,
  type ComparedBid,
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

/** Why a standing offer does not count. */
export const uncountedLabel = ({ setAside }: ComparedBid): string =>
  setAside === null ? 'Account deleted' : SET_ASIDE;

/** Validity matters only while the bid can win. */
export const validityAt = ({ canWin, validUntil }: ComparedBid, now: number): ValidityState =>
  canWin ? validityState(Date.parse(validUntil), now) : 'valid';

export const useValidity = (bid: ComparedBid): ValidityState => useClock((now) => validityAt(bid, now));
