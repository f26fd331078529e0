import { counted, editRefusal, type OwnTenderDetail } from '@tender/models';

import { PushButton } from '@/components/buttons/PushButton';
import { FormFooter } from '@/components/form/FormFooter';
import { RestoredNote } from '@/components/form/RestoredNote';
import { EmptyNotice } from '@/components/layout/EmptyNotice';
import { Loaded } from '@/components/layout/Loaded';
import { ScreenShell } from '@/components/layout/ScreenShell';
import { Callout } from '@/components/ui/Callout';
import { useDeletionBlock } from '@/hooks/account/useDeletionBlock';
import { useOfflineBlock } from '@/hooks/core/useOffline';
import { useOriginal } from '@/hooks/corrections/useCorrection';
import { newsLetters, type Letter } from '@/hooks/invitations/newsLetters';
import { useInvitees } from '@/hooks/invitations/useInvitees';
import { useTender } from '@/hooks/tenders/useTender';
import { useTenderForm } from '@/hooks/tenders/useTenderForm';
import type { Navigation, StackProps } from '@/navigation/routes';
import { ConfirmAddressNote } from '@/screens/account/ConfirmAddressNote';
import { FilesPanel } from '@/screens/attachments/FilesPanel';
import { CorrectionFields } from '@/screens/corrections/CorrectionFields';
import { LockedTerms } from '@/screens/corrections/LockedTerms';
import { OriginalNote } from '@/screens/corrections/OriginalNote';
import { HeldMailNote } from '@/screens/invitations/HeldMailNote';
import { UnreachedNote } from '@/screens/invitations/UnreachedNote';

import { TermsFields } from './TermsFields';

function TenderForm({ tender, navigation }: { tender?: OwnTenderDetail; navigation: Navigation }) {
  const isCorrection = tender?.followUpKind === 'correction';
  const waiting = useInvitees(tender?.status === 'draft' ? tender.id : undefined).count ?? 0;
  const { entry, files, list, currencies, isPublished, save, intent } = useTenderForm(tender, (saved) => {
    const { id, visibility } = saved.tender;
    if (!navigation.isFocused()) return;
    // Without that tender below it, this screen is replaced by it.
    navigation.popTo('Tender', { id });
    if (saved.intent === 'publish' && visibility === 'closed' && !isCorrection && waiting === 0)
      navigation.navigate('Invite', { id });
  });
  const [leaving, offline] = [useDeletionBlock(), useOfflineBlock()];
  const tooLate = useOriginal(tender)?.hasEnded && 'The original has ended. Make this a new tender first.';
  const button = (purpose: typeof intent) => ({
    blocked: (purpose === 'publish' && (tooLate || leaving)) || offline,
    busy: entry.busy && intent === purpose,
    onPress: () => save(purpose),
  });

  function letter(): Letter {
    const { title, deadline, message } = entry.form.getValues();
    return isPublished ? newsLetters.edit(title) : newsLetters.correction(title, deadline, message);
  }

  const footer = (
    <>
      {files.summary ? <Callout live tone="grey" icon="attach-file" text={`${files.summary}.`} /> : null}
      {tender && tooLate && <OriginalNote tender={tender} />}
      {isCorrection && !isPublished && !tooLate && (
        <Callout tone="amber" text="Publishing replaces the original, and its bids must be sent again." />
      )}
      {waiting > 0 && (
        <Callout icon="send" text={`Publishing invites the ${counted(waiting, 'supplier')} that you picked.`} />
      )}
      {tender && (waiting > 0 || (isCorrection && !isPublished)) && <HeldMailNote tenderId={tender.id} />}
      <FormFooter task={entry}>
        {!isPublished && <PushButton kind="secondary" label="Save draft" {...button('draft')} />}
        {isPublished ? (
          <PushButton label="Save changes" {...button('edit')} />
        ) : (
          <PushButton icon="campaign" label="Publish" {...button('publish')} />
        )}
      </FormFooter>
    </>
  );
  return (
    <ScreenShell width="wide" footer={footer}>
      <RestoredNote onDiscard={entry.discard} />
      {waiting > 0 && <ConfirmAddressNote />}
      {isPublished && (
        <Callout text="Invited suppliers are told of a change. The terms lock at the first bid, and the deadline changes only by extension." />
      )}
      {tender && !tooLate && <OriginalNote tender={tender} />}
      {tender && (isPublished || isCorrection) && <UnreachedNote tenderId={tender.id} letter={letter} />}
      {isCorrection && !isPublished && <CorrectionFields control={entry.form.control} />}
      <TermsFields
        control={entry.form.control}
        currencies={currencies}
        withDeadline={!isPublished}
        withVisibility={!isCorrection}
        list={list}
      >
        <FilesPanel files={files} sending={entry} />
      </TermsFields>
    </ScreenShell>
  );
}

export function CreateTenderScreen({ navigation }: StackProps<'CreateTender'>) {
  return <TenderForm navigation={navigation} />;
}

export function EditTenderScreen({ navigation, route }: StackProps<'EditTender'>) {
  const { id } = route.params;
  const back = { label: 'Back to the tender', onPress: () => navigation.popTo('Tender', { id }) };
  return (
    <Loaded remote={useTender<OwnTenderDetail>(id)}>
      {(tender) => {
        const refusal = editRefusal(tender);
        if (!refusal) return <TenderForm tender={tender} navigation={navigation} />;
        return (
          <ScreenShell>
            {tender.status === 'published' ? (
              <LockedTerms
                tender={tender}
                onPosted={back.onPress}
                onDraft={(draftId) => navigation.replace('EditTender', { id: draftId })}
              />
            ) : (
              <EmptyNotice icon="lock" title="The terms are locked" text={refusal} action={back} />
            )}
          </ScreenShell>
        );
      }}
    </Loaded>
  );
}
