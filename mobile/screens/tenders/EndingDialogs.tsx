import { roundStage, textLimits, type OwnTenderDetail, type TenderStatus } from '@tender/models';

import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { TextField } from '@/components/form/TextField';
import { newsLetters } from '@/hooks/invitations/newsLetters';
import { useCancellation, useDraftDeletion } from '@/hooks/tenders/useTenderSteps';
import { UnreachedNote } from '@/screens/invitations/UnreachedNote';

interface EndingProps {
  tender: OwnTenderDetail;
  onClose: () => void;
}

const cancelWarnings: Partial<Record<TenderStatus, string>> = {
  published: 'Bidders and invitees are told, and the bids stay sealed for ever.',
  evaluating: 'Bidders and invitees are told, and no bid can be awarded.',
};

function warningsOf(tender: OwnTenderDetail): (string | false | undefined)[] {
  if (tender.followUpKind === 'final_round')
    return ['Final offers are never opened, and the first offers still stand.'];
  return [cancelWarnings[tender.status], roundStage(tender) === 'pending' && 'Its final round is cancelled too.'];
}

export function CancelDialog({ tender, onClose }: EndingProps) {
  const isRound = tender.followUpKind === 'final_round';
  const entry = useCancellation(tender.id, isRound ? 'Final round called off' : 'Tender cancelled', onClose);
  const warnings = [...warningsOf(tender), 'This cannot be undone.'];
  return (
    <ConfirmDialog
      danger
      icon="cancel"
      title={isRound ? 'Call off this final round?' : 'Cancel this tender?'}
      text={warnings.filter(Boolean).join(' ')}
      confirmLabel={isRound ? 'Call it off' : 'Cancel tender'}
      closeLabel="Keep it"
      task={entry}
      onClose={onClose}
    >
      {tender.status !== 'draft' && (
        <TextField
          control={entry.form.control}
          name="reason"
          label="Reason"
          hint="Optional. Suppliers read it."
          multiline
          countTo={textLimits.prose}
        />
      )}
      {tender.status !== 'draft' && (
        <UnreachedNote
          tenderId={tender.id}
          letter={() => newsLetters.cancellation(tender.title, entry.form.getValues('reason'))}
        />
      )}
    </ConfirmDialog>
  );
}

export function DeleteDraftDialog({ tender, onClose, onDeleted }: EndingProps & { onDeleted: () => void }) {
  return (
    <ConfirmDialog
      danger
      icon="delete-outline"
      title="Delete this draft?"
      text="Its items and files go with it. This cannot be undone."
      confirmLabel="Delete draft"
      closeLabel="Keep it"
      task={useDraftDeletion(tender.id, onDeleted)}
      onClose={onClose}
    />
  );
}
