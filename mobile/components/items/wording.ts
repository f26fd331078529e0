import { isolated } from '@tender/models';

import { lineQuantityText } from '@/utils/numberText';

/** "12.5 m". */
export function itemAmountText({ quantity, unit }: { quantity: number; unit: string }): string {
  return `${lineQuantityText(quantity)} ${isolated(unit)}`.trimEnd();
}

/** The heading that starts at this item, if one does. `previous` is the item shown above it. */
export function headingOver({ section }: { section: string }, previous?: { section: string }): string | undefined {
  return section === (previous?.section ?? '') ? undefined : section || 'Other items';
}
