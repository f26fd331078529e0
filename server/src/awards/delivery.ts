import type { CompletionInput } from '@tender/models';

import { awardsOf } from './queries';
import { found } from '../core/refusal';
import type { TenderChange } from '../tenderChange/change';

/** Confirms that the award was delivered, which completes its tender and counts on its supplier's profile. */
export async function confirmDelivery(change: TenderChange, { onTime }: CompletionInput): Promise<void> {
  const { db, tender, now } = change;
  await change.move('complete');
  const { bidId, supplierId } = found((await awardsOf(db, tender))[0], 'award');
  await db
    .updateTable('awards')
    .set({ deliveredAt: now, delivery: onTime === undefined ? null : onTime ? 'on_time' : 'late' })
    .where('bidId', '=', bidId)
    .execute();
  await db
    .updateTable('users')
    .set((eb) => ({
      completedCount: eb('completedCount', '+', 1),
      onTimeCount: eb('onTimeCount', '+', Number(onTime === true)),
      lateCount: eb('lateCount', '+', Number(onTime === false)),
    }))
    .where('id', '=', supplierId)
    .execute();
  change.notify([supplierId], 'completed');
}
