import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { ChoiceDialog, type Choice } from '@/components/dialogs/ChoiceDialog';

import { Labelled, type Bound, type LabelProps } from './Labelled';
import { PickerButton } from './PickerButton';

type SelectFieldProps<Values extends FieldValues, Output> = Bound<Values, Output> &
  LabelProps & { choices: Choice<string>[]; multiple?: boolean };

/** One of many choices, or with `multiple` several, from a searchable list. */
export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  choices,
  multiple,
  ...label
}: SelectFieldProps<Values, Output>) {
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  const [open, setOpen] = useState(false);
  const chosen: string[] = [field.value ?? []].flat();
  const toggled = (value: string): string[] =>
    chosen.includes(value) ? chosen.filter((other) => other !== value) : [...chosen, value];
  const shown = chosen.map((value) => choices.find((choice) => choice.value === value)?.label ?? value).join(', ');

  return (
    <Labelled {...label} ref={ref} error={fieldState.error?.message}>
      <PickerButton
        label={label.label}
        value={shown}
        icon="expand-more"
        invalid={fieldState.invalid}
        onPress={() => setOpen(true)}
      />
      {open && (
        <ChoiceDialog
          title={label.label}
          choices={choices}
          chosen={chosen}
          multiple={multiple}
          onChoose={(value) => field.onChange(multiple ? toggled(value) : value)}
          onClose={() => setOpen(false)}
        />
      )}
    </Labelled>
  );
}
