import { isolated, quoted, type PublishedTenderDetail } from '@tender/models';

import type { Letter } from '@/services/device/mailProgram';
import { momentText } from '@/utils/timeText';

const subjects = { invitation: 'Invitation to bid', reminder: 'Reminder', renewal: 'New link to bid' };
export type Occasion = keyof typeof subjects;

const remarks: Partial<Record<Occasion, string>> = {
  reminder: 'This is a reminder.',
  renewal: 'This link replaces any that you had before.',
};

/** What a buyer sends herself, where the server does not mail a link. */
export function invitationLetter(
  { buyer, title, deadline }: PublishedTenderDetail,
  url: string,
  occasion: Occasion,
  hasAccount = false,
): Letter {
  const paragraphs = [
    remarks[occasion],
    `${isolated(buyer.orgName)} invites you to bid on ${quoted(title)}. Bids are due by ${momentText(deadline)}, and stay sealed until then.`,
    hasAccount
      ? `Sign in to read it and bid:\n${url}`
      : `This link is for you only, and needs nothing installed:\n${url}`,
  ];
  return { subject: `${subjects[occasion]}: ${title}`, body: paragraphs.filter(Boolean).join('\n\n') };
}
