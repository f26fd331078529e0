import { counted, DECIDED_ELSEWHERE, ordinal, type TenderBid } from '@tender/models';

import { Fact } from '@/components/data/Fact';
import { ItemCard } from '@/components/data/ItemCard';
import { DeadlineFact } from '@/components/tenders/DeadlineFact';
import { FINAL_ROUND } from '@/components/tenders/wording';
import { Pill } from '@/components/ui/Pill';
import { moneyText } from '@/utils/numberText';

import { bidPillOf } from './bidPills';
import { bidTotalText } from './OfferList';

export function BidCard({ bid, onPress }: { bid: TenderBid; onPress: () => void }) {
  const [{ awardedPrice }, { currency }] = [bid, bid.tender];
  return (
    <ItemCard title={bid.tender.title} aside={<Pill {...bidPillOf(bid)} />} onPress={onPress}>
      {bid.tender.isFinalRound && <Fact icon="replay" text={FINAL_ROUND} />}
      {bid.tender.decidedElsewhere && <Fact icon="flag" text={DECIDED_ELSEWHERE} />}
      <Fact icon="payments" text={bidTotalText(bid, currency)} />
      {awardedPrice !== undefined && awardedPrice !== bid.price && (
        <Fact icon="emoji-events" tone="green" text={`Won lines for ${moneyText(awardedPrice, currency)}`} />
      )}
      <Fact icon="local-shipping" text={`Delivery in ${counted(bid.deliveryDays, 'day')}`} />
      <DeadlineFact tender={bid.tender} />
      {bid.rank !== undefined && <Fact icon="leaderboard" text={`${ordinal(bid.rank)} on price`} />}
    </ItemCard>
  );
}
