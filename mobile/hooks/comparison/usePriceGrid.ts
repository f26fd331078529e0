import type { Basket, ComparedBid, PriceGrid, PublishedTenderDetail } from '@tender/models';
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

/** The grid depends on which offers stand, which of those count, and when a quote was last changed. */
type KeptGrid = PriceGrid & { basis?: string };

/** A large grid is read again only when that changes, and stays off the device's storage. */
async function loadGrid(source: Source<KeptGrid>, basis: string): Promise<KeptGrid> {
  const known = remembered(source);
  const grid = known?.basis === basis && isLarge(known) ? known : { ...(await read(source)), basis };
  if (isLarge(grid)) markUnsaved(grid);
  return grid;
}

/** For an opened tender with items. A grid of other offers than these is never shown. */
export function usePriceGrid(tender: PublishedTenderDetail, bids: ComparedBid[]): Remote<PricedList> {
  const list = useItems(tender);
  const basis = bids
    .map(({ id, counts, updatedAt }) => `${id} ${counts} ${updatedAt}`)
    .sort()
    .join();
  const load = useCallback((source: Source<KeptGrid>) => loadGrid(source, basis), [basis]);
  const remote = useRemote<KeptGrid>(tenderCalls.itemPrices(tender.id), load);
  const grid = remote.data?.basis === basis ? remote.data : undefined;
  const data = useMemo(
    () => list.data && grid && { rows: itemRowsOf(list.data.items, grid.items), baskets: grid.baskets },
    [list.data, grid],
  );
  return { ...remote, data, failure: remote.failure ?? list.failure };
}
