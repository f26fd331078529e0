import { counted, type Dealings } from '@tender/models';

import { bidTotalText } from '@/components/bids/OfferList';
import { Panel } from '@/components/data/Panel';
import { Across, Lines } from '@/components/layout/Lines';
import { AppText } from '@/components/ui/AppText';
import { Pill } from '@/components/ui/Pill';
import { Tappable } from '@/components/ui/Tappable';
import { dayText } from '@/utils/timeText';

export function DealingsPanel({ dealings, onOpen }: { dealings: Dealings; onOpen: (tenderId: string) => void }) {
  const { bidCount, wonCount, latest } = dealings;
  return (
    <Panel title="Your history with them">
      <AppText kind="small" tone="secondary">
        {bidCount > 0
          ? `${counted(bidCount, 'bid')} on your opened tenders, ${wonCount} won.`
          : 'No bids on your opened tenders.'}{' '}
        Sealed bids are never counted.
      </AppText>
      {latest.map(({ tenderId, title, currency, openedAt, won, ...bid }) => (
        <Tappable key={tenderId} onPress={() => onOpen(tenderId)}>
          <Across>
            <Lines gap="xs" fill>
              <AppText kind="small" tone="teal" bold>
                {title}
              </AppText>
              <AppText kind="small">
                {bidTotalText(bid, currency)} · {dayText(openedAt)}
              </AppText>
            </Lines>
            {won && <Pill label="Won" tone="green" />}
          </Across>
        </Tappable>
      ))}
    </Panel>
  );
}
