import { Fragment, type ReactNode } from 'react';

import { LinkButton } from '@/components/buttons/LinkButton';
import { AppText } from '@/components/ui/AppText';
import type { Feed } from '@/utils/viewState';

interface ShortFeedProps<Item> {
  source: Feed<Item>;
  renderItem: (item: Item, index: number) => ReactNode;
  empty?: string;
}

/** A list inside a card of a screen that scrolls as a whole. It grows on request. */
export function ShortFeed<Item extends object>({ source, renderItem, empty }: ShortFeedProps<Item>) {
  const note = source.data === undefined ? (source.failure?.message ?? 'Loading…') : source.items.length === 0 && empty;
  return (
    <>
      {source.items.map((item, index) => (
        <Fragment key={'id' in item ? String(item.id) : index}>{renderItem(item, index)}</Fragment>
      ))}
      {note ? (
        <AppText kind="small" tone="secondary">
          {note}
        </AppText>
      ) : null}
      {source.data === undefined && source.failure && (
        <LinkButton label="Retry" icon="refresh" onPress={source.reload} />
      )}
      {source.hasMore && <LinkButton label="Show more" icon="expand-more" onPress={source.loadMore} />}
    </>
  );
}
