import { followUpMessage, shortlistInput, type OwnTenderDetail } from '@tender/models';
import { useRef } from 'react';
import * as z from 'zod';

import { useEntry, type Entry } from '@/hooks/core/useEntry';
import { timelyDeadline } from '@/hooks/tenders/tenderFormValues';
import { keepTender } from '@/hooks/tenders/useTender';
import { tenderCalls } from '@/services/entities/tenders';

const roundForm = z.object({
  bidIds: shortlistInput,
  deadline: z.custom<string | null>().pipe(timelyDeadline),
  message: followUpMessage,
});
type Round = z.output<typeof roundForm>;
export type RoundEntry = Entry<z.input<typeof roundForm>, Round>;

const shortlistOf = ({ finalists }: OwnTenderDetail): string[] => finalists.map(({ bidId }) => bidId);

/**
 * Drafts a final round of the first tender and publishes it. It carries on with `existing`, and after a failure with
 * the draft that it made, unless the shortlist has changed: a draft's finalists are fixed.
 */
export function useFinalRound(
  firstId: string,
  existing: OwnTenderDetail | undefined,
  onDone: (round: OwnTenderDetail) => void,
): RoundEntry {
  const held = useRef(existing);

  async function draftOf({ bidIds, deadline, message }: Round): Promise<OwnTenderDetail> {
    const draft = held.current;
    if (draft && shortlistOf(draft).sort().join() === [...bidIds].sort().join()) {
      if (draft.deadline === deadline && (draft.message ?? '') === message) return draft;
      return tenderCalls.edit(draft.id, { deadline, message }, { replaces: draft.version });
    }
    if (draft) await tenderCalls.deleteDraft(draft.id);
    held.current = undefined;
    return tenderCalls.followUp(firstId, { kind: 'final_round', bidIds, deadline, message });
  }

  return useEntry({
    schema: roundForm,
    initial: {
      bidIds: existing ? shortlistOf(existing) : [],
      deadline: existing?.deadline ?? null,
      message: existing?.message ?? '',
    },
    keepAs: `final round ${existing?.id ?? firstId}`,
    neverKeep: ['bidIds'],
    async send(round, options) {
      const draft = await draftOf(round);
      held.current = draft;
      return keepTender(await tenderCalls.publish(draft, options));
    },
    done: 'Final offers asked for',
    onDone,
  });
}
