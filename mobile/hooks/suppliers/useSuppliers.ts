import type { Category, ListedSupplier, SupplierProfile } from '@tender/models';
import { useState } from 'react';

import { useFeed } from '@/hooks/core/useFeed';
import { useRemote } from '@/hooks/core/useRemote';
import { useSearch, type Search } from '@/hooks/core/useSearch';
import { supplierCalls } from '@/services/entities/suppliers';
import type { Feed, Remote } from '@/utils/viewState';

interface DirectoryFilter {
  category?: Category;
  minRating?: number;
}

export interface SupplierDirectory extends DirectoryFilter {
  feed: Feed<ListedSupplier>;
  search: Search;
  filter: (change: DirectoryFilter) => void;
  isFiltered: boolean;
}

/** With a tender, those already invited to it are marked. */
export function useDirectory(tenderId?: string): SupplierDirectory {
  const search = useSearch();
  const [filter, setFilter] = useState<DirectoryFilter>({});
  return {
    feed: useFeed(supplierCalls.search({ q: search.q, ...filter, tenderId })),
    search,
    ...filter,
    filter: (change) => setFilter({ ...filter, ...change }),
    isFiltered: Boolean(search.q || filter.category || filter.minRating),
  };
}

export const useSupplierProfile = (id: string): Remote<SupplierProfile> => useRemote(supplierCalls.profile(id));
