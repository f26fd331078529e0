import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';

import { palette } from '@/styles/tokens';
import { dayText, momentText } from '@/utils/timeText';

import { PickerButton } from './PickerButton';

export interface MomentInputProps {
  label: string;
  value: Date | null;
  /** Where a picker starts while there is no value. */
  suggestion: Date;
  invalid: boolean;
  /** Asks for no time. The value is then any moment of the chosen day. */
  dayOnly?: boolean;
  onChange: (value: Date | null) => void;
}

/** On iOS, a wheel that unfolds below the field. Android and the web have twins of their own. */
export function MomentInput({ label, value, suggestion, invalid, dayOnly, onChange }: MomentInputProps) {
  const [open, setOpen] = useState(false);
  const toggle = (): void => {
    // The wheel reports only a change, so what it first shows must already be the value.
    if (!value) onChange(suggestion);
    setOpen(!open);
  };
  return (
    <>
      <PickerButton
        label={label}
        value={value && (dayOnly ? dayText : momentText)(value.getTime())}
        icon="event"
        invalid={invalid}
        onPress={toggle}
      />
      {open && (
        <DateTimePicker
          testID="moment-wheel"
          mode={dayOnly ? 'date' : 'datetime'}
          display="spinner"
          themeVariant="light"
          accentColor={palette.teal}
          value={value ?? suggestion}
          onValueChange={(_event, date) => onChange(date)}
        />
      )}
    </>
  );
}
