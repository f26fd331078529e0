import type { ReactNode } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';

import { Lines } from '@/components/layout/Lines';
import { AppText } from '@/components/ui/AppText';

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

/** A control with its label above, and its error or hint below. */
export function Labelled({
  label,
  required,
  hint,
  error,
  children,
}: LabelProps & { error?: string; children: ReactNode }) {
  return (
    <Lines gap="xs">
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
    </Lines>
  );
}
