import type { HistoryEntry, TenderDetail } from '@tender/models';
import { useEffect } from 'react';

import { useClock } from '@/hooks/core/useClock';
import { useFeed } from '@/hooks/core/useFeed';
import { useRemote } from '@/hooks/core/useRemote';
import { tenderCalls } from '@/services/entities/tenders';
import { refreshAll, remember } from '@/stores/cache';
import type { Feed, Remote } from '@/utils/viewState';

/** A tender, read again at its deadline so that it opens by itself. A screen of one role names that role's type. */
export function useTender<Detail extends TenderDetail = TenderDetail>(id: string | undefined): Remote<Detail> {
  const tender = useRemote(id ? tenderCalls.one<Detail>(id) : null);
  const deadline = tender.data?.status === 'published' ? tender.data.deadline : null;
  const isDue = useClock((now) => deadline !== null && now >= Date.parse(deadline));
  useEffect(() => (isDue ? refreshAll() : undefined), [isDue]);
  return tender;
}

/** Shows what a write gave back, without waiting for the next read. */
export function keepTender<Detail extends TenderDetail>(tender: Detail): Detail {
  remember(tenderCalls.one(tender.id), tender);
  return tender;
}

export const useHistory = (id: string): Feed<HistoryEntry> => useFeed(tenderCalls.history(id));
