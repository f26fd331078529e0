import { counted, foldRepeats, isolated, type Notification } from '@tender/models';

import { tenderUrl, type Letter, type Section } from './letter';
import { notificationsToMail } from '../../features/notifications/mailed';
import type { DigestKind, QueuedMail } from '../../platform/database/tables';
import type { Context } from '../../purchase/context';
import type { Reader } from '../../purchase/visibility';

const MAX_TENDERS = 20;

const isWin = ({ type }: Notification): number => Number(type === 'awarded');

/** What is still unread, by tender. A win leads, and otherwise the latest news. */
export async function digestLetter(
  context: Context,
  mail: QueuedMail & { kind: DigestKind },
  reader: Reader,
): Promise<Letter | null> {
  const unread = await notificationsToMail(context, reader, mail);
  unread.sort((one, other) => isWin(other) - isWin(one));
  const news = foldRepeats(unread);
  const [first] = news;
  if (!first) return null;

  const tenders = [...new Map(unread.map((one) => [one.tenderId, one])).values()];
  const sections = tenders.slice(0, MAX_TENDERS).map(({ tenderId, buyerName, deadline }): Section => ({
    action: 'Open the tender',
    url: tenderUrl(context, tenderId),
    lines: [
      ...news.filter((one) => one.tenderId === tenderId).map(({ message }) => message),
      `Buyer: ${isolated(buyerName)}`,
      `Deadline: ${deadline}`,
    ],
  }));
  if (tenders.length > MAX_TENDERS) {
    sections.push({
      action: 'Open your notifications',
      url: `${context.publicUrl()}/app/notifications`,
      lines: [`There is news of ${counted(tenders.length - MAX_TENDERS, 'more tender')}.`],
    });
  }
  return {
    subject: first.message.replace(/\.$/, news.length > 1 ? ` (and ${news.length - 1} more)` : ''),
    heading: isWin(first) ? 'Your bid won' : `News of ${counted(tenders.length, 'tender')}`,
    sections,
  };
}
