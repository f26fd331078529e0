import { createHmac, randomUUID } from 'node:crypto';

import {
  isLoopback,
  MAX_INVITATIONS_PER_TENDER,
  toTimestamp,
  type Invitation,
  type InviteLink,
  type InvitePreview,
  type NewInviteLink,
} from '@tender/models';

import { addInvitations, requireInvitable } from './actions';
import { invitationOf, linksWithClaimers } from './queries';
import { invitationView, linkStatus, linkView } from './views';
import { requireStaying, userById } from '../accounts/queries';
import type { Actor, BuyerActor, Context } from '../core/context';
import { conflict, forbidden, found, Refusal } from '../core/refusal';
import { newSecret, sha256 } from '../core/secrets';
import type { Db, Row } from '../database/tables';
import { currentTender } from '../tenderChange/access';
import type { TenderRow } from '../tenderChange/change';
import { changeTender, changeTenderAs } from '../tenderChange/changeTender';
import { published } from '../tenderChange/published';

type LinkRow = Row<'inviteLinks'>;

async function linkByToken(db: Db, token: string): Promise<LinkRow> {
  const link = await db.selectFrom('inviteLinks').selectAll().where('tokenHash', '=', sha256(token)).executeTakeFirst();
  if (!link) throw new Refusal(404, 'not_found', 'This link is not known here. Check that you copied all of it.');
  return link;
}

function requireUnclaimed(link: LinkRow, tender: TenderRow): void {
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

/** Made from the link's random id and a key that is not stored, so that a retry can be given it again. */
const tokenOf = (linkId: string, key: string): string => createHmac('sha256', key).update(linkId).digest('base64url');

function withToken(context: Context, link: InviteLink, key: string): NewInviteLink {
  const token = tokenOf(link.id, key);
  // The token is in the fragment, which no server or proxy logs.
  const url = new URL(`${context.publicUrl()}/app/join#${token}`);
  return { ...link, token, url: url.href, reachable: url.protocol === 'https:' && !isLoopback(url.hostname) };
}

export function createLink(
  context: Context,
  buyer: BuyerActor,
  tenderId: string,
  label: string,
  key: string = newSecret().token,
): Promise<NewInviteLink> {
  return changeTenderAs(context, buyer, tenderId, async ({ db, tender, now }) => {
    requireInvitable(tender);
    const { count } = await db
      .selectFrom('inviteLinks')
      .select(({ fn }) => fn.countAll<number>().as('count'))
      .where('tenderId', '=', tenderId)
      .executeTakeFirstOrThrow();
    if (count >= MAX_INVITATIONS_PER_TENDER)
      throw conflict('too_many_invitations', `A tender can have at most ${MAX_INVITATIONS_PER_TENDER} links.`);

    const id = randomUUID();
    const link = await db
      .insertInto('inviteLinks')
      .values({ id, tenderId, label, tokenHash: sha256(tokenOf(id, key)), createdAt: now })
      .returningAll()
      .executeTakeFirstOrThrow();
    return withToken(context, linkView(link, tender, null), key);
  });
}

/** For the answer to a retry, whose first call has already been allowed. */
export async function recallLink(context: Context, id: string, key: string): Promise<NewInviteLink> {
  const link = found(await linksWithClaimers(context.db).where('inviteLinks.id', '=', id).executeTakeFirst(), 'link');
  return withToken(context, linkView(link, await currentTender(context, link.tenderId), link.orgName), key);
}

export async function revokeLink(context: Context, buyer: BuyerActor, id: string): Promise<void> {
  const ownLink = context.db
    .selectFrom('inviteLinks')
    .innerJoin('tenders', 'tenders.id', 'inviteLinks.tenderId')
    .select('tenderId')
    .where('inviteLinks.id', '=', id)
    .where('buyerId', '=', buyer.id);
  const { tenderId } = found(await ownLink.executeTakeFirst(), 'link');
  await changeTender(context, tenderId, async ({ db, now }) => {
    const { numUpdatedRows } = await db
      .updateTable('inviteLinks')
      .set({ revokedAt: now })
      .where('id', '=', id)
      .where('claimedBy', 'is', null)
      .executeTakeFirst();
    if (numUpdatedRows === 0n) throw conflict('link_used', 'This link has already been used, so it cannot be revoked.');
  });
}

/** What the holder of a link sees before signing up. Looking does not use the link up. */
export async function previewLink(context: Context, token: string): Promise<InvitePreview> {
  const link = await linkByToken(context.db, token);
  const tender = await currentTender(context, link.tenderId);
  requireUnclaimed(link, tender);
  const { orgName } = await userById(context.db, tender.buyerId);
  return { title: tender.title, buyerName: orgName, deadline: toTimestamp(published(tender).deadline) };
}

class MovedToCorrection extends Error {}

/** The supplier that used a link may use it again, and gets the same invitation. */
export async function claimLink(context: Context, actor: Actor, token: string): Promise<Invitation> {
  if (actor.role === 'buyer')
    throw forbidden('wrong_role', 'This link invites a supplier, and you are signed in with a buyer account.');
  const { tenderId } = await linkByToken(context.db, token);
  const claiming = changeTender(context, tenderId, async (change) => {
    const link = await linkByToken(change.db, token);
    if (link.tenderId !== tenderId) throw new MovedToCorrection();
    if (link.claimedBy !== actor.id) {
      requireUnclaimed(link, change.tender);
      requireStaying(actor);
      await change.db.updateTable('inviteLinks').set({ claimedBy: actor.id }).where('id', '=', link.id).execute();
      await addInvitations(change, [actor.id]);
      change.notify([change.tender.buyerId], 'link_claimed');
    }
    return invitationView(found(await invitationOf(change.db, tenderId, actor.id), 'invitation'));
  });
  return claiming.catch((error: unknown) => {
    if (!(error instanceof MovedToCorrection)) throw error;
    return claimLink(context, actor, token);
  });
}
