import type { ReactElement, ReactNode } from 'react';
import { FlatList, RefreshControl, StyleSheet } from 'react-native';

import { LinkButton } from '@/components/buttons/LinkButton';
import { Lines } from '@/components/layout/Lines';
import { Pending, StaleNote } from '@/components/layout/Loaded';
import { AppText } from '@/components/ui/AppText';
import { Spinner } from '@/components/ui/Spinner';
import { shared } from '@/styles/shared';
import { palette, size, space } from '@/styles/tokens';
import type { Feed } from '@/utils/viewState';

interface CardFeedProps<Item> {
  source: Feed<Item>;
  renderItem: (item: Item) => ReactNode;
  empty: ReactElement;
  /** Scrolls away with the list. */
  header?: ReactNode;
  /** A heading is shown wherever this changes from one item to the next. */
  groupOf?: (item: Item) => string;
}

/** A list with endless scroll, pull to refresh, and its loading, empty and error states. */
export function CardFeed<Item extends { id: string }>({
  source,
  renderItem,
  empty,
  header,
  groupOf,
}: CardFeedProps<Item>) {
  const { items } = source;
  return (
    <FlatList
      data={items}
      tabIndex={0}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => {
        const previous = items[index - 1];
        const startsGroup = groupOf && (!previous || groupOf(previous) !== groupOf(item));
        return (
          <Lines>
            {startsGroup && (
              <AppText role="heading" kind="small" tone="secondary" bold>
                {groupOf(item)}
              </AppText>
            )}
            {renderItem(item)}
          </Lines>
        );
      }}
      ListHeaderComponent={
        <Lines>
          {header}
          <StaleNote remote={source} />
        </Lines>
      }
      ListEmptyComponent={source.data === undefined ? <Pending remote={source} /> : empty}
      ListFooterComponent={
        source.hasMore ? (
          source.failure ? (
            <LinkButton centred label="Show more" icon="expand-more" onPress={source.loadMore} />
          ) : (
            <Spinner />
          )
        ) : null
      }
      windowSize={7}
      onEndReached={source.loadMore}
      refreshControl={
        <RefreshControl
          refreshing={source.reloading}
          onRefresh={source.reload}
          tintColor={palette.teal}
          colors={[palette.teal]}
        />
      }
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[shared.column, styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.md, padding: space.lg, paddingBottom: size.roundButton + space.huge },
});
