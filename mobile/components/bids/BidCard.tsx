import { counted, ordinal, type TenderBid } from '@tender/models';

import { Fact } from '@/components/data/Fact';
import { ItemCard } from '@/components/data/ItemCard';
import { DeadlineFact } from '@/components/tenders/DeadlineFact';
import { FINAL_ROUND } from '@/components/tenders/wording';
import { Pill } from '@/components/ui/Pill';
import { moneyText } from '@/utils/numberText';

import { bidPillOf } from './bidPills';
import { bidTotalText } from './OfferList';

/** For a bid that won only some of its lines. */
export function wonLinesText({ awardedPrice, price, tender }: TenderBid): string | undefined {
  if (awardedPrice === undefined || awardedPrice === price) return undefined;
  return `Won lines for ${moneyText(awardedPrice, tender.currency)}`;
}

export function BidCard({ bid, onPress }: { bid: TenderBid; onPress: () => void }) {
  const wonLines = wonLinesText(bid);
  return (
    <ItemCard title={bid.tender.title} aside={<Pill {...bidPillOf(bid)} />} onPress={onPress}>
      {bid.tender.isFinalRound && <Fact icon="replay" text={FINAL_ROUND} />}
      <Fact icon="payments" text={bidTotalText(bid, bid.tender.currency)} />
      {wonLines ? <Fact icon="emoji-events" tone="green" text={wonLines} /> : null}
      <Fact icon="local-shipping" text={`Delivery in ${counted(bid.deliveryDays, 'day')}`} />
      <DeadlineFact tender={bid.tender} />
      {bid.rank !== undefined && <Fact icon="leaderboard" text={`${ordinal(bid.rank)} on price`} />}
    </ItemCard>
  );
}
