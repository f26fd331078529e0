import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { size, space } from '@/styles/tokens';

/** Where a row would be far too wide for its buttons, they keep together at its end. */
export const CompactButtonsContext = createContext(false);

export function ButtonRow({ children }: { children: ReactNode }) {
  return <View style={[styles.row, use(CompactButtonsContext) && styles.compact]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  compact: { alignSelf: 'flex-end', minWidth: size.footerButtons, maxWidth: '100%' },
});
