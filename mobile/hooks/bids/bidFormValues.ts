import {
  DEFAULT_VALIDITY_DAYS,
  offerSchema,
  pricingProblems,
  counted,
  writeTypedNumber,
  type ItemList,
  type Offer,
  type OfferedTender,
  type PreviousBid,
} from '@tender/models';
import * as z from 'zod';

import { answerValues, type AnswerValues } from '@/hooks/requirements/answerFields';
import { decimalMark } from '@/utils/numberText';
import { totalOf, typedLinesOf, type FormLine, type TypedLines } from '@/utils/typedLines';
import { typedNumber } from '@/utils/typedNumbers';

export type BidFormOutput = Offer & { termsVersion: number };
export type BidFormValues = Record<Exclude<keyof Offer, 'prices' | 'answers'>, string> &
  AnswerValues & {
    termsVersion: number;
    lines?: TypedLines;
  };
export type BidFormSchema = z.ZodType<BidFormOutput, BidFormValues>;

const conditions = offerSchema.extend({
  deliveryDays: typedNumber(0, offerSchema.shape.deliveryDays),
  validityDays: typedNumber(0, offerSchema.shape.validityDays),
  termsVersion: z.number(),
});

export function bidFormSchema(currency: string): BidFormSchema {
  return conditions.extend({ price: typedNumber(2, offerSchema.shape.price, currency) });
}

/** For a tender with items, whose price is the total of its lines. */
export function itemBidFormSchema(
  list: ItemList,
  partialBids: boolean,
  readLines: (typed?: TypedLines) => FormLine[],
): BidFormSchema {
  const linesField = z.custom<TypedLines | undefined>().transform((typed, context) => {
    const lines = readLines(typed);
    const prices = lines.flatMap(({ offered }) => offered ?? []);
    const wrong = lines.filter(({ problem }) => problem).length;
    const problem =
      wrong > 0 ? `Correct ${counted(wrong, 'line')}.` : pricingProblems(list.items, prices, partialBids).prices;
    if (problem) context.addIssue(problem);
    return { prices, price: totalOf(lines) };
  });
  return conditions.extend({ price: z.string(), lines: linesField }).transform(({ lines, termsVersion, ...offer }) => ({
    ...offer,
    ...lines,
    // The list may lag behind terms that were accepted, and a bid answers only what was on the screen.
    termsVersion: Math.min(termsVersion, list.termsVersion),
  }));
}

/** The earlier bid that a follow-up's form starts from, until it has a bid of its own. */
export const carriedBid = ({ myBid, previousBid }: OfferedTender): PreviousBid | null => (myBid ? null : previousBid);

export function bidFormValues(tender: OfferedTender): BidFormValues {
  const { termsVersion, requirements } = tender;
  const bid = tender.myBid ?? tender.previousBid;
  return {
    price: writeTypedNumber(bid?.price ?? null, decimalMark, 2),
    deliveryDays: String(bid?.deliveryDays ?? ''),
    validityDays: String(bid?.validityDays ?? DEFAULT_VALIDITY_DAYS),
    note: bid?.note ?? '',
    termsVersion,
    lines: typedLinesOf(bid?.prices ?? []),
    ...answerValues(requirements, bid?.answers),
  };
}
