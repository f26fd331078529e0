import { useNavigation } from '@react-navigation/native';
import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAtDesk } from '@/components/layout/useAtDesk';
import { usePageSize } from '@/components/layout/usePageSize';
import { AppText } from '@/components/ui/AppText';
import { palette, radius, size, space } from '@/styles/tokens';

import { CardFeed, type CardFeedProps } from './CardFeed';
import { FeedRow, type FeedColumn, type RowAction } from './FeedRow';
import { HeadingRow, widthOfAll } from './TableRows';

interface TableFeedProps<Item> extends Omit<CardFeedProps<Item>, 'renderItem' | 'headings'> {
  label: string;
  columns: FeedColumn<Item>[];
  /** What a tap on an item does, as a card or as a row. */
  actionOf: (item: Item) => RowAction;
  renderCard: (item: Item, onPress: () => void) => ReactNode;
}

const heading = ({ key }: { key: string }) => (
  <AppText kind="tiny" tone="grey" bold style={styles.heading}>
    {key}
  </AppText>
);

/** A feed as cards, and at a desk as a table. It is one list either way, so a resize leaves its header as it is. */
export function TableFeed<Item extends { id: string }>(props: TableFeedProps<Item>) {
  const { label, columns, actionOf, renderCard, groupOf, ...feed } = props;
  const [navigation, atDesk, { width }, tableId] = [useNavigation(), useAtDesk(), usePageSize(), useId()];

  function card(item: Item): ReactNode {
    const action = actionOf(item);
    return renderCard(item, 'to' in action ? () => navigation.dispatch(action.to) : action.onPress);
  }
  if (!atDesk) return <CardFeed {...feed} groupOf={groupOf} renderItem={card} />;

  const { items } = feed.source;
  const allFit = widthOfAll(columns) + 2 * space.xxl <= width;
  const shown = columns.filter(({ isOptional }) => allFit || !isOptional);
  const rowId = ({ id }: Item): string => `${tableId}${id}`;
  return (
    <CardFeed
      {...feed}
      headings={
        // The rows scroll in one box with the search and the chips, which a table may not hold. So it owns them by id.
        <View role="table" aria-label={label} aria-owns={items.map(rowId).join(' ')} style={styles.headings}>
          <HeadingRow columns={shown} heading={heading} style={styles.headingRow} />
        </View>
      }
      renderItem={(item) => (
        <FeedRow id={rowId(item)} item={item} columns={shown} action={actionOf(item)} isLast={item === items.at(-1)} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  headings: {
    overflow: 'hidden',
    borderWidth: size.line,
    borderBottomWidth: 0,
    borderColor: palette.divider,
    borderTopLeftRadius: radius.sm,
    borderTopRightRadius: radius.sm,
  },
  headingRow: { paddingHorizontal: space.sm },
  heading: { paddingVertical: space.sm },
});
