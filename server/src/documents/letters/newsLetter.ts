// The digest of an invitee without an account.
import { isolated, quoted, wordNotification, type AudienceKind } from '@tender/models';

import type { Letter } from './letter';
import { letterToLink, type Words } from './linkLetters';
import { quotedTexts } from './quotedTexts';
import type { Db, Row } from '../../platform/database/tables';
import { timeWithZone } from '../../platform/timeText';
import type { TenderRow } from '../../purchase/change';
import type { Context } from '../../purchase/context';
import type { QueuedMail } from '../../purchase/outbox';

const reminders: AudienceKind[] = ['day_left', 'hour_left'];
const ofDeadline: AudienceKind[] = [...reminders, 'extended', 'corrected'];

/** Newest first. A reminder is left out once later news has overtaken it. */
async function newsIn(db: Db, tenderId: string, { afterSeq, upToSeq }: QueuedMail): Promise<Row<'linkNews'>[]> {
  const news = await db
    .selectFrom('linkNews')
    .selectAll()
    .where('tenderId', '=', tenderId)
    .where('seq', '>', afterSeq)
    .orderBy('seq', 'desc')
    .execute();
  const latest = news.find(({ kind }) => ofDeadline.includes(kind));
  return news.filter((one) => one.seq <= upToSeq && (one === latest || !reminders.includes(one.kind)));
}

async function newsWords(db: Db, tender: TenderRow, buyer: Row<'users'>, mail: QueuedMail): Promise<Words | null> {
  const { title, status, cancelReason, followUpMessage } = tender;
  if (tender.deadline === null) return null;
  const deadline = timeWithZone(tender.deadline, buyer.timeZone);
  // Once bidding is over, only a cancellation is still news.
  const news = (await newsIn(db, tender.id, mail)).filter(({ kind }) => status === 'published' || kind === 'cancelled');
  const kinds = [...new Set(news.map(({ kind }) => kind))];
  const sentences = kinds.map((kind) => wordNotification(kind, { title, buyerName: buyer.orgName, deadline }).message);
  const [first, ...others] = sentences;
  if (first === undefined) return null;

  const subject = first.replace(/\.$/, others.length > 0 ? ` (and ${others.length} more)` : '');
  const from = `Buyer: ${isolated(buyer.orgName)}`;
  if (status === 'cancelled') {
    const lines = [first, ...(cancelReason ? [`Reason: ${quoted(cancelReason)}`] : []), from];
    return { subject, heading: 'A tender was cancelled', action: 'Open your invitation', lines };
  }
  const message = kinds.includes('corrected') && followUpMessage ? [`Message: ${quoted(followUpMessage)}`] : [];
  const lines = [...sentences, ...message, ...(await quotedTexts(db, news)), from, `Deadline: ${deadline}`];
  return { subject, heading: 'News of a tender that you are invited to', action: 'Read the tender', lines };
}

export const newsLetter = (context: Context, mail: QueuedMail): Promise<Letter | null> =>
  letterToLink(context, mail, (db, tender, buyer) => newsWords(db, tender, buyer, mail));
