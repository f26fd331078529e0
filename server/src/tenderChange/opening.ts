import { bidders } from './audience';
import { withLockedTender, type TenderRow } from './change';
import type { Context } from '../core/context';

export function isDueToOpen({ status, deadline }: Pick<TenderRow, 'status' | 'deadline'>, now: number): boolean {
  return status === 'published' && deadline !== null && deadline <= now;
}

/** The one place where a tender is opened. It commits by itself, and does nothing unless the tender is due. */
export function openTender(context: Context, tenderId: string): Promise<TenderRow> {
  return withLockedTender({ ...context, retryKey: undefined }, tenderId, async (change) => {
    if (isDueToOpen(change.tender, change.now)) {
      await change.move('open', { openedAt: change.now });
      change.notify([change.tender.buyerId, ...(await bidders(change))], 'opened');
    }
    return change.tender;
  });
}

/** Opens every tender whose deadline has passed. The sweep calls it, and so does each list that shows a status. */
export async function openDueTenders(context: Context): Promise<void> {
  const due = context.db
    .selectFrom('tenders')
    .select('id')
    .where('status', '=', 'published')
    .where('deadline', '<=', context.now());
  for (const { id } of await due.execute()) await openTender(context, id);
}
