// How an offer's maker is named, the same on screen and in the record. A quote is always marked as one.
import { nameAndCity, type ComparedBid } from './comparison';
import { ENTERED_BY_YOU } from './quote';
import type { Award } from './tender';
import { isolated } from './text';

type Marked = Pick<ComparedBid, 'enteredByBuyer'>;

/** A quote has no city, and its mark stands there. */
export const placeOf = ({ enteredByBuyer }: Marked, city: string): string => (enteredByBuyer ? ENTERED_BY_YOU : city);

export const bidderName = (bid: ComparedBid): string =>
  nameAndCity({ orgName: bid.supplier.orgName, city: placeOf(bid, bid.supplier.city) });

export const winnerName = (award: Pick<Award, 'supplierName' | 'supplierCity' | 'enteredByBuyer'>): string =>
  nameAndCity({ orgName: award.supplierName, city: placeOf(award, award.supplierCity) });

/** For where names stand without their cities. */
export const markedName = ({ enteredByBuyer }: Marked, name: string): string =>
  enteredByBuyer ? `${isolated(name)} (${ENTERED_BY_YOU})` : isolated(name);
