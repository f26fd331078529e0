import { found, invalid } from '../core/refusal';
import type { Db, Row } from '../database/tables';
import type { TenderRow } from '../tenderChange/change';
import { partyColumns } from '../tenderChange/parties';
import { standingAwards } from '../tenderChange/seal';

export type AwardRow = Row<'awards'> &
  Pick<Row<'bids'>, 'supplierId' | 'deliveryDays' | 'validityDays'> &
  Pick<Row<'users'>, 'orgName' | 'city' | 'email' | 'deletedAt'> & { reviewId: string | null };

/** A tender's standing awards with their suppliers, the largest first. */
export async function awardsOf(db: Db, tender: TenderRow): Promise<AwardRow[]> {
  if (tender.awardedBidId === null) return [];
  return standingAwards(db, tender.buyerId)
    .innerJoin('users', 'users.id', 'bids.supplierId')
    .leftJoin('reviews', 'reviews.bidId', 'awards.bidId')
    .selectAll('awards')
    .select(['bids.supplierId', 'bids.deliveryDays', 'bids.validityDays', 'reviews.id as reviewId'])
    .select([...partyColumns, 'users.email', 'users.deletedAt'])
    .where('tenders.id', '=', tender.id)
    .orderBy('awards.amount', 'desc')
    .orderBy('awards.bidId')
    .execute();
}

export const itemIdsOf = ({ itemIds }: Pick<AwardRow, 'itemIds'>): string[] => JSON.parse(itemIds) as string[];

/** The award that a call is about, among a tender's. It need be named only if there are several. */
export function chosenAward(awards: AwardRow[], bidId: string | undefined): AwardRow {
  if (bidId === undefined && awards.length > 1)
    throw invalid({ bidId: 'This tender has several awards. Say which is meant.' });
  return found(
    awards.find((award) => (bidId ?? award.bidId) === award.bidId),
    'award',
  );
}
