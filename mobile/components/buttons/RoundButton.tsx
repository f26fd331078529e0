import { StyleSheet } from 'react-native';

import { useAtDesk } from '@/components/layout/useAtDesk';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { palette, radius, shadow, size, space } from '@/styles/tokens';

/** The round button that creates. A CardFeed leaves room for it at its end. At a desk, the side bar does its job. */
export function RoundButton({ label, onPress }: { label: string; onPress: () => void }) {
  if (useAtDesk()) return null;
  return (
    <Tappable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name="add" size="lg" color={palette.card} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: space.lg,
    bottom: space.lg,
    width: size.roundButton,
    height: size.roundButton,
    alignItems: 'center',
    borderRadius: radius.round,
    backgroundColor: palette.teal,
    boxShadow: shadow.raised,
  },
});
