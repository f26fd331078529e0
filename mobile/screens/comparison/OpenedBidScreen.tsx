import {
  bidMarks,
  canWinWhole,
  hasPublishedTerms,
  isSetAside,
  offerAmong,
  bidderName,
  SET_ASIDE,
  type BidDetail,
  type ComparedBid,
  type OwnTenderDetail,
} from '@tender/models';
import { useEffect, useState } from 'react';

import { outcomePill } from '@/components/bids/bidPills';
import { OfferList } from '@/components/bids/OfferList';
import { ReceiptStamp } from '@/components/bids/ReceiptStamp';
import { ButtonRow } from '@/components/buttons/ButtonRow';
import { LinkButton } from '@/components/buttons/LinkButton';
import { PushButton } from '@/components/buttons/PushButton';
import { BothOffers } from '@/components/comparison/BothOffers';
import { FlagNotes } from '@/components/comparison/FlagNotes';
import { markTones } from '@/components/comparison/marks';
import { ThreadLink } from '@/components/comparison/ThreadLink';
import { LabelValue } from '@/components/data/LabelValue';
import { Panel } from '@/components/data/Panel';
import { Columns, Pane } from '@/components/layout/Columns';
import { Across } from '@/components/layout/Lines';
import { Loaded, Pending } from '@/components/layout/Loaded';
import { ScreenShell } from '@/components/layout/ScreenShell';
import { RatingLabel } from '@/components/suppliers/RatingLabel';
import { AppText } from '@/components/ui/AppText';
import { Callout } from '@/components/ui/Callout';
import { Pill } from '@/components/ui/Pill';
import { useOpenFile } from '@/hooks/attachments/useOpenFile';
import { useBid } from '@/hooks/bids/useBids';
import { dayValueOf } from '@/hooks/comparison/useComparison';
import { useOfflineBlock } from '@/hooks/core/useOffline';
import { useItems } from '@/hooks/items/useItems';
import { useTender } from '@/hooks/tenders/useTender';
import type { StackProps } from '@/navigation/routes';
import { QuoteOrigin } from '@/screens/quotes/QuoteNotes';
import { moneyText } from '@/utils/numberText';

import { AssessmentPanel } from './AssessmentPanel';
import { AwardDialog } from './AwardDialog';
import { NoSuchBid } from './NoSuchBid';
import { OpenedBids, type Opened } from './OpenedBids';

const merits = ['isLowest', 'isFastest', 'isBestRated'] as const;

/** An offer names the items and requirements of its own round. */
function WholeOffer({ bid, bids }: { bid: BidDetail; bids: ComparedBid[] }) {
  const round = useTender<OwnTenderDetail>(bid.tenderId);
  const items = useItems(round.data);
  const opening = useOpenFile(bids);
  if (!round.data || !hasPublishedTerms(round.data)) return <Pending remote={round} />;
  return <OfferList bid={bid} tender={round.data} items={items} opening={opening} />;
}

function OpenedBid({ tender, bids, navigation, route: { params } }: Opened & StackProps<'OpenedBid'>) {
  const { bidId } = params;
  const remote = useBid(bidId);
  const blocked = useOfflineBlock();
  const [awarding, setAwarding] = useState(false);
  const found = offerAmong(bids, bidId);
  const title = found?.offer.enteredByBuyer ? 'Quote' : 'Bid';
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);
  if (!found) return <NoSuchBid tenderId={tender.id} navigation={navigation} />;
  const { offer: bid, standing } = found;
  const first = standing.firstOffer;
  const { supplierId } = bid;

  const openThread = (): void => navigation.navigate('Thread', { id: tender.id, bidId });
  const footer = canWinWhole(bid) && (
    <ButtonRow>
      <PushButton icon="emoji-events" label="Award" blocked={blocked} onPress={() => setAwarding(true)} />
    </ButtonRow>
  );
  return (
    <Loaded remote={remote}>
      {(detail) => (
        <ScreenShell width="wide" footer={footer}>
          <Columns>
            <Pane>
              <Panel
                title={bidderName(bid)}
                aside={
                  isSetAside(bid) && !bid.fellThrough ? (
                    <Pill label={SET_ASIDE} tone="grey" />
                  ) : (
                    !(bid.enteredByBuyer && bid.outcome === 'submitted') && <Pill {...outcomePill(bid.outcome)} />
                  )
                }
              >
                {supplierId && (
                  <Across wrap spread>
                    <RatingLabel rating={bid.supplier} />
                    {!bid.supplier.deleted && (
                      <LinkButton
                        icon="storefront"
                        label="Profile and reviews"
                        onPress={() => navigation.navigate('Supplier', { id: supplierId })}
                      />
                    )}
                  </Across>
                )}
                <Across wrap gap="xs">
                  {merits.map((mark) => bid[mark] && <Pill key={mark} label={bidMarks[mark]} tone={markTones[mark]} />)}
                </Across>
                <WholeOffer bid={detail} bids={bids} />
                <LabelValue
                  label="Above the lowest"
                  value={!bid.isLowest && bid.gapToLowest !== null && moneyText(bid.gapToLowest, tender.currency)}
                />
                <ThreadLink bid={bid} onPress={openThread} />
              </Panel>
            </Pane>
            <Pane side>
              {first && (
                <Callout icon="replay" title={bid === first ? 'This is its first offer' : 'This is its final offer'}>
                  <BothOffers first={first} last={standing} currency={tender.currency} />
                  <LinkButton
                    icon="arrow-forward"
                    label={bid === first ? 'Open the final offer' : 'Open the first offer'}
                    onPress={() => navigation.setParams({ bidId: bid === first ? standing.id : first.id })}
                  />
                </Callout>
              )}
              <FlagNotes bid={bid} tender={tender} onConfirm={openThread} />
              <AssessmentPanel tender={tender} bid={standing} dayValue={dayValueOf(params, tender.currency)} />
              {bid.enteredByBuyer ? (
                <QuoteOrigin tender={tender} quoteId={bid.id} navigation={navigation} />
              ) : (
                <Panel title="Receipt">
                  <ReceiptStamp receipt={detail.receipt} />
                  <AppText kind="small" tone="secondary">
                    The supplier holds the same time and fingerprint. If yours match, what was opened is what was sent.
                  </AppText>
                </Panel>
              )}
            </Pane>
          </Columns>
          {awarding && (
            <AwardDialog
              tender={tender}
              bids={bids}
              bid={bid}
              navigation={navigation}
              onClose={() => setAwarding(false)}
            />
          )}
        </ScreenShell>
      )}
    </Loaded>
  );
}

export function OpenedBidScreen({ navigation, route }: StackProps<'OpenedBid'>) {
  return (
    <OpenedBids tenderId={route.params.id}>
      {(opened) => <OpenedBid {...opened} navigation={navigation} route={route} />}
    </OpenedBids>
  );
}
