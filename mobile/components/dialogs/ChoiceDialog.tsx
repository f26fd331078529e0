import { foldText } from '@tender/models';
import { useState } from 'react';
import { View } from 'react-native';

import { Checkbox } from '@/components/form/Checkbox';
import { SearchBox } from '@/components/form/SearchBox';
import { AppText } from '@/components/ui/AppText';

import { Dialog } from './Dialog';

export interface Choice<Value> {
  value: Value;
  label: string;
}

export const choicesOf = <Value extends string>(values: readonly Value[]): Choice<Value>[] =>
  values.map((value) => ({ value, label: value }));

interface ChoiceDialogProps<Value> {
  title: string;
  choices: Choice<Value>[];
  chosen: Value[];
  multiple?: boolean;
  onChoose: (value: Value) => void;
  onClose: () => void;
}

/** A searchable list, which starts with what was chosen when it opened. */
export function ChoiceDialog<Value>({ title, choices, chosen, multiple, onChoose, onClose }: ChoiceDialogProps<Value>) {
  const [typed, setTyped] = useState('');
  const [first] = useState(chosen);
  const matches = choices
    .filter(({ label }) => foldText(label).includes(foldText(typed)))
    .sort((a, b) => Number(first.includes(b.value)) - Number(first.includes(a.value)));
  const choose = (value: Value): void => {
    onChoose(value);
    if (!multiple) onClose();
  };

  return (
    <Dialog
      title={title}
      onClose={onClose}
      closeLabel={multiple ? 'Done' : 'Close'}
      top={<SearchBox label="Search" typed={typed} setTyped={setTyped} />}
    >
      <View>
        {matches.map(({ value, label }) => (
          <Checkbox
            key={label}
            role={multiple ? 'checkbox' : 'radio'}
            label={label}
            checked={chosen.includes(value)}
            onPress={() => choose(value)}
          />
        ))}
      </View>
      {matches.length === 0 && (
        <AppText tone="secondary">{choices.length > 0 ? 'Nothing matches.' : 'The list has not loaded yet.'}</AppText>
      )}
    </Dialog>
  );
}
