import {
  answerProblems,
  fromHundredths,
  inListOrder,
  inRequirementOrder,
  pairedRequirements,
  pricingProblems,
  toHundredths,
  totalOfLines,
  type BidInput,
  type LinePrice,
  type Offer,
  type RequirementAnswer,
} from '@tender/models';

import { answersOf, type BidRow } from './views';
import type { Db } from '../../platform/database/tables';
import { conflict, invalid, requireValid } from '../../platform/refusal';
import type { TenderChange, TenderRow } from '../../purchase/change';
import { quantitiesOf } from '../tenders/items/rows';
import { requirementsOf } from '../tenders/requirements';

export function requireSameTerms(tender: TenderRow, termsVersion = tender.termsVersion): void {
  if (termsVersion !== tender.termsVersion) {
    throw conflict(
      'terms_changed',
      'The terms were changed while you were writing. Read them again, then send this once more.',
    );
  }
}

/** A bid's price as sent or, on a tender with items, worked out from its unit prices, which are put in the list's order. */
export async function pricingOf(
  { db, tender }: TenderChange,
  { price, prices }: Pick<BidInput, 'price' | 'prices'>,
): Promise<Pick<Offer, 'price' | 'prices'>> {
  if (tender.itemCount === 0) {
    if (prices) throw invalid({ prices: 'This tender has no items, so it takes one price.' });
    if (price === undefined) throw invalid({ price: 'Price is required.' });
    return { price };
  }
  if (price !== undefined || !prices)
    throw invalid({ prices: 'This tender lists items, so it takes their unit prices in place of one price.' });

  const items = await quantitiesOf(db, tender.id);
  requireValid(pricingProblems(items, prices, tender.partialBids === 1));
  return { price: totalOfLines(items, prices), prices: inListOrder(items, prices) };
}

export function answersTo(tender: TenderRow, answers: RequirementAnswer[] = []): Pick<Offer, 'answers'> {
  const requirements = requirementsOf(tender);
  requireValid(answerProblems(requirements, answers));
  return { answers: requirements.length > 0 ? inRequirementOrder(requirements, answers) : undefined };
}

/** The answers to requirements that still ask the same, under their present ids. */
export function carriedAnswers(
  bid: BidRow,
  earlier: Pick<TenderRow, 'requirements'>,
  tender: TenderRow,
): RequirementAnswer[] {
  const pairs = pairedRequirements(requirementsOf(tender), requirementsOf(earlier));
  return pairs.flatMap(([{ id }, same]) => {
    const answer = answersOf(bid)?.find(({ requirementId }) => requirementId === same?.id);
    return answer ? [{ ...answer, requirementId: id }] : [];
  });
}

export type OfferValues = Pick<
  BidRow,
  Exclude<keyof Offer, 'prices'> | 'pricedItems' | 'itemCount' | 'termsVersion' | 'updatedAt'
>;

/** An offer as the columns of its row. */
export function offerValues({ tender, now }: TenderChange, offer: Offer): OfferValues {
  const { price, prices, deliveryDays, validityDays, note, answers } = offer;
  return {
    price: toHundredths(price),
    pricedItems: prices?.length ?? null,
    itemCount: prices ? tender.itemCount : null,
    deliveryDays,
    validityDays,
    note,
    answers: answers ? JSON.stringify(answers) : null,
    termsVersion: tender.termsVersion,
    updatedAt: now,
  };
}

export async function storeLinePrices(db: Db, bidId: string, linePrices: LinePrice[]): Promise<void> {
  const prices = JSON.stringify(linePrices);
  await db
    .insertInto('linePrices')
    .values({ bidId, prices })
    .onConflict((clash) => clash.column('bidId').doUpdateSet({ prices }))
    .execute();
}

/** The caller has shown that the reader may see the bid. */
export async function linePricesOf(db: Db, bid: Pick<BidRow, 'id' | 'pricedItems'>): Promise<LinePrice[] | undefined> {
  if (bid.pricedItems === null) return undefined;
  const { prices } = await db
    .selectFrom('linePrices')
    .select('prices')
    .where('bidId', '=', bid.id)
    .executeTakeFirstOrThrow();
  return JSON.parse(prices) as LinePrice[];
}

export async function offerOf(db: Db, bid: BidRow): Promise<Offer> {
  return {
    price: fromHundredths(bid.price),
    prices: await linePricesOf(db, bid),
    deliveryDays: bid.deliveryDays,
    validityDays: bid.validityDays,
    note: bid.note,
    answers: answersOf(bid),
  };
}
