import { isolated } from '@tender/models';

import { lineQuantityText } from '@/utils/numberText';

/** "12.5 m". */
export function itemAmountText({ quantity, unit }: { quantity: number; unit: string }): string {
  return `${lineQuantityText(quantity)} ${isolated(unit)}`.trimEnd();
}
