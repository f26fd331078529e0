import {
  canMove,
  counted,
  editRefusal,
  hasPublishedTerms,
  isLeftBehind,
  offerCount,
  takesQuotes,
  type Award,
  type OwnTenderDetail,
} from '@tender/models';
import { useState } from 'react';

import { ButtonRow } from '@/components/buttons/ButtonRow';
import { LinkButton } from '@/components/buttons/LinkButton';
import { LinkRow } from '@/components/buttons/LinkRow';
import { PushButton } from '@/components/buttons/PushButton';
import { Fact } from '@/components/data/Fact';
import { isSoleAward, lacksReview } from '@/components/tenders/AwardPanel';
import { BuyerStanding } from '@/components/tenders/BuyerStanding';
import { CancelledNote } from '@/components/tenders/CancelledNote';
import { SealedPanel } from '@/components/tenders/SealedPanel';
import { StruckAwardPanel } from '@/components/tenders/StruckAwardPanel';
import { TenderHeading } from '@/components/tenders/TenderHeading';
import { offersText } from '@/components/tenders/wording';
import { Callout } from '@/components/ui/Callout';
import { useInvitees } from '@/hooks/invitations/useInvitees';
import { useServerInfo } from '@/hooks/mail/useServerInfo';
import { useQuotes } from '@/hooks/quotes/useQuotes';
import { useDuplication } from '@/hooks/tenders/useTenderSteps';
import type { Navigation, StackProps } from '@/navigation/routes';
import { MissingFilesNote } from '@/screens/attachments/MissingFilesNote';
import { OriginalNote } from '@/screens/corrections/OriginalNote';
import { InviteListPanel } from '@/screens/invitations/InviteListPanel';
import { NoticeDialog } from '@/screens/notices/NoticeDialog';
import { AlertOffer } from '@/screens/notifications/AlertOffer';
import { awaitsQuote, EnterOtherQuote, EnterTheirQuote } from '@/screens/quotes/EnterQuote';
import { QuotesPanel } from '@/screens/quotes/QuotesPanel';
import { FinalistsPanel } from '@/screens/rounds/FinalistsPanel';
import { PublishRound } from '@/screens/rounds/PublishRound';

import { AwardSection } from './AwardSection';
import { CancelDialog, DeleteDraftDialog } from './EndingDialogs';
import { FallThroughDialog } from './FallThroughDialog';
import { OpenItemsNote } from './OpenItemsNote';
import { FollowUpNote, OnwardNotes, PartLinks } from './PartNotes';
import { CompleteDialog, ExtendDialog } from './TenderDialogs';
import { TenderPage } from './TenderPage';

interface ViewProps {
  tender: OwnTenderDetail;
  navigation: Navigation;
}

/** Nothing is done on a part that the purchase has left behind. */
function PastView({ tender, navigation }: ViewProps) {
  const { id, openedAt, bidCount } = tender;
  return (
    <TenderHeading tender={tender}>
      <OnwardNotes tender={tender} navigation={navigation} />
      {openedAt === null && bidCount > 0 && hasPublishedTerms(tender) && <SealedPanel tender={tender} />}
      {openedAt !== null && (
        <ButtonRow>
          <PushButton
            icon="compare-arrows"
            label="Compare Bids"
            onPress={() => navigation.navigate('Compare', { id })}
          />
        </ButtonRow>
      )}
    </TenderHeading>
  );
}

function BuyerView({ tender, navigation }: ViewProps) {
  const { id, status, need, awards } = tender;
  const [dialog, setDialog] = useState<'cancel' | 'delete' | 'extend' | 'notice'>();
  const [completing, setCompleting] = useState<Award>();
  const [striking, setStriking] = useState<Award>();
  const inviteList = useInvitees(id);
  const unsent = inviteList.data?.totals.unsent ?? 0;
  const sendsMail = useServerInfo()?.mail;
  const duplication = useDuplication(id, (copy) => navigation.push('EditTender', { id: copy.id }));
  const go = (screen: 'EditTender' | 'Invite' | 'Compare' | 'DraftPreview') => () =>
    navigation.navigate(screen, { id });
  const review = ({ bidId }: Award): void => navigation.navigate('Review', { id, bidId });
  const sole = isSoleAward(tender) ? awards[0] : undefined;
  const isChoosing = need === 'award' && status === 'evaluating';
  const close = (): void => setDialog(undefined);
  const isPublished = status === 'published';
  const isRound = tender.followUpKind === 'final_round';
  const isQuoting = !isRound && takesQuotes(tender);
  const quotes = useQuotes(tender);

  return (
    <>
      <TenderHeading tender={tender}>
        {tender.openedAt !== null && status !== 'evaluating' && <Fact icon="inbox" text={offersText(tender)} />}
        {status === 'cancelled' && <CancelledNote tender={tender} />}
        <BuyerStanding tender={tender} />
        {!editRefusal(tender) && (
          <MissingFilesNote of="tender" formId={id} attached={tender.attachments} onAdd={go('EditTender')} />
        )}
        <OnwardNotes tender={tender} navigation={navigation} />
        <OriginalNote tender={tender} />
        <OpenItemsNote tender={tender} onAward={go('Compare')} />
        <FollowUpNote tender={tender} />
        {isPublished && tender.visibility === 'closed' && inviteList.count === 0 && (
          <Callout
            tone="amber"
            title="Nobody is invited yet"
            text="This tender is closed, so no supplier can see it until you invite one."
          />
        )}
        {isPublished && unsent > 0 && (
          <Callout
            tone="amber"
            title={`${counted(unsent, 'invitation')} still to send`}
            text={
              sendsMail
                ? 'The invite list below says why, and lets you send them yourself.'
                : 'Next: press “Send it yourself” below. Your mail program opens with the message ready.'
            }
          />
        )}
        <ButtonRow>
          {status === 'draft' && isRound && tender.follows && <PublishRound firstId={tender.follows} draft={tender} />}
          {status === 'draft' && !isRound && (
            <PushButton icon="edit" label="Edit and publish" onPress={go('EditTender')} />
          )}
          {(isPublished || status === 'draft') && !isRound && (
            <PushButton
              kind={isPublished ? 'primary' : 'secondary'}
              icon="group-add"
              label="Invite"
              onPress={go('Invite')}
            />
          )}
          {(isRound || (tender.openedAt !== null && offerCount(tender) > 0)) && (
            <PushButton
              kind={need === 'award' || tender.freedItemIds.length > 0 ? 'primary' : 'secondary'}
              icon="compare-arrows"
              label={isRound ? 'Compare the first offers' : 'Compare Bids'}
              onPress={go('Compare')}
            />
          )}
          {isChoosing && offerCount(tender) > tender.struckAwards.length && (
            <PushButton kind="secondary" label="Award" onPress={go('Compare')} />
          )}
          {sole && need === 'complete' && (
            <PushButton icon="done-all" label="Complete" onPress={() => setCompleting(sole)} />
          )}
          {sole && need === 'review' && <PushButton icon="star" label="Review" onPress={() => review(sole)} />}
        </ButtonRow>
        <LinkRow>
          {isPublished && !isRound && (
            <LinkButton icon={editRefusal(tender) ? 'lock' : 'edit'} label="Edit" onPress={go('EditTender')} />
          )}
          {isPublished && <LinkButton icon="update" label="Extend" onPress={() => setDialog('extend')} />}
          {isPublished && <LinkButton icon="campaign" label="Post a notice" onPress={() => setDialog('notice')} />}
          {status === 'draft' && (
            <LinkButton icon="visibility" label="Preview as a supplier" onPress={go('DraftPreview')} />
          )}
          <LinkButton icon="content-copy" label="Duplicate" busy={duplication.busy} onPress={duplication.run} />
          {canMove(status, 'cancel') && (
            <LinkButton tone="red" icon="close" label="Cancel" onPress={() => setDialog('cancel')} />
          )}
          {status === 'draft' && (
            <LinkButton tone="red" icon="delete-outline" label="Delete" onPress={() => setDialog('delete')} />
          )}
          <PartLinks tender={tender} navigation={navigation} />
          {isPublished && <AlertOffer />}
        </LinkRow>
      </TenderHeading>
      {awards.map((award) => (
        <AwardSection
          key={award.id}
          tender={tender}
          award={award}
          navigation={navigation}
          onComplete={() => setCompleting(award)}
          onReview={() => review(award)}
          onFallThrough={() => setStriking(award)}
        />
      ))}
      {isRound && <FinalistsPanel tender={tender} />}
      {tender.struckAwards.map((award) => (
        <StruckAwardPanel key={award.id} tender={tender} award={award} />
      ))}
      {tender.quoteCount > 0 && !isRound && <QuotesPanel tender={tender} quotes={quotes} navigation={navigation} />}
      {(status !== 'draft' || inviteList.items.length > 0) && (
        <InviteListPanel
          tender={tender}
          list={inviteList}
          onSupplier={(supplierId) => navigation.navigate('Supplier', { id: supplierId })}
          linkFor={(invitee) =>
            isQuoting &&
            awaitsQuote(invitee, quotes.data ?? []) && (
              <EnterTheirQuote tender={tender} invitee={invitee} navigation={navigation} />
            )
          }
        >
          {isQuoting && <EnterOtherQuote tender={tender} navigation={navigation} />}
        </InviteListPanel>
      )}

      {dialog === 'cancel' && <CancelDialog tender={tender} onClose={close} />}
      {dialog === 'delete' && (
        <DeleteDraftDialog tender={tender} onClose={close} onDeleted={() => navigation.popTo('Home')} />
      )}
      {dialog === 'notice' && <NoticeDialog tender={tender} onClose={close} />}
      {dialog === 'extend' && hasPublishedTerms(tender) && <ExtendDialog tender={tender} onClose={close} />}
      {striking && (
        <FallThroughDialog
          tender={tender}
          award={striking}
          navigation={navigation}
          onClose={() => setStriking(undefined)}
        />
      )}
      {completing && (
        <CompleteDialog
          tender={tender}
          award={completing}
          onClose={() => setCompleting(undefined)}
          onCompleted={() => lacksReview(completing) && review(completing)}
        />
      )}
    </>
  );
}

export function BuyerTenderScreen({ navigation, route }: StackProps<'Tender'>) {
  return (
    <TenderPage id={route.params.id} navigation={navigation}>
      {(tender) => {
        if (tender.viewer !== 'buyer') return null;
        const View = isLeftBehind(tender) ? PastView : BuyerView;
        return <View key={tender.id} tender={tender} navigation={navigation} />;
      }}
    </TenderPage>
  );
}
