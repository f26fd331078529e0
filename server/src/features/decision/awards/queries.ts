import { decisionOf, type Decision } from '@tender/models';

import type { Db, Row } from '../../../platform/database/tables';
import { found, invalid } from '../../../platform/refusal';
import type { TenderRow } from '../../../purchase/change';
import { offerPartyColumns } from '../../../purchase/parties';
import { aliasesOn, decidedWith, itemAliases, type Purchase } from '../../../purchase/parts';
import { openedAwards } from '../../../purchase/seal';
import { validFrom } from '../offers';

export interface AwardRow
  extends
    Omit<Row<'awards'>, 'itemIds'>,
    Pick<Row<'bids'>, 'supplierId' | 'bidderId' | 'deliveryDays' | 'validityDays'>,
    Pick<Row<'users'>, 'orgName' | 'city' | 'email' | 'deletedAt'> {
  itemIds: string[];
  /** The round of its bid. */
  roundId: string;
  validFrom: number;
  reviewId: string | null;
}

export const itemIdsOf = ({ itemIds }: Pick<Row<'awards'>, 'itemIds'>): string[] => JSON.parse(itemIds) as string[];

const renamed = (ids: string[], aliases: Map<string, string>): string[] => ids.map((id) => aliases.get(id) ?? id);

/** The awards of these contests, under the contests' item ids, the largest first. */
export async function awardsOf(db: Db, buyerId: string, contestIds: string[]): Promise<AwardRow[]> {
  const rows = await openedAwards(db, buyerId, { byId: true })
    .leftJoin('users', 'users.id', 'bids.supplierId')
    .leftJoin('quotes', 'quotes.id', 'bids.id')
    .leftJoin('reviews', 'reviews.bidderId', 'bids.bidderId')
    .selectAll('awards')
    .select(['bids.supplierId', 'bids.bidderId', 'bids.deliveryDays', 'bids.validityDays', 'reviews.id as reviewId'])
    .select(['tenders.id as roundId', validFrom, ...offerPartyColumns, 'users.email', 'users.deletedAt'])
    .where('awards.tenderId', 'in', contestIds)
    .orderBy('awards.amount', 'desc')
    .orderBy('awards.number')
    .execute();
  const aliases = new Map<string, Map<string, string>>();
  for (const { tenderId, roundId } of rows)
    if (!aliases.has(roundId)) aliases.set(roundId, await itemAliases(db, tenderId, roundId));
  return rows.map((row) => ({ ...row, itemIds: renamed(itemIdsOf(row), aliases.get(row.roundId)!) }));
}

/** A purchase's decision as one of its parts shows it, under that part's item ids. */
export async function readDecision(
  db: Db,
  whole: Purchase,
  part: TenderRow = whole.contest,
): Promise<Decision<AwardRow>> {
  const purchase = decidedWith(whole, part);
  const { contest } = purchase;
  const awards = contest.openedAt === null ? [] : await awardsOf(db, contest.buyerId, [contest.id]);
  if (part.id === contest.id || awards.length === 0) return decisionOf(contest, awards);
  const aliases = await aliasesOn(db, purchase, part);
  return decisionOf(
    contest,
    awards.map((award) => ({ ...award, itemIds: renamed(award.itemIds, aliases) })),
  );
}

/** The award that a call is about. It need be named only as far as there is a choice. */
export function chosenAward<Award extends Pick<AwardRow, 'id' | 'bidId'>>(
  awards: Award[],
  { bidId, awardId }: { bidId?: string; awardId?: string },
): Award {
  const meant = awards.filter((award) => (bidId ?? award.bidId) === award.bidId && (awardId ?? award.id) === award.id);
  if (meant.length <= 1) return found(meant[0], 'award');
  throw invalid(
    meant.every((award) => award.bidId === meant[0]!.bidId)
      ? { awardId: 'This bid holds several awards. Say which is meant.' }
      : { bidId: 'This tender has several awards. Say which is meant.' },
  );
}
