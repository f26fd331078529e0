import { counted, quoted, type Dealings } from '@tender/models';

import { outcomePill } from '@/components/bids/bidPills';
import { bidTotalText } from '@/components/bids/OfferList';
import { Panel } from '@/components/data/Panel';
import { Across, Lines } from '@/components/layout/Lines';
import { AppText } from '@/components/ui/AppText';
import { Pill } from '@/components/ui/Pill';
import { Tappable } from '@/components/ui/Tappable';
import { dayText } from '@/utils/timeText';

import { backedOutText } from './wording';

export function DealingsPanel({ dealings, onOpen }: { dealings: Dealings; onOpen: (tenderId: string) => void }) {
  const { bidCount, wonCount, backedOutCount, latest } = dealings;
  return (
    <Panel title="Your history with them">
      <AppText kind="small" tone="secondary">
        {bidCount > 0
          ? `${counted(bidCount, 'bid')} on your opened tenders, ${wonCount} won.`
          : 'No bids on your opened tenders.'}{' '}
        {backedOutCount > 0 && `${backedOutText(backedOutCount)}. `}
        Sealed bids are never counted.
      </AppText>
      {latest.map(({ tenderId, title, currency, openedAt, won, fellThrough, ...bid }) => (
        <Tappable key={tenderId} onPress={() => onOpen(tenderId)}>
          <Across>
            <Lines gap="xs" fill>
              <AppText kind="small" tone="teal" bold>
                {title}
              </AppText>
              <AppText kind="small">
                {bidTotalText(bid, currency)} · {dayText(openedAt)}
              </AppText>
              {fellThrough && (
                <AppText kind="small" tone="secondary" numberOfLines={3}>
                  {fellThrough.backedOut && 'They backed out. '}
                  Your reason: {quoted(fellThrough.reason)}
                </AppText>
              )}
            </Lines>
            {fellThrough && <Pill {...outcomePill('fell_through')} />}
            {won && <Pill label="Won" tone="green" />}
          </Across>
        </Tappable>
      ))}
    </Panel>
  );
}
