import type { Db, Row } from '../../../platform/database/tables';
import { found, invalid } from '../../../platform/refusal';
import type { TenderRow } from '../../../purchase/change';
import { partyColumns } from '../../../purchase/parties';
import { openedBids } from '../../../purchase/seal';

export type AwardRow = Row<'awards'> &
  Pick<Row<'bids'>, 'supplierId' | 'deliveryDays' | 'validityDays'> &
  Pick<Row<'users'>, 'orgName' | 'city' | 'email' | 'deletedAt'> & { reviewId: string | null };

const awardsWithSuppliers = (db: Db, tender: TenderRow) =>
  openedBids(db, tender.buyerId)
    .innerJoin('awards', 'awards.bidId', 'bids.id')
    .innerJoin('users', 'users.id', 'bids.supplierId')
    .leftJoin('reviews', 'reviews.bidId', 'awards.bidId')
    .selectAll('awards')
    .select(['bids.supplierId', 'bids.deliveryDays', 'bids.validityDays', 'reviews.id as reviewId'])
    .select([...partyColumns, 'users.email', 'users.deletedAt'])
    .where('tenders.id', '=', tender.id);

/** A tender's standing awards with their suppliers, the largest first. */
export async function awardsOf(db: Db, tender: TenderRow): Promise<AwardRow[]> {
  if (tender.awardedBidId === null) return [];
  const standing = awardsWithSuppliers(db, tender).where('awards.struckAt', 'is', null);
  return standing.orderBy('awards.amount', 'desc').orderBy('awards.bidId').execute();
}

export async function struckAwardsOf(
  db: Db,
  tender: TenderRow,
): Promise<(AwardRow & { struckAt: number; struckReason: string })[]> {
  if (tender.openedAt === null) return [];
  const struck = awardsWithSuppliers(db, tender).where('awards.struckAt', 'is not', null);
  return struck.$narrowType<{ struckAt: number; struckReason: string }>().orderBy('awards.struckAt').execute();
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

/** The items that an award lost, and that no standing award has taken. */
export function freedItemIdsOf(standing: AwardRow[], struck: AwardRow[]): string[] {
  const taken = new Set(standing.flatMap(itemIdsOf));
  return [...new Set(struck.flatMap(itemIdsOf))].filter((id) => !taken.has(id));
}
