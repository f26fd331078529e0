import { counted, type WonAward } from '@tender/models';

import { outcomePill } from '@/components/bids/bidPills';
import { LabelValue } from '@/components/data/LabelValue';
import { Panel } from '@/components/data/Panel';
import { deliveryPill } from '@/components/tenders/AwardPanel';
import { Pill } from '@/components/ui/Pill';
import { moneyText } from '@/utils/numberText';
import { dayText } from '@/utils/timeText';

import { OrderButtons } from './OrderButtons';

/** One of a supplier's several orders on a purchase. */
export function WonAwardPanel({ award, currency }: { award: WonAward; currency: string }) {
  const { number, itemIds, price, fellThrough, expectedDelivery } = award;
  const pill = fellThrough ? outcomePill('fell_through') : deliveryPill(award);
  return (
    <Panel title={`Order ${number}`} aside={<Pill {...pill} />}>
      <LabelValue label={counted(itemIds.length, 'line')} value={moneyText(price, currency)} />
      <LabelValue label="Expected delivery" value={!fellThrough && dayText(expectedDelivery)} />
      {!fellThrough && <OrderButtons award={award} />}
    </Panel>
  );
}
