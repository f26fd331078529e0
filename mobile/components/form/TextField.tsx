import { countCharacters } from '@tender/models';
import { use, useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { IconButton } from '@/components/buttons/IconButton';
import { useAtDesk } from '@/components/layout/useAtDesk';

import { Labelled, type Bound, type LabelProps } from './Labelled';
import { SubmitContext } from './SubmitContext';
import { TextBox, type TextBoxProps } from './TextBox';

type TextFieldProps<Values extends FieldValues, Output> = Bound<Values, Output> &
  LabelProps &
  TextBoxProps & {
    /** Shows a counter to this many characters. Typing is never cut off. */
    countTo?: number;
  };

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  required,
  hint,
  countTo,
  ...box
}: TextFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value = '', onChange, onBlur } = field;
  // A phone's return key is how people put the keyboard away.
  const submit = useAtDesk() && !box.multiline ? use(SubmitContext) : undefined;
  const counter = countTo ? `${countCharacters(value)}\u00a0/\u00a0${countTo}` : null;
  return (
    <Labelled
      label={label}
      required={required}
      hint={[hint, counter].filter(Boolean).join(' ')}
      error={fieldState.error?.message}
    >
      <TextBox
        ref={ref}
        aria-label={label}
        aria-required={required}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        onSubmitEditing={submit && (() => submit())}
        invalid={fieldState.invalid}
        {...box}
      />
    </Labelled>
  );
}

export function PasswordField<Values extends FieldValues, Output>(field: TextFieldProps<Values, Output>) {
  const [shown, setShown] = useState(false);
  const toggle = (
    <IconButton
      icon={shown ? 'visibility-off' : 'visibility'}
      label={shown ? 'Hide what is typed' : 'Show what is typed'}
      onPress={() => setShown(!shown)}
    />
  );
  return (
    <TextField
      icon="lock-outline"
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      end={toggle}
      {...field}
    />
  );
}

export function EmailField<Values extends FieldValues, Output>(field: Omit<TextFieldProps<Values, Output>, 'label'>) {
  return (
    <TextField
      label="Email"
      icon="mail-outline"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...field}
    />
  );
}
