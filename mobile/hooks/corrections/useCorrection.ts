import { tenderChanges, type OfferedTender, type OwnTenderDetail, type TenderChanges } from '@tender/models';
import { useMemo } from 'react';

import { useTask } from '@/hooks/core/useTask';
import { useItems } from '@/hooks/items/useItems';
import { keepTender, useTender } from '@/hooks/tenders/useTender';
import { tenderCalls } from '@/services/entities/tenders';
import type { Remote, Task } from '@/utils/viewState';

export function useCorrecting(id: string, onDone: (draft: OwnTenderDetail) => void): Task {
  return useTask(() => tenderCalls.followUp(id, { kind: 'correction' }).then(keepTender), {
    done: 'Correction drafted',
    onDone,
    toast: true,
  });
}

export interface Corrected {
  earlier: OfferedTender;
  changes: TenderChanges;
}

/** The tender to compare a correction with: the one that this supplier last bid on, or else the one just before. */
export const correctedIdOf = ({ followUpKind, follows, previousBid }: OfferedTender): string | undefined =>
  followUpKind === 'correction' ? (previousBid?.tenderId ?? follows ?? undefined) : undefined;

export function useCorrected(tender: OfferedTender): Remote<Corrected> {
  const remote = useTender<OfferedTender>(correctedIdOf(tender));
  const earlier = remote.data;
  const [before, now] = [useItems(earlier), useItems(earlier && tender)];
  const [itemsBefore, items] = [before.data?.items, now.data?.items];
  const data = useMemo(
    () =>
      earlier &&
      itemsBefore &&
      items && { earlier, changes: tenderChanges({ ...earlier, items: itemsBefore }, { ...tender, items }) },
    [earlier, itemsBefore, tender, items],
  );
  return { ...remote, data, failure: remote.failure ?? before.failure ?? now.failure };
}
