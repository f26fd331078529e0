import type { AttachmentRow } from './queries';
import { found, notFound } from '../../platform/refusal';
import { currentTender } from '../../purchase/access';
import type { Actor, Context } from '../../purchase/context';
import { canSee } from '../../purchase/visibility';
import { findVisibleBid } from '../bids/queries';
import { findQuote } from '../bids/quotes/queries';
import { liveLink } from '../invitations/joining';

/** A file can be seen by exactly those who can see its tender, its bid or its quote. */
export async function visibleAttachment(context: Context, actor: Actor, id: string): Promise<AttachmentRow> {
  const { db } = context;
  const file = found(await db.selectFrom('attachments').selectAll().where('id', '=', id).executeTakeFirst(), 'file');
  const tender = await currentTender(context, file.tenderId);
  const visible =
    file.ownerType === 'tender'
      ? await canSee(db, actor, tender)
      : ((await findVisibleBid(db, actor, file.ownerId)) ?? (await findQuote(db, actor.id, file.ownerId)));
  if (!visible) throw notFound('file');
  return file;
}

/** A live link opens its tender's own files, and none of a bid. */
export async function linkedAttachment(context: Context, token: string, id: string): Promise<AttachmentRow> {
  const { tender } = await liveLink(context, token);
  const file = context.db.selectFrom('attachments').selectAll().where('id', '=', id).where('ownerId', '=', tender.id);
  return found(await file.executeTakeFirst(), 'file');
}
