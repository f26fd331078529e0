import * as z from 'zod';

import { boundedText, textLimits } from './text';
import { timestamp } from './wire';

export const MAX_NOTICES = 100;

export const noticeInput = z.object({ text: boundedText('Notice', { min: 1, max: textLimits.prose }) });
export type NoticeInput = z.infer<typeof noticeInput>;

/** A buyer's note to everyone who can see a published tender. It changes no term. */
export const noticeSchema = z.object({ id: z.string(), tenderId: z.string(), text: z.string(), createdAt: timestamp });
export type TenderNotice = z.infer<typeof noticeSchema>;
