import { tenderChanges, type OfferedTender, type OwnTenderDetail, type TenderChanges } from '@tender/models';
import { useMemo } from 'react';

import { useClock } from '@/hooks/core/useClock';
import { useTask } from '@/hooks/core/useTask';
import { useItems } from '@/hooks/items/useItems';
import { keepTender, useTender } from '@/hooks/tenders/useTender';
import { draftName } from '@/services/core/drafts';
import { drafts } from '@/services/core/writes';
import { tenderCalls } from '@/services/entities/tenders';
import { without } from '@/utils/drafts';
import type { Remote, Task } from '@/utils/viewState';

export function useCorrecting(id: string, onDone: (draft: OwnTenderDetail) => void): Task {
  return useTask(() => tenderCalls.followUp(id, { kind: 'correction' }).then(keepTender), {
    done: 'Correction drafted',
    onDone,
    toast: true,
  });
}

/** For the draft of a correction, which can be published only while its original runs. */
export function useOriginal(tender: OwnTenderDetail | undefined): { endsAt: number; hasEnded: boolean } | undefined {
  const isDrafted = tender?.status === 'draft' && tender.followUpKind === 'correction';
  const original = isDrafted ? tender.parts.find(({ id }) => id === tender.follows) : undefined;
  const endsAt = Date.parse(original?.deadline ?? '');
  const isDue = useClock((now) => now >= endsAt);
  return original && { endsAt, hasEnded: isDue || original.status !== 'published' };
}

export function useDetaching(id: string): Task {
  async function detach(): Promise<void> {
    keepTender(await tenderCalls.detach(id));
    // Only a follow-up has a message.
    drafts.revise(draftName('tender', id), (draft) => without(draft, 'message'));
  }
  return useTask(detach, { done: 'It is now a new tender', toast: true });
}

export interface Corrected {
  earlier: OfferedTender;
  changes: TenderChanges;
}

/** The tender to compare a correction with: the one that this supplier last bid on, or else the one just before. */
export const correctedIdOf = ({ followUpKind, follows, previousBid }: OfferedTender): string | undefined =>
  followUpKind === 'correction' ? (previousBid?.tenderId ?? follows ?? undefined) : undefined;

export function useCorrected(tender: OfferedTender | undefined): Remote<Corrected> {
  const remote = useTender<OfferedTender>(tender && correctedIdOf(tender));
  const earlier = remote.data;
  const [before, now] = [useItems(earlier), useItems(earlier && tender)];
  const [itemsBefore, items] = [before.data?.items, now.data?.items];
  const data = useMemo(
    () =>
      tender &&
      earlier &&
      itemsBefore &&
      items && { earlier, changes: tenderChanges({ ...earlier, items: itemsBefore }, { ...tender, items }) },
    [earlier, itemsBefore, tender, items],
  );
  return { ...remote, data, failure: remote.failure ?? before.failure ?? now.failure };
}
