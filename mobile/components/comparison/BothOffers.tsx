import { counted, type ComparedBid } from '@tender/models';

import { bidTotalText } from '@/components/bids/OfferList';
import { AppText } from '@/components/ui/AppText';

/** A finalist's two offers, in brief. */
export function BothOffers({ first, last, currency }: { first: ComparedBid; last: ComparedBid; currency: string }) {
  const terms = (bid: ComparedBid): string => `${bidTotalText(bid, currency)}, in ${counted(bid.deliveryDays, 'day')}`;
  return (
    <>
      <AppText kind="small">First offer: {terms(first)}</AppText>
      <AppText kind="small">Final offer: {terms(last)}</AppText>
    </>
  );
}
