import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import type { Choice } from '@/components/dialogs/ChoiceDialog';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';

import { Labelled, type Bound, type LabelProps } from './Labelled';

type RadioFieldProps<Values extends FieldValues, Output> = Bound<Values, Output> &
  LabelProps & { choices: (Choice<string> & { hint?: string })[] };

/** One of a few choices, all in view. The chosen one's hint shows below. */
export function RadioField<Values extends FieldValues, Output>({
  control,
  name,
  choices,
  hint,
  ...label
}: RadioFieldProps<Values, Output>) {
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  return (
    <Labelled
      {...label}
      ref={ref}
      hint={choices.find(({ value }) => value === field.value)?.hint ?? hint}
      error={fieldState.error?.message}
    >
      <View role="radiogroup" aria-label={label.label}>
        <ChipRow>
          {choices.map((choice) => (
            <Chip
              key={choice.value}
              role="radio"
              label={choice.label}
              selected={choice.value === field.value}
              onPress={() => field.onChange(choice.value)}
            />
          ))}
        </ChipRow>
      </View>
    </Labelled>
  );
}
