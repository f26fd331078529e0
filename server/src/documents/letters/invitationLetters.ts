// Whether the invitee has bid plays no part here, or the mail's fate would tell the buyer.
import { wordNotification, type InvitingKind } from '@tender/models';

import type { Letter } from './letter';
import { letterOf, letterToLink, replyAddressOf, type Words } from './linkLetters';
import { isActive, userById } from '../../features/accounts/queries';
import type { Row } from '../../platform/database/tables';
import { timeWithZone } from '../../platform/timeText';
import { currentTender } from '../../purchase/access';
import type { TenderRow } from '../../purchase/change';
import type { Context } from '../../purchase/context';
import type { QueuedMail } from '../../purchase/outbox';
import { tenderUrl } from '../../purchase/urls';

type InvitingMail = QueuedMail & { kind: InvitingKind };

const headings: Record<InvitingKind, string> = {
  invited: 'You are invited to bid',
  reminded: 'A reminder of your invitation',
  reinvited: 'A tender was corrected',
  final_round: 'You are asked for a final offer',
};
const NO_ACCOUNT_NEEDED =
  'You can read it all, or decline, without an account. Bids stay sealed until the deadline. The link is for your company alone.';
const PRICE_SHEET = 'You can also download the price sheet there, without an account.';

/** Null once the tender takes no bids. */
function invitingWords(
  kind: InvitingKind,
  tender: TenderRow,
  buyer: Row<'users'>,
  zone: string | null,
  ...more: string[]
): Words | null {
  if (tender.status !== 'published' || tender.deadline === null) return null;
  const deadline = timeWithZone(tender.deadline, zone ?? buyer.timeZone);
  const { message } = wordNotification(kind, { title: tender.title, buyerName: buyer.orgName, deadline });
  return {
    subject: message.replace(/\.$/, ''),
    heading: headings[kind],
    action: 'Read the tender',
    lines: [message, ...more],
  };
}

/** Only the buyer's own contact can reply to her. A supplier from the directory learns her address by winning. */
export async function invitationLetter(
  context: Context,
  { kind, inviteeId }: InvitingMail,
  reader: Row<'users'>,
): Promise<Letter | null> {
  const { db } = context;
  const invitation = await db.selectFrom('invitations').selectAll().where('id', '=', inviteeId).executeTakeFirst();
  if (!invitation || invitation.status === 'declined') return null;
  const tender = await currentTender(context, invitation.tenderId);
  const buyer = await userById(db, tender.buyerId);
  const words = isActive(buyer) && invitingWords(kind, tender, buyer, reader.timeZone);
  if (!words) return null;
  const contact = await db
    .selectFrom('contacts')
    .select('id')
    .where((eb) => eb.and({ buyerId: buyer.id, supplierId: reader.id }))
    .executeTakeFirst();
  return { ...letterOf(words, tenderUrl(context, tender.id)), replyTo: contact && replyAddressOf(buyer) };
}

export function linkLetter(context: Context, mail: InvitingMail): Promise<Letter | null> {
  return letterToLink(context, mail, (_db, tender, buyer) => {
    const more = [NO_ACCOUNT_NEEDED, ...(tender.itemCount > 0 ? [PRICE_SHEET] : [])];
    return Promise.resolve(invitingWords(mail.kind, tender, buyer, null, ...more));
  });
}
