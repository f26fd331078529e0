import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { shared } from '@/styles/shared';
import { size, space } from '@/styles/tokens';

import { useAtDesk } from './useAtDesk';

/** Two of Pane: one under the other on a phone, and side by side at a desk, where `reversed` puts the first at the right. */
export function Columns({ reversed, children }: { reversed?: boolean; children: ReactNode }) {
  const atDesk = useAtDesk();
  return <View style={[styles.spaced, atDesk && (reversed ? styles.reversed : styles.across)]}>{children}</View>;
}

/** The `side` one is the narrower. */
export function Pane({ side, children }: { side?: boolean; children: ReactNode }) {
  const atDesk = useAtDesk();
  return <View style={[styles.spaced, atDesk && (side ? styles.side : styles.main)]}>{children}</View>;
}

interface IntroducedListProps {
  /** A resize moves it to another place in the tree, so it must hold nothing typed. */
  introduction: ReactNode;
  /** Draws the list, which scrolls by itself, with `header` at its top. */
  children: (header: ReactNode) => ReactNode;
}

/** A long list whose introduction heads it on a phone, and stays in view beside it at a desk. */
export function IntroducedList({ introduction, children }: IntroducedListProps) {
  const atDesk = useAtDesk();
  return (
    <View style={[shared.fill, atDesk && [shared.column, styles.page]]}>
      {atDesk && (
        <ScrollView tabIndex={0} style={styles.side} contentContainerStyle={styles.introduction}>
          {introduction}
        </ScrollView>
      )}
      <View style={styles.main}>{children(atDesk ? null : introduction)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  spaced: { gap: space.lg },
  across: { flexDirection: 'row' },
  reversed: { flexDirection: 'row-reverse' },
  main: { flex: 3 },
  side: { flexGrow: 2, flexBasis: 0, minWidth: size.sideColumn },
  page: { flexDirection: 'row', maxWidth: size.wideColumn },
  introduction: { gap: space.lg, padding: space.lg, paddingRight: space.xs },
});
