import { textLimits } from '@tender/models';

import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { TextField } from '@/components/form/TextField';
import { useDecline } from '@/hooks/invitations/useInvitations';

export function DeclineDialog({ invitationId, onClose }: { invitationId: string; onClose: () => void }) {
  const entry = useDecline(invitationId, onClose);
  return (
    <ConfirmDialog
      icon="do-not-disturb"
      title="Decline this invitation?"
      text="The buyer is told, and your reminders stop."
      confirmLabel="Decline"
      task={entry}
      onClose={onClose}
    >
      <TextField
        control={entry.form.control}
        name="reason"
        label="Reason"
        hint="Optional. The buyer reads it."
        multiline
        countTo={textLimits.prose}
      />
    </ConfirmDialog>
  );
}
