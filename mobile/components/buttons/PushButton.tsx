import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { palette, radius, size, space, tones } from '@/styles/tokens';
import { toastProblem } from '@/utils/toast';

const looks = {
  primary: { fill: palette.teal, text: palette.card, grow: 2 },
  danger: { fill: tones.red.text, text: palette.card, grow: 2 },
  secondary: { fill: palette.divider, text: palette.text, grow: 1 },
};

export interface PushButtonProps {
  label: string;
  onPress: () => void;
  kind?: keyof typeof looks;
  icon?: IconName;
  busy?: boolean;
  /** Why it cannot be used now. It then looks disabled, and answers a tap with this. */
  blocked?: string | null;
  /** For screen readers, where the label alone is not enough. */
  spokenLabel?: string;
}

/** Belongs in a ButtonRow, in which a primary grows wider than a secondary. */
export function PushButton({
  label,
  onPress,
  kind = 'primary',
  icon,
  busy,
  blocked,
  spokenLabel = label,
}: PushButtonProps) {
  const { fill, text, grow } = looks[kind];
  return (
    <Tappable
      aria-label={spokenLabel}
      aria-busy={busy}
      onPress={blocked ? () => toastProblem(blocked) : onPress}
      style={[styles.button, { backgroundColor: blocked ? palette.divider : fill, flexGrow: grow }]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={text} />
      ) : (
        icon && <Icon name={blocked ? 'block' : icon} color={blocked ? tones.grey.text : text} />
      )}
      <AppText bold centred style={{ color: blocked ? tones.grey.text : text }}>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.control,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.sm,
  },
});
