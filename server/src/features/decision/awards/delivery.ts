import type { CompletionInput } from '@tender/models';

import { awardsOf, chosenAward } from './queries';
import { conflict } from '../../../platform/refusal';
import type { TenderChange } from '../../../purchase/change';

/** Confirms that an award was delivered, which counts on its supplier's profile. The last one completes the tender. */
export async function confirmDelivery(change: TenderChange, input: CompletionInput): Promise<void> {
  const { db, tender, now } = change;
  const { onTime } = input;
  change.requireMove('complete');
  const awards = await awardsOf(db, tender);
  const { bidId, supplierId, deliveredAt } = chosenAward(awards, input.bidId);
  if (deliveredAt !== null) throw conflict('already_delivered', 'You have already confirmed this delivery.');

  const isLast = awards.every((award) => award.bidId === bidId || award.deliveredAt !== null);
  await (isLast ? change.move('complete') : change.record('part_delivered'));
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
