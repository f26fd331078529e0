import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ButtonRow } from '@/components/buttons/ButtonRow';
import { useAtDesk } from '@/components/layout/useAtDesk';
import { FailureNote } from '@/components/ui/FailureNote';
import { shared } from '@/styles/shared';
import { space } from '@/styles/tokens';
import type { FormTask } from '@/utils/viewState';

import { ClashNote } from './ClashNote';

interface FormFooterProps {
  task: FormTask;
  /** Stands over the buttons, or at a desk beside them. */
  note?: ReactNode;
  children: ReactNode;
}

/** A form's buttons, under any clash and whatever went wrong the last time. */
export function FormFooter({ task, note, children }: FormFooterProps) {
  const isBeside = useAtDesk() && Boolean(note);
  return (
    <>
      <ClashNote clash={task.clash} />
      <FailureNote failure={task.failure} onRetry={task.run} />
      <View style={[styles.line, isBeside && styles.across]}>
        {note ? <View style={isBeside && shared.fill}>{note}</View> : null}
        <ButtonRow>{children}</ButtonRow>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  line: { gap: space.sm },
  across: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
});
