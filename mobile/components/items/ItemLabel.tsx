import { isolated, type Item } from '@tender/models';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';

import { itemAmountText } from './wording';

/** More than any few lines can show, and far less than a description may hold. */
const MAX_CUT_CHARACTERS = 400;

interface ItemLabelProps {
  /** A line that is still being written may lack its quantity. */
  item: Pick<Item, 'description' | 'unit' | 'code'> & { quantity: number | null };
  /** Its place in the list, from 1. */
  number: number;
  /** Cuts the description off after this many lines. */
  lines?: number;
}

/** What an item is, with its quantity and code below. */
export function ItemLabel({ item: { description, quantity, unit, code }, number, lines }: ItemLabelProps) {
  const details = [quantity === null ? isolated(unit) : itemAmountText({ quantity, unit }), isolated(code)]
    .filter(Boolean)
    .join(' · ');
  return (
    <View>
      <AppText kind="small" numberOfLines={lines}>
        {number}. {isolated(lines ? description.slice(0, MAX_CUT_CHARACTERS) : description)}
      </AppText>
      {details ? (
        <AppText kind="small" tone="secondary" numberOfLines={lines && 1}>
          {details}
        </AppText>
      ) : null}
    </View>
  );
}
