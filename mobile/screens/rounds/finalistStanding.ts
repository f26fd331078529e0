import { DECIDED_ELSEWHERE, type OfferedTender } from '@tender/models';

import { bidTotalText } from '@/components/bids/OfferList';
import type { CalloutProps } from '@/components/ui/Callout';
import { isDecidedElsewhere, isFinalRound } from '@/utils/rounds';

function firstOfferText({ previousBid, itemCount, currency }: OfferedTender): string {
  if (!previousBid?.price) return 'Your first offer';
  const { price, prices } = previousBid;
  const coverage = prices && { pricedItems: prices.length, itemCount };
  return `Your first offer of ${bidTotalText({ price, ...coverage }, currency)}`;
}

/** Where either round stands for a finalist, wherever that differs from any other tender. */
export function finalistStanding(tender: OfferedTender): CalloutProps | null {
  const { status, myBid, myInvitation } = tender;
  if (isDecidedElsewhere(tender)) return { tone: 'grey', icon: 'flag', title: DECIDED_ELSEWHERE };
  if (!isFinalRound(tender) || myBid || status === 'cancelled') return null;
  if (status === 'evaluating')
    return { tone: 'grey', title: 'You sent no final offer', text: 'You will be told the result.' };
  if (status !== 'published') return { tone: 'grey', icon: 'flag', title: 'Your first offer was not chosen' };

  const stands = `${firstOfferText(tender)} stands`;
  return myInvitation?.status === 'declined'
    ? { tone: 'grey', title: 'You declined this round', text: `${stands}. You can still bid until the deadline.` }
    : { icon: 'replay', title: 'The buyer asks for your final offer', text: `${stands} if you send nothing.` };
}
