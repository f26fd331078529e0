import type { OwnTenderDetail } from '@tender/models';
import { useState } from 'react';

import { ButtonRow } from '@/components/buttons/ButtonRow';
import { PushButton } from '@/components/buttons/PushButton';
import { Panel } from '@/components/data/Panel';
import { RestoredNote } from '@/components/form/RestoredNote';
import { AppText } from '@/components/ui/AppText';
import { Callout } from '@/components/ui/Callout';
import { useCorrecting } from '@/hooks/corrections/useCorrection';
import { useUnsentEdits } from '@/hooks/corrections/useUnsentEdits';
import { NoticeDialog } from '@/screens/notices/NoticeDialog';

interface LockedTermsProps {
  tender: OwnTenderDetail;
  onPosted: () => void;
  onDraft: (id: string) => void;
}

/** The two ways on for a running tender whose terms can no longer be edited. */
export function LockedTerms({ tender, onPosted, onDraft }: LockedTermsProps) {
  const { id, followedBy, followUpKind } = tender;
  const [posting, setPosting] = useState(false);
  const correcting = useCorrecting(id, (draft) => onDraft(draft.id));
  const discardEdits = useUnsentEdits(id);
  return (
    <>
      <Callout icon="lock" title="The terms are locked" text="Suppliers have made offers on them as they stand." />
      <RestoredNote
        text="What you had not saved is kept on this device. A correction starts with it."
        onDiscard={discardEdits}
      />
      <Panel title="To explain something">
        <AppText kind="small">A notice goes to everyone who can see the tender. The terms and the bids stand.</AppText>
        <ButtonRow>
          <PushButton kind="secondary" icon="campaign" label="Post a notice" onPress={() => setPosting(true)} />
        </ButtonRow>
      </Panel>
      {followUpKind !== 'final_round' && (
        <Panel title="To change a term">
          <AppText kind="small">
            You edit a copy. Publishing it replaces this tender, and the bidders must send their bids again. They see
            what changed and find their forms filled in. You can publish it only until this tender’s deadline.
          </AppText>
          <ButtonRow>
            <PushButton
              icon="edit"
              label={followedBy ? 'Continue the correction' : 'Correct and reissue'}
              busy={correcting.busy}
              onPress={followedBy ? () => onDraft(followedBy) : correcting.run}
            />
          </ButtonRow>
        </Panel>
      )}
      {posting && <NoticeDialog tender={tender} onClose={() => setPosting(false)} onPosted={onPosted} />}
    </>
  );
}
