import { useWatch, type Control } from 'react-hook-form';

import { CheckField } from '@/components/form/Checkbox';
import { TextField } from '@/components/form/TextField';
import { Lines } from '@/components/layout/Lines';
import type { TenderFormValues } from '@/hooks/tenders/tenderFormValues';
import { moneyText } from '@/utils/numberText';
import { numberIn } from '@/utils/typedNumbers';

export function BudgetFields<Output>({ control }: { control: Control<TenderFormValues, unknown, Output> }) {
  const [budget, currency, isPrivate] = useWatch({ control, name: ['budget', 'currency', 'privateBudget'] });
  const amount = numberIn(budget, 2, currency);
  const understood = amount === null ? 'Optional' : moneyText(amount, currency);
  return (
    <Lines gap="xs">
      <TextField
        control={control}
        name="budget"
        label="Budget"
        inputMode="decimal"
        hint={`${understood}. ${isPrivate ? 'Only you see it.' : 'Suppliers see it.'}`}
      />
      {budget.trim() !== '' && <CheckField control={control} name="privateBudget" label="Keep the budget private" />}
    </Lines>
  );
}
