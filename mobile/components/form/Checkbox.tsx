import { useController, type FieldValues } from 'react-hook-form';

import { Across } from '@/components/layout/Lines';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { palette } from '@/styles/tokens';

import type { Bound } from './Labelled';

const ticks = {
  checkbox: ['check-box-outline-blank', 'check-box'],
  radio: ['radio-button-unchecked', 'radio-button-checked'],
} as const;

interface TickProps {
  checked: boolean;
  role?: keyof typeof ticks;
}

export function Tick({ checked, role = 'checkbox' }: TickProps) {
  return <Icon name={ticks[role][checked ? 1 : 0]} size="lg" color={checked ? palette.teal : palette.secondaryText} />;
}

export function Checkbox({
  label,
  checked,
  onPress,
  role = 'checkbox',
}: TickProps & { label: string; onPress: () => void }) {
  return (
    <Tappable role={role} aria-checked={checked} onPress={onPress}>
      <Across>
        <Tick checked={checked} role={role} />
        <AppText>{label}</AppText>
      </Across>
    </Tappable>
  );
}

export function CheckField<Values extends FieldValues, Output>({
  control,
  name,
  label,
}: Bound<Values, Output> & { label: string }) {
  const { field } = useController({ control, name });
  return <Checkbox label={label} checked={Boolean(field.value)} onPress={() => field.onChange(!field.value)} />;
}
