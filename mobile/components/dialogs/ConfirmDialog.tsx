import type { ReactNode } from 'react';

import { PushButton } from '@/components/buttons/PushButton';
import { ClashNote } from '@/components/form/ClashNote';
import { RestoredNote } from '@/components/form/RestoredNote';
import { AppText } from '@/components/ui/AppText';
import { FailureNote } from '@/components/ui/FailureNote';
import { tones } from '@/styles/tokens';
import type { FormTask } from '@/utils/viewState';

import { Dialog, type DialogProps } from './Dialog';

interface ConfirmDialogProps extends Pick<DialogProps, 'title' | 'icon' | 'onClose' | 'closeLabel'> {
  text?: string;
  confirmLabel: string;
  task: FormTask;
  danger?: boolean;
  children?: ReactNode;
}

/** Asks before a task is run. A failure shows inside, as a toast would hide under the dialog. */
export function ConfirmDialog({
  text,
  confirmLabel,
  task,
  danger,
  children,
  closeLabel = 'Back',
  ...dialog
}: ConfirmDialogProps) {
  return (
    <Dialog
      {...dialog}
      closeLabel={closeLabel}
      onSubmit={danger ? undefined : task.run}
      iconColor={danger ? tones.red.text : undefined}
      notice={
        <>
          <ClashNote clash={task.clash} />
          <FailureNote failure={task.failure} onRetry={task.run} />
        </>
      }
      buttons={
        <PushButton kind={danger ? 'danger' : 'primary'} label={confirmLabel} busy={task.busy} onPress={task.run} />
      }
    >
      {text ? <AppText centred>{text}</AppText> : null}
      <RestoredNote onDiscard={task.discard} />
      {children}
    </Dialog>
  );
}
