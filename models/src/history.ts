import * as z from 'zod';

import { timestamp } from './wire';

const eventSchema = z.enum([
  'published',
  'edited',
  'extended',
  'bid_received',
  'bid_withdrawn',
  'opened',
  'bid_set_aside',
  'bid_restored',
  'bid_adjusted',
  'awarded',
  'part_delivered',
  'completed',
  'cancelled',
]);
export type HistoryEvent = z.infer<typeof eventSchema>;

export const historyLabels: Record<HistoryEvent, string> = {
  published: 'Published',
  edited: 'Terms edited',
  extended: 'Deadline extended',
  bid_received: 'Bid received',
  bid_withdrawn: 'Bid withdrawn',
  opened: 'Bids opened',
  bid_set_aside: 'Bid set aside',
  bid_restored: 'Bid brought back',
  bid_adjusted: 'Adjustments changed',
  awarded: 'Awarded',
  part_delivered: 'One award delivered',
  completed: 'Completed',
  cancelled: 'Cancelled',
};

/** These would tell a supplier of its rivals, or of how the buyer judges the bids. */
export const buyerOnlyEvents: HistoryEvent[] = [
  'bid_received',
  'bid_withdrawn',
  'bid_set_aside',
  'bid_restored',
  'bid_adjusted',
  'part_delivered',
];

export const historyEntrySchema = z.object({ event: eventSchema, at: timestamp });
export type HistoryEntry = z.infer<typeof historyEntrySchema>;
