// What a buyer does with links. What their holders do is in joining.ts.
import { randomUUID } from 'node:crypto';

import { isMailed, MAX_INVITATIONS_PER_TENDER, type InviteLink, type NewInviteLink } from '@tender/models';

import { requireInvitable } from './actions';
import { mailLinks } from './mailing';
import { NO_NEWS } from './owedMail';
import { linksWithClaimers } from './queries';
import { addBuyersTokens, buyersToken, isReachable, joinUrl } from './tokens';
import { linkStatus, linkView } from './views';
import type { Db, Row } from '../../platform/database/tables';
import { conflict, found } from '../../platform/refusal';
import { newSecret } from '../../platform/secrets';
import { currentTender } from '../../purchase/access';
import type { TenderChange, TenderRow } from '../../purchase/change';
import { changeTender, changeTenderAs } from '../../purchase/changeTender';
import type { BuyerActor, Context } from '../../purchase/context';

export type LinkRow = Row<'inviteLinks'>;
type LinkWork<Link, Result> = (change: TenderChange, link: Link) => Promise<Result>;

export function requireUnclaimed(link: LinkRow, tender: TenderRow): void {
  const status = linkStatus(link, tender);
  if (status === 'claimed')
    throw conflict(
      'link_used',
      'This link has already been used. Sign in if that was you, or ask the buyer for a new one.',
    );
  if (status === 'revoked') throw conflict('link_revoked', 'The buyer revoked this link.');
  if (status === 'expired') {
    throw conflict(
      'link_expired',
      `This link has expired: ${tender.status === 'cancelled' ? 'the tender was cancelled' : 'the deadline has passed'}.`,
    );
  }
}

/** A link that nobody has been sent. */
const UNSENT = {
  mail: null,
  owedMail: null,
  ...NO_NEWS,
  sharedAt: null,
  viewedAt: null,
  declinedAt: null,
  reason: null,
  signedUpAt: null,
};

class MovedToCorrection extends Error {}

/** Works on a link under its tender's lock, also if a correction takes the link over just then. */
export async function changeLink<Link extends LinkRow, Result>(
  context: Context,
  find: (db: Db) => Promise<Link>,
  work: LinkWork<Link, Result>,
): Promise<Result> {
  const { tenderId } = await find(context.db);
  const changing = changeTender(context, tenderId, async (change) => {
    const link = await find(change.db);
    if (link.tenderId !== tenderId) throw new MovedToCorrection();
    return work(change, link);
  });
  return changing.catch((error: unknown) => {
    if (!(error instanceof MovedToCorrection)) throw error;
    return changeLink(context, find, work);
  });
}

export function changeOwnLink<Result>(
  context: Context,
  buyer: BuyerActor,
  id: string,
  work: LinkWork<LinkRow, Result>,
): Promise<Result> {
  const ownLink = (db: Db) =>
    db
      .selectFrom('inviteLinks')
      .innerJoin('tenders', 'tenders.id', 'inviteLinks.tenderId')
      .selectAll('inviteLinks')
      .where('inviteLinks.id', '=', id)
      .where('buyerId', '=', buyer.id);
  return changeLink(
    context,
    async (db) => found(await ownLink(db).executeTakeFirst(), 'link'),
    (change, link) => {
      if (link.claimedBy !== null) throw conflict('link_used', 'A supplier has already used this link.');
      return work(change, link);
    },
  );
}

export async function updateLink({ db }: TenderChange, id: string, values: Partial<LinkRow>): Promise<void> {
  await db.updateTable('inviteLinks').set(values).where('id', '=', id).execute();
}

export async function addLinks(
  { db, tender, now }: TenderChange,
  links: (Pick<LinkRow, 'label'> & Partial<LinkRow>)[],
): Promise<LinkRow[]> {
  if (links.length === 0) return [];
  const { count } = await db
    .selectFrom('inviteLinks')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('tenderId', '=', tender.id)
    .executeTakeFirstOrThrow();
  if (count + links.length > MAX_INVITATIONS_PER_TENDER)
    throw conflict('too_many_invitations', `A tender can have at most ${MAX_INVITATIONS_PER_TENDER} links.`);
  const rows = links.map((link) => ({ ...link, id: randomUUID(), tenderId: tender.id, createdAt: now }));
  return db.insertInto('inviteLinks').values(rows).returningAll().execute();
}

/** Mails the links that can be mailed, and names the rest, which the buyer must send herself. */
export async function sendLinks(
  change: TenderChange,
  links: LinkRow[],
  kind: 'invited' | 'reminded',
): Promise<string[]> {
  if (links.length === 0) return [];
  const { db } = change;
  const ids = links.map(({ id }) => id);
  await db.updateTable('inviteLinks').set({ mail: null }).where('id', 'in', ids).execute();
  await db.deleteFrom('outbox').where('inviteeId', 'in', ids).where('kind', '<>', 'link_news').execute();
  await mailLinks(change, links, kind);
  const fates = await db.selectFrom('inviteLinks').select(['id', 'mail']).where('id', 'in', ids).execute();
  return fates.filter(({ mail }) => !isMailed(mail)).map(({ id }) => id);
}

async function handToBuyer(change: TenderChange, id: string, key: string): Promise<void> {
  await addBuyersTokens(change.db, [id], key);
  await updateLink(change, id, { sharedAt: change.now });
}

export async function sendAgain(
  change: TenderChange,
  link: LinkRow,
  kind: 'invited' | 'reminded',
  key: string,
): Promise<void> {
  for (const id of await sendLinks(change, [link], kind)) await handToBuyer(change, id, key);
}

function withToken(context: Context, link: InviteLink, key: string): NewInviteLink {
  const token = buyersToken(link.id, key);
  return { ...link, token, url: joinUrl(context, token), reachable: isReachable(context) };
}

export function createLink(
  context: Context,
  buyer: BuyerActor,
  tenderId: string,
  label: string,
  key: string = newSecret().token,
): Promise<NewInviteLink> {
  return changeTenderAs(context, buyer, tenderId, async (change) => {
    requireInvitable(change.tender);
    const link = found((await addLinks(change, [{ label }]))[0], 'link');
    await handToBuyer(change, link.id, key);
    return withToken(context, linkView(link, change.tender, null), key);
  });
}

/** For the answer to a retry, whose first call has already been allowed. */
export async function recallLink(context: Context, id: string, key: string): Promise<NewInviteLink> {
  const link = found(await linksWithClaimers(context.db).where('inviteLinks.id', '=', id).executeTakeFirst(), 'link');
  return withToken(context, linkView(link, await currentTender(context, link.tenderId), link.orgName), key);
}

/** What was sent before keeps working. */
export function shareLink(context: Context, buyer: BuyerActor, id: string, key: string): Promise<void> {
  return changeOwnLink(context, buyer, id, (change, link) => {
    requireUnclaimed(link, change.tender);
    return handToBuyer(change, id, key);
  });
}

/** Ends every token of these links, and all mail that is on its way to them. Their tenders are locked. */
export async function startAfresh(db: Db, ids: string[], values: Partial<LinkRow>, now: number): Promise<void> {
  await db
    .updateTable('inviteLinks')
    .set({ ...UNSENT, ...values })
    .where('id', 'in', ids)
    .execute();
  await db.updateTable('linkTokens').set({ replacedAt: now }).where('linkId', 'in', ids).execute();
  await db.deleteFrom('outbox').where('inviteeId', 'in', ids).execute();
}

/** What was sent before stops working. The new link goes to the contact's address as it is now. */
export function renewLink(context: Context, buyer: BuyerActor, id: string, key: string): Promise<void> {
  return changeOwnLink(context, buyer, id, async (change, link) => {
    const { db, tender, now } = change;
    requireInvitable(tender);
    const contact = db.selectFrom('contacts').select(['name as label', 'email']).where('id', '=', link.contactId);
    const afresh = { ...(await contact.executeTakeFirst()), revokedAt: null };
    await startAfresh(db, [id], afresh, now);
    await sendAgain(change, { ...link, ...afresh }, 'invited', key);
  });
}

export function revokeLink(context: Context, buyer: BuyerActor, id: string): Promise<void> {
  return changeOwnLink(context, buyer, id, (change) => updateLink(change, id, { revokedAt: change.now }));
}

/** The links that are still out lead to the correction from now on, and it owes them what the original did. */
export async function takeOverLinks({ db, tender }: TenderChange, originalId: string): Promise<void> {
  await db
    .updateTable('inviteLinks')
    .set({ tenderId: tender.id })
    .where((eb) => eb.and({ tenderId: originalId, claimedBy: null, revokedAt: null }))
    .execute();
  await db.updateTable('linkNews').set({ tenderId: tender.id }).where('tenderId', '=', originalId).execute();
  await db.updateTable('mailRuns').set({ tenderId: tender.id }).where('tenderId', '=', originalId).execute();
}
