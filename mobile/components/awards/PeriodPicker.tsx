import { StyleSheet, View } from 'react-native';

import { Labelled } from '@/components/form/Labelled';
import { MomentInput } from '@/components/form/MomentInput';
import { Lines } from '@/components/layout/Lines';
import { useAtDesk } from '@/components/layout/useAtDesk';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { shared } from '@/styles/shared';
import { space } from '@/styles/tokens';
import { periodPresets, type PeriodChoice, type PeriodPreset } from '@/utils/periods';

const presets = Object.keys(periodPresets) as PeriodPreset[];

export function PeriodPicker({ preset, error, choose, setDays, ...days }: PeriodChoice) {
  const atDesk = useAtDesk();
  const dayField = (end: 'first' | 'last', label: string, problem?: string) => (
    <View style={atDesk && shared.fill}>
      <Labelled label={label} error={problem}>
        <MomentInput
          dayOnly
          label={label}
          value={days[end]}
          suggestion={new Date()}
          invalid={problem !== undefined}
          onChange={(day) => setDays({ [end]: day })}
        />
      </Labelled>
    </View>
  );
  return (
    <Lines>
      <View role="radiogroup" aria-label="Period">
        <ChipRow>
          {presets.map((each) => (
            <Chip key={each} role="radio" label={each} selected={each === preset} onPress={() => choose(each)} />
          ))}
          <Chip role="radio" label="Other dates" selected={!preset} onPress={() => setDays(days)} />
        </ChipRow>
      </View>
      {!preset && (
        <View style={[styles.days, atDesk && styles.sideBySide]}>
          {dayField('first', 'From')}
          {dayField('last', 'To', error)}
        </View>
      )}
    </Lines>
  );
}

const styles = StyleSheet.create({
  days: { gap: space.lg },
  sideBySide: { flexDirection: 'row' },
});
