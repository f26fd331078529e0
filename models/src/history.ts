import * as z from 'zod';

import { followUpKindSchema, type FollowUpKind } from './followUp';
import { timestamp } from './wire';

const eventSchema = z.enum([
  'published',
  'edited',
  'extended',
  'notice_posted',
  'bid_received',
  'bid_withdrawn',
  'quote_entered',
  'quote_changed',
  'quote_removed',
  'opened',
  'bid_set_aside',
  'bid_restored',
  'bid_adjusted',
  'final_round_asked',
  'awarded',
  'fell_through',
  'reopened',
  'items_reassigned',
  'part_delivered',
  'completed',
  'cancelled',
]);
export type HistoryEvent = z.infer<typeof eventSchema>;

const eventLabels: Record<HistoryEvent, string> = {
  published: 'Published',
  edited: 'Terms edited',
  extended: 'Deadline extended',
  notice_posted: 'Notice posted',
  bid_received: 'Bid received',
  bid_withdrawn: 'Bid withdrawn',
  quote_entered: 'Quote entered',
  quote_changed: 'Quote changed',
  quote_removed: 'Quote removed',
  opened: 'Bids opened',
  bid_set_aside: 'Bid set aside',
  bid_restored: 'Bid brought back',
  bid_adjusted: 'Adjustments changed',
  final_round_asked: 'Final offers asked for',
  awarded: 'Awarded',
  fell_through: 'An award fell through',
  reopened: 'Evaluating again',
  items_reassigned: 'More items awarded',
  part_delivered: 'One award delivered',
  completed: 'Completed',
  cancelled: 'Cancelled',
};

const partLabels: Record<FollowUpKind, Partial<Record<HistoryEvent, string>>> = {
  correction: { published: 'Corrected and reissued' },
  final_round: {
    published: 'Final round published',
    extended: 'Final round extended',
    bid_received: 'Final offer received',
    bid_withdrawn: 'Final offer withdrawn',
    opened: 'Final offers opened',
    cancelled: 'Final round called off',
  },
};

export function historyLabel({ event, part }: Pick<HistoryEntry, 'event' | 'part'>): string {
  return (part && partLabels[part][event]) ?? eventLabels[event];
}

/** These would tell a supplier of its rivals, or of how the buyer judges the bids. */
export const buyerOnlyEvents: HistoryEvent[] = [
  'bid_received',
  'bid_withdrawn',
  'quote_entered',
  'quote_changed',
  'quote_removed',
  'bid_set_aside',
  'bid_restored',
  'bid_adjusted',
  'final_round_asked',
  'fell_through',
  'reopened',
  'items_reassigned',
  'part_delivered',
];

export const historyEntrySchema = z.object({
  event: eventSchema,
  at: timestamp,
  part: followUpKindSchema.optional().describe('The follow-up in which it happened.'),
});
export type HistoryEntry = z.infer<typeof historyEntrySchema>;
