import { counted, moneySum, nameAndCity, ordinal, quoted, WENT_OUTSIDE, type OfferedTender } from '@tender/models';
import { useState } from 'react';

import { bidTotalText } from '@/components/bids/OfferList';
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
import { WonAwardPanel } from '@/screens/bids/WonAwardPanel';
import { ChangesPanel } from '@/screens/corrections/ChangesPanel';
import { DeclineDialog } from '@/screens/invitations/DeclineDialog';
import { AlertOffer } from '@/screens/notifications/AlertOffer';
import { ReceivedReview } from '@/screens/reviews/ReceivedReview';
import { moneyText } from '@/utils/numberText';

import { FollowUpNote, OnwardNotes, PartLinks } from './PartNotes';
import { TenderPage } from './TenderPage';

function Asked({ tender: { previousBid, itemCount, currency, myInvitation } }: { tender: OfferedTender }) {
  const coverage = previousBid?.prices && { pricedItems: previousBid.prices.length, itemCount };
  const total = previousBid?.price && bidTotalText({ price: previousBid.price, ...coverage }, currency);
  return (
    <Callout
      icon="replay"
      title={myInvitation?.status === 'declined' ? 'You declined this round' : 'The buyer asks for your final offer'}
      text={total ? `Your first offer of ${total} stands, unless you send another before the deadline.` : undefined}
    />
  );
}

/** Where the tender stands for this supplier. */
function Standing({ tender }: { tender: OfferedTender }) {
  const { status, buyer, currency, myAwards, myBid, myInvitation } = tender;
  const won = myAwards.filter(({ fellThrough }) => !fellThrough);
  if (myBid?.outcome === 'fell_through')
    return (
      <Callout
        tone="grey"
        icon="link-off"
        title="Your award fell through"
        text="The buyer has struck it, so there is nothing to deliver."
      />
    );
  if (status === 'cancelled') return <CancelledNote tender={tender} />;
  if (won.length > 0) {
    const next = buyer.deleted
      ? "The buyer's account has since been deleted, so it cannot be reached here."
      : 'Next: contact the buyer and deliver.';
    const lineCount = won.flatMap(({ itemIds }) => itemIds).length;
    const total = moneyText(moneySum(won.map(({ price }) => price)), currency);
    return (
      <Callout
        tone="green"
        icon="emoji-events"
        title={lineCount > 0 ? `Your bid won ${counted(lineCount, 'line')}, for ${total}` : 'Your bid won'}
        text={won.every(({ deliveredAt }) => deliveredAt) ? 'The buyer has confirmed delivery.' : next}
      />
    );
  }
  if (myBid?.outcome === 'lost') {
    const rank = myBid.rank === undefined ? null : `Your price was ${ordinal(myBid.rank)}.`;
    const message = myBid.message && `The buyer writes: ${quoted(myBid.message)}`;
    return (
      <Callout
        tone="grey"
        icon="flag"
        title="Your bid was not chosen"
        text={[myBid.lostToOutsideOffer && WENT_OUTSIDE, rank, message].filter(Boolean).join('\n')}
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
  if (tender.followUpKind === 'final_round') return <Asked tender={tender} />;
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
  const isLead = id === tender.leadId;
  const awards = isLead ? tender.myAwards : [];
  const sole = awards.length === 1 && !awards[0]!.fellThrough ? awards[0] : undefined;
  // A dialog is about one bid or invitation, so it cannot come back over a later one.
  const [askedAbout, setAskedAbout] = useState<string>();
  const close = (): void => setAskedAbout(undefined);
  const leaving = useDeletionBlock();
  return (
    <>
      <TenderHeading tender={tender}>
        <Fact icon="business" text={nameAndCity(buyer)} />
        {isLead ? <Standing tender={tender} /> : <OnwardNotes tender={tender} navigation={navigation} />}
        {tender.status === 'published' && myBid && (
          <MissingFilesNote
            of="bid"
            formId={id}
            attached={myBid.attachments}
            onAdd={() => navigation.navigate('BidForm', { id })}
          />
        )}
        <FollowUpNote tender={tender} />
        {myBid?.thread && (
          <ThreadNote thread={myBid.thread} onOpen={() => navigation.navigate('Thread', { id, bidId: myBid.id })} />
        )}
        {isLead && (
          <ContactDetails award={{ contactEmail: tender.contactEmail, expectedDelivery: sole?.expectedDelivery }} />
        )}
        {sole && tender.itemCount > 0 && <OrderButtons award={sole} />}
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
        {isLead && <PartLinks tender={tender} navigation={navigation} />}
      </TenderHeading>
      {tender.status === 'published' && correctedIdOf(tender) ? <ChangesPanel tender={tender} /> : null}
      {awards.length > 1 &&
        awards.map((award) => <WonAwardPanel key={award.id} award={award} currency={tender.currency} />)}
      {isLead && tender.review && <ReceivedReview title="The buyer's review" review={tender.review} />}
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
