import * as z from 'zod';

import { boundedText, textLimits } from './text';
import { timestamp } from './wire';

export const MAX_THREAD_MESSAGES = 100;

const authorSchema = z.enum(['buyer', 'supplier']);

export const messageInput = z.object({ text: boundedText('Message', { min: 1, max: textLimits.prose }) });
export type MessageInput = z.infer<typeof messageInput>;

export const messageSchema = z.object({
  id: z.string(),
  bidId: z.string(),
  from: authorSchema,
  text: z.string(),
  createdAt: timestamp,
});
export type Message = z.infer<typeof messageSchema>;

export const threadSchema = z
  .object({ messageCount: z.number(), lastFrom: authorSchema })
  .describe('Present once the buyer has written to this bidder.');
