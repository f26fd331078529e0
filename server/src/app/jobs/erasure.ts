import { canMove, type Role } from '@tender/models';

import { deleteAttachments } from '../../features/attachments/rows';
import { withdraw } from '../../features/bids/actions';
import { linePricesOf, storeLinePrices } from '../../features/bids/offers';
import { answersOf } from '../../features/bids/views';
import { settle } from '../../features/decision/awards/settle';
import { adjustmentsOf } from '../../features/decision/comparison/queries';
import { cancel } from '../../features/tenders/actions';
import { removeDraft } from '../../features/tenders/drafting';
import { requirementsOf } from '../../features/tenders/requirements';
import { reindexWords } from '../../features/tenders/words';
import { deleteInSlices } from '../../platform/database/slices';
import type { Db } from '../../platform/database/tables';
import { WITHDRAWN } from '../../purchase/audience';
import type { TenderChange } from '../../purchase/change';
import { forgetParty } from '../../purchase/parties';
import type { PurchaseChange } from '../../purchase/purchaseChange';

/** How a deleted account of one role is taken out of the tenders. Erasing a tender twice changes nothing more. */
export interface Erasure {
  tendersOf(db: Db, userId: string): Promise<{ tenderId: string }[]>;
  erase(change: PurchaseChange, userId: string): Promise<void>;
  /** What lies under no published tender. */
  forget(db: Db, userId: string): Promise<void>;
}

const REMOVED = 'Removed';

async function eraseMessages(db: Db, bidderId: string, author: Role): Promise<void> {
  await db
    .updateTable('messages')
    .set({ text: 'This message was removed.' })
    .where((eb) => eb.and({ bidderId, author }))
    .execute();
}

/** What the buyer wrote of and to each bidder goes. Which bids she set aside, and her amounts, stay. */
async function eraseAssessments({ db, tender }: TenderChange): Promise<void> {
  const bids = await db
    .selectFrom('bidders')
    .innerJoin('bids', 'bids.id', 'bidders.id')
    .select(['bidders.id', 'setAside', 'adjustments'])
    .where('tenderId', '=', tender.id)
    .where('status', '<>', WITHDRAWN)
    .where((eb) => eb.or([eb('setAside', 'is not', null), eb('adjustments', '<>', '[]'), eb('messageCount', '>', 0)]))
    .execute();
  for (const bid of bids) {
    const adjustments = JSON.stringify(adjustmentsOf(bid).map(({ amount }) => ({ label: REMOVED, amount })));
    await db
      .updateTable('bidders')
      .set({ setAside: bid.setAside && REMOVED, adjustments })
      .where('id', '=', bid.id)
      .execute();
    await eraseMessages(db, bid.id, 'buyer');
  }
}

export const buyerErasure: Erasure = {
  tendersOf: (db, buyerId) =>
    db.selectFrom('tenders').select('id as tenderId').where('buyerId', '=', buyerId).execute(),

  async erase(purchase) {
    const change = purchase.asked;
    const { db, tender } = change;
    const tenderId = tender.id;
    if (tender.publishedAt === null) return removeDraft(purchase);
    await deleteAttachments(db, { ownerId: tenderId });
    if (canMove(tender.status, 'cancel')) await cancel(purchase);
    await forgetParty(change, tender.buyerId);
    await eraseAssessments(change);
    await eraseBids(change, null);
    await settle(purchase);
    await db.deleteFrom('questions').where('tenderId', '=', tenderId).execute();
    await db
      .updateTable('items')
      .set({ description: 'Item', unit: '', code: '', section: '' })
      .where('tenderId', '=', tenderId)
      .execute();
    await db.deleteFrom('notices').where('tenderId', '=', tenderId).execute();
    await db
      .updateTable('awards')
      .set({ struckReason: REMOVED })
      .where('tenderId', '=', tenderId)
      .where('struckAt', 'is not', null)
      .execute();
    await db.deleteFrom('inviteLinks').where('tenderId', '=', tenderId).execute();
    await db.updateTable('awards').set({ reason: null }).where('tenderId', '=', tenderId).execute();
    await db.updateTable('reviews').set({ comment: '' }).where('tenderId', '=', tenderId).execute();
    await change.update({
      title: 'Tender of a deleted buyer',
      description: '',
      unit: 'units',
      deliveryPlace: '',
      requirements: JSON.stringify(requirementsOf(tender).map(({ id, kind }) => ({ id, text: REMOVED, kind }))),
      searchText: '',
      messageToOthers: null,
      followUpMessage: null,
      cancelReason: null,
    });
    await reindexWords(db, tenderId);
  },

  async forget(db, buyerId) {
    await deleteInSlices(db, 'contacts', 'buyerId', '=', buyerId);
    for (const table of ['knownMailboxes', 'sendings'] as const)
      await deleteInSlices(db, table, 'senderId', '=', buyerId);
  },
};

/** Those of one supplier or, with null, the buyer's quotes. */
async function eraseBids(change: TenderChange, supplierId: string | null): Promise<void> {
  const { db, tender } = change;
  const bids = await db
    .updateTable('bids')
    .set({ note: '', documentCount: 0 })
    .where('supplierId', supplierId === null ? 'is' : '=', supplierId)
    .where('tenderId', '=', tender.id)
    .returning(['id', 'status', 'pricedItems', 'answers'])
    .execute();
  for (const { id, status, pricedItems, answers } of bids) {
    const bare = answersOf({ answers })?.map(({ requirementId, met }) => ({ requirementId, met }));
    if (bare)
      await db
        .updateTable('bids')
        .set({ answers: JSON.stringify(bare) })
        .where('id', '=', id)
        .execute();
    await eraseMessages(db, id, 'supplier');
    const prices = await linePricesOf(db, { id, pricedItems });
    if (prices)
      await storeLinePrices(
        db,
        id,
        prices.map(({ itemId, unitPrice }) => ({ itemId, unitPrice })),
      );
    if (tender.status === 'published' && status === 'submitted') await withdraw(change, id);
    await deleteAttachments(db, { ownerId: id });
    await db
      .updateTable('quotes')
      .set({ supplierName: REMOVED, unit: '', requirements: '[]' })
      .where('id', '=', id)
      .execute();
    await db.deleteFrom('receipts').where('bidId', '=', id).execute();
    await db.updateTable('reviews').set({ reply: null }).where('bidderId', '=', id).execute();
    // Only a price that was opened belongs to the buyer's record.
    if (status === 'withdrawn' || tender.openedAt === null) await db.deleteFrom('bids').where('id', '=', id).execute();
  }
}

export const supplierErasure: Erasure = {
  tendersOf: (db, supplierId) =>
    db
      .selectFrom('bids')
      .select('tenderId')
      .where('supplierId', '=', supplierId)
      .union(db.selectFrom('invitations').select('tenderId').where('supplierId', '=', supplierId))
      .union(db.selectFrom('inviteLinks').select('tenderId').where('claimedBy', '=', supplierId))
      .union(db.selectFrom('questions').select('tenderId').where('askerId', '=', supplierId))
      .execute(),

  async erase(purchase, supplierId) {
    const change = purchase.asked;
    const { db } = change;
    const tenderId = change.tender.id;
    await eraseBids(change, supplierId);
    await forgetParty(change, supplierId);
    await settle(purchase);
    const asked = { tenderId, askerId: supplierId };
    await db
      .deleteFrom('questions')
      .where((eb) => eb.and(asked))
      .where('answeredAt', 'is', null)
      .execute();
    await db
      .updateTable('questions')
      .set({ text: 'This question was removed.' })
      .where((eb) => eb.and(asked))
      .execute();
    await db
      .updateTable('invitations')
      .set({ reason: null, contactId: null, owedMail: null })
      .where((eb) => eb.and({ tenderId, supplierId }))
      .execute();
    // A buyer's label for a link is usually the supplier's name.
    const links = await db
      .updateTable('inviteLinks')
      .set({ label: 'Deleted supplier', email: null, contactId: null })
      .where((eb) => eb.and({ tenderId, claimedBy: supplierId }))
      .returning('id')
      .execute();
    for (const { id } of links)
      await db.updateTable('linkTokens').set({ mailedTo: null }).where('linkId', '=', id).execute();
  },

  async forget(db, supplierId) {
    await db.updateTable('contacts').set({ supplierId: null }).where('supplierId', '=', supplierId).execute();
    await db.deleteFrom('waitingInvitees').where('supplierId', '=', supplierId).execute();
  },
};
