import { LINE_DECIMALS } from '@tender/models';
import { useWatch } from 'react-hook-form';

import { PushButton } from '@/components/buttons/PushButton';
import { Dialog } from '@/components/dialogs/Dialog';
import { ClashNote } from '@/components/form/ClashNote';
import { RestoredNote } from '@/components/form/RestoredNote';
import { TextField } from '@/components/form/TextField';
import { itemAmountText } from '@/components/items/wording';
import { Across, Lines } from '@/components/layout/Lines';
import { useLineForm, type LineFormOptions } from '@/hooks/items/useLineForm';
import { numberIn } from '@/utils/typedNumbers';

interface LineDialogProps extends LineFormOptions {
  title: string;
  confirmLabel: string;
  closeLabel: string;
  onClose: () => void;
}

export function LineDialog({ title, confirmLabel, closeLabel, onClose, ...options }: LineDialogProps) {
  const { form, run, discard, clash } = useLineForm(options);
  const { control } = form;
  const [typed, unit] = useWatch({ control, name: ['quantity', 'unit'] });
  const quantity = numberIn(typed, LINE_DECIMALS);
  const field = { control, onSubmitEditing: () => void run() };
  return (
    <Dialog
      title={title}
      closeLabel={closeLabel}
      onClose={onClose}
      buttons={<PushButton label={confirmLabel} onPress={run} />}
    >
      <RestoredNote onDiscard={discard} />
      <ClashNote clash={clash} />
      <TextField control={control} name="description" label="Description" required multiline autoFocus />
      <Across top gap="md">
        <Lines fill>
          <TextField
            {...field}
            name="quantity"
            label="Quantity"
            required
            inputMode="decimal"
            hint={quantity === null ? null : itemAmountText({ quantity, unit })}
          />
        </Lines>
        <Lines fill>
          <TextField {...field} name="unit" label="Unit" placeholder="pieces" autoCapitalize="none" />
        </Lines>
      </Across>
      <TextField {...field} name="code" label="Code" autoCapitalize="none" autoCorrect={false} />
      <TextField {...field} name="section" label="Section" hint="A heading for this item and others like it." />
    </Dialog>
  );
}
