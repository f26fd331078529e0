import { verdictOn, type Decision, type PersonalKind, type Verdict } from '@tender/models';
import { sql, type SqlBool } from 'kysely';

import type { Db } from '../../platform/database/tables';
import type { TenderChange } from '../../purchase/change';
import type { Purchase } from '../../purchase/parts';
import { openedBids } from '../../purchase/seal';

/** All that `verdictOn` needs to know of an offer. */
const verdictColumns = [
  'bids.id',
  'bids.bidderId',
  'bidders.setAside',
  'users.deletedAt',
  sql<SqlBool>`quotes.id is not null and bids."termsVersion" <> tenders."termsVersion"`.as('needsConfirming'),
] as const;

/** Validity runs from the deadline of the offer's round or, for a quote that came later, from its entry. */
export const validFrom =
  sql<number>`case when bids."submittedAt" > tenders.deadline then bids."submittedAt" else tenders.deadline end`.as(
    'validFrom',
  );

/** The opened offers of these rounds, each with its bidder, and its supplier unless it is a quote. */
export const offersOn = (db: Db, buyerId: string, roundIds: string[]) =>
  openedBids(db, buyerId, { byId: true })
    .innerJoin('bidders', 'bidders.id', 'bids.bidderId')
    .leftJoin('users', 'users.id', 'bids.supplierId')
    .leftJoin('quotes', 'quotes.id', 'bids.id')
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
  supplierId: string | null;
  price: number;
  pricedItems: number | null;
  validityDays: number;
  validFrom: number;
}

/** Earliest first. */
export async function judgedOffers(db: Db, purchase: Purchase, decision: Decision): Promise<JudgedOffer[]> {
  const rows = await offersIn(db, purchase)
    .select(['bids.tenderId', 'bids.supplierId', 'price', 'pricedItems', 'validityDays', validFrom])
    .orderBy('bids.updatedAt')
    .orderBy('bids.id')
    .execute();
  return rows.map((row) => Object.assign(row, verdictOn(decision, row)));
}

/** A quote has nobody to tell. */
export function tellSupplier(round: TenderChange, supplierId: string | null, kind: PersonalKind): void {
  if (supplierId !== null) round.notify([supplierId], kind);
}
