import { awardsOf } from './queries';
import { searchTextOf } from '../../../platform/database/searchText';
import type { TenderChange } from '../../../purchase/change';

/** Follows any change to a tender's awards, or to what their suppliers are called. */
export async function relistWinners({ db, tender }: Pick<TenderChange, 'db' | 'tender'>): Promise<void> {
  await db.deleteFrom('winners').where('tenderId', '=', tender.id).execute();
  const awards = await awardsOf(db, tender);
  const [largest, ...others] = awards;
  if (!largest) return;
  await db
    .insertInto('winners')
    .values({
      tenderId: tender.id,
      buyerId: tender.buyerId,
      supplierName: largest.orgName,
      moreCount: others.length,
      total: awards.reduce((sum, { amount }) => sum + amount, 0),
      awardedAt: Math.min(...awards.map(({ awardedAt }) => awardedAt)),
      searchText: searchTextOf(awards.filter(({ deletedAt }) => deletedAt === null).map(({ orgName }) => orgName)),
    })
    .execute();
}
