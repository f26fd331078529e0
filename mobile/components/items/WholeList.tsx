import type { Item } from '@tender/models';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { shared } from '@/styles/shared';
import { palette, size, space } from '@/styles/tokens';

import { ListedItem } from './ListedItem';

/** All of a tender's items, drawn as they come into view. `header` scrolls away with them. */
export function WholeList({ items, header }: { items: Item[]; header: ReactElement }) {
  return (
    <FlatList
      data={items}
      tabIndex={0}
      windowSize={7}
      initialNumToRender={20}
      contentContainerStyle={[shared.column, styles.content]}
      ListHeaderComponentStyle={styles.header}
      ListHeaderComponent={header}
      renderItem={({ item, index }) => (
        <View style={styles.row}>
          <ListedItem item={item} index={index} previous={items[index - 1]} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: space.lg },
  header: { paddingBottom: space.md },
  row: { padding: space.md, borderBottomWidth: size.line, borderColor: palette.divider, backgroundColor: palette.card },
});
