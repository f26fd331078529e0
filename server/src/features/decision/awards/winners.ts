import type { AwardRow } from './queries';
import { searchTextOf } from '../../../platform/database/searchText';
import type { Db } from '../../../platform/database/tables';
import type { TenderRow } from '../../../purchase/change';

/** Notes a contest's standing awards in brief, for its buyer's list and search. */
export async function relistWinners(db: Db, contest: TenderRow, awards: AwardRow[]): Promise<void> {
  await db.deleteFrom('winners').where('tenderId', '=', contest.id).execute();
  const [largest] = awards;
  if (!largest) return;
  const winners = [...new Map(awards.map((award) => [award.bidderId, award])).values()];
  await db
    .insertInto('winners')
    .values({
      tenderId: contest.id,
      buyerId: contest.buyerId,
      supplierName: largest.orgName,
      isQuote: largest.supplierId === null ? 1 : 0,
      moreCount: winners.length - 1,
      total: awards.reduce((sum, { amount }) => sum + amount, 0),
      awardedAt: Math.min(...awards.map(({ awardedAt }) => awardedAt)),
      searchText: searchTextOf(winners.filter(({ deletedAt }) => deletedAt === null).map(({ orgName }) => orgName)),
    })
    .execute();
}
