import type { ReactNode } from 'react';

import { ButtonRow } from '@/components/buttons/ButtonRow';
import { FailureNote } from '@/components/ui/FailureNote';
import type { Task } from '@/utils/viewState';

/** A form's buttons, under whatever went wrong the last time. */
export function FormFooter({ task, children }: { task: Task; children: ReactNode }) {
  return (
    <>
      <FailureNote failure={task.failure} onRetry={task.run} />
      <ButtonRow>{children}</ButtonRow>
    </>
  );
}
