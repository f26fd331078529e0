import {
  counted,
  DEFAULT_VALIDITY_DAYS,
  offerSchema,
  pricingProblems,
  quoteName,
  writeTypedNumber,
  type ItemList,
  type Offer,
} from '@tender/models';
import * as z from 'zod';

import { answerValues, type AnswerValues } from '@/hooks/requirements/answerFields';
import { decimalMark } from '@/utils/numberText';
import { totalOf, typedLinesOf, type FormLine, type TypedLines } from '@/utils/typedLines';
import { typedNumber } from '@/utils/typedNumbers';

import type { Sender } from './sender';

export type BidFormOutput = Offer & { termsVersion: number; supplierName?: string };
export type BidFormValues = Record<Exclude<keyof Offer, 'prices' | 'answers'>, string> &
  AnswerValues & {
    termsVersion: number;
    supplierName?: string;
    lines?: TypedLines;
  };
export type BidFormSchema = z.ZodType<BidFormOutput, BidFormValues>;

const conditions = offerSchema.extend({
  deliveryDays: typedNumber(0, offerSchema.shape.deliveryDays),
  validityDays: typedNumber(0, offerSchema.shape.validityDays),
  termsVersion: z.number(),
  supplierName: quoteName.optional(),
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

export function bidFormValues({ tender, held, earlier, supplierName }: Sender): BidFormValues {
  const { termsVersion, requirements } = tender;
  const bid = held ?? earlier;
  return {
    price: writeTypedNumber(bid?.price ?? null, decimalMark, 2),
    deliveryDays: String(bid?.deliveryDays ?? ''),
    validityDays: String(bid?.validityDays ?? DEFAULT_VALIDITY_DAYS),
    note: bid?.note ?? '',
    termsVersion,
    supplierName,
    lines: typedLinesOf(bid?.prices ?? []),
    ...answerValues(requirements, bid?.answers),
  };
}
