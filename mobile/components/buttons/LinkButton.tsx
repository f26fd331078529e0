import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { space, tones, type Tone } from '@/styles/tokens';

interface LinkButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  tone?: Tone;
  busy?: boolean;
  centred?: boolean;
  spokenLabel?: string;
}

export function LinkButton({
  label,
  onPress,
  icon,
  tone = 'teal',
  busy,
  centred,
  spokenLabel = label,
}: LinkButtonProps) {
  const color = tones[tone].text;
  return (
    <Tappable
      aria-label={spokenLabel}
      aria-busy={busy}
      onPress={onPress}
      style={[styles.link, centred && styles.centred]}
    >
      {busy ? <ActivityIndicator aria-hidden color={color} /> : icon && <Icon name={icon} color={color} />}
      <AppText kind="small" tone={tone} bold>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  link: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.xs,
  },
  centred: { alignSelf: 'center' },
});
