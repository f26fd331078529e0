import { fallThroughInput, fallThroughRequest, type Award, type FallThroughRequest } from '@tender/models';
import * as z from 'zod';

import { useEntry, type Entry } from '@/hooks/core/useEntry';
import { bidCalls } from '@/services/entities/bids';
import { tenderCalls } from '@/services/entities/tenders';
import { forget } from '@/stores/cache';

import { keepTender } from './useTender';

const formOf = (request: typeof fallThroughInput | typeof fallThroughRequest) =>
  fallThroughInput.extend({
    backedOut: z
      .string()
      .transform((answer): boolean | undefined => (answer ? answer === 'yes' : undefined))
      .pipe(request.shape.backedOut as z.ZodType<boolean | undefined, boolean | undefined>),
  });
const [bidForm, quoteForm] = [formOf(fallThroughInput), formOf(fallThroughRequest)];

/** Neither answer is chosen for the buyer, since a yes stays on the supplier's profile. */
export function useFallThrough(
  tenderId: string,
  { id: awardId, bidId, enteredByBuyer }: Award,
  onDone: () => void,
): Entry<z.input<typeof bidForm>, FallThroughRequest> {
  return useEntry({
    schema: enteredByBuyer ? quoteForm : bidForm,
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
