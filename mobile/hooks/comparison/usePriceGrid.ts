import type { Basket, PriceGrid, PublishedTenderDetail } from '@tender/models';
import { useMemo } from 'react';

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

/** Opened prices never change, so a large grid is read once while the app runs, and stays off the device's storage. */
async function loadGrid(source: Source<PriceGrid>): Promise<PriceGrid> {
  const known = remembered(source);
  const grid = known && isLarge(known) ? known : await read(source);
  if (isLarge(grid)) markUnsaved(grid);
  return grid;
}

/** For an opened tender with items. */
export function usePriceGrid(tender: PublishedTenderDetail): Remote<PricedList> {
  const list = useItems(tender);
  const grid = useRemote(tenderCalls.itemPrices(tender.id), loadGrid);
  const data = useMemo(
    () => list.data && grid.data && { rows: itemRowsOf(list.data.items, grid.data.items), baskets: grid.data.baskets },
    [list.data, grid.data],
  );
  return { ...grid, data, failure: grid.failure ?? list.failure };
}
