import { awardInput, type AwardInput } from '@tender/models';

import { useEntry, type Entry } from '@/hooks/core/useEntry';
import { keepTender } from '@/hooks/tenders/useTender';
import { drafts } from '@/services/core/writes';
import { tenderCalls } from '@/services/entities/tenders';

import { splitName } from './useSplit';

const TO_A_QUOTE = 'Awarded. The supplier of a quote is not told, so tell it yourself.';

/** The winners are no part of the form, so that an earlier choice never comes back with a reason that was kept. */
export function useAward(
  tenderId: string,
  winners: Pick<AwardInput, 'bidId' | 'items'>,
  onDone: () => void,
  done = 'Awarded. The bidders have been told.',
): Entry<AwardInput> {
  const chosenIds = new Set(winners.items?.map(({ bidId }) => bidId) ?? [winners.bidId]);
  return useEntry({
    schema: awardInput,
    initial: { reason: '', messageToOthers: '', shareRank: false, acceptExpired: false },
    keepAs: `award ${winners.bidId ?? tenderId}`,
    neverKeep: ['acceptExpired'],
    send(input, options) {
      const ended = [...(options.drafts ?? []), drafts.forSending(splitName(tenderId))];
      return tenderCalls.award(tenderId, { ...input, ...winners }, { drafts: ended }).then(keepTender);
    },
    done: ({ awards }) =>
      awards.some(({ enteredByBuyer, bidId }) => enteredByBuyer && chosenIds.has(bidId)) ? TO_A_QUOTE : done,
    onDone,
  });
}
