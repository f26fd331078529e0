import { DEFAULT_PAGE, MAX_PAGE, type Page } from '@tender/models';
import { useRef, useState } from 'react';

import { read, type Source } from '@/services/core/calls';
import { remember, remembered } from '@/stores/cache';
import { asFailure, Failure } from '@/utils/failure';
import type { Feed } from '@/utils/viewState';

import { useRemote } from './useRemote';

const NO_ITEMS: never[] = [];

/** An item that moved between two reads would otherwise show twice. */
function joined<List extends Page<object>>(list: List, next: Page<object>): List {
  const idOf = (item: object): unknown => ('id' in item ? item.id : item);
  const known = new Set(list.items.map(idOf));
  return {
    ...list,
    items: [...list.items, ...next.items.filter((item) => !known.has(idOf(item)))],
    nextCursor: next.nextCursor,
    scrolled: true,
  };
}

/** Reads a list as far as it has been scrolled, so that a refresh does not move the reader. */
async function readAsFar<List extends Page<object>>(source: Source<List>): Promise<List> {
  const missing = (have: number): number => (remembered(source)?.items.length ?? 0) - have;
  const limit = (have: number): number => Math.min(MAX_PAGE, Math.max(DEFAULT_PAGE, missing(have)));
  let list = await read(source, { limit: limit(0) });
  while (list.nextCursor && missing(list.items.length) > 0) {
    list = joined(list, await read(source, { cursor: list.nextCursor, limit: limit(list.items.length) }));
  }
  return list;
}

const pathOf = (source: string | null): string | undefined => source?.split('?')[0];
const NOT_FILTERED = new Failure('blocked', 'This filter needs a connection. The list below is not filtered by it.');

/** A list that grows page by page. */
export function useFeed<List extends Page<object>>(source: Source<List> | null): Feed<List['items'][number], List> {
  const remote = useRemote(source, readAsFar);
  const loading = useRef(false);
  const [stuck, setStuck] = useState<{ list: List; failure: Failure }>();
  const list = remote.data;
  const [lastShown, setLastShown] = useState<Source<List> | null>(null);
  if (list && lastShown !== source) setLastShown(source);
  const isUnreachable = !list && remote.failure?.isUnanswered && pathOf(lastShown) === pathOf(source);
  const standIn = isUnreachable && lastShown ? remembered(lastShown) : undefined;

  async function loadMore(): Promise<void> {
    const cursor = list?.nextCursor;
    if (!source || !cursor || loading.current) return;
    loading.current = true;
    setStuck(undefined);
    try {
      const next = await read(source, { cursor });
      const current = remembered(source);
      if (current?.nextCursor === cursor) remember(source, joined(current, next));
    } catch (error) {
      setStuck({ list, failure: asFailure(error) });
    } finally {
      loading.current = false;
    }
  }

  return {
    ...remote,
    data: list ?? standIn,
    failure: standIn ? NOT_FILTERED : (remote.failure ?? (stuck?.list === list ? stuck?.failure : undefined)),
    items: (list ?? standIn)?.items ?? NO_ITEMS,
    reload() {
      setStuck(undefined);
      remote.reload();
    },
    hasMore: Boolean(list?.nextCursor),
    loadMore: () => void loadMore(),
  };
}
