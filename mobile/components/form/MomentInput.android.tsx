import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';

import { dayText, momentText } from '@/utils/timeText';

import type { MomentInputProps } from './MomentInput';
import { PickerButton } from './PickerButton';

/** Android has no picker for both, so it asks for the date and then the time. Opened this way, a re-render cannot reset them. */
export function MomentInput({ label, value, suggestion, invalid, dayOnly, onChange }: MomentInputProps) {
  const pickTime = (date: Date): void =>
    DateTimePickerAndroid.open({ mode: 'time', value: date, onValueChange: (_event, moment) => onChange(moment) });
  const pickDate = (): void =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: value ?? suggestion,
      onValueChange: (_event, date) => (dayOnly ? onChange(date) : pickTime(date)),
    });
  return (
    <PickerButton
      label={label}
      value={value && (dayOnly ? dayText : momentText)(value.getTime())}
      icon="event"
      invalid={invalid}
      onPress={pickDate}
    />
  );
}
