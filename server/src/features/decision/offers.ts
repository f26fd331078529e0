import { verdictOn, type Decision, type Verdict } from '@tender/models';

import type { Db } from '../../platform/database/tables';
import type { Purchase } from '../../purchase/parts';
import { openedBids } from '../../purchase/seal';

/** All that `verdictOn` needs to know of an offer. */
const verdictColumns = ['bids.id', 'bids.bidderId', 'bidders.setAside', 'users.deletedAt'] as const;

/** The opened offers of these rounds, each with its bidder and its supplier. */
export const offersOn = (db: Db, buyerId: string, roundIds: string[]) =>
  openedBids(db, buyerId, { byId: true })
    .innerJoin('bidders', 'bidders.id', 'bids.bidderId')
    .innerJoin('users', 'users.id', 'bids.supplierId')
    .select(verdictColumns)
    .where('tenders.id', 'in', roundIds);

/** Those of both rounds of a purchase. */
export const offersIn = (db: Db, { contest, rounds }: Purchase) =>
  offersOn(
    db,
    contest.buyerId,
    rounds.map(({ id }) => id),
  );

export interface JudgedOffer extends Verdict {
  id: string;
  bidderId: string;
  tenderId: string;
  supplierId: string;
  price: number;
  pricedItems: number | null;
  validityDays: number;
  /** Of its round. */
  deadline: number;
}

/** Earliest first. */
export async function judgedOffers(db: Db, purchase: Purchase, decision: Decision): Promise<JudgedOffer[]> {
  const rows = await offersIn(db, purchase)
    .select(['bids.tenderId', 'bids.supplierId', 'price', 'pricedItems', 'validityDays', 'deadline'])
    .$narrowType<{ deadline: number }>()
    .orderBy('bids.updatedAt')
    .orderBy('bids.id')
    .execute();
  return rows.map((row) => Object.assign(row, verdictOn(decision, row)));
}
