import { categories, MAX_DESCRIPTION, MINUTE, type Currency } from '@tender/models';
import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';

import { Panel } from '@/components/data/Panel';
import { choicesOf } from '@/components/dialogs/ChoiceDialog';
import { CheckField } from '@/components/form/Checkbox';
import { DeadlineField } from '@/components/form/DeadlineField';
import { FieldPair } from '@/components/form/FieldPair';
import { RadioField } from '@/components/form/RadioField';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { Columns, Pane } from '@/components/layout/Columns';
import { Across, Lines } from '@/components/layout/Lines';
import { quantityText, visibilityWords } from '@/components/tenders/wording';
import { AppText } from '@/components/ui/AppText';
import { useClock } from '@/hooks/core/useClock';
import type { ItemListDraft } from '@/hooks/items/useItemList';
import type { TenderFormValues } from '@/hooks/tenders/tenderFormValues';
import { UnreachableNote } from '@/screens/invitations/UnreachableNote';
import { ItemListField } from '@/screens/items/ItemListField';
import { RequirementsField } from '@/screens/requirements/RequirementsField';
import { numberIn } from '@/utils/typedNumbers';

import { BudgetFields } from './BudgetFields';

const visibilities = [
  { value: 'open', label: 'Open', hint: 'Any supplier can see it and bid.' },
  { value: 'closed', label: 'Closed', hint: 'Only the suppliers that you invite can see it and bid.' },
];

interface TermsFieldsProps<Output> {
  control: Control<TenderFormValues, unknown, Output>;
  currencies: Currency[];
  withDeadline: boolean;
  withVisibility: boolean;
  list: ItemListDraft;
  /** The form's last card. */
  children: ReactNode;
}

export function TermsFields<Output>({
  control,
  currencies,
  withDeadline,
  withVisibility,
  list,
  children,
}: TermsFieldsProps<Output>) {
  const [quantity, unit, visibility] = useWatch({ control, name: ['quantity', 'unit', 'visibility'] });
  const thisMinute = useClock((now) => now - (now % MINUTE));
  const currencyChoices = currencies.map(({ code, name }) => ({ value: code, label: `${code} · ${name}` }));
  return (
    <Columns>
      <Pane>
        <Panel title="What you need">
          <TextField control={control} name="title" label="Title" required />
          <TextField
            control={control}
            name="description"
            label="Description"
            required
            multiline
            countTo={MAX_DESCRIPTION}
          />
          <FieldPair>
            <SelectField control={control} name="category" label="Category" required choices={choicesOf(categories)} />
            {!list.hasItems && (
              <Across top gap="md">
                <Lines fill>
                  <TextField
                    control={control}
                    name="quantity"
                    label="Quantity"
                    required
                    inputMode="decimal"
                    hint={quantityText({ quantity: numberIn(quantity, 3), unit })}
                  />
                </Lines>
                <Lines fill>
                  <TextField
                    control={control}
                    name="unit"
                    label="Unit"
                    required
                    placeholder="pieces"
                    autoCapitalize="none"
                  />
                </Lines>
              </Across>
            )}
          </FieldPair>
          <TextField control={control} name="deliveryPlace" label="Delivery place" required />
        </Panel>
        <ItemListField list={list}>
          <Lines gap="xs">
            <CheckField control={control} name="partialBids" label="Allow part bids" />
            <AppText kind="small" tone="secondary">
              With part bids, a supplier may leave items out, and you may split the award between suppliers.
            </AppText>
          </Lines>
        </ItemListField>
        <RequirementsField control={control} />
      </Pane>
      <Pane side>
        <Panel title="Bidding">
          <SelectField control={control} name="currency" label="Currency" required choices={currencyChoices} />
          <BudgetFields control={control} />
          {withVisibility ? (
            <RadioField control={control} name="visibility" label="Visibility" required choices={visibilities} />
          ) : (
            <AppText kind="small" tone="secondary">
              {visibilityWords[visibility]}. A correction keeps the visibility of the original.
            </AppText>
          )}
          {visibility === 'closed' && <UnreachableNote />}
          {withDeadline && (
            <DeadlineField
              control={control}
              name="deadline"
              label="Deadline"
              required
              hint="From 1 hour to 180 days ahead."
              from={thisMinute}
            />
          )}
        </Panel>
        {children}
      </Pane>
    </Columns>
  );
}
