import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { listSize, size, space } from '@/styles/tokens';

import { useAtDesk } from './useAtDesk';

/** The controls over a list: one under another on a phone, and in a line at a desk. */
export function Toolbar({ search, children }: { search?: ReactNode; children: ReactNode }) {
  const atDesk = useAtDesk();
  return (
    <View style={[styles.bar, atDesk && styles.line]}>
      {search ? <View style={atDesk && styles.search}>{search}</View> : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { rowGap: space.sm, columnGap: space.lg },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  search: { flexGrow: 1, flexBasis: listSize.search, maxWidth: size.narrowColumn },
});
