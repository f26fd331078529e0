// Only hashes are stored, so a link that is sent again gets another token. All of a link's tokens lead to it.
import { createHmac } from 'node:crypto';

import { isLoopback } from '@tender/models';

import type { Db, Row } from '../../platform/database/tables';
import { conflict, Refusal } from '../../platform/refusal';
import { newSecret, sha256 } from '../../platform/secrets';
import type { Context } from '../../purchase/context';

export type HeldLink = Row<'inviteLinks'> & Pick<Row<'linkTokens'>, 'mailedTo'>;

/** The token is in the fragment, which no server or proxy logs. */
export const joinUrl = (context: Context, token: string): string => `${context.publicUrl()}/app/join#${token}`;

export function isReachable(context: Context): boolean {
  const { protocol, hostname } = new URL(context.publicUrl());
  return protocol === 'https:' && !isLoopback(hostname);
}

/** Made from the link's random id and a key that is not stored, so that a retry can be given it again. */
export const buyersToken = (linkId: string, key: string): string =>
  createHmac('sha256', key).update(linkId).digest('base64url');

export async function addBuyersTokens(db: Db, linkIds: string[], key: string): Promise<void> {
  const rows = linkIds.map((linkId) => ({ linkId, tokenHash: sha256(buyersToken(linkId, key)) }));
  if (rows.length > 0) await db.insertInto('linkTokens').values(rows).execute();
}

/** By link: the addresses that the call with this key gave the buyer. */
export async function buyersUrls(context: Context, linkIds: string[], key: string): Promise<Map<string, string>> {
  if (linkIds.length === 0) return new Map();
  const hashes = linkIds.map((id) => sha256(buyersToken(id, key)));
  const given = await context.db.selectFrom('linkTokens').select('linkId').where('tokenHash', 'in', hashes).execute();
  return new Map(given.map(({ linkId }) => [linkId, joinUrl(context, buyersToken(linkId, key))]));
}

/** A link that only this address is ever given. */
export async function mailedUrl(context: Context, db: Db, linkId: string, mailedTo: string): Promise<string> {
  const { token, tokenHash } = newSecret();
  await db.insertInto('linkTokens').values({ tokenHash, linkId, mailedTo }).execute();
  return joinUrl(context, token);
}

/** With mail off nothing is proved, as the mailbox could not take the account from whoever else holds the link. */
export const provenAddress = ({ sendsMail }: Context, { mailedTo }: HeldLink): string | null =>
  sendsMail ? mailedTo : null;

export async function linkByToken(db: Db, token: string): Promise<HeldLink> {
  const link = await db
    .selectFrom('linkTokens')
    .innerJoin('inviteLinks', 'inviteLinks.id', 'linkTokens.linkId')
    .selectAll('inviteLinks')
    .select(['mailedTo', 'replacedAt'])
    .where('tokenHash', '=', sha256(token))
    .executeTakeFirst();
  if (!link) throw new Refusal(404, 'not_found', 'This link is not known here. Check that you copied all of it.');
  if (link.replacedAt !== null) throw conflict('link_revoked', 'The buyer replaced this link with a new one.');
  return link;
}
