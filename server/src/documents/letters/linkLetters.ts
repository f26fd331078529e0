// What every letter to a link has in common: it is still wanted, and holds a token of its own.
import type { Letter } from './letter';
import { isActive, userById } from '../../features/accounts/queries';
import { changeLink } from '../../features/invitations/links';
import { mailedUrl } from '../../features/invitations/tokens';
import type { Db, Row } from '../../platform/database/tables';
import { found, Refusal } from '../../platform/refusal';
import type { TenderRow } from '../../purchase/change';
import type { Context } from '../../purchase/context';
import type { QueuedMail } from '../../purchase/outbox';

export interface Words extends Pick<Letter, 'subject' | 'heading'> {
  action: string;
  lines: string[];
}

/** Null if there is nothing left to say. */
export type Wording = (db: Db, tender: TenderRow, buyer: Row<'users'>) => Promise<Words | null>;

export const letterOf = ({ subject, heading, action, lines }: Words, url: string): Letter => ({
  subject,
  heading,
  sections: [{ action, url, lines }],
});

/** Only an address that she has shown to be hers is given out. */
export const replyAddressOf = ({ email, mailbox }: Row<'users'>): string | undefined => (mailbox && email) || undefined;

/** The token is made under the tender's lock, so a link that is renewed just then gives none to its old address. */
export function letterToLink(context: Context, mail: QueuedMail, wording: Wording): Promise<Letter | null> {
  const linkIn = (db: Db): Promise<Row<'inviteLinks'> | undefined> =>
    db.selectFrom('inviteLinks').selectAll().where('id', '=', mail.inviteeId).executeTakeFirst();
  return changeLink(
    context,
    async (db) => found(await linkIn(db), 'link'),
    async ({ db, tender }, { id, claimedBy, revokedAt, declinedAt }): Promise<Letter | null> => {
      const queued = await db.selectFrom('outbox').select('id').where('id', '=', mail.id).executeTakeFirst();
      if (!queued || claimedBy !== null || revokedAt !== null || declinedAt !== null) return null;
      const buyer = await userById(db, tender.buyerId);
      const words = isActive(buyer) && (await wording(db, tender, buyer));
      if (!words) return null;
      const url = await mailedUrl(context, db, id, mail.address);
      return { ...letterOf(words, url), replyTo: replyAddressOf(buyer), minted: { url, table: 'linkTokens' } };
    },
  ).catch((error: unknown) => {
    // The link was revoked, and a new one has taken its place.
    if (error instanceof Refusal && error.status === 404) return null;
    throw error;
  });
}
