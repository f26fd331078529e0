import { textLimits, type OwnTenderDetail } from '@tender/models';

import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { TextField } from '@/components/form/TextField';
import { newsLetters } from '@/hooks/invitations/newsLetters';
import { useNoticeForm } from '@/hooks/notices/useNotices';
import { UnreachedNote } from '@/screens/invitations/UnreachedNote';

interface NoticeDialogProps {
  tender: Pick<OwnTenderDetail, 'id' | 'title'>;
  onClose: () => void;
  onPosted?: () => void;
}

export function NoticeDialog({ tender, onClose, onPosted }: NoticeDialogProps) {
  const entry = useNoticeForm(tender.id, () => {
    onClose();
    onPosted?.();
  });
  return (
    <ConfirmDialog
      icon="campaign"
      title="Post a notice"
      text="Everyone who can see the tender reads it, and bidders and invitees are told. It changes no term."
      confirmLabel="Post notice"
      task={entry}
      onClose={onClose}
    >
      <TextField
        control={entry.form.control}
        name="text"
        label="Notice"
        required
        multiline
        countTo={textLimits.prose}
      />
      <UnreachedNote
        tenderId={tender.id}
        letter={() => newsLetters.notice(tender.title, entry.form.getValues('text'))}
      />
    </ConfirmDialog>
  );
}
