import { HOUR, nextReminder } from '@tender/models';

import { remindAudience } from '../../purchase/audience';
import { changeTender } from '../../purchase/changeTender';
import type { Context } from '../../purchase/context';

/** `remindAt` moves on under the tender's lock, so however many servers sweep, each reminder goes out once. */
export async function sendReminders(context: Context): Promise<void> {
  const due = await context.db.selectFrom('tenders').select('id').where('remindAt', '<=', context.now()).execute();
  for (const { id } of due) {
    await changeTender(context, id, async (change) => {
      const { tender, now } = change;
      if (tender.remindAt === null || tender.remindAt > now || tender.deadline === null) return;
      await change.update({ remindAt: nextReminder(tender.deadline, now) });
      await remindAudience(change, tender.deadline - now > HOUR ? 'day_left' : 'hour_left');
    });
  }
}
