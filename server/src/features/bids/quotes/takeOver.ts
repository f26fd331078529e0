import type { TenderChange } from '../../../purchase/change';

/** A correction takes over the original's quotes, each of which the buyer must then confirm. */
export async function takeOverQuotes(correction: TenderChange, original: TenderChange): Promise<void> {
  const { db, tender } = correction;
  const { id, quoteCount } = original.tender;
  if (quoteCount === 0) return;
  const quotes = db.selectFrom('bids').select('id').where('tenderId', '=', id).where('supplierId', 'is', null);
  await db.updateTable('attachments').set({ tenderId: tender.id }).where('ownerId', 'in', quotes).execute();
  // No tender's terms have this version.
  await db.updateTable('bids').set({ tenderId: tender.id, termsVersion: 0 }).where('id', 'in', quotes).execute();
  await correction.update({ quoteCount });
  await original.update({ quoteCount: 0 });
}
