import { textLimits } from '@tender/models';
import type { Control } from 'react-hook-form';

import { Panel } from '@/components/data/Panel';
import { TextField } from '@/components/form/TextField';
import { AppText } from '@/components/ui/AppText';
import type { TenderFormValues } from '@/hooks/tenders/tenderFormValues';

export function CorrectionFields<Output>({ control }: { control: Control<TenderFormValues, unknown, Output> }) {
  return (
    <Panel title="Correction">
      <AppText kind="small">Suppliers see what you change below. The same suppliers are invited.</AppText>
      <TextField
        control={control}
        name="message"
        label="Message to suppliers"
        hint="Optional."
        multiline
        countTo={textLimits.prose}
      />
    </Panel>
  );
}
