import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { palette } from '@/styles/tokens';

export function IconButton({ icon, label, onPress }: { icon: IconName; label: string; onPress: () => void }) {
  return (
    <Tappable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} color={palette.secondaryText} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
});
