import { isolated, type GridPrice, type Item } from '@tender/models';

import { lineNumberText } from '@/utils/numberText';

export const farOffLabels = { low: 'Far below', high: 'Far above' } as const;

export const itemAmountText = ({ quantity, unit }: Item): string =>
  unit ? `${lineNumberText(quantity)} ${isolated(unit)}` : lineNumberText(quantity);

/** The one mark that a cell has room for. */
export function priceMark({ isLowest, farOff }: GridPrice): { label: string; tone: 'amber' | 'green' } | null {
  if (farOff) return { label: isLowest ? 'Lowest, far off' : farOffLabels[farOff], tone: 'amber' };
  return isLowest ? { label: 'Lowest', tone: 'green' } : null;
}
