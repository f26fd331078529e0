import type { ContactReading } from '@tender/models';
import { View } from 'react-native';

import { Labelled } from '@/components/form/Labelled';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';

const LABEL = 'Take the name from';

interface NameChoicesProps {
  choices: NonNullable<ContactReading['nameChoices']>;
  onChoose: (columns: number[]) => void;
}

export function NameChoices({ choices, onChoose }: NameChoicesProps) {
  return (
    <Labelled label={LABEL}>
      <View role="radiogroup" aria-label={LABEL}>
        <ChipRow>
          {choices.map(({ columns, label, chosen }) => (
            <Chip key={columns.join()} role="radio" label={label} selected={chosen} onPress={() => onChoose(columns)} />
          ))}
        </ChipRow>
      </View>
    </Labelled>
  );
}
