import * as z from 'zod';

import { isolated, quoted } from './text';
import { identifier, MAX_PAGE, pageOf, pageRequest, timestamp } from './wire';

const typeSchema = z.enum([
  'invited',
  'bid_received',
  'deadline_soon',
  'tender_updated',
  'awarded',
  'lost',
  'cancelled',
  'reviewed',
]);
export type NotificationType = z.infer<typeof typeSchema>;

interface NotificationWording {
  type: NotificationType;
  sentence: (title: string, buyer: string, deadline: string) => string;
}

/** Everything that a user is told about. One with no type of its own is a `tender_updated`, and its name is the detail. */
const notices = {
  invited: {
    type: 'invited',
    sentence: (title, buyer, deadline) => `${buyer} invites you to bid on ${title} by ${deadline}.`,
  },
  reminded: {
    type: 'invited',
    sentence: (title, buyer, deadline) => `${buyer} reminds you that bidding on ${title} ends on ${deadline}.`,
  },
  new_tender: {
    type: 'tender_updated',
    sentence: (title, buyer, deadline) => `${buyer} published ${title}, open for bids until ${deadline}.`,
  },
  bid_received: { type: 'bid_received', sentence: (title) => `A sealed bid arrived for ${title}.` },
  day_left: { type: 'deadline_soon', sentence: (title) => `Bidding on ${title} ends within 24 hours.` },
  hour_left: { type: 'deadline_soon', sentence: (title) => `Bidding on ${title} ends within the hour.` },
  awarded: { type: 'awarded', sentence: (title) => `Your bid won ${title}.` },
  lost: { type: 'lost', sentence: (title) => `Your bid on ${title} was not chosen.` },
  cancelled: { type: 'cancelled', sentence: (title) => `${title} was cancelled.` },
  reviewed: { type: 'reviewed', sentence: (title) => `The buyer reviewed your work on ${title}.` },
  edited: { type: 'tender_updated', sentence: (title) => `The terms of ${title} changed.` },
  extended: { type: 'tender_updated', sentence: (title) => `The deadline of ${title} was extended.` },
  opened: { type: 'tender_updated', sentence: (title) => `Bidding on ${title} has ended.` },
  bid_withdrawn: { type: 'tender_updated', sentence: (title) => `A bid on ${title} was withdrawn.` },
  declined: { type: 'tender_updated', sentence: (title) => `A supplier declined your invitation to ${title}.` },
  link_claimed: { type: 'tender_updated', sentence: (title) => `A supplier accepted your link to ${title}.` },
  asked: { type: 'tender_updated', sentence: (title) => `A supplier asked a question about ${title}.` },
  answered: { type: 'tender_updated', sentence: (title) => `The buyer answered a question about ${title}.` },
  answer_corrected: { type: 'tender_updated', sentence: (title) => `The buyer corrected an answer about ${title}.` },
  buyer_wrote: { type: 'tender_updated', sentence: (title) => `The buyer wrote to you about your bid on ${title}.` },
  bidder_wrote: { type: 'tender_updated', sentence: (title) => `A bidder answered your message about ${title}.` },
  notice_posted: { type: 'tender_updated', sentence: (title) => `The buyer posted a notice about ${title}.` },
  corrected: {
    type: 'tender_updated',
    sentence: (title) => `${title} was corrected and reissued. Bids must be sent again.`,
  },
  reinvited: {
    type: 'invited',
    sentence: (title, buyer, deadline) =>
      `${buyer} corrected and reissued ${title}, and you are invited. Bids must be sent again by ${deadline}.`,
  },
  final_round: {
    type: 'invited',
    sentence: (title, buyer, deadline) => `${buyer} asks for your final offer on ${title} by ${deadline}.`,
  },
  round_called_off: {
    type: 'cancelled',
    sentence: (title) => `The final round of ${title} was called off. Your first offer still stands.`,
  },
  fell_through: { type: 'lost', sentence: (title) => `The buyer recorded that your award on ${title} fell through.` },
  award_grew: { type: 'awarded', sentence: (title) => `You were awarded more items of ${title}.` },
  completed: { type: 'tender_updated', sentence: (title) => `The buyer confirmed delivery of ${title}.` },
  replied: { type: 'tender_updated', sentence: (title) => `The supplier replied to your review of ${title}.` },
} as const satisfies Record<string, NotificationWording>;
export type NotificationKind = keyof typeof notices;

/** These are mailed at once, and the buyer sees what became of the mail. */
export const invitingKinds = ['invited', 'reminded', 'reinvited', 'final_round'] as const satisfies NotificationKind[];
export type InvitingKind = (typeof invitingKinds)[number];

/** These go to a tender's whole audience: by mail to the invitees without an account, too. */
export type AudienceKind = Extract<
  NotificationKind,
  | 'edited'
  | 'extended'
  | 'notice_posted'
  | 'answered'
  | 'answer_corrected'
  | 'corrected'
  | 'cancelled'
  | 'round_called_off'
  | 'day_left'
  | 'hour_left'
>;

/** These go to the accounts that are named, and to nobody else. */
export type PersonalKind = Exclude<NotificationKind, AudienceKind>;

/** For those that often come in numbers. Any other is folded into its plain sentence. */
const repeats: Partial<Record<string, (count: number, title: string) => string>> = {
  bid_received: (count, title) => `${count} sealed bids arrived for ${title}.`,
  bid_withdrawn: (count, title) => `${count} bids on ${title} were withdrawn.`,
  declined: (count, title) => `${count} suppliers declined your invitation to ${title}.`,
  link_claimed: (count, title) => `${count} suppliers accepted your links to ${title}.`,
  asked: (count, title) => `Suppliers asked ${count} questions about ${title}.`,
  answered: (count, title) => `The buyer answered ${count} questions about ${title}.`,
  notice_posted: (count, title) => `The buyer posted ${count} notices about ${title}.`,
  edited: (count, title) => `The terms of ${title} changed ${count} times.`,
} satisfies Partial<Record<NotificationKind, (count: number, title: string) => string>>;

const notificationSchema = z.object({
  id: z.string(),
  userId: z.string(),
  type: typeSchema,
  detail: z.string().nullable(),
  message: z.string(),
  tenderId: z.string(),
  tenderTitle: z.string(),
  bidId: z.string().optional().describe('For a message: whose thread it is in.'),
  read: z.boolean(),
  count: z.number().optional().describe('In a folded list: how many notifications this one stands for.'),
  createdAt: timestamp,
});
export type Notification = z.infer<typeof notificationSchema>;

export interface NotificationSubject {
  title: string;
  buyerName: string;
  /** In words, with its zone. */
  deadline: string;
}

export function wordNotification(
  kind: NotificationKind,
  { title, buyerName, deadline }: NotificationSubject,
): Pick<Notification, 'type' | 'detail' | 'message'> {
  const { type, sentence }: NotificationWording = notices[kind];
  return { type, detail: kind === type ? null : kind, message: sentence(quoted(title), isolated(buyerName), deadline) };
}

/** One notification, worded to stand for `count` of its kind. */
export function asRepeated(one: Notification, count: number): Notification {
  const sentence = count > 1 ? repeats[one.detail ?? one.type] : undefined;
  return { ...one, count, message: sentence?.(count, quoted(one.tenderTitle)) ?? one.message };
}

export type FoldedNotification = Notification & { ids: string[] };

/** Notifications that say the same become one, in the place of the first. Read and unread ones stay apart. */
export function foldRepeats(notifications: readonly Notification[]): FoldedNotification[] {
  const folded = new Map<string, FoldedNotification>();
  for (const one of notifications) {
    const kind = one.detail ?? one.type;
    const key = [kind, one.tenderId, one.bidId, one.read].join();
    const row = folded.get(key) ?? { ...one, ids: [] };
    row.ids.push(one.id);
    row.message = asRepeated(row, row.ids.length).message;
    folded.set(key, row);
  }
  return [...folded.values()];
}

export const notificationListRequest = pageRequest.extend({
  folded: z
    .stringbool()
    .optional()
    .describe('Of those that say the same, give only the newest, with their count. Read and unread ones stay apart.'),
});
export type NotificationListRequest = z.output<typeof notificationListRequest>;

export const notificationPageSchema = pageOf(notificationSchema).extend({ unreadCount: z.number() });
export type NotificationPage = z.infer<typeof notificationPageSchema>;

export const pollRequest = z.object({
  after: z
    .string()
    .regex(/^\d{1,15}$/, 'Pass the cursor of an earlier poll.')
    .optional(),
  revision: z
    .string()
    .max(20)
    .optional()
    .describe('Of an earlier poll: also answer when your own account has written.'),
});
export type PollRequest = z.infer<typeof pollRequest>;

export const pollSchema = z.object({
  items: z.array(notificationSchema),
  cursor: z.string(),
  revision: z.string(),
  unreadCount: z.number(),
});
export type Poll = z.infer<typeof pollSchema>;

export const markReadInput = z.object({
  ids: z.array(identifier).max(MAX_PAGE, `At most ${MAX_PAGE} notifications can be named at a time.`).optional(),
  folded: z.boolean().optional().describe('Also mark the earlier ones that say the same as a named one.'),
});
export type MarkReadInput = z.infer<typeof markReadInput>;
