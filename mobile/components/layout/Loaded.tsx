import type { ReactNode } from 'react';

import { FailureNote } from '@/components/ui/FailureNote';
import { Spinner } from '@/components/ui/Spinner';
import type { Remote } from '@/utils/viewState';

import { EmptyNotice } from './EmptyNotice';
import { ScreenShell } from './ScreenShell';

/** What stands in for an answer that is not there: a spinner, or why it did not come. */
export function Pending({
  remote: { failure, reload },
  title = 'This cannot be shown',
}: {
  remote: Remote<unknown>;
  title?: string;
}) {
  if (!failure) return <Spinner />;
  const retry = failure.kind === 'refused' ? undefined : { label: 'Retry', onPress: reload };
  return (
    <EmptyNotice
      icon={failure.isUnanswered ? 'cloud-off' : 'error-outline'}
      title={title}
      text={failure.message}
      action={retry}
    />
  );
}

/** Says that what is shown could not be brought up to date. When offline, the banner already does. */
export function StaleNote({ remote: { data, failure, reload } }: { remote: Remote<unknown> }) {
  return data === undefined || failure?.isUnanswered ? null : <FailureNote failure={failure} onRetry={reload} />;
}

/** A screen that needs an answer first. */
export function Loaded<Answer>({
  remote,
  children,
}: {
  remote: Remote<Answer>;
  children: (answer: Answer) => ReactNode;
}) {
  if (remote.data !== undefined) return children(remote.data);
  return (
    <ScreenShell>
      <Pending remote={remote} />
    </ScreenShell>
  );
}
