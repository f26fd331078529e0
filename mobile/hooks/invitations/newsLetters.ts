// What a buyer sends herself to the invitees whom the server cannot tell. It goes to several at once, so it holds no link.
import { quoted } from '@tender/models';

import type { Letter } from '@/services/device/mailProgram';
import { momentText } from '@/utils/timeText';

export type { Letter };

const SAME_LINK = 'The link that you were sent shows the tender as it is now.';

const letter = (subject: string, ...paragraphs: (string | null | undefined)[]): Letter => ({
  subject,
  body: paragraphs.filter(Boolean).join('\n\n'),
});
const dueBy = (deadline: string | null | undefined): string | undefined =>
  deadline ? `Bids are due by ${momentText(deadline)}.` : undefined;

export const newsLetters = {
  notice: (title: string, text: string) =>
    letter(`Notice: ${title}`, `We have posted a notice about ${quoted(title)}.`, text, SAME_LINK),
  answer: (title: string, question: string | undefined, answer: string) =>
    letter(
      `Answer: ${title}`,
      `We have answered a question about ${quoted(title)}.`,
      question && `Question: ${question}`,
      `Answer: ${answer}`,
    ),
  edit: (title: string) => letter(`Changed: ${title}`, `The terms of ${quoted(title)} have changed.`, SAME_LINK),
  extension: (title: string, deadline: string | null | undefined) =>
    letter(`New deadline: ${title}`, `The deadline of ${quoted(title)} was extended.`, dueBy(deadline), SAME_LINK),
  correction: (title: string, deadline: string | null | undefined, message: string | null | undefined) =>
    letter(`Corrected: ${title}`, `${quoted(title)} was corrected and reissued.`, message, dueBy(deadline), SAME_LINK),
  cancellation: (title: string, reason: string | undefined) =>
    letter(`Cancelled: ${title}`, `${quoted(title)} was cancelled.`, reason),
  reminder: (title: string, deadline: string | null) =>
    letter(
      `Reminder: ${title}`,
      `This is a reminder of our invitation to bid on ${quoted(title)}.`,
      dueBy(deadline),
      SAME_LINK,
    ),
} satisfies Record<string, (title: string, ...facts: never[]) => Letter>;
