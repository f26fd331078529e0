import { MAX_ADJUSTMENTS, bidderName } from '@tender/models';
import { useController, useFieldArray } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/buttons/IconButton';
import { LinkButton } from '@/components/buttons/LinkButton';
import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { TextField } from '@/components/form/TextField';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { NEW_ADJUSTMENT } from '@/hooks/comparison/adjustmentFields';
import { useAdjustments, type AdjustmentsEntry } from '@/hooks/comparison/useAssessment';
import { palette, size, space } from '@/styles/tokens';

import type { AssessingProps } from './SetAsideDialog';

const signs = [
  { value: 'plus', label: 'Add' },
  { value: 'minus', label: 'Subtract' },
] as const;
const TYPED_SIGN = /^\s*([-+−–])/;

interface AdjustmentFieldsProps {
  control: AdjustmentsEntry['form']['control'];
  index: number;
  currency: string | null;
  onRemove: () => void;
}

function AdjustmentFields({ control, index, currency, onRemove }: AdjustmentFieldsProps) {
  const { field: sign } = useController({ control, name: `adjustments.${index}.sign` });
  const { field: amount } = useController({ control, name: `adjustments.${index}.amount` });
  const name = `adjustment ${index + 1}`;

  /** A sign typed on a full keyboard works the chips. */
  function typeAmount(typed: string): void {
    const [, typedSign] = TYPED_SIGN.exec(typed) ?? [];
    if (typedSign) sign.onChange(typedSign === '+' ? 'plus' : 'minus');
    amount.onChange(typed.replace(TYPED_SIGN, ''));
  }

  return (
    <View style={styles.line}>
      <TextField
        control={control}
        name={`adjustments.${index}.label`}
        label="Label"
        aria-label={`Label of ${name}`}
        placeholder="Such as freight, or a longer warranty"
      />
      <TextField
        control={control}
        name={amount.name}
        label={`Amount in ${currency}`}
        aria-label={`Amount of ${name}`}
        inputMode="decimal"
        onChangeText={typeAmount}
      />
      <View style={styles.foot}>
        <View role="radiogroup" aria-label={`Sign of ${name}`}>
          <ChipRow>
            {signs.map(({ value, label }) => (
              <Chip
                key={value}
                role="radio"
                label={label}
                selected={value === sign.value}
                onPress={() => sign.onChange(value)}
              />
            ))}
          </ChipRow>
        </View>
        <IconButton icon="delete-outline" label={`Remove ${name}`} onPress={onRemove} />
      </View>
    </View>
  );
}

export function AdjustmentsDialog({ tender, bid, onClose }: AssessingProps) {
  const entry = useAdjustments(tender, bid, onClose);
  const { control } = entry.form;
  const { fields, append, remove } = useFieldArray({ control, name: 'adjustments' });
  return (
    <ConfirmDialog title={`Adjust ${bidderName(bid)}`} confirmLabel="Save" task={entry} onClose={onClose}>
      <AppText kind="small" tone="secondary">
        Add what this bid leaves you to pay, and subtract what it gives beyond the others. That counts for Best value
        only. The price stays, and the supplier is not told.
      </AppText>
      {fields.map(({ id }, index) => (
        <AdjustmentFields
          key={id}
          control={control}
          index={index}
          currency={tender.currency}
          onRemove={() => remove(index)}
        />
      ))}
      {fields.length < MAX_ADJUSTMENTS ? (
        <LinkButton icon="add" label="Add an adjustment" onPress={() => append(NEW_ADJUSTMENT)} />
      ) : (
        <AppText kind="small" tone="secondary">
          A bid can have at most {MAX_ADJUSTMENTS} adjustments.
        </AppText>
      )}
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({
  line: { gap: space.sm, paddingTop: space.md, borderTopWidth: size.line, borderColor: palette.divider },
  foot: { flexDirection: 'row', justifyContent: 'space-between' },
});
