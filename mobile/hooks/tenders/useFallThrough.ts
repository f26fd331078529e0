import { fallThroughInput, type Award, type FallThroughInput } from '@tender/models';
import * as z from 'zod';

import { useEntry, type Entry } from '@/hooks/core/useEntry';
import { bidCalls } from '@/services/entities/bids';
import { tenderCalls } from '@/services/entities/tenders';
import { forget } from '@/stores/cache';

import { keepTender } from './useTender';

const fallThroughForm = fallThroughInput.extend({
  backedOut: z
    .string()
    .transform((answer): boolean | undefined => (answer ? answer === 'yes' : undefined))
    .pipe(fallThroughInput.shape.backedOut),
});

/** Neither answer is chosen for the buyer, since a yes stays on the supplier's profile. */
export function useFallThrough(
  tenderId: string,
  { id: awardId, bidId }: Award,
  onDone: () => void,
): Entry<z.input<typeof fallThroughForm>, FallThroughInput> {
  return useEntry({
    schema: fallThroughForm,
    initial: { reason: '', backedOut: '' },
    keepAs: `fall through ${awardId}`,
    send: async (input, options) => {
      const tender = await tenderCalls.fallThrough(bidId, { ...input, awardId }, options);
      // The comparison that comes next must not show the struck bid as the winner.
      forget(bidCalls.compared(tenderId));
      return keepTender(tender);
    },
    done: 'Award struck',
    onDone,
  });
}
