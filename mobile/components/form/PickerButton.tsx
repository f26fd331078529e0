import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { shared } from '@/styles/shared';
import { palette, space } from '@/styles/tokens';

interface PickerButtonProps {
  label: string;
  value: string | null;
  icon: IconName;
  invalid: boolean;
  onPress: () => void;
}

/** Looks like a text box, and opens a picker. */
export function PickerButton({ label, value, icon, invalid, onPress }: PickerButtonProps) {
  return (
    <Tappable
      aria-label={`${label}: ${value || 'choose'}`}
      onPress={onPress}
      style={[shared.control, styles.button, invalid && shared.invalid]}
    >
      <AppText tone={value ? undefined : 'secondary'} style={shared.fill}>
        {value || 'Choose…'}
      </AppText>
      <Icon name={icon} color={palette.secondaryText} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { paddingRight: space.md, paddingVertical: space.sm },
});
