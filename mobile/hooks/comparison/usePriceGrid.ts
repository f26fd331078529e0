import { isSetAside, type Basket, type ComparedBid, type PriceGrid, type PublishedTenderDetail } from '@tender/models';
import { useCallback, useMemo } from 'react';

import { useRemote } from '@/hooks/core/useRemote';
import { useItems } from '@/hooks/items/useItems';
import { read, type Source } from '@/services/core/calls';
import { tenderCalls } from '@/services/entities/tenders';
import { markUnsaved, remembered } from '@/stores/cache';
import { itemRowsOf, type ItemRow } from '@/utils/gridRows';
import type { Remote } from '@/utils/viewState';

const MOST_SAVED_PRICES = 1000;

export interface PricedList {
  rows: ItemRow[];
  baskets: Basket[];
}

const isLarge = ({ items }: PriceGrid): boolean =>
  items.reduce((count, { prices }) => count + prices.length, 0) > MOST_SAVED_PRICES;

/** Opened prices never change, but their marks and baskets depend on which bids are set aside. */
type KeptGrid = PriceGrid & { without?: string };

/** A large grid is read again only when that changes, and stays off the device's storage. */
async function loadGrid(source: Source<KeptGrid>, without: string): Promise<KeptGrid> {
  const known = remembered(source);
  const grid = known?.without === without && isLarge(known) ? known : { ...(await read(source)), without };
  if (isLarge(grid)) markUnsaved(grid);
  return grid;
}

/** For an opened tender with items. A grid from before a bid was set aside or brought back is never shown. */
export function usePriceGrid(tender: PublishedTenderDetail, bids: ComparedBid[]): Remote<PricedList> {
  const list = useItems(tender);
  const without = bids
    .filter(isSetAside)
    .map(({ id }) => id)
    .sort()
    .join();
  const load = useCallback((source: Source<KeptGrid>) => loadGrid(source, without), [without]);
  const remote = useRemote<KeptGrid>(tenderCalls.itemPrices(tender.id), load);
  const grid = remote.data?.without === without ? remote.data : undefined;
  const data = useMemo(
    () => list.data && grid && { rows: itemRowsOf(list.data.items, grid.items), baskets: grid.baskets },
    [list.data, grid],
  );
  return { ...remote, data, failure: remote.failure ?? list.failure };
}
