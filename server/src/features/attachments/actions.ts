import { fileRefusals, MAX_FILES, type Attachment, type FileOwner } from '@tender/models';

import { visibleAttachment } from './access';
import { withCopies } from './copies';
import { removeLooseFiles, withNewFiles } from './looseFiles';
import { attachmentRowsOf, attachmentView } from './queries';
import { requireRoom } from './room';
import { deleteAttachments, insertAttachment, type StoredFile } from './rows';
import type { StagedUpload } from './staging';
import { conflict, forbidden, notFound } from '../../platform/refusal';
import type { TenderChange } from '../../purchase/change';
import { changeTenderAs } from '../../purchase/changeTender';
import { hasRole, type Actor, type Context } from '../../purchase/context';
import { changeBid } from '../bids/actions';
import { offerOf } from '../bids/offers';
import { changeQuote } from '../bids/quotes/actions';
import { findQuote } from '../bids/quotes/queries';
import { reviseBid } from '../bids/receipts';
import { requireEditable, termsChanged } from '../tenders/terms';

/** A tender's files are part of its terms, and a bid's or a quote's are part of its offer; each changes under the same rules. */
async function changeFiles<Result>(
  context: Context,
  actor: Actor,
  owner: FileOwner,
  work: (change: TenderChange) => Promise<Result>,
): Promise<Result> {
  if (owner.ownerType === 'bid') {
    if (hasRole(actor, 'buyer') && (await findQuote(context.db, actor.id, owner.ownerId))) {
      return changeQuote(context, actor, owner.ownerId, async (change, { id }) => {
        const result = await work(change);
        const values = { documentCount: (await attachmentRowsOf(change.db, id)).length, updatedAt: change.now };
        await change.db.updateTable('bids').set(values).where('id', '=', id).execute();
        return result;
      });
    }
    if (!hasRole(actor, 'supplier')) throw forbidden('wrong_role', "Only its supplier can change a bid's files.");
    return changeBid(context, actor, owner.ownerId, async (change, bid) => {
      const result = await work(change);
      await reviseBid(change, actor, bid.id, await offerOf(change.db, bid));
      return result;
    });
  }
  if (!hasRole(actor, 'buyer')) throw forbidden('wrong_role', "Only its buyer can change a tender's files.");
  return changeTenderAs(context, actor, owner.ownerId, async (change) => {
    requireEditable(change.tender);
    change.requireVersion(change.tender.version, 'tender');
    const result = await work(change);
    await termsChanged(change);
    return result;
  });
}

function attachStored(context: Context, actor: Actor, owner: FileOwner, file: StoredFile): Promise<Attachment> {
  return changeFiles(context, actor, owner, async ({ db, tender, now }) => {
    if ((await attachmentRowsOf(db, owner.ownerId)).length >= MAX_FILES)
      throw conflict('too_many_files', fileRefusals.count);
    return attachmentView(
      await insertAttachment(db, file, { ...owner, tenderId: tender.id, uploaderId: actor.id, uploadedAt: now }),
    );
  });
}

/** The bytes are safe in the store before the row commits. */
export function attachFile(context: Context, actor: Actor, { path, owner, file }: StagedUpload): Promise<Attachment> {
  return withNewFiles(context, async (newKey) => {
    // The file is on the disk already, where it waits.
    await requireRoom(context, owner.ownerType, 0);
    const storageKey = await newKey();
    await context.files.put(storageKey, path);
    return attachStored(context, actor, owner, { ...file, storageKey });
  });
}

/** Attaches a file again that the account has uploaded before, as from its earlier bid to a correction. */
export async function attachCopy(context: Context, actor: Actor, id: string, owner: FileOwner): Promise<Attachment> {
  const original = await visibleAttachment(context, actor, id);
  if (original.uploaderId !== actor.id)
    throw forbidden('not_yours', 'Only a file that you attached yourself can be copied.');
  const files = { uploaderId: actor.id, ownerType: owner.ownerType, originals: [original] };
  return withCopies(context, files, ([copy]) => attachStored(context, actor, owner, copy!));
}

export async function removeFile(context: Context, actor: Actor, id: string): Promise<void> {
  const file = await visibleAttachment(context, actor, id);
  await context.room.freeing(() =>
    changeFiles(context, actor, file, async ({ db }) => {
      if ((await deleteAttachments(db, { id })) === 0) throw notFound('file');
    }),
  );
  // The attachment is gone either way; the sweep retries a file that would not go.
  await removeLooseFiles(context).catch(context.reportError);
}
