import { bidMarks, isSetAside, nameAndCity, SET_ASIDE } from '@tender/models';
import { useState } from 'react';

import { bidPillOf } from '@/components/bids/bidPills';
import { OfferList } from '@/components/bids/OfferList';
import { ReceiptStamp } from '@/components/bids/ReceiptStamp';
import { ButtonRow } from '@/components/buttons/ButtonRow';
import { LinkButton } from '@/components/buttons/LinkButton';
import { PushButton } from '@/components/buttons/PushButton';
import { canBeAwarded } from '@/components/comparison/AwardCell';
import { FlagNotes } from '@/components/comparison/FlagNotes';
import { markTones } from '@/components/comparison/marks';
import { ThreadLink } from '@/components/comparison/ThreadLink';
import { LabelValue } from '@/components/data/LabelValue';
import { Panel } from '@/components/data/Panel';
import { Columns, Pane } from '@/components/layout/Columns';
import { Across } from '@/components/layout/Lines';
import { Loaded } from '@/components/layout/Loaded';
import { ScreenShell } from '@/components/layout/ScreenShell';
import { RatingLabel } from '@/components/suppliers/RatingLabel';
import { AppText } from '@/components/ui/AppText';
import { Pill } from '@/components/ui/Pill';
import { useOpenFile } from '@/hooks/attachments/useOpenFile';
import { useBid } from '@/hooks/bids/useBids';
import { dayValueOf } from '@/hooks/comparison/useComparison';
import { useOfflineBlock } from '@/hooks/core/useOffline';
import { useItems } from '@/hooks/items/useItems';
import type { StackProps } from '@/navigation/routes';
import { moneyText } from '@/utils/numberText';

import { AssessmentPanel } from './AssessmentPanel';
import { AwardDialog } from './AwardDialog';
import { NoSuchBid } from './NoSuchBid';
import { OpenedBids, type Opened } from './OpenedBids';

const merits = ['isLowest', 'isFastest', 'isBestRated'] as const;

function OpenedBid({ tender, bids, navigation, route: { params } }: Opened & StackProps<'OpenedBid'>) {
  const { bidId } = params;
  const remote = useBid(bidId);
  const items = useItems(tender);
  const opening = useOpenFile(bids);
  const blocked = useOfflineBlock();
  const [awarding, setAwarding] = useState(false);
  const bid = bids.find(({ id }) => id === bidId);
  if (!bid) return <NoSuchBid tenderId={tender.id} navigation={navigation} />;

  const openThread = (): void => navigation.navigate('Thread', { id: tender.id, bidId });
  const footer = canBeAwarded(bid, tender) && (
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
                title={nameAndCity(bid.supplier)}
                aside={
                  isSetAside(bid) && !bid.fellThrough ? (
                    <Pill label={SET_ASIDE} tone="grey" />
                  ) : (
                    <Pill {...bidPillOf(detail)} />
                  )
                }
              >
                <Across wrap spread>
                  <RatingLabel rating={bid.supplier} />
                  {!bid.supplier.deleted && (
                    <LinkButton
                      icon="storefront"
                      label="Profile and reviews"
                      onPress={() => navigation.navigate('Supplier', { id: bid.supplierId })}
                    />
                  )}
                </Across>
                <Across wrap gap="xs">
                  {merits.map((mark) => bid[mark] && <Pill key={mark} label={bidMarks[mark]} tone={markTones[mark]} />)}
                </Across>
                <OfferList bid={detail} tender={tender} items={items} opening={opening} />
                <LabelValue
                  label="Above the lowest"
                  value={!bid.isLowest && bid.gapToLowest !== null && moneyText(bid.gapToLowest, tender.currency)}
                />
                <ThreadLink bid={bid} onPress={openThread} />
              </Panel>
            </Pane>
            <Pane side>
              <FlagNotes bid={bid} tender={tender} onConfirm={openThread} />
              <AssessmentPanel tender={tender} bid={bid} dayValue={dayValueOf(params, tender.currency)} />
              <Panel title="Receipt">
                <ReceiptStamp receipt={detail.receipt} />
                <AppText kind="small" tone="secondary">
                  The supplier holds the same time and fingerprint. If yours match, what was opened is what was sent.
                </AppText>
              </Panel>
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
