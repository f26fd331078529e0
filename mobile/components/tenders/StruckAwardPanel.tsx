import { coverageText, winnerName, type OwnTenderDetail, type StruckAward } from '@tender/models';

import { outcomePill } from '@/components/bids/bidPills';
import { LabelValue } from '@/components/data/LabelValue';
import { Panel } from '@/components/data/Panel';
import { AppText } from '@/components/ui/AppText';
import { Pill } from '@/components/ui/Pill';
import { moneyText } from '@/utils/numberText';
import { dayText } from '@/utils/timeText';

export function StruckAwardPanel({ tender, award }: { tender: OwnTenderDetail; award: StruckAward }) {
  return (
    <Panel title="Earlier award" aside={<Pill {...outcomePill('fell_through')} />}>
      <AppText bold>{winnerName(award)}</AppText>
      <LabelValue label="Order" value={tender.itemCount > 0 && award.number} />
      <LabelValue label="Price" value={moneyText(award.price, tender.currency)} />
      <LabelValue label="Items" value={tender.itemCount > 0 && coverageText(award.itemIds.length, tender.itemCount)} />
      <LabelValue label="Awarded" value={dayText(award.awardedAt)} />
      <LabelValue label="Struck" value={dayText(award.struckAt)} />
      <LabelValue label="The supplier backed out" value={!award.enteredByBuyer && (award.backedOut ? 'Yes' : 'No')} />
      <LabelValue label="Your private reason" value={award.reason} />
    </Panel>
  );
}
