import { textLimits, type PublishedTender } from '@tender/models';
import { memo } from 'react';
import type { Control } from 'react-hook-form';

import { perUnitText } from '@/components/bids/OfferList';
import { TextField } from '@/components/form/TextField';
import { Across, Lines } from '@/components/layout/Lines';
import { quantityText } from '@/components/tenders/wording';
import { AppText } from '@/components/ui/AppText';
import type { BidFormOutput, BidFormValues } from '@/hooks/bids/bidFormValues';
import type { Sender } from '@/hooks/bids/sender';
import { moneyText } from '@/utils/numberText';

interface FieldsProps {
  control: Control<BidFormValues, unknown, BidFormOutput>;
}

export function SupplierNameField({ control, sender }: FieldsProps & { sender: Sender }) {
  if (sender.supplierName === undefined) return null;
  return <TextField control={control} name="supplierName" label="Supplier" required />;
}

export function PriceField({
  control,
  tender,
  total,
}: FieldsProps & { tender: PublishedTender; total: number | null }) {
  const isOverBudget = total !== null && tender.budget !== null && total > tender.budget;
  return (
    <>
      <TextField
        control={control}
        name="price"
        label={`Price in ${tender.currency}`}
        required
        inputMode="decimal"
        hint={`The total for ${quantityText(tender)}, before tax, delivered.`}
      />
      {total !== null && (
        <AppText aria-live="polite" tone={isOverBudget ? 'amber' : 'teal'} bold>
          Total {moneyText(total, tender.currency)}, which is {perUnitText(total, tender)}.
          {isOverBudget && ' That is above the budget.'}
        </AppText>
      )}
    </>
  );
}

export const ConditionFields = memo(function ConditionFields({
  control,
  validFrom,
}: FieldsProps & { validFrom: string }) {
  return (
    <>
      <Across top gap="md">
        <Lines fill>
          <TextField
            control={control}
            name="deliveryDays"
            label="Delivery days"
            required
            inputMode="numeric"
            hint="From the award."
          />
        </Lines>
        <Lines fill>
          <TextField
            control={control}
            name="validityDays"
            label="Validity days"
            required
            inputMode="numeric"
            hint={validFrom}
          />
        </Lines>
      </Across>
      <TextField control={control} name="note" label="Note" multiline countTo={textLimits.prose} />
    </>
  );
});
