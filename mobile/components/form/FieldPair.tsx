import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAtDesk } from '@/components/layout/useAtDesk';
import { size, space } from '@/styles/tokens';

/** Related fields, which stand side by side at a desk if their card has the room. */
export function FieldPair({ children }: { children: ReactNode }) {
  const atDesk = useAtDesk();
  return (
    <View style={[styles.pair, atDesk && styles.across]}>
      {Children.map(children, (field) => field && <View style={atDesk && styles.field}>{field}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { gap: space.md },
  across: { flexDirection: 'row', flexWrap: 'wrap' },
  field: { flexGrow: 1, flexBasis: size.pairedField },
});
