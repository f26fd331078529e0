import { bidSortLabels, bidSortSchema } from '@tender/models';
import { View } from 'react-native';

import { Labelled } from '@/components/form/Labelled';
import { TextBox } from '@/components/form/TextBox';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import type { BidSorting } from '@/hooks/comparison/useComparison';
import { moneyText } from '@/utils/numberText';

export function SortControls({
  sorting: { order, setSort, dayValue },
  currency,
}: {
  sorting: BidSorting;
  currency: string | null;
}) {
  const label = 'What is a day of delivery worth to you?';
  return (
    <>
      <View role="radiogroup" aria-label="Sort by">
        <ChipRow scrolls>
          {bidSortSchema.options.map((sort) => (
            <Chip
              key={sort}
              role="radio"
              label={bidSortLabels[sort]}
              selected={sort === order.sort}
              onPress={() => setSort(sort)}
            />
          ))}
        </ChipRow>
      </View>
      {order.sort === 'value' && (
        <Labelled
          label={label}
          error={dayValue.problem}
          hint={`Bids rank by price, plus your adjustments, plus ${moneyText(order.dayValue, currency)} for each day.`}
        >
          <TextBox
            aria-label={label}
            inputMode="decimal"
            value={dayValue.typed}
            onChangeText={dayValue.setTyped}
            invalid={dayValue.problem !== undefined}
          />
        </Labelled>
      )}
    </>
  );
}
