import { biddingRefusal, type OfferedTender } from '@tender/models';
import { useMemo } from 'react';

import { LastWord } from '@/components/bids/LastWord';
import { EmptyNotice } from '@/components/layout/EmptyNotice';
import { Loaded } from '@/components/layout/Loaded';
import { ScreenShell } from '@/components/layout/ScreenShell';
import { DeadlineFact, LastHour } from '@/components/tenders/DeadlineFact';
import { Callout } from '@/components/ui/Callout';
import { useDeletionBlock } from '@/hooks/account/useDeletionBlock';
import { bidSender } from '@/hooks/bids/bidSender';
import { useTypedBid } from '@/hooks/corrections/useTypedBid';
import { useTender } from '@/hooks/tenders/useTender';
import type { StackProps } from '@/navigation/routes';

import { OfferForm } from './OfferForm';

function BidForm({ tender, onSent }: { tender: OfferedTender; onSent: () => void }) {
  const { status } = tender;
  const ended = (isHeld: boolean) =>
    status === 'cancelled' ? (
      <Callout tone="red" text={biddingRefusal(status)?.message} />
    ) : (
      <LastWord tender={tender} isHeld={isHeld} />
    );
  return (
    <OfferForm
      sender={useMemo(() => bidSender(tender), [tender])}
      lead={<DeadlineFact tender={tender} />}
      pinned={<LastHour tender={tender} />}
      ended={status === 'published' ? undefined : ended}
      blocked={useDeletionBlock()}
      onSent={onSent}
    />
  );
}

function Replaced({ tender: { parts, leadId }, navigation }: StackProps<'BidForm'> & { tender: OfferedTender }) {
  const takesBids = parts.some(({ id, status }) => id === leadId && status === 'published');
  return (
    <ScreenShell>
      <EmptyNotice
        icon="autorenew"
        title="This tender was corrected and reissued"
        text="What you typed goes with you, wherever it still applies."
        action={{
          label: 'Go on with the correction',
          onPress: () => navigation.replace(takesBids ? 'BidForm' : 'Tender', { id: leadId }),
        }}
      />
    </ScreenShell>
  );
}

export function BidFormScreen({ navigation, route }: StackProps<'BidForm'>) {
  const { id } = route.params;
  const remote = useTender<OfferedTender>(id);
  useTypedBid(remote.data);
  const onSent = (): void => navigation.popTo('Tender', { id });
  return (
    <Loaded remote={remote}>
      {(tender) => {
        if (tender.replaced && tender.leadId !== id)
          return <Replaced tender={tender} navigation={navigation} route={route} />;
        return <BidForm tender={tender} onSent={onSent} />;
      }}
    </Loaded>
  );
}
