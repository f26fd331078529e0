import type { OwnTenderDetail, Quote } from '@tender/models';

import { useRemote } from '@/hooks/core/useRemote';
import { useTask } from '@/hooks/core/useTask';
import { draftName } from '@/services/core/drafts';
import { drafts } from '@/services/core/writes';
import { quoteCalls } from '@/services/entities/quotes';
import { remember, remembered } from '@/stores/cache';
import { forgetFiles } from '@/stores/unsentFiles';
import type { Remote, Task } from '@/utils/viewState';

const NONE: Quote[] = [];

/** A tender that has no quotes is not asked for them. */
export function useQuotes({ id, quoteCount }: OwnTenderDetail): Remote<Quote[]> {
  const remote = useRemote(quoteCount > 0 ? quoteCalls.list(id) : null);
  return { ...remote, data: quoteCount > 0 ? remote.data?.items : NONE };
}

/** Shows what a write gave back, without waiting for the next read. */
export function keepQuote(tenderId: string, quote: Quote): void {
  const known = remembered(quoteCalls.list(tenderId))?.items ?? [];
  const isNew = !known.some(({ id }) => id === quote.id);
  const items = isNew ? [...known, quote] : known.map((each) => (each.id === quote.id ? quote : each));
  remember(quoteCalls.list(tenderId), { items, nextCursor: null });
}

export function useQuoteRemoval(quote: Quote, onDone: () => void): Task {
  async function remove(): Promise<void> {
    await quoteCalls.remove(quote);
    forgetFiles(quote.id);
    drafts.discard(draftName('bid', quote.id));
  }
  return useTask(remove, { done: 'Quote removed', onDone });
}
