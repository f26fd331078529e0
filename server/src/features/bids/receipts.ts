import { randomBytes } from 'node:crypto';

import {
  toTimestamp,
  type Offer,
  type Page,
  type PageRequest,
  type Receipt,
  type ReceiptStatement,
} from '@tender/models';

import { offerValues, storeLinePrices, type OfferValues } from './offers';
import { visibleBid } from './queries';
import type { BidRow } from './views';
import type { Db, Row } from '../../platform/database/tables';
import { readCountedPage } from '../../platform/paging';
import { sha256 } from '../../platform/secrets';
import type { TenderChange } from '../../purchase/change';
import type { Context, SupplierActor } from '../../purchase/context';
import { published } from '../../purchase/published';
import { attachmentRowsOf } from '../attachments/queries';

/** Each receipt holds every line, so a long list's receipts come in shorter pages. */
const LINES_ON_A_PAGE = 8000;

interface BidVersion {
  /** The bid's columns for this version. */
  values: OfferValues & Pick<BidRow, 'documentCount' | 'fingerprint' | 'passwordResetAt'>;
  receipt: Omit<Row<'receipts'>, 'num'>;
  prices: Offer['prices'];
}

/** The salt keeps anyone who sees a fingerprint from finding the price by trying amounts. */
export function versionOf(
  change: TenderChange,
  supplier: SupplierActor,
  bidId: string,
  offer: Offer,
  files: Row<'attachments'>[],
): BidVersion {
  const { tender, now, sending } = change;
  const { price, prices, deliveryDays, validityDays, note, answers } = offer;
  // Whoever made the reset link could have used it, so both sides are told that the bid may not be the supplier's alone.
  const passwordResetAt =
    (supplier.passwordResetAt ?? -Infinity) >= (tender.publishedAt ?? now) ? supplier.passwordResetAt : null;
  const statement = JSON.stringify({
    tenderId: tender.id,
    bidId,
    receivedAt: toTimestamp(now),
    termsVersion: tender.termsVersion,
    currency: published(tender).currency,
    price,
    prices,
    deliveryDays,
    validityDays,
    note,
    answers,
    files: files.map((file) => ({ fileName: file.fileName, sizeBytes: file.sizeBytes, sha256: file.sha256 })),
    passwordResetAt: toTimestamp(passwordResetAt) ?? undefined,
    salt: randomBytes(16).toString('hex'),
  } satisfies ReceiptStatement);
  return {
    values: {
      ...offerValues(change, offer),
      documentCount: files.length,
      fingerprint: sha256(statement),
      passwordResetAt,
    },
    receipt: { bidId, receivedAt: now, statement, saveId: sending?.saveId ?? null },
    prices,
  };
}

/** What a version holds beside the bid's own row. */
export async function storeVersion(db: Db, { receipt, prices }: BidVersion): Promise<void> {
  if (prices) await storeLinePrices(db, receipt.bidId, prices);
  await db.insertInto('receipts').values(receipt).execute();
}

/** Stores the offer, with the files that the bid has now, as its new version. */
export async function reviseBid(
  change: TenderChange,
  supplier: SupplierActor,
  bidId: string,
  offer: Offer,
): Promise<void> {
  const version = versionOf(change, supplier, bidId, offer, await attachmentRowsOf(change.db, bidId));
  await storeVersion(change.db, version);
  await change.db.updateTable('bids').set(version.values).where('id', '=', bidId).execute();
}

export async function listReceipts(
  { db }: Context,
  supplier: SupplierActor,
  bidId: string,
  request: PageRequest,
): Promise<Page<Receipt>> {
  // Terms lock with the first bid, so all of a bid's receipts answer the same version.
  const { termsVersion, itemCount } = await visibleBid(db, supplier, bidId);
  const limit = Math.min(request.limit, Math.ceil(LINES_ON_A_PAGE / (itemCount ?? 1)));
  const receipts = db
    .selectFrom('receipts')
    .select(['receivedAt', 'statement', 'saveId'])
    .where('bidId', '=', bidId)
    .orderBy('num', 'desc');
  return readCountedPage(receipts, { ...request, limit }, ({ receivedAt, statement, saveId }) => ({
    receivedAt: toTimestamp(receivedAt),
    fingerprint: sha256(statement),
    passwordResetAt: (JSON.parse(statement) as ReceiptStatement).passwordResetAt,
    termsVersion,
    saveId,
    statement,
  }));
}
