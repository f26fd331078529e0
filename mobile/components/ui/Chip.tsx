import { StyleSheet, View } from 'react-native';

import { palette, radius, size, space } from '@/styles/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  role?: 'checkbox' | 'radio' | 'button';
  /** Shown after the label. */
  icon?: IconName;
}

export function Chip({ label, onPress, selected = false, role = 'checkbox', icon }: ChipProps) {
  const color = selected ? palette.card : palette.tealDark;
  return (
    <Tappable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {selected && !icon && <Icon name="check" size="sm" color={color} />}
        <AppText
          kind="small"
          bold
          tone={selected ? 'inverse' : 'teal'}
          numberOfLines={1}
          style={icon && styles.beforeIcon}
        >
          {label}
        </AppText>
        {icon && <Icon name={icon} size="sm" color={color} />}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%' },
  // A row that scrolls gives no width to stay within, and a long label would push the icon off the screen.
  beforeIcon: { maxWidth: size.chipLabel },
  chip: {
    minHeight: size.chip,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.round,
    borderWidth: size.line,
    borderColor: palette.divider,
    backgroundColor: palette.card,
  },
  selected: { backgroundColor: palette.teal, borderColor: palette.teal },
});
