import { DECIDED_ELSEWHERE, fromHundredths, type Finalist, type TenderDetail } from '@tender/models';

import { finalistBidIdsOf } from './followUps';
import type { Db } from '../../platform/database/tables';
import { canSee, tenderById } from '../../purchase/access';
import type { TenderRow } from '../../purchase/change';
import type { Actor } from '../../purchase/context';
import { partyColumns } from '../../purchase/parties';
import { openedBids } from '../../purchase/seal';

type LinkDetails = Pick<
  TenderDetail,
  'follows' | 'followUpKind' | 'followedBy' | 'followedByKind' | 'message' | 'cancelReason'
>;

/** A link shows only to a reader who can see the other tender, and so does the fact that there was another round. */
export async function linkDetails(db: Db, reader: Pick<Actor, 'id' | 'role'>, tender: TenderRow): Promise<LinkDetails> {
  async function ifVisible(id: string | null): Promise<TenderRow | undefined> {
    const other = id === null ? undefined : await tenderById(db, id);
    return other && (await canSee(db, reader, other)) ? other : undefined;
  }
  const [earlier, later] = [await ifVisible(tender.follows), await ifVisible(tender.followedBy)];
  const seesOtherRound = tender.followUpKind === 'final_round' || later !== undefined;
  return {
    follows: earlier?.id ?? null,
    followUpKind: earlier ? tender.followUpKind : null,
    followedBy: later?.id ?? null,
    followedByKind: later?.followUpKind ?? null,
    message: tender.followUpMessage,
    cancelReason: tender.decidedElsewhereAt !== null && seesOtherRound ? DECIDED_ELSEWHERE : tender.cancelReason,
  };
}

/** Lowest first offer first. */
export async function finalistsOf(db: Db, tender: TenderRow): Promise<Finalist[]> {
  if (tender.finalistBidIds === null) return [];
  const bids = await openedBids(db, tender.buyerId)
    .innerJoin('users', 'users.id', 'bids.supplierId')
    .select(['bids.id', 'supplierId', 'price', 'pricedItems', 'bids.itemCount', ...partyColumns])
    .where('bids.id', 'in', finalistBidIdsOf(tender))
    .orderBy('price')
    .orderBy('bids.updatedAt')
    .execute();
  return bids.map((bid) => ({
    bidId: bid.id,
    supplierId: bid.supplierId,
    orgName: bid.orgName,
    city: bid.city,
    price: fromHundredths(bid.price),
    pricedItems: bid.pricedItems ?? undefined,
    itemCount: bid.itemCount ?? undefined,
  }));
}
