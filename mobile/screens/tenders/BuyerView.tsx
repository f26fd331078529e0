import { canMove, counted, editRefusal, hasPublishedTerms, type OwnTenderDetail } from '@tender/models';
import { useState } from 'react';

import { ButtonRow } from '@/components/buttons/ButtonRow';
import { LinkButton } from '@/components/buttons/LinkButton';
import { PushButton } from '@/components/buttons/PushButton';
import { Fact } from '@/components/data/Fact';
import { Across } from '@/components/layout/Lines';
import { ReviewCard } from '@/components/reviews/ReviewCard';
import { AwardPanel } from '@/components/tenders/AwardPanel';
import { SealedPanel } from '@/components/tenders/SealedPanel';
import { TenderHeading } from '@/components/tenders/TenderHeading';
import { Callout } from '@/components/ui/Callout';
import { useInviteList } from '@/hooks/invitations/useInvitations';
import { useDuplication } from '@/hooks/tenders/useTenderSteps';
import type { Navigation } from '@/navigation/routes';
import { InviteListPanel } from '@/screens/invitations/InviteListPanel';

import { CancelDialog, CompleteDialog, ExtendDialog } from './TenderDialogs';

/** Where the tender stands, and what the buyer does next. */
function Standing({ tender }: { tender: OwnTenderDetail }) {
  const { status, bidCount, need, openedAt } = tender;
  if (status === 'draft')
    return (
      <Callout
        tone="grey"
        icon="edit"
        title="Only you can see this draft"
        text="Next: finish the terms and publish it."
      />
    );
  if (hasPublishedTerms(tender) && (status === 'published' || (bidCount > 0 && openedAt === null)))
    return <SealedPanel tender={tender} />;
  if (need === 'award')
    return (
      <Callout
        tone="amber"
        icon="lock-open"
        title={`${counted(bidCount, 'bid')} opened`}
        text="Next: compare them and award one."
      />
    );
  if (need === 'complete')
    return (
      <Callout
        icon="local-shipping"
        title="Waiting for delivery"
        text="Next: complete the tender once it has arrived."
      />
    );
  if (need === 'review')
    return (
      <Callout tone="amber" icon="star" title="Your review is waiting" text="Next: tell other buyers how it went." />
    );
  if (status === 'evaluating')
    return (
      <Callout tone="amber" title="No bids arrived" text="Next: duplicate the tender to try again, or cancel it." />
    );
  return null;
}

export function BuyerView({ tender, navigation }: { tender: OwnTenderDetail; navigation: Navigation }) {
  const { id, status, need, award } = tender;
  const [dialog, setDialog] = useState<'cancel' | 'extend' | 'complete'>();
  const inviteList = useInviteList(tender);
  const duplication = useDuplication(id, (copy) => navigation.push('EditTender', { id: copy.id }));
  const go = (screen: 'EditTender' | 'Invite' | 'Compare' | 'Review') => () => navigation.navigate(screen, { id });
  const close = (): void => setDialog(undefined);
  const isPublished = status === 'published';

  return (
    <>
      <TenderHeading tender={tender}>
        {tender.openedAt !== null && status !== 'evaluating' && (
          <Fact icon="inbox" text={counted(tender.bidCount, 'bid')} />
        )}
        <Standing tender={tender} />
        {isPublished && tender.visibility === 'closed' && inviteList.isEmpty && (
          <Callout
            tone="amber"
            title="Nobody is invited yet"
            text="This tender is closed, so no supplier can see it until you invite one."
          />
        )}
        <ButtonRow>
          {status === 'draft' && <PushButton icon="edit" label="Edit and publish" onPress={go('EditTender')} />}
          {isPublished && <PushButton icon="group-add" label="Invite" onPress={go('Invite')} />}
          {tender.openedAt !== null && tender.bidCount > 0 && (
            <PushButton
              kind={need === 'award' ? 'primary' : 'secondary'}
              icon="compare-arrows"
              label="Compare Bids"
              onPress={go('Compare')}
            />
          )}
          {need === 'award' && <PushButton kind="secondary" label="Award" onPress={go('Compare')} />}
          {need === 'complete' && <PushButton icon="done-all" label="Complete" onPress={() => setDialog('complete')} />}
          {need === 'review' && <PushButton icon="star" label="Review" onPress={go('Review')} />}
        </ButtonRow>
        <Across wrap gap="lg">
          {isPublished && (
            <LinkButton icon={editRefusal(tender) ? 'lock' : 'edit'} label="Edit" onPress={go('EditTender')} />
          )}
          {isPublished && <LinkButton icon="update" label="Extend" onPress={() => setDialog('extend')} />}
          <LinkButton icon="content-copy" label="Duplicate" busy={duplication.busy} onPress={duplication.run} />
          {canMove(status, 'cancel') && (
            <LinkButton tone="red" icon="close" label="Cancel" onPress={() => setDialog('cancel')} />
          )}
        </Across>
      </TenderHeading>
      {award && (
        <AwardPanel
          tender={tender}
          award={award}
          onSupplier={() => navigation.navigate('Supplier', { id: award.supplierId })}
        />
      )}
      {tender.review && <ReviewCard title="Your review" review={tender.review} />}
      {status !== 'draft' && (
        <InviteListPanel
          list={inviteList}
          onSupplier={(supplierId) => navigation.navigate('Supplier', { id: supplierId })}
        />
      )}

      {dialog === 'cancel' && <CancelDialog tender={tender} onClose={close} />}
      {dialog === 'extend' && hasPublishedTerms(tender) && <ExtendDialog tender={tender} onClose={close} />}
      {dialog === 'complete' && <CompleteDialog tender={tender} onClose={close} onCompleted={go('Review')} />}
    </>
  );
}
