import type { Choice } from '@/components/dialogs/ChoiceDialog';
import { Chip } from '@/components/ui/Chip';

interface FilterChipsProps<Value> {
  choices: Choice<Value>[];
  chosen: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

/** At most one is on; tapping it again turns the filter off. */
export function FilterChips<Value>({ choices, chosen, onChange }: FilterChipsProps<Value>) {
  return choices.map(({ value, label }) => (
    <Chip
      key={label}
      label={label}
      selected={value === chosen}
      onPress={() => onChange(value === chosen ? undefined : value)}
    />
  ));
}
