import * as z from 'zod';

import { timestamp } from './wire';

const eventSchema = z.enum([
  'published',
  'edited',
  'extended',
  'bid_received',
  'bid_withdrawn',
  'opened',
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
  awarded: 'Awarded',
  part_delivered: 'One award delivered',
  completed: 'Completed',
  cancelled: 'Cancelled',
};

/** A supplier could count its rivals from these. */
export const buyerOnlyEvents: HistoryEvent[] = ['bid_received', 'bid_withdrawn', 'part_delivered'];

export const historyEntrySchema = z.object({ event: eventSchema, at: timestamp });
export type HistoryEntry = z.infer<typeof historyEntrySchema>;
