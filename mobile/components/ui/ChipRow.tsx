import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { space } from '@/styles/tokens';

/** Chips that wrap, or with `scrolls` stay on one line and leave the room to the list below. */
export function ChipRow({ scrolls, children }: { scrolls?: boolean; children: ReactNode }) {
  if (!scrolls) return <View style={styles.wrapping}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bleed}
      contentContainerStyle={styles.line}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  bleed: { flexGrow: 0, marginHorizontal: -space.lg },
  line: { gap: space.sm, paddingHorizontal: space.lg },
});
