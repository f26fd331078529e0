import { textLimits } from '@tender/models';

import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { TextField } from '@/components/form/TextField';
import { useNoticeForm } from '@/hooks/notices/useNotices';

interface NoticeDialogProps {
  tenderId: string;
  onClose: () => void;
  onPosted?: () => void;
}

export function NoticeDialog({ tenderId, onClose, onPosted }: NoticeDialogProps) {
  const entry = useNoticeForm(tenderId, () => {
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
    </ConfirmDialog>
  );
}
