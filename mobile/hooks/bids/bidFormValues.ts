import { DEFAULT_VALIDITY_DAYS, offerSchema, writeTypedNumber, type Offer, type OfferedTender } from '@tender/models';
import * as z from 'zod';

import { decimalMark } from '@/utils/numberText';
import { typedNumber } from '@/utils/typedNumbers';

export type BidFormOutput = Offer & { termsVersion: number };
export type BidFormValues = Record<Exclude<keyof Offer, 'prices'>, string> & { termsVersion: number };

export function bidFormSchema(currency: string): z.ZodType<BidFormOutput, BidFormValues> {
  return offerSchema.extend({
    price: typedNumber(2, offerSchema.shape.price, currency),
    deliveryDays: typedNumber(0, offerSchema.shape.deliveryDays),
    validityDays: typedNumber(0, offerSchema.shape.validityDays),
    termsVersion: z.number(),
  });
}

export function bidFormValues({ myBid, termsVersion }: OfferedTender): BidFormValues {
  return {
    price: writeTypedNumber(myBid?.price ?? null, decimalMark, 2),
    deliveryDays: String(myBid?.deliveryDays ?? ''),
    validityDays: String(myBid?.validityDays ?? DEFAULT_VALIDITY_DAYS),
    note: myBid?.note ?? '',
    termsVersion,
  };
}
