import { MINUTE } from '@tender/models';

import { visibleTender } from '../../purchase/access';
import { timeOf, type Context, type SupplierActor } from '../../purchase/context';

/** So close to the deadline any edit may be the last, and the cap on versions stops none. */
export const LAST_MINUTES = 10 * MINUTE;

export async function isInLastMinutes(context: Context, supplier: SupplierActor, tenderId: string): Promise<boolean> {
  const { deadline } = await visibleTender(context, supplier, tenderId);
  return deadline !== null && deadline - timeOf(context) <= LAST_MINUTES;
}
