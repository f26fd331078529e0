import { isolated, type Award, type OwnTenderDetail, type PublishedTenderDetail } from '@tender/models';

import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { DeadlineField } from '@/components/form/DeadlineField';
import { RadioField } from '@/components/form/RadioField';
import { isSoleAward } from '@/components/tenders/AwardPanel';
import { newsLetters } from '@/hooks/invitations/newsLetters';
import { useCompletion, useExtension } from '@/hooks/tenders/useTenderSteps';
import { UnreachedNote } from '@/screens/invitations/UnreachedNote';

interface TenderDialogProps {
  tender: OwnTenderDetail;
  onClose: () => void;
}

export function ExtendDialog({ tender, onClose }: TenderDialogProps & { tender: PublishedTenderDetail }) {
  const current = tender.deadline;
  const entry = useExtension(tender.id, current, onClose);
  return (
    <ConfirmDialog
      icon="update"
      title="Extend the deadline"
      text="Bidders and invitees are told. The bids stay sealed until the new time."
      confirmLabel="Extend"
      task={entry}
      onClose={onClose}
    >
      <DeadlineField
        control={entry.form.control}
        name="deadline"
        label="New deadline"
        required
        from={Date.parse(current)}
      />
      <UnreachedNote
        tenderId={tender.id}
        letter={() => newsLetters.extension(tender.title, entry.form.getValues('deadline'))}
      />
    </ConfirmDialog>
  );
}

const deliveries = [
  { value: 'on_time', label: 'On time' },
  { value: 'late', label: 'Late' },
  { value: 'unsaid', label: 'Not saying' },
];

export function CompleteDialog({
  tender,
  award,
  onClose,
  onCompleted,
}: TenderDialogProps & { award: Award; onCompleted: () => void }) {
  const entry = useCompletion(tender.id, award.id, () => {
    onClose();
    onCompleted();
  });
  return (
    <ConfirmDialog
      icon="done-all"
      title={isSoleAward(tender) ? 'Complete this tender?' : 'Complete this order?'}
      text={`You confirm that ${isolated(award.supplierName)} has delivered.`}
      confirmLabel="Complete"
      task={entry}
      onClose={onClose}
    >
      <RadioField
        control={entry.form.control}
        name="delivery"
        label="Did it come on time?"
        hint={
          award.enteredByBuyer
            ? 'Optional. It goes into your record.'
            : 'Optional. It counts towards their public on-time share.'
        }
        choices={deliveries}
      />
    </ConfirmDialog>
  );
}
