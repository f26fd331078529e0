import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Tappable } from '@/components/ui/Tappable';
import { palette, radius, space, tones } from '@/styles/tokens';

export interface SummaryFigure {
  label: string;
  value: string;
  /** Makes the figure a filter. */
  onPress?: () => void;
  selected?: boolean;
}

export function SummaryStrip({ figures }: { figures: SummaryFigure[] }) {
  return (
    <View style={styles.strip}>
      {figures.map(({ label, value, onPress, selected = false }) => {
        const tone = selected ? 'inverse' : 'teal';
        const words = (
          <>
            <AppText kind="large" tone={tone}>
              {value}
            </AppText>
            <AppText kind="tiny" tone={tone}>
              {label}
            </AppText>
          </>
        );
        const named = { 'aria-label': `${label}: ${value}`, style: [styles.figure, selected && styles.selected] };
        return onPress ? (
          <Tappable key={label} role="checkbox" aria-checked={selected} onPress={onPress} {...named}>
            {words}
          </Tappable>
        ) : (
          <View key={label} role="group" accessible {...named}>
            {words}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: space.xs,
    borderRadius: radius.sm,
    backgroundColor: tones.teal.tint,
  },
  figure: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: space.sm,
    paddingHorizontal: space.xs,
    borderRadius: radius.sm,
  },
  selected: { backgroundColor: palette.teal },
});
