import {
  cancellationInput,
  extensionInput,
  extensionRefusal,
  type CancellationInput,
  type OwnTenderDetail,
} from '@tender/models';
import * as z from 'zod';

import { useEntry, type Entry } from '@/hooks/core/useEntry';
import { useTask } from '@/hooks/core/useTask';
import { serverNow } from '@/services/core/serverClock';
import { tenderCalls } from '@/services/entities/tenders';
import type { Task } from '@/utils/viewState';

import { discardTenderForm } from './tenderSaving';
import { keepTender } from './useTender';

type OnDone = (tender: OwnTenderDetail) => void;

export function useCancellation(id: string, done: string, onDone: OnDone): Entry<CancellationInput> {
  return useEntry({
    schema: cancellationInput,
    initial: { reason: '' },
    keepAs: `cancellation ${id}`,
    send: (input, options) => tenderCalls.cancel(id, input, options).then(keepTender),
    done,
    onDone,
  });
}

export function useDraftDeletion(id: string, onDone: () => void): Task {
  return useTask(() => tenderCalls.deleteDraft(id).then(() => discardTenderForm(id)), {
    done: 'Draft deleted',
    onDone,
  });
}

export function useDuplication(id: string, onDone: OnDone): Task {
  return useTask(() => tenderCalls.duplicate(id).then(keepTender), {
    done: 'Copied to a new draft',
    onDone,
    toast: true,
  });
}

export function useExtension(id: string, current: string, onDone: OnDone): Entry<{ deadline: string }> {
  return useEntry({
    schema: extensionInput.superRefine(({ deadline }, context) => {
      const message = extensionRefusal(Date.parse(deadline), Date.parse(current), serverNow());
      if (message) context.addIssue({ code: 'custom', path: ['deadline'], message });
    }),
    initial: { deadline: current },
    send: ({ deadline }) => tenderCalls.extend(id, deadline).then(keepTender),
    done: 'Deadline extended',
    onDone,
  });
}

/** With nothing left to deliver, completes the tender without its freed items. */
export function useCompletionWithout(id: string, onDone: OnDone): Task {
  return useTask(() => tenderCalls.complete(id, {}).then(keepTender), { done: 'Tender completed', onDone });
}

const completionForm = z.object({ delivery: z.enum(['on_time', 'late', 'unsaid']) });

export function useCompletion(id: string, awardId: string, onDone: OnDone): Entry<z.infer<typeof completionForm>> {
  return useEntry({
    schema: completionForm,
    initial: { delivery: 'unsaid' },
    send: ({ delivery }) =>
      tenderCalls
        .complete(id, { awardId, onTime: delivery === 'unsaid' ? undefined : delivery === 'on_time' })
        .then(keepTender),
    done: ({ status }) => (status === 'completed' ? 'Tender completed' : 'Delivery confirmed'),
    onDone,
  });
}
