import type { ComponentProps } from 'react';
import { StyleSheet, Text } from 'react-native';

import { lineHeightOf, palette, tones, typeSize, type Tone } from '@/styles/tokens';

export type TextKind = keyof typeof kinds;

type AppTextProps = ComponentProps<typeof Text> & {
  kind?: TextKind;
  tone?: Tone | 'secondary' | 'inverse';
  bold?: boolean;
  centred?: boolean;
};

const headingLevels: Partial<Record<TextKind, number>> = { title: 1, heading: 2 };

export function AppText({ kind = 'body', tone, bold, centred, style, ...text }: AppTextProps) {
  const level = headingLevels[kind];
  return (
    <Text
      {...(level && { role: 'heading', 'aria-level': level })}
      style={[kinds[kind], colors[tone ?? 'plain'], bold && styles.bold, centred && styles.centred, style]}
      {...text}
    />
  );
}

const sized = (fontSize: number) => ({ fontSize, lineHeight: lineHeightOf(fontSize), flexShrink: 1, minWidth: 0 });

const kinds = StyleSheet.create({
  figure: { ...sized(typeSize.huge), fontWeight: '700' },
  title: { ...sized(typeSize.xxl), fontWeight: '700' },
  heading: { ...sized(typeSize.lg), fontWeight: '700' },
  large: { ...sized(typeSize.lg), fontWeight: '700' },
  body: sized(typeSize.md),
  small: sized(typeSize.sm),
  tiny: sized(typeSize.xs),
});

const colors = StyleSheet.create({
  plain: { color: palette.text },
  secondary: { color: palette.secondaryText },
  inverse: { color: palette.card },
  ...(Object.fromEntries(Object.entries(tones).map(([name, { text }]) => [name, { color: text }])) as Record<
    Tone,
    { color: string }
  >),
});

const styles = StyleSheet.create({
  bold: { fontWeight: '600' },
  centred: { textAlign: 'center' },
});
