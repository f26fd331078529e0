import type { OwnTenderDetail } from '@tender/models';

import { useTender } from '@/hooks/tenders/useTender';
import { otherRoundId } from '@/utils/rounds';

/** The other of a purchase's two rounds, unless there is none or it has been cancelled. */
export function useOtherRound(tender: OwnTenderDetail): OwnTenderDetail | undefined {
  const other = useTender<OwnTenderDetail>(otherRoundId(tender)).data;
  return other?.status === 'cancelled' ? undefined : other;
}
