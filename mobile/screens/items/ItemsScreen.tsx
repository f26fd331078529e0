import { counted, type TenderDetail } from '@tender/models';
import { FlatList, StyleSheet, View } from 'react-native';

import { ListedItem } from '@/components/items/ListedItem';
import { Lines } from '@/components/layout/Lines';
import { Loaded, StaleNote } from '@/components/layout/Loaded';
import { ScreenShell } from '@/components/layout/ScreenShell';
import { titleOf } from '@/components/tenders/wording';
import { AppText } from '@/components/ui/AppText';
import { useItems } from '@/hooks/items/useItems';
import { useTender } from '@/hooks/tenders/useTender';
import type { StackProps } from '@/navigation/routes';
import { shared } from '@/styles/shared';
import { palette, size, space } from '@/styles/tokens';

function WholeList({ tender }: { tender: TenderDetail }) {
  const remote = useItems(tender);
  return (
    <Loaded remote={remote}>
      {({ items }) => (
        <ScreenShell fixed>
          <FlatList
            data={items}
            tabIndex={0}
            windowSize={7}
            initialNumToRender={20}
            contentContainerStyle={[shared.column, styles.content]}
            ListHeaderComponentStyle={styles.header}
            ListHeaderComponent={
              <Lines gap="xs">
                <StaleNote remote={remote} />
                <AppText kind="heading">{titleOf(tender)}</AppText>
                <AppText tone="secondary">{counted(items.length, 'item')}</AppText>
              </Lines>
            }
            renderItem={({ item, index }) => (
              <View style={styles.row}>
                <ListedItem item={item} index={index} previous={items[index - 1]} />
              </View>
            )}
          />
        </ScreenShell>
      )}
    </Loaded>
  );
}

export function ItemsScreen({ route }: StackProps<'Items'>) {
  return <Loaded remote={useTender(route.params.id)}>{(tender) => <WholeList tender={tender} />}</Loaded>;
}

const styles = StyleSheet.create({
  content: { padding: space.lg },
  header: { paddingBottom: space.md },
  row: { padding: space.md, borderBottomWidth: size.line, borderColor: palette.divider, backgroundColor: palette.card },
});
