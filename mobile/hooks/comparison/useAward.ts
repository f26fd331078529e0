import { awardInput, type AwardInput } from '@tender/models';

import { useEntry, type Entry } from '@/hooks/core/useEntry';
import { keepTender } from '@/hooks/tenders/useTender';
import { tenderCalls } from '@/services/entities/tenders';

export function useAward(tenderId: string, bidId: string, onDone: () => void): Entry<AwardInput> {
  return useEntry({
    schema: awardInput,
    initial: { bidId, reason: '', messageToOthers: '', shareRank: false, acceptExpired: false },
    keepAs: `award ${bidId}`,
    neverKeep: ['acceptExpired'],
    send: (input) => tenderCalls.award(tenderId, input).then(keepTender),
    done: 'Awarded. The bidders have been told.',
    onDone,
  });
}
