import type { Item } from '@tender/models';

import { Lines } from '@/components/layout/Lines';

import { ItemLabel } from './ItemLabel';
import { SectionHeading } from './SectionHeading';

interface ListedItemProps {
  item: Item;
  index: number;
  previous: Item | undefined;
  lines?: number;
}

/** An item of a saved list, under its section's heading if it is the first there. */
export function ListedItem({ item, index, previous, lines }: ListedItemProps) {
  return (
    <Lines>
      <SectionHeading item={item} previous={previous} />
      <ItemLabel item={item} number={index + 1} lines={lines} />
    </Lines>
  );
}
