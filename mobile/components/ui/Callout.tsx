import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space, tones, type Tone } from '@/styles/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface CalloutProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  text?: string;
  /** Has screen readers read out each change. */
  live?: boolean;
  children?: ReactNode;
}

const icons: Partial<Record<Tone, IconName>> = { red: 'error-outline', amber: 'warning-amber', green: 'check-circle' };

/** A tinted message. A red one is read out as it appears. */
export function Callout({
  tone = 'teal',
  icon = icons[tone] ?? 'info-outline',
  title,
  text,
  live,
  children,
}: CalloutProps) {
  return (
    <View
      role={tone === 'red' ? 'alert' : undefined}
      aria-live={live ? 'polite' : undefined}
      style={[styles.callout, { backgroundColor: tones[tone].tint }]}
    >
      <Icon name={icon} color={tones[tone].text} />
      <View style={styles.words}>
        {title ? (
          <AppText tone={tone} bold>
            {title}
          </AppText>
        ) : null}
        {text ? (
          <AppText kind="small" tone={tone}>
            {text}
          </AppText>
        ) : null}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  callout: { flexDirection: 'row', gap: space.sm, padding: space.md, borderRadius: radius.sm },
  words: { flex: 1, gap: space.xs },
});
