import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/styles/tokens';

interface GroupProps {
  gap?: keyof typeof space;
  children: ReactNode;
}

/** One thing under another. */
export function Lines({ gap = 'sm', fill, children }: GroupProps & { fill?: boolean }) {
  return <View style={[{ gap: space[gap] }, fill && styles.fill]}>{children}</View>;
}

/** One thing beside another. */
export function Across({
  gap = 'sm',
  wrap,
  spread,
  top,
  children,
}: GroupProps & { wrap?: boolean; spread?: boolean; top?: boolean }) {
  return (
    <View style={[styles.across, { gap: space[gap] }, wrap && styles.wrap, spread && styles.spread, top && styles.top]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  across: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  top: { alignItems: 'flex-start' },
});
