import { StyleSheet, View } from 'react-native';

import { radius, space, tones, type Tone } from '@/styles/tokens';

import { AppText } from './AppText';

export interface PillProps {
  label: string;
  tone: Tone;
}

export function Pill({ label, tone }: PillProps) {
  return (
    <View style={[styles.pill, { backgroundColor: tones[tone].tint }]}>
      <AppText kind="tiny" tone={tone} bold>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.md,
  },
});
