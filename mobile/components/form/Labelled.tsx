import { use, useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { RevealContext } from '@/components/layout/RevealingScroll';
import { AppText } from '@/components/ui/AppText';
import { space } from '@/styles/tokens';

export interface LabelProps {
  label: string;
  required?: boolean;
  hint?: string | null;
}

/** What binds a field to its form. */
export interface Bound<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
}

interface LabelledProps extends LabelProps {
  error?: string;
  /** A form focuses its first field with an error. One that is no text box gives its ref here, and is scrolled to. */
  ref?: Ref<{ focus: () => void }>;
  children: ReactNode;
}

/** A control with its label above, and its error or hint below. */
export function Labelled({ label, required, hint, error, ref, children }: LabelledProps) {
  const view = useRef<View>(null);
  const reveal = use(RevealContext);
  useImperativeHandle(ref, () => ({ focus: () => view.current && reveal?.(view.current) }), [reveal]);
  return (
    <View ref={view} style={styles.field}>
      <AppText bold>
        {label}
        {required && <AppText tone="red"> *</AppText>}
      </AppText>
      {children}
      {error ? (
        <AppText role="alert" kind="small" tone="red">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText kind="small" tone="secondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
});
