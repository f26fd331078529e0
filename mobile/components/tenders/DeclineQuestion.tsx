import { textLimits, type DeclineInput } from '@tender/models';
import type { Control } from 'react-hook-form';

import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { TextField } from '@/components/form/TextField';
import type { Task } from '@/utils/viewState';

interface DeclineQuestionProps {
  task: Task;
  control: Control<DeclineInput>;
  onClose: () => void;
}

export function DeclineQuestion({ task, control, onClose }: DeclineQuestionProps) {
  return (
    <ConfirmDialog
      icon="do-not-disturb"
      title="Decline this invitation?"
      text="The buyer is told, and your reminders stop."
      confirmLabel="Decline"
      task={task}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="reason"
        label="Reason"
        hint="Optional. The buyer reads it."
        multiline
        countTo={textLimits.prose}
      />
    </ConfirmDialog>
  );
}
