import { textLimits } from '@tender/models';
import type { FieldValues } from 'react-hook-form';

import type { Bound } from './Labelled';
import { TextField } from './TextField';

/** Why the buyer takes a bid out of the running. */
export function PrivateReasonField<Values extends FieldValues, Output>(bound: Bound<Values, Output>) {
  return (
    <TextField
      {...bound}
      label="Reason"
      required
      multiline
      hint="Private. It goes into your record."
      countTo={textLimits.prose}
    />
  );
}
