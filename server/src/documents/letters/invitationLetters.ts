// Whether the invitee has bid plays no part here, or the mail's fate would tell the buyer.
import { wordNotification, type InvitingKind } from '@tender/models';

import { tenderUrl, type Letter } from './letter';
import { isActive, userById } from '../../features/accounts/queries';
import { changeLink } from '../../features/invitations/links';
import { mailedUrl } from '../../features/invitations/tokens';
import { linkStatus } from '../../features/invitations/views';
import type { Db, QueuedMail, Row } from '../../platform/database/tables';
import { found, Refusal } from '../../platform/refusal';
import { timeWithZone } from '../../platform/timeText';
import { currentTender } from '../../purchase/access';
import type { TenderRow } from '../../purchase/change';
import type { Context } from '../../purchase/context';

type InvitingMail = QueuedMail & { kind: InvitingKind };

const headings: Record<InvitingKind, string> = {
  invited: 'You are invited to bid',
  reminded: 'A reminder of your invitation',
  reinvited: 'A tender was corrected',
  final_round: 'You are asked for a final offer',
};
const NO_ACCOUNT_NEEDED =
  'You can read it all, or decline, without an account. Bids stay sealed until the deadline. The link is for your company alone.';

/** Null once the tender takes no bids, or its buyer is gone. */
async function sentenceOf(db: Db, kind: InvitingKind, tender: TenderRow, zone: string | null): Promise<string | null> {
  const buyer = await userById(db, tender.buyerId);
  if (tender.status !== 'published' || tender.deadline === null || !isActive(buyer)) return null;
  const deadline = timeWithZone(tender.deadline, zone ?? buyer.timeZone);
  return wordNotification(kind, { title: tender.title, buyerName: buyer.orgName, deadline }).message;
}

function letterOf(kind: InvitingKind, url: string, sentence: string, ...more: string[]): Letter {
  const section = { action: 'Read the tender', url, lines: [sentence, ...more] };
  return { subject: sentence.replace(/\.$/, ''), heading: headings[kind], sections: [section] };
}

export async function invitationLetter(
  context: Context,
  { kind, inviteeId }: InvitingMail,
  reader: Row<'users'>,
): Promise<Letter | null> {
  const { db } = context;
  const invitation = await db.selectFrom('invitations').selectAll().where('id', '=', inviteeId).executeTakeFirst();
  if (!invitation || invitation.status === 'declined') return null;
  const sentence = await sentenceOf(db, kind, await currentTender(context, invitation.tenderId), reader.timeZone);
  return sentence === null ? null : letterOf(kind, tenderUrl(context, invitation.tenderId), sentence);
}

/** The token is made under the tender's lock, so a link that is renewed just then gives none to its old address. */
export function linkLetter(context: Context, mail: InvitingMail): Promise<Letter | null> {
  const linkIn = (db: Db): Promise<Row<'inviteLinks'> | undefined> =>
    db.selectFrom('inviteLinks').selectAll().where('id', '=', mail.inviteeId).executeTakeFirst();
  return changeLink(
    context,
    async (db) => found(await linkIn(db), 'link'),
    async ({ db, tender }, link): Promise<Letter | null> => {
      const queued = await db.selectFrom('outbox').select('id').where('id', '=', mail.id).executeTakeFirst();
      if (!queued || linkStatus(link, tender) !== 'unclaimed' || link.declinedAt !== null) return null;
      const sentence = await sentenceOf(db, mail.kind, tender, null);
      if (sentence === null) return null;
      const url = await mailedUrl(context, db, link.id, mail.address);
      return { ...letterOf(mail.kind, url, sentence, NO_ACCOUNT_NEEDED), minted: { url, table: 'linkTokens' } };
    },
  ).catch((error: unknown) => {
    // The link was revoked, and a new one has taken its place.
    if (error instanceof Refusal && error.status === 404) return null;
    throw error;
  });
}
