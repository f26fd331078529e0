import { canMove, DAY, DELETION_GRACE_DAYS } from '@tender/models';

import { deleteAttachments } from '../attachments/rows';
import { withdraw } from '../bids/actions';
import type { Context } from '../core/context';
import { write } from '../core/write';
import type { Db } from '../database/tables';
import { changeTender } from '../tenderChange/changeTender';
import { cancel } from '../tenders/actions';

/** The point of no return: the profile and every way in are gone. False if the request was withdrawn just before. */
function closeAccount(context: Context, id: string, role: string, requestedBy: number): Promise<boolean> {
  return write(context, async ({ db }) => {
    const { numUpdatedRows } = await db
      .updateTable('users')
      .set({
        email: null,
        passwordHash: null,
        orgName: `Deleted ${role}`,
        city: '',
        description: '',
        categories: '[]',
        deletedAt: context.now(),
      })
      .where('id', '=', id)
      .where('deletionRequestedAt', '<=', requestedBy)
      .executeTakeFirst();
    if (numUpdatedRows === 0n) return false;
    for (const table of ['sessions', 'resetLinks', 'retryKeys', 'inboxes'] as const)
      await db.deleteFrom(table).where('userId', '=', id).execute();
    return true;
  });
}

async function cancelTendersOf(context: Context, buyerId: string): Promise<void> {
  const unawarded = context.db
    .selectFrom('tenders')
    .select('id')
    .where('buyerId', '=', buyerId)
    .where('status', 'in', ['published', 'evaluating']);
  for (const { id } of await unawarded.execute()) {
    await changeTender(context, id, async (change) => {
      if (canMove(change.tender.status, 'cancel')) await cancel(change);
    });
  }
}

async function withdrawBidsOf(context: Context, supplierId: string): Promise<void> {
  const pending = context.db
    .selectFrom('bids')
    .select(['id', 'tenderId'])
    .where('supplierId', '=', supplierId)
    .where('status', '=', 'submitted');
  for (const { id, tenderId } of await pending.execute()) {
    await changeTender(context, tenderId, async (change) => {
      const { status } = await change.db
        .selectFrom('bids')
        .select('status')
        .where('id', '=', id)
        .executeTakeFirstOrThrow();
      if (change.tender.status === 'published' && status === 'submitted') await withdraw(change, id);
    });
  }
}

async function eraseBuyersText(db: Db, buyerId: string): Promise<void> {
  const tenders = db.selectFrom('tenders').select('id').where('buyerId', '=', buyerId);
  await db.deleteFrom('questions').where('tenderId', 'in', tenders).execute();
  await db.deleteFrom('inviteLinks').where('tenderId', 'in', tenders).execute();
  await db.deleteFrom('tenders').where('buyerId', '=', buyerId).where('publishedAt', 'is', null).execute();
  await db
    .updateTable('tenders')
    .set({
      title: 'Tender of a deleted buyer',
      description: '',
      unit: 'units',
      deliveryPlace: '',
      searchText: '',
      awardReason: null,
      messageToOthers: null,
    })
    .where('buyerId', '=', buyerId)
    .execute();
  await db.updateTable('reviews').set({ comment: '' }).where('buyerId', '=', buyerId).execute();
}

async function eraseSuppliersText(db: Db, supplierId: string): Promise<void> {
  await db
    .deleteFrom('receipts')
    .where('bidId', 'in', db.selectFrom('bids').select('id').where('supplierId', '=', supplierId))
    .execute();
  await db.updateTable('bids').set({ note: '', documentCount: 0 }).where('supplierId', '=', supplierId).execute();
  await db.deleteFrom('questions').where('askerId', '=', supplierId).where('answeredAt', 'is', null).execute();
  await db
    .updateTable('questions')
    .set({ text: 'This question was removed.' })
    .where('askerId', '=', supplierId)
    .execute();
  await db.updateTable('invitations').set({ reason: null }).where('supplierId', '=', supplierId).execute();
  // A buyer's label for a link is usually the supplier's name.
  await db.updateTable('inviteLinks').set({ label: 'Deleted supplier' }).where('claimedBy', '=', supplierId).execute();
  await db.updateTable('reviews').set({ reply: null }).where('supplierId', '=', supplierId).execute();
}

/** Every step can be repeated, and the request is cleared last, so the next sweep finishes a purge that was cut short. */
export async function purgeAccounts(context: Context): Promise<void> {
  const requestedBy = context.now() - DELETION_GRACE_DAYS * DAY;
  const leaving = await context.db
    .selectFrom('users')
    .select(['id', 'role'])
    .where('deletionRequestedAt', '<=', requestedBy)
    .execute();
  for (const { id, role } of leaving) {
    if (!(await closeAccount(context, id, role, requestedBy))) continue;
    await (role === 'buyer' ? cancelTendersOf : withdrawBidsOf)(context, id);
    await write(context, async ({ db }) => {
      await deleteAttachments(db, 'uploaderId', id);
      await (role === 'buyer' ? eraseBuyersText : eraseSuppliersText)(db, id);
      await db.updateTable('users').set({ deletionRequestedAt: null }).where('id', '=', id).execute();
    });
  }
  if (leaving.length > 0) await context.database.scrub();
}
