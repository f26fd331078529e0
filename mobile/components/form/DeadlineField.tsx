import dayjs from 'dayjs';
import { useController, type FieldValues } from 'react-hook-form';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { momentText } from '@/utils/timeText';

import { Labelled, type Bound, type LabelProps } from './Labelled';
import { MomentInput } from './MomentInput';

const quickChoices = { '3 days': 3, '1 week': 7, '2 weeks': 14 };

/** The quick choices count from `from`: now for a new deadline, or the old one for an extension. */
export function DeadlineField<Values extends FieldValues, Output>({
  control,
  name,
  from,
  ...label
}: Bound<Values, Output> & LabelProps & { from: number }) {
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  const value: string | null = field.value;
  const set = (moment: Date | null): void => field.onChange(moment && dayjs(moment).startOf('minute').toISOString());
  const after = (days: number): Date => dayjs(from).add(days, 'day').toDate();

  return (
    <Labelled
      {...label}
      ref={ref}
      hint={value ? `Bidding ends ${momentText(value)}.` : label.hint}
      error={fieldState.error?.message}
    >
      <MomentInput
        label={label.label}
        value={value ? new Date(value) : null}
        suggestion={after(7)}
        invalid={fieldState.invalid}
        onChange={set}
      />
      <ChipRow>
        {Object.entries(quickChoices).map(([words, days]) => (
          <Chip key={words} role="button" label={words} onPress={() => set(after(days))} />
        ))}
      </ChipRow>
    </Labelled>
  );
}
