import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, RefreshControl, StyleSheet, View } from 'react-native';

import { LinkButton } from '@/components/buttons/LinkButton';
import { Lines } from '@/components/layout/Lines';
import { Pending, StaleNote } from '@/components/layout/Loaded';
import { AppText } from '@/components/ui/AppText';
import { Spinner } from '@/components/ui/Spinner';
import { shared } from '@/styles/shared';
import { palette, size, space } from '@/styles/tokens';
import type { Feed } from '@/utils/viewState';

import { stuckAfter } from './pinning';

export interface CardFeedProps<Item> {
  source: Feed<Item>;
  renderItem: (item: Item) => ReactNode;
  empty: ReactElement;
  /** Scrolls away with the list. */
  header?: ReactNode;
  /** A heading is shown wherever this changes from one item to the next. */
  groupOf?: (item: Item) => string;
  /** Makes the items the rows of a table, as wide as the page, under these headings. */
  headings?: ReactElement;
}

/** A list with endless scroll, pull to refresh, and its loading, empty and error states. */
export function CardFeed<Item extends { id: string }>({
  source,
  renderItem,
  empty,
  header,
  groupOf,
  headings,
}: CardFeedProps<Item>) {
  const { items } = source;
  const [headerHeight, setHeaderHeight] = useState(0);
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
        <>
          <View
            onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
            style={[styles.header, headings && styles.overTable]}
          >
            {header}
            <StaleNote remote={source} />
          </View>
          {items.length > 0 && headings}
        </>
      }
      ListHeaderComponentStyle={headings && stuckAfter(headerHeight)}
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
      contentContainerStyle={[styles.content, !headings && [shared.column, styles.cards]]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: space.lg },
  cards: { gap: space.md, paddingBottom: size.roundButton + space.huge },
  header: { gap: space.sm },
  overTable: { paddingBottom: space.md },
});
