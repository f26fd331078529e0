import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/styles/tokens';

/** Links that wrap. Each is as tall as a thumb needs, which is space enough between their lines. */
export function LinkRow({ children }: { children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.lg },
});
