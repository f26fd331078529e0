import {
  DAY,
  toTimestamp,
  type BrowsedTender,
  type Category,
  type Need,
  type OwnTender,
  type OwnTenderPage,
  type TenderStatus,
} from '@tender/models';
import { useState } from 'react';

import { useFeed } from '@/hooks/core/useFeed';
import { useSearch, type Search } from '@/hooks/core/useSearch';
import { serverNow } from '@/services/core/serverClock';
import { tenderCalls } from '@/services/entities/tenders';
import { useCache } from '@/stores/cache';
import type { Feed } from '@/utils/viewState';

interface Narrowing {
  status?: TenderStatus;
  need?: Need;
}

interface MyTenders extends Narrowing {
  feed: Feed<OwnTender>;
  needs: OwnTenderPage['needs'];
  search: Search;
  narrow: (narrowing: Narrowing) => void;
  isFiltered: boolean;
  /** The buyer has no tenders at all. */
  hasNone: boolean;
  /** There is one on the first page, or there are more pages. */
  mayHaveAwards: boolean;
}

export function useMyTenders(): MyTenders {
  const search = useSearch();
  const [narrowing, narrow] = useState<Narrowing>({});
  const feed = useFeed(tenderCalls.own({ q: search.q, ...narrowing }));
  // While a new filter loads, the strip keeps the counts of the whole list rather than vanish.
  const whole = useCache((state) => state.answers.get(tenderCalls.own({})) as OwnTenderPage | undefined);
  return {
    feed,
    needs: (feed.data ?? whole)?.needs,
    search,
    ...narrowing,
    narrow,
    isFiltered: Boolean(search.q || narrowing.status || narrowing.need),
    hasNone: whole?.items.length === 0,
    mayHaveAwards: Boolean(whole?.nextCursor || whole?.items.some(({ winner }) => winner)),
  };
}

interface BrowseFilter {
  category?: Category;
  invited?: boolean;
  withinDays?: number;
}

interface Browsing extends BrowseFilter {
  feed: Feed<BrowsedTender>;
  search: Search;
  filter: (change: BrowseFilter) => void;
}

export function useBrowse(): Browsing {
  const search = useSearch();
  const [{ withinDays, ...query }, setFilter] = useState<BrowseFilter & { deadlineBefore?: string }>({});
  const filter = (change: BrowseFilter): void => {
    const next = { withinDays, ...query, ...change };
    setFilter({
      ...next,
      deadlineBefore: next.withinDays ? toTimestamp(serverNow() + next.withinDays * DAY) : undefined,
    });
  };
  return { feed: useFeed(tenderCalls.browse({ q: search.q, ...query })), search, withinDays, ...query, filter };
}
