import type { ItemList, SharedTender } from '@tender/models';
import { useCallback } from 'react';

import { useRemote } from '@/hooks/core/useRemote';
import { read, type Source } from '@/services/core/calls';
import { itemCalls } from '@/services/entities/items';
import { remember, remembered } from '@/stores/cache';
import type { Remote } from '@/utils/viewState';

type Listed = Pick<SharedTender, 'id' | 'itemCount' | 'status' | 'termsVersion' | 'updatedAt'>;
type KeptList = ItemList & { edition?: string };

const NO_ITEMS: ItemList = { items: [], termsVersion: 0 };

/** A draft changes without a new version of its terms. */
const editionOf = ({ status, termsVersion, updatedAt }: Listed): string =>
  status === 'draft' ? updatedAt : String(termsVersion);

async function listAt(source: Source<KeptList>, edition: string | undefined): Promise<KeptList> {
  const known = remembered(source);
  return known && known.edition === edition ? known : { ...(await read(source)), edition };
}

/** The list that belongs to this state of the tender, or a later one. */
export async function currentItems(tender: Listed): Promise<ItemList> {
  if (tender.itemCount === 0) return NO_ITEMS;
  const source = itemCalls.list(tender.id);
  const list = await listAt(source, editionOf(tender));
  remember(source, list);
  // The cache keeps the identity of an answer that has not changed.
  return remembered(source) ?? list;
}

/**
 * A tender's items. A list can be megabytes long, so it is read again only once the terms have changed. Until the new
 * one has come, `data` is the earlier list and `isStale` says so.
 */
export function useItems(tender: Listed | undefined): Remote<ItemList> & { isStale: boolean } {
  const edition = tender && editionOf(tender);
  const load = useCallback((source: Source<KeptList>) => listAt(source, edition), [edition]);
  const remote = useRemote<KeptList>(tender?.itemCount ? itemCalls.list(tender.id) : null, load);
  if (tender?.itemCount === 0) return { ...remote, data: NO_ITEMS, isStale: false };
  return { ...remote, isStale: remote.data !== undefined && remote.data.edition !== edition };
}

/** Shows the list that a write gave back, without reading it again. */
export function keepItems(tender: Listed, { items, termsVersion }: ItemList): void {
  remember<KeptList>(itemCalls.list(tender.id), { items, termsVersion, edition: editionOf(tender) });
}
