import type { BidDetail, OfferedTender } from '@tender/models';

import { LinkButton } from '@/components/buttons/LinkButton';
import { Loaded } from '@/components/layout/Loaded';
import { ScreenShell } from '@/components/layout/ScreenShell';
import { TenderHeading } from '@/components/tenders/TenderHeading';
import { Callout } from '@/components/ui/Callout';
import { useBid } from '@/hooks/bids/useBids';
import { useTender } from '@/hooks/tenders/useTender';
import type { Navigation, StackProps } from '@/navigation/routes';
import { exactMomentText } from '@/utils/timeText';

import { MyBidPanel } from './MyBidPanel';

function WithdrawnBid({ bid, navigation }: { bid: BidDetail; navigation: Navigation }) {
  return (
    <Loaded remote={useTender<OfferedTender>(bid.tenderId)}>
      {(tender) => (
        <ScreenShell>
          <TenderHeading tender={tender}>
            {bid.withdrawnAt && (
              <Callout
                tone="grey"
                icon="undo"
                title={`Withdrawn ${exactMomentText(bid.withdrawnAt)}`}
                text="This bid does not count, and the buyer never sees it."
              />
            )}
            <LinkButton
              icon="arrow-forward"
              label="Open the tender"
              onPress={() => navigation.navigate('Tender', { id: tender.id })}
            />
          </TenderHeading>
          <MyBidPanel bid={bid} tender={tender} />
        </ScreenShell>
      )}
    </Loaded>
  );
}

/** A live bid is shown with its tender. A withdrawn one is no longer there, so it has a screen of its own. */
export function WithdrawnBidScreen({ navigation, route }: StackProps<'WithdrawnBid'>) {
  return (
    <Loaded remote={useBid(route.params.id)}>{(bid) => <WithdrawnBid bid={bid} navigation={navigation} />}</Loaded>
  );
}
