import type { GridPrice } from '@tender/models';

export const farOffLabels = { low: 'Far below', high: 'Far above' } as const;

/** The one mark that a cell has room for. */
export function priceMark({ isLowest, farOff }: GridPrice): { label: string; tone: 'amber' | 'green' } | null {
  if (farOff) return { label: isLowest ? 'Lowest, far off' : farOffLabels[farOff], tone: 'amber' };
  return isLowest ? { label: 'Lowest', tone: 'green' } : null;
}
