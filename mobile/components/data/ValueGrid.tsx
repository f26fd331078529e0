import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAtDesk } from '@/components/layout/useAtDesk';
import { AppText } from '@/components/ui/AppText';
import { size, space } from '@/styles/tokens';

import { LabelValue } from './LabelValue';

/** A value with more characters than this has a line to itself. */
const LONG = 40;

/** Rows of LabelValue. A desk's card would part a value too far from its label, so there each stands under its own. */
export function ValueGrid({ values }: { values: ComponentProps<typeof LabelValue>[] }) {
  const given = values.filter(({ value }) => value);
  if (!useAtDesk()) return given.map((entry) => <LabelValue key={entry.label} {...entry} />);
  return (
    <View style={styles.grid}>
      {given.map(({ label, value }) => (
        <View key={label} style={String(value).length > LONG ? styles.long : styles.entry}>
          <AppText kind="small" tone="secondary">
            {label}
          </AppText>
          <AppText selectable>{value}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.lg, paddingVertical: space.xs },
  entry: { width: size.term },
  long: { width: '100%' },
});
