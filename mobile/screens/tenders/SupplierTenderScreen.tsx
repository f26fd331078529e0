import { counted, nameAndCity, ordinal, quoted, type OfferedTender } from '@tender/models';
import { useState } from 'react';

import { ButtonRow } from '@/components/buttons/ButtonRow';
import { PushButton } from '@/components/buttons/PushButton';
import { Fact } from '@/components/data/Fact';
import { ThreadNote } from '@/components/messages/ThreadNote';
import { CancelledNote } from '@/components/tenders/CancelledNote';
import { ContactDetails } from '@/components/tenders/ContactDetails';
import { TenderHeading } from '@/components/tenders/TenderHeading';
import { Callout } from '@/components/ui/Callout';
import { useDeletionBlock } from '@/hooks/account/useDeletionBlock';
import { correctedIdOf } from '@/hooks/corrections/useCorrection';
import type { Navigation, StackProps } from '@/navigation/routes';
import { MissingFilesNote } from '@/screens/attachments/MissingFilesNote';
import { MyBidPanel } from '@/screens/bids/MyBidPanel';
import { OrderButtons } from '@/screens/bids/OrderButtons';
import { WithdrawDialog } from '@/screens/bids/WithdrawDialog';
import { ChangesPanel } from '@/screens/corrections/ChangesPanel';
import { FollowUpNotes } from '@/screens/corrections/FollowUpNotes';
import { DeclineDialog } from '@/screens/invitations/DeclineDialog';
import { AlertOffer } from '@/screens/notifications/AlertOffer';
import { ReceivedReview } from '@/screens/reviews/ReceivedReview';
import { finalistStanding } from '@/screens/rounds/finalistStanding';
import { moneyText } from '@/utils/numberText';

import { TenderPage } from './TenderPage';

/** Where the tender stands for this supplier. */
function Standing({ tender }: { tender: OfferedTender }) {
  const { status, buyer, currency, deliveredAt, myBid, myInvitation } = tender;
  if (myBid?.fellThrough)
    return (
      <Callout
        tone="grey"
        icon="link-off"
        title="Your award fell through"
        text="The buyer has struck it, so there is nothing to deliver."
      />
    );
  const asFinalist = finalistStanding(tender);
  if (asFinalist) return <Callout {...asFinalist} />;
  if (status === 'cancelled' && myBid?.status !== 'lost') return <CancelledNote tender={tender} />;
  if (myBid?.status === 'awarded') {
    const next = buyer.deleted
      ? "The buyer's account has since been deleted, so it cannot be reached here."
      : 'Next: contact the buyer and deliver.';
    const { awardedItemIds = [], awardedPrice = 0 } = myBid;
    const lines = myBid.prices
      ? ` ${counted(awardedItemIds.length, 'line')}, for ${moneyText(awardedPrice, currency)}`
      : '';
    return (
      <Callout
        tone="green"
        icon="emoji-events"
        title={`Your bid won${lines}`}
        text={deliveredAt ? 'The buyer has confirmed delivery.' : next}
      />
    );
  }
  if (myBid?.status === 'lost') {
    const rank = myBid.rank === undefined ? null : `Your price was ${ordinal(myBid.rank)}.`;
    const message = myBid.message && `The buyer writes: ${quoted(myBid.message)}`;
    return (
      <Callout
        tone="grey"
        icon="flag"
        title="Your bid was not chosen"
        text={[rank, message].filter(Boolean).join('\n')}
      />
    );
  }
  if (status !== 'published')
    return (
      <Callout
        tone="grey"
        icon="hourglass-bottom"
        title="Bidding has ended"
        text={myBid ? 'The buyer is comparing the bids. You will be told the result.' : undefined}
      />
    );
  if (myBid)
    return (
      <Callout
        tone="green"
        title="Your bid was received"
        text="It is sealed until the deadline. Until then you can edit or withdraw it."
      />
    );
  if (myInvitation?.status === 'declined')
    return <Callout tone="grey" title="You declined this invitation" text="You can still bid until the deadline." />;
  if (tender.previousBid && tender.followUpKind === 'correction')
    return (
      <Callout
        tone="amber"
        title="Your earlier bid no longer counts"
        text="Next: send it again. The form is filled in for you."
      />
    );
  return (
    myInvitation && <Callout icon="mail" title="You are invited" text="Next: send a sealed bid before the deadline." />
  );
}

function SupplierView({ tender, navigation }: { tender: OfferedTender; navigation: Navigation }) {
  const { id, buyer, myBid, myInvitation } = tender;
  // A dialog is about one bid or invitation, so it cannot come back over a later one.
  const [askedAbout, setAskedAbout] = useState<string>();
  const close = (): void => setAskedAbout(undefined);
  const leaving = useDeletionBlock();
  return (
    <>
      <TenderHeading tender={tender}>
        <Fact icon="business" text={nameAndCity(buyer)} />
        <Standing tender={tender} />
        {tender.status === 'published' && myBid && (
          <MissingFilesNote
            of="bid"
            tenderId={id}
            attached={myBid.attachments}
            onAdd={() => navigation.navigate('BidForm', { id })}
          />
        )}
        <FollowUpNotes tender={tender} kind="correction" navigation={navigation} />
        <FollowUpNotes tender={tender} kind="final_round" navigation={navigation} />
        {myBid?.thread && (
          <ThreadNote thread={myBid.thread} onOpen={() => navigation.navigate('Thread', { id, bidId: myBid.id })} />
        )}
        <ContactDetails award={tender} />
        {myBid?.status === 'awarded' && myBid.prices && <OrderButtons tender={tender} bidId={myBid.id} />}
        {tender.status === 'published' && (
          <ButtonRow>
            {myBid && <PushButton kind="secondary" label="Withdraw" onPress={() => setAskedAbout(myBid.id)} />}
            {!myBid && myInvitation && myInvitation.status !== 'declined' && (
              <PushButton kind="secondary" label="Decline" onPress={() => setAskedAbout(myInvitation.id)} />
            )}
            <PushButton
              icon={myBid ? 'edit' : 'send'}
              label={myBid ? 'Edit Bid' : 'Bid'}
              blocked={leaving}
              onPress={() => navigation.navigate('BidForm', { id })}
            />
          </ButtonRow>
        )}
        {tender.status === 'published' && myBid && <AlertOffer />}
      </TenderHeading>
      {tender.status === 'published' && correctedIdOf(tender) ? <ChangesPanel tender={tender} /> : null}
      {tender.review && <ReceivedReview title="The buyer's review" review={tender.review} />}
      {myBid && <MyBidPanel bid={myBid} tender={tender} />}

      {myBid && askedAbout === myBid.id && <WithdrawDialog tender={tender} bidId={myBid.id} onClose={close} />}
      {myInvitation && askedAbout === myInvitation.id && (
        <DeclineDialog invitationId={myInvitation.id} onClose={close} />
      )}
    </>
  );
}

export function SupplierTenderScreen({ navigation, route }: StackProps<'Tender'>) {
  return (
    <TenderPage id={route.params.id} navigation={navigation}>
      {(tender) => tender.viewer === 'supplier' && <SupplierView tender={tender} navigation={navigation} />}
    </TenderPage>
  );
}
