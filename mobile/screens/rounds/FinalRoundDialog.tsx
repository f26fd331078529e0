import { MINUTE, textLimits } from '@tender/models';
import type { ReactNode } from 'react';

import { ConfirmDialog } from '@/components/dialogs/ConfirmDialog';
import { DeadlineField } from '@/components/form/DeadlineField';
import { TextField } from '@/components/form/TextField';
import { useClock } from '@/hooks/core/useClock';
import type { RoundEntry } from '@/hooks/rounds/useFinalRound';

interface FinalRoundDialogProps {
  entry: RoundEntry;
  onClose: () => void;
  /** The shortlist, while it can be chosen. */
  children?: ReactNode;
}

export function FinalRoundDialog({ entry, onClose, children }: FinalRoundDialogProps) {
  const { control } = entry.form;
  const thisMinute = useClock((now) => now - (now % MINUTE));
  return (
    <ConfirmDialog
      icon="replay"
      title="Ask for final offers"
      text="Each finalist sees only its own first offer, which stands unless it sends another. Final offers are sealed until the deadline."
      confirmLabel="Send request"
      task={entry}
      onClose={onClose}
    >
      {children}
      <DeadlineField control={control} name="deadline" label="Deadline" required from={thisMinute} />
      <TextField
        control={control}
        name="message"
        label="Message"
        multiline
        hint="Optional. Every finalist reads it."
        countTo={textLimits.prose}
      />
    </ConfirmDialog>
  );
}
